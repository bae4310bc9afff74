import { expect, test } from 'vitest';

import { NEEDED_IDS } from '@/lib/storage/sqlite/secondCopy/entries';

import { PASSWORD, REGISTRAR } from '../../support/accounts';
import { formText } from '../../support/device';
import { clinicOnDisk, diskFull, leavesOf, spoiling } from './support';

const copied = (clinic) => clinic.device.files.open('copy').prepare('SELECT rows FROM entries').pluck().all().join();
const notesOf = async (clinic, localId) => (await clinic.opened(localId))?.patient.details.notes ?? null;

test('a record leaves the copy when it is uploaded', async () => {
  const clinic = await clinicOnDisk();
  const localId = await clinic.register();
  expect(copied(clinic)).toContain(localId);
  await clinic.uploadNow();
  expect(copied(clinic)).not.toContain(localId);
});

test('every table is either in the copy or known not to need it', async () => {
  const { device } = await clinicOnDisk();
  const tables = device.database.prepare(`SELECT name FROM sqlite_master WHERE type = 'table'`).pluck().all();
  const watched = device.database.prepare(`SELECT tbl_name FROM sqlite_temp_master`).pluck().all();
  expect(tables.filter((table) => !watched.includes(table)).sort()).toEqual([
    'copy_stamp',
    // These two reach the copy with the stored value that shows them.
    'master_items',
    'master_labels',
    'match_keys',
    'name_variants',
    'search_grams',
    'sqlite_sequence',
    'status_counts',
    'trait_counts',
    'upload_log',
  ]);
});

test('with the main file gone, every row that the office lacks comes back as it was', async () => {
  const clinic = await clinicOnDisk();
  const [first] = await clinic.registerMany(2);
  await clinic.edit(first, { weightKg: '61.25', heightCm: '170', notes: 'Two\nlines, "quoted" \\ 𐐀' });
  await clinic.register({ phone: '07x' }, 'draft');
  const editor = await clinic.openNew();
  editor.type(formText({ givenName: 'Halftyped' }));
  await editor.flush();
  await clinic.app.store.write(({ withdrawals }) => withdrawals.add('a-deleted-record'));
  const { database } = clinic.device;
  database.prepare('UPDATE patients SET person_id = ? WHERE local_id = ?').run('a-deleted-record', first);
  await clinic.app.store.write(({ links }) => links.keepIfNeeded('a-deleted-record', 'a-first-visit'));

  const contents = () =>
    [
      ...['patients', 'vital_signs', 'withdrawals', 'deleted_links', 'unsaved_forms', 'search_grams', 'match_keys'],
      `stored_values WHERE key != 'masterState'`,
      `(${NEEDED_IDS})`,
    ].map((source) => clinic.device.database.prepare(`SELECT * FROM ${source}`).all());
  const [before, { history }] = [contents(), await clinic.opened(first)];
  await clinic.relaunchWithout('main');
  expect(contents()).toEqual(before);
  expect((await clinic.opened(first)).history).toEqual(history);
});

test('with the main file gone and no signal, a user signs in and submits a draft; new records follow the old', async () => {
  const clinic = await clinicOnDisk();
  const [{ code: villageCode }] = (await clinic.app.lists.options('village', '')).items;
  const draft = await clinic.register({ villageCode }, 'draft');
  await clinic.register();
  await clinic.uploadNow();
  await clinic.app.sessions.signOut();
  clinic.device.setConnection({ connected: false });
  clinic.faults.set('/auth/login', async () => null);
  await clinic.relaunchWithout('main');
  expect(await clinic.app.sessions.signIn(REGISTRAR, PASSWORD)).toBeNull();
  await clinic.register();
  await clinic.edit(draft, {});
  expect(clinic.device.database.prepare('SELECT max(seq) FROM patients').pluck().get()).toBeGreaterThan(2);
  expect(await clinic.losses()).toEqual({ uploaded: 1, unsent: 0, awaitsRepair: false });
  await clinic.app.damage.dismiss();
  expect(await clinic.losses()).toBeNull();
});

test('of a long list of villages the copy holds those that its records name, and the next pull brings the rest', async () => {
  const clinic = await clinicOnDisk();
  const villages = Array.from({ length: 1500 }, (_, at) => `village,X${1000 + at},Place ${at}`);
  await clinic.server.importMaster(['list,code,label', ...villages].join('\n'));
  await clinic.app.masterSync.pull('changes');
  const drafts = [];
  for (const villageCode of ['X1000', 'X2499']) drafts.push(await clinic.register({ villageCode }, 'draft'));
  await clinic.relaunchWithout('main');
  for (const draft of drafts) await clinic.edit(draft, {});
  const inList = () =>
    clinic.device.database.prepare(`SELECT count(*) FROM master_items WHERE code GLOB 'X[12]*'`).pluck().get();
  expect(inList()).toBeLessThan(1000);
  await clinic.app.masterSync.pull('changes');
  expect(inList()).toBe(1500);
});

test('records that the server has lost go back into the copy', async () => {
  const clinic = await clinicOnDisk();
  const backup = clinic.server.backUp();
  const ids = await clinic.registerMany(2);
  await clinic.uploadNow();
  await clinic.server.restore(backup);
  clinic.faults.set('/patients/batch', async () => null);
  await clinic.uploadNow();
  clinic.faults.clear();
  await clinic.relaunchWithout('main');
  await clinic.uploadNow();
  expect(await clinic.idsOnServer()).toEqual(ids.sort());
  expect(copied(clinic)).not.toContain(ids[0]);
});

test('a lost -wal file turns no record back from Uploaded, from deleted, or to an older version', async () => {
  const clinic = await clinicOnDisk();
  const [uploaded] = await clinic.registerMany(1);
  await clinic.relaunch();
  await clinic.edit(uploaded, { notes: 'As sent' });
  await clinic.uploadNow();
  clinic.damage('main', () => null, '-wal');
  await clinic.relaunch();
  expect(await clinic.record(uploaded)).toMatchObject({
    details: { notes: 'As sent' },
    upload: { status: 'uploaded' },
  });

  const [edited, deleted] = await clinic.registerMany(2);
  await clinic.relaunch();
  await clinic.edit(edited, { notes: 'Newer' });
  clinic.beforeStatement = (sql) => (sql.includes('checkpoint') ? diskFull() : undefined);
  await clinic.app.records.remove(clinic.viewer, deleted);
  clinic.beforeStatement = undefined;
  clinic.damage('main', () => null, '-wal');
  await clinic.relaunch();
  expect([await notesOf(clinic, edited), await notesOf(clinic, deleted)]).toEqual(['Newer', null]);
});

test.each([false, true])(
  'a stale copy brings nothing back (with a spoilt page in the main file: %s)',
  async (spoilt) => {
    const clinic = await clinicOnDisk();
    const [edited, deleted] = await clinic.registerMany(2);
    let stale;
    clinic.damage('copy', (content) => (stale = content));
    await clinic.relaunch();
    await clinic.edit(edited, { notes: 'Newer' });
    await clinic.app.records.remove(clinic.viewer, deleted);
    if (spoilt) clinic.damage('main', spoiling(leavesOf(clinic.device, 'status_events')));
    clinic.damage('copy', () => stale);
    await clinic.relaunch();
    await clinic.relaunchWithout('main');
    expect([await notesOf(clinic, edited), await notesOf(clinic, deleted)]).toEqual(['Newer', null]);
  },
);

test('a copy that is spoilt while the app runs is made again by the next save', async () => {
  const clinic = await clinicOnDisk();
  const ids = await clinic.registerMany(1);
  clinic.beforeStatement = (_, file) => {
    if (file !== 'copy') return;
    clinic.beforeStatement = undefined;
    clinic.damage('copy', spoiling([2]));
    throw new Error('database disk image is malformed');
  };
  ids.push(await clinic.register());
  await clinic.relaunchWithout('main');
  await clinic.uploadNow();
  expect(await clinic.idsOnServer()).toEqual(ids.sort());
});

const commitOf = (wanted) => (sql, file) => sql === 'COMMIT' && file === wanted;

test.each([1, 'copy'])('a save that file %s has no room for is in neither, and can be tried again', async (full) => {
  const clinic = await clinicOnDisk();
  const editor = await clinic.openNew();
  editor.type(formText());
  clinic.beforeStatement = (...statement) => (commitOf(full)(...statement) ? diskFull() : undefined);
  await expect(editor.save('submit')).rejects.toMatchObject({ code: 'disk_full' });
  expect(await clinic.counts()).toMatchObject({ pending: 0 });
  expect(copied(clinic)).not.toContain(editor.target.localId);
  clinic.beforeStatement = undefined;
  expect(await editor.save('submit')).toMatchObject({ kind: 'saved' });
  await clinic.relaunchWithout('main');
  expect(await clinic.counts()).toMatchObject({ pending: 1 });
});

test('a kill between the two files’ writes keeps the save, whole, and an upload’s result', async () => {
  const clinic = await clinicOnDisk();
  async function killedDuring(job, when = () => true) {
    await new Promise((killed) => {
      clinic.beforeStatement = (...statement) =>
        commitOf(1)(...statement) && when() ? new Promise(killed) : undefined;
      void job();
    });
    clinic.beforeStatement = undefined;
    clinic.kill();
    await clinic.relaunch();
  }
  await killedDuring(() => clinic.register());
  expect(await clinic.app.records.page(clinic.viewer, { search: 'amina', status: 'pending' })).toHaveLength(1);
  await killedDuring(clinic.uploadNow, () => clinic.sent('/patients/batch').length > 0);
  expect(await clinic.counts()).toMatchObject({ uploaded: 1, pending: 0 });
  expect(copied(clinic)).not.toContain('Amina');
  expect([await clinic.losses(), clinic.isReplaced()]).toEqual([null, false]);
});

test('with no room to make the copy the records can be read, and nothing is called saved', async () => {
  const clinic = await clinicOnDisk();
  await clinic.register();
  clinic.beforeStatement = (...statement) => (commitOf('copy')(...statement) ? diskFull() : undefined);
  await clinic.relaunchWithout('copy');
  expect(await clinic.counts()).toMatchObject({ pending: 1 });
  await expect(clinic.register()).rejects.toMatchObject({ code: 'disk_full' });
  clinic.beforeStatement = undefined;
  await clinic.register();
  await clinic.relaunchWithout('main');
  expect(await clinic.counts()).toMatchObject({ pending: 2 });
});
