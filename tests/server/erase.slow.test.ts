import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { correctPatients } from '@/server/patients/correct';

import { bundledCommand, refusal } from './command';
import { aPatient, demoRegistry, edited, ENGINES, patients, signedIn, store } from './harness';
import { secretPatient, SECRETS, secretsInFiles } from './secretPatient';

const commandFor = bundledCommand();

describe.each(ENGINES)('patients erase on %s', (engine) => {
  test('while the server takes uploads, every version leaves the files, and no resend brings it back', async () => {
    const registry = await demoRegistry(engine);
    const { db, location } = registry;
    const { run, start } = commandFor(location);
    const device = await signedIn((await start('demo')).url);
    const patient = secretPatient();
    const renamed = { ...edited(patient, 90), givenName: 'Aalatername' };
    const [{ serverId }] = (await device.upload(patient)).body.results;
    await store(db, ...patients(200), renamed, ...patients(200));
    await correctPatients(db, [patient.localId], ['givenName=Aaofficename']);
    // Statistics keep sample values.
    if (location.databaseUrl) await sql`analyze`.execute(db);
    // Closing a file drops this process's locks on it, so SQLite's are read only once its connection is closed.
    else await db.destroy();
    expect(await secretsInFiles(registry)).toEqual(SECRETS);

    let finished = false;
    let uploaded = 400;
    const erasure = run(['patients', 'erase', patient.localId, '--yes']).finally(() => (finished = true));
    for (; !finished; uploaded += 1) expect((await device.upload(aPatient())).status).toBe(200);
    expect(await erasure).toEqual({
      code: 0,
      stdout: expect.stringContaining(`Erased ${patient.localId}\n`),
      stderr: '',
    });
    expect(await secretsInFiles(registry)).toEqual([]);

    const acknowledged = { localId: patient.localId, serverId, ok: true };
    expect((await device.upload(renamed, edited(renamed, 99))).body.results).toEqual([acknowledged, acknowledged]);
    expect(await secretsInFiles(registry)).toEqual([]);
    const [report, ...others] = JSON.parse(
      (await run(['patients', 'export', '--format', 'json', '--since', '2020-01-01'])).stdout,
    );
    expect(report).toEqual({ localId: patient.localId, serverId, withdrawnAt: expect.any(String) });
    expect(others).toHaveLength(uploaded);
    expect(await run(['patients', 'correct', serverId, 'phone='])).toEqual(refusal('was erased'));
  });
});
