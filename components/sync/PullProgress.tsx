import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Progress } from '@/components/ui/Progress';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useSyncStatus } from '@/hooks/syncQueries';

/** Shows nothing unless the lists are on their way. */
export function PullProgress(): ReactNode {
  const t = useWords();
  const progress = useSyncStatus()?.master.progress ?? null;
  if (progress === null) return null;
  return (
    <View style={styles.progress}>
      <Txt variant="small">{t('pullProgress.downloading', { percent: Math.floor(progress * 100) })}</Txt>
      <Progress label={t('pullProgress.bar')} share={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
});
