// Keys are made when a command needs them, for the records stored since the last time. So uploads pay nothing for them.
import { setImmediate } from 'node:timers/promises';

import type { Database } from '../database/tables';
import type { KeyKind } from '../database/tables/keys';
import type { PatientRow, StoredPlace } from '../database/tables/patients';
import { betweenWriteTurns } from '../database/transactions';
import type { OnProgress } from '../onProgress';
import { countPatients, FIRST_PLACE, storedAfter } from '../patients/export/pages';

export interface KeyMaker<Column extends keyof PatientRow, Keys> {
  kind: KeyKind;
  columns: readonly Column[];
  keysOf: (row: Pick<PatientRow, Column | 'localId'>) => Keys;
  /** In place of any that those records have. */
  store: (trx: Database, keys: Keys[]) => Promise<void>;
}

/** Uploads wait while these are written. */
const RECORDS_AT_ONCE = 1000;
const PLACE = ['storedAt', 'placeInBatch', 'localId'] as const;

async function markOf(db: Database, kind: KeyKind): Promise<StoredPlace> {
  return (await db.selectFrom('keyMarks').select(PLACE).where('kind', '=', kind).executeTakeFirst()) ?? FIRST_PLACE;
}

/** Not if one of them has been changed or erased since it was read, or another command has made their keys. */
async function areStillNext(trx: Database, kind: KeyKind, page: StoredPlace[]): Promise<boolean> {
  const next = await storedAfter(trx, await markOf(trx, kind))
    .select(PLACE)
    .limit(page.length)
    .execute();
  return page.every((row, at) => PLACE.every((column) => row[column] === next[at]?.[column]));
}

async function moveMark(trx: Database, kind: KeyKind, { storedAt, placeInBatch, localId }: StoredPlace): Promise<void> {
  await trx.deleteFrom('keyMarks').where('kind', '=', kind).execute();
  await trx.insertInto('keyMarks').values({ kind, storedAt, placeInBatch, localId }).execute();
}

/** A newer version or a correction has a later `storedAt`, so its keys are made again. */
export async function renewKeys<Column extends keyof PatientRow, Keys>(
  db: Database,
  { kind, columns, keysOf, store }: KeyMaker<Column, Keys>,
  onProgress?: OnProgress,
): Promise<void> {
  const total = onProgress ? await countPatients(db, { since: (await markOf(db, kind)).storedAt }) : 0;
  const names: (keyof PatientRow)[] = [...PLACE, ...columns];
  for (let done = 0; ;) {
    const page = await storedAfter(db, await markOf(db, kind))
      .select(names)
      .limit(RECORDS_AT_ONCE)
      .execute();
    const last = page.at(-1);
    if (!last) return;
    const keys = page.map(keysOf);
    const isStored = await betweenWriteTurns(db, 'patients', async (trx) => {
      if (!(await areStillNext(trx, kind, page))) return false;
      await store(trx, keys);
      await moveMark(trx, kind, last);
      return true;
    });
    if (isStored && page.length < RECORDS_AT_ONCE) return;
    if (isStored) onProgress?.(Math.min(total, (done += page.length)), total);
    // Or Ctrl+C would go unheard.
    await setImmediate();
  }
}
