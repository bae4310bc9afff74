import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { byField, DETAIL_FIELDS, type DetailName } from '@/lib/domain/form/fields';
import { formTextOf, parseStoredForm } from '@/lib/domain/form/formText';
import type { Birth } from '@/lib/domain/people/age';
import { parseOrigins } from '@/lib/domain/people/origins';
import type { Patient, Sequenced } from '@/lib/domain/people/patient';

import { StoreError } from '../storeError';
import { columnList } from './columnList';
import type { Database, SqlValue } from './connection';
import { patients, vitalSigns } from './schema/patients';

type BirthRow = Pick<typeof patients.$inferSelect, 'bornOn' | 'bornEstimated' | 'estimatedAgeMonths'>;

export function toBirth({ bornOn, bornEstimated, estimatedAgeMonths }: BirthRow): Birth | null {
  if (!bornOn) return null;
  return { bornOn, estimated: bornEstimated === true, ...(estimatedAgeMonths !== null && { inMonths: true }) };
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

const { patientSeq: _patientSeq, ...vitalsColumns } = getTableColumns(vitalSigns);

const OWN = columnList({
  seq: patients.seq,
  localId: patients.localId,
  siteId: patients.siteId,
  personId: patients.personId,
  ageEnteredOn: patients.ageEnteredOn,
  masterVersion: patients.masterVersion,
  createdBy: patients.createdBy,
  createdAt: patients.createdAt,
  updatedAt: patients.updatedAt,
});
const DETAILS = columnList(byField(DETAIL_FIELDS, ({ name }) => patients[name]) as Pick<typeof patients, DetailName>);
const VITALS = columnList(vitalsColumns);
const UPLOAD = columnList(uploadColumns);
const UNPARSED = columnList({
  origins: patients.origins,
  draftText: patients.draftText,
  bornOn: patients.bornOn,
  bornEstimated: patients.bornEstimated,
});
const COLUMNS = sql.raw([IS_BROKEN, ...[OWN, DETAILS, VITALS, UPLOAD, UNPARSED].flatMap(({ names }) => names)].join());

function toPatient([broken, ...values]: SqlValue[]): Sequenced<Patient> {
  if (broken) throw new StoreError('damaged');
  const own = OWN.take(values);
  const details = DETAILS.take(values);
  const vitals = VITALS.take(values);
  const upload = UPLOAD.take(values);
  const { origins, draftText, bornOn, bornEstimated } = UNPARSED.take(values);
  return {
    ...own,
    details,
    vitals,
    upload,
    birth: toBirth({ bornOn, bornEstimated, estimatedAgeMonths: details.estimatedAgeMonths }),
    origins: parseOrigins(origins),
    draftText: draftText === null ? null : (parseStoredForm(draftText) ?? formTextOf(details, vitals)),
  };
}

/** Whole records, oldest first. A broken one fails the job, so that the store repairs it. */
export async function selectPatients(db: Database, ...conditions: SQL[]): Promise<Sequenced<Patient>[]> {
  const rows = await db.values<SqlValue[]>(sql`
    SELECT ${COLUMNS} FROM patients LEFT JOIN vital_signs ON patient_seq = seq
    WHERE ${and(...conditions)} ORDER BY seq`);
  return rows.map(toPatient);
}
