import excel from 'exceljs';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { pullMaster } from '@/server/master/read';
import { readChanges } from '@/server/master/readChanges';

import { demoRegistry, ENGINES } from './harness';

const HEADER = ['list', 'code', 'label', 'sortOrder', 'active'];
const shown = (value, numFmt) => ({ value, numFmt });

async function xlsx(sheets, finish = (_workbook) => {}) {
  const workbook = new excel.Workbook();
  for (const [name, rows] of Object.entries<any[][]>(sheets)) {
    const sheet = workbook.addWorksheet(name);
    rows.forEach((cells, row) =>
      cells.forEach((cell, at) => Object.assign(sheet.getCell(row + 1, at + 1), cell?.numFmt ? cell : { value: cell })),
    );
  }
  finish(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

describe.each(ENGINES)('on %s', (engine) => {
  const rows = [HEADER, ['village', '007', 'Río Claro, east', 50, 'yes'], ['payer', 'P', 'বিমা', 9, 'no']];
  const unicodeText = `\uFEFF${rows.map((cells) => cells.join('\t').replace(/Río.*east/, '"$&"')).join('\r\n')}\r\n`;

  test.each([
    ['an xlsx', () => xlsx({ Lists: rows })],
    ['Excel’s "Unicode Text"', () => Buffer.from(unicodeText, 'utf16le')],
  ])('the lists are imported from %s', async (_name, file) => {
    const { db, importMaster } = await demoRegistry(engine);
    await importMaster(await file());
    expect((await pullMaster(db)).items.filter(({ code }) => ['007', 'P'].includes(code))).toMatchObject([
      { listType: 'payer', label: 'বিমা', sortOrder: 9, active: false },
      { listType: 'village', label: 'Río Claro, east', sortOrder: 50, active: true },
    ]);
  });
});

test('cells are read as the office sees them', async () => {
  const file = await xlsx(
    {
      Lists: [
        ['village'],
        [],
        HEADER,
        ['village', shown(7, '000'), { richText: [{ text: 'Río ' }, { text: 'Claro', font: { bold: true } }] }],
        [null, shown(1.1, '0.00'), { text: 'Linked', hyperlink: 'https://example.org' }, shown(1000, '#,##0'), true],
        [],
        ['village', 123456789012345, 1984, { formula: '1-1', result: 0 }, { formula: '1=2', result: false }],
        ['village', { formula: '0.1+0.2', result: 0.1 + 0.2 }, { formula: 'A1', result: 'A & B' }, { formula: '""' }],
      ],
    },
    ({ worksheets: [sheet] }) => ['A1:E1', 'A4:A5'].forEach((range) => sheet.mergeCells(range)),
  );
  expect((await readChanges(file)).changes).toMatchObject([
    { row: 4, list: 'village', code: '007', label: 'Río Claro' },
    { row: 5, list: 'village', code: '1.10', label: 'Linked', sortOrder: 1000, active: true },
    { row: 7, code: '123456789012345', label: '1984', sortOrder: 0, active: false },
    { row: 8, code: '0.3', label: 'A & B', sortOrder: undefined },
  ]);
});

test.each([
  [new Date('2027-03-01'), 'code "2027-03-01" is a date or a time'],
  [1234567890123450, 'code "1234567890123450" is a number that a spreadsheet shortened'],
  [shown(7, '"V"000'), 'code "7" is a number whose format may show it as something else'],
  [{ formula: 'NA()', result: { error: '#N/A' } }, 'code "#N/A" is the error of a formula'],
  [{ formula: 'A1' }, 'code "=A1" is a formula with no result'],
])('a code that may not be what was typed is refused: %j', async (code, cause) => {
  const file = await xlsx({ Lists: [HEADER, [], ['village', code, 'Name']] });
  await expect(readChanges(file)).rejects.toThrow(`Nothing was imported.\nRow 3 of "Lists": ${cause}`);
});

test('each visible sheet with the header is read, and the others are named', async () => {
  const sheets = {
    Notes: [['Ask before changing a code']],
    Sites: [HEADER, ['site', 'S9', 'Ford']],
    Villages: [
      ['Label', 'Code', 'List', 'Added'],
      ['Oak', 'V1', 'village', new Date('2027-01-01')],
    ],
    Old: [HEADER, ['village', 'V1', 'Elm']],
  };
  expect(await readChanges(await xlsx(sheets, (book) => (book.getWorksheet('Old').state = 'hidden')))).toMatchObject({
    changes: [{ label: 'Ford' }, { label: 'Oak' }],
    otherColumns: ['Added'],
    otherSheets: ['Notes', 'Old'],
  });
  await expect(readChanges(await xlsx(sheets))).rejects.toThrow(
    'Row 2 of "Old": village "V1" is also in row 2 of "Villages"',
  );
});

test('a workbook that cannot be read says why', async () => {
  const file = await xlsx({ Notes: [['No lists here']] });
  await expect(readChanges(file)).rejects.toThrow(/no header row .* on any visible sheet/);
  await expect(readChanges(file.subarray(0, 2000))).rejects.toThrow(/can't be read as an xlsx.*Save As/);
  const zipOf = (name) => Buffer.from(zipSync({ [name]: strToU8('<a/>') }, { level: 0 }));
  await expect(readChanges(zipOf('content.xml'))).rejects.toThrow(/can't be read as an xlsx/);

  const huge = zipOf('xl/worksheets/sheet1.xml');
  const unpackedSizeAt = huge.indexOf('PK\x01\x02') + 24;
  huge.writeUInt32LE(2 ** 30, unpackedSizeAt);
  await expect(readChanges(huge)).rejects.toThrow(/over 100 MiB when unpacked/);
});
