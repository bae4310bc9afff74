import { describe, expect, test } from 'vitest';

import { linkPeople } from '@/server/patients/linkDecisions';
import { reviewPages } from '@/server/review/entries';

import { COLLEAGUE, ENGINES, REGISTRAR, setServerTime, signedIn, startApi } from './harness';
import { reportOf, visitAt } from './visits';

const NAMES = `Amina Okello F, Joseph Mwangi M, Rahim Uddin M, Fatuma Hassan F, Sunita Devi F, Peter Banda M,
  Grace Phiri F, Isatu Kamara F, Kofi Mensah M, Mariam Sesay F, Daniel Otieno M, Lucia Quispe F, Tariq Aziz M,
  Chipo Moyo F, Samuel Tembo M, Nadia Karim F, Moses Kato M, Esi Boateng F, Victor Ramos M`;

const PEOPLE = NAMES.split(',').map((entry, index) => {
  const [givenName, familyName, sexCode] = entry.trim().split(' ');
  const unknown = { estimatedAgeYears: null, phone: null, idDocTypeCode: null, idDocNumber: null };
  return {
    ...unknown,
    givenName,
    familyName,
    sexCode,
    dateOfBirth: `${1950 + 4 * index}-06-${10 + index}`,
    villageCode: `V${index + 1}`,
    siteId: 'S1',
  };
});

describe.each(ENGINES)('a camp with three phones, on %s', (engine) => {
  test('19 people make 24 visits: they count as 22, the pairs are offered, and once linked the report says 19', async () => {
    setServerTime('2027-01-20T17:00Z');
    const { db, url } = await startApi(engine);
    const first = PEOPLE.map((person) => visitAt('2027-01-11T09:00Z', person));
    const again = (index, fields) => visitAt('2027-01-18T09:00Z', { ...PEOPLE[index], ...fields });
    const atAnotherDevice = [again(0, {}), again(1, { givenName: 'Josef' }), again(2, { givenName: 'Rohim' })];
    const linked = [3, 4].map((index) => again(index, { personId: first[index].localId }));
    for (const [device, email] of [REGISTRAR, COLLEAGUE, 'supervisor@example.org'].entries()) {
      const own = first.filter((_, index) => index % 3 === device);
      await (
        await signedIn(url, email)
      ).upload(...own, atAnotherDevice[(device + 1) % 3], ...linked.slice(device, device + 1));
    }
    const january = () => reportOf(db, '2027-01-01', '2027-01-31');
    expect(await january()).toMatchObject({ people: 22, visits: 24, openDuplicates: 3 });

    const offered = [];
    for await (const page of reviewPages(db, {})) offered.push(...page.map(({ localIds }) => localIds));
    expect(offered.sort()).toEqual(atAnotherDevice.map(({ localId }, index) => [first[index].localId, localId]).sort());
    for (const [a, b] of offered) await linkPeople(db, a, b);
    expect(await january()).toMatchObject({ people: 19, visits: 24, openDuplicates: 0 });
  });
});
