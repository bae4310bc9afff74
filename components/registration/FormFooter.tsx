import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { ScreenFooter, screenStyles } from '@/components/ui/Screen';
import { common } from '@/constants/strings/common';
import { form } from '@/constants/strings/form';
import { placeLabel } from '@/constants/strings/problems';
import { placesWith } from '@/lib/domain/form/readForm';

import { useFormValue } from './FormContext';

interface FormFooterProps {
  onBack(): void;
  /** Absent on the last step, where Submit is the main button. */
  onNext?(): void;
  onSubmit(): void;
  /** Whether to say what kept the last Submit from saving. */
  listsProblems: boolean;
  children: ReactNode;
}

function ProblemList(): ReactNode {
  const message = useFormValue(({ shown }) => {
    const places = placesWith(shown);
    return places.length > 0 ? form.toFix(places.map(placeLabel)) : undefined;
  });
  return <FieldError message={message} />;
}

export function FormFooter({ onBack, onNext, onSubmit, listsProblems, children }: FormFooterProps): ReactNode {
  return (
    <ScreenFooter>
      {children}
      {listsProblems ? <ProblemList /> : null}
      <Row wrap>
        <Button variant="outline" label={common.back} onPress={onBack} />
        <Button
          variant={onNext ? 'plain' : 'primary'}
          label={form.submit}
          onPress={onSubmit}
          style={!onNext && screenStyles.grow}
        />
        {onNext ? <Button label={form.next} onPress={onNext} style={screenStyles.grow} /> : null}
      </Row>
    </ScreenFooter>
  );
}
