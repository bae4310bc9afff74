import { describe, expect, test } from 'vitest';

import { DAY, MINUTE } from '@/lib/domain/time/moments';

import { REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { BATCH, openClinic, patientsIn } from '../support/clinic';
import { json } from '../support/link';

const rows = (clinic) => clinic.app.records.page(clinic.viewer, { search: '', status: null });

test('on day 31, offline, registration works and uploads wait for a sign-in', async () => {
  const clinic = await openClinic();
  clinic.device.setConnection({ connected: false });
  clinic.device.time += 30 * DAY;
  await clinic.register();
  expect(await clinic.queueState()).toBe('offline');
  clinic.device.time += DAY;
  await clinic.register();
  expect(await clinic.queueState()).toBe('sign_in');
  clinic.device.setConnection({ connected: true });
  expect((await clinic.uploadNow()).end).toBe('sign_in');
  await clinic.signIn(REGISTRAR);
  expect((await clinic.sync()).uploaded).toBe(2);
});

test('A has 6 pending and a 401; B signs in, and all 6 upload as A’s', async () => {
  const clinic = await openClinic();
  const { userId } = clinic.viewer;
  const [first] = await clinic.registerMany(6);
  await clinic.server.revokeTokens();
  expect((await clinic.sync()).end).toBe('sign_in');
  await clinic.relaunch();
  await clinic.sync();
  expect(clinic.batchSizes()).toEqual([6]);
  expect(await clinic.upload(first)).toMatchObject({ status: 'pending', attemptCount: 0 });
  await clinic.signIn(SECOND_REGISTRAR);
  expect(await rows(clinic)).toEqual([]);
  expect((await clinic.app.syncStatus()).queued).toBe(6);
  await clinic.sync();
  expect((await clinic.server.exportPatients()).map(({ createdBy }) => createdBy)).toEqual(Array(6).fill(userId));
});

test('a late 401 for an old token doesn’t pause the new sign-in', async () => {
  const clinic = await openClinic();
  await clinic.register();
  const stalled = clinic.stall(BATCH);
  const pass = clinic.sync();
  const release = await stalled;
  await clinic.signIn(REGISTRAR);
  release(async () => json(401, { error: 'Old token' }));
  await pass;
  expect((await clinic.sync()).uploaded).toBe(1);
});

test('a keystore that throws means later, and one that lost the token means sign in', async () => {
  const clinic = await openClinic();
  await clinic.register();
  clinic.device.keystoreLocked = true;
  expect((await clinic.sync()).end).toBe('device_error');
  clinic.device.keystoreLocked = false;
  expect((await clinic.sync()).uploaded).toBe(1);
  await clinic.register();
  clinic.device.secrets.clear();
  await clinic.sync();
  expect(await clinic.queueState()).toBe('sign_in');
});

test('a supervisor’s edit doesn’t change who created the record', async () => {
  const clinic = await openClinic();
  const { userId } = clinic.viewer;
  const localId = await clinic.register();
  await clinic.signIn(SUPERVISOR);
  await clinic.edit(localId, { notes: 'Checked' });
  expect((await clinic.record(localId)).createdBy).toBe(userId);
});

describe('signing out', () => {
  test('is blocked by anyone’s Pending, Uploading and Failed records', async () => {
    const clinic = await openClinic();
    await clinic.register();
    clinic.loseBatchReplies();
    await clinic.sync();
    await clinic.register();
    const stalled = clinic.stall(BATCH);
    const pass = clinic.sync();
    const release = await stalled;
    await clinic.signIn(SECOND_REGISTRAR);
    await clinic.register();
    expect(await clinic.counts()).toMatchObject({ failed: 1, uploading: 1, pending: 1 });
    expect(await clinic.app.sessions.signOut()).toBe(3);
    expect(await clinic.app.sessions.current()).not.toBeNull();
    release();
    await pass;
  });

  test('with 2 drafts and 5 uploaded ends the token, and all 7 remain', async () => {
    const clinic = await openClinic();
    await clinic.registerMany(5);
    await clinic.sync();
    for (const givenName of ['One', 'Two']) await clinic.register({ givenName }, 'draft');
    expect(await clinic.app.sessions.signOut()).toBe(0);
    await clinic.app.sessions.checkTokens();
    expect([await clinic.app.sessions.current(), await clinic.app.sessions.credentials()]).toEqual([null, 'sign_in']);
    await clinic.signIn(REGISTRAR);
    expect(await rows(clinic)).toHaveLength(7);
  });
});

describe('the clock', () => {
  async function withServerTime(offset) {
    const clinic = await openClinic();
    const date = new Date(clinic.device.time + offset).toUTCString();
    clinic.faults.set('/master', async ({ deliver }) => ({ ...(await deliver()), headers: { date } }));
    await clinic.app.masterSync.pull('changes');
    return clinic;
  }

  test.each([
    [-11, true],
    [-9, false],
    [9, false],
    [11, true],
  ])('%i minutes from the server’s looks wrong: %s', async (minutes, wrong) => {
    const clinic = await withServerTime(minutes * MINUTE);
    expect((await clinic.app.syncStatus()).clockWrong).toBe(wrong);
  });

  test('reset to 2010: a warning, drafts save, order holds, and no 17-year wait', async () => {
    const clinic = await withServerTime(0);
    const first = await clinic.register();
    clinic.loseBatchReplies();
    await clinic.sync();
    clinic.faults.clear();
    clinic.device.time = Date.parse('2010-01-01T00:00:00Z');
    await clinic.relaunch();
    expect((await clinic.app.syncStatus()).clockWrong).toBe(true);
    const draft = await clinic.register({ birthDay: '1', birthMonth: '3', birthYear: '2020' }, 'draft');
    const second = await clinic.register();
    expect((await rows(clinic)).map(({ localId }) => localId)).toEqual([second, draft, first]);
    await clinic.sync();
    expect(patientsIn(clinic.sent(BATCH)[1]).map(({ localId }) => localId)).toEqual([first, second]);
  });
});
