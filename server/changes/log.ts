import { randomBytes } from 'node:crypto';

import type { Database } from '../database/tables';

const MARK_BYTES = 6;
const ROWS_AT_ONCE = 1000;

/**
 * Makes the devices that hold these records ask about them at their next check-in. Call it in the patients' write turn
 * that corrects, links, unlinks or erases them.
 */
export async function noteChanged(trx: Database, localIds: string[]): Promise<void> {
  if (localIds.length === 0) return;
  const last = await trx.selectFrom('recordChanges').selectAll().orderBy('number', 'desc').limit(1).executeTakeFirst();
  const mark = randomBytes(MARK_BYTES).toString('base64url');
  const rows = [...new Set(localIds)].map((localId, place) => ({
    number: (last?.number ?? 0) + 1 + place,
    mark,
    localId,
  }));
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    await trx
      .insertInto('recordChanges')
      .values(rows.slice(start, start + ROWS_AT_ONCE))
      .execute();
  }
}
