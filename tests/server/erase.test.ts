import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { inSnapshot } from '@/server/database/transactions';
import { correctPatient } from '@/server/patients/correct';

import { exportText } from '../support/server';
import { bundledCommand, refusal } from './command';
import { aPatient, demoRegistry, edited, ENGINES, patients, signedIn, store } from './harness';

const commandFor = bundledCommand();

const SECRETS = ['Aaformername', 'Aalatername', 'Aaofficename', '0700999888', 'Confidential'];

function secretPatient(fields = {}) {
  return aPatient({
    givenName: 'Aaformername',
    phone: '0700999888',
    notes: 'Confidential. '.repeat(100).trim(),
    ...fields,
  });
}

/** On PostgreSQL, the files of the database's own folder. Its write-ahead log is not among them. */
async function secretsInFiles({ db, location }) {
  let files: Buffer[];
  if (location.databaseUrl) {
    await sql`checkpoint`.execute(db);
    const { rows } = await sql<{ bytes: Buffer | null }>`
      select pg_read_binary_file('base/' || oid || '/' || name, 0, 1000000000, true) as bytes
      from pg_database, pg_ls_dir('base/' || oid) as name where datname = current_database()`.execute(db);
    files = rows.flatMap(({ bytes }) => bytes ?? []);
  } else {
    files = readdirSync(location.dataDir).map((name) => readFileSync(path.join(location.dataDir, name)));
  }
  return SECRETS.filter((secret) => files.some((bytes) => bytes.includes(secret)));
}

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
    await correctPatient(db, patient.localId, ['givenName=Aaofficename']);
    // Statistics keep sample values.
    if (location.databaseUrl) await sql`analyze`.execute(db);
    // Closing a file drops this process's locks on it, so SQLite's are read only once its connection is closed.
    else await db.destroy();
    expect(await secretsInFiles(registry)).toEqual(SECRETS);

    let finished = false;
    let uploaded = 400;
    const erasure = run(['patients', 'erase', patient.localId, '--yes']).finally(() => (finished = true));
    for (; !finished; uploaded += 1) expect((await device.upload(aPatient())).status).toBe(200);
    expect(await erasure).toEqual({ code: 0, stdout: `Erased ${patient.localId}\n`, stderr: '' });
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

  test('it does not claim success while a reader holds the old data, and can be run again', async () => {
    const registry = await demoRegistry(engine);
    const patient = secretPatient();
    await store(registry.db, patient);
    const { run, runOnTerminal } = commandFor(registry.location);
    const erase = ['patients', 'erase', patient.localId, '--yes'];
    await inSnapshot(registry.db, async (reader) => {
      await reader.selectFrom('users').selectAll().execute();
      expect(await runOnTerminal(erase)).toEqual(refusal('may still hold the data'));
    });
    expect(await registry.exportPatients()).toEqual([]);

    if (engine === 'SQLite') await registry.db.destroy();
    expect((await run(erase)).code).toBe(0);
    expect(await secretsInFiles(registry)).toEqual([]);
  });

  test('it asks first, naming the patient, and only "yes" goes on', async () => {
    const { db, location, exportPatients } = await demoRegistry(engine);
    const patient = secretPatient();
    await store(db, patient);
    const { run, runOnTerminal } = commandFor(location);
    const erase = ['patients', 'erase', patient.localId];
    expect(await run(erase, 'yes\n')).toEqual(refusal('add --yes'));
    for (const answer of ['', '\n', 'no\n']) expect(await runOnTerminal(erase, answer)).toEqual(refusal('Nothing was'));
    expect(await exportPatients()).toHaveLength(1);
    expect(await runOnTerminal(erase, 'Yes\n')).toMatchObject({
      code: 0,
      stderr: expect.stringContaining('Aaformername'),
    });
    expect(await exportPatients()).toEqual([]);
  });

  test('it names the person’s other visits, and --all-visits erases them, also afterwards', async () => {
    const { db, location, exportPatients } = await demoRegistry(engine);
    const [first, stranger] = patients(2);
    const [second, third] = [1, 2].map(() => aPatient({ personId: first.localId }));
    await store(db, first, second, third, stranger);
    const erase = (...options) => commandFor(location).run(['patients', 'erase', second.localId, '--yes', ...options]);

    const { stdout } = await erase();
    for (const text of [first.localId, third.localId, '--all-visits']) expect(stdout).toContain(text);
    expect(await exportPatients()).toMatchObject([first, third, stranger]);
    await erase('--all-visits');
    expect(await exportPatients()).toMatchObject([stranger]);
  });

  test('a short ID that fits two records erases neither', async () => {
    const { db, location, exportPatients } = await demoRegistry(engine);
    await store(db, ...patients(2).map((patient) => ({ ...patient, localId: `abcdef12${patient.localId.slice(8)}` })));
    expect(await commandFor(location).run(['patients', 'erase', 'abcdef12', '--yes'])).toEqual(
      refusal('2 records start'),
    );
    expect(await exportPatients()).toHaveLength(2);
  });

  test('after a restore, an erasure can be repeated before the phone sends the record again', async () => {
    const { db, location } = await demoRegistry(engine);
    const patient = secretPatient();
    const erase = (...args) => commandFor(location).run(['patients', 'erase', '--yes', ...args]);
    expect(await erase(patient.localId)).toEqual(refusal('add --even-if-absent'));
    expect(await erase(patient.localId.slice(0, 8), '--even-if-absent')).toEqual(refusal('whole localId'));
    expect((await erase(patient.localId, '--even-if-absent')).code).toBe(0);

    await store(db, patient);
    expect(await db.selectFrom('patients').selectAll().execute()).toEqual([]);
    expect(await exportText(db, { format: 'csv', since: '2020' })).toContain(patient.localId);
  });
});
