import excel, { type Cell as WorkbookCell, type CellValue, type Workbook, type Worksheet } from 'exceljs';
import { unzipSync } from 'fflate';

import { InputError } from '../inputError';
import { MIB, SERVER_LIMITS } from '../limits';
import { HOW_TO_SAVE, MOST_COLUMNS, type Cell, type Sheet } from './sheet';

// None of these holds a cell's value, and exceljs spells the first out for each cell of a whole column.
const UNREAD_NODES = ['dataValidations', 'drawing', 'hyperlinks', 'picture', 'tableParts'];
const DIGITS_KEPT = 15;
const PLAIN_FORMAT = /^(general|@)$/i;
const ZEROS_FORMAT = /^(0{1,21})(?:\.(0{1,20}))?$/;
const TYPE_AS_TEXT = 'Format the column as text, and type it again.';

function refuseTooLarge(bytes: Buffer): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > SERVER_LIMITS.workbookBytes) {
    throw new InputError(
      `The workbook is over ${SERVER_LIMITS.workbookBytes / MIB} MiB when unpacked. Delete its other sheets, or split it.`,
    );
  }
}

async function load(bytes: Buffer): Promise<Workbook> {
  const workbook = new excel.Workbook();
  // exceljs would make an object for each cell of a named range, which can be a million rows long.
  Object.defineProperty(workbook.definedNames, 'model', { set: () => undefined });
  const unreadable = new InputError(`The file can't be read as an xlsx. ${HOW_TO_SAVE}`);
  try {
    refuseTooLarge(bytes);
    await workbook.xlsx.load(new Uint8Array(bytes).buffer, { ignoreNodes: UNREAD_NODES });
  } catch (error) {
    throw error instanceof InputError ? error : unreadable;
  }
  if (workbook.worksheets.length === 0) throw unreadable;
  return workbook;
}

/** A cell that shows 007 may hold 7, under the format 000. */
function numberCell(stored: number, format = 'General'): Cell {
  const number = Number(stored.toPrecision(DIGITS_KEPT));
  const text = String(number);
  if (Math.abs(number) >= 10 ** DIGITS_KEPT) {
    return { text, number, doubt: `is a number that a spreadsheet shortened. ${TYPE_AS_TEXT}` };
  }
  if (PLAIN_FORMAT.test(format)) return text;
  const [, whole, decimals = ''] = ZEROS_FORMAT.exec(format) ?? [];
  if (whole && number >= 0) return { text: number.toFixed(decimals.length).padStart(format.length, '0'), number };
  const doubt = 'is a number whose format may show it as something else. Type it as text, or save as "CSV UTF-8".';
  return { text, number, doubt };
}

function valueCell(value: CellValue, format: string | undefined): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return numberCell(value, format);
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) {
    return { text: value.toJSON()?.slice(0, 10) ?? '#', doubt: `is a date or a time. ${TYPE_AS_TEXT}` };
  }
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  return {
    text: 'error' in value ? value.error : '#',
    doubt: 'is the error of a formula. Mend it, or type the value.',
  };
}

function cellsOf(worksheet: Worksheet): { row: number; cells: (WorkbookCell | undefined)[] }[] {
  const rows: ReturnType<typeof cellsOf> = [];
  worksheet.eachRow((line, row) => {
    const cells: (WorkbookCell | undefined)[] = [];
    line.eachCell((cell, column) => {
      // A merged cell stands for each of its rows, but only for its first column.
      if (column <= MOST_COLUMNS && cell.master.col === cell.col) cells[column - 1] = cell.master;
    });
    rows.push({ row, cells });
  });
  return rows;
}

/** Each sheet of an xlsx, as the office sees it: a formula is its result, and a hidden sheet has no rows. */
export async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
  const sheets = (await load(bytes)).worksheets.map((sheet) => ({
    name: sheet.name,
    rows: sheet.state === 'visible' ? cellsOf(sheet) : [],
  }));
  // A blank result reads the same as one never worked out, as in a file that a program wrote.
  const calculated = sheets.some(({ rows }) =>
    rows.some(({ cells }) => cells.some((cell) => cell?.result !== undefined)),
  );

  function read(cell: WorkbookCell | undefined): Cell {
    if (cell?.type !== excel.ValueType.Formula) return valueCell(cell?.value, cell?.numFmt);
    if (calculated) return valueCell(cell.result, cell.numFmt);
    return { text: `=${cell.formula}`, doubt: 'is a formula with no result. Put its value in its place.' };
  }

  return sheets.map(({ name, rows }) => ({
    name,
    rows: rows.map(({ row, cells }) => ({ row, cells: Array.from(cells, read) })),
  }));
}
