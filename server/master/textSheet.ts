import { CsvError, parse } from 'csv-parse/sync';

import { InputError } from '../inputError';
import { importError } from './rowFaults';
import { HOW_TO_SAVE, isHeader, MOST_COLUMNS, refuseTooManyRows, ROWS_SEARCHED_FOR_HEADER, type Sheet } from './sheet';

const DELIMITER = /[,;\t]/;
// Each cell costs memory and time, however empty it is.
const MOST_CELLS = 2_000_000;
const ENCODING_BY_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder(ENCODING_BY_MARK[bytes.toString('hex', 0, 2)] ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`The file is not UTF-8 text, "Unicode Text" or an xlsx with no password. ${HOW_TO_SAVE}`);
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

/** CSV or tabbed text, as a spreadsheet saves it. The header says what parts the cells, so without one it has no rows. */
export function textSheet(bytes: Buffer): Sheet {
  const text = decode(bytes);
  refuseTooManyCells(text);
  const lines = text.split(/\r\n?|\n/);
  const top = lines.slice(0, ROWS_SEARCHED_FOR_HEADER).map((line) => line.split(DELIMITER, MOST_COLUMNS));
  const headerIndex = top.findIndex(isHeader);
  if (headerIndex === -1) return { rows: [] };
  refuseTooManyRows(lines.findLastIndex((line) => line !== '') - headerIndex);
  const records = [...top.slice(0, headerIndex), ...parseRecords(lines.slice(headerIndex), headerIndex + 1)];
  return { rows: records.map((cells, index) => ({ row: index + 1, cells })) };
}
