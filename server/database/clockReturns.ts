import { timestamp, type Timestamp } from '@/lib/domain/time/moments';

import { CLOCK_SLACK } from '../limits';
import type { Database } from './tables';

const WITNESSES = 100;

/** Stamps also lie ahead when it is the clock that has been set back. Then the phones' own times lie ahead with them. */
async function clockIsBehind(trx: Database, now: number): Promise<boolean> {
  const latest = await trx
    .selectFrom('patients')
    .select(['updatedAt', 'storedAt'])
    .where('storedAt', '>', timestamp(now))
    .orderBy('storedAt', 'desc')
    .limit(WITNESSES)
    .execute();
  const nearerTheStamp = latest.filter((row) => Date.parse(row.updatedAt) > (now + Date.parse(row.storedAt)) / 2);
  return nearerTheStamp.length > latest.length / 2;
}

/** Besides the keys' marks, these are all the columns that hold a stamp of the patients' area. */
async function stampsAfter(trx: Database, moment: Timestamp): Promise<Timestamp[]> {
  const rows = await trx
    .selectFrom('patients')
    .select('storedAt')
    .where('storedAt', '>', moment)
    .union(trx.selectFrom('supersededPatients').select('storedAt').where('storedAt', '>', moment))
    .union(trx.selectFrom('withdrawals').select('withdrawnAt as storedAt').where('withdrawnAt', '>', moment))
    .execute();
  return rows.map(({ storedAt }) => storedAt).sort();
}

async function restamp(trx: Database, from: Timestamp, to: Timestamp): Promise<void> {
  await trx.updateTable('patients').set({ storedAt: to }).where('storedAt', '=', from).execute();
  await trx.updateTable('supersededPatients').set({ storedAt: to }).where('storedAt', '=', from).execute();
  await trx.updateTable('withdrawals').set({ withdrawnAt: to }).where('withdrawnAt', '=', from).execute();
}

/**
 * If `nextStampMs` is far ahead because the clock ran ahead and has come back, moves every stamp of that time to the
 * present, in the same order, and gives the stamp to go on from. Otherwise null. Call it in the patients' write turn.
 */
export async function undoClockJump(trx: Database, nextStampMs: number): Promise<number | null> {
  const now = Date.now();
  if (nextStampMs <= now + CLOCK_SLACK || (await clockIsBehind(trx, now))) return null;
  const [returnedAt, lastStamp] = [timestamp(now), timestamp(nextStampMs)];
  const ahead = await stampsAfter(trx, returnedAt);
  for (const [place, stamp] of ahead.entries()) await restamp(trx, stamp, timestamp(now + 1 + place));
  for (const table of ['patients', 'supersededPatients'] as const) {
    await trx.updateTable(table).set({ arrivedAt: returnedAt }).where('arrivedAt', '>', returnedAt).execute();
  }
  // Later records would lie before the marks, and an estimated birth has moved with its arrival.
  await trx.deleteFrom('keyMarks').execute();
  await trx
    .insertInto('clockReturns')
    .values({ returnedAt, firstStamp: ahead[0] ?? lastStamp, lastStamp })
    .execute();
  return now + 1 + ahead.length;
}

/** Whoever noted a time while the clock ran ahead has seen nothing since it came back. */
export async function reliableSince(db: Database, since: Timestamp): Promise<Timestamp> {
  const returns = await db
    .selectFrom('clockReturns')
    .selectAll()
    .where('returnedAt', '<', since)
    .orderBy('returnedAt')
    .execute();
  const inFuture = Date.parse(since) > Date.now() + CLOCK_SLACK;
  return (
    returns.find(({ firstStamp, lastStamp }) => inFuture || (since >= firstStamp && since <= lastStamp))?.returnedAt ??
    since
  );
}
