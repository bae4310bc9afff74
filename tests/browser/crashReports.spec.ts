import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { BATCH_ROUTE, patient } from './support/app';
import { runningSql } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

/** These need a second build of the app. */
const SLOW = { tag: '@slow' };
const SENTRY = 'http://sentry.test/**';
const SECRETS = { 'Family name': 'Secretfamily', Phone: '0700987654', 'ID number': 'SECRETID77', Notes: 'Secretnotes' };
const SECRET_PATIENT = patient('Secretgiven', SECRETS);

// The database's own error then holds the patient's name.
const FAILING_SAVE = `CREATE TRIGGER fail BEFORE INSERT ON patients WHEN new.given_name = 'Secretfails'
  BEGIN SELECT RAISE(ABORT, 'Secretfails Secretfamily'); END`;

// In one worker, so that the app is built once.
test.describe.configure({ mode: 'default' });

test.beforeAll(() => {
  test.setTimeout(20 * 60_000);
  execFileSync(process.execPath, ['scripts/build.mjs', 'http://public@sentry.test/1'], { stdio: 'pipe' });
});

test.beforeEach(async ({ app }) => {
  await app.context.route(/^[^?]*\/(_expo\/.*)?$/, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: `dist/web-with-sentry${pathname === '/' ? '/index.html' : pathname}` });
  });
});

async function crashWhileShowing(app, name) {
  await app.page.evaluate(() => {
    const original = Date.prototype.toTimeString;
    window.mend = () => Object.assign(Date.prototype, { toTimeString: original });
    const toTimeString = () => {
      throw new RangeError(`Secretgiven\n    at Secretfamily (Secretnotes.js:1:1)`);
    };
    Object.assign(Date.prototype, { toTimeString });
  });
  // The list may crash by itself first, if it happens to redraw.
  await app.row(name).evaluateAll((rows) => rows[0]?.click());
  await expect(app.text('Something went wrong')).toBeVisible();
  await app.page.evaluate(() => void window.mend());
  await app.tap('Open the app again');
  await expect(app.row(name)).toBeVisible();
}

test(
  'database, HTTP and render errors reach Sentry with no patient field or token, and none is in the console',
  SLOW,
  async ({ app }) => {
    const received = [];
    const sentry = createServer(async (request, response) => {
      received.push(JSON.stringify(request.headers) + (await readText(request)));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    }).listen(0, '127.0.0.1');
    await once(sentry, 'listening');
    await app.context.route(SENTRY, async (route) =>
      route.fulfill({ response: await route.fetch({ url: `http://127.0.0.1:${sentry.address().port}/` }) }),
    );
    const logged = [];
    app.context.on('console', (message) => logged.push(message.text()));
    app.context.on('weberror', (error) => logged.push(error.error().stack));
    let token;
    await app.context.route(BATCH_ROUTE, (route) => {
      token = route.request().headers().authorization.replace('Bearer ', '');
      return route.fulfill({ status: 500, json: { error: route.request().postData() } });
    });

    await app.start();
    await app.reopenAfterChanging(runningSql(FAILING_SAVE));
    await app.begin({ ...SECRET_PATIENT, 'Given name': 'Secretfails' });
    await app.tap('Submit');
    await expect(app.text('What you typed is still here')).toBeVisible();
    await app.fill({ 'Given name': 'Secretgiven' });
    await app.submit();
    await app.leaveAndReturn();
    await expect(app.row('Secretgiven')).toContainText('Failed');
    await crashWhileShowing(app, 'Secretgiven');
    await app.page.evaluate(() => void setTimeout(() => Promise.reject(new SyntaxError('Secretnotes'))));

    const types = () => received.map((envelope) => /"values":\[\{"type":"(\w+)"/.exec(envelope)?.[1]);
    await expect.poll(types).toEqual(['StoreError', 'UploadError', 'RangeError', 'SyntaxError']);
    expect(received[2]).toMatch(/"filename":"app:\/\/\/index-\w+\.js"/);
    expect(logged.join()).toContain('RangeError');
    for (const output of [...received, ...logged]) {
      expect(output).not.toMatch(/secret|0700987654|breadcrumbs/i);
      expect(output).not.toContain(token);
    }
    sentry.close().closeAllConnections();
  },
);

test('an unreachable Sentry changes nothing', SLOW, async ({ app }) => {
  let tries = 0;
  await app.context.route(SENTRY, (route) => ((tries += 1), route.abort()));
  await app.start();
  await app.registerAndSend(patient('Amina'));
  await expect(app.row('Amina')).toContainText('Uploaded');
  await crashWhileShowing(app, 'Amina');
  await app.registerAndSend(patient('Baraka'));
  await expect(app.row('Baraka')).toContainText('Uploaded');
  await expect.poll(() => tries).toBe(1);
});
