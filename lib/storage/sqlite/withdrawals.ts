import { inArray, sql } from 'drizzle-orm';

import type { Announce } from '../change';
import type { WithdrawalRepository } from '../repository/queue';
import type { Database } from './connection';
import { withdrawals } from './schema/queue';

export function sqliteWithdrawals(db: Database, announce: Announce): WithdrawalRepository {
  return {
    async add(localId) {
      await db.insert(withdrawals).values({ localId }).onConflictDoNothing();
      announce({ topic: 'withdrawals' });
    },
    async all() {
      const rows = await db
        .select()
        .from(withdrawals)
        .orderBy(sql`rowid`);
      return rows.map((row) => row.localId);
    },
    async remove(localIds) {
      await db.delete(withdrawals).where(inArray(withdrawals.localId, localIds));
      announce({ topic: 'withdrawals' });
    },
  };
}
