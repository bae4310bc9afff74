import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Prompt } from '@/components/ui/Prompt';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';

/** Nothing answers during a repair, and someone who took that for a hang would close the app each time. */
export function RepairingPrompt(): ReactNode {
  const t = useWords();
  const { changes } = useServices();
  const [underWay, setUnderWay] = useState(false);
  useEffect(
    () => changes.subscribe((change) => change.topic === 'repairing' && setUnderWay(change.underWay)),
    [changes],
  );
  if (!underWay) return null;
  return (
    <Prompt title={t('damage.repairing')} body={t('damage.keepOpen')} actions={[]} onDismiss={() => undefined}>
      <ActivityIndicator aria-label={t('common.loading')} />
    </Prompt>
  );
}
