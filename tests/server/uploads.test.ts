import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { batchReplySchema } from '@/lib/domain/wire/uploads';

import { aPatient, COLLEAGUE, edited, ENGINES, patients, signedIn, startApi } from './harness';

describe.each(ENGINES)('uploads on %s', (engine) => {
  test('a full batch comes back from the export exactly as it was sent', async () => {
    const { device, exportPatients } = await startApi(engine);
    const sent = patients(20);
    const { results } = batchReplySchema.parse((await device.upload(...sent)).body);
    expect(results).toEqual(sent.map(({ localId }) => ({ localId, serverId: expect.any(String), ok: true })));
    const receipt = { storedAt: expect.any(String), uploadedBy: device.userId };
    const exported = await exportPatients();
    expect(exported).toHaveLength(20);
    sent.forEach((patient, index) => {
      expect(exported).toContainEqual(
        expect.objectContaining({ ...patient, ...receipt, serverId: results[index]!.serverId }),
      );
    });
  });

  test("absent values become null, 0 stays 0, and the BMI is the server's own", async () => {
    const { device, exportPatients } = await startApi(engine);
    const { phone: _phone, notes: _notes, vitals, ...rest } = aPatient({ dateOfBirth: null, estimatedAgeYears: 0 });
    await device.upload({
      ...rest,
      vitals: { id: vitals.id, takenAt: vitals.takenAt, weightKg: 48, heightCm: 160, bmi: 1 },
    });
    expect(await exportPatients()).toMatchObject([
      { phone: null, notes: null, estimatedAgeYears: 0, vitals: { systolic: null, bmi: 18.8 } },
    ]);
  });

  test('a newer version replaces the record, keeps its serverId and author, and the old one is kept', async () => {
    const { url, db, device, exportPatients } = await startApi(engine);
    const colleague = await signedIn(url, COLLEAGUE);
    const first = edited(aPatient({ createdBy: device.userId }), 72);
    const [{ serverId }] = (await device.upload(first)).body.results;
    await colleague.upload({ ...edited(first, 92), createdBy: colleague.userId });

    expect(await exportPatients()).toMatchObject([
      { serverId, createdBy: device.userId, uploadedBy: colleague.userId, vitals: { pulseBpm: 92 } },
    ]);
    expect(await db.selectFrom('supersededPatients').selectAll().execute()).toMatchObject([
      { serverId, pulseBpm: 72, uploadedBy: device.userId },
    ]);
  });

  test('an equal or older version is acknowledged and changes nothing', async () => {
    const { db, device, exportPatients } = await startApi(engine);
    const patient = aPatient();
    const { body } = await device.upload(patient);
    const before = await exportPatients();
    for (const laterByMs of [0, -1]) expect((await device.upload(edited(patient, 200, laterByMs))).body).toEqual(body);
    expect(await exportPatients()).toEqual(before);
    expect(await db.selectFrom('supersededPatients').selectAll().execute()).toEqual([]);
  });

  test('one record several times in a batch, in either letter case, is one row', async () => {
    const { device, exportPatients } = await startApi(engine);
    const patient = aPatient();
    const upper = { ...edited(patient, 90, 2), localId: patient.localId.toUpperCase() };
    const { results } = (await device.upload(patient, upper, edited(patient, 80, 1))).body;
    const [stored, ...others] = await exportPatients();
    expect(others).toEqual([]);
    expect(stored!.vitals.pulseBpm).toBe(90);
    expect(results).toEqual(
      [patient, upper, patient].map(({ localId }) => ({ localId, serverId: stored!.serverId, ok: true })),
    );
  });

  test("retired codes and a wrong phone clock pass; a code that never existed doesn't", async () => {
    const { device, importMaster } = await startApi(engine);
    await importMaster('list,code,label,active\nvillage,V12,Gone,no\nsite,S1,Closed,no');
    const { results } = (
      await device.upload(
        aPatient({ villageCode: 'V12', siteId: 'S1' }),
        aPatient({ dateOfBirth: '2099-01-01', estimatedAgeYears: null, createdAt: '2010-01-01T00:00:00.000Z' }),
        aPatient({ villageCode: 'F', siteId: 'S9' }),
      )
    ).body;
    expect(results).toMatchObject([
      { ok: true },
      { ok: true },
      { ok: false, error: 'siteId: unknown_code; villageCode: unknown_code' },
    ]);
  });

  test('a withdrawn record leaves the export but not the database, whichever arrives first', async () => {
    const { db, device, exportPatients } = await startApi(engine);
    const [early, late, kept] = [aPatient(), aPatient(), aPatient()];
    await device.upload(early, kept);
    for (let repeat = 0; repeat < 2; repeat += 1) {
      const localIds = [early.localId, late.localId.toUpperCase(), early.localId];
      expect(await device.withdraw(...localIds)).toMatchObject({ status: 200, body: { localIds } });
    }
    const acknowledged = { ok: true, serverId: expect.any(String) };
    expect((await device.upload(late, edited(early, 99))).body.results).toMatchObject([acknowledged, acknowledged]);

    expect(await exportPatients()).toMatchObject([{ localId: kept.localId }]);
    expect(await db.selectFrom('patients').select('localId').execute()).toHaveLength(3);
    expect(await db.selectFrom('withdrawals').select('withdrawnBy').execute()).toEqual([
      { withdrawnBy: device.userId },
      { withdrawnBy: device.userId },
    ]);
  });

  test('empty lists get empty answers', async () => {
    const { device } = await startApi(engine);
    expect((await device.upload()).body).toEqual({ results: [] });
    expect((await device.withdraw()).body).toEqual({ localIds: [] });
  });

  test('a failed write acknowledges nothing, changes nothing, and logs no patient data', async () => {
    const logged: unknown[] = [];
    const { db, device, exportPatients } = await startApi(engine, { log: (entry) => logged.push(entry) });
    const first = aPatient({ givenName: 'Secretname' });
    await device.upload(first);
    const before = await exportPatients();

    // Fails the last statement of the transaction, after the old version has been moved aside.
    await sql`create unique index sabotage on patients (given_name)`.execute(db);
    const reply = await device.upload(edited(first, 99), aPatient({ givenName: 'Secretname' }));
    expect(reply).toMatchObject({ status: 500, body: { error: expect.any(String) } });
    expect(await exportPatients()).toEqual(before);
    expect(await db.selectFrom('supersededPatients').selectAll().execute()).toEqual([]);
    expect(logged).toContainEqual(expect.objectContaining({ route: '/patients/batch', code: expect.any(String) }));
    expect(JSON.stringify([logged, reply.body])).not.toContain('Secretname');
  });
});
