import type { ReactNode } from 'react';

import { Prompt } from '@/components/ui/Prompt';
import { questions, returnVisit } from '@/constants/strings/form';
import type { UnlikelySize } from '@/lib/domain/vitals/unlikelySize';
import type { Editor } from '@/lib/registration/editor';

interface LeavePromptProps {
  subject: Editor['subject'];
  onKeepDraft(): void;
  onDiscard(): void;
  onDismiss(): void;
}

export function LeavePrompt({ subject, onKeepDraft, onDiscard, onDismiss }: LeavePromptProps): ReactNode {
  const { title, body, keep, discard } = questions.leaving[subject];
  return (
    <Prompt
      title={title}
      body={body}
      onDismiss={onDismiss}
      actions={[
        ...(keep ? [{ label: keep, onPress: onKeepDraft, variant: 'primary' as const }] : []),
        { label: questions.keepEditing, onPress: onDismiss },
        { label: discard, onPress: onDiscard, variant: 'danger' },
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
  return (
    <Prompt
      title={questions.size}
      body={questions.sizeBody(size)}
      onDismiss={onWrong}
      actions={[
        { label: questions.sizeWrong, onPress: onWrong, variant: 'primary' },
        { label: questions.sizeRight, onPress: onRight },
      ]}
    />
  );
}

export function NoMatchPrompt({ onDismiss }: { onDismiss(): void }): ReactNode {
  return (
    <Prompt
      title={returnVisit.checkAgain}
      body={returnVisit.noMatchNow}
      onDismiss={onDismiss}
      actions={[{ label: questions.keepEditing, onPress: onDismiss }]}
    />
  );
}
