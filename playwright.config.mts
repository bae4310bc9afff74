import { defineConfig } from '@playwright/test';

import { findQuickestChromium } from './scripts/chromium.mjs';

const LONG = /(camp|doubleTap|randomMoves|crashReports)\.spec/;

// For the servers and the browsers alike.
process.env.TZ = 'UTC';

export default defineConfig({
  testDir: 'tests/browser',
  // The longest start first.
  projects: [
    { name: 'long', testMatch: LONG },
    { name: 'app', testIgnore: LONG },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  // These end a test that hangs. None is meant to be reached, however busy the machine.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    // A route can't reach what the preview's service worker answers. A test that starts offline allows it.
    serviceWorkers: 'block',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findQuickestChromium() },
  },
});
