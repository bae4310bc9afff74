import { and, ne, sql, type SQL } from 'drizzle-orm';

import type { LinkRepository, Sighting } from '../repository/links';
import type { Database } from './connection';
import { each, isAmong } from './each';
import { patients } from './schema/patients';

type Link = [localId: string, personId: string];

/** A record's link in a later table takes the place of its link in an earlier one. */
export const LINK_TABLES = ['patients', 'deleted_links', 'office_links'];

const STEPS_FROM_JOINED = LINK_TABLES.flatMap((table) => [
  `SELECT person_id FROM joined CROSS JOIN ${table} ON local_id = id WHERE person_id IS NOT NULL`,
  `SELECT local_id FROM joined CROSS JOIN ${table} ON person_id = id`,
]).join(' UNION ');

const LINKS_OF_JOINED = LINK_TABLES.map(
  (table) => `SELECT local_id, person_id FROM joined CROSS JOIN ${table} ON local_id = id WHERE person_id IS NOT NULL`,
).join(' UNION ALL ');

export function sqliteLinks(db: Database): LinkRepository {
  const newest = (where: SQL | undefined): Promise<(Sighting & { localId: string })[]> =>
    db
      .select({ localId: patients.localId, createdAt: patients.createdAt, siteId: patients.siteId })
      .from(patients)
      .where(where)
      .orderBy(sql`+seq DESC`)
      .limit(1);

  return {
    around: async (localIds) =>
      new Map(
        await db.values<Link>(sql`
          WITH RECURSIVE joined (id) AS (SELECT value FROM ${each(localIds)} UNION ${sql.raw(STEPS_FROM_JOINED)})
          ${sql.raw(LINKS_OF_JOINED)}`),
      ),

    async lastSighting(localIds) {
      const [row] = await newest(isAmong(patients.localId, localIds));
      return row ? { createdAt: row.createdAt, siteId: row.siteId } : null;
    },

    async lastSubmitted(localIds) {
      const [row] = await newest(and(isAmong(patients.localId, localIds), ne(patients.status, 'draft')));
      return row?.localId ?? null;
    },

    async keepIfNeeded(localId, personId) {
      const linkedTo = [...LINK_TABLES, 'unsaved_forms'].map(
        (table) => sql`EXISTS (SELECT 1 FROM ${sql.raw(table)} WHERE person_id = ${localId})`,
      );
      const kept = await db.values(sql`
        INSERT OR REPLACE INTO deleted_links SELECT ${localId}, ${personId} WHERE ${sql.join(linkedTo, sql` OR `)}
        RETURNING 1`);
      return kept.length > 0;
    },

    ofDeleted: async (localIds) =>
      new Map(
        await db.values<Link>(
          sql`SELECT local_id, person_id FROM ${each(localIds)} CROSS JOIN deleted_links ON local_id = value`,
        ),
      ),
  };
}
