import { sql } from 'kysely';

import { timestamp, type Timestamp } from '@/lib/domain/time/moments';

import { undoClockJump } from './clockReturns';
import { compiledOnce } from './compiledOnce';
import type { Database } from './tables';
import type { Area } from './tables/master';

export async function lastStampMs(db: Database, area: Area): Promise<number> {
  const lock = await db
    .selectFrom('writeLocks')
    .select('lastStampMs')
    .where('area', '=', area)
    .executeTakeFirstOrThrow();
  return Number(lock.lastStampMs);
}

const takeStamp = compiledOnce((db, area: Area, now: number) =>
  db
    .updateTable('writeLocks')
    .set({ lastStampMs: sql`case when last_stamp_ms < ${now} then ${now} else last_stamp_ms + 1 end` })
    .where('area', '=', area)
    .returning('lastStampMs'),
);

/**
 * Writers to an area take turns, across processes, by first updating its one row. So they can't deadlock, what they
 * read stays true until they commit, and stamps rise in commit order even if a clock steps back: a reader who asks
 * for everything after the last stamp that it saw misses nothing.
 *
 * The patients' stamps are also read as times, so they come back with a clock that ran ahead. The lists' stamps never
 * do: a phone keeps the greatest that it has seen.
 */
export function inWriteTurn<Result>(
  db: Database,
  area: Area,
  write: (trx: Database, stamp: Timestamp) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const [lock] = await takeStamp(trx, area, Date.now());
    const next = Number(lock?.lastStampMs);
    const returned = area === 'patients' ? await undoClockJump(trx, next) : null;
    if (returned) await trx.updateTable('writeLocks').set({ lastStampMs: returned }).where('area', '=', area).execute();
    return write(trx, timestamp(returned ?? next));
  });
}

/** Keeps the area's writers out as a turn does, but takes no stamp. */
export function betweenWriteTurns<Result>(
  db: Database,
  area: Area,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('writeLocks')
      .set({ lastStampMs: sql`last_stamp_ms` })
      .where('area', '=', area)
      .execute();
    return work(trx);
  });
}

/** Every query of `read` sees the same moment. SQLite needs no isolation level for that, and ignores it. */
export function inSnapshot<Result>(db: Database, read: (trx: Database) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}
