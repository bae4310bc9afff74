import { stringify } from 'csv-stringify/sync';

import { CSV_FOR_SPREADSHEETS, escapeFormula, listText, literalText } from '../../spreadsheet';
import { fromRow } from '../rows';
import type { Column } from './columns';
import { cellOf, type Cell, type ExportRecord } from './records';

/** One item on each line. No page may be empty. */
export async function* asJsonList<Item>(
  pages: AsyncIterable<Item[]>,
  valueOf: (item: Item) => object,
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const page of pages) {
    yield separator + page.map((item) => JSON.stringify(valueOf(item))).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

export function asJson(pages: AsyncIterable<ExportRecord[]>): AsyncGenerator<string> {
  return asJsonList(pages, (record) =>
    'row' in record ? Object.assign(fromRow(record.row), record.additions) : record,
  );
}

function csvCell(cell: Cell, { kind }: Column): Cell {
  if (typeof cell !== 'string') return cell;
  if (kind === 'typed') return literalText(cell);
  return kind === 'listed' ? listText(cell) : escapeFormula(cell);
}

export async function* asCsv(columns: Column[], pages: AsyncIterable<ExportRecord[]>): AsyncGenerator<string> {
  const cells = (record: ExportRecord): Cell[] => columns.map((column) => csvCell(cellOf(record, column.name), column));
  yield stringify([columns.map(({ name }) => name)], CSV_FOR_SPREADSHEETS);
  for await (const page of pages) yield stringify(page.map(cells), { ...CSV_FOR_SPREADSHEETS, bom: false });
}
