import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { byField, VITAL_FIELDS, type VitalName } from '@/lib/domain/fields';
import { parseStoredForm } from '@/lib/domain/formText';
import { countFlags, type PatientSummary, type Sequenced } from '@/lib/domain/patient';

import type { Database } from './connection';
import { birthColumns, toBirth } from './patientRows';
import { patients, vitalSigns } from './schema/patients';

const summaryColumns = {
  seq: patients.seq,
  localId: patients.localId,
  givenName: patients.givenName,
  familyName: patients.familyName,
  sexCode: patients.sexCode,
  villageCode: patients.villageCode,
  birth: birthColumns,
  draftText: patients.draftText,
  createdAt: patients.createdAt,
  status: patients.status,
  age: {
    dateOfBirth: patients.dateOfBirth,
    estimatedAgeYears: patients.estimatedAgeYears,
    estimatedAgeMonths: patients.estimatedAgeMonths,
  },
  vitals: {
    // First, since Drizzle tells a missing row by its first column.
    takenAt: vitalSigns.takenAt,
    ...(byField(VITAL_FIELDS, ({ name }) => vitalSigns[name]) as Pick<typeof vitalSigns, VitalName>),
  },
};

/** The list's rows for the `seq` values that `found` selects, newest first. Flags are not stored, so none goes stale. */
export async function selectSummaries(db: Database, found: SQL): Promise<Sequenced<PatientSummary>[]> {
  const rows = await db
    .select(summaryColumns)
    .from(patients)
    .leftJoin(vitalSigns, eq(vitalSigns.patientSeq, patients.seq))
    .where(inArray(patients.seq, sql`(${found})`))
    .orderBy(desc(patients.seq));
  return rows.map(({ age, vitals, birth, draftText, ...rest }) => ({
    ...rest,
    birth: toBirth(birth),
    flagCount: vitals ? countFlags(age, vitals) : 0,
    draftText: draftText === null ? null : parseStoredForm(draftText),
  }));
}
