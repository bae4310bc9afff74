// Holds the office's export and report against the truth.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import type { Office } from './office';
import { birthOf, DAYS, KEPT_VISITS, STAFF, visitNamed, type Visit } from './truth';
import { ERASED, TOTALS } from './truth/totals';

const text = (value?: string) => value || null;
const number = (value?: string) => (value ? Number(value) : null);

function expectedRow(visit: Visit) {
  const { date, years, months } = birthOf(visit);
  const [systolic, diastolic] = visit.bp.split('/');
  return {
    givenName: visit.given,
    familyName: visit.family,
    sexCode: visit.sex,
    dateOfBirth: text(date),
    estimatedAgeYears: number(years),
    estimatedAgeMonths: number(months),
    villageLabel: text(visit.village),
    phone: text(visit.phone),
    idDocTypeCode: text(visit.nationalId && 'NID'),
    idDocNumber: text(visit.nationalId),
    localDay: DAYS[visit.day],
    createdByEmail: STAFF[visit.staff].email,
    siteId: visit.site,
    ageYears: number(visit.age),
    weightKg: number(visit.kg),
    heightCm: number(visit.cm),
    temperatureC: number(visit.celsius),
    systolic: number(systolic),
    diastolic: number(diastolic),
    pulseBpm: number(visit.pulse),
    spo2Pct: number(visit.spo2),
    respRate: number(visit.breaths),
    visitTypeCode: visit.type,
    programCode: text(visit.program),
    payerCode: text(visit.payer),
    flags: text(visit.flags),
    notes: text(visit.notes),
    disputed: null,
  };
}

const COLUMNS = Object.keys(expectedRow(KEPT_VISITS[0]));

/** A line for each visit, and a list for each person, in an order that depends on no ID. */
function byPerson(rows: Record<string, unknown>[]) {
  const people = [...new Set(rows.map(({ person }) => person))];
  const line = (row) => COLUMNS.flatMap((column) => (row[column] === null ? [] : `${column}=${row[column]}`)).join(' ');
  const visitsOf = (person) => rows.filter((row) => row.person === person);
  return people.map((person) => visitsOf(person).map(line).sort()).sort();
}

export async function checkExport(office: Office) {
  const exported = JSON.parse(await office.run('patients export --format json'));
  const expected = KEPT_VISITS.map((visit) => ({ person: visit.person, ...expectedRow(visit) }));
  expect.soft(byPerson(exported.map((row) => ({ ...row, ...row.vitals })))).toEqual(byPerson(expected));
}

export async function checkReport(office: Office) {
  const command = `report --from ${DAYS[1]} --to ${DAYS[2]}`;
  const report = JSON.parse(await office.run(`${command} --format json`));
  const lines = (name: string) => [
    name,
    Object.fromEntries(report[name].map(({ key, people, visits }) => [key ?? 'none', [people, visits]])),
  ];
  expect
    .soft({
      all: [report.people, report.visits],
      flagged: [report.flaggedPeople, report.flagged],
      ...Object.fromEntries(['bySite', 'bySex', 'byAgeBand', 'byVisitType', 'byProgram'].map(lines)),
    })
    .toEqual(TOTALS);
  expect.soft(report).toMatchObject({ openDuplicates: 0, countedOnArrival: 0, phones: [] });
  expect.soft(await office.run(command)).toMatch(new RegExp(`^All patients +${TOTALS.all.join(' +')}$`, 'm'));
}

export function checkErasure({ dataDir }: Office) {
  const bytes = Buffer.concat(readdirSync(dataDir).map((file) => readFileSync(path.join(dataDir, file))));
  const { family, phone, nationalId, notes } = visitNamed(ERASED);
  const kept = KEPT_VISITS[0].family;
  expect.soft([kept, family, phone, nationalId, notes].filter((value) => bytes.includes(value))).toEqual([kept]);
}
