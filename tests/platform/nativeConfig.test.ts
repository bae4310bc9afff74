import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { beforeAll, expect, test } from 'vitest';

function expo(args, env) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const options = { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env }, stdio: 'pipe' };
  return JSON.parse(execFileSync(process.execPath, [cli, ...args, '--json'], options));
}

const introspect = (dsn) => expo(['config', '--type', 'introspect'], { EXPO_PUBLIC_SENTRY_DSN: dsn })._internal;

let generated;
beforeAll(() => {
  generated = introspect('');
});

test('Android has no backup and no plain HTTP', () => {
  const [application] = generated.modResults.android.manifest.manifest.application;
  expect(application.$).toMatchObject({ 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'false' });
});

test('Android asks only for the permissions that the app uses', () => {
  const asked = generated.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['INTERNET', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK']);
});

test('iOS refuses plain HTTP, may fetch in the background, and doesn’t ask for Face ID', () => {
  const { infoPlist } = generated.modResults.ios;
  expect(infoPlist).toMatchObject({
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    UIBackgroundModes: ['fetch'],
  });
  expect(infoPlist).not.toHaveProperty('NSFaceIDUsageDescription');
});

test('both platforms build SQLite with SQLCipher', () => {
  const { android, ios } = generated.modResults;
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'expo.sqlite.useSQLCipher', value: 'true' });
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
});

test('Sentry’s plugin runs only with a DSN', () => {
  expect(generated.pluginHistory).not.toHaveProperty('@sentry/react-native');
  expect(introspect('https://public@sentry.example.org/1').pluginHistory).toHaveProperty('@sentry/react-native');
});
