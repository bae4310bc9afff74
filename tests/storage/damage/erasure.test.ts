import { readFileSync, statSync } from 'node:fs';

import { expect, test } from 'vitest';

import { formText } from '../../support/device';
import { deviceWithHundred } from './support';

async function launched() {
  const clinic = await deviceWithHundred();
  await clinic.relaunch();
  return clinic;
}

const walSize = ({ file }) => statSync(`${file}-wal`).size;

// An encrypted file hides the name either way, so the -wal file must also be empty.
function expectNoTrace(clinic) {
  expect(walSize(clinic)).toBe(0);
  expect(readFileSync(clinic.file, 'latin1')).not.toMatch(/goneperson/i);
}

async function typing(clinic) {
  const editor = await clinic.openNew();
  editor.type(formText({ givenName: 'Goneperson' }));
  await expect.poll(() => walSize(clinic), { timeout: 10_000 }).toBeGreaterThan(0);
  return editor;
}

test('a deleted patient is in neither the file nor its -wal file', async () => {
  const clinic = await launched();
  await clinic.app.records.remove(clinic.viewer, await clinic.register({ givenName: 'Goneperson' }));
  expectNoTrace(clinic);
});

test('nor is typing that was discarded in the form', async () => {
  const clinic = await launched();
  await (await typing(clinic)).discard();
  expectNoTrace(clinic);
});

test('nor is recovered typing that was discarded', async () => {
  const clinic = await launched();
  await typing(clinic);
  await clinic.relaunch();
  const [{ localId }] = await clinic.app.forms.unsaved(clinic.viewer);
  await clinic.app.forms.discardUnsaved(clinic.viewer, localId);
  expectNoTrace(clinic);
});

test('if the -wal file can’t be emptied, the deletion stands and the next launch empties it', async () => {
  const clinic = await launched();
  const localId = await clinic.register({ givenName: 'Goneperson' });
  clinic.beforeStatement = (sql) =>
    sql.includes('checkpoint') ? Promise.reject(new Error('disk is full')) : undefined;
  expect(await clinic.app.records.remove(clinic.viewer, localId)).toBe(true);
  expect(walSize(clinic)).toBeGreaterThan(0);
  clinic.beforeStatement = undefined;
  await clinic.relaunch();
  expectNoTrace(clinic);
});

test('a save doesn’t pay for that', async () => {
  const clinic = await launched();
  expect(await (await typing(clinic)).save('submit')).toMatchObject({ kind: 'saved' });
  expect(walSize(clinic)).toBeGreaterThan(0);
});
