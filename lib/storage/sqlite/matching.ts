import { desc, sql, type SQL } from 'drizzle-orm';

import { decisiveKeysOf, matchKeysOf, NEAREST_PER_DECISIVE_KEY, NEAREST_PER_KEY } from '@/lib/domain/matching/identity';

import type { MatchingRepository } from '../repository/matching';
import type { Database } from './connection';
import { each } from './each';
import { identityColumns, toIdentity } from './patientKeys';
import { patients } from './schema/patients';

export function sqliteMatching(db: Database): MatchingRepository {
  return {
    async candidates(identity) {
      const bornOn = identity.birth?.bornOn ?? '';
      const onOneSide = (keys: string[], most: number, side: SQL, order: SQL): SQL => sql`
        SELECT found.seq FROM ${each(keys)} sought CROSS JOIN patients found WHERE found.seq IN (
          SELECT seq FROM match_keys WHERE match_key = sought.value AND born_on ${side} ${bornOn}
          ORDER BY born_on ${order}, seq ${order} LIMIT ${most})`;
      const nearest = (keys: string[], most: number): SQL =>
        sql`${onOneSide(keys, most, sql`<=`, sql`DESC`)} UNION ALL ${onOneSide(keys, most, sql`>`, sql`ASC`)}`;
      const underAnyKey = nearest(matchKeysOf(identity), NEAREST_PER_KEY);
      const underDecisiveKeys = nearest(decisiveKeysOf(identity), NEAREST_PER_DECISIVE_KEY);
      const rows = await db
        .select({ ...identityColumns, localId: patients.localId, siteId: patients.siteId })
        .from(patients)
        .where(sql`seq IN (${underAnyKey} UNION ALL ${underDecisiveKeys})`)
        .orderBy(desc(patients.seq));
      return rows.map(toIdentity);
    },

    async census(traits) {
      const counts = sql`SELECT trait, people FROM ${each(traits)} CROSS JOIN trait_counts ON trait = value`;
      return new Map(await db.values<[string, number]>(counts));
    },
  };
}
