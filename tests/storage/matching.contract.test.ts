import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { findDuplicates } from '@/lib/registration/findDuplicates';

import { anyText, SEEDED } from '../support/arbitraries';
import { createMemoryStore } from '../support/memory/memoryStore';
import { storedPatient, TODAY } from '../support/patients';
import { seededRandom } from '../support/random';
import { openNodeStore } from '../support/sqlite';
import { A, B, page, saveAll, STORES, SUPERVISOR } from './support';

describe.each(STORES)('the %s store', (_, open) => {
  let store;
  const save = (...records) => saveAll(store, records);

  beforeEach(async () => {
    store = await open();
  });

  describe('search', () => {
    const found = async (text, search) => {
      await save(storedPatient(text, { localId: '3f2a9c1b-77aa-4000-8000-000000000000' }));
      return (await page(store, A, { search })).length === 1;
    };

    test.each([
      [{ familyName: "Ng'etich" }, 'Ng’etich'],
      [{ familyName: 'Ng’etich' }, "ng'etich"],
      [{ familyName: 'Ng’etich' }, 'ngetich'],
      [{ givenName: 'Ọláyẹ́mí' }, 'OLAYEMI'],
      [{ givenName: 'Jose' }, 'José'],
      [{ givenName: 'Işık', familyName: 'Søren' }, 'ISIK soren'],
      [{ givenName: 'Οδυσσέας' }, 'ΟΔΥΣ'],
      [{ givenName: 'مُحَمَّد', familyName: 'علي' }, 'محمد علی'],
      [{ givenName: 'सुनीता' }, 'नीता'],
      [{ givenName: '明', familyName: '李' }, '李明'],
      [{ givenName: 'Anne-Marie' }, 'anne marie'],
      [{ givenName: 'Anne Marie' }, 'anne-marie'],
      [{}, '  testperson,   amina '],
      [{}, 'min'],
      [{}, 'n'],
      [{ phone: '+977 971-0000000' }, '971 0000000'],
      [{ phone: '+977 971-0000000' }, '0971-0000000'],
      [{ phone: '+977 971-0000000' }, '00977 9710000000'],
      [{ phone: '0700 123456' }, '+256 700 123456'],
      [{ phone: '700123456' }, '+256700123456'],
      [{ phone: '8 (900) 123-45-67' }, '+7 900 123 45 67'],
      [{ phone: '+993 66 123456' }, '8 66 123456'],
      [{ phone: '0700 123456' }, '٠٧٠٠١٢'],
      [{ phone: '0700 123456' }, 'amina 123 456'],
      [{}, '3F2A'],
      [{}, '3f2a9c1b'],
      [{}, '3f2a9c1b-77aa-4000-8000-000000000000'],
    ])('%j is found by "%s"', async (text, search) => {
      expect(await found(text, search)).toBe(true);
    });

    test.each([
      [{ givenName: 'सुनीता' }, 'सनत'],
      [{}, '%'],
      [{}, 'am_na'],
      [{}, 'amina other'],
      [{}, 'natest'],
      [{}, '3f2'],
      [{}, '9c1b'],
      [{ phone: '0772 123456' }, '0782 123456'],
    ])('%j is not found by "%s"', async (text, search) => {
      expect(await found(text, search)).toBe(false);
    });

    test('follows an edit', async () => {
      expect(await found({ givenName: 'Before' }, 'before')).toBe(true);
      expect(await found({ givenName: 'After' }, 'before')).toBe(false);
      expect(await found({ givenName: 'After' }, 'after')).toBe(true);
    });
  });

  describe('the duplicate check', () => {
    const person = (givenName, familyName, date, more) => {
      const [birthYear, birthMonth, birthDay] = typeof date === 'string' ? date.split('-') : ['', '', ''];
      return {
        givenName,
        familyName,
        birthYear,
        birthMonth,
        birthDay,
        estimatedAgeYears: birthYear ? '' : `${date}`,
        ...more,
      };
    };
    const NID = { idDocTypeCode: 'NID', idDocNumber: 'CM-8801 22' };
    const HALIMA = person('Halima', 'Abdi', '1988-03-01', { phone: '0700000001', ...NID });

    test.each([
      ['same_names_and_birth', HALIMA, person('HALIMA', 'abdi', '1988-03-01')],
      ['near_names_and_birth', HALIMA, person('Halimah', 'Abdi', '1988-03-01')],
      ['near_names_and_birth', HALIMA, person('Abdi', 'Halima', '1988-03-01')],
      ['near_names_and_birth', HALIMA, person('Haleema', 'Adbi', '1988-03-10')],
      ['near_names_and_birth', HALIMA, person('Halima', 'Abdi', '1988-01-03')],
      ['near_names_and_birth', HALIMA, person('Halima', 'Abdi', '1989-03-01')],
      ['same_names_near_age', HALIMA, person('Halima', 'Abdi', 36)],
      ['same_names_near_age', HALIMA, person('Halima', 'Abdi', 40)],
      ['same_names_near_age', person('Ruma', '-', 30), person('Ruma', '-', '1994-01-07')],
      ['same_id', HALIMA, person('Other', 'Name', 70, { sexCode: 'M', idDocTypeCode: 'NID', idDocNumber: 'cm880122' })],
      [undefined, HALIMA, person('Halima', 'Abdi', 41)],
      [undefined, HALIMA, person('Halima', 'Abdi', '1991-07-22')],
      [undefined, HALIMA, person('Halima', 'Abdi', '1988-03-01', { sexCode: 'M' })],
      [undefined, HALIMA, person('Other', 'Name', 70, { ...NID, idDocTypeCode: 'PASSPORT' })],
      // Twins, and relatives on one phone.
      [undefined, HALIMA, person('Zainab', 'Abdi', '1988-03-01', { phone: '0700000001' })],
      [undefined, person('Hassan', 'Abdi', '2020-05-05'), person('Hussein', 'Abdi', '2020-05-05')],
      [undefined, person('明', '李', '2020-05-05'), person('华', '李', '2020-05-05')],
      [undefined, HALIMA, person('Yusra', 'Abdi', 12, { phone: '0700000001' })],
    ])('case %#: %s', async (reason, existing, entered) => {
      await save(storedPatient(existing, { createdBy: 'user-b' }));
      const matches = await store.read((repository) => findDuplicates(repository, storedPatient(entered), TODAY));
      expect(matches.map((match) => match.reason)).toEqual(reason ? [reason] : []);
    });

    test('never matches the record itself, or one at another site', async () => {
      const [record] = await save(storedPatient(HALIMA), storedPatient(HALIMA, { siteId: 'site-2' }));
      expect(await store.read((repository) => findDuplicates(repository, record, TODAY))).toEqual([]);
    });
  });
});

test('the search index finds just what a plain scan finds, among rare and very common text alike', async () => {
  const letters = fc.stringOf(fc.constantFrom(...'aabé李𠮷'), { minLength: 1, maxLength: 5 });
  const digits = (minLength) => fc.stringOf(fc.constantFrom(...'0127'), { minLength, maxLength: 11 });
  const people = fc.sample(fc.record({ givenName: letters, familyName: letters, phone: digits(7) }), {
    ...SEEDED,
    numRuns: 1800,
  });
  const { uuid, pick } = seededRandom(1);
  const records = people.map((text) => storedPatient(text, { localId: uuid(), createdBy: pick([A, A, B]).userId }));
  const stores = [await openNodeStore(), createMemoryStore()];
  for (const store of stores) {
    await saveAll(store, records);
    await saveAll(
      store,
      records.slice(0, 200).map((record, at) => ({ ...record, details: records[at + 1].details })),
    );
    for (const { localId } of records.slice(150, 300)) await store.write(({ patients }) => patients.remove(localId));
  }
  const idStarts = fc
    .tuple(fc.constantFrom(...records), fc.nat(14))
    .map(([{ localId }, length]) => localId.slice(0, length));
  const words = fc.array(fc.oneof(letters, digits(1), idStarts, anyText), { maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(words, fc.option(fc.nat(1800)), fc.constantFrom(A, SUPERVISOR), async (query, before, viewer) => {
      const [indexed, scanned] = await Promise.all(
        stores.map((store) => page(store, viewer, { search: query.join(' '), before })),
      );
      expect(indexed).toEqual(scanned);
    }),
    { ...SEEDED, numRuns: 400 },
  );
});
