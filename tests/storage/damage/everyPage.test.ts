import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { REGISTRAR } from '../../support/accounts';
import { damageReport, hundredPending, PAGE, deviceWithHundred, spoilPages, stillReadable } from './support';

async function checkPage(page) {
  const clinic = await deviceWithHundred();
  const spoilt = spoilPages(clinic.device, [page]);
  const readable = stillReadable(clinic.file, clinic.rows);

  const refusal = await clinic.relaunch().catch((error) => error);
  if (refusal) {
    expect(refusal).toMatchObject({ code: 'damaged' });
    expect(readable).toEqual([]);
    expect(readFileSync(clinic.file).equals(spoilt)).toBe(true);
    return 'won’t open';
  }
  if (!(await clinic.app.sessions.current())) await clinic.signIn(REGISTRAR);
  expect(await clinic.uploadNow()).toMatchObject({ end: expect.not.stringContaining('error'), failed: 0 });

  const stored = await clinic.server.exportPatients();
  expect(stored.map(({ localId, notes, vitals }) => [localId, notes, vitals.pulseBpm]).sort()).toEqual(
    readable.map((row) => [row.local_id, row.notes, row.pulse_bpm]).sort(),
  );
  expect(await clinic.counts()).toMatchObject({ uploaded: readable.length, pending: 0, uploading: 0, failed: 0 });

  const missing = clinic.rows.filter((row) => !readable.includes(row));
  const { lost, toRepair } = await damageReport(clinic);
  expect(
    [...lost.map(({ name }) => name), ...toRepair.map(({ givenName }) => `${givenName} Testperson`)].sort(),
  ).toEqual(missing.map((row) => `${row.given_name} Testperson`));
  expect(await clinic.app.syncStatus()).toMatchObject({
    queueState: missing.length > 0 ? 'damaged' : 'all_sent',
    damage: { lost: lost.length, toRepair: toRepair.length },
  });

  // A form reads the lists, and any that it finds damaged come back with the next pull.
  await clinic.trySave({ givenName: '' });
  await clinic.app.masterSync.pull('changes');
  await clinic.register({ givenName: 'Afterwards' });
  expect(await clinic.app.records.page(clinic.viewer, { search: 'afterw', status: null })).toHaveLength(1);
  expect(clinic.device.reported).toEqual([]);
  return missing.length === 0 ? 'all sent' : 'the rest sent';
}

test('whichever page of 100 records is zeroed, all that SQLite can read is sent and the rest is named', async () => {
  const pages = (await hundredPending()).content.length / PAGE;
  const outcomes = [];
  for (let page = 1; page <= pages; page += 1) {
    outcomes.push(
      await checkPage(page).catch((error) => {
        throw Object.assign(error, { message: `Page ${page}: ${error.message}` });
      }),
    );
  }
  expect(new Set(outcomes)).toEqual(new Set(['won’t open', 'all sent', 'the rest sent']));
}, 300_000);
