import { Writable } from 'node:stream';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { exportPatients } from '@/server/patients/export';
import { receiveBatch } from '@/server/patients/receive';
import { escapeFormula, literalText, unescapeFormula } from '@/server/spreadsheet';

import { exportText } from '../support/server';
import { aPatient, connect, demoRegistry, edited, ENGINES, patients } from './harness';

describe('text in a spreadsheet', () => {
  test.each(['=1+1', '+256700000001', '-', '@SUM(A1)', ' =1', '＝1', '0712345678', '1E5', '3/4', 'MAR-1', 'true'])(
    '%j is marked as text',
    (text) => expect(literalText(text)).toBe(`'${text}`),
  );

  test.each(['Amina', "Ng'etich", 'CM12345678', 'सुनीता'])('%j is left as it is', (text) => {
    expect(literalText(text)).toBe(text);
  });

  test('dropping one leading apostrophe always gives the text back', () => {
    const property = fc.property(fc.stringOf(fc.constantFrom(..."'=-0a \t")), (text) => {
      expect(literalText(text).replace(/^'/, '')).toBe(text);
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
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

    const [row] = parse<Record<string, string>>(await exportText(db, { format: 'csv' }), { bom: true, columns: true });
    expect(row).toMatchObject({
      givenName: 'सुनीता',
      familyName: "'-",
      phone: "'0712345678",
      notes: `'${notes}`,
      payerCode: '',
      dateOfBirth: '1988-03-01',
    });
    const { vitals, ...fields } = (await exportJson())[0]!;
    const { id: _id, ...measured } = vitals;
    expect(Object.keys(row!).sort()).toEqual(Object.keys({ ...fields, ...measured }).sort());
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
