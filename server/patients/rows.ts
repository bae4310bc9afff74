import { detailsIn, measurementsIn } from '@/lib/domain/form/fields';
import { bmiOf } from '@/lib/domain/vitals/bmi';
import { fieldValuesOf, type WirePatient } from '@/lib/domain/wire/patient';

import type { PatientRow } from '../database/tables/patients';
import { arrivalTime } from './visitDay';

/** What the server adds to a record. */
export type Arrival = Pick<PatientRow, 'serverId' | 'storedAt' | 'uploadedBy'>;

export type ExportedPatient = WirePatient & Arrival;

/** A UUID is the same in either case, and must not become two records. */
export function storedId(localId: string): string {
  return localId.toLowerCase();
}

export function toRow(patient: WirePatient, arrival: Arrival, placeInBatch: number): PatientRow {
  const { localId, personId, siteId, masterVersion, createdBy, createdAt, updatedAt, vitals } = patient;
  return Object.assign(fieldValuesOf(patient), arrival, {
    localId: storedId(localId),
    personId: personId && storedId(personId),
    siteId,
    masterVersion,
    createdBy,
    createdAt,
    updatedAt,
    vitalsId: vitals.id,
    firstVitalsId: null,
    bmi: bmiOf(vitals),
    takenAt: vitals.takenAt,
    arrivedAt: arrivalTime(vitals.takenAt, arrival.storedAt),
    placeInBatch,
    correction: null,
  });
}

/** No later version changes it, or whoever knew a record's `localId` could send one, and then pass for its holder. */
export function firstVitalsIdOf(row: Pick<PatientRow, 'vitalsId' | 'firstVitalsId'>): string {
  return row.firstVitalsId ?? row.vitalsId;
}

export function fromRow(row: PatientRow): ExportedPatient {
  const { localId, serverId, siteId, personId, masterVersion, createdBy, createdAt, updatedAt, storedAt, uploadedBy } =
    row;
  const vitals = { id: row.vitalsId, ...measurementsIn(row), bmi: row.bmi, takenAt: row.takenAt };
  const audit = { masterVersion, createdBy, createdAt, updatedAt, storedAt, uploadedBy };
  return { localId, serverId, siteId, personId, ...detailsIn(row), ...audit, vitals };
}
