// The preview's service worker, which scripts/build.mjs bundles apart from the app. It keeps one whole build and
// nothing else. A page names its files by their content, so whichever page is shown gets its own build's.
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

import { SECOND } from '@/lib/domain/time/moments';

declare const BUILD_FILES: PrecacheEntry[];
// TypeScript's own types for a worker can't be loaded beside those for a page.
declare const self: { registration: ServiceWorkerRegistration; skipWaiting(): Promise<void> };

const PAGE = '/index.html';
const WAIT_FOR_SERVER = 5 * SECOND;
/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_ERRORS = [502, 503, 504];
const IN_EVERY_BUILDS_PAGE = 'src="/_expo/static/js/web/';

/** The records stay: they are in the browser's SQLite. */
async function retire(): Promise<void> {
  await self.registration.unregister();
  await caches.delete(cacheNames.precache);
}

/** Gives nothing if the server is out of reach. Retires if the address now serves something else. */
async function pageFromServer(request: Request): Promise<Response | undefined> {
  try {
    const reply = await fetch(request);
    if (GATEWAY_ERRORS.includes(reply.status)) return undefined;
    if (!(await reply.clone().text()).includes(IN_EVERY_BUILDS_PAGE)) await retire();
    return reply;
  } catch {
    return undefined;
  }
}

/** The server's page comes first, so that one reload brings a new build. */
async function newestPage(request: Request): Promise<Response> {
  const fromServer = pageFromServer(request);
  const tooLate = new Promise<undefined>((resolve) => setTimeout(resolve, WAIT_FOR_SERVER));
  const page = (await Promise.race([fromServer, tooLate])) ?? (await matchPrecache(PAGE)) ?? (await fromServer);
  return page ?? Response.error();
}

setCacheNameDetails({ prefix: 'patient-registry' });
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && ['/', PAGE].includes(url.pathname),
  ({ request }) => newestPage(request),
);
precacheAndRoute(BUILD_FILES);

// Takes over as soon as it has the whole build, or an offline reload would go back to the last one. An open page
// runs on as it is.
void self.skipWaiting();
clientsClaim();
