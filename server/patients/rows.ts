import { bmiOf, mapVitals } from '@/lib/domain/vitals';
import type { WirePatient } from '@/lib/domain/wire';

import type { PatientRow } from '../database/tables';

/** What the server adds to a record. */
export type Receipt = Pick<PatientRow, 'serverId' | 'storedAt' | 'uploadedBy'>;

export type ExportedPatient = WirePatient & Receipt;

/** A UUID is the same in either case, and must not become two records. */
export function storedId(localId: string): string {
  return localId.toLowerCase();
}

export function toRow({ vitals, ...patient }: WirePatient, receipt: Receipt): PatientRow {
  const { id: vitalsId, ...measured } = vitals;
  return { ...patient, localId: storedId(patient.localId), vitalsId, ...measured, bmi: bmiOf(vitals), ...receipt };
}

export function fromRow(row: PatientRow): ExportedPatient {
  const { vitalsId, bmi, takenAt, ...rest } = row;
  const measured = mapVitals((name) => row[name]);
  const patient = Object.fromEntries(Object.entries(rest).filter(([column]) => !(column in measured)));
  return { ...(patient as Omit<ExportedPatient, 'vitals'>), vitals: { id: vitalsId, ...measured, bmi, takenAt } };
}
