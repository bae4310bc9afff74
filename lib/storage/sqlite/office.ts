import { sql, type SQL } from 'drizzle-orm';

import type { Announce } from '../change';
import type { OfficeRepository } from '../repository/office';
import type { Database } from './connection';
import { each } from './each';
import { LINK_TABLES } from './links';
import { officeLinks, officeSeals } from './schema/office';

/** As a range, so that it uses the column's index. */
function beginsWith(column: string, start: SQL | string): SQL {
  return sql`${sql.raw(column)} BETWEEN ${start} AND ${start} || '~'`;
}

export function sqliteOffice(db: Database, announce: Announce): OfficeRepository {
  /** The first visit may be a draft here, or deleted. If it is another device's, the key stands for it. */
  async function firstVisitId(personKey: string): Promise<string> {
    const known = [
      sql`SELECT local_id FROM patients WHERE ${beginsWith('local_id', personKey)}`,
      ...LINK_TABLES.map(
        (table) => sql`SELECT person_id FROM ${sql.raw(table)} WHERE ${beginsWith('person_id', personKey)}`,
      ),
    ];
    const [found] = await db.values<[string]>(sql`${sql.join(known, sql` UNION ALL `)} LIMIT 1`);
    return found?.[0] ?? personKey;
  }

  async function keepSeal(localId: string, seal: string): Promise<void> {
    await db
      .insert(officeSeals)
      .values({ localId, seal })
      .onConflictDoUpdate({ target: officeSeals.localId, set: { seal } });
  }

  return {
    async hinted(hints) {
      const rows = await db.values<[string, string]>(sql`
        SELECT local_id, vital_signs.id FROM ${each(hints)}
        CROSS JOIN patients ON ${beginsWith('local_id', sql`value`)} CROSS JOIN vital_signs ON patient_seq = seq
        WHERE +status = 'uploaded'`);
      return rows.map(([localId, vitalsId]) => ({ localId, vitalsId }));
    },

    async link(localId, personKey) {
      const personId = await firstVisitId(personKey);
      await db
        .insert(officeLinks)
        .values({ localId, personId })
        .onConflictDoUpdate({ target: officeLinks.localId, set: { personId } });
      announce({ topic: 'records', localIds: [localId] });
    },

    async forgetLinks() {
      const forgotten = await db.delete(officeLinks).returning({ localId: officeLinks.localId });
      if (forgotten.length > 0) announce({ topic: 'records', localIds: forgotten.map(({ localId }) => localId) });
    },

    keepSeal,

    async keepErasure(localId, seal) {
      await keepSeal(localId, seal);
      announce({ topic: 'erasedByOffice', localId });
    },

    sealsOf: async (localIds) =>
      new Map(
        localIds.length === 0
          ? []
          : await db.values<[string, string]>(
              sql`SELECT local_id, seal FROM ${each(localIds)} CROSS JOIN office_seals ON local_id = value`,
            ),
      ),
  };
}
