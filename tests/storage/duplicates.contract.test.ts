import { beforeEach, describe, expect, test } from 'vitest';

import { english } from '@/constants/words/english';
import { describeMatch } from '@/constants/words/matching';
import { sameIdentity } from '@/lib/domain/matching/duplicates';
import { findDuplicates } from '@/lib/registration/findDuplicates';

import { storedPatient, TODAY } from '../support/patients';
import { inventPatients } from '../support/people';
import { B, ids, saveAll, STORES } from './support';

/** `born` is a date, an estimated age, or nothing. */
function person(givenName, familyName, born, more) {
  const [birthYear, birthMonth, birthDay] = typeof born === 'string' ? born.split('-') : ['', '', ''];
  const estimatedAgeYears = typeof born === 'number' ? `${born}` : '';
  return { givenName, familyName, birthYear, birthMonth, birthDay, estimatedAgeYears, ...more };
}

const BORN = '1988-03-01';
const CHILD = '2020-05-05';
const NEWBORN = '2026-10-12';
const V1 = { villageCode: 'V1' };
const HOME = { ...V1, phone: '0772481935' };
const MALE = { sexCode: 'M' };
const NID = { idDocTypeCode: 'NID', idDocNumber: 'CM-8801 22' };
const HALIMA = person('Halima', 'Abdi', BORN, { ...HOME, ...NID });
const SAME = 'Same name · Same date of birth';
const LIKE = 'Similar name · Same date of birth';

// prettier-ignore
const ONE_PERSON = [
  [HALIMA, person('HALIMA', 'abdi', BORN), SAME],
  [HALIMA, person('Halima', 'Abdi', BORN, { villageCode: 'V2', phone: '0701938274', idDocNumber: 'XK4471' }), SAME],
  [person('Ruma', '-', '1982-01-01', V1), person('Ruma', '-', '1982-01-01', { villageCode: 'V2' }), SAME],
  [HALIMA, person('Halimah', 'Abdi', BORN), LIKE],
  [HALIMA, person('Abdi', 'Halima', BORN), SAME],
  [HALIMA, person('Haleema', 'Adbi', '1988-03-10'), 'Similar name · Almost the same date of birth'],
  [HALIMA, person('Halima', 'Abdi', '1988-01-03'), 'Same name · Almost the same date of birth'],
  [HALIMA, person('Halima', 'Abdi', '1989-03-01'), 'Same name · Almost the same date of birth'],
  [HALIMA, person('Halima', 'Abdi', 36), 'Same name · Almost the same age'],
  [HALIMA, person('Halima', 'Abdi', 38, { phone: '+256 772 481935' }), 'Same name · Same age · Same phone'],
  [HALIMA, person('Halima', 'Warsame', BORN, HOME), 'Same given name · Same date of birth · Same village · Same phone'],
  [person('Ruma', '-', 30), person('Ruma', '-', '1994-01-07'), 'Same name · Almost the same age'],
  [person('Ruma', '-', BORN), person('Ruma', 'Akter', BORN), LIKE],
  [person('Mohamed', 'Hassan', 70, V1), person('Mohammed', 'Hassan', 70, V1), 'Similar name · Same age · Same village'],
  [person('Mohamed', 'Hassan', 70, V1), person('Muhammad', 'Hasan', 76, V1), 'Similar name · Almost the same age · Same village'],
  [person('Md', 'Rahim', BORN), person('Mohammad', 'Rahim', BORN), LIKE],
  [person('Grace', 'Otieno', BORN), person('Grace Akinyi', 'Otieno', BORN), LIKE],
  [person('Rosa', 'Quispe', BORN), person('Rosa', 'Quispe Mamani', BORN), LIKE],
  [person('Rosa', 'Quispe', BORN), person('Rosa', 'Quispe-Mamani', BORN), LIKE],
  [person('Siti Aminah', '-', BORN), person('Siti', 'Aminah', BORN), SAME],
  [person('Abdul Rahman', 'Said', 40), person('Abdulrahman', 'Said', 40), 'Same name · Same age'],
  [person('小明', '王', BORN), person('王小明', '-', BORN), SAME],
  [person('Grace', 'Otieno', '1982-01-01'), person('Grace', 'Otieno', '1982-03-14'), 'Same name · Same age'],
  [person('ፀሐይ', 'ከበደ', BORN), person('ጸሀይ', 'ከበደ', BORN), SAME],
  [person('فاطمہ', 'علی', BORN), person('فاطمه', 'علي', BORN), SAME],
  [person('កណ្តាល', 'សុខ', BORN), person('កណ្ដាល', 'សុខ', BORN), SAME],
  [person('Þóra', 'Berg', BORN), person('Thora', 'Berg', BORN), SAME],
  [HALIMA, person('Other', 'Name', 70, { sexCode: 'M', idDocTypeCode: 'NID', idDocNumber: 'cm880122' }), 'Same ID number'],
  [HALIMA, person('Other', 'Name', 70, { idDocNumber: 'CM880122' }), 'Same ID number'],
  // Short forms and wrong keys, at any age.
  ...[BORN, CHILD].flatMap((born) =>
    ['Tim/Timothy', 'Rosie/Rosalind', 'Judith/Jufith', 'Jenny/Jennifer', 'Kathy/Katherine', 'J./Joseph', 'Manua/Mrnua'].flatMap((names) => {
      const [first, second] = names.split('/').map((name) => person(name, 'Hartley', born));
      return [[first, second, LIKE], [second, first, LIKE]];
    })),
  [person('Tim', 'Hartley', 40, V1), person('Timothy', 'Hartley', 41, V1), 'Similar name · Almost the same age · Same village'],
  // Another given name, for an adult.
  [person('Margaret', 'Hartley', BORN), person('Peggy', 'Hartley', BORN), 'Same family name · Same date of birth'],
  [person('Margaret', 'Hartley', BORN), person('Peggy', 'Hartly', BORN, V1), 'Similar family name · Same date of birth'],
  [person('Sita', 'Thapa', BORN), person('Gita', 'Thapa', BORN), LIKE],
  // The sex tapped wrong.
  [HALIMA, person('Halima', 'Abdi', BORN, MALE), SAME],
  [HALIMA, person('Halimah', 'Abdi', BORN, MALE), LIKE],
  [person('Halima', 'Abdi', CHILD), person('Halima', 'Abdi', CHILD, MALE), SAME],
  [HALIMA, person('Halima', 'Abdi', 38, { ...HOME, ...MALE }), 'Same name · Same age · Same village · Same phone'],
  // A wrong birth date.
  [HALIMA, person('Halima', 'Abdi', '1958-03-01'), 'Same name · Similar date of birth'],
  [HALIMA, person('Halima', 'Abdi', '1988-03-27'), 'Same name · Almost the same date of birth'],
  [HALIMA, person('Halima', 'Abdi', '1975-11-23', HOME), 'Same name · Same village · Same phone'],
  // A baby who has since been named.
  ...['Baby of Sunita', "Sunita's baby", 'Baby', 'Bébé de Sunita', 'Recién nacida de Sunita', 'Mtoto wa Sunita', 'সুনিতার বাচ্চা'].map((name) =>
    [person(name, 'Thapa', NEWBORN, HOME), person('Anjali', 'Thapa', NEWBORN, HOME), 'Same family name · Same date of birth · Same village · Same phone']),
  [person('Baby of', 'Sunita', NEWBORN, HOME), person('Anjali', 'Thapa', NEWBORN, HOME), 'Same date of birth · Same village · Same phone'],
  [person('Baby of Sunita', 'Thapa', 0, HOME), person('Anjali', 'Thapa', NEWBORN, HOME), 'Same family name · Same age · Same village · Same phone'],
  [person('Baby Anjali', 'Thapa', 1), person('Anjali', 'Thapa', 1), 'Same name · Same age'],
  [person('Baby', 'Akter', 34), person('Baby', 'Akter', 34), 'Same name · Same age'],
  // The rule that always warns holds of placeholders too.
  [person('Unknown', 'Unknown', BORN), person('Unknown', 'Unknown', BORN), 'Same date of birth'],
  // Incomplete, as on leaving the first step.
  [HALIMA, person('Halima', 'Abdi', null, { sexCode: '', ...HOME }), 'Same name · Same village · Same phone'],
  [HALIMA, person('', '', null, { sexCode: '', ...NID }), 'Same ID number'],
];

const unlikeWithId = (idDocNumber) =>
  [person('Halima', 'Abdi', BORN), person('Peter', 'Okello', 70)].map((text) => ({ ...text, ...NID, idDocNumber }));
const twins = (...names) => names.map((name) => person(...name.split('/'), CHILD, HOME));

const TWO_PEOPLE = [
  [HALIMA, person('Halima', 'Abdi', 52)],
  [HALIMA, person('Halima', 'Abdi', '1991-07-22')],
  [HALIMA, person('Other', 'Name', 70, { ...NID, idDocTypeCode: 'PASSPORT' })],
  ...['N/A', '0000000', 'none', 'XXXX', '999-999', '123456', '-'].map(unlikeWithId),
  twins('Halima/Abdi', 'Zainab/Abdi'),
  twins('Hassan/Abdi', 'Hussein/Abdi'),
  twins('Hassana/Bello', 'Husaina/Bello'),
  twins('Sita/Thapa', 'Gita/Thapa'),
  twins('Mina/Thapa', 'Nina/Thapa'),
  twins('Amina/Abdi', 'Amira/Abdi'),
  twins('Mary/Otieno', 'Martha/Otieno'),
  twins('Margaret/Hartley', 'Peggy/Hartley'),
  twins('Abdul Karim/Said', 'Abdulrahman/Said'),
  twins('Twin A/Otieno', 'Twin B/Otieno'),
  twins('सीता/थापा', 'गीता/थापा'),
  twins('Mary Grace/Otieno', 'Mary Ann/Otieno'),
  twins('Md/Rahim Uddin', 'Md/Karim Uddin'),
  twins('Md/Rahim', 'Md/Karim'),
  twins('明/李', '华/李'),
  twins('小明/李', '小华/李'),
  [person('Daniel', 'Banda', 6, { ...HOME, sexCode: 'M' }), person('Daniela', 'Banda', 6, HOME)],
  [person('Daniel', 'Banda', CHILD, { ...HOME, ...MALE }), person('Daniela', 'Banda', CHILD, HOME)],
  ['Halima', 'Zainab'].map((name) => person(name, 'Abdi', '2010-05-05', HOME)),
  ['Baby one of Sunita', 'Baby two of Sunita'].map((name) => person(name, 'Thapa', NEWBORN, HOME)),
  // A baby's mother and brother, and a neighbour's baby.
  [person('Sunita', 'Thapa', 24, HOME), person('Baby of Sunita', 'Thapa', null, HOME)],
  [person('Baby of Sunita', 'Thapa', NEWBORN, HOME), person('Anjali', 'Thapa', '2025-08-30', HOME)],
  [person('Baby of Sunita', 'Thapa', NEWBORN, V1), person('Anjali', 'Gurung', NEWBORN, V1)],
  // Husband and wife, and grown twins who differ in more than a name.
  [person('Francisco', 'Quispe', 40, { ...HOME, ...MALE }), person('Francisca', 'Quispe', 40, HOME)],
  [person('Abdi', 'Hassan', 40, { ...HOME, ...MALE }), person('Halima Abdi', 'Hassan', 39, HOME)],
  [HALIMA, person('Omar', 'Abdi', BORN, { ...HOME, ...MALE })],
  [HALIMA, person('Yusra', 'Abdi', BORN, { ...HOME, ...NID, idDocNumber: 'CM-5274 90' })],
  // A sister, a daughter who bears the father's name, and a granddaughter named after her.
  [HALIMA, person('Yusra', 'Abdi', 37, HOME)],
  [person('Abdi', 'Hassan', 40, HOME), person('Omar', 'Abdi', 38, HOME)],
  [person('Halima', 'Abdi', 64, HOME), person('Halima', 'Abdi', 7, HOME)],
  [HALIMA, person('Yusra', 'Abdi', '1985-07-19', HOME)],
  [HALIMA, person('Yusra Halima', 'Abdi', CHILD, HOME)],
  ['Halima', 'Yusra'].map((name) => person(name, 'Abdi', '1982-01-01', HOME)),
  [HALIMA, person('', 'Abdi', null, HOME)],
  [HALIMA, person('', '', null, { sexCode: '' })],
];

// Each of these is warned of, unless staff have said that the patient is of the same household.
const PERHAPS_RELATIVES = [
  [HALIMA, person('Yusra', 'Abdi', BORN, HOME)],
  [HALIMA, person('Yusra', 'Abdi', '1985-03-01', HOME)],
  [HALIMA, person('Halima', 'Abdi', CHILD, HOME)],
  [person('Daniel', 'Banda', BORN, { ...HOME, ...MALE }), person('Daniela', 'Banda', BORN, HOME)],
  [person('Abdi', 'Hassan', 6, HOME), person('Abdirahman', 'Hassan', 7, HOME)],
  twins('Rami/Said', 'Rani/Said'),
  ['Baby of Sunita', 'Second baby of Sunita'].map((name) => person(name, 'Thapa', NEWBORN, HOME)),
];

// prettier-ignore
const PLACEHOLDERS = [
  'Unknown/Unknown', 'Unknown/-', 'UNKNOWN/Male', 'No/Name', 'John/Doe', 'Inconnu/Inconnu', 'Homme/non identifie',
  'Desconocido/Desconocido', 'N.N./Sin apellido', 'Hajulikani/Hajulikani', 'Bila/Jina', 'অজ্ঞাত/পুরুষ', 'নাম/নেই',
];

describe.each(STORES)('the duplicate check on the %s store', (_, open) => {
  let store;
  const save = (...records) => saveAll(store, records);
  const check = (patient, said) => store.read((repository) => findDuplicates(repository, patient, TODAY, said));

  beforeEach(async () => {
    store = await open();
  });

  test.each(ONE_PERSON)('warns of one person, case %#', async (existing, entered, words) => {
    await save(storedPatient(existing, { createdBy: B.userId }));
    expect((await check(storedPatient(entered))).map(({ reasons }) => describeMatch(english, reasons))).toEqual([
      words,
    ]);
  });

  test.each(TWO_PEOPLE)('is silent about two people, case %#', async (existing, entered) => {
    await save(storedPatient(existing));
    expect(await check(storedPatient(entered))).toEqual([]);
  });

  test.each(PERHAPS_RELATIVES)('is silent about a relative after Same household, case %#', async (existing, text) => {
    await save(storedPatient(existing));
    expect(await check(storedPatient(text))).toHaveLength(1);
    expect(await check(storedPatient(text), { sameHousehold: true })).toEqual([]);
  });

  test('still warns of the patient herself after Same household', async () => {
    const baby = (name) => person(name, 'Abdi', NEWBORN, HOME);
    const [mother, unnamed] = await save(storedPatient(HALIMA), storedPatient(baby('Baby of Halima')));
    const found = async (text) => ids(await check(storedPatient(text), { sameHousehold: true }));
    expect(await found(person('Halimah', 'Abdi', 38, HOME))).toEqual([mother.localId]);
    expect(await found(baby('Yusra'))).toEqual([unnamed.localId]);
  });

  test.each(PLACEHOLDERS)('takes three men named %s, about 40, for three men', async (names) => {
    for (let count = 0; count < 3; count += 1) {
      const man = storedPatient(person(...names.split('/'), 40, { ...HOME, ...MALE }));
      expect(await check(man)).toEqual([]);
      await save(man);
    }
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

  test("warns of the same names, sex and birth date behind a namesake's many visits", async () => {
    const [first, namesake] = await save(storedPatient(HALIMA), storedPatient(HALIMA));
    await save(...Array.from({ length: 20 }, () => storedPatient(HALIMA, { personId: namesake.localId })));
    expect(ids(await check(storedPatient(HALIMA), { notSame: [namesake.localId] }))).toEqual([first.localId]);
  });

  test.each([4, 15])('warns of an ID number that one woman gave on %i unlinked records', async (count) => {
    const spelt = (at) => person(['Halima', 'Halimah', 'Haleema'][at % 3], 'Abdi', 36 + (at % 4), NID);
    const records = await save(...Array.from({ length: count }, (_, at) => storedPatient(spelt(at))));
    const [match] = await check(storedPatient(person('Other', 'Name', 70, NID)));
    expect(ids(records)).toContain(match.localId);
    expect(match.reasons).toEqual(['same_id']);
  });

  test('takes an ID number that many people have given as a stand-in', async () => {
    const withId = (givenName) => storedPatient({ givenName, idDocNumber: 'CAMP-2027' });
    await save(...['Grace', 'Esther', 'Zainab', 'Ruth'].map(withId));
    expect(await check(withId('Sunita'))).toEqual([]);
    // However many visits one of them makes.
    const [first] = await save(withId('Naomi'));
    await save(...Array.from({ length: 8 }, () => ({ ...withId('Naomi'), personId: first.localId })));
    expect(await check(withId('Sunita'))).toEqual([]);
  });

  describe("a person's visits", () => {
    let first;
    const visit = (changes) => storedPatient(HALIMA, { personId: first.localId, ...changes });

    beforeEach(async () => {
      [first] = await save(storedPatient(HALIMA));
    });

    const remove = ({ localId, personId }) =>
      store.write(async ({ links, patients }) => {
        if (personId) await links.keepIfNeeded(localId, personId);
        await patients.remove(localId);
      });

    test('are one match: the one that agrees best, and of equals the newest', async () => {
      const visits = await save(...Array.from({ length: 30 }, visit));
      await save(storedPatient(person('Halimah', 'Abdi', 37), { personId: first.localId }));
      expect(ids(await check(storedPatient(HALIMA)))).toEqual([visits.at(-1).localId]);
    });

    test('never match each other', async () => {
      const [second] = await save(visit(), visit());
      for (const record of [first, second, visit()]) expect(await check(record)).toEqual([]);
    });

    test('are joined through a chain, and through a deleted record', async () => {
      const [second] = await save(visit());
      const [third] = await save(visit({ personId: second.localId }));
      await remove(second);
      expect(ids(await check(storedPatient(HALIMA)))).toEqual([third.localId]);
      for (const record of [first, third]) expect(await check(record)).toEqual([]);
      for (const notSame of ids([first, second, third])) {
        expect(await check(storedPatient(HALIMA), { notSame: [notSame] })).toEqual([]);
      }
    });

    test('match one that staff have just unlinked, though its stored link remains', async () => {
      const [second] = await save(visit());
      await save(visit({ personId: second.localId }));
      expect(ids(await check({ ...second, personId: null }))).toEqual([first.localId]);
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
