import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { reliableSince } from '../../database/clockReturns';
import type { Database } from '../../database/tables';
import { inSnapshot } from '../../database/transactions';
import { daysIn } from '../../moment';
import type { OnProgress } from '../../onProgress';
import { checkPeriod, isInPeriod, type Period } from '../period';
import { exportColumns } from './columns';
import { countPatients, patientPages, siteWithCode, withdrawnPages, type Selection } from './pages';
import { visitReader, type ExportRecord } from './records';
import { asCsv, asJson } from './text';

export const EXPORT_FORMATS = ['csv', 'json', 'xlsx'] as const;

export interface ExportRequest extends Selection, Period {
  format: (typeof EXPORT_FORMATS)[number];
  onProgress?: OnProgress;
}

async function* pagesOf(trx: Database, request: ExportRequest): AsyncGenerator<ExportRecord[]> {
  const { since, site, onProgress } = request;
  // These come first, so that the last row still has the `storedAt` to continue from.
  if (since !== undefined) yield* withdrawnPages(trx, since, site);

  const dayOf = daysIn(request.timeZone);
  const exported = await visitReader(trx, dayOf);
  const total = onProgress ? await countPatients(trx, request) : 0;
  let read = 0;
  for await (const page of patientPages(trx, request)) {
    const wanted = page.filter((row) => isInPeriod(row, request, dayOf));
    if (wanted.length > 0) yield exported(wanted);
    read += page.length;
    onProgress?.(read, total);
  }
}

/** Streams one snapshot, in the order that the server stored it, so a record corrected meanwhile appears once. */
export function exportPatients(db: Database, request: ExportRequest, output: Writable): Promise<void> {
  return inSnapshot(db, async (trx) => {
    const { format, since, site } = request;
    checkPeriod(request);
    if (site !== undefined) await siteWithCode(trx, site);
    const pages = pagesOf(trx, { ...request, since: since && (await reliableSince(trx, since)) });
    if (format === 'json') return pipeline(asJson(pages), output);
    const columns = await exportColumns(trx);
    if (format === 'csv') return pipeline(asCsv(columns, pages), output);
    // Its library is large, so no other command loads it.
    const { asXlsx } = await import('./xlsx');
    return pipeline(asXlsx(columns, pages), output);
  });
}
