import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { up as addArrivals } from '@/server/database/migrations/0013_arrivals';
import { daysIn, middleOf } from '@/server/moment';
import { correctPatients } from '@/server/patients/correct';
import { linkPeople } from '@/server/patients/linkDecisions';
import { dismissConcern } from '@/server/review/dismissConcern';
import { reviewPages } from '@/server/review/entries';

import { exportText } from '../support/server';
import { demoRegistry, edited, ENGINES, setServerTime, store } from './harness';
import { reportOf, visitAt } from './visits';

const exported = async (db, request = {}) =>
  JSON.parse(await exportText(db, { format: 'json', timeZone: 'UTC', ...request }));
const days = async (db, request?) => (await exported(db, request)).map(({ localDay }) => localDay);

async function doubtful(db) {
  const localIds = [];
  for await (const page of reviewPages(db, { timeZone: 'UTC' })) {
    localIds.push(...page.filter(({ kind }) => kind === 'doubtful_day').flatMap((entry) => entry.localIds));
  }
  return new Set(localIds);
}

async function registryAt(engine, time) {
  setServerTime(time);
  return (await demoRegistry(engine)).db;
}

test.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'America/Havana'])(
  'the middle of a day is on that day in %s, also when its clocks change',
  (zone) => {
    for (const day of ['2027-01-01', '2027-03-14', '2027-11-07']) expect(daysIn(zone)(middleOf(day, zone))).toBe(day);
  },
);

describe.each(ENGINES)('a visit’s day at the office, on %s', (engine) => {
  test('three records made at 2000-01-01 count on the day that they arrived, and are in review until settled', async () => {
    const db = await registryAt(engine, '2027-01-20T15:00Z');
    const baby = { dateOfBirth: '2026-09-01', estimatedAgeYears: null };
    const records = [1, 2, 3].map((minute) => visitAt(`2000-01-01T00:0${minute}Z`, baby, { respRate: 55 }));
    const [corrected, confirmed, dismissed] = records.map(({ localId }) => localId);
    await store(db, ...records);

    const asOnArrival = { localDay: '2027-01-20', ageMonths: 4, flags: 'respRate high' };
    expect(await exported(db, { from: '2027-01-01', to: '2027-01-31' })).toMatchObject(
      records.map(({ vitals }) => ({ ...asOnArrival, vitals })),
    );
    expect(await reportOf(db, '2027-01-20')).toMatchObject({ visits: 3, flagged: 3, countedOnArrival: 3 });
    expect((await reportOf(db, '2027-01-20')).byAgeBand[0]).toMatchObject({ label: 'Under 1', visits: 3 });
    expect(await reportOf(db, '2000-01-01')).toMatchObject({ visits: 0 });
    expect(await doubtful(db)).toEqual(new Set([corrected, confirmed, dismissed]));

    setServerTime('2027-02-03T09:00Z');
    await correctPatients(db, [corrected], ['day=2027-01-18'], 'UTC');
    await correctPatients(db, [confirmed], ['day=2027-01-20'], 'UTC');
    await dismissConcern(db, dismissed);
    expect(await doubtful(db)).toEqual(new Set());
    expect(await days(db)).toEqual(['2027-01-20', '2027-01-18', '2027-01-20']);

    await correctPatients(db, [corrected], [`takenAt=${records[0].vitals.takenAt}`]);
    expect(await doubtful(db)).toEqual(new Set([corrected]));
    expect(await reportOf(db, '2027-01-20')).toMatchObject({ visits: 3, countedOnArrival: 2 });
  });

  test('a clock that is a day ahead is doubtful, but not a late upload or a clock that gives the right day', async () => {
    const db = await registryAt(engine, '2028-03-10T09:00Z');
    const times = [
      '2028-03-11T08:59Z',
      '2038-01-19T03:14Z',
      '2028-01-15T10:00Z',
      '2027-01-06T10:00Z',
      '2028-03-10T12:00Z',
    ];
    const records = times.map((time) => visitAt(time));
    await store(db, ...records);
    setServerTime('2028-04-01T09:00Z');
    expect(await days(db)).toEqual(['2028-03-10', '2028-03-10', '2028-01-15', '2027-01-06', '2028-03-10']);
    expect(await doubtful(db)).toEqual(new Set([records[0].localId, records[1].localId]));
  });

  test('no resend, edit, correction or link moves the day of arrival', async () => {
    const db = await registryAt(engine, '2027-01-31T22:00Z');
    const [earlier, record] = [visitAt('2026-12-01T10:00Z'), visitAt('2000-01-01T00:01Z')];
    await store(db, earlier, record);
    setServerTime('2027-03-03T09:00Z');
    await store(db, record, edited(record, 80));
    await correctPatients(db, [record.localId], ['notes=Checked']);
    await store(db, edited(record, 82, 2));
    await linkPeople(db, earlier.localId, record.localId);
    expect(await days(db, { from: '2027-01-01' })).toEqual(['2027-01-31']);
    expect(await days(db, { from: '2027-01-01', timeZone: 'Africa/Kampala' })).toEqual(['2027-02-01']);
  });

  test('a server clock that was set back casts no doubt, and one that ran ahead leaves no visit in the future', async () => {
    const db = await registryAt(engine, '2027-01-10T09:00Z');
    await store(db, visitAt('2027-01-10T08:00Z'));
    setServerTime('2000-01-01T00:00Z');
    await store(db, visitAt('2027-01-12T08:00Z'));
    expect(await doubtful(db)).toEqual(new Set());
    setServerTime('2037-01-13T09:00Z');
    await store(db, visitAt('2000-01-01T00:01Z'));
    setServerTime('2027-01-14T09:00Z');
    await store(db, visitAt('2027-01-14T08:00Z'));
    expect(await days(db)).toEqual(['2027-01-10', '2027-01-12', '2027-01-14', '2027-01-14']);
  });

  test('a record that a release stored arrived with its oldest version', async () => {
    const db = await registryAt(engine, '2027-01-20T15:00Z');
    const [untouched, changed] = [visitAt('2000-01-01T00:01Z'), visitAt('2000-01-01T00:02Z')];
    await store(db, untouched, changed);
    setServerTime('2027-02-03T09:00Z');
    await store(db, edited(changed, 80));
    await correctPatients(db, [changed.localId], ['notes=Checked']);
    const toReleasedShape = [
      ...['patients_by_vitals_time', 'patients_by_first_arrival', 'superseded_patients_by_record'].map(
        (index) => `drop index ${index}`,
      ),
      ...['patients', 'superseded_patients'].map((table) => `alter table ${table} drop column arrived_at`),
    ];
    for (const statement of toReleasedShape) await sql.raw(statement).execute(db);

    await addArrivals(db);
    expect(await days(db)).toEqual(['2027-01-20', '2027-01-20']);
    expect(await doubtful(db)).toEqual(new Set([untouched.localId, changed.localId]));
  });
});
