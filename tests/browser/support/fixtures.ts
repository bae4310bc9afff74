import { test as base, type BrowserContext, type Page } from '@playwright/test';

import { setDate, shiftDate } from '../../support/clock.cjs';
import { SEED, seededRandom } from '../../support/random';
import { startTestServer, type TestServer } from '../../support/server';
import { watchActivity } from './activity';
import { App } from './app';

export { expect } from '@playwright/test';

/** When each test begins, in the browser and on the server. */
const START = Date.parse('2027-01-06T12:00:00Z');

interface Fixtures {
  clockOffset: number;
  /** A fresh install in the page's context, with a real server of its own. */
  install(page: Page): Promise<{ app: App; server: TestServer }>;
  installed: { app: App; server: TestServer };
  server: TestServer;
  app: App;
}

/** Gives a context's pages the test's date and seed, and lets `app.settled` watch them. */
export async function makeRepeatable(context: BrowserContext, clockOffset: number) {
  await context.addInitScript(shiftDate, clockOffset);
  await context.addInitScript(`Math.random = (${seededRandom})(${SEED}).next`);
  await watchActivity(context);
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  clockOffset: ({}, provide) => provide(setDate(START)),
  install: async ({ clockOffset }, provide) => {
    const servers: TestServer[] = [];
    await provide(async (page) => {
      const [context, server] = [page.context(), await startTestServer()];
      servers.push(server);
      await makeRepeatable(context, clockOffset);
      return { server, app: new App(page, server.url) };
    });
    for (const server of servers) await server.close();
  },
  installed: async ({ install, page }, provide) => provide(await install(page)),
  server: ({ installed }, provide) => provide(installed.server),
  app: ({ installed }, provide) => provide(installed.app),
});
