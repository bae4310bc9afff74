import { text } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { toWire } from '@/lib/domain/people/patient';
import { localDate } from '@/lib/domain/time/calendar';
import { correctPatients } from '@/server/patients/correct';
import { withdraw } from '@/server/patients/receive';
import { searchPatients } from '@/server/patients/search';
import { foundText } from '@/server/patients/searchText';

import { ids, near, page, saveAll, SUPERVISOR } from '../storage/support';
import { inventPatients } from '../support/people';
import { openNodeStore } from '../support/sqlite';
import { aPatient, demoRegistry, ENGINES, returnVisit, store } from './harness';

const printed = async (db, search, format) => text(foundText(db, await searchPatients(db, search), format, localDate));
const withSlip = (name: string) => name.slice(0, 2) + name.slice(3);

describe.each(ENGINES)('patients find on %s', (engine) => {
  test('it finds the records that a phone finds, exact and near', async () => {
    const { db } = await demoRegistry(engine);
    const records = inventPatients(120);
    const device = await openNodeStore();
    await saveAll(device, records);
    await store(db, ...records.map(toWire));
    const searches = records
      .slice(0, 8)
      .flatMap(({ localId, details: { givenName, familyName, phone, idDocNumber } }) => [
        `${familyName} ${givenName.slice(0, 3)}`.toUpperCase(),
        withSlip(givenName),
        `${givenName} ${withSlip(familyName)}`,
        localId.slice(0, 6),
        phone?.slice(-6) ?? givenName,
        idDocNumber ?? givenName + familyName,
      ]);
    let nearCount = 0;
    for (const search of searches) {
      const found = await searchPatients(db, search);
      const query = { search, limit: records.length };
      expect(found.exact.sort(), search).toEqual(ids(await page(device, SUPERVISOR, query)).sort());
      expect(found.near.sort(), search).toEqual(ids(await near(device, SUPERVISOR, query)).sort());
      nearCount += found.near.length;
    }
    expect(nearCount).toBeGreaterThan(0);
  });

  test('each format shows present values and the person, exact matches first, and no deleted record', async () => {
    const { db } = await demoRegistry(engine);
    const named = (givenName) => aPatient({ givenName, familyName: 'Example', idDocNumber: '=1+1' });
    const [alike, first, deleted] = [named('Halema'), named('Zawadi'), named('Halima')];
    const second = returnVisit(first, { givenName: 'Halima' });
    await store(db, alike, first, second, deleted);
    await correctPatients(db, [first.localId], ['givenName=Halima']);
    await withdraw(db, [deleted.localId], 'user');

    const hers = { match: 'exact', givenName: 'Halima', person: first.localId };
    const rows = [hers, hers, { match: 'near', localId: alike.localId }];
    expect(JSON.parse(await printed(db, 'halima', 'json'))).toMatchObject(rows);
    const csv = parse(await printed(db, 'halima', 'csv'), { bom: true, columns: true });
    expect(csv).toMatchObject(rows.map((row) => ({ ...row, idDocNumber: "'=1+1" })));
    expect(await printed(db, 'halima', 'table')).toMatch(/^Visits found: 2\n.*Halima.*Similar names: 1\n.*Halema/s);
  });

  test('it says when nothing matches, and how many the table leaves out', async () => {
    const { db } = await demoRegistry(engine);
    await store(db, ...Array.from({ length: 53 }, () => aPatient({ givenName: 'Halima' })));
    expect(await printed(db, 'halima', 'table')).toContain('3 more are not shown');
    expect(JSON.parse(await printed(db, 'halima', 'json'))).toHaveLength(53);
    expect(await printed(db, '%', 'table')).toBe('No patient matches.\n');
    expect(JSON.parse(await printed(db, '%', 'json'))).toEqual([]);
    await expect(searchPatients(db, ' ')).rejects.toThrow('Give part of a name');
  });
});
