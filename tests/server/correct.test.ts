import { describe, expect, test } from 'vitest';

import { correctPatients } from '@/server/patients/correct';
import { withdraw } from '@/server/patients/receive';

import { exportText } from '../support/server';
import { bundledCommand, refusal } from './command';
import { aPatient, demoRegistry, edited, ENGINES, store, type Engine } from './harness';

const commandFor = bundledCommand();

async function oneRecord(engine: Engine) {
  const registry = await demoRegistry(engine);
  const base = aPatient({
    givenName: 'Amna',
    siteId: 'S1',
    villageCode: 'V1',
    dateOfBirth: null,
    estimatedAgeYears: 30,
  });
  const vitals = { ...base.vitals, weightKg: 70, heightCm: 175, bmi: 22.9, systolic: 120, diastolic: 80, pulseBpm: 72 };
  const patient = { ...base, vitals };
  await store(registry.db, patient);
  return {
    ...registry,
    patient,
    correct: (...assignments: string[]) => correctPatients(registry.db, [patient.localId], assignments),
    current: async () => (await registry.exportPatients())[0],
    oldVersions: () => registry.db.selectFrom('supersededPatients').selectAll().orderBy('storedAt').execute(),
  };
}

describe.each(ENGINES)('patients correct on %s', (engine) => {
  test('it takes the ID that a phone shows, keeps the old version, and appears under --since', async () => {
    const { db, location, patient, current, oldVersions } = await oneRecord(engine);
    const { serverId } = await current();
    const laterVisit = aPatient({ personId: patient.localId });
    await store(db, aPatient(), laterVisit);
    await store(db, aPatient());
    const since = JSON.parse(await exportText(db, { format: 'json' })).at(-1).storedAt;

    const { run } = commandFor(location);
    const { stdout } = await run(['patients', 'correct', patient.localId.slice(0, 8).toUpperCase(), 'givenName=Amina']);
    expect(stdout).toContain('givenName: "Amna" -> "Amina"');
    expect(stdout).toContain(laterVisit.localId.slice(0, 8));
    expect(JSON.parse(await exportText(db, { format: 'json', since })).slice(1)).toMatchObject([
      { ...patient, serverId, givenName: 'Amina', correctedAt: expect.any(String), disputed: null },
    ]);

    expect((await run(['patients', 'correct', serverId, 'givenName=Amina'])).stdout).toContain('those values already');
    await run(['patients', 'correct', serverId, 'givenName=Aminah']);
    expect(await oldVersions()).toMatchObject([{ givenName: 'Amna' }, { givenName: 'Amina' }]);
    expect(await run(['patients', 'correct', '00000000', 'phone='])).toEqual(refusal('No record has the ID'));
    expect(await run(['patients', 'correct', '%%%%%%%%', 'phone='])).toEqual(refusal('is not an ID'));
  });

  test('it reads values as the form does', async () => {
    const { correct, current } = await oneRecord(engine);
    await correct(
      ...['Given name=  Ami\u0301na ', 'weight_kg=٤٨', 'heightCm=160,0', "phone='0772 123-456", 'notes=a=b'],
      ...['village=acacia hill', 'site=s2', 'dateOfBirth=1988/3/1', 'estimatedAgeYears=', 'payerCode='],
    );
    expect(await current()).toMatchObject({
      ...{ givenName: 'Amína', phone: '0772123456', notes: 'a=b', vitals: { weightKg: 48, heightCm: 160, bmi: 18.8 } },
      ...{ villageCode: 'V3', siteId: 'S2', dateOfBirth: '1988-03-01', estimatedAgeYears: null, payerCode: null },
    });
  });

  test('it refuses what the form refuses, and then changes nothing', async () => {
    const { db, patient, correct, current, importMaster } = await oneRecord(engine);
    await importMaster(
      'list,code,label,active\nvillage,V1,Gone,no\nvillage,V2,Gone too,no\nvillage,V4,Acacia Hill,yes',
    );
    const before = await current();
    for (const [assignment, cause] of [
      ['givenName=Ruma2', /givenName: .*2/],
      ['familyName=', /familyName: /],
      ['sexCode=', /sexCode: /],
      ['weightKg=70kg5', /weightKg: /],
      ['temperatureC=98.6', /°C/],
      ['systolic=80', /diastolic: .*below/],
      ['estimatedAgeMonths=3', /estimatedAgeMonths: /],
      ['dateOfBirth=1988-03-01', /estimatedAgeYears: .*not both[^]*FIELD=/],
      ['dateOfBirth=1988-02-30', /dateOfBirth: /],
      ['dateOfBirth=2999-01-01', /dateOfBirth: /],
      ['dateOfBirth=01/03/1988', /year, month and day/],
      ['village=V2', /is retired/],
      ['village=Nowhere', /is not in the lists/],
      ['village=Acacia Hill', /Give its code: V\d, V\d/],
      ['createdBy=me', /is not one of the fields/],
      ['Amina', /is not FIELD=VALUE/],
      ['notes=again', /given twice/],
    ]) {
      await expect(correct('notes=Checked', assignment), assignment).rejects.toThrow(cause);
    }
    expect(await current()).toEqual(before);

    // Its own retired village is no obstacle.
    await correct('notes=Checked', 'village=V1');
    await withdraw(db, [patient.localId], 'user');
    await expect(correct('notes=')).rejects.toThrow('deleted on its phone');
  });

  test('a resend changes nothing, and a newer version keeps both sides’ edits', async () => {
    const { db, patient, correct, current } = await oneRecord(engine);
    await correct('givenName=Amina', 'weightKg=64');
    const corrected = await current();
    await store(db, patient);
    expect(await current()).toEqual(corrected);

    await store(db, edited(patient, 92), edited(patient, 93, 2));
    expect(await current()).toMatchObject({
      givenName: 'Amina',
      disputed: null,
      vitals: { weightKg: 64, bmi: 20.9, pulseBpm: 93 },
    });
  });

  test('where both changed a field, the office’s value stands and the phone’s is shown until the office chooses', async () => {
    const { db, patient, correct, current, oldVersions } = await oneRecord(engine);
    await correct('pulseBpm=80');
    await store(db, edited(patient, 92));
    await store(db, { ...edited(patient, 92, 2), notes: 'Later' });
    expect(await current()).toMatchObject({ notes: 'Later', vitals: { pulseBpm: 80 }, disputed: 'pulseBpm=92' });
    expect(await oldVersions()).toContainEqual(expect.objectContaining({ pulseBpm: 92 }));

    await correct('pulseBpm=80');
    await store(db, edited(patient, 92, 3));
    expect(await current()).toMatchObject({ vitals: { pulseBpm: 80 }, disputed: null });
  });

  test('a phone’s edit that would break a rule with the correction is disputed too', async () => {
    const { db, patient, correct, current } = await oneRecord(engine);
    await correct('systolic=90');
    const newer = edited(patient, 92);
    await store(db, { ...newer, vitals: { ...newer.vitals, diastolic: 100 } });
    expect(await current()).toMatchObject({
      vitals: { systolic: 90, diastolic: 80, pulseBpm: 92 },
      disputed: 'diastolic=100',
    });
  });
});
