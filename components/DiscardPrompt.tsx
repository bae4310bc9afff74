import type { ReactNode } from 'react';

import { Prompt } from '@/components/ui/Prompt';
import { useWords } from '@/contexts/LanguageContext';

interface DiscardPromptProps {
  title: string;
  onKeep(): void;
  onDiscard(): void;
  children?: ReactNode;
}

/** Asked before recovered typing is thrown away. */
export function DiscardPrompt({ title, onKeep, onDiscard, children }: DiscardPromptProps): ReactNode {
  const t = useWords();
  return (
    <Prompt
      title={title}
      body={t('discarding.body')}
      onDismiss={onKeep}
      actions={[
        { label: t('discarding.keep'), onPress: onKeep, variant: 'primary' },
        { label: t('recovery.discard'), onPress: onDiscard, variant: 'danger' },
      ]}
    >
      {children}
    </Prompt>
  );
}
