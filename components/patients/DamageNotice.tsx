import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { damage as words } from '@/constants/strings/trouble';
import { space } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { newQueryKey, useDeviceQuery } from '@/hooks/useDeviceQuery';

const lossesKey = newQueryKey();

/** Counts the records that can't be read, until that is noted. */
export function DamageNotice(): ReactNode {
  const { damage } = useServices();
  const { run, error } = useAction();
  const losses = useDeviceQuery(lossesKey(), ['losses'], damage.losses);
  if (!losses) return null;
  const { uploaded, unsent, awaitsRepair } = losses;
  const costs = [unsent !== 0 && words.unsent(unsent), uploaded > 0 && words.uploaded(uploaded)].filter(Boolean);
  return (
    <View style={styles.notice}>
      <Notice
        tone={unsent === 0 && !error ? 'warning' : 'error'}
        message={error ?? (awaitsRepair ? words.awaitsRepair : [words.repaired, ...costs].join(' '))}
      >
        {awaitsRepair ? null : <Button variant="outline" label={words.dismiss} onPress={() => run(damage.dismiss)} />}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.sm, paddingBottom: space.xs } });
