import { bmiOf } from '@/lib/domain/vitals';
import type { WirePatient } from '@/lib/domain/wire';

import type { PatientRow } from '../database/tables';

/** What the server adds to a record. */
export type Receipt = Pick<PatientRow, 'serverId' | 'storedAt' | 'uploadedBy'>;

export type ExportedPatient = WirePatient & Receipt;

/** A UUID is the same in either case, and must not become two records. */
export function storedId(localId: string): string {
  return localId.toLowerCase();
}

/** Spelt out, because spreading this many fields took a tenth of a batch's time. */
export function toRow(patient: WirePatient, receipt: Receipt): PatientRow {
  const { vitals } = patient;
  return {
    localId: storedId(patient.localId),
    siteId: patient.siteId,
    givenName: patient.givenName,
    familyName: patient.familyName,
    sexCode: patient.sexCode,
    dateOfBirth: patient.dateOfBirth,
    estimatedAgeYears: patient.estimatedAgeYears,
    phone: patient.phone,
    villageCode: patient.villageCode,
    idDocTypeCode: patient.idDocTypeCode,
    idDocNumber: patient.idDocNumber,
    visitTypeCode: patient.visitTypeCode,
    programCode: patient.programCode,
    payerCode: patient.payerCode,
    notes: patient.notes,
    masterVersion: patient.masterVersion,
    createdBy: patient.createdBy,
    createdAt: patient.createdAt,
    updatedAt: patient.updatedAt,
    vitalsId: vitals.id,
    weightKg: vitals.weightKg,
    heightCm: vitals.heightCm,
    temperatureC: vitals.temperatureC,
    systolic: vitals.systolic,
    diastolic: vitals.diastolic,
    pulseBpm: vitals.pulseBpm,
    spo2Pct: vitals.spo2Pct,
    respRate: vitals.respRate,
    bmi: bmiOf(vitals),
    takenAt: vitals.takenAt,
    serverId: receipt.serverId,
    storedAt: receipt.storedAt,
    uploadedBy: receipt.uploadedBy,
  };
}

export function fromRow(row: PatientRow): ExportedPatient {
  const {
    vitalsId,
    weightKg,
    heightCm,
    temperatureC,
    systolic,
    diastolic,
    pulseBpm,
    spo2Pct,
    respRate,
    bmi,
    takenAt,
    ...patient
  } = row;
  const vitals = {
    id: vitalsId,
    weightKg,
    heightCm,
    temperatureC,
    systolic,
    diastolic,
    pulseBpm,
    spo2Pct,
    respRate,
    bmi,
    takenAt,
  };
  return Object.assign(patient, { vitals });
}
