import { sql } from 'kysely';

import type { Timestamp } from '@/lib/domain/time/moments';
import type { WireMasterReply } from '@/lib/domain/wire/master';

import type { Database } from '../database/tables';
import { inSnapshot } from '../database/transactions';
import { onTheWire } from './read';

/** The last entry that a phone was given, and the mark of the lists at that moment. */
interface Cursor {
  mark: string;
  updatedAt: Timestamp;
  id: string;
  /** Whether the entries up to here came with their labels by language. */
  withLabels: boolean;
}

const WITH_LABELS = 'L';

/** Null unless the cursor comes from this registry's own past: not from another's, nor from after a backup. */
async function ownCursor(db: Database, text: string): Promise<Cursor | null> {
  const withLabels = text.startsWith(WITH_LABELS);
  const [mark = '', updatedAt = '', ...id] = text.slice(withLabels ? WITH_LABELS.length : 0).split('_');
  const known = await db.selectFrom('masterMarks').select('mark').where('mark', '=', mark).executeTakeFirst();
  return known ? { mark, updatedAt, id: id.join('_'), withLabels } : null;
}

/** A phone that asks for labels only since its upgrade goes back for those that it passed, and no further. */
async function beforeMissedLabels(db: Database, cursor: Cursor): Promise<Cursor> {
  const first = await db
    .selectFrom('masterEntries')
    .select('updatedAt')
    .where('labels', '!=', '')
    .where('updatedAt', '<=', cursor.updatedAt)
    .orderBy('updatedAt')
    .limit(1)
    .executeTakeFirst();
  return first ? { ...cursor, updatedAt: first.updatedAt, id: '' } : cursor;
}

/**
 * Entries go in the order of their last change. One that changes between two pages moves to the end, so the pages
 * add up to the lists as they stood at the last.
 */
export function pullMasterPage(
  db: Database,
  cursorText: string,
  limit: number,
  withLabels = false,
): Promise<WireMasterReply> {
  return inSnapshot(db, async (trx) => {
    const given = await ownCursor(trx, cursorText);
    const from = given && withLabels && !given.withLabels ? await beforeMissedLabels(trx, given) : given;
    const all = trx.selectFrom('masterEntries');
    const unsent = from ? all.where(sql<boolean>`(updated_at, id) > (${from.updatedAt}, ${from.id})`) : all;
    const entries = await unsent.selectAll().orderBy('updatedAt').orderBy('id').limit(limit).execute();
    const { count } = await unsent.select((eb) => eb.fn.countAll().as('count')).executeTakeFirstOrThrow();
    const { version, mark } = await trx
      .selectFrom('masterMarks')
      .selectAll()
      .orderBy('version', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    const last = entries.at(-1) ?? from;
    const cursor = (withLabels ? WITH_LABELS : '') + [mark, last?.updatedAt, last?.id].join('_');
    return {
      version,
      ...onTheWire(entries, withLabels),
      page: { cursor, remaining: Number(count) - entries.length, fromStart: from === null },
    };
  });
}
