import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { RepairingPrompt } from '@/components/RepairingPrompt';
import { ICON_FONT } from '@/components/ui/Icon';
import { common } from '@/constants/strings/common';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { getServices } from '@/lib/deviceServices';
import { scheduleBackgroundTask } from '@/lib/platform/backgroundTask';
import { reportError } from '@/lib/platform/crashReports';
import type { Services } from '@/lib/services';
import { CodedError } from '@/utils/codedError';

import { LaunchTroubleScreen } from './LaunchTroubleScreen';
import { Navigator } from './Navigator';

type Outcome = { services: Services } | { trouble: string };

async function launch(): Promise<Outcome> {
  try {
    const [services] = await Promise.all([getServices(), loadAsync(ICON_FONT).catch(reportError)]);
    scheduleBackgroundTask().catch(reportError);
    return { services };
  } catch (error) {
    reportError(error);
    return { trouble: error instanceof CodedError ? error.code : 'failed' };
  }
}

export function Launch(): ReactNode {
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    if (!outcome) void launch().then(setOutcome);
  }, [outcome]);

  if (!outcome) return <ActivityIndicator aria-label={common.loading} size="large" style={styles.loading} />;
  if ('trouble' in outcome) return <LaunchTroubleScreen code={outcome.trouble} onRetry={() => setOutcome(null)} />;
  return (
    <ServicesProvider services={outcome.services}>
      <Navigator />
      <RepairingPrompt />
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
});
