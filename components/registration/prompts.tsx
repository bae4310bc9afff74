import type { ReactNode } from 'react';

import { Prompt } from '@/components/ui/Prompt';
import { describeSize } from '@/constants/words/vitals';
import { useWords } from '@/contexts/LanguageContext';
import type { UnlikelySize } from '@/lib/domain/vitals/unlikelySize';
import type { Editor } from '@/lib/registration/editor';

interface LeavePromptProps {
  subject: Editor['subject'];
  onKeepDraft(): void;
  onDiscard(): void;
  onDismiss(): void;
}

export function LeavePrompt({ subject, onKeepDraft, onDiscard, onDismiss }: LeavePromptProps): ReactNode {
  const t = useWords();
  const keep = subject !== 'submitted' && t(`questions.leaving.${subject}.keep`);
  return (
    <Prompt
      title={t(`questions.leaving.${subject}.title`)}
      body={t(`questions.leaving.${subject}.body`)}
      onDismiss={onDismiss}
      actions={[
        ...(keep ? [{ label: keep, onPress: onKeepDraft, variant: 'primary' as const }] : []),
        { label: t('questions.keepEditing'), onPress: onDismiss },
        { label: t(`questions.leaving.${subject}.discard`), onPress: onDiscard, variant: 'danger' },
      ]}
    />
  );
}

export function SizePrompt({
  size,
  onRight,
  onWrong,
}: {
  size: UnlikelySize;
  onRight(): void;
  onWrong(): void;
}): ReactNode {
  const t = useWords();
  return (
    <Prompt
      title={t('questions.size')}
      body={describeSize(t, size)}
      onDismiss={onWrong}
      actions={[
        { label: t('questions.sizeWrong'), onPress: onWrong, variant: 'primary' },
        { label: t('questions.sizeRight'), onPress: onRight },
      ]}
    />
  );
}

export function NoMatchPrompt({ onDismiss }: { onDismiss(): void }): ReactNode {
  const t = useWords();
  return (
    <Prompt
      title={t('returnVisit.checkAgain')}
      body={t('returnVisit.noMatchNow')}
      onDismiss={onDismiss}
      actions={[{ label: t('questions.keepEditing'), onPress: onDismiss }]}
    />
  );
}
