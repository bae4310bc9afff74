import { BATCH_ROUTE, patient } from './support/app';
import { expect, test } from './support/fixtures';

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
