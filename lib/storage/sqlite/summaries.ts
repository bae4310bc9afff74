import { sql, type SQL } from 'drizzle-orm';

import { byField, VITAL_FIELDS, type VitalName } from '@/lib/domain/form/fields';
import { parseStoredForm } from '@/lib/domain/form/formText';
import { countFlags, type PatientSummary, type Sequenced } from '@/lib/domain/people/patient';

import { StoreError } from '../storeError';
import { columnList } from './columnList';
import type { Database, SqlValue } from './connection';
import { toBirth } from './patientRows';
import { patients, vitalSigns } from './schema/patients';

const { seq, localId, givenName, familyName, sexCode, villageCode, siteId, createdBy, createdAt, status } = patients;
const { draftText, bornOn, bornEstimated, dateOfBirth, estimatedAgeYears, estimatedAgeMonths } = patients;

// prettier-ignore
const SHOWN = columnList({
  seq, localId, givenName, familyName, sexCode, villageCode, siteId, createdBy, createdAt, status, draftText,
});
const AGE = columnList({ bornOn, bornEstimated, dateOfBirth, estimatedAgeYears, estimatedAgeMonths });
const READINGS = columnList({
  takenAt: vitalSigns.takenAt,
  ...(byField(VITAL_FIELDS, ({ name }) => vitalSigns[name]) as Pick<typeof vitalSigns, VitalName>),
});
const COLUMNS = sql.raw([SHOWN, AGE, READINGS].flatMap(({ names }) => names).join());

function toSummary(values: SqlValue[]): Sequenced<PatientSummary> {
  const shown = SHOWN.take(values);
  const age = AGE.take(values);
  const readings = READINGS.take(values);
  if (readings.takenAt === null) throw new StoreError('damaged');
  return {
    birth: toBirth(age),
    // Flags are not stored, so none goes stale when the normal bands are edited.
    flagCount: countFlags(age, readings),
    ...shown,
    draftText: shown.draftText === null ? null : parseStoredForm(shown.draftText),
  };
}

/** The list's rows for the `seq` values that `found` selects, newest first. */
export async function selectSummaries(db: Database, found: SQL): Promise<Sequenced<PatientSummary>[]> {
  const rows = await db.values<SqlValue[]>(sql`
    SELECT ${COLUMNS} FROM patients LEFT JOIN vital_signs ON patient_seq = seq
    WHERE seq IN (${found}) ORDER BY seq DESC`);
  return rows.map(toSummary);
}
