import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import excel, { type CellValue, type Style, type Worksheet } from 'exceljs';

import { InputError } from '../../inputError';
import { xlsxText } from '../../spreadsheet';
import type { CellKind, Column } from './columns';
import { cellOf, type Cell, type ExportRecord } from './records';

/** A sheet's limit, less the header. */
const MOST_RECORDS = 1_048_575;
/** Excel has no dates before 1900, and counts a 29 February in that year. */
const FIRST_DAY = '1900-03-01';

const TEXT: Partial<Style> = { numFmt: '@', alignment: { vertical: 'top' } };
// Set to the right, a number would run into the next column's text.
const CENTRED: Partial<Style> = { alignment: { vertical: 'top', horizontal: 'center' } };
const LOOKS: Record<CellKind, { width: number; style: Partial<Style> }> = {
  id: { width: 38, style: TEXT },
  typed: { width: 24, style: TEXT },
  listed: { width: 22, style: TEXT },
  number: { width: 8, style: CENTRED },
  day: { width: 12, style: { ...CENTRED, numFmt: 'yyyy-mm-dd' } },
  // A spreadsheet's times have no zone, so the cell says which.
  time: { width: 24, style: { ...CENTRED, numFmt: 'yyyy-mm-dd hh:mm:ss "UTC"' } },
};
const FILTER_BUTTON_WIDTH = 5;

function xlsxCell(cell: Cell, { kind }: Column): CellValue {
  if (typeof cell !== 'string') return cell;
  if ((kind === 'day' || kind === 'time') && cell >= FIRST_DAY) return new Date(cell);
  // Only rich text is written as an inline string. Shared strings would all be held in memory.
  return { richText: [{ text: xlsxText(cell) }] };
}

function addRow(sheet: Worksheet, columns: Column[], record: ExportRecord): void {
  const row = sheet.addRow([]);
  columns.forEach((column, index) => {
    const value = cellOf(record, column.name);
    if (value === null) return;
    const cell = row.getCell(index + 1);
    cell.value = xlsxCell(value, column);
    // Left to copy its column's style, each cell has that worked out and remembered afresh.
    cell.style = LOOKS[column.kind].style;
  });
  row.commit();
}

async function fill(file: PassThrough, columns: Column[], pages: AsyncIterable<ExportRecord[]>): Promise<void> {
  // The fastest compression, since the writer never waits for it and what it leaves behind piles up in memory.
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream: file, useStyles: true, zip: { zlib: { level: 1 } } });
  const sheet = workbook.addWorksheet('Patients', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ name, kind }) => ({
    header: name,
    width: Math.max(LOOKS[kind].width, name.length + FILTER_BUTTON_WIDTH),
    style: LOOKS[kind].style,
  }));
  sheet.getRow(1).font = { name: 'Calibri', family: 2, size: 11, bold: true };

  let written = 0;
  for await (const page of pages) {
    written += page.length;
    if (written > MOST_RECORDS) {
      throw new InputError(
        `A sheet holds ${MOST_RECORDS} records. Narrow the export with --from and --to, or use CSV.`,
      );
    }
    for (const record of page) {
      if (file.destroyed) return;
      addRow(sheet, columns, record);
      await (file.writableNeedDrain ? once(file, 'drain') : setImmediate());
    }
  }
  sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: written + 1, column: columns.length } };
  await workbook.commit();
}

export function asXlsx(columns: Column[], pages: AsyncIterable<ExportRecord[]>): Readable {
  const file = new PassThrough();
  fill(file, columns, pages).catch((error: Error) => file.destroy(error));
  return file;
}
