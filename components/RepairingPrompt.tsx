import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Prompt } from '@/components/ui/Prompt';
import { common } from '@/constants/strings/common';
import { damage } from '@/constants/strings/trouble';
import { useServices } from '@/contexts/ServicesContext';

/** Nothing answers during a repair, and someone who took that for a hang would close the app each time. */
export function RepairingPrompt(): ReactNode {
  const { changes } = useServices();
  const [underWay, setUnderWay] = useState(false);
  useEffect(
    () => changes.subscribe((change) => change.topic === 'repairing' && setUnderWay(change.underWay)),
    [changes],
  );
  if (!underWay) return null;
  return (
    <Prompt title={damage.repairing} body={damage.keepOpen} actions={[]} onDismiss={() => undefined}>
      <ActivityIndicator aria-label={common.loading} />
    </Prompt>
  );
}
