import { REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { BATCH_ROUTE, patient } from './support/app';
import { expect, test } from './support/fixtures';

test('a clock reset to 2010 is pointed out, and a draft still saves', { tag: '@slow' }, async ({ app }) => {
  await app.start();
  await app.cutApi();
  await app.context.clock.setSystemTime('2010-01-01T12:00:00Z');
  await app.page.reload();
  await expect(app.text('clock looks wrong')).toBeVisible();
  await app.begin({ 'Given name': 'Amina' });
  await app.tap('Save draft');
  await expect(app.row('Amina')).toContainText('Draft');
});

test(
  'a clock that jumps 10 years ahead, offline, is pointed out until the user vouches for it',
  { tag: '@slow' },
  async ({ app }) => {
    await app.start();
    await app.cutApi();
    await app.context.clock.setSystemTime('2037-01-06T12:00:00Z');
    await app.page.reload();
    await app.signIn();
    await expect(app.banner()).toContainText('clock looks wrong');
    await app.tap('The clock is right');
    await expect(app.banner()).not.toContainText('clock looks wrong');
  },
);

test('the banner is one line of 36 px with a colleague’s records and a draft, also on a narrow phone', async ({
  app,
}) => {
  await app.start();
  await app.context.route(BATCH_ROUTE, (route) => route.abort());
  await app.register(patient('Amina'));
  await app.switchUser(SECOND_REGISTRAR);
  await app.pickSite();
  await app.goOffline();
  await app.begin({ 'Given name': 'Baraka' });
  await app.tap('Save draft');
  await expect(app.banner()).toContainText(/Offline · 1 pending\s1 from another userLists \d\d:\d\d/);
  for (const width of [360, 320]) {
    await app.page.setViewportSize({ width, height: 568 });
    await expect.poll(() => app.banner().boundingBox()).toMatchObject({ x: 0, width, height: 36 });
  }
});

test(
  'a different registry gets old records only when a supervisor sends everything again',
  { tag: '@slow' },
  async ({ app, server }) => {
    await app.start(SUPERVISOR);
    await app.registerAndSend(patient('Amina'));
    await expect(app.row('Amina')).toContainText('Uploaded');
    await server.db.deleteFrom('patients').execute();
    await server.db.updateTable('registryIdentity').set({ id: 'another' }).execute();
    await app.tab('Sync').click();
    await app.tap('Upload now');
    await expect(app.banner()).toContainText('1 record went to a different server');
    expect(await server.exportPatients()).toEqual([]);
    await app.tap('Send everything again');
    await app.answer('Send');
    await expect.poll(server.exportPatients).toMatchObject([{ givenName: 'Amina' }]);
    await expect(app.banner()).not.toContainText('different server');
    await expect(app.text('Sent again')).toBeVisible();
  },
);

test(
  'a lost record counts as not uploaded until the office imports its village again',
  { tag: '@slow' },
  async ({ app, server }) => {
    await app.start();
    await app.registerAndSend(patient('Amina', { Village: 'Cedar Crossing' }));
    await expect(app.row('Amina')).toContainText('Uploaded');
    for (const table of ['patients', 'receipts'] as const) await server.db.deleteFrom(table).execute();
    await server.db.deleteFrom('masterEntries').where('code', '=', 'V12').execute();
    await app.leaveAndReturn();
    await expect(app.banner()).toContainText(/1 pending.*lost 1 record, and now refuses it/);
    await app.tab('Settings').click();
    await app.tap('Sign out');
    await expect(app.dialog()).toContainText('1 record not uploaded');
    await app.answer('Close');

    await server.importMaster('list,code,label\nvillage,V12,Cedar Crossing');
    await app.pullLists();
    await expect.poll(server.exportPatients).toMatchObject([{ givenName: 'Amina' }]);
    await app.tab('Patients').click();
    await expect(app.banner()).toHaveText(/0 pendingLists \d\d:\d\d$/);
  },
);

test(
  'Sync Center says why a colleague’s record failed, and when the server is down',
  { tag: '@slow' },
  async ({ app, server }) => {
    await app.start();
    await app.context.route(BATCH_ROUTE, (route) => route.abort());
    await app.register(patient('Amina', { Village: 'Cedar Crossing' }));
    await server.db.deleteFrom('masterEntries').where('code', '=', 'V12').execute();
    await app.switchUser(SECOND_REGISTRAR);
    await app.pickSite();
    await app.restoreApi();
    await app.tab('Sync').click();
    await app.tap('Upload now');
    await expect(app.text(/1 failed\..*The office refused what was entered/)).toBeVisible();
    await expect(app.banner()).toContainText(`made by ${REGISTRAR}`);
    await app.cutApi();
    await app.tap('Upload now');
    await expect(app.banner()).toContainText('Server not available');
    await app.leaveAndReturn();
    await app.settled();
    await expect(app.banner()).toContainText('Server not available');
  },
);

test.describe('the server stores a record and its reply is lost', { tag: '@slow' }, () => {
  test.beforeEach(async ({ app, server }) => {
    await app.start();
    await app.context.route(BATCH_ROUTE, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await app.registerAndSend(patient('Amina', { Pulse: '72' }));
    await expect(app.row('Amina')).toContainText('Failed');
    expect(await server.exportPatients()).toMatchObject([{ vitals: { pulseBpm: 72 } }]);
  });

  test('then an edit: one row, with the edit', async ({ app, server }) => {
    await app.edit('Amina', { Pulse: '92' });
    await expect(app.button('Save draft')).toHaveCount(0);
    await app.tap('Submit');
    await expect(app.button('Submit')).toHaveCount(0);
    await app.leaveAndReturn();
    await expect.poll(server.exportPatients).toMatchObject([{ vitals: { pulseBpm: 92 } }]);
  });

  test('then a delete: it leaves the export', async ({ app, server }) => {
    await app.row('Amina').click();
    await app.tap('Delete');
    await app.answer('Delete');
    await expect(app.text('No patients registered yet')).toBeVisible();
    await expect.poll(server.exportPatients).toEqual([]);
  });
});
