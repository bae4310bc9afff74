import { expect, test } from 'vitest';

import { runExpo } from './runExpo';

async function pluginsWith(settings) {
  return JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], { settings }))._internal.pluginHistory;
}

test('Sentry’s plugin runs only with a DSN', async () => {
  expect(await pluginsWith({})).not.toHaveProperty('@sentry/react-native');
  const withDsn = { EXPO_PUBLIC_SENTRY_DSN: 'https://public@sentry.example.org/1' };
  expect(await pluginsWith(withDsn)).toHaveProperty('@sentry/react-native');
});
