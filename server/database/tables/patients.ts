import type { Measurements } from '@/lib/domain/form/fields';
import type { Timestamp } from '@/lib/domain/time/moments';
import type { WirePatient } from '@/lib/domain/wire/patient';

import type { DeviceRow } from './devices';

/** A patient and their vitals are one row, so they can only be replaced together. */
export interface PatientRow extends Omit<WirePatient, 'vitals'>, Measurements {
  vitalsId: string;
  /** The first version's `vitalsId`, by which a device proves that it holds the record. Null on that version. */
  firstVitalsId: string | null;
  bmi: number | null;
  takenAt: Timestamp;
  serverId: string;
  storedAt: Timestamp;
  /** When the record first arrived. Unlike `storedAt`, no later version, correction or link moves it. */
  arrivedAt: Timestamp;
  uploadedBy: string;
  /** A batch shares one `storedAt`. Phones send the oldest first, so this is the order of registration. */
  placeInBatch: number;
  /** A `Correction` as JSON, once the office has corrected the record. */
  correction: string | null;
}

/** A record's place in the order of storing. */
export type StoredPlace = Pick<PatientRow, 'storedAt' | 'placeInBatch' | 'localId'>;

export interface PatientTables {
  patients: PatientRow;
  supersededPatients: PatientRow;
  withdrawals: { localId: string; withdrawnAt: Timestamp; withdrawnBy: string };
  /** All that is left of an erased record, besides its withdrawal. */
  erasures: Pick<PatientRow, 'localId' | 'serverId' | 'personId' | 'firstVitalsId'>;
  /** Stands in place of the link in a withdrawn record's own row, if the server has one. */
  withdrawnLinks: Pick<PatientRow, 'localId' | 'personId'>;
  /** Each `link` of two records by the office, or with no `otherId` each `unlink`. They are numbered in order. */
  linkDecisions: { decision: number; localId: string; otherId: string | null };
  /** The links that each decision set. A record's latest stands in place of any that a device sends. */
  officeLinks: Pick<PatientRow, 'localId' | 'personId'> & { decision: number };
  /** Visits that were linked to a record when it was erased, and looked like someone else's. */
  unlikeVisits: { erasedId: string; localId: string };
  devices: DeviceRow;
}
