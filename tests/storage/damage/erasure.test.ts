import { expect, test } from 'vitest';

import { correctPatients } from '@/server/patients/correct';
import { absentRecord, erasePatients } from '@/server/patients/erase';

import { formText } from '../../support/device';
import { clinicOnDisk, diskFull, expectNoTrace, leavesOf, spoiling, walSize } from './support';

async function typing(clinic) {
  const editor = await clinic.openNew();
  editor.type(formText({ givenName: 'Goneperson' }));
  await editor.flush();
  return editor;
}

test('a deleted patient is in neither file, nor in their -wal files', async () => {
  const clinic = await clinicOnDisk();
  await clinic.app.records.remove(clinic.viewer, await clinic.register({ givenName: 'Goneperson' }));
  expectNoTrace(clinic);
});

test('nor is one whom the office has corrected and then erased, though a form had borrowed from them', async () => {
  const clinic = await clinicOnDisk();
  const { server, viewer, siteId } = clinic;
  const localId = await clinic.register({ givenName: 'Goneperson' });
  await clinic.sync();
  await correctPatients(server.db, [localId], ['familyName=Goneperson']);
  await clinic.sync();
  for (const keep of [(editor) => editor.save('draft'), (editor) => editor.close()]) {
    const editor = await clinic.app.forms.open(viewer, { kind: 'return_visit', siteId, of: localId });
    editor.type({ pulseBpm: '70' });
    await keep(editor);
  }
  await erasePatients(server.db, [absentRecord(localId)]);
  let files;
  clinic.app.changes.subscribe(({ topic }) => topic === 'erasedByOffice' && (files = clinic.files()));
  await clinic.sync();
  expectNoTrace({ files: () => files });
});

test('nor in a file that a repair has replaced', async () => {
  const clinic = await clinicOnDisk();
  const localId = await clinic.register({ givenName: 'Goneperson' });
  clinic.damage('main', spoiling(leavesOf(clinic.device, 'status_events')));
  await clinic.relaunch();
  await clinic.app.records.remove(clinic.viewer, localId);
  expect([clinic.isReplaced(), clinic.hasFile(1)]).toEqual([true, false]);
  expectNoTrace(clinic);
});

test('but a file that may hold the only trace of other records is kept', async () => {
  const clinic = await clinicOnDisk();
  const localId = await clinic.register();
  clinic.damage('main', spoiling(leavesOf(clinic.device, 'status_events')));
  await clinic.relaunchWithout('copy');
  await clinic.app.records.remove(clinic.viewer, localId);
  expect([clinic.isReplaced(), clinic.hasFile(1)]).toEqual([true, true]);
});

test('nor is typing that was discarded in the form', async () => {
  const clinic = await clinicOnDisk();
  await (await typing(clinic)).discard();
  expectNoTrace(clinic);
});

test('nor is recovered typing that was discarded', async () => {
  const clinic = await clinicOnDisk();
  await typing(clinic);
  await clinic.relaunch();
  const [{ localId }] = await clinic.app.forms.unsaved(clinic.viewer);
  await clinic.app.forms.discardUnsaved(clinic.viewer, localId);
  expectNoTrace(clinic);
});

test('if the -wal files can’t be emptied, the deletion stands and the next launch empties them', async () => {
  const clinic = await clinicOnDisk();
  const localId = await clinic.register({ givenName: 'Goneperson' });
  clinic.beforeStatement = (sql) => (sql.includes('checkpoint') ? diskFull() : undefined);
  expect(await clinic.app.records.remove(clinic.viewer, localId)).toBe(true);
  expect(walSize(clinic)).toBeGreaterThan(0);
  clinic.beforeStatement = undefined;
  await clinic.relaunch();
  expectNoTrace(clinic);
});

test('a save doesn’t pay for that', async () => {
  const clinic = await clinicOnDisk();
  const editor = await typing(clinic);
  const statements = [];
  clinic.beforeStatement = (sql) => void statements.push(sql);
  expect(await editor.save('submit')).toMatchObject({ kind: 'saved' });
  expect(statements.join()).not.toContain('checkpoint');
});

test('an erasure and a correction that a restore has undone are given back even if the main file is lost', async () => {
  const clinic = await clinicOnDisk();
  const { server } = clinic;
  const [erased, corrected] = await clinic.registerMany(2);
  await clinic.sync();
  const backup = server.backUp();
  await erasePatients(server.db, [absentRecord(erased)]);
  await correctPatients(server.db, [corrected], ['pulseBpm=70']);
  await clinic.sync();
  await server.restore(backup);
  for (const path of ['/patients/batch', '/patients/withdraw']) clinic.faults.set(path, async () => null);
  await clinic.sync();
  await clinic.relaunchWithout('main');
  clinic.faults.clear();
  await clinic.uploadNow();
  expect(await server.db.selectFrom('patients').select('pulseBpm').execute()).toEqual([{ pulseBpm: 70 }]);
});
