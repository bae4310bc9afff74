import { describe, expect, onTestFinished, test } from 'vitest';

import { DAY, MINUTE } from '@/lib/domain/time/moments';
import { addUser, setRole } from '@/server/accounts/users';

import { PASSWORD, REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { BATCH, openClinic } from '../support/clinic';
import { formText } from '../support/device';
import { fakeTimers } from '../support/fakeTimers';
import { json, webPage } from '../support/link';
import { nextTestId } from '../support/random';
import { CHEAP_PASSWORD_COST, exportText } from '../support/server';
import {
  ACCOUNT,
  changePassword,
  cutOff,
  DISABLED,
  LOGOUT,
  reconnect,
  sharedDevice,
  tokenOf,
  whoIsIn,
  works,
} from '../support/sharedDevice';

const rows = (clinic) => clinic.app.records.page(clinic.viewer, { search: '', status: null });

describe('signing out ends the token on the server', () => {
  test('at once, along with the user’s earlier ones, and no colleague’s', async () => {
    const clinic = await openClinic();
    const earlier = await tokenOf(clinic);
    await clinic.signIn(SECOND_REGISTRAR);
    const colleagues = await tokenOf(clinic);
    await clinic.signIn(REGISTRAR);
    const latest = await tokenOf(clinic);
    await clinic.app.sessions.signOut();
    await expect
      .poll(() => Promise.all([earlier, latest, colleagues].map((token) => works(clinic, token))))
      .toEqual([false, false, true]);
  });

  test('or at the next connection, past a restart and a Wi-Fi login page', async () => {
    const clinic = await openClinic();
    const token = await tokenOf(clinic);
    cutOff(clinic);
    await clinic.app.sessions.signOut();
    await clinic.relaunch();
    clinic.device.setConnection({ connected: true });
    for (const path of [LOGOUT, '/health']) clinic.faults.set(path, async () => webPage(404));
    await clinic.app.sessions.checkTokens();
    expect(await works(clinic, token)).toBe(true);
    await reconnect(clinic);
    expect(await works(clinic, token)).toBe(false);
  });

  test('and a backend without the call is asked once', async () => {
    const clinic = await openClinic();
    clinic.faults.set(LOGOUT, async () => json(404, { error: 'No such route' }));
    await clinic.app.sessions.signOut();
    await clinic.app.sessions.checkTokens();
    await clinic.app.sessions.checkTokens();
    expect([clinic.sent(LOGOUT).length, clinic.device.secrets.size]).toEqual([1, 0]);
  });
});

describe('someone who signed out, and back in offline', () => {
  async function backInOffline({ serverHeard }) {
    const clinic = await openClinic();
    const token = await tokenOf(clinic);
    if (!serverHeard) cutOff(clinic);
    await clinic.app.sessions.signOut();
    await clinic.app.sessions.checkTokens();
    cutOff(clinic);
    await clinic.signIn(REGISTRAR);
    await clinic.register();
    return { clinic, token };
  }

  test.each([true, false])('uploads with a new token, unasked (server heard: %s)', async (serverHeard) => {
    const { clinic, token } = await backInOffline({ serverHeard });
    await clinic.app.masterSync.pull('changes');
    expect(await clinic.queueState()).toBe('offline');
    await reconnect(clinic);
    expect((await clinic.sync()).uploaded).toBe(1);
    expect(await works(clinic, token)).toBe(false);
  });

  test('after a restart, uploads with the old token if the server never ended it', async () => {
    const { clinic } = await backInOffline({ serverHeard: false });
    await clinic.relaunch();
    await reconnect(clinic);
    expect((await clinic.sync()).uploaded).toBe(1);
  });

  test('and otherwise is asked to sign in', async () => {
    const { clinic } = await backInOffline({ serverHeard: true });
    await clinic.relaunch();
    await reconnect(clinic);
    await clinic.sync();
    expect([await whoIsIn(clinic), await clinic.queueState()]).toEqual([REGISTRAR, 'sign_in']);
  });
});

describe('a disabled account', () => {
  test.each([
    ['an upload', (clinic) => clinic.sync()],
    ['a pull', (clinic) => clinic.app.masterSync.pull('changes')],
    ['a check after 40 days', (clinic) => ((clinic.device.time += 40 * DAY), clinic.app.sessions.checkTokens())],
    ['a sign-in', (clinic) => clinic.app.sessions.signIn(REGISTRAR, PASSWORD)],
  ])('learned of by %s is signed out and forgotten, and a colleague sends its records', async (_how, learn) => {
    const clinic = await sharedDevice();
    const { userId } = clinic.viewer;
    const { time } = clinic.device;
    const localId = await clinic.register();
    await clinic.server.setUserEnabled(REGISTRAR, false);
    await learn(clinic);
    clinic.device.time = time;
    await clinic.relaunch();
    expect([await whoIsIn(clinic), await clinic.app.sessions.signOutReason()]).toEqual([null, 'account_disabled']);
    expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 0 });

    cutOff(clinic);
    expect(await clinic.app.sessions.signIn(REGISTRAR, PASSWORD)).toMatchObject({ code: 'no_connection' });
    await reconnect(clinic);
    await clinic.signIn(SECOND_REGISTRAR);
    await clinic.sync();
    expect(await clinic.server.exportPatients()).toMatchObject([{ localId, createdBy: userId }]);
    expect(await clinic.app.sessions.signOutReason()).toBeNull();
    expect(await clinic.app.sessions.emailOf(userId)).toBe(REGISTRAR);
  });

  test('is forgotten while a colleague is signed in, who goes on working', async () => {
    const clinic = await sharedDevice();
    await clinic.server.setUserEnabled(SECOND_REGISTRAR, false);
    await clinic.app.sessions.checkTokens();
    expect([await whoIsIn(clinic), await clinic.app.sessions.offlineEmails()]).toEqual([REGISTRAR, [REGISTRAR]]);
  });

  test('is learned of after a sign-out with signal, a sign-in without, and a restart', async () => {
    const clinic = await openClinic();
    await clinic.app.sessions.signOut();
    await clinic.app.sessions.checkTokens();
    cutOff(clinic);
    await clinic.signIn(REGISTRAR);
    await clinic.relaunch();
    await clinic.server.setUserEnabled(REGISTRAR, false);
    await reconnect(clinic);
    expect([await whoIsIn(clinic), await clinic.app.sessions.signOutReason()]).toEqual([null, 'account_disabled']);
  });

  test.each([
    ['she has signed out', () => undefined],
    ['the phone has no token at all', (clinic) => clinic.device.secrets.clear()],
    ['she was last here 6 months ago', (clinic) => void (clinic.device.time += 180 * DAY)],
    ['her password has changed', (clinic) => changePassword(clinic, REGISTRAR, 'another password')],
  ])('is forgotten with nobody signed in, though %s, and an enabled one is not', async (_how, meanwhile) => {
    const clinic = await sharedDevice();
    const { sessions } = clinic.app;
    await clinic.uploadNow();
    await sessions.signOut();
    await sessions.checkTokens();
    await meanwhile(clinic);
    await sessions.checkTokens();
    expect(await sessions.offlineEmails()).toEqual([SECOND_REGISTRAR, REGISTRAR]);
    await clinic.server.setUserEnabled(REGISTRAR, false);
    await sessions.checkTokens();
    expect(await sessions.offlineEmails()).toEqual([SECOND_REGISTRAR]);
  });

  test('is learned of by the background task, whose deadline ends a check that hangs', async () => {
    const clinic = await openClinic();
    await clinic.server.setUserEnabled(REGISTRAR, false);
    const deadline = new AbortController();
    const stalled = clinic.stall(ACCOUNT);
    const check = clinic.app.sessions.checkTokensBefore(deadline.signal);
    await stalled;
    deadline.abort();
    await check;
    expect(await whoIsIn(clinic)).toBe(REGISTRAR);
    await clinic.app.sessions.checkTokensBefore(new AbortController().signal);
    expect(await whoIsIn(clinic)).toBeNull();
  });

  test('isn’t believed of an answer that a new sign-in has overtaken', async () => {
    const clinic = await openClinic();
    clinic.device.secrets.clear();
    const stalled = clinic.stall(DISABLED);
    const check = clinic.app.sessions.checkTokens();
    const release = await stalled;
    await clinic.signIn(REGISTRAR);
    release(async () => json(200, { userIds: [clinic.viewer.userId] }));
    await check;
    expect(await whoIsIn(clinic)).toBe(REGISTRAR);
  });

  test('isn’t believed of a proxy’s 403, or of one for a token that has been replaced', async () => {
    const clinic = await openClinic();
    clinic.faults.set(ACCOUNT, async () => webPage(403));
    await clinic.app.sessions.checkTokens();
    await clinic.register();
    const stalled = clinic.stall(BATCH);
    const pass = clinic.sync();
    const release = await stalled;
    await clinic.signIn(REGISTRAR);
    release(async () => json(403, { error: 'Account disabled' }));
    await pass;
    expect(await whoIsIn(clinic)).toBe(REGISTRAR);
  });
});

test('a changed role reaches the signed-in user, and a colleague who then signs in offline', async () => {
  const clinic = await openClinic(SUPERVISOR);
  await clinic.signIn(REGISTRAR);
  await setRole(clinic.server.db, REGISTRAR, 'supervisor');
  await setRole(clinic.server.db, SUPERVISOR, 'registrar');
  await clinic.app.sessions.checkTokens();
  expect(await clinic.app.sessions.current()).toEqual({ ...clinic.viewer, role: 'supervisor' });
  cutOff(clinic);
  await clinic.signIn(SUPERVISOR);
  expect(clinic.viewer.role).toBe('registrar');
});

test.each([
  ['our server', {}],
  ['a backend with only the spec’s calls', { [ACCOUNT]: async () => json(404, { error: 'No such route' }) }],
])('a token that %s refused for a while is tried again within a minute', async (_backend, lasting) => {
  const clinic = await openClinic();
  await clinic.register();
  const pass = fakeTimers();
  for (const path of [BATCH, ACCOUNT]) clinic.faults.set(path, async () => json(401, { error: 'Unknown token' }));
  await clinic.sync();
  onTestFinished(clinic.app.sessions.startTokenChecks());
  await clinic.app.sessions.checkTokens();
  expect(await clinic.queueState()).toBe('sign_in');

  clinic.faults.clear();
  for (const [path, link] of Object.entries(lasting)) clinic.faults.set(path, link);
  const resumed = new Promise((resolve) => clinic.app.sessions.signedIn.subscribe(resolve));
  await pass(MINUTE);
  await resumed;
  expect((await clinic.sync()).uploaded).toBe(1);
});

test('an account that comes back under a new ID has its records, drafts, typing and site again', async () => {
  const clinic = await sharedDevice();
  const { settings, forms, records } = clinic.app;
  await settings.chooseSite(clinic.viewer.userId, clinic.siteId);
  const failed = await clinic.register({ givenName: 'Failed' });
  clinic.faults.set(BATCH, async () => null);
  await clinic.sync();
  clinic.faults.clear();
  const draft = await clinic.register({ givenName: 'Draft' }, 'draft');
  const editor = await clinic.openNew();
  editor.type(formText({ givenName: 'Typing' }));
  await editor.close();

  const { db } = clinic.server;
  await db.deleteFrom('tokens').execute();
  const id = nextTestId();
  await db.updateTable('users').set({ id }).where('email', '=', REGISTRAR).execute();
  await clinic.signIn(REGISTRAR);

  expect((await rows(clinic)).map(({ localId }) => localId)).toEqual([draft, failed]);
  expect(await records.page(clinic.viewer, { search: 'failed', status: null })).toHaveLength(1);
  expect(await forms.unsaved(clinic.viewer)).toMatchObject([{ text: { givenName: 'Typing' } }]);
  expect(await settings.site(id)).toMatchObject({ id: clinic.siteId });
  await clinic.uploadNow();
  expect(await clinic.server.exportPatients()).toMatchObject([{ localId: failed, createdBy: id }]);
  expect(await clinic.app.sessions.signOut()).toBe(0);
});

test('after a real restore, the export names her even for a record that a colleague sent first', async () => {
  const clinic = await openClinic();
  const { server } = clinic;
  const account = { email: 'new@example.org', password: PASSWORD, role: 'registrar' } as const;
  const backup = server.backUp();
  await addUser(server.db, account, CHEAP_PASSWORD_COST);
  await clinic.signIn(account.email);
  const localId = await clinic.register();
  await clinic.sync();

  await server.restore(backup);
  await clinic.signIn(REGISTRAR);
  await clinic.uploadNow();
  await addUser(server.db, account, CHEAP_PASSWORD_COST);
  expect(await exportText(server.db, { format: 'csv' })).toContain(account.email);
  await clinic.signIn(account.email);
  expect(await rows(clinic)).toMatchObject([{ localId }]);
});
