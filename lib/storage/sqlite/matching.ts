import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { MatchingRepository } from '../repository/matching';
import type { Database } from './connection';
import { rebuildPatientKeys } from './patientKeys';
import { patients } from './schema/patients';

type CandidateRow = [
  localId: string,
  nameKey: string,
  sexCode: string,
  idKey: string | null,
  bornOn: string | null,
  estimated: number | null,
];

export function sqliteMatching(db: Database): MatchingRepository {
  return {
    rebuild: () => rebuildPatientKeys(db),

    async candidates(siteId, { sexCode, bornOn, nameKeys, bornBetween, idKey }) {
      // Left to choose, SQLite reads the whole site from the birth index, because that one covers the columns.
      const through = (index: string, condition: SQL | undefined): SQL => sql`
        SELECT local_id, name_key, sex_code, id_key, born_on, born_estimated
        FROM patients INDEXED BY ${sql.raw(index)} WHERE site_id = ${siteId} AND ${condition}`;
      const sameSex = eq(patients.sexCode, sexCode);
      const sameName = and(sameSex, inArray(patients.nameKey, nameKeys), between(patients.bornOn, ...bornBetween));
      const searches = [through('patients_by_name', sameName)];
      if (bornOn.length > 0)
        searches.push(through('patients_by_birth', and(sameSex, inArray(patients.bornOn, bornOn))));
      if (idKey) searches.push(through('patients_by_id_key', eq(patients.idKey, idKey)));
      const rows = await db.values<CandidateRow>(sql.join(searches, sql` UNION ALL `));
      return rows.map(([localId, nameKey, sex, id, born, estimated]) => ({
        localId,
        nameKey,
        sexCode: sex,
        idKey: id,
        birth: born === null ? null : { bornOn: born, estimated: estimated === 1 },
      }));
    },
  };
}
