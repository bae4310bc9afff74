// The preview's service worker, against a copy of the built command that is really stopped and started.
import { once } from 'node:events';
import {
  appendFileSync,
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

import { TRANSLATIONS } from '@/constants/languages';
import { LANGUAGES } from '@/data/languages';

import { addServiceWorker } from '../../scripts/serviceWorker.mjs';
import { startServerProcess } from '../support/processes';
import { App, patient } from './support/app';
import { test as base, expect, makeRepeatable } from './support/fixtures';
import { clearHttpCache, untilKeptForOffline } from './support/offline';

const SLOW = { tag: '@slow' };
const SCRIPTS = '_expo/static/js/web';

async function startOffice(folder: string) {
  for (const part of ['server', 'web']) cpSync(`dist/${part}`, path.join(folder, 'dist', part), { recursive: true });
  const startOn = (PORT: string) =>
    startServerProcess([path.join(folder, 'dist/server/main.js'), 'demo'], {
      PORT,
      DATA_DIR: path.join(folder, 'data'),
    });
  const demo = await startOn('0');
  const { port } = new URL(demo.url);
  let stop: () => Promise<unknown> = () => demo.stop('SIGKILL');
  return {
    url: demo.url,
    web: path.join(folder, 'dist/web'),
    stop: () => stop(),
    async restart() {
      await stop();
      const again = await startOn(port);
      stop = () => again.stop('SIGKILL');
    },
    /** Gives the port to another program. */
    async replaceWith(listener: RequestListener) {
      await stop();
      const other = createServer(listener).listen(Number(port), '127.0.0.1');
      await once(other, 'listening');
      stop = () => new Promise((resolve) => other.close(resolve).closeAllConnections());
    },
  };
}

interface Fixtures {
  folder: string;
  office: Awaited<ReturnType<typeof startOffice>>;
  /** Ends the browser if it is running, and starts it on the same profile. */
  startBrowser(options?: LaunchOptions): Promise<App>;
}

const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  folder: async ({}, provide) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'registry-offline-'));
    await provide(folder);
    rmSync(folder, { recursive: true });
  },
  // The server inherits the date, so that is set first.
  office: async ({ folder, clockOffset: _ }, provide) => {
    const office = await startOffice(folder);
    await provide(office);
    await office.stop();
  },
  startBrowser: async ({ folder, office, clockOffset, launchOptions }, provide) => {
    let app: App | undefined;
    await provide(async (options) => {
      await app?.context.close();
      const context = await chromium.launchPersistentContext(path.join(folder, 'profile'), {
        ...launchOptions,
        ...options,
        serviceWorkers: 'allow',
      });
      await makeRepeatable(context, clockOffset);
      return (app = new App(await context.newPage(), office.url));
    });
    await app?.context.close();
  },
});

function filesOfBuild(web: string) {
  return readdirSync(web, { recursive: true, encoding: 'utf8' })
    .filter((name) => /^(_expo|assets|index\.html)/.test(name) && statSync(path.join(web, name)).isFile())
    .map((name) => `/${name}`)
    .sort();
}

function keptFiles({ page }: App) {
  return page.evaluate(async () => {
    const kept = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return kept.flatMap((requests) => requests.map(({ url }) => new URL(url).pathname)).sort();
  });
}

/** Gives both scripts new names. The page and the worker keep their sizes and dates, as they do in a package. */
async function makeNextBuild(web: string) {
  const oldNames = readdirSync(path.join(web, SCRIPTS));
  const renamed = (name: string) => name.replace(/-\w{4}/, '-next');
  const files = ['index.html', ...oldNames.map((name) => `${SCRIPTS}/${name}`)];
  for (const file of files.map((name) => path.join(web, name))) {
    const text = oldNames.reduce((all, name) => all.replaceAll(name, renamed(name)), readFileSync(file, 'utf8'));
    writeFileSync(file, text);
  }
  for (const name of oldNames) renameSync(path.join(web, SCRIPTS, name), path.join(web, SCRIPTS, renamed(name)));
  await addServiceWorker(web);
  setPackageDates(web);
}

function setPackageDates(web: string) {
  for (const name of ['index.html', 'service-worker.js']) utimesSync(path.join(web, name), 1, 1);
}

/** Which build the page and its database run from. */
async function runningBuilds({ page }: App) {
  await expect.poll(() => page.workers()).toHaveLength(1);
  const scripts = [await page.locator('script[src]').getAttribute('src'), page.workers()[0]!.url()];
  return scripts.map((script) => (script!.includes('-next') ? 'next' : 'first'));
}

test('with the server stopped, the preview reloads and starts with a new browser, in every language', async ({
  office,
  startBrowser,
}) => {
  let app = await startBrowser();
  await app.start();
  await untilKeptForOffline(app);
  await office.stop();
  await clearHttpCache(app);
  await app.register(patient('Amina'));
  await app.page.reload();
  await expect(app.row('Amina')).toBeVisible();

  app = await startBrowser();
  await app.open();
  await expect(app.row('Amina')).toBeVisible();
  const files = filesOfBuild(office.web);
  const fetchSizes = (urls: string[]) => Promise.all(urls.map(async (url) => (await (await fetch(url)).blob()).size));
  expect(await app.page.evaluate(fetchSizes, files)).toEqual(files.map((file) => statSync(office.web + file).size));
  await app.tab('Settings').click();
  for (const language of [...LANGUAGES.filter((other) => other !== 'en'), 'en' as const]) {
    await app.tap(app.t('common.language'));
    await app.radio(TRANSLATIONS[language].name).click();
    app.language = language;
    await expect(app.button(app.t('settings.switchUser'))).toBeVisible();
  }

  await app.tab('Patients').click();
  await office.restart();
  await app.pullLists();
  await app.leaveAndReturn();
  await expect(app.row('Amina')).toContainText('Uploaded');
  // No reply of the API is among them.
  expect(await keptFiles(app)).toEqual(files);
});

test('one reload brings a new build, which then opens offline', async ({ office, startBrowser }) => {
  setPackageDates(office.web);
  const app = await startBrowser();
  await app.start();
  await untilKeptForOffline(app);
  await app.registerAndSend(patient('Amina'));
  await expect(app.row('Amina')).toContainText('Uploaded');
  await makeNextBuild(office.web);

  await app.page.reload();
  await expect(app.row('Amina')).toBeVisible();
  expect(await runningBuilds(app)).toEqual(['next', 'next']);
  await expect.poll(() => keptFiles(app)).toEqual(filesOfBuild(office.web));

  await office.stop();
  await clearHttpCache(app);
  await app.page.reload();
  await expect(app.row('Amina')).toBeVisible();
  expect(await runningBuilds(app)).toEqual(['next', 'next']);
});

test('a new build that arrives during typing leaves the page alone', SLOW, async ({ office, startBrowser }) => {
  const app = await startBrowser();
  await app.start();
  await untilKeptForOffline(app);
  await app.begin(patient('Amina'));
  await makeNextBuild(office.web);
  await app.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => keptFiles(app)).toEqual(filesOfBuild(office.web));
  await app.submit();
  await expect(app.row('Amina')).toBeVisible();
  expect(await runningBuilds(app)).toEqual(['first', 'first']);
});

test(
  'a new build with a spoilt file is not taken, and the last one still opens',
  SLOW,
  async ({ office, startBrowser }) => {
    const app = await startBrowser();
    await app.start();
    await untilKeptForOffline(app);
    await office.stop();
    await makeNextBuild(office.web);
    const [script] = readdirSync(path.join(office.web, SCRIPTS));
    appendFileSync(path.join(office.web, SCRIPTS, script!), 'spoilt');
    await office.restart();
    const outcome = await app.page.evaluate(async () => {
      const { installing } = await (await navigator.serviceWorker.ready).update();
      while (['parsed', 'installing'].includes(installing!.state)) {
        await new Promise((resolve) => installing!.addEventListener('statechange', resolve));
      }
      return installing!.state;
    });
    expect(outcome).toBe('redundant');

    await office.stop();
    await clearHttpCache(app);
    await app.page.reload();
    await expect(app.button('Register patient')).toBeVisible();
    expect(await runningBuilds(app)).toEqual(['first', 'first']);
  },
);

test(
  'the preview opens past a gateway error or a silent server, and gives way to another program',
  SLOW,
  async ({ office, startBrowser }) => {
    const app = await startBrowser();
    await app.start();
    await untilKeptForOffline(app);
    await office.replaceWith((_request, reply) => reply.writeHead(502).end('Bad gateway'));
    await app.register(patient('Amina'));
    await app.page.reload();
    await expect(app.row('Amina')).toBeVisible();
    await office.replaceWith(() => undefined);
    await app.page.reload();
    await expect(app.row('Amina')).toBeVisible();

    await office.replaceWith((_request, reply) => reply.writeHead(200, { 'content-type': 'text/html' }).end('Payroll'));
    await app.page.reload();
    await expect(app.text('Payroll')).toBeVisible();
    expect(await app.page.evaluate(async () => (await navigator.serviceWorker.getRegistrations()).length)).toBe(0);
    expect(await keptFiles(app)).toEqual([]);

    await office.restart();
    await app.page.reload();
    await expect(app.row('Amina')).toBeVisible();
    await expect.poll(() => keptFiles(app)).toEqual(filesOfBuild(office.web));
  },
);

test('on plain HTTP from another computer, the preview says what it needs', SLOW, async ({ office, startBrowser }) => {
  const app = await startBrowser({ args: ['--host-resolver-rules=MAP office.test 127.0.0.1', '--no-proxy-server'] });
  await app.page.goto(office.url.replace('127.0.0.1', 'office.test'));
  await expect(app.text(app.t('launchTroubles.insecure_page'))).toBeVisible();
});
