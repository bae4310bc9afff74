import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { MINUTE } from '@/lib/domain/time/moments';
import { inSnapshot } from '@/server/database/transactions';
import { correctPatients } from '@/server/patients/correct';
import { erasePatients } from '@/server/patients/erase';
import { findRecord } from '@/server/patients/find';

import { exportText } from '../support/server';
import { bundledCommand, refusal } from './command';
import { connect, demoRegistry, edited, ENGINES, patients, returnVisit, store } from './harness';
import { secretPatient, secretsInFiles } from './secretPatient';

const commandFor = bundledCommand();

const eraseIn = async (db, { localId }) => erasePatients(db, [await findRecord(db, localId)]);

describe.each(ENGINES)('patients erase on %s', (engine) => {
  test('every version leaves the files, and no resend or correction brings it back', async () => {
    const registry = await demoRegistry(engine);
    const { db } = registry;
    const patient = secretPatient();
    const renamed = { ...edited(patient, 90), givenName: 'Aalatername' };
    await store(db, patient, ...patients(20), renamed);
    await correctPatients(db, [patient.localId], ['givenName=Aaofficename']);
    await eraseIn(db, patient);
    await store(db, edited(renamed, 99));
    await expect(correctPatients(db, [patient.localId], ['phone='])).rejects.toThrow('was erased');
    expect(await secretsInFiles(registry)).toEqual([]);
  });

  test('it does not claim success while a reader holds the old data, and can be run again', async () => {
    const registry = await demoRegistry(engine);
    const patient = secretPatient();
    await store(registry.db, patient);
    const command = await connect(registry.location);
    let elapsed = 0;
    const impatience = vi.spyOn(performance, 'now').mockImplementation(() => (elapsed += MINUTE));
    onTestFinished(() => impatience.mockRestore());
    await inSnapshot(registry.db, async (reader) => {
      await reader.selectFrom('users').selectAll().execute();
      await expect(eraseIn(command, patient)).rejects.toThrow('may still hold the data');
    });
    impatience.mockRestore();
    expect(await registry.exportPatients()).toEqual([]);

    await eraseIn(command, patient);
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
    const second = returnVisit(first);
    const third = returnVisit(second);
    await store(db, first, second, third, stranger);
    const erase = (...options) => commandFor(location).run(['patients', 'erase', second.localId, '--yes', ...options]);

    const { stdout } = await erase();
    for (const text of [first.localId, third.localId, '--all-visits']) expect(stdout).toContain(text);
    expect(await exportPatients()).toMatchObject([first, { ...third, personId: first.localId }, stranger]);
    await erase('--all-visits');
    expect(await exportPatients()).toMatchObject([stranger]);
  });

  test('a short ID that fits two records names neither', async () => {
    const { db } = await demoRegistry(engine);
    await store(db, ...patients(2).map((patient) => ({ ...patient, localId: `abcdef12${patient.localId.slice(8)}` })));
    await expect(findRecord(db, 'abcdef12')).rejects.toThrow('2 records start');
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
