import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import { variantsOf } from '@/lib/domain/search/nearSearch';
import { DAY } from '@/lib/domain/time/moments';
import { KEY_TABLES } from '@/server/keys/erase';
import { digestsIn } from '@/server/keys/matchKeys';
import { renewKeys } from '@/server/keys/renew';
import { correctPatients } from '@/server/patients/correct';
import { erasePatients } from '@/server/patients/erase';
import { findVisit } from '@/server/patients/find';
import { withdraw } from '@/server/patients/receive';
import { searchPatients } from '@/server/patients/search';
import { countOpenDuplicates } from '@/server/review/duplicates';

import { AT } from '../support/patients';
import { aPatient, edited, ENGINES, patients, store } from './harness';
import { HALIMA, officeWith, pair, visit } from './review/office';
import { secretPatient, secretsInFiles } from './secretPatient';

const NOBODY = { exact: [], near: [] };

const erase = async (db, { localId }) => erasePatients(db, [await findVisit(db, localId)]);
const exact = async (db, text) => (await searchPatients(db, text)).exact;

/** The given names whose keys a renewal stores. `meanwhile` runs between their reading and their storing. */
async function namesRenewed(db, meanwhile?: () => Promise<unknown>) {
  const stored: string[] = [];
  const transaction = db.transaction.bind(db);
  const interrupted = vi.spyOn(db, 'transaction').mockImplementationOnce(() => ({
    execute: async (work) => {
      await meanwhile?.();
      return transaction().execute(work);
    },
  }));
  await renewKeys(db, {
    kind: 'search',
    columns: ['givenName'],
    keysOf: ({ givenName }) => givenName,
    store: async (_trx, names) => void stored.push(...names),
  });
  interrupted.mockRestore();
  return stored;
}

describe.each(ENGINES)('the stored keys on %s', (engine) => {
  test('a search follows a newer version, a correction and a deletion', async () => {
    const patient = aPatient({ givenName: 'Zawadi', familyName: 'Example' });
    const { db } = await officeWith(engine, patient);
    expect(await exact(db, 'zawadi')).toEqual([patient.localId]);

    await store(db, { ...edited(patient, 90), givenName: 'Rehema' });
    expect(await searchPatients(db, 'zawadi')).toEqual(NOBODY);
    expect(await searchPatients(db, 'zawady')).toEqual(NOBODY);
    expect((await searchPatients(db, 'rehima')).near).toEqual([patient.localId]);
    await correctPatients(db, [patient.localId], ['givenName=Dorcas']);
    expect([await exact(db, 'rehema'), await exact(db, 'dorcas')]).toEqual([[], [patient.localId]]);
    await withdraw(db, [patient.localId], 'user');
    expect(await searchPatients(db, 'dorcas')).toEqual(NOBODY);
  });

  test('the duplicates follow a newer version and a correction', async () => {
    const [one, other] = [visit(HALIMA), visit({ givenName: 'Joseph', familyName: 'Testmwangi', sexCode: 'M' })];
    const { db, pairs } = await officeWith(engine, one, other);
    expect(await pairs()).toEqual([]);
    await store(db, { ...edited(one, 90), localId: other.localId });
    expect(await pairs()).toEqual([pair(one, other)]);
    await correctPatients(db, [other.localId], ['givenName=Joseph', 'sex=M', 'dateOfBirth=1950-06-07']);
    expect(await pairs()).toEqual([]);
  });

  test('each record’s are made once, however many have come', async () => {
    const { db } = await officeWith(engine, ...patients(1010));
    expect(await namesRenewed(db)).toHaveLength(1010);
    await store(db, aPatient({ givenName: 'Zawadi' }));
    expect(await namesRenewed(db)).toEqual(['Zawadi']);
    expect(await namesRenewed(db)).toEqual([]);
  });

  test('none are stored of what was erased or corrected while they were being made', async () => {
    const [erased, corrected] = [aPatient({ givenName: 'Zawadi' }), aPatient({ givenName: 'Rehema' })];
    const { db } = await officeWith(engine, erased, corrected, aPatient({ givenName: 'Naomi' }));
    const names = await namesRenewed(db, async () => {
      await erase(db, erased);
      await correctPatients(db, [corrected.localId], ['givenName=Dorcas']);
    });
    expect(names).toEqual(['Naomi', 'Dorcas']);
  });

  test('a record that comes after the clock has come back is found', async () => {
    const { db } = await officeWith(engine);
    const [ahead, later] = [visit({ givenName: 'Zawadi' }), visit({ givenName: 'Zawadi' })];
    vi.setSystemTime(Date.parse(AT) + 400 * DAY);
    await store(db, ahead);
    expect(await exact(db, 'zawadi')).toEqual([ahead.localId]);
    vi.setSystemTime(AT);
    await store(db, later);
    expect((await exact(db, 'zawadi')).sort()).toEqual(pair(ahead, later));
  });

  test('an erasure leaves no byte of any version’s, and leaves those that others share', async () => {
    const patient = secretPatient({ familyName: 'Example', idDocNumber: 'K8812093' });
    const relative = aPatient({ givenName: 'Naomi', familyName: 'Example' });
    const registry = await officeWith(engine, patient, relative);
    const { db } = registry;
    const derived: string[] = [];
    for (const [word, next] of [
      ['aaformername', 'Aalatername'],
      ['aalatername', 'Aaofficename'],
    ]) {
      await searchPatients(db, 'example');
      await countOpenDuplicates(db);
      const keys = await db
        .selectFrom('matchKeys')
        .selectAll()
        .where('localId', '=', patient.localId)
        .executeTakeFirst();
      const texts = [word, ...variantsOf(word), '-0700999888-', '#K8812093', 'k8812093'];
      const held = JSON.stringify(
        await Promise.all(KEY_TABLES.map((table) => db.selectFrom(table).selectAll().execute())),
      );
      expect(texts.filter((text) => !held.includes(text))).toEqual([]);
      derived.push(...texts, keys.likeness, ...digestsIn(keys.decisiveKeys));
      await correctPatients(db, [patient.localId], [`givenName=${next}`]);
    }
    // Statistics keep sample values.
    await sql`analyze`.execute(db);

    await erase(db, patient);
    expect(await secretsInFiles(registry, derived)).toEqual([]);
    expect((await searchPatients(db, 'exampel')).near).toEqual([relative.localId]);
  });

  test('a term’s wildcards and backslashes are only text', async () => {
    const { db } = await officeWith(engine, aPatient({ givenName: 'Zawadi' }));
    for (const text of ['zawadi\\ x%', '_______%', '\\']) expect(await exact(db, text), text).toEqual([]);
  });
});
