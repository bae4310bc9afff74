import type { Options } from 'csv-stringify';

// A leading apostrophe is matched too, so that "drop one leading apostrophe" always gives the text back.
const FORMULA = /^['\s]*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20]|^['\t\r]/;
// "0712", "1E5", "3/4", "12-MAR" and "TRUE" would all be rewritten on opening.
const NUMBER_OR_DATE = /^[\s.(]*\p{Nd}|^[a-z]{3,9}[ /-]?\d{1,4}$|^(true|false)$/iu;

/** The byte-order mark is what makes Excel read the file as UTF-8. */
export const CSV_FOR_SPREADSHEETS: Options = { bom: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ };

/** Keeps a spreadsheet from running the text as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

/** Also keeps a spreadsheet from turning the text into a number or a date. */
export function literalText(text: string): string {
  return NUMBER_OR_DATE.test(text) ? `'${text}` : escapeFormula(text);
}

/** Undoes `escapeFormula`, and leaves any other leading apostrophe alone. */
export function unescapeFormula(cell: string): string {
  return escapeFormula(cell.slice(1)) === cell ? cell.slice(1) : cell;
}
