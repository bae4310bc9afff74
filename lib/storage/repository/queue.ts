import type { Patient, Sequenced } from '@/lib/domain/people/patient';
import type { Status, UploadState } from '@/lib/domain/queue/uploadState';
import type { ClockReading, ClockWatch } from '@/lib/domain/time/clockCheck';
import type { Timestamp } from '@/lib/domain/time/moments';
import type { AddedField } from '@/lib/domain/wire/addedFields';
import type { Registry } from '@/lib/domain/wire/uploads';

export interface QueueEntry {
  localId: string;
  upload: UploadState;
}

export interface WaitingQuery {
  afterSeq: number;
  /** Leaves out Failed records with no retry time, or one after `from` and up to `to`. Null takes them all. */
  backingOff: { from: number; to: number } | null;
  /** Leaves out records with a value in any of these. */
  dropped: AddedField[];
  limit: number;
}

export interface DueQuery extends WaitingQuery {
  excluding: string[];
  /** Whether to take Pending records that are still in their grace period. */
  takesInGrace: boolean;
}

export type QueueCounts = Record<Status, number> & {
  /** The Failed records that have no retry time. */
  stalled: number;
  /** The Pending records that are still in their grace period. */
  inGrace: number;
};

export const NO_COUNTS: QueueCounts = {
  draft: 0,
  pending: 0,
  uploading: 0,
  failed: 0,
  uploaded: 0,
  stalled: 0,
  inGrace: 0,
};

export interface QueueDelays {
  /** The queued records with a value that the server would drop. */
  awaitingUpgrade: number;
  nextRetryAt: number | null;
  /** The earliest `updatedAt` in the queue. */
  waitingSince: Timestamp | null;
}

/** The whole device's records, whoever is signed in. */
export interface QueueRepository {
  /** Pending and Failed records, oldest first. */
  waiting(query: DueQuery): Promise<Sequenced<Patient>[]>;
  countWaiting(query: DueQuery): Promise<number>;
  uploading(): Promise<QueueEntry[]>;
  /** Pending records whose grace period ends by `from`, or after `to`. */
  pastGrace(span: { from: number; to: number }): Promise<QueueEntry[]>;
  /** The Failed records that the server refused for what they hold. */
  refused(): Promise<QueueEntry[]>;
  /** How many of those each user made. */
  refusedByAuthor(): Promise<{ createdBy: string; total: number }[]>;
  entries(localIds: string[]): Promise<QueueEntry[]>;
  update(entries: QueueEntry[]): Promise<void>;
  counts(): Promise<QueueCounts>;
  /** `waitingSince` overlooks stamps before `notBefore`. */
  delays(dropped: AddedField[], notBefore: Timestamp): Promise<QueueDelays>;
}

export interface WithdrawalRepository {
  add(localId: string): Promise<void>;
  all(): Promise<string[]>;
  remove(localIds: string[]): Promise<void>;
}

export interface QueueValues {
  clockReading: ClockReading;
  clockWatch: ClockWatch;
  /** What the last check-in found. */
  server: {
    /** Null if the server said nothing of itself. */
    registry: Registry | null;
    /** The session's `lastOnlineAuthAt` at the time. */
    signedInAt?: Timestamp;
  };
  /** The highest receipt number that this device has asked for. */
  receiptCounter: number;
  /** How far the device has learnt of the office's changes. */
  changesCursor: string;
  /** Set when the server was restored or replaced, until a fresh pull of the lists has been asked for. */
  listsStale: true;
  /** The registry to which a supervisor chose not to send other registries' records. */
  keptFrom: string;
}
