import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';

import { expect } from '@playwright/test';

import type { App } from './app';

const REQUESTS = 'http.server.request.start';

/** The service worker takes charge of the page once it has the whole build. */
export async function untilKeptForOffline({ page }: App) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Leaves the service worker's copy as the only one. */
export async function clearHttpCache({ context, page }: App) {
  const session = await context.newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await session.detach();
}

/** Force-closes the app, and opens it in airplane mode. The test must allow service workers. */
export async function restartOffline(app: App) {
  await untilKeptForOffline(app);
  await clearHttpCache(app);
  const served: (string | undefined)[] = [];
  const note = (message: unknown) => served.push((message as { request: IncomingMessage }).request.url);
  subscribe(REQUESTS, note);
  await app.closeAndReopen(() => app.context.setOffline(true));
  await expect(app.banner()).toContainText('Offline');
  unsubscribe(REQUESTS, note);
  // The test's server is in this process. It would be asked for the page if Playwright had left the worker online.
  expect(served).not.toContain('/');
}
