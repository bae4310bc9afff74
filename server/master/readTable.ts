import { CsvError, parse } from 'csv-parse/sync';

import { MIB, SERVER_LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { MASTER_COLUMNS, REQUIRED_COLUMNS, type MasterColumn } from './lists';
import { importRefusal, quoted } from './rowFaults';

/** A non-empty row under the header, numbered as a spreadsheet shows it. */
export interface TableRow {
  row: number;
  cells: Partial<Record<MasterColumn, string>>;
  /** A value under no heading. */
  stray?: string;
}

const HOW_TO_SAVE = 'In the spreadsheet, choose Save As and the type "CSV UTF-8".';
const DELIMITER = /[,;\t]/;
const LINES_SEARCHED_FOR_HEADER = 50;

/** "Sort order", "sort_order" and "SORTORDER" are one name. */
export function looseName(text: string): string {
  return text.toLowerCase().replace(/[\s_"-]/g, '');
}

function decode(bytes: Uint8Array): string {
  if (bytes.length > SERVER_LIMITS.importBytes) {
    throw new Refusal(`The file is over ${SERVER_LIMITS.importBytes / MIB} MiB. Split it, and import each part.`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(`The file is not UTF-8 text. ${HOW_TO_SAVE}`);
  }
}

function isHeader(line: string): boolean {
  const names = line.split(DELIMITER).map(looseName);
  return REQUIRED_COLUMNS.every((column) => names.includes(column));
}

function columnsOf(header: string[], row: number): (MasterColumn | undefined)[] {
  const seen = new Set<MasterColumn>();
  return header.map((heading) => {
    if (heading === '') return undefined;
    const column = MASTER_COLUMNS.find((name) => looseName(name) === looseName(heading));
    // Passing over a misspelt "active" would leave retired entries in use.
    if (!column) {
      const cause = `the column ${quoted(heading)} is not one of ${MASTER_COLUMNS.join(', ')}. Rename or remove it.`;
      throw importRefusal([{ row, cause }]);
    }
    if (seen.has(column)) throw importRefusal([{ row, cause: `there are two ${column} columns. Remove one.` }]);
    seen.add(column);
    return column;
  });
}

function parseRecords(lines: string[], firstRow: number): string[][] {
  const delimiter = DELIMITER.exec(lines[0] ?? '')?.[0];
  try {
    return parse(lines.join('\n'), { delimiter, record_delimiter: '\n', relax_column_count: true, trim: true });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause = 'a quotation mark is out of place. Put the whole cell in quotes, and double any quote inside it.';
    throw importRefusal([{ row: firstRow + Number(error.records), cause }]);
  }
}

/** Finds the table in a CSV file as a spreadsheet saves it, below any title. */
export function readTable(bytes: Uint8Array): TableRow[] {
  const lines = decode(bytes).split(/\r\n?|\n/);
  const headerIndex = lines.slice(0, LINES_SEARCHED_FOR_HEADER).findIndex(isHeader);
  if (headerIndex === -1) {
    throw new Refusal(
      `The file has no header row with the columns ${REQUIRED_COLUMNS.join(', ')}, separated by commas, semicolons or tabs. ${HOW_TO_SAVE}`,
    );
  }
  const headerRow = headerIndex + 1;
  if (lines.findLastIndex((line) => line !== '') - headerIndex > SERVER_LIMITS.importRows) {
    throw new Refusal(`The file has over ${SERVER_LIMITS.importRows} rows. Split it, and import each part.`);
  }

  const [header = [], ...records] = parseRecords(lines.slice(headerIndex), headerRow);
  const columns = columnsOf(header, headerRow);
  return records.flatMap((record, index) => {
    const tableRow: TableRow = { row: headerRow + 1 + index, cells: {} };
    const filled = [...record.entries()].filter(([, cell]) => cell.trim() !== '');
    for (const [position, cell] of filled) {
      const column = columns[position];
      if (column) tableRow.cells[column] = cell;
      else tableRow.stray ??= cell;
    }
    return filled.length > 0 ? [tableRow] : [];
  });
}
