import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { App, BATCH_ROUTE, patient } from './support/app';
import { expect, test } from './support/fixtures';

test('a patient registered offline outlives a reload, uploads, and is in the export', async ({ app, server }) => {
  await app.start();
  await expect(app.text('not for real patients')).toBeVisible();
  await app.goOffline();
  await app.register(patient('Amina'));
  await app.cutApi();
  await app.goOnline();
  await app.page.reload();
  await expect(app.row('Amina')).toContainText('Pending');
  await app.restoreApi();
  await app.goOffline();
  await app.goOnline();
  await expect(app.row('Amina')).toContainText('Uploaded');
  await app.page.reload();
  await expect(app.row('Amina')).toContainText('Uploaded');
  const command = ['dist/server/main.js', 'patients', 'export', '--format', 'json'];
  const printed = execFileSync(process.execPath, command, { env: { DATA_DIR: server.dataDir }, encoding: 'utf8' });
  expect(JSON.parse(printed)).toMatchObject([{ givenName: 'Amina', vitals: { temperatureC: 37.2 } }]);
});

test('sign-in names what is wrong', async ({ app, server }) => {
  await app.open();
  await app.tap('Sign in');
  await expect(app.text('Enter your e-mail address')).toBeVisible();
  await app.signIn(REGISTRAR, 'wrong');
  await expect(app.text('Wrong credentials')).toBeVisible();
  await server.setUserEnabled(REGISTRAR, false);
  await app.signIn();
  await expect(app.text('Account disabled')).toBeVisible();
});

test('a failed first pull can be retried from Site Picker', async ({ app }) => {
  await app.context.route('**/master', (route) => route.abort());
  await app.open();
  await app.signIn();
  await expect(app.text('have not been downloaded')).toBeVisible();
  await app.restoreApi();
  await app.tap('Try again');
  await app.pickSite();
});

test('a site that closes asks for another, once the open form is saved', async ({ app, server }) => {
  await app.start();
  await app.begin(patient('Amina'));
  await server.importMaster('list,code,label,active\nsite,S1,Riverbend Clinic,no');
  await app.goOffline();
  await Promise.all([app.page.waitForResponse(/\/master/), app.goOnline()]);
  await app.tap('Submit');
  await expect(app.text('The office has closed Riverbend Clinic')).toBeVisible();
  await app.pickSite('Hilltop Outreach Camp');
  await app.row('Amina').click();
  await expect(app.text('Riverbend Clinic')).toBeVisible();
});

test('offline, both buttons are disabled with "Needs internet", and signing out warns', async ({ app }) => {
  await app.start(SUPERVISOR);
  await app.goOffline();
  await app.tab('Sync').click();
  for (const name of ['Upload now', 'Refresh master data']) await expect(app.button(name)).toBeDisabled();
  await expect(app.text('Needs internet')).toHaveCount(2);
  await app.tab('Settings').click();
  await app.tap('Sign out');
  await expect(app.dialog()).toContainText('Signing back in needs internet');
  await app.answer('Sign out');
  await expect(app.field('E-mail')).toBeVisible();
});

test('settings outlive a reload, and Wi-Fi-only holds records back until "Upload now"', async ({ app }) => {
  await app.start();
  await app.tab('Settings').click();
  await app.radio('On Wi-Fi only').click();
  await app.tap('Change site');
  await app.radio('Lakeside Mobile Unit').click();
  await expect(app.button('Change site')).toBeVisible();
  await app.page.reload();
  await expect(app.text('Lakeside Mobile Unit')).toBeVisible();
  await app.register(patient('Amina'));
  await expect(app.banner()).toContainText('Waiting for Wi-Fi');
  await app.tab('Settings').click();
  await app.tap('Sign out');
  await app.answer('Upload now');
  await app.answer('Sign out');
  await expect(app.field('E-mail')).toBeVisible();
});

test('after a 401 a colleague signs in and sends the queue, without seeing it', async ({ app, server }) => {
  await app.start();
  await server.revokeTokens();
  await app.register(patient('Amina'));
  await expect(app.banner()).toContainText('Sign in to upload');
  await app.tap('Sign in');
  await app.signIn(SECOND_REGISTRAR);
  await app.pickSite();
  await expect.poll(server.exportPatients).toHaveLength(1);
  await expect(app.text('No patients registered yet')).toBeVisible();
  await app.switchUser(SUPERVISOR);
  await app.pickSite();
  await expect(app.row('Amina')).toContainText('Uploaded');
});

test('on day 31 launch asks for a sign-in, and work can go on offline', async ({ app }) => {
  await app.start();
  await app.cutApi();
  await app.context.clock.setSystemTime(Date.now() + 31 * 86_400_000);
  await app.page.reload();
  await app.tap('Continue offline');
  await app.register(patient('Amina'));
  await expect(app.row('Amina')).toContainText('Pending');
  await expect(app.banner()).toContainText('Sign in to upload');
});

test('a clock reset to 2010 is pointed out, and a draft still saves', async ({ app }) => {
  await app.start();
  await app.cutApi();
  await app.context.clock.setSystemTime('2010-01-01T12:00:00Z');
  await app.page.reload();
  await expect(app.text('clock looks wrong')).toBeVisible();
  await app.begin({ 'Given name': 'Amina' });
  await app.tap('Save draft');
  await expect(app.row('Amina')).toContainText('Draft');
});

test.describe('the server stores a record and its reply is lost', () => {
  test.beforeEach(async ({ app, server }) => {
    await app.start();
    await app.context.route(BATCH_ROUTE, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await app.register(patient('Amina', { Pulse: '72' }));
    await expect(app.row('Amina')).toContainText('Failed');
    expect(await server.exportPatients()).toMatchObject([{ vitals: { pulseBpm: 72 } }]);
  });

  test('then an edit: one row, with the edit', async ({ app, server }) => {
    await app.edit('Amina', { Pulse: '92' });
    await expect(app.button('Save draft')).toHaveCount(0);
    await app.submit();
    await expect(app.row('Amina')).toContainText('Uploaded');
    expect(await server.exportPatients()).toMatchObject([{ vitals: { pulseBpm: 92 } }]);
  });

  test('then a delete: it leaves the export', async ({ app, server }) => {
    await app.row('Amina').click();
    await app.tap('Delete');
    await app.answer('Delete');
    await expect(app.text('No patients registered yet')).toBeVisible();
    await expect.poll(server.exportPatients).toEqual([]);
  });
});

test('a second tab says why it can’t open, and opens once the first is closed', async ({ app }) => {
  await app.start();
  const second = new App(await app.context.newPage(), app.url);
  await second.open();
  await expect(second.text('open in another tab')).toBeVisible();
  await app.page.close();
  await second.tap('Try again');
  await expect(second.button('Register patient')).toBeVisible();
});

test('a store that won’t open is explained, and never recreated', async ({ app }) => {
  await app.start();
  await app.cutApi();
  await app.register(patient('Amina'));
  const overwriteStart = (text) => (file) => writeFileSync(file, readFileSync(file).fill(text, 0, 6));
  await app.reopenAfterChanging(overwriteStart('Broken'));
  await expect(app.text('It has been left as it is')).toBeVisible();
  await app.tap('Try again');
  await expect(app.text('It has been left as it is')).toBeVisible();
  await app.reopenAfterChanging(overwriteStart('SQLite'));
  await expect(app.row('Amina')).toContainText('Pending');
});
