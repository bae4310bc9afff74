import { REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { patient } from './support/app';
import { expect, test } from './support/fixtures';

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
