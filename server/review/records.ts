import { inChunks } from '@/utils/inChunks';

import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { pages, selected } from '../patients/export/pages';

const PAGE_ROWS = 250;

/**
 * Every record that isn't withdrawn. They come by `localId`, which never changes, so each comes once without a
 * snapshot. A snapshot that lasted a whole review would hold up an erasure, and the uploads behind it.
 */
export function recordPages<Column extends keyof PatientRow>(
  db: Database,
  columns: readonly Column[],
): AsyncGenerator<Pick<PatientRow, Column | 'localId'>[]> {
  const names: (keyof PatientRow)[] = ['localId', ...columns];
  return pages<Pick<PatientRow, Column | 'localId'>>((last) =>
    selected(db, {})
      .select(names)
      .where('localId', '>', last?.localId ?? '')
      .orderBy('localId')
      .limit(PAGE_ROWS)
      .execute(),
  );
}

export function inPages<Item>(items: Iterable<Item>): Generator<Item[]> {
  return inChunks(items, PAGE_ROWS);
}
