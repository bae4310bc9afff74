import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify/sync';

import { ALL_FIELDS, DETAIL_FIELDS, VITAL_FIELDS, type Field } from '@/lib/domain/fields';
import type { Timestamp } from '@/lib/domain/time';
import { ADDED_FIELDS } from '@/lib/domain/wire/patient';

import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { inSnapshot } from '../database/transactions';
import { InputError } from '../inputError';
import { entryId } from '../master/lists';
import { existingEntryIds } from '../master/read';
import { CSV_FOR_SPREADSHEETS, escapeFormula, literalText } from '../spreadsheet';
import { fromRow } from './rows';

export const EXPORT_FORMATS = ['csv', 'json'] as const;

export interface ExportRequest {
  format: (typeof EXPORT_FORMATS)[number];
  /** Only records stored at or after this. */
  since?: Timestamp;
  site?: string;
}

const PAGE_ROWS = 100;

const CSV_COLUMNS: (keyof PatientRow)[] = [
  'localId',
  'serverId',
  'siteId',
  ...[...DETAIL_FIELDS, ...VITAL_FIELDS].filter((field: Field) => field.everyBackend).map(({ name }) => name),
  'bmi',
  'takenAt',
  'masterVersion',
  'createdBy',
  'createdAt',
  'updatedAt',
  'uploadedBy',
  'storedAt',
  ...ADDED_FIELDS,
];

const TYPED_BY_STAFF = new Set<keyof PatientRow>(
  ALL_FIELDS.filter(({ kind }) => kind !== 'code' && kind !== 'birthDate').map(({ name }) => name),
);

async function* pagesOf(trx: Database, { since = '', site }: ExportRequest): AsyncGenerator<PatientRow[]> {
  const notWithdrawn = trx
    .selectFrom('patients')
    .selectAll()
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('withdrawals').select('localId').whereRef('withdrawals.localId', '=', 'patients.localId'))),
    );
  const wanted = site === undefined ? notWithdrawn : notWithdrawn.where('siteId', '=', site);

  let last: Pick<PatientRow, 'storedAt' | 'localId'> | undefined = { storedAt: since, localId: '' };
  while (last) {
    const { storedAt, localId } = last;
    const page: PatientRow[] = await wanted
      .where(({ eb, refTuple, tuple }) => eb(refTuple('storedAt', 'localId'), '>', tuple(storedAt, localId)))
      .orderBy('storedAt')
      .orderBy('localId')
      .limit(PAGE_ROWS)
      .execute();
    last = page.at(-1);
    if (last) yield page;
  }
}

async function* asJson(pages: AsyncIterable<PatientRow[]>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const page of pages) {
    yield separator + page.map((row) => JSON.stringify(fromRow(row))).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

function csvCells(row: PatientRow): (string | number | null)[] {
  return CSV_COLUMNS.map((column) => {
    const value = row[column];
    if (typeof value !== 'string') return value;
    return TYPED_BY_STAFF.has(column) ? literalText(value) : escapeFormula(value);
  });
}

async function* asCsv(pages: AsyncIterable<PatientRow[]>): AsyncGenerator<string> {
  yield stringify([CSV_COLUMNS], CSV_FOR_SPREADSHEETS);
  for await (const page of pages) yield stringify(page.map(csvCells), { ...CSV_FOR_SPREADSHEETS, bom: false });
}

/** Streams one snapshot, in the order that the server stored it, so a record corrected meanwhile appears once. */
export function exportPatients(db: Database, request: ExportRequest, output: Writable): Promise<void> {
  return inSnapshot(db, async (trx) => {
    const { format, site } = request;
    if (site !== undefined && (await existingEntryIds(trx, [entryId('site', site)])).size === 0) {
      throw new InputError(`No site has the code ${JSON.stringify(site)}. "master export" shows them all.`);
    }
    const pages = pagesOf(trx, request);
    await pipeline(format === 'csv' ? asCsv(pages) : asJson(pages), output);
  });
}
