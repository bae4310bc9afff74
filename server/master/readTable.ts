import { InputError } from '../inputError';
import { MIB, SERVER_LIMITS } from '../limits';
import { quoted } from '../terminal';
import { LABEL_COLUMNS } from './labels';
import { listNamed, looseName, MASTER_COLUMNS, REQUIRED_COLUMNS, type MasterColumn } from './lists';
import { importError, type RowPlace } from './rowFaults';
import {
  HOW_TO_SAVE,
  isHeader,
  MOST_COLUMNS,
  refuseTooManyRows,
  ROWS_SEARCHED_FOR_HEADER,
  textOf,
  type Cell,
  type Sheet,
} from './sheet';
import { textSheet } from './textSheet';

/** A non-empty row under a header. */
export interface TableRow extends RowPlace {
  cells: Partial<Record<MasterColumn, Cell>>;
  /** A value under no heading. */
  stray?: string;
}

/** What a file holds beside its lists. */
export interface PassedOver {
  otherColumns: string[];
  otherSheets: string[];
}

const COLUMNS = [...MASTER_COLUMNS, ...LABEL_COLUMNS];
const LOOKALIKE_HEADINGS: Partial<Record<MasterColumn, RegExp>> = {
  sortOrder: /sort|order/i,
  active: /activ|enabled|disabled|retired|status/i,
  region: /regi[oó]/i,
};
const ZIP_SIGNATURE = '504b0304';

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length > SERVER_LIMITS.importBytes) {
    throw new InputError(`The file is over ${SERVER_LIMITS.importBytes / MIB} MiB. Split it, and import each part.`);
  }
  if (bytes.toString('hex', 0, 4) !== ZIP_SIGNATURE) return [textSheet(bytes)];
  // exceljs is slow to load, and most commands don't need it.
  const { workbookSheets } = await import('./workbookSheets');
  return workbookSheets(bytes);
}

/** A title may stand above the header, but an entry there would be lost without a word. */
function refuseEntriesIn({ name: sheet, rows }: Sheet): void {
  const faults = rows.flatMap(({ row, cells }) => {
    const filled = cells.map((cell) => looseName(textOf(cell))).filter(Boolean);
    const isEntry = filled.length >= REQUIRED_COLUMNS.length && filled.some((cell) => listNamed(cell));
    return isEntry ? [{ sheet, row, cause: 'this entry is above the header. Move the header to the top.' }] : [];
  });
  if (faults.length > 0) throw importError(faults);
}

/** "Label (fr)", and XLSForm's "label::French (fr)", are label_fr. */
function columnNamed(heading: string): MasterColumn | undefined {
  const name = looseName(heading).replace(/^label(?:::[^(]*)?\((\w+)\)$/, 'label$1');
  return COLUMNS.find((column) => looseName(column) === name);
}

/** Other columns are passed over, unless one may be a misspelt "active" or the like: that would change the result. */
function refuseUnclearHeadings(header: string[], place: RowPlace): void {
  const causes = COLUMNS.flatMap((column) => {
    const count = header.filter((heading) => columnNamed(heading) === column).length;
    if (count > 1) return `there are two ${column} columns. Remove one.`;
    const lookalike = count === 0 && header.find((heading) => LOOKALIKE_HEADINGS[column]?.test(heading));
    return lookalike ? `the column ${quoted(lookalike)} may mean ${column}. Name it ${column}, or remove it.` : [];
  });
  if (causes.length > 0) throw importError(causes.map((cause) => ({ ...place, cause })));
}

/** Null if the sheet has no header. */
function tableIn({ name: sheet, rows: all }: Sheet): { rows: TableRow[]; otherColumns: string[] } | null {
  const headerIndex = all.slice(0, ROWS_SEARCHED_FOR_HEADER).findIndex(({ cells }) => isHeader(cells));
  const headerRow = all[headerIndex];
  if (!headerRow) return null;
  refuseEntriesIn({ name: sheet, rows: all.slice(0, headerIndex) });
  const header = headerRow.cells.slice(0, MOST_COLUMNS).map((cell) => textOf(cell).trim());
  refuseUnclearHeadings(header, { sheet, row: headerRow.row });

  const columns = header.map(columnNamed);
  const rows = all.slice(headerIndex + 1).flatMap(({ row, cells }) => {
    const tableRow: TableRow = { sheet, row, cells: {} };
    const filled = cells.flatMap((cell, position) => (textOf(cell).trim() === '' ? [] : [{ cell, position }]));
    for (const { cell, position } of filled) {
      const column = columns[position];
      if (column) tableRow.cells[column] = cell;
      else if (!header[position]) tableRow.stray ??= textOf(cell);
    }
    return filled.length > 0 ? [tableRow] : [];
  });
  return { rows, otherColumns: header.filter((heading) => heading !== '' && !columnNamed(heading)) };
}

/** Finds the table, below any title, in a text file or in each sheet of a workbook. */
export async function readTable(bytes: Buffer): Promise<{ rows: TableRow[] } & PassedOver> {
  const sheets = await readSheets(bytes);
  const tables = sheets.map(tableIn);
  if (!tables.some(Boolean)) {
    const where =
      sheets[0]?.name === undefined
        ? `separated by commas, semicolons or tabs. ${HOW_TO_SAVE}`
        : 'on any visible sheet.';
    throw new InputError(`The file has no header row with the columns ${REQUIRED_COLUMNS.join(', ')}, ${where}`);
  }
  const rows = tables.flatMap((table) => table?.rows ?? []);
  refuseTooManyRows(rows.length);
  return {
    rows,
    otherColumns: [...new Set(tables.flatMap((table) => table?.otherColumns ?? []))],
    otherSheets: sheets.flatMap(({ name = '' }, index) => (tables[index] ? [] : name)),
  };
}
