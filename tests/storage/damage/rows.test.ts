import { is } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { expect, test } from 'vitest';

import { JSON_COLUMNS } from '@/lib/storage/sqlite/repair/repairRows';

import { openClinic } from '../../support/clinic';
import { formText } from '../../support/device';

async function damagedBy(sql) {
  const clinic = await openClinic();
  await clinic.registerMany(3);
  const draft = await clinic.register({ phone: '07' }, 'draft');
  clinic.device.database.exec(sql);
  await clinic.relaunch();
  return Object.assign(clinic, { draft });
}

test.each([
  ['no vitals', 'DELETE FROM vital_signs'],
  ['zeros in its notes', 'UPDATE patients SET notes = CAST(zeroblob(8) AS TEXT)'],
  ['a cut last error', `UPDATE patients SET last_error = '{"code":"time'`],
  ['cut draft text', 'UPDATE patients SET draft_text = substr(draft_text, 1, 30)'],
  ['every stored value cut', 'UPDATE stored_values SET value = substr(value, 1, length(value) - 1)'],
])('a record with %s comes back whole', async (_, sql) => {
  const clinic = await damagedBy(sql);
  expect(await clinic.uploadNow()).toMatchObject({ uploaded: 3 });
  const stored = await clinic.server.exportPatients();
  expect(stored.map(({ notes, vitals }) => `${notes} ${vitals.temperatureC}`).sort()).toEqual(
    [1, 2, 3].map((number) => `Number ${number} 37.2`),
  );
  expect((await clinic.openEdit(clinic.draft)).opening).toEqual(formText({ phone: '07' }));
  expect(await clinic.app.damage.losses()).toBeNull();
});

test('a write that doesn’t read a broken record doesn’t pass it to the copy', async () => {
  const clinic = await damagedBy('DELETE FROM vital_signs');
  await clinic.app.store.write(({ patients }) => patients.changeOwner(clinic.viewer.userId, 'a-colleague'));
  expect(await clinic.uploadNow()).toMatchObject({ uploaded: 3 });
});

test('a cut entry of the log is dropped, and the rest are shown', async () => {
  const clinic = await damagedBy('');
  await clinic.uploadNow();
  const log = await clinic.app.uploadLog();
  clinic.device.database.exec(`INSERT INTO upload_log (at, code, short_ids) VALUES ('', 'uploaded', '["0a')`);
  expect(await clinic.app.uploadLog()).toEqual(log);
});

test('the repair knows every column that Drizzle parses', () => {
  const parsed = Object.values(import.meta.glob('../../../lib/storage/sqlite/schema/*.ts', { eager: true }))
    .flatMap((module) => Object.values(module))
    .filter((value) => is(value, SQLiteTable))
    .map(getTableConfig)
    .flatMap(({ name, columns }) =>
      columns.filter(({ dataType }) => dataType === 'json').map((column) => `${name}.${toSnakeCase(column.name)}`),
    );
  expect(JSON_COLUMNS.toSorted()).toEqual(parsed.sort());
});
