import { timestamp } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import type { MistakeRow } from '../database/tables/mistakes';

export interface OpenMistake extends Pick<MistakeRow, 'id' | 'localId' | 'reportedBy' | 'receivedAt'> {
  text: string;
  /** Null if the registry has no such account. */
  reporterEmail: string | null;
}

/** The reports that the office has yet to settle, oldest first. After a restore, one's record may still be missing. */
export function openMistakes(db: Database): Promise<OpenMistake[]> {
  return db
    .selectFrom('mistakes')
    .leftJoin('users', 'users.id', 'reportedBy')
    .select(['mistakes.id', 'localId', 'text', 'reportedBy', 'email as reporterEmail', 'receivedAt'])
    .where('settledAt', 'is', null)
    .where('text', 'is not', null)
    .orderBy('receivedAt')
    .orderBy('reportedAt')
    .$narrowType<{ text: string }>()
    .execute();
}

/** Settles a record's open reports, and resolves to how many there were. Only other words reopen one, not a resend. */
export async function settleMistakes(trx: Database, localId: string): Promise<number> {
  const { numUpdatedRows } = await trx
    .updateTable('mistakes')
    .set({ settledAt: timestamp(Date.now()) })
    .where('localId', '=', localId)
    .where('settledAt', 'is', null)
    .where('text', 'is not', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
