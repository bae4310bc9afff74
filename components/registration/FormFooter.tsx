import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { ScreenFooter, screenStyles } from '@/components/ui/Screen';
import { placeLabel } from '@/constants/words/fields';
import { firstFew } from '@/constants/words/lines';
import { useWords } from '@/contexts/LanguageContext';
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
  const t = useWords();
  const message = useFormValue(({ shown }) => {
    const labels = placesWith(shown).map((place) => placeLabel(t, place));
    return labels.length > 0 ? t('form.toFix', { fields: firstFew(t, labels, 3) }) : undefined;
  });
  return <FieldError message={message} />;
}

export function FormFooter({ onBack, onNext, onSubmit, listsProblems, children }: FormFooterProps): ReactNode {
  const t = useWords();
  return (
    <ScreenFooter>
      {children}
      {listsProblems ? <ProblemList /> : null}
      <Row wrap>
        <Button variant="outline" label={t('common.back')} onPress={onBack} />
        <Button
          variant={onNext ? 'plain' : 'primary'}
          label={t('form.submit')}
          onPress={onSubmit}
          style={onNext ? styles.between : screenStyles.grow}
        />
        {onNext ? <Button label={t('form.next')} onPress={onNext} style={screenStyles.grow} /> : null}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // It has no outline to keep clear of, and three long words must fit one line of a narrow phone.
  between: { paddingHorizontal: 0 },
});
