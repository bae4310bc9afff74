import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useAction } from '@/hooks/useAction';
import { useMistakeTyping } from '@/hooks/useMistakeTyping';
import type { Problem } from '@/lib/domain/form/problems';
import type { NamedMistake } from '@/lib/registration/mistakes';

/** The box in which staff say what is wrong. Closing it keeps what they typed. */
export function MistakeSheet({ mistake, name, onClose }: NamedMistake & { onClose(): void }): ReactNode {
  const t = useWords();
  const { typing, failing } = useMistakeTyping(mistake, onClose);
  const [problem, setProblem] = useState<Problem>();
  const [begun, setBegun] = useState(false);
  const opening = mistake.typing ?? '';
  const { run, error } = useAction();
  const message = problem?.code === 'too_long' ? t('problems.too_long', { max: problem.max }) : t('mistakes.empty');

  function type(text: string): void {
    typing.type(text);
    setProblem(undefined);
  }

  async function send(): Promise<void> {
    const found = await typing.send();
    if (found) setProblem(found);
    else onClose();
  }

  /** Words that can't be kept are let go only once staff have been warned. */
  async function close(): Promise<void> {
    await typing.flush();
    if (failing || !typing.failing()) onClose();
  }

  return (
    <Sheet title={t('mistakes.report')} tall={false} onClose={() => run(close)}>
      <ScrollArea style={styles.body}>
        <Txt variant="strong">{name}</Txt>
        <Field error={problem && message}>
          <Input
            label={t('mistakes.whatIsWrong')}
            placeholder={t('mistakes.hint')}
            // A sheet gets new props a render late, so a controlled box would move the cursor.
            defaultValue={opening}
            selection={begun ? undefined : { start: opening.length, end: opening.length }}
            onFocus={() => setBegun(true)}
            onChangeText={type}
            invalid={problem !== undefined}
            multiline
            numberOfLines={4}
            autoFocus
          />
        </Field>
      </ScrollArea>
      <SafeAreaView edges={['bottom']}>
        <ScreenFooter>
          <Notice tone="error" message={error ?? (failing ? t('mistakes.notKept') : null)} />
          <Button label={t('mistakes.send')} onPress={() => run(send)} />
        </ScreenFooter>
      </SafeAreaView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
});
