import { PassThrough, Writable } from 'node:stream';

import { parse } from 'csv-parse/sync';
import excel from 'exceljs';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { listUsers } from '@/server/accounts/users';
import { masterCsv } from '@/server/master/read';
import { exportPatients } from '@/server/patients/export';
import { receiveBatch, withdraw } from '@/server/patients/receive';
import { escapeFormula, listText, literalText, unmarkedText } from '@/server/spreadsheet';

import { exportText } from '../support/server';
import { aPatient, connect, demoRegistry, edited, ENGINES, patients, REGISTRAR, setServerTime, store } from './harness';

// No visit here is later than its arrival.
beforeEach(() => setServerTime('2027-04-01T12:00:00Z'));

const csvRows = async (db, request = {}) =>
  parse<Record<string, string>>(await exportText(db, { format: 'csv', ...request }), { bom: true, columns: true });
const jsonRows = async (db, request = {}) => JSON.parse(await exportText(db, { format: 'json', ...request }));

async function xlsxRows(db, request = {}) {
  const file = new PassThrough();
  const [workbook] = await Promise.all([
    new excel.Workbook().xlsx.read(file),
    exportPatients(db, { format: 'xlsx', ...request }, file),
  ]);
  const [header, ...rows] = workbook.worksheets[0]!.getSheetValues().slice(1) as any[];
  const plain = (cell) => cell?.richText?.[0].text ?? cell;
  return rows.map((row) => Object.fromEntries(header.flatMap((name, column) => [[name, plain(row[column])]])));
}

function measured(fields, vitals) {
  const patient = aPatient({ dateOfBirth: null, estimatedAgeYears: null, ...fields });
  return { ...patient, vitals: { id: patient.vitals.id, takenAt: patient.createdAt, ...vitals } };
}

describe('text in a spreadsheet', () => {
  test.each([
    '=1+1',
    '+256700000001',
    '-',
    '@SUM(A1)',
    ' =1',
    '＝1',
    '0712345678',
    '1E5',
    '3/4',
    'MAR-1',
    'Août 5',
    '$5',
    'true',
  ])('%j is marked as text', (text) => expect(literalText(text)).toBe(`'${text}`));

  test.each(['Amina', "Ng'etich", 'CM12345678', 'Ward 5', 'सुनीता'])('%j is left as it is', (text) => {
    expect(literalText(text)).toBe(text);
  });

  test('dropping one leading apostrophe always gives the text back', () => {
    const property = fc.property(fc.stringOf(fc.constantFrom(..."'=-0a \t")), (text) => {
      expect(literalText(text).replace(/^'/, '')).toBe(text);
      for (const mark of [escapeFormula, literalText, listText]) expect(unmarkedText(mark(text))).toBe(text);
    });
    fc.assert(property, { numRuns: 1000 });
  });
});

describe.each(ENGINES)('the export on %s', (engine) => {
  test('with no records it is an empty array, or a header', async () => {
    const { db } = await demoRegistry(engine);
    expect(JSON.parse(await exportText(db, { format: 'json' }))).toEqual([]);
    expect(await exportText(db, { format: 'csv' })).toMatch(/^\uFEFFlocalId,[\w,]+\r\n$/);
  });

  test('CSV holds every field, with other scripts, line breaks and zeros intact and no live formula', async () => {
    const { db, exportPatients: exportJson } = await demoRegistry(engine);
    const notes = '=HYPERLINK("a","b")\nsecond; line';
    const typed = { givenName: 'सुनीता', familyName: '-', phone: '0712345678', notes, payerCode: null };
    await receiveBatch(db, [aPatient({ ...typed, dateOfBirth: '1988-03-01', estimatedAgeYears: null })], 'user');

    const [row] = await csvRows(db);
    expect(row).toMatchObject({
      givenName: 'सुनीता',
      familyName: "'-",
      phone: "'0712345678",
      notes: `'${notes}`,
      payerCode: '',
      dateOfBirth: '1988-03-01',
    });
    const { vitals, ...fields } = (await exportJson())[0]!;
    const { id: _id, ...values } = vitals;
    expect(Object.keys(row!).sort()).toEqual(Object.keys({ ...fields, ...values }).sort());
    expect(Number(row!.temperatureC)).toBe(vitals.temperatureC);
  });

  test('--since goes by arrival, so late uploads and corrections appear; --site narrows it', async () => {
    const { db, exportPatients: exportJson } = await demoRegistry(engine);
    const [untouched, corrected] = [aPatient({ siteId: 'S1' }), aPatient({ siteId: 'S1' })];
    const late = aPatient({
      siteId: 'S2',
      createdAt: '2010-01-01T00:00:00.000Z',
      updatedAt: '2010-01-01T00:00:00.000Z',
    });
    for (const batch of [[untouched, corrected], [late], [untouched, edited(corrected, 99)]]) {
      await receiveBatch(db, batch, 'user');
    }
    const since = (await exportJson()).find(({ localId }) => localId === late.localId)!.storedAt;
    const exported = async (filter: object) => JSON.parse(await exportText(db, { format: 'json', ...filter }));

    expect(await exported({ since })).toMatchObject([late, edited(corrected, 99)]);
    expect(await exported({ site: 'S1' })).toMatchObject([untouched, edited(corrected, 99)]);
    expect(await exported({ since, site: 'S2' })).toMatchObject([late]);
    await expect(exported({ site: 'S9' })).rejects.toThrow('No site has the code "S9"');
  });

  test('the added columns follow the first release’s, and stay where they are', async () => {
    const { db } = await demoRegistry(engine);
    const header = (await exportText(db, { format: 'csv' })).trim().split(',');
    expect(header.slice(31, 51).join(' ')).toBe(
      'storedAt siteLabel sexLabel villageLabel idDocTypeLabel visitTypeLabel programLabel payerLabel ' +
        'createdByEmail uploadedByEmail ageYears ageMonths flags personId estimatedAgeMonths localDay ' +
        'withdrawnAt correctedAt disputed person',
    );
  });

  test('codes get their labels, retired ones too, and staff their e-mails', async () => {
    const { db, importMaster } = await demoRegistry(engine);
    await importMaster('list,code,label,active\nvillage,V12,Old Crossing,no');
    const { id } = (await listUsers(db)).find(({ email }) => email === REGISTRAR)!;
    const personId = aPatient().localId;
    await store(
      db,
      aPatient({ siteId: 'S1', sexCode: 'F', villageCode: 'V12', payerCode: null, createdBy: id, personId }),
    );
    expect(await jsonRows(db)).toMatchObject([
      { siteLabel: 'Riverbend Clinic', sexLabel: 'Female', villageLabel: 'Old Crossing', payerLabel: null },
    ]);
    expect(await csvRows(db)).toMatchObject([{ createdByEmail: REGISTRAR, uploadedByEmail: '', personId }]);
  });

  test('an infant estimated at 1 month is exported as such, and flagged by its months', async () => {
    const { db } = await demoRegistry(engine);
    const createdAt = '2027-03-31T09:00:00.000Z';
    await store(
      db,
      measured({ createdAt, estimatedAgeYears: 0, estimatedAgeMonths: 1 }, { respRate: 55 }),
      measured({ createdAt, estimatedAgeYears: 1, estimatedAgeMonths: 4 }, { respRate: 55, temperatureC: 35 }),
      measured({ createdAt, estimatedAgeYears: 0 }, { respRate: 55 }),
    );
    const expected = [
      { estimatedAgeYears: 0, estimatedAgeMonths: 1, ageYears: 0, ageMonths: 1, flags: null },
      { ageYears: 1, ageMonths: 16, flags: 'temperatureC low; respRate high' },
      { estimatedAgeMonths: null, ageYears: 0, ageMonths: null, flags: 'respRate high' },
    ];
    expect(await jsonRows(db)).toMatchObject(expected);
    expect((await csvRows(db))[0]).toMatchObject({ estimatedAgeMonths: '1', ageMonths: '1', flags: '' });
    expect((await xlsxRows(db))[0]).toMatchObject({ estimatedAgeMonths: 1, ageYears: 0, ageMonths: 1 });
  });

  test('the local day, the age, the flags, --from and --to all go by the time zone', async () => {
    const { db } = await demoRegistry(engine);
    await store(db, measured({ createdAt: '2026-12-31T22:00:00.000Z', dateOfBirth: '2026-11-01' }, { respRate: 55 }));
    expect(await csvRows(db, { timeZone: 'Asia/Jakarta' })).toMatchObject([
      { createdAt: '2026-12-31T22:00:00.000Z', localDay: '2027-01-01', ageMonths: '2', flags: 'respRate high' },
    ]);
    expect(await csvRows(db, { timeZone: 'UTC' })).toMatchObject([
      { localDay: '2026-12-31', ageMonths: '1', flags: '' },
    ]);

    const newYear = { from: '2027-01-01', to: '2027-01-01' };
    expect(await jsonRows(db, { ...newYear, timeZone: 'Asia/Jakarta' })).toHaveLength(1);
    expect(await jsonRows(db, { ...newYear, timeZone: 'UTC' })).toEqual([]);
    expect(await jsonRows(db, { to: '2026-12-31', timeZone: 'Asia/Jakarta' })).toEqual([]);
    await expect(jsonRows(db, { from: '2027-01-02', to: '2027-01-01' })).rejects.toThrow('is after --to');
  });

  test('a visit’s day is the day of its vitals, not the day on which its draft was begun', async () => {
    const { db } = await demoRegistry(engine);
    const begun = { createdAt: '2027-01-06T09:00:00.000Z', dateOfBirth: '2026-11-07' };
    await store(db, measured(begun, { takenAt: '2027-01-07T09:00:00.000Z', respRate: 55 }));
    const on = (day) => jsonRows(db, { from: day, to: day, timeZone: 'UTC' });
    expect(await on('2027-01-06')).toEqual([]);
    expect(await on('2027-01-07')).toMatchObject([{ localDay: '2027-01-07', ageMonths: 2, flags: 'respRate high' }]);
  });

  test('xlsx names the first visit of a chain, as the other formats do', async () => {
    const { db } = await demoRegistry(engine);
    const first = aPatient();
    const second = aPatient({ personId: first.localId });
    await store(db, first, second, aPatient({ personId: second.localId }));
    expect((await xlsxRows(db)).map(({ personId }) => personId)).toEqual([undefined, first.localId, first.localId]);
  });

  test('a batch is exported in the order of registration, even if the phone’s clock went back', async () => {
    const { db } = await demoRegistry(engine);
    const sent = [...patients(130), aPatient({ createdAt: '2010-01-01T00:00:00.000Z' })];
    await store(db, ...sent);
    expect(await jsonRows(db)).toMatchObject(sent);
  });

  test('--since reports a deletion with its IDs and time alone, and the last row still has its storedAt', async () => {
    const { db } = await demoRegistry(engine);
    const [earlier, deleted, kept, neverSent] = [1, 2, 3, 4].map(() => aPatient({ siteId: 'S1' }));
    await store(db, earlier, deleted);
    await withdraw(db, [earlier.localId], 'user');
    const [{ serverId }] = await jsonRows(db);
    await store(db, kept);
    await withdraw(db, [deleted.localId], 'user');
    const since = (await jsonRows(db)).at(-1).storedAt;

    const report = { localId: deleted.localId, serverId, withdrawnAt: expect.stringMatching(/Z$/) };
    expect(await jsonRows(db, { since })).toEqual([report, expect.objectContaining({ ...kept, withdrawnAt: null })]);
    const filled = (row) => Object.fromEntries(Object.entries(row).filter(([, cell]) => cell));
    expect(filled((await csvRows(db, { since }))[0])).toEqual(report);
    expect(filled((await xlsxRows(db, { since }))[0])).toEqual({ ...report, withdrawnAt: expect.any(Date) });

    await withdraw(db, [neverSent.localId], 'user');
    expect(await jsonRows(db, { since, site: 'S2' })).toMatchObject([{ localId: neverSent.localId, serverId: null }]);
    expect(await jsonRows(db)).toMatchObject([kept]);
  });

  test('codes that a spreadsheet would rewrite are text in every export, and the lists import again', async () => {
    const { db, importMaster } = await demoRegistry(engine);
    const codes = ['007', '1.10', '3-12', '12E3', 'MAR1'];
    await importMaster(['list,code,label', ...[...codes, '12'].map((code) => `village,${code},${code}`)].join('\n'));
    await store(db, ...[...codes, '12'].map((villageCode) => aPatient({ villageCode })));

    const marked = [...codes.map((code) => `'${code}`), '12'];
    expect(await csvRows(db)).toMatchObject(marked.map((code) => ({ villageCode: code, villageLabel: code })));
    expect((await xlsxRows(db)).map(({ villageCode }) => villageCode)).toEqual([...codes, '12']);

    const lists = await masterCsv(db);
    for (const code of marked) expect(lists).toContain(`village,${code},${code},`);
    expect((await importMaster(lists)).differences).toEqual([]);
  });

  test('xlsx has real dates and numbers, and text that stays text', async () => {
    const { db } = await demoRegistry(engine);
    const typed = { givenName: '𞤀𞤤𞤢', phone: '0712345678', notes: '=1+1 <b>&\n_x0041_ \uFFFF' };
    const patient = measured({ ...typed, dateOfBirth: '1988-03-01' }, { weightKg: 61.5 });
    await store(db, patient, measured({ dateOfBirth: '1899-12-31' }, { weightKg: 60 }));
    expect(await xlsxRows(db)).toMatchObject([
      { ...typed, dateOfBirth: new Date('1988-03-01'), createdAt: new Date(patient.createdAt), weightKg: 61.5 },
      { dateOfBirth: '1899-12-31' },
    ]);
  });

  test('it streams one snapshot, while uploads go on', async () => {
    const { db, location } = await demoRegistry(engine);
    const sent = patients(2010);
    for (let start = 0; start < sent.length; start += 15) await receiveBatch(db, sent.slice(start, start + 15), 'user');

    const chunks: string[] = [];
    const slowReader = new Writable({
      highWaterMark: 1,
      write(chunk, _encoding, done) {
        chunks.push(String(chunk));
        if (chunks.length !== 2) return done();
        const meanwhile = [edited(sent[0]!, 200), edited(sent.at(-1)!, 200), aPatient()];
        receiveBatch(db, meanwhile, 'user').then(() => done(), done);
      },
    });
    await exportPatients(await connect(location), { format: 'json' }, slowReader);

    const versions = (records: typeof sent) => records.map(({ localId, updatedAt }) => localId + updatedAt).sort();
    expect(versions(JSON.parse(chunks.join('')))).toEqual(versions(sent));
    expect(chunks.length).toBeGreaterThan(20);
  });
});
