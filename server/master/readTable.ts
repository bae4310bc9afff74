import { CsvError, parse } from 'csv-parse/sync';

import { InputError } from '../inputError';
import { MIB, SERVER_LIMITS } from '../limits';
import { quoted } from '../terminal';
import { listNamed, looseName, MASTER_COLUMNS, REQUIRED_COLUMNS, type MasterColumn } from './lists';
import { importError } from './rowFaults';

/** A non-empty row under the header, numbered as a spreadsheet shows it. */
export interface TableRow {
  row: number;
  cells: Partial<Record<MasterColumn, string>>;
  /** A value under no heading. */
  stray?: string;
}

const HOW_TO_SAVE = 'In the spreadsheet, choose Save As and the type "CSV UTF-8".';
const DELIMITER = /[,;\t]/;
// Each cell costs memory and time, however empty it is.
const MOST_CELLS = 2_000_000;
const MOST_COLUMNS = 1024;
const LINES_SEARCHED_FOR_HEADER = 50;
const LOOKALIKE_HEADINGS: Partial<Record<MasterColumn, RegExp>> = {
  sortOrder: /sort|order/i,
  active: /activ|enabled|disabled|retired|status/i,
  region: /regi[oó]/i,
};

function decode(bytes: Uint8Array): string {
  if (bytes.length > SERVER_LIMITS.importBytes) {
    throw new InputError(`The file is over ${SERVER_LIMITS.importBytes / MIB} MiB. Split it, and import each part.`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`The file is not UTF-8 text. ${HOW_TO_SAVE}`);
  }
}

function refuseTooManyCells(text: string): void {
  const cellEnd = /[,;\t\n]|\r(?!\n)/g;
  for (let cells = 1; cellEnd.test(text); cells += 1) {
    if (cells > MOST_CELLS) {
      throw new InputError(`The file has over ${MOST_CELLS} cells. Delete its empty rows and columns, or split it.`);
    }
  }
}

function isHeader(line: string): boolean {
  const names = line.split(DELIMITER, MOST_COLUMNS).map(looseName);
  return REQUIRED_COLUMNS.every((column) => names.includes(column));
}

/** A title may stand above the header, but an entry there would be lost without a word. */
function refuseEntriesIn(titleLines: string[]): void {
  const faults = titleLines.flatMap((line, index) => {
    const cells = line.split(DELIMITER, MOST_COLUMNS).map(looseName).filter(Boolean);
    const isEntry = cells.length >= REQUIRED_COLUMNS.length && cells.some((cell) => listNamed(cell));
    return isEntry ? [{ row: index + 1, cause: 'this entry is above the header. Move the header to the top.' }] : [];
  });
  if (faults.length > 0) throw importError(faults);
}

function columnNamed(heading: string): MasterColumn | undefined {
  return MASTER_COLUMNS.find((column) => looseName(column) === looseName(heading));
}

/** Other columns are passed over, unless one may be a misspelt "active" or the like: that would change the result. */
function refuseUnclearHeadings(header: string[], row: number): void {
  const faults = MASTER_COLUMNS.flatMap((column) => {
    const count = header.filter((heading) => columnNamed(heading) === column).length;
    if (count > 1) return [{ row, cause: `there are two ${column} columns. Remove one.` }];
    const lookalike = count === 0 && header.find((heading) => LOOKALIKE_HEADINGS[column]?.test(heading));
    if (!lookalike) return [];
    return [{ row, cause: `the column ${quoted(lookalike)} may mean ${column}. Name it ${column}, or remove it.` }];
  });
  if (faults.length > 0) throw importError(faults);
}

function parseRecords(lines: string[], firstRow: number): string[][] {
  const delimiter = DELIMITER.exec(lines[0] ?? '')?.[0];
  try {
    return parse(lines.join('\n'), { delimiter, record_delimiter: '\n', relax_column_count: true, trim: true });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause = 'a quotation mark is out of place. Put the whole cell in quotes, and double any quote inside it.';
    throw importError([{ row: firstRow + Number(error.records), cause }]);
  }
}

/** Finds the table in a CSV file as a spreadsheet saves it, below any title. */
export function readTable(bytes: Uint8Array): { rows: TableRow[]; otherColumns: string[] } {
  const text = decode(bytes);
  refuseTooManyCells(text);
  const lines = text.split(/\r\n?|\n/);
  const headerIndex = lines.slice(0, LINES_SEARCHED_FOR_HEADER).findIndex(isHeader);
  if (headerIndex === -1) {
    throw new InputError(
      `The file has no header row with the columns ${REQUIRED_COLUMNS.join(', ')}, separated by commas, semicolons or tabs. ${HOW_TO_SAVE}`,
    );
  }
  refuseEntriesIn(lines.slice(0, headerIndex));
  const headerRow = headerIndex + 1;
  if (lines.findLastIndex((line) => line !== '') - headerIndex > SERVER_LIMITS.importRows) {
    throw new InputError(`The file has over ${SERVER_LIMITS.importRows} rows. Split it, and import each part.`);
  }

  const [headings = [], ...records] = parseRecords(lines.slice(headerIndex), headerRow);
  const header = headings.slice(0, MOST_COLUMNS);
  refuseUnclearHeadings(header, headerRow);
  const columns = header.map(columnNamed);
  const rows = records.flatMap((record, index) => {
    const tableRow: TableRow = { row: headerRow + 1 + index, cells: {} };
    const filled = record.flatMap((cell, position) => (cell.trim() === '' ? [] : [{ cell, position }]));
    for (const { cell, position } of filled) {
      const column = columns[position];
      if (column) tableRow.cells[column] = cell;
      else if (!header[position]) tableRow.stray ??= cell;
    }
    return filled.length > 0 ? [tableRow] : [];
  });
  return { rows, otherColumns: header.filter((heading) => heading !== '' && !columnNamed(heading)) };
}
