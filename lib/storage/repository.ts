import type { ClockReading } from '@/lib/domain/clockCheck';
import type { CandidateQuery, MatchKeys } from '@/lib/domain/duplicates';
import type { ListType } from '@/lib/domain/master';
import type { Patient, PatientSummary, Sequenced, StatusEvent } from '@/lib/domain/patient';
import type { SearchTerm } from '@/lib/domain/search';
import type { StaffSession, Viewer } from '@/lib/domain/session';
import type { Timestamp } from '@/lib/domain/time';
import type { Failure, Status, UploadState } from '@/lib/domain/uploadState';
import type { MasterItem, Site } from '@/lib/domain/wire';

/** Everything stored on the device. It holds no rules but one: who may see which records. */
export interface Repository {
  patients: PatientRepository;
  queue: QueueRepository;
  withdrawals: WithdrawalRepository;
  unsaved: UnsavedFormRepository;
  master: MasterRepository;
  log: UploadLogRepository;
  values: ValueRepository;
}

export interface PageQuery {
  terms: SearchTerm[];
  status: Status | null;
  /** The `seq` of the last row of the page before. */
  before: number | null;
  limit: number;
}

export interface PatientRepository {
  get(viewer: Viewer, localId: string): Promise<Patient | null>;
  /** Newest first. */
  page(viewer: Viewer, query: PageQuery): Promise<Sequenced<PatientSummary>[]>;
  /** Oldest first. */
  history(viewer: Viewer, localId: string): Promise<StatusEvent[]>;
  /** Covers everyone's records at the site, so it gives keys only. A record may come more than once. */
  candidates(siteId: string, query: CandidateQuery): Promise<(MatchKeys & { localId: string })[]>;
  /** Inserts or replaces. A record keeps its place in the order. */
  save(patient: Patient): Promise<void>;
  addEvents(events: StatusEvent[]): Promise<void>;
  /** Removes the vitals and the events too. */
  remove(localId: string): Promise<void>;
}

export interface QueueEntry {
  localId: string;
  upload: UploadState;
}

export interface WaitingQuery {
  afterSeq: number;
  excluding: string[];
  /** Leaves out Failed records with no retry time, or one after `from` and up to `to`. Null takes them all. */
  backingOff: { from: number; to: number } | null;
  limit: number;
}

export type QueueCounts = Record<Status, number> & {
  /** The Failed records that have no retry time. */
  stalled: number;
};

export const NO_COUNTS: QueueCounts = { draft: 0, pending: 0, uploading: 0, failed: 0, uploaded: 0, stalled: 0 };

/** The whole device's records, whoever is signed in. */
export interface QueueRepository {
  /** Pending and Failed records, oldest first. */
  waiting(query: WaitingQuery): Promise<Sequenced<Patient>[]>;
  uploading(): Promise<QueueEntry[]>;
  entries(localIds: string[]): Promise<QueueEntry[]>;
  update(entries: QueueEntry[]): Promise<void>;
  counts(): Promise<QueueCounts>;
}

export interface WithdrawalRepository {
  add(localId: string): Promise<void>;
  all(): Promise<string[]>;
  remove(localIds: string[]): Promise<void>;
}

export interface UnsavedFormRow {
  userId: string;
  localId: string;
  siteId: string;
  /** The `updatedAt` of the record that was being edited; null for a new patient. */
  editedVersion: Timestamp | null;
  holdsUpload: boolean;
  json: string;
  typedAt: Timestamp;
}

export interface UnsavedFormRepository {
  /** Keeps one row for each user and record. */
  put(row: UnsavedFormRow): Promise<void>;
  /** Newest first. */
  ofUser(userId: string): Promise<UnsavedFormRow[]>;
  heldIds(): Promise<string[]>;
  endHoldsOfOthers(userId: string): Promise<void>;
  /** With a null user, everyone's. */
  remove(localId: string, userId: string | null): Promise<void>;
}

export interface MasterRepository {
  /** Adds and updates, and deletes nothing. */
  merge(sites: Site[], items: MasterItem[]): Promise<void>;
  /** By name, inactive ones included. */
  sites(): Promise<Site[]>;
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  /** Active items whose label or code holds every word, in the office's order. */
  options(listType: ListType, words: string[], limit: number): Promise<MasterItem[]>;
}

export interface UploadLogEntry {
  at: Timestamp;
  code: Failure['code'] | 'uploaded' | 'interrupted' | 'withdrawn' | 'withdrawal_unsupported' | 'server_unreachable';
  shortIds: string[];
}

export const UPLOAD_LOG_LENGTH = 100;

export interface UploadLogRepository {
  /** Drops the oldest entries past `UPLOAD_LOG_LENGTH`. */
  add(entry: UploadLogEntry): Promise<void>;
  /** Newest first. */
  latest(limit: number): Promise<UploadLogEntry[]>;
}

export interface StoredValues {
  session: StaffSession;
  deviceId: string;
  clockReading: ClockReading;
  masterState: {
    version: number;
    /** The greatest `updatedAt` received, by the server's clock. */
    lastPulledAt: Timestamp | null;
    /** By the phone's clock, for display. */
    lastSyncedAt: Timestamp | null;
    lastError: Failure | null;
  };
  [habits: `habits:${string}`]: { visitTypeCode: string; programCode: string; recentVillages: string[] };
}

export interface ValueRepository {
  get<Key extends keyof StoredValues>(key: Key): Promise<StoredValues[Key] | null>;
  set<Key extends keyof StoredValues>(key: Key, value: StoredValues[Key] | null): Promise<void>;
}
