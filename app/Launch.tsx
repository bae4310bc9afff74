import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { LongWorkPrompt, LongWorkScreen, useLongWork } from '@/components/LongWork';
import { ICON_FONT } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { getServices, languageChoices } from '@/lib/deviceServices';
import { SECOND } from '@/lib/domain/time/moments';
import { scheduleBackgroundTask } from '@/lib/platform/backgroundTask';
import { reportError } from '@/lib/platform/crashReports';
import type { Services } from '@/lib/services';
import { CodedError } from '@/utils/codedError';

import { LaunchTroubleScreen } from './LaunchTroubleScreen';
import { Navigator } from './Navigator';

type Outcome = { services: Services } | { trouble: string };

async function launch(): Promise<Outcome> {
  try {
    const [services] = await Promise.all([
      getServices(),
      languageChoices.load(),
      loadAsync(ICON_FONT).catch(reportError),
    ]);
    scheduleBackgroundTask().catch(reportError);
    return { services };
  } catch (error) {
    reportError(error);
    return { trouble: error instanceof CodedError ? error.code : 'failed' };
  }
}

const SLOW_LAUNCH = 3 * SECOND;

function Opening(): ReactNode {
  const t = useWords();
  const work = useLongWork();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_LAUNCH);
    return () => clearTimeout(timer);
  }, []);
  if (work) return <LongWorkScreen {...work} />;
  return (
    <View style={styles.opening}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" />
      {slow ? <Txt style={styles.words}>{t('longWork.keepOpen')}</Txt> : null}
    </View>
  );
}

export function Launch(): ReactNode {
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    if (!outcome) void launch().then(setOutcome);
  }, [outcome]);

  if (!outcome) return <Opening />;
  if ('trouble' in outcome) return <LaunchTroubleScreen code={outcome.trouble} onRetry={() => setOutcome(null)} />;
  return (
    <ServicesProvider services={outcome.services}>
      <Navigator />
      <LongWorkPrompt />
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({
  opening: { flex: 1, justifyContent: 'center', gap: space.md, padding: space.md },
  words: { textAlign: 'center' },
});
