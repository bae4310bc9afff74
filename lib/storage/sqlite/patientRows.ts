import { asc, eq, type SQL } from 'drizzle-orm';

import type { Birth } from '@/lib/domain/age';
import { byField, DETAIL_FIELDS, type DetailName } from '@/lib/domain/fields';
import { formTextOf, parseStoredForm } from '@/lib/domain/formText';
import type { Patient, Sequenced } from '@/lib/domain/patient';

import type { Database } from './connection';
import { patients, vitalSigns } from './schema/patients';

export const birthColumns = {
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
  claim: patients.claim,
  everClaimed: patients.everClaimed,
  serverId: patients.serverId,
  uploadedAt: patients.uploadedAt,
};

const patientColumns = {
  seq: patients.seq,
  localId: patients.localId,
  siteId: patients.siteId,
  personId: patients.personId,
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

/** Whole records, oldest first. */
export async function selectPatients(db: Database, where: SQL | undefined): Promise<Sequenced<Patient>[]> {
  const rows = await db
    .select(patientColumns)
    .from(patients)
    .innerJoin(vitalSigns, eq(vitalSigns.patientSeq, patients.seq))
    .where(where)
    .orderBy(asc(patients.seq));
  return rows.map(({ vitals: { patientSeq: _seq, ...vitals }, birth, draftText, ...rest }) => ({
    ...rest,
    vitals,
    birth: toBirth(birth),
    // If a draft's text is damaged, the values that were read from it are all that is left.
    draftText: draftText === null ? null : (parseStoredForm(draftText) ?? formTextOf(rest.details, vitals)),
  }));
}
