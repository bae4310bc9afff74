import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { ScreenFooter, screenStyles } from '@/components/ui/Screen';
import { common } from '@/constants/strings/common';
import { form } from '@/constants/strings/form';

interface FormFooterProps {
  onBack(): void;
  /** Absent on the last step. */
  onNext?(): void;
  onSubmit(): void;
  children: ReactNode;
}

export function FormFooter({ onBack, onNext, onSubmit, children }: FormFooterProps): ReactNode {
  return (
    <ScreenFooter>
      {children}
      <Row>
        <Button variant="outline" label={common.back} onPress={onBack} style={screenStyles.grow} />
        {/* It keeps its place on the last step, so that a double tap on it can't land on Submit. */}
        <Button
          variant="outline"
          label={form.next}
          disabled={!onNext}
          onPress={() => onNext?.()}
          style={screenStyles.grow}
        />
        <Button label={form.submit} onPress={onSubmit} style={screenStyles.grow} />
      </Row>
    </ScreenFooter>
  );
}
