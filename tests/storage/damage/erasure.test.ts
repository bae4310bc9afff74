import { expect, test } from 'vitest';

import { formText } from '../../support/device';
import { clinicOnDisk, diskFull, expectNoTrace, leavesOf, spoiling } from './support';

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
