import path from 'node:path';

import excel from 'exceljs';
import { describe, expect, test } from 'vitest';

import { listUsers } from '@/server/accounts/users';
import { noteDeviceContact } from '@/server/devices/contacts';
import { linkPeople } from '@/server/patients/linkDecisions';
import { withdraw } from '@/server/patients/receive';
import { asTable } from '@/server/report/text';
import { asXlsx } from '@/server/report/xlsx';

import { exportText } from '../support/server';
import { bundledCommand, refusal } from './command';
import { demoRegistry, ENGINES, REGISTRAR, scratchFolder, setServerTime, store } from './harness';
import { reportOf, visitAt } from './visits';

const commandFor = bundledCommand();

const USUAL = {
  siteId: 'S1',
  visitTypeCode: 'NEW',
  programCode: null,
  estimatedAgeYears: null,
  idDocTypeCode: null,
  idDocNumber: null,
};
const BABY = { ...USUAL, givenName: 'Zawadi', familyName: 'Okello', sexCode: 'F', dateOfBirth: '2026-01-15' };
const MAN = {
  ...USUAL,
  givenName: 'Rahim',
  familyName: 'Uddin',
  sexCode: 'M',
  dateOfBirth: '1960-03-01',
  phone: '0700000001',
  villageCode: 'V1',
};

const january = (db, request?) => reportOf(db, '2027-01-01', '2027-01-31', request);
const counts = (lines) => lines.map(({ label, people, visits }) => `${label} ${people}/${visits}`);

/** In January, a baby comes twice and turns 1, and a man is registered twice with no link. */
async function aMonth(engine) {
  setServerTime('2027-02-03T09:00Z');
  const registry = await demoRegistry(engine);
  const december = visitAt('2026-12-31T22:00Z', BABY);
  const again = { ...BABY, personId: december.localId, visitTypeCode: 'FOLLOW_UP', programCode: 'MCH' };
  const man = [visitAt('2027-01-12T10:00Z', MAN), visitAt('2027-01-31T23:59:59.999Z', MAN)];
  const deleted = visitAt('2027-01-15T10:00Z');
  await store(
    registry.db,
    december,
    visitAt('2027-01-01T00:00Z', again, { temperatureC: 39, spo2Pct: 88 }),
    visitAt('2027-01-20T10:00Z', { ...again, siteId: 'S2' }, { temperatureC: 38.4 }),
    ...man,
    deleted,
    visitAt('2027-02-01T10:00Z', { siteId: 'S3' }),
  );
  await withdraw(registry.db, [deleted.localId], 'user');
  return { ...registry, man };
}

async function contact(db, time, deviceId, counts = {}) {
  const { id: userId } = (await listUsers(db)).find(({ email }) => email === REGISTRAR);
  setServerTime(time);
  await noteDeviceContact(db, { deviceId, userId, appVersion: '0.3.0', waiting: 0, drafts: 0, ...counts });
}

const rowsOf = (sheet) =>
  sheet
    .getSheetValues()
    .filter(Boolean)
    .map((row) => row.slice(1));

describe.each(ENGINES)('the report on %s', (engine) => {
  test('counts people and visits on each line, under the lists’ labels and in their order', async () => {
    const report = await january((await aMonth(engine)).db);
    expect(report).toMatchObject({ people: 3, visits: 4, flagged: 2, flaggedPeople: 1 });
    expect(counts(report.bySite)).toEqual(['Hilltop Outreach Camp 1/1', 'Riverbend Clinic 3/3']);
    expect(counts(report.bySex)).toEqual(['Female 1/2', 'Male 2/2']);
    expect(counts(report.byAgeBand)).toEqual(['Under 1 0/0', '1–4 1/2', '5–14 0/0', '15–49 0/0', '50 and over 2/2']);
    expect(counts(report.byVisitType)).toEqual(['New visit 2/2', 'Follow-up 1/2']);
    expect(counts(report.byProgram)).toEqual(['Mother and child health 1/2', 'Not given 2/2']);
    expect(asTable(report)).toMatch(/1 January 2027 to 31 January 2027, all sites[^]*All patients +3 +4\n/);
  });

  test('says how many likely duplicates touch its period, and counts one person once they are linked', async () => {
    const { db, man } = await aMonth(engine);
    expect(asTable(await january(db))).toContain('1 likely duplicate is still open');
    expect(await reportOf(db, '2027-02-01')).toMatchObject({ visits: 1, openDuplicates: 0 });
    await linkPeople(db, man[0].localId, man[1].localId);
    expect(await january(db)).toMatchObject({ people: 2, visits: 4, openDuplicates: 0 });
  });

  test('agrees with the export of the same days, zone and site, and refuses what that refuses', async () => {
    const { db } = await aMonth(engine);
    for (const choice of [
      { timeZone: 'Pacific/Kiritimati' },
      { timeZone: 'Pacific/Pago_Pago' },
      { site: 'S2' },
      { from: '1000-01-01', to: '9999-12-31' },
      { from: '2027-01-02', to: '2027-01-02' },
    ]) {
      const request = { from: '2027-01-01', to: '2027-01-31', timeZone: 'UTC', ...choice };
      const rows = JSON.parse(await exportText(db, { format: 'json', ...request }));
      expect(await january(db, request)).toMatchObject({
        people: new Set(rows.map(({ person }) => person)).size,
        visits: rows.length,
        flagged: rows.filter(({ flags }) => flags).length,
      });
    }
    await expect(reportOf(db, '2027-01-02', '2027-01-01')).rejects.toThrow('is after --to');
    await expect(january(db, { site: 'S9' })).rejects.toThrow('No site has the code "S9"');
  });

  test('names the phones that have not been heard from since its period, or hold unsent records', async () => {
    const { db } = await demoRegistry(engine);
    await contact(db, '2027-01-25T08:00Z', 'silent', { drafts: null });
    await contact(db, '2027-02-01T08:00Z', 'done');
    await contact(db, '2027-02-03T07:00Z', 'waiting', { waiting: 14 });
    await contact(db, '2027-02-03T08:00Z', 'drafts', { drafts: 2 });
    await contact(db, '2027-02-03T09:00Z', 'in touch');
    const named = ({ phones }) => phones.map(({ deviceId }) => deviceId);
    expect(named(await january(db))).toEqual(['silent', 'waiting', 'drafts']);
    expect(named(await reportOf(db, '2027-02-01', '2027-02-28'))).toEqual(['silent', 'done', 'waiting', 'drafts']);
    expect(asTable(await reportOf(db, '2027-02-03'))).toContain('The period is not over yet');
    expect(asTable(await january(db))).toContain('unsent records or drafts');
    expect(asTable(await january(db))).toMatch(/3 phones have been silent[^]*silent +2027-01-25 +9 +0 +\? +registrar@/);
  });

  test('as xlsx, has real numbers and labels as text, and nothing of patients or staff', async () => {
    const { db, man, importMaster } = await aMonth(engine);
    await importMaster('list,code,label\nprogram,MCH,=1+1\nsite,S1,Clinic\nsite,S2,Clinic');
    await importMaster(`list,code,label\nvisit_type,NEW,${'Long name '.repeat(10)}`);
    await contact(db, '2027-02-03T09:00Z', 'waiting', { waiting: 14 });
    const { worksheets } = await new excel.Workbook().xlsx.load(await asXlsx(await january(db)));
    const [figures, phones] = worksheets.map(rowsOf);
    expect(figures).toEqual(
      expect.arrayContaining([
        ['All patients', 3, 4],
        ['Clinic (North District)', 3, 3],
        ['=1+1', 1, 2],
      ]),
    );
    const heightOf = (label) =>
      worksheets[0].getRows(1, 50).find((row) => row.getCell(1).text.startsWith(label)).height;
    expect(heightOf('Long name')).toBe(2 * heightOf('Male'));
    expect(phones).toContainEqual(['waiting', new Date('2027-02-03'), 0, 14, 0]);
    for (const secret of ['Zawadi', 'Uddin', man[0].localId.slice(0, 8), REGISTRAR, 'FOLLOW_UP']) {
      expect(JSON.stringify([figures, phones])).not.toContain(secret);
    }
  });

  test('the command prints JSON, and writes the format that a file’s name ends in', async () => {
    const { run } = commandFor((await aMonth(engine)).location);
    const command = ['report', '--from', '2027-01-01', '--to', '2027/1/31', '--time-zone', 'UTC'];
    expect(JSON.parse((await run([...command, '--format', 'json'])).stdout)).toMatchObject({ people: 3, visits: 4 });
    const file = path.join(scratchFolder(), 'january.xlsx');
    expect((await run([...command, '--output', file])).stdout).toContain('1 likely duplicate is still open');
    expect(rowsOf((await new excel.Workbook().xlsx.readFile(file)).worksheets[0])).toContainEqual(['Male', 2, 2]);
    expect(await run([...command, '--output', `${file}.pdf`])).toEqual(refusal('must end in .xlsx'));
  });
});
