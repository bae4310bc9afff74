import { beforeEach, describe, expect, test } from 'vitest';

import { fullName } from '@/lib/domain/form/names';
import { DRAFT_STATE } from '@/lib/domain/queue/uploadState';

import { formText } from '../support/device';
import { storedPatient } from '../support/patients';
import { expectIndexToAgreeWithScan } from './searchAgainstScan';
import { A, B, ids, near, page, saveAll, STORES, SUPERVISOR } from './support';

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
      [{ phone: '8 66 123456' }, '+993 66 1234'],
      [{ phone: '+993 66 123456' }, '8 66 123456'],
      [{ phone: '0700 123456' }, '٠٧٠٠١٢'],
      [{ phone: '0700 123456' }, 'amina 123 456'],
      [{ givenName: 'Abdul Rahman' }, 'abdulrahman'],
      [{ givenName: 'Abdul', familyName: 'Rahman' }, 'abdulr'],
      [{ givenName: 'Abdulrahman' }, 'abdul rahman'],
      [{ givenName: 'Anne-Marie' }, 'annemarie'],
      [{ givenName: 'Thi Hương', familyName: 'Nguyễn' }, 'nguyenthihuong'],
      [{ givenName: 'Md', familyName: 'Rahim' }, 'Md. Rahim'],
      [{ givenName: 'Md', familyName: 'Rahim' }, 'Md.Rahim'],
      [{ givenName: 'عبد الله' }, 'عبدالله'],
      [{ givenName: 'عبدالله' }, 'عبد الله'],
      [{ givenName: 'ፀሐይ' }, 'ጸሀይ'],
      [{ givenName: 'فاطمہ' }, 'فاطمه'],
      [{ givenName: 'កណ្តាល' }, 'កណ្ដាល'],
      [{ givenName: 'Þóra' }, 'Thora'],
      [{ familyName: "O'Neill" }, 'O´Neill'],
      [{ givenName: 'አበበ በቀለ' }, 'በቀለ፡አበበ'],
      [{ phone: '0772123456' }, '+256 772 123'],
      [{ phone: '0772123456' }, '+256 772'],
      [{ phone: '0772123456' }, '256772123'],
      [{ phone: '0772123456' }, '0772–123–456'],
      [{ phone: '+256772123456' }, '+256 (0)772 123'],
      [{ idDocNumber: 'cm 90-01' }, 'CM9001'],
      [{ idDocNumber: 'CM9001' }, 'cm 90-01'],
      [{ idDocNumber: 'CM9001' }, 'amina CM/90/01'],
      [{ idDocNumber: 'KE_77:12' }, 'KE_77:12'],
      [{ idDocNumber: '19900101-1234' }, '19900101-1234'],
      [{ idDocNumber: '199001011234' }, '19900101-1234'],
      [{ idDocNumber: '0045 6789' }, '00456789'],
      [{}, 'ID 3f2a9c1b'],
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
      [{ idDocNumber: 'CM90XY01' }, 'xy'],
      [{ phone: '0782 123456' }, '+256 772 123'],
      [{ phone: '0772 123456' }, '0782 123456'],
    ])('%j is not found by "%s"', async (text, search) => {
      expect(await found(text, search)).toBe(false);
    });

    test('follows an edit', async () => {
      expect(await found({ givenName: 'Before' }, 'before')).toBe(true);
      expect(await found({ givenName: 'After' }, 'before')).toBe(false);
      expect(await found({ givenName: 'After' }, 'after')).toBe(true);
    });

    test("finds a draft's half-typed phone", async () => {
      const text = { phone: '0772 12' };
      const [draft] = await save(storedPatient(text, { draftText: formText(text), upload: DRAFT_STATE }));
      expect(draft.details.phone).toBeNull();
      expect(await page(store, A, { search: '077212' })).toMatchObject([{ draftText: text }]);
    });

    test('can be kept to chosen records, and gives those of them that still match', async () => {
      const records = await save(
        ...['Amina', 'Amina', 'Grace'].map((givenName) => storedPatient({ givenName })),
        storedPatient({}, { createdBy: B.userId }),
      );
      const localIds = ids(records.slice(1));
      expect(ids(await page(store, A, { search: 'amina', localIds }))).toEqual([records[1].localId]);
      expect(await page(store, A, { localIds: [] })).toEqual([]);
    });

    test('follows a change of owner', async () => {
      const records = await save(storedPatient());
      await store.write(({ patients }) => patients.changeOwner(A.userId, B.userId));
      expect(ids(await page(store, B, { search: 'amina' }))).toEqual(ids(records));
      expect(await page(store, A)).toEqual([]);
    });
  });

  test('a row has the village, the site and the owner, and counts the flags by the age at measurement', async () => {
    const baby = { estimatedAgeYears: '', birthDay: '7', birthMonth: '11', birthYear: '2026', respRate: '55' };
    await save(
      storedPatient({ systolic: '220', diastolic: '130', spo2Pct: '78', villageCode: 'V1' }),
      storedPatient(baby),
    );
    expect(await page(store, A)).toMatchObject([
      { flagCount: 0 },
      { flagCount: 3, villageCode: 'V1', siteId: 'site-1', createdBy: A.userId },
    ]);
  });

  describe('near spellings', () => {
    const named = (name, changes) => {
      const [givenName, familyName = '-'] = name.split(' ');
      return storedPatient({ givenName, familyName, phone: '0772123456' }, changes);
    };
    const namesNear = async (search, query, viewer = A) =>
      (await near(store, viewer, { search, ...query })).map(fullName);

    test.each([
      ['Peter Okello', 'Okelo'],
      ['Peter Okello', 'okelo pet'],
      ['Peter Okello', 'Piter Okelo'],
      ['Peter Okello', 'okelo 0772'],
      ['Fatuma Mwangi', 'Fatma'],
      ['Fatuma Mwangi', 'Mwnagi'],
      ['Fatuma Mwangi', 'Nwangi'],
      ['Muhammad Ali', 'Mohamed'],
      ['Md Rahim', 'Mohammad Raheem'],
      ['सुनीता थापा', 'सुनिता'],
      ['عائشة عثمان', 'عسمان'],
      ['ሰላም ከበደ', 'ከበዴ'],
    ])('%s is near "%s"', async (name, search) => {
      await save(named(name));
      expect(await page(store, A, { search })).toEqual([]);
      expect(await namesNear(search)).toEqual([name]);
    });

    test.each(['Okello', 'Otieno', 'Okelo Grace', 'ik', '0772123457', '', '华 李'])(
      'nobody is near "%s"',
      async (search) => {
        await save(named('Peter Okello'), named('明 李'));
        expect(await namesNear(search)).toEqual([]);
      },
    );

    test('come nearest first and then newest first, without the exact matches', async () => {
      await save(...['Ann Okello', 'Bob Okello', 'Cy Okelo', 'Di Okeyo', 'Okello Okelo'].map((name) => named(name)));
      expect(await namesNear('okelo')).toEqual(['Bob Okello', 'Ann Okello', 'Di Okeyo']);
      expect(await namesNear('okelo', { limit: 1 })).toEqual(['Bob Okello']);
    });

    test('keep to the viewer and the chip', async () => {
      await save(named('Ann Okello', { createdBy: B.userId }), named('Bob Okello', { upload: DRAFT_STATE }));
      expect(await namesNear('okelo')).toEqual(['Bob Okello']);
      expect(await namesNear('okelo', { status: 'pending' }, SUPERVISOR)).toEqual(['Ann Okello']);
    });

    test('stay when one of two namesakes is deleted', async () => {
      const [gone] = await save(named('Ann Okello'), named('Bob Okello'));
      await store.write(({ patients }) => patients.remove(gone.localId));
      expect(await namesNear('okelo')).toEqual(['Bob Okello']);
    });
  });
});

test('the search index finds just what a plain scan finds', () => expectIndexToAgreeWithScan(150, 40));
