import path from 'node:path';

import { is } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { expect, onTestFinished, test } from 'vitest';

import { TABLES } from '@/lib/storage/sqlite/repair/tables';

import { frozenFile } from '../../released/frozen';
import { scratchFolder } from '../../server/harness';
import { REGISTRAR } from '../../support/accounts';
import { openClinic } from '../../support/clinic';
import { Device } from '../../support/device';
import { openDeviceCopy } from '../../support/deviceDatabase';
import { apiOver } from '../../support/link';
import { damageCounts, damageReport, idsOnServer, SUPERVISOR_VIEW } from './support';

async function threePending(sql) {
  const clinic = await openClinic();
  const ids = await clinic.registerMany(3);
  clinic.device.database.exec(sql);
  await clinic.relaunch();
  return { clinic, ids };
}

const NO_VITALS = 'DELETE FROM vital_signs WHERE patient_seq = 1';

test('with no vitals for the oldest record the rest upload, and it needs repair until it is edited', async () => {
  const { clinic, ids } = await threePending(NO_VITALS);
  await clinic.uploadNow();
  expect(await idsOnServer(clinic)).toEqual(ids.slice(1).sort());
  await clinic.app.damage.dismiss(clinic.viewer);
  expect(await clinic.queueState()).toBe('damaged');
  expect((await damageReport(clinic)).toRepair).toMatchObject([{ localId: ids[0], givenName: 'Amina' }]);
  expect((await clinic.app.records.open(clinic.viewer, ids[0])).history.at(-1)).toMatchObject({ message: 'damaged' });

  await clinic.edit(ids[0], { pulseBpm: '80' });
  await clinic.uploadNow();
  const stored = (await clinic.server.exportPatients()).find(({ localId }) => localId === ids[0]);
  expect(stored).toMatchObject({ notes: 'Number 1', vitals: { pulseBpm: 80, temperatureC: null } });
  expect(await damageCounts(clinic)).toEqual({ lost: 0, toRepair: 0 });
});

test.each([false, true])(
  'a record that needs repair can be deleted, and is withdrawn (saved first: %s)',
  async (saved) => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    clinic.loseBatchReplies();
    await clinic.uploadNow();
    clinic.faults.clear();
    clinic.device.database.exec(NO_VITALS);
    if (saved) expect(await (await clinic.openEdit(localId)).save('draft')).toMatchObject({ kind: 'saved' });
    expect(await clinic.app.records.remove(clinic.viewer, localId)).toBe(true);
    await clinic.uploadNow();
    expect(await idsOnServer(clinic)).toEqual([]);
    expect(await damageCounts(clinic)).toEqual({ lost: 0, toRepair: 0 });
  },
);

test('a cut last error stops no upload', async () => {
  const { clinic } = await threePending(`UPDATE patients SET last_error = '{"code":"time' WHERE seq = 1`);
  expect(await clinic.uploadNow()).toMatchObject({ uploaded: 3 });
  expect((await damageReport(clinic)).parts).toEqual(['history']);
});

test('a cut entry of the log is dropped, and the rest are shown', async () => {
  const { clinic } = await threePending('');
  await clinic.uploadNow();
  const log = await clinic.app.uploadLog();
  clinic.device.database.exec(`INSERT INTO upload_log (at, code, short_ids) VALUES ('', 'uploaded', '["0a')`);
  expect(await clinic.app.uploadLog()).toEqual(log);
});

test('whichever stored value is cut, the records upload, at worst after a sign-in', async () => {
  const keys = (await threePending('')).clinic.device.database.prepare('SELECT key FROM stored_values').pluck().all();
  expect(keys).toContain('session');
  for (const key of keys) {
    const cut = `UPDATE stored_values SET value = substr(value, 1, length(value) - 1) WHERE key = '${key}'`;
    const { clinic } = await threePending(cut);
    if (!(await clinic.app.sessions.current())) await clinic.signIn(REGISTRAR);
    await clinic.register();
    expect(await clinic.uploadNow(), key).toMatchObject({ uploaded: 4 });
  }
});

test('a draft whose text is cut opens with the values that were read from it, and needs repair', async () => {
  const clinic = await openClinic();
  const localId = await clinic.register({ pulseBpm: '72', phone: '07' }, 'draft');
  clinic.device.database.exec('UPDATE patients SET draft_text = substr(draft_text, 1, 30)');
  expect((await clinic.openEdit(localId)).opening).toMatchObject({ givenName: 'Amina', pulseBpm: '72' });
  expect(await damageCounts(clinic)).toEqual({ lost: 0, toRepair: 1 });
});

test('a released database whose JSON is all cut still migrates', async () => {
  const device = new Device(openDeviceCopy(frozenFile('device.db'), path.join(scratchFolder(), 'patients.db')));
  onTestFinished(device.files.close);
  const count = device.database.prepare('SELECT count(*) FROM patients').pluck().get();
  device.database.exec(`
    UPDATE stored_values SET value = '{"a';
    UPDATE upload_log SET short_ids = '["a';
    UPDATE unsaved_forms SET json = '{"a';
    UPDATE patients SET last_error = '{"a', draft_text = substr(draft_text, 1, 9)`);
  const app = await device.launch(apiOver(async () => null, null));
  expect(await app.records.page(SUPERVISOR_VIEW, { search: '', status: null })).toHaveLength(count);
});

test('the repair knows every column that Drizzle parses', () => {
  const parsed = Object.values(import.meta.glob('../../../lib/storage/sqlite/schema/*.ts', { eager: true }))
    .flatMap((module) => Object.values(module))
    .filter((value) => is(value, SQLiteTable))
    .map(getTableConfig)
    .flatMap(({ name, columns }) =>
      columns.filter(({ dataType }) => dataType === 'json').map((column) => [name, toSnakeCase(column.name)]),
    );
  const known = Object.entries(TABLES).flatMap(([table, { json = [] }]) => json.map((column) => [table, column]));
  expect(known.sort()).toEqual(parsed.sort());
});
