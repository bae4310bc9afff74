import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { statusLine, statusNotes } from '@/components/sync/statusWords';
import { english } from '@/constants/words/english';
import { MINUTE } from '@/lib/domain/time/moments';
import { listDevices } from '@/server/devices/contacts';

import { SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { BATCH, openClinic, patientsIn } from '../support/clinic';
import { fakeTimers } from '../support/fakeTimers';
import { json } from '../support/link';
import { TODAY } from '../support/patients';
import { buildDemoImage } from '../support/server';

const storedIds = async ({ server }) => (await server.exportPatients()).map(({ localId }) => localId).sort();
const notes = async (clinic) =>
  statusNotes(english, await clinic.app.syncStatus(), TODAY).map(({ message }) => message);

async function upload(clinic, count) {
  const ids = await clinic.registerMany(count);
  await clinic.sync();
  return ids;
}

/** 2 records before a backup and 3 after it. The requests so far are forgotten. */
async function afterBackup() {
  const clinic = await openClinic();
  const early = await upload(clinic, 2);
  const backup = clinic.server.backUp();
  const late = await upload(clinic, 3);
  clinic.requests.length = 0;
  return { clinic, backup, late, all: [...early, ...late].sort() };
}

describe('a restored server', () => {
  test('gets what it lost and no more, though nothing is queued and another phone has uploaded since', async () => {
    const { clinic, backup, late, all } = await afterBackup();
    await clinic.server.restore(backup);
    const others = await upload(await openClinic(SECOND_REGISTRAR, clinic.server), 25);
    await clinic.app.uploader.run('automatic');
    expect(await storedIds(clinic)).toEqual([...all, ...others].sort());
    expect(clinic.sent(BATCH).flatMap(patientsIn)).toMatchObject(late.map((localId) => ({ localId })));
    const { serverId } = (await clinic.server.exportPatients()).find(({ localId }) => localId === late[0]);
    expect(await clinic.upload(late[0])).toMatchObject({ status: 'uploaded', serverId });
    expect((await clinic.app.uploadLog()).slice(0, 2).map(({ code }) => code)).toEqual([
      'sent_again',
      'server_restored',
    ]);
  });

  test('records being sent again stay Uploaded and read-only, through a restart, and the banner says so', async () => {
    const { clinic, backup, late, all } = await afterBackup();
    await clinic.server.restore(backup);
    const stalled = clinic.stall(BATCH);
    void clinic.sync();
    await stalled;
    await clinic.relaunch();
    expect(await clinic.counts()).toMatchObject({ uploaded: 5, pending: 0, uploading: 0 });
    expect(await clinic.openEdit(late[0])).toBeNull();
    expect(await notes(clinic)).toEqual([expect.stringContaining('Sending 3 records again')]);
    await clinic.sync();
    expect(await storedIds(clinic)).toEqual(all);
    expect(await notes(clinic)).toEqual([]);
  });

  test('is noticed between a check and a batch, which costs no attempt', async () => {
    const { clinic, backup, all } = await afterBackup();
    const fresh = await clinic.register();
    const stalled = clinic.stall(BATCH);
    const pass = clinic.sync();
    const release = await stalled;
    await clinic.server.restore(backup);
    release();
    expect(await pass).toEqual({ end: 'finished', uploaded: 1, failed: 0 });
    expect(await storedIds(clinic)).toEqual([...all, fresh].sort());
  });

  test('is not hidden by a batch from before the restore that arrives after it', async () => {
    const { clinic, backup, all } = await afterBackup();
    const last = await upload(clinic, 1);
    await clinic.server.restore(backup);
    await clinic.sent(BATCH)[0].deliver();
    await clinic.sync();
    expect(await storedIds(clinic)).toEqual([...all, ...last].sort());
  });

  test('can be restored again, to a backup that the first restore had undone', async () => {
    const { clinic, backup, all } = await afterBackup();
    const later = clinic.server.backUp();
    await clinic.server.restore(backup);
    const newest = await upload(clinic, 2);
    await clinic.server.restore(later);
    await clinic.sync();
    expect(await storedIds(clinic)).toEqual([...all, ...newest].sort());
  });

  test('that refuses the token gets its records after a sign-in', async () => {
    const { clinic, backup, all } = await afterBackup();
    await clinic.server.restore(backup);
    await clinic.server.revokeTokens();
    await clinic.sync();
    expect(await notes(clinic)).toEqual(['Sign in to upload', expect.stringContaining('3 records will be sent again')]);
    await clinic.signIn(SECOND_REGISTRAR);
    await clinic.sync();
    expect(await storedIds(clinic)).toEqual(all);
  });

  test('a resend that fails backs off, and one that breaks its batch ends up alone', async () => {
    const { clinic, backup, late, all } = await afterBackup();
    await clinic.server.restore(backup);
    clinic.faults.set(BATCH, async (request) =>
      patientsIn(request).some(({ localId }) => localId === late[0]) ? json(500, { error: 'Down' }) : request.deliver(),
    );
    await clinic.sync();
    expect((await clinic.sync()).end).toBe('nothing_due');
    for (let tries = 0; tries < 3; tries += 1) await clinic.uploadNow();
    expect(await storedIds(clinic)).toEqual(all.filter((localId) => localId !== late[0]));
    expect(await clinic.counts()).toMatchObject({ uploaded: 5, failed: 0 });
  });

  test('a phone that has lost its own count of receipts still notices', async () => {
    const { clinic, backup, all } = await afterBackup();
    await clinic.app.store.write(({ values }) => values.set('receiptCounter', null));
    const last = await upload(clinic, 1);
    await clinic.server.restore(backup);
    await clinic.sync();
    expect(await storedIds(clinic)).toEqual([...all, ...last].sort());
  });
});

describe('a server that has lost a village, and the records that cite it', () => {
  const addVillage = ({ server }) => server.importMaster('list,code,label\nvillage,NEW1,New Example');

  /** `lost` records were uploaded before the restore, and `unsent` were not. */
  async function withoutVillage(lost, unsent = 0) {
    const clinic = await openClinic();
    const backup = clinic.server.backUp();
    await addVillage(clinic);
    await clinic.app.masterSync.pull('changes');
    const ids = [];
    while (ids.length < lost) ids.push(await clinic.register({ villageCode: 'NEW1' }));
    await clinic.sync();
    while (ids.length < lost + unsent) ids.push(await clinic.register({ villageCode: 'NEW1' }));
    await clinic.server.restore(backup);
    return { clinic, ids: ids.sort() };
  }

  test.each(['it refuses them', 'Wi-Fi-only holds them'])(
    'the banner, the sign-out guard and the office count all 25 while %s',
    async (reason) => {
      const { clinic } = await withoutVillage(25);
      await clinic.register({}, 'draft');
      await clinic.app.settings.setWifiOnly(true);
      clinic.device.setConnection({ wifi: reason === 'it refuses them' });
      await clinic.app.uploader.run('automatic');
      expect(await storedIds(clinic)).toEqual([]);
      expect(statusLine(english, await clinic.app.syncStatus())).toContain('25 pending');
      expect(await listDevices(clinic.server.db)).toMatchObject([{ waiting: 25, drafts: 1 }]);
      expect(await clinic.app.sessions.signOut()).toBe(25);

      await addVillage(clinic);
      await clinic.uploadNow();
      expect(statusLine(english, await clinic.app.syncStatus())).toContain(' 0 pending');
      expect(await listDevices(clinic.server.db)).toMatchObject([{ waiting: 0, drafts: 1 }]);
      expect(await clinic.app.sessions.signOut()).toBe(0);
    },
  );

  test('is offered them hourly, and takes the rest meanwhile', async () => {
    const { clinic, ids } = await withoutVillage(1);
    const others = await upload(clinic, 1);
    expect(await storedIds(clinic)).toEqual(others);
    expect(await notes(clinic)).toEqual([expect.stringContaining('lost 1 record, and now refuses it')]);
    await addVillage(clinic);
    expect((await clinic.sync()).end).toBe('nothing_due');
    clinic.device.time += 60 * MINUTE;
    await clinic.sync();
    expect(await storedIds(clinic)).toEqual([...ids, ...others].sort());
  });

  test('is not offered them again after a pull that changes nothing', async () => {
    const { clinic } = await withoutVillage(1, 1);
    await clinic.app.masterSync.pull('changes');
    await clinic.sync();
    await clinic.app.masterSync.pull('changes');
    expect((await clinic.sync()).end).toBe('nothing_due');
  });

  test('does not get one that has used its attempts until "Upload now"', async () => {
    const { clinic } = await withoutVillage(0, 1);
    for (let tries = 0; tries < 10; tries += 1) await clinic.uploadNow();
    await addVillage(clinic);
    await clinic.app.masterSync.pull('changes');
    expect((await clinic.sync()).end).toBe('nothing_due');
    expect((await clinic.uploadNow()).uploaded).toBe(1);
  });

  test('gets them with no tap once the office has imported it', async () => {
    const { clinic, ids } = await withoutVillage(1, 1);
    await clinic.uploadNow();
    expect(await clinic.counts()).toMatchObject({ failed: 1 });
    await addVillage(clinic);
    // With the timers still, only the new lists can start the upload.
    fakeTimers();
    onTestFinished(clinic.app.startAutoSync());
    await new Promise((resolve) => clinic.faults.set(BATCH, ({ deliver }) => (resolve(null), deliver())));
    await clinic.sync();
    expect([await storedIds(clinic), await notes(clinic)]).toEqual([ids, []]);
  });
});

describe('a different registry', () => {
  async function moved() {
    const { clinic, all } = await afterBackup();
    const first = clinic.server.backUp();
    await clinic.server.restore(await buildDemoImage());
    await clinic.signIn(clinic.viewer.email);
    return { clinic, all, first };
  }

  test('gets new records only, until a supervisor sends everything again', async () => {
    const { clinic, all } = await moved();
    const fresh = await upload(clinic, 1);
    await clinic.app.otherRegistry.sendEverythingAgain(clinic.viewer);
    await clinic.uploadNow();
    expect(await storedIds(clinic)).toEqual(fresh);
    expect(await notes(clinic)).toEqual([expect.stringContaining('5 records went to a different server')]);
    await clinic.signIn(SUPERVISOR);
    await clinic.app.otherRegistry.sendEverythingAgain(clinic.viewer);
    await clinic.sync();
    expect(await storedIds(clinic)).toEqual([...all, ...fresh].sort());
    expect(await notes(clinic)).toEqual([]);
  });

  test('stops being pointed out once a supervisor keeps the records back', async () => {
    const { clinic } = await moved();
    await clinic.signIn(SUPERVISOR);
    await clinic.sync();
    await clinic.app.otherRegistry.keepThemBack(clinic.viewer);
    await clinic.uploadNow();
    expect([await storedIds(clinic), await notes(clinic)]).toEqual([[], []]);
  });

  test('leaves no trace once the right one is back', async () => {
    const { clinic, first } = await moved();
    await clinic.sync();
    await clinic.server.restore(first);
    await clinic.signIn(clinic.viewer.email);
    await clinic.sync();
    expect([clinic.sent(BATCH), await notes(clinic)]).toEqual([[], []]);
  });

  test('that arrives during a resend stores none of it, even if it takes the token', async () => {
    const { clinic, backup } = await afterBackup();
    await clinic.server.restore(backup);
    const stalled = clinic.stall(BATCH);
    const pass = clinic.sync();
    const release = await stalled;
    clinic.server.connection.exec(`UPDATE registry_identity SET id = 'another'`);
    release();
    await pass;
    expect(await storedIds(clinic)).toHaveLength(2);
  });
});

test('records that got no receipt go again, once, to a server that knows their author', async () => {
  const clinic = await openClinic();
  const backup = clinic.server.backUp();
  clinic.actAsPlainBackend();
  const ids = await upload(clinic, 3);
  clinic.faults.clear();
  await clinic.server.restore(backup);
  await clinic.sync();
  await clinic.sync();
  expect(await storedIds(clinic)).toEqual(ids.sort());
  expect(clinic.batchSizes()).toEqual([3, 3]);
});

test.each(['restored', 'different'])('the lists are pulled afresh from a %s server', async (kind) => {
  const { clinic, backup } = await afterBackup();
  await clinic.server.restore(kind === 'restored' ? backup : await buildDemoImage());
  await clinic.signIn(clinic.viewer.email);
  const pull = vi.spyOn(clinic.app.masterSync, 'pull');
  onTestFinished(clinic.app.startAutoSync());
  await expect.poll(() => pull.mock.calls).toContainEqual(['everything']);
  await expect.poll(() => clinic.app.store.read(({ values }) => values.get('listsStale'))).toBeNull();
  await clinic.sync();
  expect(pull.mock.calls.filter(([scope]) => scope === 'everything')).toHaveLength(1);
});

describe('a check-in', () => {
  test('is one small request when all is well, and the timer makes none', async () => {
    const { clinic } = await afterBackup();
    await clinic.app.uploader.run('automatic', { onlyIfDue: true });
    expect(clinic.requests).toEqual([]);
    await clinic.sync();
    expect(clinic.requests.map(({ path }) => path)).toEqual(['/health']);
    expect((await clinic.requests[0].deliver()).body.length).toBeLessThan(200);
  });

  test('tells the office what waits, also on mobile data with Wi-Fi-only, and that the queue has emptied', async () => {
    const clinic = await openClinic();
    const devices = () => clinic.server.db.selectFrom('devices').selectAll().execute();
    const { deviceId, userId } = clinic.viewer;
    await clinic.sync();
    expect(await devices()).toMatchObject([{ deviceId, userId, appVersion: '0.0.0-test', waiting: 0 }]);
    await clinic.app.settings.setWifiOnly(true);
    clinic.device.setConnection({ wifi: false });
    await upload(clinic, 3);
    expect(await devices()).toMatchObject([{ waiting: 3 }]);
    await clinic.uploadNow();
    expect(await devices()).toMatchObject([{ waiting: 0 }]);
  });
});
