import { LANGUAGES } from '@/data/languages';
import { LIMITS } from '@/lib/domain/limits';
import { tidyLine, tidyNumeral } from '@/lib/domain/text/tidy';

import type { MasterList } from '../database/tables/master';
import { InputError } from '../inputError';
import { SERVER_LIMITS } from '../limits';
import { unmarkedText } from '../spreadsheet';
import { quoted } from '../terminal';
import { labelColumn, type LabelChanges } from './labels';
import { entryId, listNamed, MASTER_LISTS, type MasterChange, type MasterColumn } from './lists';
import { readTable, type PassedOver, type TableRow } from './readTable';
import { importError, rowNumber, type RowFault } from './rowFaults';

const YES = ['true', 'yes', 'y', '1'];
const NO = ['false', 'no', 'n', '0'];
const HIGHEST_SORT_ORDER = 999_999_999;
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR = /^#(N\/A|REF!|NAME\?|VALUE!|DIV\/0!|NUM!|NULL!)$/;
const NO_LABEL = '-';

function cellText({ cells }: TableRow, column: MasterColumn): string | undefined {
  const cell = cells[column];
  if (typeof cell !== 'object') return cell;
  // These mean the same however a number is shown.
  if (cell.number !== undefined && (column === 'sortOrder' || column === 'active')) return String(cell.number);
  if (cell.doubt) throw new InputError(`${column} ${quoted(cell.text)} ${cell.doubt}`);
  return cell.text;
}

function readText(column: MasterColumn, cell: string | undefined, maxLength: number): string {
  const text = unmarkedText(tidyLine(cell ?? ''));
  if (text === '') throw new InputError(`${column} is empty.`);
  if (text.length > maxLength) throw new InputError(`${column} ${quoted(text)} is over ${maxLength} characters.`);
  if (text.includes('\uFFFD') || FORMULA_ERROR.test(text)) {
    throw new InputError(`${column} ${quoted(text)} was damaged before the file was saved. Type it again.`);
  }
  return text;
}

function readList(cell = ''): MasterList {
  const list = listNamed(tidyLine(cell));
  if (!list) throw new InputError(`list ${quoted(cell)} is not one of ${MASTER_LISTS.join(', ')}.`);
  return list;
}

function readCode(cell: string | undefined): string {
  const code = readText('code', cell, LIMITS.codeLength);
  // A cell that is marked as text keeps its apostrophe, and so doesn't match.
  if (SHORTENED_NUMBER.test(tidyLine(cell ?? ''))) {
    throw new InputError(`code ${quoted(code)} is a number that a spreadsheet shortened. Format the column as text.`);
  }
  return code;
}

/** "1.000" is a thousand in some countries and one in others, so it is refused; "1.0", "1,00" and "1E+00" are not. */
function readSortOrder(cell: string): number {
  const text = tidyNumeral(cell);
  const number = /^[+-]?(\d+([.,]0{1,2})?|\d([.,]\d+)?E[+-]?\d+)$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (!Number.isInteger(number) || Math.abs(number) > HIGHEST_SORT_ORDER) {
    throw new InputError(`sortOrder ${quoted(cell)} must be a whole number of up to 9 digits, with no separators.`);
  }
  return number;
}

function readActive(cell: string): boolean {
  const word = tidyLine(cell).toLowerCase();
  if (![...YES, ...NO].includes(word)) throw new InputError(`active ${quoted(cell)} must be yes or no.`);
  return YES.includes(word);
}

function readLabels(tableRow: TableRow): LabelChanges | undefined {
  let labels: LabelChanges | undefined;
  for (const language of LANGUAGES) {
    const column = labelColumn(language);
    const cell = cellText(tableRow, column);
    if (cell === undefined) continue;
    const label = readText(column, cell, SERVER_LIMITS.labelLength);
    labels = { ...labels, [language]: label === NO_LABEL ? null : label };
  }
  return labels;
}

function readChange(tableRow: TableRow): MasterChange {
  const { sheet, row, stray } = tableRow;
  if (stray !== undefined) {
    const advice = sheet ? 'Give its column one.' : 'If a cell holds the separator, put that cell in quotes.';
    throw new InputError(`${quoted(stray)} is under no heading. ${advice}`);
  }
  const cell = (column: MasterColumn): string | undefined => cellText(tableRow, column);
  const [sortOrder, active, region] = [cell('sortOrder'), cell('active'), cell('region')];
  return {
    sheet,
    row,
    list: readList(cell('list')),
    code: readCode(cell('code')),
    label: readText('label', cell('label'), SERVER_LIMITS.labelLength),
    sortOrder: sortOrder === undefined ? undefined : readSortOrder(sortOrder),
    active: active === undefined ? undefined : readActive(active),
    region: region === undefined ? undefined : readText('region', region, SERVER_LIMITS.labelLength),
    labels: readLabels(tableRow),
  };
}

/** Reads a master file, or refuses it with every row that is at fault. */
export async function readChanges(bytes: Buffer): Promise<{ changes: MasterChange[] } & PassedOver> {
  const { rows, ...passedOver } = await readTable(bytes);
  const changes = new Map<string, MasterChange>();
  const faults: RowFault[] = [];
  for (const tableRow of rows) {
    try {
      const change = readChange(tableRow);
      const key = entryId(change.list, change.code.toLowerCase());
      const earlier = changes.get(key);
      if (earlier)
        throw new InputError(`${change.list} ${quoted(change.code)} is also in row ${rowNumber(earlier)}. Keep one.`);
      changes.set(key, change);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      faults.push({ sheet: tableRow.sheet, row: tableRow.row, cause: error.message });
    }
  }
  if (faults.length > 0) throw importError(faults);
  return { changes: [...changes.values()], ...passedOver };
}
