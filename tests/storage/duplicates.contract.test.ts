import { beforeEach, describe, expect, test } from 'vitest';

import { describeMatch } from '@/constants/strings/matching';
import { sameIdentity } from '@/lib/domain/matching/duplicates';
import { DRAFT_STATE } from '@/lib/domain/queue/uploadState';
import { findDuplicates, showMatches } from '@/lib/registration/findDuplicates';

import { storedPatient, TODAY } from '../support/patients';
import { inventPatients } from '../support/people';
import { A, B, ids, saveAll, STORES } from './support';

/** `born` is a date, an estimated age, or nothing. */
function person(givenName, familyName, born, more) {
  const [birthYear, birthMonth, birthDay] = typeof born === 'string' ? born.split('-') : ['', '', ''];
  const estimatedAgeYears = typeof born === 'number' ? `${born}` : '';
  return { givenName, familyName, birthYear, birthMonth, birthDay, estimatedAgeYears, ...more };
}

const BORN = '1988-03-01';
const V1 = { villageCode: 'V1' };
const HOME = { ...V1, phone: '0772481935' };
const NID = { idDocTypeCode: 'NID', idDocNumber: 'CM-8801 22' };
const HALIMA = person('Halima', 'Abdi', BORN, { ...HOME, ...NID });
const SAME = 'Same name and date of birth';
const LIKE = 'Like name, same date of birth';

// prettier-ignore
const ONE_PERSON = [
  [HALIMA, person('HALIMA', 'abdi', BORN), SAME],
  [HALIMA, person('Halima', 'Abdi', BORN, { villageCode: 'V2', phone: '0701938274', idDocNumber: 'XK4471' }), SAME],
  [person('Ruma', '-', '1982-01-01', V1), person('Ruma', '-', '1982-01-01', { villageCode: 'V2' }), SAME],
  [HALIMA, person('Halimah', 'Abdi', BORN), LIKE],
  [HALIMA, person('Abdi', 'Halima', BORN), SAME],
  [HALIMA, person('Haleema', 'Adbi', '1988-03-10'), 'Like name, close date of birth'],
  [HALIMA, person('Halima', 'Abdi', '1988-01-03'), 'Same name, close date of birth'],
  [HALIMA, person('Halima', 'Abdi', '1989-03-01'), 'Same name, close date of birth'],
  [HALIMA, person('Halima', 'Abdi', 36), 'Same name, close age'],
  [HALIMA, person('Halima', 'Abdi', 38, { phone: '+256 772 481935' }), 'Same name, age and phone'],
  [HALIMA, person('Halima', 'Warsame', BORN, HOME), 'Like name, same date of birth, village and phone'],
  [person('Ruma', '-', 30), person('Ruma', '-', '1994-01-07'), 'Same name, close age'],
  [person('Ruma', '-', BORN), person('Ruma', 'Akter', BORN), LIKE],
  [person('Mohamed', 'Hassan', 70, V1), person('Mohammed', 'Hassan', 70, V1), 'Like name, same age and village'],
  [person('Mohamed', 'Hassan', 70, V1), person('Muhammad', 'Hasan', 76, V1), 'Like name, close age, same village'],
  [person('Md', 'Rahim', BORN), person('Mohammad', 'Rahim', BORN), LIKE],
  [person('Grace', 'Otieno', BORN), person('Grace Akinyi', 'Otieno', BORN), LIKE],
  [person('Rosa', 'Quispe', BORN), person('Rosa', 'Quispe Mamani', BORN), LIKE],
  [person('Rosa', 'Quispe', BORN), person('Rosa', 'Quispe-Mamani', BORN), LIKE],
  [person('Siti Aminah', '-', BORN), person('Siti', 'Aminah', BORN), SAME],
  [person('Abdul Rahman', 'Said', 40), person('Abdulrahman', 'Said', 40), 'Same name and age'],
  [person('小明', '王', BORN), person('王小明', '-', BORN), SAME],
  [person('Grace', 'Otieno', '1982-01-01'), person('Grace', 'Otieno', '1982-03-14'), 'Same name and age'],
  [person('ፀሐይ', 'ከበደ', BORN), person('ጸሀይ', 'ከበደ', BORN), SAME],
  [person('فاطمہ', 'علی', BORN), person('فاطمه', 'علي', BORN), SAME],
  [person('កណ្តាល', 'សុខ', BORN), person('កណ្ដាល', 'សុខ', BORN), SAME],
  [person('Þóra', 'Berg', BORN), person('Thora', 'Berg', BORN), SAME],
  [HALIMA, person('Other', 'Name', 70, { sexCode: 'M', idDocTypeCode: 'NID', idDocNumber: 'cm880122' }), 'Same ID number'],
  [HALIMA, person('Other', 'Name', 70, { idDocNumber: 'CM880122' }), 'Same ID number'],
  // Incomplete, as on leaving the first step.
  [HALIMA, person('Halima', 'Abdi', null, { sexCode: '', ...HOME }), 'Same name, village and phone'],
  [HALIMA, person('', '', null, { sexCode: '', ...NID }), 'Same ID number'],
];

const unlikeWithId = (idDocNumber) =>
  [person('Halima', 'Abdi', BORN), person('Peter', 'Okello', 70)].map((text) => ({ ...text, ...NID, idDocNumber }));
const twins = (...names) => names.map((name) => person(...name.split('/'), '2020-05-05', HOME));

const TWO_PEOPLE = [
  [HALIMA, person('Halima', 'Abdi', 52)],
  [HALIMA, person('Halima', 'Abdi', '1991-07-22')],
  [HALIMA, person('Halima', 'Abdi', BORN, { sexCode: 'M' })],
  [HALIMA, person('Other', 'Name', 70, { ...NID, idDocTypeCode: 'PASSPORT' })],
  ...['N/A', '0000000', 'none', 'XXXX', '999-999', '123456', '-'].map(unlikeWithId),
  twins('Halima/Abdi', 'Zainab/Abdi'),
  twins('Hassan/Abdi', 'Hussein/Abdi'),
  twins('Hassana/Bello', 'Husaina/Bello'),
  twins('Sita/Thapa', 'Gita/Thapa'),
  twins('सीता/थापा', 'गीता/थापा'),
  twins('Mary Grace/Otieno', 'Mary Ann/Otieno'),
  twins('Md/Rahim Uddin', 'Md/Karim Uddin'),
  twins('Md/Rahim', 'Md/Karim'),
  twins('明/李', '华/李'),
  twins('小明/李', '小华/李'),
  [person('Daniel', 'Banda', 6, { ...HOME, sexCode: 'M' }), person('Daniela', 'Banda', 6, HOME)],
  // A sister, a daughter who bears the father's name, and a granddaughter named after her.
  [HALIMA, person('Yusra', 'Abdi', 37, HOME)],
  [person('Abdi', 'Hassan', 40, HOME), person('Omar', 'Abdi', 38, HOME)],
  [person('Halima', 'Abdi', 64, HOME), person('Halima', 'Abdi', 7, HOME)],
  [HALIMA, person('', 'Abdi', null, HOME)],
  [HALIMA, person('', '', null, { sexCode: '' })],
];

describe.each(STORES)('the duplicate check on the %s store', (_, open) => {
  let store;
  const save = (...records) => saveAll(store, records);
  const check = (patient) => store.read((repository) => findDuplicates(repository, patient, TODAY));

  beforeEach(async () => {
    store = await open();
  });

  test.each(ONE_PERSON)('warns of one person, case %#', async (existing, entered, words) => {
    await save(storedPatient(existing, { createdBy: B.userId }));
    expect((await check(storedPatient(entered))).map(({ reasons }) => describeMatch(reasons))).toEqual([words]);
  });

  test.each(TWO_PEOPLE)('is silent about two people, case %#', async (existing, entered) => {
    await save(storedPatient(existing));
    expect(await check(storedPatient(entered))).toEqual([]);
  });

  test('covers other sites, and never matches the record itself', async () => {
    const [record, elsewhere] = await save(storedPatient(HALIMA), storedPatient(HALIMA, { siteId: 'site-2' }));
    expect(ids(await check(record))).toEqual([elsewhere.localId]);
  });

  test('puts the strongest match first', async () => {
    const records = await save(storedPatient(HALIMA), storedPatient(person('Halimah', 'Abdi', 37)));
    expect(ids(await check(storedPatient(HALIMA)))).toEqual(ids(records));
  });

  test('counts a rare name for more than a common one', async () => {
    const born = (at) => `${1940 + at}-06-${10 + (at % 17)}`;
    const crowd = Array.from({ length: 60 }, (_, at) => storedPatient(person('Mary', 'Okello', born(at % 20))));
    const [common, rare] = [person('Mary', 'Okello', 30), person('Zawadi', 'Lokiru', 30)];
    await save(...crowd, storedPatient(common), storedPatient(rare));
    expect(await check(storedPatient(common))).toEqual([]);
    expect(await check(storedPatient(rare))).toHaveLength(1);
  });

  test('warns of the same names, sex and birth date among a crowd who share every other key', async () => {
    const mary = person('Mary', 'Okello', '1982-01-01');
    const [first] = await save(storedPatient(mary));
    await save(...Array.from({ length: 40 }, () => storedPatient({ ...mary, sexCode: 'M' })));
    expect(ids(await check(storedPatient(mary)))).toEqual([first.localId]);
  });

  test('takes an ID number that many people have given as a stand-in', async () => {
    const withId = (givenName) => storedPatient({ givenName, idDocNumber: 'CAMP-2027' });
    await save(...['Grace', 'Esther', 'Zainab', 'Ruth'].map(withId));
    expect(await check(withId('Sunita'))).toEqual([]);
  });

  describe("a person's visits", () => {
    let first;
    const visit = (changes) => storedPatient(HALIMA, { personId: first.localId, ...changes });

    beforeEach(async () => {
      [first] = await save(storedPatient(HALIMA));
    });

    test('are one match: the newest, or a draft', async () => {
      const visits = await save(...Array.from({ length: 30 }, visit));
      const again = storedPatient(person('Halima', 'Abdi', 38));
      expect(ids(await check(again))).toEqual([visits.at(-1).localId]);
      const [draft] = await save(visit({ upload: DRAFT_STATE }), visit());
      expect(ids(await check(again))).toEqual([draft.localId]);
    });

    test('never match each other', async () => {
      const [second] = await save(visit(), visit());
      for (const record of [first, second, visit()]) expect(await check(record)).toEqual([]);
    });

    test("are shown by one that the viewer may see, and otherwise as a colleague's", async () => {
      await save(visit({ createdBy: B.userId }));
      const matches = await check(storedPatient(HALIMA));
      const shownTo = (viewer) => store.read((repository) => showMatches(repository, viewer, matches));
      expect(await shownTo(A)).toEqual([{ patient: first, reasons: matches[0].reasons }]);
      expect(await shownTo({ ...A, userId: 'user-c' })).toEqual([{ patient: null }]);
    });
  });
});

test('both stores give the same matches', async () => {
  const records = inventPatients(260);
  const stores = await Promise.all(STORES.map(([, open]) => open()));
  for (const store of stores) await saveAll(store, records);
  for (const record of records.slice(0, 25)) {
    const again = { ...record, localId: 'new' };
    const [sqlite, memory] = await Promise.all(
      stores.map((store) => store.read((repository) => findDuplicates(repository, again, TODAY))),
    );
    expect(ids(sqlite)).toContain(record.localId);
    expect(sqlite).toEqual(memory);
  }
});

test('an identity changes with what the check reads, and with nothing else', () => {
  const isSameWith = (changes) => sameIdentity(storedPatient(HALIMA), storedPatient({ ...HALIMA, ...changes }));
  expect(isSameWith({ givenName: 'HALIMA', pulseBpm: '90', notes: 'Cough', idDocNumber: 'cm880122' })).toBe(true);
  const changes = [{ familyName: 'Ali' }, { sexCode: 'M' }, { birthDay: '2' }, { villageCode: 'V2' }, { phone: '' }];
  expect(changes.filter(isSameWith)).toEqual([]);
});
