import { desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

import { matchKeysOf } from '@/lib/domain/matching/identity';

import { NEAREST_PER_KEY, type MatchingRepository } from '../repository/matching';
import type { Database } from './connection';
import { each } from './each';
import { identityColumns, toIdentity } from './patientKeys';
import { patients } from './schema/patients';

const person = sql<string>`coalesce(${patients.personId}, ${patients.localId})`;

export function sqliteMatching(db: Database): MatchingRepository {
  return {
    async candidates(identity) {
      const bornOn = identity.birth?.bornOn ?? '';
      const nearest = (side: SQL, order: SQL): SQL => sql`
        SELECT found.seq FROM ${each(matchKeysOf(identity))} sought CROSS JOIN patients found WHERE found.seq IN (
          SELECT seq FROM match_keys WHERE match_key = sought.value AND born_on ${side} ${bornOn}
          ORDER BY born_on ${order}, seq ${order} LIMIT ${NEAREST_PER_KEY})`;
      const rows = await db
        .select({ ...identityColumns, localId: patients.localId, siteId: patients.siteId, person })
        .from(patients)
        .where(sql`seq IN (${nearest(sql`<=`, sql`DESC`)} UNION ALL ${nearest(sql`>`, sql`ASC`)})`)
        .orderBy(desc(patients.seq));
      return rows.map(toIdentity);
    },

    async census(traits) {
      const counts = sql`SELECT trait, people FROM ${each(traits)} CROSS JOIN trait_counts ON trait = value`;
      return new Map(await db.values<[string, number]>(counts));
    },

    visitsOf(localIds) {
      const persons = db.select({ person }).from(patients).where(inArray(patients.localId, localIds));
      return db
        .select({ localId: patients.localId, person })
        .from(patients)
        .where(or(inArray(patients.localId, persons), inArray(patients.personId, persons)))
        .orderBy(desc(eq(patients.status, 'draft')), desc(patients.seq));
    },
  };
}
