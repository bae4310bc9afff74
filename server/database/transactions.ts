import { sql } from 'kysely';

import { timestamp, type Timestamp } from '@/lib/domain/time';

import type { Database } from './tables';
import type { Area } from './tables/master';

/**
 * Writers to an area take turns, across processes, by first updating its one row. So they can't deadlock, what they
 * read stays true until they commit, and stamps rise in commit order even if a clock steps back: a reader who asks
 * for everything after the last stamp that it saw misses nothing.
 */
export function inWriteTurn<Result>(
  db: Database,
  area: Area,
  write: (trx: Database, stamp: Timestamp) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const now = Date.now();
    const { lastStampMs } = await trx
      .updateTable('writeLocks')
      .set({ lastStampMs: sql`case when last_stamp_ms < ${now} then ${now} else last_stamp_ms + 1 end` })
      .where('area', '=', area)
      .returning('lastStampMs')
      .executeTakeFirstOrThrow();
    return write(trx, timestamp(Number(lastStampMs)));
  });
}

/** Every query of `read` sees the same moment. SQLite needs no isolation level for that, and ignores it. */
export function inSnapshot<Result>(db: Database, read: (trx: Database) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}
