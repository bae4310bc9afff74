import { describe, expect, test } from 'vitest';

import { DAY } from '@/lib/domain/time/moments';

import { REGISTRAR, SECOND_REGISTRAR } from '../support/accounts';
import { BATCH, openClinic, patientsIn } from '../support/clinic';
import { json, webPage } from '../support/link';
import { editDuringPass } from './sweeps';

const WITHDRAW = '/patients/withdraw';
const pulses = async (clinic) => (await clinic.server.exportPatients()).map(({ vitals }) => vitals.pulseBpm);

async function storedButUnacknowledged(clinic) {
  const localId = await clinic.register({ pulseBpm: '72' });
  clinic.loseBatchReplies();
  await clinic.sync();
  clinic.faults.clear();
  expect(await pulses(clinic)).toEqual([72]);
  return localId;
}

test('rule 1: the reply is lost, the record is edited, and the server has one row with the edit', async () => {
  const clinic = await openClinic();
  const localId = await storedButUnacknowledged(clinic);
  const [{ serverId }] = await clinic.server.exportPatients();
  clinic.device.time += 1000;
  await clinic.edit(localId, { pulseBpm: '92' });
  await clinic.sync();
  expect(await pulses(clinic)).toEqual([92]);
  expect(await clinic.upload(localId)).toMatchObject({ status: 'uploaded', serverId });
});

test('rule 2: an old version that arrives late changes nothing', async () => {
  const clinic = await openClinic();
  const localId = await storedButUnacknowledged(clinic);
  await clinic.edit(localId, { pulseBpm: '92' });
  await clinic.sync();
  expect(JSON.parse((await clinic.sent(BATCH)[0].deliver()).body).results).toMatchObject([{ ok: true }]);
  expect(await pulses(clinic)).toEqual([92]);
});

test('rule 3: an edit is newer even if the clock went back, and uploading is no edit', async () => {
  const clinic = await openClinic();
  const localId = await storedButUnacknowledged(clinic);
  const { createdAt, updatedAt } = await clinic.record(localId);
  expect(updatedAt).toBe(createdAt);
  clinic.device.time -= DAY;
  await clinic.edit(localId, { pulseBpm: '92' });
  await clinic.sync();
  expect(await pulses(clinic)).toEqual([92]);
});

describe('rule 4', () => {
  test('an edit that begins during a pass is either sent or not allowed', () => editDuringPass(10));

  test('one uploader runs at a time', async () => {
    const clinic = await openClinic();
    await clinic.registerMany(3);
    const stalled = clinic.stall(BATCH);
    const first = clinic.sync();
    const release = await stalled;
    const others = [clinic.sync(), clinic.uploadNow(), clinic.sync()];
    await clinic.server.exportPatients();
    release();
    await Promise.all([first, ...others]);
    expect(clinic.batchSizes()).toEqual([3]);
  });
});

describe('rule 5', () => {
  test('a late result doesn’t touch a record that has lost its claim', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({ pulseBpm: '72' });
    const stalled = clinic.stall(BATCH);
    const frozenPass = clinic.sync();
    const release = await stalled;
    await clinic.relaunch();
    expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 0 });
    await clinic.edit(localId, { pulseBpm: '92' });
    release();
    await frozenPass;
    expect((await clinic.upload(localId)).status).toBe('pending');
    await clinic.sync();
    expect(await pulses(clinic)).toEqual([92]);
  });

  test('a record left Uploading by a failed write is picked up by the next pass, even offline', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    clinic.faults.set(BATCH, ({ deliver }) => (clinic.device.database.pragma('query_only = ON'), deliver()));
    expect((await clinic.sync()).end).toBe('device_error');
    expect(await clinic.queueState()).toBe('device_error');
    clinic.device.database.pragma('query_only = OFF');
    clinic.device.setConnection({ connected: false });
    await clinic.sync();
    expect((await clinic.upload(localId)).status).toBe('pending');
  });
});

describe('rule 6', () => {
  test('the network returns while Edit is open, and the server only ever gets the edit', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({ weightKg: '61' });
    const editor = await clinic.openEdit(localId);
    await clinic.uploadNow();
    expect((await clinic.app.syncStatus()).held).toBe(1);
    editor.type({ ...editor.opening, weightKg: '64' });
    await editor.save('submit');
    await clinic.sync();
    expect(
      clinic
        .sent(BATCH)
        .flatMap(patientsIn)
        .map(({ vitals }) => vitals.weightKg),
    ).toEqual([64]);
  });

  async function withRecoveredEdit() {
    const clinic = await openClinic();
    const localId = await clinic.register({ pulseBpm: '72' });
    const editor = await clinic.openEdit(localId);
    editor.type({ ...editor.opening, pulseBpm: '92' });
    await editor.flush();
    await clinic.relaunch();
    return { clinic, localId };
  }

  test('a recovered edit holds its record, through its owner’s sign-in, until it is discarded', async () => {
    const { clinic, localId } = await withRecoveredEdit();
    await clinic.signIn(REGISTRAR);
    await clinic.uploadNow();
    expect(await clinic.app.syncStatus()).toMatchObject({ held: 1, queued: 1 });
    await clinic.app.forms.discardUnsaved(clinic.viewer, localId);
    await clinic.sync();
    expect(await pulses(clinic)).toEqual([72]);
  });

  test('another user’s sign-in ends the hold, and the owner can still read the text', async () => {
    const { clinic, localId } = await withRecoveredEdit();
    await clinic.signIn(SECOND_REGISTRAR);
    await clinic.sync();
    expect(await pulses(clinic)).toEqual([72]);
    await clinic.signIn(REGISTRAR);
    expect(await clinic.app.forms.unsaved(clinic.viewer)).toMatchObject([
      { state: 'not_sent', text: { pulseBpm: '92' } },
    ]);
    expect(await clinic.app.forms.open(clinic.viewer, { kind: 'resume', localId })).toBeNull();
  });
});

describe('rule 7', () => {
  async function withDeletion() {
    const clinic = await openClinic();
    await clinic.app.records.remove(clinic.viewer, await storedButUnacknowledged(clinic));
    return clinic;
  }

  test('a deletion is retried until answered, and beats a late arrival', async () => {
    const clinic = await withDeletion();
    clinic.faults.set(WITHDRAW, async () => webPage(502));
    await clinic.sync();
    await clinic.relaunch();
    expect((await clinic.app.syncStatus()).withdrawals).toBe(1);
    clinic.faults.clear();
    await clinic.sync();
    await clinic.sent(BATCH)[0].deliver();
    expect(await pulses(clinic)).toEqual([]);
    expect((await clinic.app.syncStatus()).withdrawals).toBe(0);
  });

  test('a record that was never claimed is deleted without a word to the server', async () => {
    const clinic = await openClinic();
    await clinic.app.records.remove(clinic.viewer, await clinic.register());
    expect((await clinic.sync()).end).toBe('nothing_due');
  });

  test('a backend with no withdrawals is logged once and not asked again', async () => {
    const clinic = await withDeletion();
    clinic.faults.set(WITHDRAW, async () => json(404, { error: 'Not found' }));
    await clinic.sync();
    await clinic.sync();
    expect(clinic.sent(WITHDRAW)).toHaveLength(1);
    expect((await clinic.app.uploadLog()).filter(({ code }) => code === 'withdrawal_unsupported')).toHaveLength(1);
  });

  test('a 404 from something that is not the API drops no deletion', async () => {
    const clinic = await withDeletion();
    for (const path of ['/health', WITHDRAW]) clinic.faults.set(path, async () => webPage(404));
    await clinic.uploadNow();
    expect((await clinic.app.syncStatus()).withdrawals).toBe(1);
  });
});

test('rule 8: results go by localId, and only ok with a serverId means Uploaded', async () => {
  const clinic = await openClinic();
  const ids = await clinic.registerMany(4);
  const results = [
    { localId: ids[3], ok: true, serverId: 'fourth' },
    { localId: ids[2], ok: false, serverId: 'third', error: 'phone: bad_phone' },
    { localId: ids[1], ok: true },
    { localId: 'a stranger', ok: true, serverId: 'other' },
  ];
  clinic.faults.set(BATCH, async () => json(200, { results }));
  await clinic.sync();
  expect(await Promise.all(ids.map(clinic.upload))).toMatchObject([
    { status: 'failed', lastError: { code: 'unanswered' } },
    { status: 'failed', lastError: { code: 'unanswered' } },
    { status: 'failed', lastError: { code: 'rejected', detail: 'phone: bad_phone' }, attemptCount: 1 },
    { status: 'uploaded', serverId: 'fourth' },
  ]);
});
