import { asc, eq, type SQL } from 'drizzle-orm';

import type { Birth } from '@/lib/domain/age';
import type { Patient, Sequenced } from '@/lib/domain/patient';

import { patients, vitalSigns, type Database } from './schema';

export const birthColumns = { bornOn: patients.bornOn, estimated: patients.bornEstimated };

export function toBirth(row: { bornOn: string | null; estimated: boolean | null } | null): Birth | null {
  return row?.bornOn ? { bornOn: row.bornOn, estimated: row.estimated === true } : null;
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
  details: {
    givenName: patients.givenName,
    familyName: patients.familyName,
    sexCode: patients.sexCode,
    dateOfBirth: patients.dateOfBirth,
    estimatedAgeYears: patients.estimatedAgeYears,
    phone: patients.phone,
    villageCode: patients.villageCode,
    idDocTypeCode: patients.idDocTypeCode,
    idDocNumber: patients.idDocNumber,
    visitTypeCode: patients.visitTypeCode,
    programCode: patients.programCode,
    payerCode: patients.payerCode,
    notes: patients.notes,
  },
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
  return rows.map(({ vitals: { patientSeq: _seq, ...vitals }, birth, ...rest }) => ({
    ...rest,
    vitals,
    birth: toBirth(birth),
  }));
}
