import { randomBytes } from 'node:crypto';

import { hintOf, NO_CHANGES, type HintsReply } from '@/lib/domain/wire/changes';
import { inChunks } from '@/utils/inChunks';

import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/tables';
import type { ChangeTables } from '../database/tables/changes';

type Entry = ChangeTables['recordChanges'];

const MARK_BYTES = 6;
const ROWS_AT_ONCE = 1000;

function lastEntry(db: Database): Promise<Entry | undefined> {
  return db.selectFrom('recordChanges').selectAll().orderBy('number', 'desc').limit(1).executeTakeFirst();
}

/**
 * Makes the devices that hold these records ask about them at their next check-in. Call it in the patients' write turn
 * that corrects, links, unlinks or erases them.
 */
export async function noteChanged(trx: Database, localIds: string[]): Promise<void> {
  if (localIds.length === 0) return;
  const first = ((await lastEntry(trx))?.number ?? 0) + 1;
  const mark = randomBytes(MARK_BYTES).toString('base64url');
  const rows = [...new Set(localIds)].map((localId, place) => ({ number: first + place, mark, localId }));
  for (const chunk of inChunks(rows, ROWS_AT_ONCE)) {
    await trx.insertInto('recordChanges').values(chunk).execute();
  }
}

const changedRecords = compiledOnce((db, localIds: string[]) =>
  db.selectFrom('recordChanges').select('localId').distinct().where('localId', 'in', localIds),
);

/** Those of these records that the office has ever changed. */
export async function changedAmong(db: Database, localIds: string[]): Promise<string[]> {
  if (localIds.length === 0) return [];
  return (await changedRecords(db, localIds)).map(({ localId }) => localId);
}

/** A device passes over changes to a record that it has yet to send. So what it sends makes it ask once more. */
export async function noteAgain(trx: Database, localIds: string[]): Promise<void> {
  await noteChanged(trx, await changedAmong(trx, localIds));
}

function cursorAt({ number, mark }: Entry): string {
  return `${number}.${mark}`;
}

export async function lastChange(db: Database): Promise<string> {
  const last = await lastEntry(db);
  return last ? cursorAt(last) : NO_CHANGES;
}

/** Null if the cursor comes from another registry, or from a past that a restore has undone. */
export async function numberAt(db: Database, cursor: string): Promise<number | null> {
  if (cursor === NO_CHANGES) return 0;
  const number = Number(/^\d{1,9}/.exec(cursor)?.[0] ?? 0);
  const entry = await db.selectFrom('recordChanges').selectAll().where('number', '=', number).executeTakeFirst();
  return entry && cursorAt(entry) === cursor ? number : null;
}

export async function hintsAfter(db: Database, cursor: string): Promise<HintsReply> {
  const after = await numberAt(db, cursor);
  if (after === null) return { ...(await hintsAfter(db, NO_CHANGES)), fromStart: true };
  const entries = await db
    .selectFrom('recordChanges')
    .selectAll()
    .where('number', '>', after)
    .orderBy('number')
    .limit(ROWS_AT_ONCE)
    .execute();
  const last = entries.at(-1);
  return {
    // Sorted, or neighbours would show which records the office had linked.
    hints: [...new Set(entries.map(({ localId }) => hintOf(localId)))].sort(),
    cursor: last ? cursorAt(last) : cursor,
    more: entries.length === ROWS_AT_ONCE,
    fromStart: false,
  };
}
