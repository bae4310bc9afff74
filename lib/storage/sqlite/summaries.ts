import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { VITAL_NAMES, type Measurements } from '@/lib/domain/form/fields';
import { parseStoredForm } from '@/lib/domain/form/formText';
import { countFlags, type PatientSummary, type Sequenced } from '@/lib/domain/people/patient';

import { StoreError } from '../storeError';
import type { Database, SqlValue } from './connection';
import { toBirth } from './patientRows';
import type { patients } from './schema/patients';

// prettier-ignore
const NAMES = [
  'seq', 'localId', 'givenName', 'familyName', 'sexCode', 'villageCode', 'draftText', 'siteId', 'createdBy',
  'createdAt', 'status', 'bornOn', 'bornEstimated', 'dateOfBirth', 'estimatedAgeYears', 'estimatedAgeMonths', 'takenAt',
  ...VITAL_NAMES,
] as const;
const COLUMNS = sql.raw(NAMES.map(toSnakeCase).join(', '));

type Row = Pick<typeof patients.$inferSelect & Measurements & { takenAt: string | null }, (typeof NAMES)[number]>;

function toSummary(values: SqlValue[]): Sequenced<PatientSummary> {
  const named: Record<string, unknown> = {};
  NAMES.forEach((name, at) => (named[name] = values[at]));
  const row = named as Row;
  const { seq, localId, givenName, familyName, sexCode, villageCode, createdAt, status, bornOn, takenAt } = row;
  if (takenAt === null) throw new StoreError('damaged');
  return {
    seq,
    localId,
    givenName,
    familyName,
    sexCode,
    villageCode,
    siteId: row.siteId,
    createdBy: row.createdBy,
    createdAt,
    status,
    birth: toBirth({ bornOn, estimated: Boolean(row.bornEstimated), months: row.estimatedAgeMonths }),
    // Flags are not stored, so none goes stale when the normal bands are edited.
    flagCount: countFlags(row, { ...row, takenAt }),
    draftText: row.draftText === null ? null : parseStoredForm(row.draftText),
  };
}

/**
 * The list's rows for the `seq` values that `found` selects, newest first. This runs on every keystroke, and Drizzle's
 * own mapping of rows took longer than the search.
 */
export async function selectSummaries(db: Database, found: SQL): Promise<Sequenced<PatientSummary>[]> {
  const rows = await db.values<SqlValue[]>(sql`
    SELECT ${COLUMNS} FROM patients LEFT JOIN vital_signs ON patient_seq = seq
    WHERE seq IN (${found}) ORDER BY seq DESC`);
  return rows.map(toSummary);
}
