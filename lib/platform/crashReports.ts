import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { allowListedEvent, stripText } from './crashEvent';

// The one that catches errors outside React on a phone. The rest gather what we must not send.
const KEPT_INTEGRATION = 'ReactNativeErrorHandlers';

/** In a build with no DSN, metro.config.js leaves the SDK out of the bundle. */
const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

/** As the native build names the source maps that it uploads. */
function buildNames(): { release: string; dist: string } {
  const { android, ios, version } = Constants.expoConfig ?? {};
  const [id, build] =
    Platform.OS === 'ios' ? [ios?.bundleIdentifier, ios?.buildNumber] : [android?.package, android?.versionCode];
  return { release: `${id}@${version}+${build}`, dist: String(build) };
}

export function startCrashReports(): void {
  if (!dsn) return;
  const versions = {
    os: Platform.OS,
    osVersion: String(Platform.Version),
    expo: Constants.expoConfig?.sdkVersion ?? '',
  };
  init({
    dsn,
    ...buildNames(),
    // The native SDK sends its own events, which never pass through `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    integrations: (defaults) => defaults.filter(({ name }) => name === KEPT_INTEGRATION),
    beforeSend: (event, hint) => allowListedEvent(event, hint.originalException, versions),
  });
}

/** Development builds keep an error's text, for the developer's own console. */
export function safeToLog(thrown: unknown): unknown {
  return __DEV__ ? thrown : stripText(thrown);
}

export function reportError(thrown: unknown): void {
  const error = safeToLog(thrown);
  // eslint-disable-next-line no-console -- the one place that logs, once the text is gone
  console.error(error);
  if (dsn) captureException(error);
}
