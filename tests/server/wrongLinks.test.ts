import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { erase } from '@/server/cli/patients/erase';
import { link, takeLinkBack } from '@/server/cli/patients/link';
import { takeUnlinkBack, unlink } from '@/server/cli/patients/unlink';
import { receiveMistakes } from '@/server/mistakes/receive';
import { correctPatients } from '@/server/patients/correct';
import { lookLikeTwoPeople } from '@/server/patients/likeness';
import { withdraw } from '@/server/patients/receive';
import { toRow } from '@/server/patients/rows';
import { countOpenDuplicates } from '@/server/review/duplicates';

import { exportText } from '../support/server';
import { aPatient, demoRegistry, edited, ENGINES, returnVisit, store } from './harness';
import { secretsInFiles } from './secretPatient';

const MARIAM = {
  givenName: 'Mariam',
  familyName: 'Example',
  sexCode: 'F',
  dateOfBirth: '1991-04-17',
  estimatedAgeYears: null,
  estimatedAgeMonths: null,
  phone: '0700111246',
  villageCode: 'V3',
  idDocTypeCode: 'NID',
  idDocNumber: 'EX5820417',
};
const ALL_VISITS = { yes: true, allVisits: true };

async function officeWith(engine, ...records) {
  const registry = await demoRegistry(engine);
  await store(registry.db, ...records);
  const people = async () =>
    Object.fromEntries((await registry.exportPatients()).map((row) => [row.localId, row.person]));
  return { ...registry, people, kept: async () => Object.keys(await people()) };
}

async function isatuUnderMariam(engine) {
  const mariam = aPatient(MARIAM);
  const isatu = returnVisit(mariam);
  const later = returnVisit(isatu);
  const office = await officeWith(engine, mariam, isatu, later);
  await correctPatients(office.db, [isatu.localId], ['givenName=Isatu']);
  return { ...office, mariam: mariam.localId, isatu: isatu.localId, later: later.localId };
}

describe.each(ENGINES)('erase --all-visits on %s', (engine) => {
  test('it names a likely record of hers that is not linked, and keeps it', async () => {
    const [first, unlinked] = [aPatient(MARIAM), aPatient({ ...MARIAM, givenName: 'Mariama', idDocNumber: null })];
    const { db, kept } = await officeWith(engine, first, returnVisit(first), unlinked);
    const told = await erase(db, [first.localId], ALL_VISITS);
    expect(told).toContain(`NOT erased:\n  ${unlinked.localId}  Similar name`);
    expect(told).toContain('A phone may still hold an unsent visit');
    expect(told).not.toContain('Mariam');
    expect(await kept()).toEqual([unlinked.localId]);
  });

  test('it refuses to take Isatu with Mariam, until unlink has parted them', async () => {
    const { db, kept, mariam, isatu } = await isatuUnderMariam(engine);
    await expect(erase(db, [mariam], ALL_VISITS)).rejects.toThrow(`someone else's:\n  ${isatu}  Isatu Example`);
    expect(await kept()).toHaveLength(3);

    const shared = (await unlink(db, isatu)).match(/(?<=^ {2})\w+=.*/gm);
    const { givenName: _own, ...borrowed } = MARIAM;
    expect(shared).toEqual(Object.entries(borrowed).flatMap(([name, value]) => (value ? `${name}=${value}` : [])));
    expect(await erase(db, [mariam], ALL_VISITS)).toContain(`${isatu}  dateOfBirth, phone, idDocNumber`);
    expect(await kept()).toEqual([isatu]);
  });

  test('it also refuses once Mariam’s own records are gone, but erases a visit that is named', async () => {
    const { db, kept, mariam, isatu, later } = await isatuUnderMariam(engine);
    expect(await erase(db, [mariam, later], { yes: true })).toContain(`were kept:\n  ${isatu}`);
    await expect(erase(db, [mariam], ALL_VISITS)).rejects.toThrow('Isatu');
    await erase(db, [mariam, isatu], ALL_VISITS);
    expect(await kept()).toEqual([]);
  });

  test('what staff reported about any of her visits leaves the files', async () => {
    const first = aPatient(MARIAM);
    const { localId: patientLocalId, createdBy, updatedAt } = returnVisit(first);
    const office = await officeWith(engine, first, returnVisit(first, { localId: patientLocalId }));
    await receiveMistakes(office.db, [
      { localId: randomUUID(), patientLocalId, text: 'Confidential', createdBy, updatedAt },
    ]);
    expect(await secretsInFiles(office)).toEqual(['Confidential']);
    await erase(office.db, [first.localId], ALL_VISITS);
    expect(await secretsInFiles(office)).toEqual([]);
  });
});

describe.each(ENGINES)('link and unlink on %s', (engine) => {
  const on = (day, patient) => ({
    ...patient,
    vitals: { ...patient.vitals, takenAt: `2026-06-0${day}T09:00:00.000Z` },
  });

  test('the earlier person keeps her ID, and --since brings only the rows whose person changed', async () => {
    const [early, late] = [on(1, aPatient(MARIAM)), on(2, aPatient(MARIAM))];
    const [again, last] = [on(3, returnVisit(late)), aPatient()];
    const { db, exportPatients } = await officeWith(engine, late, again, early, on(4, returnVisit(early)));
    await store(db, last);
    const since = (await exportPatients()).at(-1).storedAt;
    await link(db, again.localId.slice(0, 8).toUpperCase(), early.localId);

    const rows = parse(await exportText(db, { format: 'csv', since }), { bom: true, columns: true });
    const hers = { person: early.localId, personId: early.localId };
    expect(rows).toMatchObject([
      { localId: last.localId, person: last.localId, personId: '' },
      { localId: late.localId, ...hers },
      { localId: again.localId, ...hers },
    ]);
  });

  test('a wrong link of two people with several visits is pointed out, and taken back by any of their visits', async () => {
    const [mariam, joseph] = [aPatient(MARIAM), aPatient({ givenName: 'Joseph' })];
    const [hers, his] = [returnVisit(mariam), returnVisit(joseph)];
    const { db, people } = await officeWith(engine, mariam, joseph, hers, his);
    const before = await people();
    expect(await link(db, hers.localId, joseph.localId)).toContain('look like two people');
    await expect(takeLinkBack(db, mariam.localId, hers.localId)).rejects.toThrow('Nothing was changed');
    expect(new Set(Object.values(await people())).size).toBe(1);

    expect(await unlink(db, joseph.localId)).toContain(`link ${hers.localId} ${joseph.localId} --undo`);
    await takeUnlinkBack(db, joseph.localId);
    await takeLinkBack(db, his.localId, mariam.localId);
    await expect(takeLinkBack(db, his.localId, mariam.localId)).rejects.toThrow('two people already');
    await expect(takeLinkBack(db, mariam.localId, hers.localId)).rejects.toThrow('staff linked those visits');
    expect(await people()).toEqual(before);
  });

  test('review offers no pair that was unlinked, until that is taken back', async () => {
    const [one, other] = [aPatient(MARIAM), aPatient(MARIAM)];
    const { db } = await officeWith(engine, one, other);
    await link(db, one.localId, other.localId);
    await unlink(db, other.localId);
    expect(await countOpenDuplicates(db)).toBe(0);
    await takeUnlinkBack(db, other.localId);
    await takeLinkBack(db, one.localId, other.localId);
    expect(await countOpenDuplicates(db)).toBe(1);
  });

  test('staff can still take back a link of their own, which the office did not name', async () => {
    const [first, other] = [aPatient(MARIAM), aPatient(MARIAM)];
    const wrong = returnVisit(first);
    const { db, people } = await officeWith(engine, first, other, wrong);
    await link(db, first.localId, other.localId);
    await store(db, { ...edited(wrong, 80), givenName: 'Isatu', personId: null });
    expect((await people())[wrong.localId]).toBe(wrong.localId);
  });

  test('unlink points out her other visit, which stayed with the wrong person', async () => {
    const mariam = aPatient(MARIAM);
    const isatu = returnVisit(mariam, { givenName: 'Isatu' });
    const again = returnVisit(isatu);
    const { db } = await officeWith(engine, mariam, isatu, again);
    expect(await unlink(db, isatu.localId)).toContain(`patients link ${isatu.localId} ${again.localId}`);
  });

  test('a record that is unknown, deleted or given twice is refused', async () => {
    const [one, deleted] = [aPatient(), aPatient()];
    const { db } = await officeWith(engine, one, deleted);
    await withdraw(db, [deleted.localId], 'user');
    await expect(link(db, one.localId, randomUUID())).rejects.toThrow('No record has the ID');
    await expect(link(db, one.localId, deleted.localId)).rejects.toThrow('was deleted');
    await expect(link(db, one.localId, one.localId.slice(0, 8))).rejects.toThrow('the same record');
    await expect(unlink(db, 'Mariam')).rejects.toThrow('patients find');
  });
});

test.each([
  [{ givenName: 'Mariama' }, false],
  [{ givenName: 'Unknown' }, false],
  [{ givenName: 'Example', familyName: 'Mariam' }, false],
  [{ dateOfBirth: '1919-04-17' }, false],
  [{ sexCode: 'M', phone: '0700333791', villageCode: 'V4' }, false],
  [{ givenName: 'Isatu' }, true],
  [{ familyName: 'Specimen' }, true],
  [{ givenName: 'Mariama', dateOfBirth: '1964-11-02' }, true],
  [{ givenName: 'Baby of Mariam', dateOfBirth: '2025-12-20' }, true],
  [{ dateOfBirth: '1964-11-02', idDocNumber: 'EX9031766' }, true],
])('Mariam and a visit with %o look like two people: %s', (changes, expected) => {
  const mariam = aPatient(MARIAM);
  const [one, other] = [mariam, { ...mariam, ...changes }].map((visit) =>
    toRow(visit, { storedAt: visit.vitals.takenAt }, 0),
  );
  expect([lookLikeTwoPeople(one, other), lookLikeTwoPeople(other, one)]).toEqual([expected, expected]);
});
