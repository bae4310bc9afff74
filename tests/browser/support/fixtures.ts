import { test as base } from '@playwright/test';

import { startTestServer, type TestServer } from '../../support/server';
import { App } from './app';

export { expect } from '@playwright/test';

/** Each test gets its own real server and its own fresh install. */
export const test = base.extend<{ server: TestServer; app: App }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  app: async ({ page, server }, provide) => provide(new App(page, server.url)),
});
