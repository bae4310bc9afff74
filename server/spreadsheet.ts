import type { Options } from 'csv-stringify';

// A leading apostrophe is matched too, so that "drop one leading apostrophe" always gives the text back.
const FORMULA = /^['\s]*[=+\-@\uFF1D\uFF0B\uFF0D\uFF20]|^['\t\r]/;
// "0712", "1E5", "$5", "3/4", "12-MAR" and "TRUE" would all be rewritten on opening.
const NUMBER_OR_TRUTH = /^[\s.,(\p{Sc}]*\p{Nd}|^(true|false)$/iu;
// So would "MAR-1" and "Mai 5", by the spreadsheet's language.
const MONTH_FIRST =
  /^(jan|ene|f[eé][bv]|m[aä][rciy]|mei|a[bpv]r|ju[iln]|a[gou][gouû]|se[pt]|o[cku]t|nov|d[eéi][csz])\p{L}{0,6}[ ./-]*\d[\d ,./-]*$/iu;
const PLAIN_WHOLE_NUMBER = /^(0|[1-9]\d{0,8})$/;
// What XML can't hold, and text that looks like xlsx's own escape for it.
const NEEDS_XLSX_ESCAPE = /_(?=x[\da-f]{4}_)|[\r\uFFFE\uFFFF]/gi;

/** The byte-order mark is what makes Excel read the file as UTF-8. */
export const CSV_FOR_SPREADSHEETS: Options = { bom: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ };

/** Keeps a spreadsheet from running the text as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

/** Also keeps a spreadsheet from turning the text into a number or a date. */
export function literalText(text: string): string {
  return NUMBER_OR_TRUTH.test(text) || MONTH_FIRST.test(text) ? `'${text}` : escapeFormula(text);
}

/** For codes and labels. One like 12 needs no mark, since a spreadsheet saves that number as it was. */
export function listText(text: string): string {
  return PLAIN_WHOLE_NUMBER.test(text) ? text : literalText(text);
}

/** Undoes each of the above, and leaves any other leading apostrophe alone. */
export function unmarkedText(cell: string): string {
  return literalText(cell.slice(1)) === cell ? cell.slice(1) : cell;
}

/** Text as an xlsx file must hold it, to be read back the same. */
export function xlsxText(text: string): string {
  return text.replace(
    NEEDS_XLSX_ESCAPE,
    (found) => `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}
