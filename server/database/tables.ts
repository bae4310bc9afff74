import type { Kysely } from 'kysely';

import type { ListType } from '@/lib/domain/master';
import type { Timestamp } from '@/lib/domain/time';
import type { Measurements } from '@/lib/domain/vitals';
import type { Role, WirePatient } from '@/lib/domain/wire';

/** SQLite has no boolean, and the same queries run on both databases. */
export type Flag = 0 | 1;

export type Purpose = 'demo' | 'live';
export type Area = 'accounts' | 'master' | 'patients';
export type MasterList = ListType | 'site';

export interface UserRow {
  id: string;
  email: string;
  role: Role;
  passwordHash: string;
  enabled: Flag;
  createdAt: Timestamp;
}

export interface MasterRow {
  id: string;
  list: MasterList;
  code: string;
  label: string;
  sortOrder: number;
  active: Flag;
  region: string;
  updatedAt: Timestamp;
}

/** A patient and their vitals are one row, so they can only be replaced together. */
export interface PatientRow extends Omit<WirePatient, 'vitals'>, Measurements {
  vitalsId: string;
  bmi: number | null;
  takenAt: Timestamp;
  serverId: string;
  storedAt: Timestamp;
  uploadedBy: string;
}

export interface Tables {
  /** Always one row. */
  registry: { purpose: Purpose | null; masterVersion: number };
  /** The PostgreSQL driver returns a bigint as text. */
  writeLocks: { area: Area; lastStampMs: number | string };
  users: UserRow;
  tokens: { tokenHash: string; userId: string; expiresAt: Timestamp };
  signInAttempts: { emailHash: string; address: string; at: Timestamp };
  masterEntries: MasterRow;
  patients: PatientRow;
  supersededPatients: PatientRow;
  withdrawals: { localId: string; withdrawnAt: Timestamp; withdrawnBy: string };
}

export type Database = Kysely<Tables>;
