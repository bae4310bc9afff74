import { execFileSync } from 'node:child_process';

import { describe, expect, test } from 'vitest';

import { correct } from '@/server/cli/patients/correct';
import { withdraw } from '@/server/patients/receive';

import { exportText } from '../support/server';
import { demoRegistry, edited, ENGINES, setServerTime, store } from './harness';
import { reportOf, visitAt } from './visits';

async function registryWith(engine, records) {
  setServerTime('2027-02-01T10:00Z');
  const registry = await demoRegistry(engine);
  await store(registry.db, ...records);
  const values = async () =>
    (await registry.exportPatients())
      .map(({ storedAt, correctedAt, ...rest }) => rest)
      .sort((a, b) => a.localId.localeCompare(b.localId));
  return { ...registry, values, ids: records.map(({ localId }) => localId.slice(0, 8)) };
}

/** The arguments that a real shell makes of each printed command. */
function commandsIn(output) {
  return [...output.matchAll(/^ {2}npx patient-registry patients correct (.*)$/gm)].map(([, words]) =>
    execFileSync('bash', ['-c', `printf '%s\\0' ${words}`], { encoding: 'utf8' })
      .split('\0')
      .slice(0, -1),
  );
}

const aMorning = (count, fields = {}) =>
  Array.from({ length: count }, (_, minute) => visitAt(`2027-02-01T08:${10 + minute}Z`, fields));

describe.each(ENGINES)('correcting several records, and the day, on %s', (engine) => {
  test('one command moves a whole morning to its site, and one moves it back', async () => {
    const { db, ids, values } = await registryWith(engine, [
      ...aMorning(12, { siteId: 'S1' }),
      ...aMorning(1, { siteId: 'S2' }),
    ]);
    const before = await values();
    const output = await correct(db, [`${ids[0]},`, ids.join('\r\n'), 'site=Hilltop Outreach Camp']);
    expect((await reportOf(db, '2027-02-01')).bySite).toMatchObject([{ key: 'S2', visits: 13 }]);
    expect(output.match(/siteId: "S1" -> "S2"/g)).toHaveLength(12);
    expect(output).toMatch(new RegExp(`${ids[12]}.* has those values already`));

    expect(commandsIn(output)).toHaveLength(1);
    await correct(db, commandsIn(output)[0]);
    expect(await values()).toEqual(before);
  });

  test('a visit that was entered from paper a day late moves to its day, and no resend moves it back', async () => {
    const record = visitAt(
      '2027-02-01T08:00Z',
      { dateOfBirth: '2026-12-01', estimatedAgeYears: null },
      { respRate: 55 },
    );
    const { db, ids } = await registryWith(engine, [record]);
    expect(await correct(db, [...ids, 'day=2027-02-01'], 'UTC')).toContain('has those values already');
    expect(await correct(db, [...ids, 'day=2027-01-31'], 'UTC')).toContain('day: 2027-02-01 -> 2027-01-31');
    await store(db, record, edited(record, 130));

    for (const timeZone of ['UTC', 'Asia/Jakarta', 'America/Lima']) {
      expect(JSON.parse(await exportText(db, { format: 'json', timeZone }))).toMatchObject([
        { localDay: '2027-01-31', ageMonths: 1, flags: null, disputed: null, vitals: { pulseBpm: 130 } },
      ]);
    }
    expect(await reportOf(db, '2027-01-01', '2027-01-31')).toMatchObject({ visits: 1 });
    expect(await reportOf(db, '2027-02-01', '2027-02-28')).toMatchObject({ visits: 0 });
    expect(await correct(db, [...ids, 'localDay=२०२७/1/30'], 'Pacific/Tongatapu')).toContain('-> 2027-01-30');
  });

  test('if one record can’t be corrected, it is named and none is', async () => {
    const adult = { dateOfBirth: '1990-05-05', estimatedAgeYears: null };
    const records = [
      visitAt('2027-02-01T08:00Z', adult, { systolic: 120, diastolic: 70 }),
      visitAt('2027-02-01T08:05Z', { ...adult, dateOfBirth: '2027-01-20' }, { systolic: 120, diastolic: 95 }),
      visitAt('2027-02-01T08:10Z'),
    ];
    const { db, ids, values } = await registryWith(engine, records);
    await withdraw(db, [records[2].localId], 'user');
    const before = await values();
    for (const [words, cause] of [
      [['systolic=90'], `Nothing was changed. In record ${ids[1]}: diastolic`],
      [['day=2027-01-19'], `In record ${ids[1]}: The day of the visit can't be before the date of birth`],
      [[ids[2], 'notes=x'], `${ids[2]} was deleted`],
      [['00000000', 'notes=x'], 'No record has the ID 00000000'],
      [['day=2027-02-02'], 'in the future'],
      [['day=2017-01-31'], 'Check the year'],
      [['day=01/02/2027'], 'year, month and day'],
      [['day='], 'year, month and day'],
      [['day=2027-01-31', 'visitDay=2027-01-30'], 'given twice'],
      [['site', 'S2'], 'and then FIELD=VALUE'],
      [[...Array(999).fill(ids[0]), 'notes=x'], 'at most 1000 IDs'],
    ]) {
      await expect(correct(db, [ids[0], ids[1], ...words], 'UTC'), cause).rejects.toThrow(cause);
    }
    expect(await values()).toEqual(before);
    expect(await db.selectFrom('recordChanges').selectAll().execute()).toEqual([]);
  });

  test('the printed commands give each record its own values back, whatever they were', async () => {
    const estimate = { dateOfBirth: null, estimatedAgeYears: 30 };
    const { db, ids, values, importMaster } = await registryWith(engine, [
      visitAt('2027-02-01T08:00Z', {
        ...estimate,
        familyName: "Ng'etich",
        villageCode: 'V1',
        notes: '$HOME `pwd` "x" \\n!\nসুনীতা\u2028b',
      }),
      visitAt(
        '2000-01-01T00:01Z',
        { ...estimate, familyName: '-', villageCode: null, notes: "'=1+1" },
        { weightKg: 3.4 },
      ),
    ]);
    await importMaster('list,code,label,active\nvillage,V1,Gone,no');
    const before = await values();
    const wrong = [
      'familyName=Wrong',
      'village=V3',
      'notes=',
      'weightKg=85',
      'day=2027-01-30',
      'dateOfBirth=2001-02-03',
      'estimatedAgeYears=',
    ];
    const output = await correct(db, [...ids, ...wrong]);
    expect(await values()).toMatchObject([{ familyName: 'Wrong' }, { familyName: 'Wrong' }]);

    for (const words of commandsIn(output)) await correct(db, words);
    expect(await values()).toEqual(before);
  });
});
