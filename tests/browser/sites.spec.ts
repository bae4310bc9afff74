import { patient } from './support/app';
import { expect, test } from './support/fixtures';
import { withoutLongWaits } from './support/timers';

test('a failed first pull can be retried from Site Picker', async ({ app }) => {
  // Only the tap may pull again, not the app's own retry.
  await withoutLongWaits(app.context);
  await app.context.route(/\/master/, (route) => route.abort());
  await app.open();
  await app.signIn();
  await expect(app.text('are not on this phone yet')).toBeVisible();
  await app.restoreApi();
  await app.tap('Try again');
  await app.pickSite();
});

test('a site that closes asks for another, once the open form is saved', async ({ app, server }) => {
  await app.start();
  await app.begin(patient('Amina'));
  await server.importMaster('list,code,label,active\nsite,S1,Riverbend Clinic,no');
  await app.pullLists();
  await app.tap('Submit');
  await expect(app.text('The office has closed Riverbend Clinic')).toBeVisible();
  await app.pickSite('Hilltop Outreach Camp');
  await app.row('Amina').click();
  await expect(app.text('Riverbend Clinic')).toBeVisible();
});
