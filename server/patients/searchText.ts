import { shortId } from '@/lib/domain/people/patient';
import type { DayOf } from '@/lib/domain/people/visitDay';

import type { Database } from '../database/tables';
import { inPages } from '../review/records';
import { exportColumns } from './export/columns';
import { visitReader, type ExportedVisit } from './export/records';
import { asCsv, asJson } from './export/text';
import { visitsAmong } from './find';
import type { Found } from './search';
import { recordTable, shownRecord, WHO } from './shown';

export const FOUND_FORMATS = ['table', 'csv', 'json'] as const;
export type FoundFormat = (typeof FOUND_FORMATS)[number];

type Read = (localIds: string[]) => Promise<ExportedVisit[]>;

const MATCHES = ['exact', 'near'] as const;
/** More would push the best matches off the screen. */
const MOST_SHOWN = { exact: 50, near: 10 };
const HEADINGS = { exact: 'Visits found', near: 'Similar names' };
const TABLE_COLUMNS: typeof WHO = [
  ...WHO,
  { heading: 'Person', column: 'person', of: ({ person }) => shortId(String(person)) },
];

async function* asTable(found: Found, read: Read): AsyncGenerator<string> {
  if (found.exact.length === 0) yield 'No patient matches.\n';
  for (const match of MATCHES.filter((kind) => found[kind].length > 0)) {
    const [count, most] = [found[match].length, MOST_SHOWN[match]];
    const records = (await read(found[match].slice(0, most))).map(shownRecord);
    yield `${HEADINGS[match]}: ${count}\n${recordTable(records, TABLE_COLUMNS)}\n`;
    if (count > most) yield `  ${count - most} more are not shown. Add a word, or write them all with --format csv.\n`;
  }
}

async function* pagesOf(found: Found, read: Read): AsyncGenerator<ExportedVisit[]> {
  for (const match of MATCHES) {
    for (const page of inPages(found[match])) {
      const visits = await read(page);
      if (visits.length > 0) yield visits.map(({ row, additions }) => ({ row, additions: { ...additions, match } }));
    }
  }
}

/** CSV and JSON have the export's rows, each with its kind of `match`. */
export async function* foundText(
  db: Database,
  found: Found,
  format: FoundFormat,
  dayOf: DayOf,
): AsyncGenerator<string> {
  const exported = await visitReader(db, dayOf);
  const read: Read = async (localIds) => {
    const rows = new Map((await visitsAmong(db, localIds)).map((row) => [row.localId, row]));
    return exported(localIds.flatMap((localId) => rows.get(localId) ?? []));
  };
  if (format === 'table') yield* asTable(found, read);
  else if (format === 'json') yield* asJson(pagesOf(found, read));
  else yield* asCsv([{ name: 'match', kind: 'id' }, ...(await exportColumns(db))], pagesOf(found, read));
}
