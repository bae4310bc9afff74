import { eq, sql, type SQL } from 'drizzle-orm';

import type { Sequenced } from '@/lib/domain/people/patient';
import type { Mistake } from '@/lib/domain/queue/mistake';

import type { Announce } from '../change';
import type { MistakeRepository } from '../repository/mistakes';
import type { Database } from './connection';
import { mistakes } from './schema/mistakes';

export const IS_UNSENT_MISTAKE = `status = 'pending' OR typing IS NOT NULL`;

export function sqliteMistakes(db: Database, announce: Announce): MistakeRepository {
  const select = (where: SQL): Promise<Sequenced<Mistake>[]> =>
    db.select().from(mistakes).where(where).orderBy(mistakes.seq);

  return {
    get: async (localId) => (await select(eq(mistakes.localId, localId)))[0] ?? null,
    ofRecord: (patientLocalId) => select(eq(mistakes.patientLocalId, patientLocalId)),
    unsent: () =>
      select(sql.raw(`seq IN (SELECT seq FROM mistakes INDEXED BY mistakes_unsent WHERE ${IS_UNSENT_MISTAKE})`)),
    async put(mistake, options) {
      // A `seq` that was read earlier may be another row's by now.
      const row = { ...mistake, seq: undefined };
      await db.insert(mistakes).values(row).onConflictDoUpdate({ target: mistakes.localId, set: row });
      announce({ topic: 'mistakes' });
      if (options?.erasing) announce({ topic: 'erased' });
    },
    async remove(localId) {
      await db.delete(mistakes).where(eq(mistakes.localId, localId));
      announce({ topic: 'mistakes' });
      announce({ topic: 'erased' });
    },
  };
}
