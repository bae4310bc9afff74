import type { SelectQueryBuilder } from 'kysely';

import type { Timestamp } from '@/lib/domain/time/moments';

import type { Database, Tables } from '../database/tables';
import type { MistakeRow } from '../database/tables/mistakes';

export interface Mistake extends Pick<MistakeRow, 'id' | 'localId' | 'reportedBy' | 'receivedAt'> {
  text: string;
  /** Null if the registry has no such account. */
  reporterEmail: string | null;
}

function oldestFirst(db: Database): SelectQueryBuilder<Tables, 'mistakes', Mistake> {
  return db
    .selectFrom('mistakes')
    .select(['id', 'localId', 'text', 'reportedBy', 'receivedAt'])
    .select((eb) => eb.selectFrom('users').select('email').whereRef('users.id', '=', 'reportedBy').as('reporterEmail'))
    .where('text', 'is not', null)
    .orderBy('receivedAt')
    .orderBy('reportedAt')
    .$narrowType<{ text: string }>();
}

/** The reports that the office has yet to settle, oldest first. After a restore, one's record may still be missing. */
export function openMistakes(db: Database): Promise<Mistake[]> {
  return oldestFirst(db).where('settledAt', 'is', null).execute();
}

export async function mistakesAbout(db: Database, localId: string): Promise<Record<'open' | 'settled', Mistake[]>> {
  const ofRecord = oldestFirst(db).where('localId', '=', localId);
  return {
    open: await ofRecord.where('settledAt', 'is', null).execute(),
    settled: await ofRecord.where('settledAt', 'is not', null).execute(),
  };
}

/** Null opens it again. From a device only other words do, not a resend. */
export async function setMistakeSettled(trx: Database, id: string, settledAt: Timestamp | null): Promise<void> {
  await trx.updateTable('mistakes').set({ settledAt }).where('id', '=', id).execute();
}
