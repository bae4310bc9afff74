import { buildPreview } from './build.mjs';
import { ensureChromium } from './chromium.mjs';
import { run } from './run.mjs';

ensureChromium();
run('npx', ['vitest', 'run']);
// A DSN is fixed when the app is built, so the crash-report tests need a build of their own.
await buildPreview('web-with-sentry', { EXPO_PUBLIC_SENTRY_DSN: 'http://public@sentry.test/1' });
run('npx', ['playwright', 'test']);
