import { InputError } from '../inputError';
import { SERVER_LIMITS } from '../limits';
import { looseName, REQUIRED_COLUMNS } from './lists';

/** A workbook's cell that holds something other than text. */
interface OtherCell {
  text: string;
  number?: number;
  /** Why `text` may not be what the office sees in the cell. */
  doubt?: string;
}

export type Cell = string | OtherCell;

/** Rows are numbered as a spreadsheet shows them. A text file is one sheet with no name. */
export interface Sheet {
  name?: string;
  rows: { row: number; cells: Cell[] }[];
}

export const HOW_TO_SAVE = 'In the spreadsheet, choose Save As and the type "Excel Workbook (.xlsx)" or "CSV UTF-8".';
export const MOST_COLUMNS = 1024;
export const ROWS_SEARCHED_FOR_HEADER = 50;

export function textOf(cell: Cell): string {
  return typeof cell === 'string' ? cell : cell.text;
}

export function isHeader(cells: Cell[]): boolean {
  const names = cells.slice(0, MOST_COLUMNS).map((cell) => looseName(textOf(cell)));
  return REQUIRED_COLUMNS.every((column) => names.includes(column));
}

export function refuseTooManyRows(count: number): void {
  if (count > SERVER_LIMITS.importRows) {
    throw new InputError(`The file has over ${SERVER_LIMITS.importRows} rows. Split it, and import each part.`);
  }
}
