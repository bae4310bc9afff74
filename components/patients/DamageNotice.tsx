import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { newQueryKey, useDeviceQuery } from '@/hooks/useDeviceQuery';

const lossesKey = newQueryKey();

/** Counts the records that can't be read, until that is noted. */
export function DamageNotice(): ReactNode {
  const t = useWords();
  const { damage } = useServices();
  const { run, error } = useAction();
  const losses = useDeviceQuery(lossesKey(), ['losses'], damage.losses);
  if (!losses) return null;
  const { uploaded, unsent, awaitsRepair } = losses;
  const lost = unsent === null ? t('damage.maybeUnsent') : unsent > 0 && t('damage.unsent', { count: unsent });
  const costs = [lost, uploaded > 0 && t('damage.uploaded', { count: uploaded })].filter(Boolean);
  return (
    <View style={styles.notice}>
      <Notice
        tone={unsent === 0 && !error ? 'warning' : 'error'}
        message={error ?? (awaitsRepair ? t('damage.awaitsRepair') : [t('damage.repaired'), ...costs].join(' '))}
      >
        {awaitsRepair ? null : (
          <Button variant="outline" label={t('damage.dismiss')} onPress={() => run(damage.dismiss)} />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.sm, paddingBottom: space.xs } });
