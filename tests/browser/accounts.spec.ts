import { english } from '@/constants/words/english';
import { DAY } from '@/lib/domain/time/moments';
import { setRole } from '@/server/accounts/users';

import { PASSWORD, REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { patient, type App } from './support/app';
import { expect, test } from './support/fixtures';

const LOGIN_ROUTE = '**/auth/login';
const SLOW = { tag: '@slow' };

async function passDays(app: App, days: number) {
  await app.context.clock.setSystemTime((await app.page.evaluate(() => Date.now())) + days * DAY);
}

async function askToSignOut(app: App) {
  await app.tab('Settings').click();
  await app.tap('Sign out');
}

/** The registrar is signed in, and the second registrar has worked at another site before her. */
async function shareTheDevice(app: App) {
  await app.open();
  await app.signIn(SECOND_REGISTRAR);
  await app.pickSite('Lakeside Mobile Unit');
  await app.switchUser(REGISTRAR);
  await app.pickSite();
}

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

test('at keyboard height, the password, the refusal and the button are in view together', async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 352 });
  await app.open();
  await app.cutApi();
  await app.signIn();
  const password = app.page.getByLabel('Password', { exact: true });
  for (const shown of [password, app.text('first sign-in needs internet'), app.button('Sign in')]) {
    await expect(shown).toBeInViewport({ ratio: 1 });
  }
});

test('offline, both buttons are disabled with "Needs internet"', async ({ app }) => {
  await app.start(SUPERVISOR);
  await app.goOffline();
  await app.tab('Sync').click();
  for (const name of ['Upload now', 'Refresh master data']) await expect(app.button(name)).toBeDisabled();
  await expect(app.text('Needs internet')).toHaveCount(2);
});

test('on Wi-Fi with no internet, Sign out asks first, and signing back in works', SLOW, async ({ app, server }) => {
  await app.start();
  await app.begin({ 'Given name': 'Baraka' });
  await app.tap('Save draft');
  await app.cutApi();
  await askToSignOut(app);
  await expect(app.dialog()).toContainText('1 draft');
  await app.answer('Sign out');
  await expect(app.field('E-mail')).toBeVisible();
  await app.page.reload();
  await app.signIn();
  await expect(app.row('Baraka')).toBeVisible();

  await app.register(patient('Amina'));
  await app.restoreApi();
  await app.leaveAndReturn();
  await expect.poll(server.exportPatients).toHaveLength(1);
});

test('a colleague takes the phone with no signal, and her patients are hers', SLOW, async ({ app, server }) => {
  await shareTheDevice(app);
  await app.goOffline();
  await app.register(patient('Amina'));
  await askToSignOut(app);
  await app.answer('Switch user');
  await app.signIn(SUPERVISOR);
  await expect(app.text('No connection – first sign-in needs internet')).toBeVisible();
  await app.radio('registrar2@…').click();
  await app.page.keyboard.type(PASSWORD);
  await app.page.keyboard.press('Enter');
  await expect(app.text('Lakeside Mobile Unit')).toBeVisible();
  await app.register(patient('Baraka'));
  await expect(app.row('Amina')).toHaveCount(0);

  await app.goOnline();
  await app.leaveAndReturn();
  await expect.poll(server.exportPatients).toHaveLength(2);
  const [mine, hers] = await server.exportPatients();
  expect(hers.createdBy).not.toBe(mine.createdBy);
  expect(hers.createdBy).toBe(hers.uploadedBy);
});

test('five wrong passwords offline bring a wait that a reload doesn’t end', SLOW, async ({ app }) => {
  await shareTheDevice(app);
  await app.cutApi();
  await app.switchUser(SECOND_REGISTRAR);
  await expect(app.text('Lakeside Mobile Unit')).toBeVisible();
  await askToSignOut(app);
  await app.answer('Sign out');
  for (let count = 0; count < 5; count += 1) {
    await app.signIn(REGISTRAR, 'guess');
    await app.settled();
    await expect(app.text('Wrong credentials')).toBeVisible();
  }
  // The wait goes by uptime, which stands still from here on, however busy the machine is.
  await app.page.addInitScript(() => void (performance.now = () => 0));
  await app.page.reload();
  await app.signIn();
  await expect(app.text(/Too many tries\. Wait \d+ seconds/)).toBeVisible();
});

test('a slow sign-in shows progress, and Back abandons it', SLOW, async ({ app }) => {
  await app.start();
  const arrived = new Promise<any>((resolve) => app.context.route(LOGIN_ROUTE, resolve));
  await app.switchUser(SECOND_REGISTRAR);
  await expect(app.text('Signing in…')).toBeVisible();
  await app.tap('Back');
  await app.tab('Patients').click();
  await app.begin({ 'Given name': 'Amina' });
  await Promise.all([app.page.waitForResponse(LOGIN_ROUTE), (await arrived).continue()]);
  await app.fill(patient('Amina'));
  await app.submit();
  await app.tab('Settings').click();
  await expect(app.text(REGISTRAR).last()).toBeVisible();
  // The answer did arrive: the phone now knows her.
  await app.tap('Switch user');
  await expect(app.radio('registrar2@…')).toBeVisible();
});

test('disabling takes an open form to Sign-in, and its typing is kept', async ({ app, server }) => {
  await app.start();
  await app.begin({ 'Given name': 'Nalwoga' });
  await server.setUserEnabled(REGISTRAR, false);
  await app.field('Family name').fill('Example');
  await app.goOffline();
  await app.goOnline();
  await expect(app.text('Account disabled')).toBeVisible();
  await expect(app.radio('registrar@…')).toHaveCount(0);
  await server.setUserEnabled(REGISTRAR, true);
  await app.signIn();
  await app.tap('Resume');
  await expect(app.field('Family name')).toHaveValue('Example');
});

test('a changed role reaches the list, and leaves an open form alone', SLOW, async ({ app, server }) => {
  await app.start(SECOND_REGISTRAR);
  await app.register(patient('Amina'));
  await app.switchUser(REGISTRAR);
  await app.pickSite();
  await app.begin(patient('Baraka'));
  await setRole(server.db, REGISTRAR, 'supervisor');
  await Promise.all([app.page.waitForResponse('**/auth/me'), app.leaveAndReturn()]);
  await app.fill({ Pulse: '70' });
  await app.submit();
  for (const name of ['Amina', 'Baraka']) await expect(app.row(name)).toBeVisible();
});

test('Sign out says that a deletion waits', SLOW, async ({ app }) => {
  await app.start();
  await app.context.route('**/patients/*', (route) => route.abort());
  await app.register(patient('Amina'));
  await app.leaveAndReturn();
  await expect(app.row('Amina')).toContainText('Failed');
  // The preview is never on Wi-Fi, so no retry sends the deletion before "Upload now" does.
  await app.tab('Settings').click();
  await app.radio('On Wi-Fi only').click();
  await app.tab('Patients').click();
  await app.row('Amina').click();
  await app.tap('Delete');
  await app.answer('Delete');
  await askToSignOut(app);
  await expect(app.dialog()).toContainText('1 deletion is not sent yet');
  await app.restoreApi();
  await app.answer('Upload now');
  await expect(app.dialog()).not.toContainText('not sent yet');
});

test('with every site closed, the list, Sync and Sign out can be reached', SLOW, async ({ app, server }) => {
  const sites = await server.db.selectFrom('masterEntries').selectAll().where('list', '=', 'site').execute();
  await server.importMaster(
    ['list,code,label,active', ...sites.map(({ code }) => `site,${code},Closed,no`)].join('\n'),
  );
  await app.open();
  await app.signIn();
  await expect(app.field('Search patients')).toBeVisible();
  await expect(app.text(/site/i)).toHaveText([english('sitePicker.noOpenSite')]);
  await app.tab('Sync').click();
  await expect(app.button('Upload now')).toBeVisible();
  await askToSignOut(app);
  await app.answer('Sign out');
  await expect(app.field('E-mail')).toBeVisible();
});

test('settings outlive a reload, and Wi-Fi-only holds records back until "Upload now"', SLOW, async ({ app }) => {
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

test('after a 401 a colleague signs in and sends the queue, without seeing it', SLOW, async ({ app, server }) => {
  await app.start();
  await server.revokeTokens();
  await app.registerAndSend(patient('Amina'));
  await expect(app.banner()).toContainText('Sign in to upload');
  await app.tap('Sign in');
  await app.signIn(SECOND_REGISTRAR);
  await app.pickSite();
  await app.leaveAndReturn();
  await expect.poll(server.exportPatients).toHaveLength(1);
  await expect(app.text('No patients registered yet')).toBeVisible();
  await app.switchUser(SUPERVISOR);
  await app.pickSite();
  await expect(app.row('Amina')).toContainText('Uploaded');
});

test(
  'found six months later, the phone asks for the password, and takes it with no signal',
  { tag: '@slow' },
  async ({ app }) => {
    await app.start();
    await app.cutApi();
    await app.register(patient('Amina'));
    await passDays(app, 180);
    await app.page.reload();
    await expect(app.field('E-mail')).toHaveValue(REGISTRAR);
    await expect(app.button('Continue offline')).toHaveCount(0);
    await app.signIn(REGISTRAR, 'a new password');
    await expect(app.text('Wrong credentials')).toBeVisible();
    await expect(app.text('A new password needs internet once')).toBeVisible();
    await expect(app.page.getByText('Amina')).toHaveCount(0);

    await app.signIn();
    await expect(app.row('Amina')).toBeVisible();
    await expect(app.banner()).toContainText('Sign in to upload');
  },
);

test('an app left running asks for the password, but not over an open form', async ({ app }) => {
  await app.start();
  await app.cutApi();
  await app.begin({ 'Given name': 'Amina' });
  await passDays(app, 31);
  await app.leaveAndReturn();
  await app.settled();
  await app.fill(patient('Amina'));
  await app.tap('Submit');
  await app.signIn();
  await expect(app.row('Amina')).toBeVisible();

  await passDays(app, 2);
  await app.leaveAndReturn();
  await expect(app.field('E-mail')).toHaveValue(REGISTRAR);
  await expect(app.page.getByText('Amina')).toHaveCount(0);
});

test('the button by "Your sign-in ends in 2 days" leads to her own sign-in', async ({ app }) => {
  await app.start();
  await app.cutApi();
  await passDays(app, 28.5);
  await app.page.reload();
  await expect(app.banner()).toContainText('ends in 2 days');
  await app.tap('Sign in');
  await expect(app.field('E-mail')).toHaveValue(REGISTRAR);
  await expect(app.text('Switch user')).toHaveCount(0);
});

test(
  'drafts are named on Switch user, handed over only if chosen, and can be taken back',
  { tag: '@slow' },
  async ({ app }) => {
    await shareTheDevice(app);
    await app.goOffline();
    for (const name of ['Amina', 'Baraka']) {
      await app.begin({ 'Given name': name });
      await app.tap('Save draft');
      await expect(app.row(name)).toBeVisible();
    }
    await app.tab('Settings').click();
    await app.tap('Switch user');
    await expect(app.text('Baraka, Amina')).toBeVisible();
    const handOver = app.page.getByRole('checkbox', { name: 'Hand over drafts' });
    await expect(handOver).not.toBeChecked();
    await handOver.click();
    await app.signIn(SECOND_REGISTRAR);
    await app.row('Amina').click();
    await expect(app.text('Handed over')).toBeVisible();
    await expect(app.text(REGISTRAR).last()).toBeVisible();
    await app.tap('Back');

    await app.switchUser(REGISTRAR);
    await expect(app.text('No patients registered yet')).toBeVisible();
    await app.tab('Settings').click();
    await app.tap('Take back drafts');
    await app.tab('Patients').click();
    await expect(app.rows()).toHaveCount(2);
  },
);
