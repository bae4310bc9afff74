import { expect, test } from 'vitest';

import { expectSteadyProgress, watchLongWork } from '../../support/longWork';
import { interruptRepairs } from './interruptions';
import { busyClinic, clinicOnDisk, diskFull, expectNothingLost, leavesOf, spoiling, UPLOADED } from './support';

/** All of a busy device's records are uploaded, and then the chosen leaves of a table or index are spoilt. */
async function uploadedAndSpoilt(name, choose = (leaves) => leaves.slice(0, 1)) {
  const clinic = await busyClinic();
  await clinic.relaunch();
  await clinic.uploadNow();
  clinic.damage('main', spoiling(choose(leavesOf(clinic.device, name))));
  const ids = [...clinic.uploaded, ...clinic.unsent.map(([localId]) => localId)];
  const readable = ids.filter((localId) => {
    try {
      return clinic.device.database
        .prepare('SELECT * FROM patients, vital_signs WHERE local_id = ? AND patient_seq = seq')
        .get(localId);
    } catch {
      clinic.device.files.close();
      return false;
    }
  });
  await clinic.relaunch();
  return Object.assign(clinic, { ids, readable });
}

test.each([
  ['patients', 'several bad pages', (leaves) => leaves.filter((_, at) => [0, 2, 3, 5].includes(at))],
  ['patients', 'a long dead stretch', (leaves) => leaves.slice(0, -4)],
  ['vital_signs', 'a bad page', undefined],
])('when %s has %s, each readable uploaded record is kept and the rest are counted', async (table, _, choose) => {
  const clinic = await uploadedAndSpoilt(table, choose);
  const kept = [];
  for (const localId of clinic.ids) if (await clinic.opened(localId)) kept.push(localId);
  expect(kept).toEqual(clinic.readable);
  expect(kept).not.toEqual([]);
  expect(await clinic.losses()).toEqual({ uploaded: 100 + UPLOADED - kept.length, unsent: 0, awaitsRepair: false });
  expect(clinic.device.database.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(clinic.device.database.pragma('foreign_key_check')).toEqual([]);
  expect(clinic.hasFile(1)).toBe(false);
});

test('records whose receipts are lost are sent again, and none is doubled', async () => {
  const clinic = await uploadedAndSpoilt('receipts');
  await clinic.registerMany(20);
  await clinic.uploadNow();
  await clinic.uploadNow();
  expect(clinic.isReplaced()).toBe(true);
  const withReceipt = 'SELECT count(number) FROM receipts WHERE patient_seq IS NOT NULL';
  expect(clinic.device.database.prepare(withReceipt).pluck().get()).toBe(120 + UPLOADED);
  expect(await clinic.idsOnServer()).toHaveLength(120 + UPLOADED);
  expect(await clinic.queueState()).toBe('all_sent');
});

test('a save that meets a bad page of the search index succeeds once, and the index is rebuilt', async () => {
  const clinic = await busyClinic();
  clinic.damage('main', spoiling(leavesOf(clinic.device, 'search_grams').slice(-1)));
  await clinic.relaunch();
  const [topics, shown] = [[], watchLongWork(clinic.device)];
  clinic.app.changes.subscribe(({ topic }) => topics.push(topic));
  await clinic.register({ givenName: 'Aaron', phone: '0700000001' });
  const found = (search) => clinic.app.records.page(clinic.viewer, { search, status: 'pending' });
  expect((await found('pataab'))[0]).toMatchObject({ localId: clinic.unsent[1][0] });
  expect(await found('aaron')).toHaveLength(1);
  expect(await clinic.counts()).toMatchObject({ pending: 101, uploaded: UPLOADED });
  expect(topics.filter((topic) => topic.startsWith('repair'))).toEqual(['repaired']);
  expectSteadyProgress(shown, 'repairing');
  expect(await clinic.losses()).toBeNull();
});

test('with no room for a repair, work and uploads go on, and a later launch repairs the file', async () => {
  const clinic = await busyClinic();
  clinic.damage('main', spoiling(leavesOf(clinic.device, 'patients').slice(-3, -2)));
  let tries = 0;
  clinic.beforeStatement = (_, file) => (file === 2 ? ((tries += 1), diskFull()) : undefined);
  await clinic.relaunch();
  await expectNothingLost(clinic);
  const later = await clinic.register({ givenName: 'Later' });
  await clinic.uploadNow();
  expect([tries, clinic.hasFile(2)]).toEqual([1, false]);
  expect(await clinic.losses()).toMatchObject({ unsent: 0, awaitsRepair: true });

  clinic.beforeStatement = undefined;
  await clinic.relaunch();
  expect(await clinic.counts()).toMatchObject({ uploaded: 101 + UPLOADED, pending: 0, draft: 3 });
  expect((await clinic.opened(later)).history).toHaveLength(3);
  expect(await clinic.losses()).toBeNull();
});

test('with both files damaged, what can be read is sent and the rest is counted', async () => {
  const clinic = await busyClinic();
  clinic.damage('main', spoiling(leavesOf(clinic.device, 'patients').slice(6, 7)));
  clinic.damage('copy', () => null);
  await clinic.relaunch();
  const { uploaded } = await clinic.uploadNow();
  expect(uploaded).toBeGreaterThan(80);
  expect(await clinic.losses()).toEqual({ uploaded: 0, unsent: 100 - uploaded, awaitsRepair: false });
  expect(clinic.hasFile(1)).toBe(true);
});

test('if neither file opens, both are left as they are', async () => {
  const clinic = await busyClinic();
  for (const file of ['main', 'copy']) clinic.damage(file, spoiling([1], 0xa7));
  const before = clinic.files();
  await expect(clinic.relaunch()).rejects.toMatchObject({ code: 'damaged' });
  expect(Object.entries(clinic.files()).map(([name, content]) => content.equals(before[name]))).toEqual([true, true]);
});

test('one bad read of a sound file makes no new one', async () => {
  const clinic = await clinicOnDisk();
  await clinic.register();
  clinic.beforeStatement = () => {
    clinic.beforeStatement = undefined;
    throw new Error('database disk image is malformed');
  };
  expect(await clinic.counts()).toMatchObject({ pending: 1 });
  expect(clinic.isReplaced()).toBe(false);
});

test('a job that fails again after a repair gives up, and has nothing read again', async () => {
  const clinic = await clinicOnDisk();
  const topics = [];
  clinic.app.changes.subscribe(({ topic }) => topics.push(topic));
  await expect(clinic.app.store.read(async () => JSON.parse('{'))).rejects.toMatchObject({ code: 'damaged' });
  expect(topics).not.toContain('repaired');
});

test('a launch reads no record of the main file', async () => {
  const clinic = await busyClinic();
  const statements = [];
  clinic.beforeStatement = (sql, file) => void (file === 1 && !sql.includes('TRIGGER') && statements.push(sql));
  await clinic.relaunch();
  expect(statements).not.toEqual([]);
  expect(statements.join()).not.toMatch(/_check\b|from "?patients/i);
});

test.each(['a kill', 'a full disk'])('%s in a repair loses nothing', (kind) => interruptRepairs(kind, 1, 130));
