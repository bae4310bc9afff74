import { expect, test } from 'vitest';

import { countedVisitOf, tallyOf } from '@/lib/domain/people/tally';
import { DAY, MINUTE } from '@/lib/domain/time/moments';

import { REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { openClinic } from '../support/clinic';
import { storedPatient } from '../support/patients';

const [SIXTH, SEVENTH] = ['2027-01-06', '2027-01-07'];

const workOn = (clinic, day, siteId = null) => clinic.app.records.daysWork(clinic.viewer, { day, siteId });
const table = (lines) => lines.map(({ key, people, visits }) => [key, people, visits]);

/** A later visit, linked to the record `personId`. */
async function returnVisit(clinic, personId, changes = {}) {
  clinic.device.time += MINUTE;
  const record = await clinic.record(await clinic.register({ visitTypeCode: 'EMERGENCY', ...changes }));
  await clinic.app.store.write(({ patients }) => patients.save({ ...record, personId }));
  return record.localId;
}

test('a draft of the 6th with a fever measured on the 7th counts under the 7th, in that day’s age band', async () => {
  const clinic = await openClinic();
  const turnsOneOnThe7th = { birthDay: '7', birthMonth: '1', birthYear: '2026' };
  const localId = await clinic.register({ ...turnsOneOnThe7th, temperatureC: '' }, 'draft');
  expect(await workOn(clinic, SIXTH)).toMatchObject({ drafts: 1 });
  clinic.device.time += DAY;
  await clinic.edit(localId, { temperatureC: '40.1' });

  expect(await workOn(clinic, SIXTH)).toMatchObject({ tally: { people: 0, visits: 0 }, drafts: 0, flagged: [] });
  expect(await workOn(clinic, SEVENTH)).toMatchObject({
    tally: { people: 1, visits: 1, ageBand: [{ key: '1–4' }] },
    flagged: [{ localId }],
  });
  const visitsOn = (day) => clinic.app.records.visitsOn(clinic.viewer, day);
  expect([await visitsOn(SIXTH), await visitsOn(SEVENTH)]).toEqual([0, 1]);
});

test('vitals of the 6th stay under the 6th when their draft is submitted on the 7th', async () => {
  const clinic = await openClinic();
  const localId = await clinic.register({ visitTypeCode: '' }, 'draft');
  clinic.device.time += DAY;
  await clinic.edit(localId, { visitTypeCode: 'NEW' });
  expect([(await workOn(clinic, SIXTH)).tally.visits, (await workOn(clinic, SEVENTH)).tally.visits]).toEqual([1, 0]);
});

test('six people who make eight visits are 6 and 8, and each counts once by sex and age', async () => {
  const clinic = await openClinic();
  const [woman] = await clinic.registerMany(4);
  const boy = await clinic.register({ sexCode: 'M', estimatedAgeYears: '4' });
  await clinic.register({ sexCode: 'M', estimatedAgeYears: '50', programCode: 'MCH' });
  await returnVisit(clinic, woman);
  await returnVisit(clinic, boy, { sexCode: 'M', estimatedAgeYears: '5' });

  const { tally } = await workOn(clinic, SIXTH);
  expect(tally).toMatchObject({ people: 6, visits: 8 });
  // prettier-ignore
  expect([tally.sexCode, tally.ageBand, tally.visitTypeCode, tally.programCode].map(table)).toEqual([
    [['F', 4, 5], ['M', 2, 3]],
    [['5–14', 1, 2], ['15–49', 4, 5], ['50+', 1, 1]],
    [['EMERGENCY', 2, 2], ['NEW', 6, 6]],
    [['MCH', 1, 1], [null, 5, 7]],
  ]);
});

test('visits are one person’s through an earlier day’s record, a deleted one and a colleague’s', async () => {
  const clinic = await openClinic(SECOND_REGISTRAR);
  const colleagues = await returnVisit(clinic, await clinic.register());
  clinic.device.time += DAY;
  await clinic.signIn(REGISTRAR);
  const deleted = await returnVisit(clinic, await returnVisit(clinic, colleagues));
  await returnVisit(clinic, deleted);
  await returnVisit(clinic, (await clinic.record(colleagues)).personId);
  await clinic.app.records.remove(clinic.viewer, deleted);
  expect((await workOn(clinic, SEVENTH)).tally).toMatchObject({ people: 1, visits: 3 });
});

test('a registrar’s tally is her own, a supervisor’s is everyone’s by site, and drafts are only flagged', async () => {
  const clinic = await openClinic(SECOND_REGISTRAR);
  const [first, second] = ['S1', 'S2'];
  clinic.siteId = first;
  const [traveller] = await clinic.registerMany(3);
  await clinic.signIn(REGISTRAR);
  clinic.siteId = second;
  await returnVisit(clinic, traveller);
  const draft = await clinic.register({ spo2Pct: '78' }, 'draft');
  expect((await workOn(clinic, SIXTH)).tally).toMatchObject({ people: 1, visits: 1 });

  await clinic.signIn(SUPERVISOR);
  const all = await workOn(clinic, SIXTH);
  expect(all).toMatchObject({ tally: { people: 3, visits: 4 }, drafts: 1, flagged: [{ localId: draft }] });
  expect(table(all.tally.siteId)).toEqual([
    [first, 3, 3],
    [second, 1, 1],
  ]);
  expect(await workOn(clinic, SIXTH, first)).toMatchObject({
    tally: { people: 3, visits: 3 },
    allSites: all.tally,
    drafts: 0,
    flagged: [],
  });
});

test('the age band goes by the visit’s day in the time zone that is asked for', () => {
  const visit = countedVisitOf(storedPatient({ birthDay: '7', birthMonth: '1', birthYear: '2026' }));
  const bandOn = (day) => tallyOf([visit], new Map(), () => day).ageBand[0].key;
  expect([bandOn(SIXTH), bandOn(SEVENTH)]).toEqual(['<1', '1–4']);
});

test.each([REGISTRAR, SUPERVISOR])('for %s, a day is read from the index of days', async (email) => {
  const clinic = await openClinic(email);
  await clinic.register();
  const statements = [];
  clinic.beforeStatement = (sql) => void statements.push(sql);
  await clinic.app.records.visitsOn(clinic.viewer, SIXTH);
  await workOn(clinic, SIXTH);
  const steps = statements.flatMap((sql) => {
    const unbound = Array.from(sql.matchAll(/\?/g), () => null);
    return clinic.device.database
      .prepare(`EXPLAIN QUERY PLAN ${sql}`)
      .all(unbound)
      .map(({ detail }) => detail);
  });
  expect(steps.filter((step) => step.includes('vital_signs_by_day'))).toHaveLength(2);
  expect(steps.filter((step) => /^SCAN (patients|vital_signs|deleted_links)/.test(step))).toEqual([]);
});
