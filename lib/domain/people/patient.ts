import { VITAL_NAMES, type Measurements, type PatientDetails, type VitalName } from '../form/fields';
import type { FormText } from '../form/formText';
import type { Failure, Status, UploadState } from '../queue/uploadState';
import type { CalendarDate } from '../time/calendar';
import type { Timestamp } from '../time/moments';
import { flagsOf, type Flag } from '../vitals/flags';
import type { WirePatient } from '../wire/patient';
import type { Birth, GivenAge } from './age';
import type { Origins } from './origins';
import { visitDay } from './visitDay';

export interface VitalSigns extends Measurements {
  id: string;
  bmi: number | null;
  takenAt: Timestamp;
}

export interface Patient {
  localId: string;
  siteId: string;
  /** On a return visit, the `localId` of the record that staff linked it to. */
  personId: string | null;
  origins: Origins;
  /** On a draft these are the values that could be read so far; `draftText` is what was typed. */
  details: PatientDetails;
  vitals: VitalSigns;
  birth: Birth | null;
  /** The day from which an estimated age grows. */
  ageEnteredOn: CalendarDate;
  draftText: FormText | null;
  masterVersion: number;
  createdBy: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  upload: UploadState;
}

/** What a row of the list needs. */
export interface PatientSummary {
  localId: string;
  givenName: string;
  familyName: string;
  sexCode: string;
  birth: Birth | null;
  villageCode: string | null;
  /** How many of the vitals are flagged. */
  flagCount: number;
  draftText: FormText | null;
  siteId: string;
  createdBy: string;
  createdAt: Timestamp;
  status: Status;
}

export interface FlaggedReading extends Flag {
  name: VitalName;
  value: number;
}

/** `seq` counts up as records are first saved, whatever the clock does. */
export type Sequenced<Row> = Row & { seq: number };

export interface StatusEvent {
  id: string;
  patientLocalId: string;
  fromStatus: Status | null;
  toStatus: Status;
  at: Timestamp;
  /** Who saved the record, where a save is the event. */
  userId: string | null;
  message: Failure['code'] | 'edited' | 'corrected' | 'handed_over' | 'damaged' | 'interrupted' | 'postponed' | null;
}

/** As much of a local ID as staff see, and as the upload log keeps. */
export function shortId(localId: string): string {
  return localId.slice(0, 8);
}

/** Always later than the version before, since the server keeps the newest and the clock may go back. */
export function nextVersionTime(previous: Timestamp, now: number): number {
  return Math.max(now, Date.parse(previous) + 1);
}

export function countFlags(age: GivenAge, vitals: Measurements & Pick<VitalSigns, 'takenAt'>): number {
  return Object.keys(flagsOf(age, vitals, visitDay(vitals))).length;
}

/** In the form's order. */
export function flaggedReadingsOf({ details, vitals }: Patient): FlaggedReading[] {
  const flags = flagsOf(details, vitals, visitDay(vitals));
  return VITAL_NAMES.flatMap((name) => {
    const [flag, value] = [flags[name], vitals[name]];
    return flag && value !== null ? { name, value, ...flag } : [];
  });
}

export function summaryOf(patient: Patient): PatientSummary {
  const { localId, details, vitals, birth, draftText, siteId, createdBy, createdAt, upload } = patient;
  const { givenName, familyName, sexCode, villageCode } = details;
  return {
    localId,
    givenName,
    familyName,
    sexCode,
    birth,
    villageCode,
    flagCount: countFlags(details, vitals),
    draftText,
    siteId,
    createdBy,
    createdAt,
    status: upload.status,
  };
}

export function toWire(patient: Patient): WirePatient {
  const { localId, siteId, personId, details, masterVersion, createdBy, createdAt, updatedAt, vitals } = patient;
  return { localId, siteId, personId, ...details, masterVersion, createdBy, createdAt, updatedAt, vitals };
}
