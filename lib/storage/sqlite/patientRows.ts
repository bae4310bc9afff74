import { asc, eq, sql, type SQL } from 'drizzle-orm';

import { byField, DETAIL_FIELDS, type DetailName } from '@/lib/domain/form/fields';
import { formTextOf, parseStoredForm } from '@/lib/domain/form/formText';
import type { Birth } from '@/lib/domain/people/age';
import { parseOrigins } from '@/lib/domain/people/origins';
import type { Patient, Sequenced } from '@/lib/domain/people/patient';

import { StoreError } from '../storeError';
import type { Database } from './connection';
import { patients, vitalSigns } from './schema/patients';

const birthColumns = {
  bornOn: patients.bornOn,
  estimated: patients.bornEstimated,
  months: patients.estimatedAgeMonths,
};

export function toBirth(
  row: { bornOn: string | null; estimated: boolean | null; months: number | null } | null,
): Birth | null {
  if (!row?.bornOn) return null;
  return { bornOn: row.bornOn, estimated: row.estimated === true, ...(row.months !== null && { inMonths: true }) };
}

export const uploadColumns = {
  status: patients.status,
  attemptCount: patients.attemptCount,
  lastError: patients.lastError,
  retryAt: patients.retryAt,
  graceEndsAt: patients.graceEndsAt,
  claim: patients.claim,
  everClaimed: patients.everClaimed,
  serverId: patients.serverId,
  uploadedAt: patients.uploadedAt,
};

/** Of `patients` left-joined to `vital_signs`. Zero bytes are what a dead page leaves in long notes. */
export const IS_BROKEN = `(
  patient_seq IS NULL OR instr(CAST(notes AS BLOB), X'00') OR NOT json_valid(coalesce(draft_text, 0)))`;

const patientColumns = {
  broken: sql.raw(IS_BROKEN),
  seq: patients.seq,
  localId: patients.localId,
  siteId: patients.siteId,
  personId: patients.personId,
  origins: patients.origins,
  details: byField(DETAIL_FIELDS, ({ name }) => patients[name]) as Pick<typeof patients, DetailName>,
  vitals: vitalSigns,
  birth: birthColumns,
  ageEnteredOn: patients.ageEnteredOn,
  draftText: patients.draftText,
  masterVersion: patients.masterVersion,
  createdBy: patients.createdBy,
  createdAt: patients.createdAt,
  updatedAt: patients.updatedAt,
  upload: uploadColumns,
};

/** Whole records, oldest first. A broken one fails the job, so that the store repairs it. */
export async function selectPatients(db: Database, where: SQL | undefined): Promise<Sequenced<Patient>[]> {
  const rows = await db
    .select(patientColumns)
    .from(patients)
    .leftJoin(vitalSigns, eq(vitalSigns.patientSeq, patients.seq))
    .where(where)
    .orderBy(asc(patients.seq));
  return rows.map(({ broken, vitals: vitalsRow, birth, draftText, origins, ...rest }) => {
    if (broken || !vitalsRow) throw new StoreError('damaged');
    const { patientSeq: _seq, ...vitals } = vitalsRow;
    return {
      ...rest,
      vitals,
      birth: toBirth(birth),
      origins: parseOrigins(origins),
      draftText: draftText === null ? null : (parseStoredForm(draftText) ?? formTextOf(rest.details, vitals)),
    };
  });
}
