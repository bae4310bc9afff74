import type { DisabledQuery } from '@/lib/domain/wire/accounts';

import type { Database } from '../database/tables';

/**
 * Answers only a device that has once checked in with a valid token. Its ID is random, and known only to it and the
 * office. Anyone else gets the answer that enabled accounts get.
 */
export async function disabledAmong(db: Database, { deviceId, userIds }: DisabledQuery): Promise<string[]> {
  const device = await db.selectFrom('devices').select('deviceId').where('deviceId', '=', deviceId).executeTakeFirst();
  if (!device || userIds.length === 0) return [];
  const rows = await db.selectFrom('users').select('id').where('id', 'in', userIds).where('enabled', '=', 0).execute();
  return rows.map(({ id }) => id);
}
