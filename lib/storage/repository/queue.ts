import type { ClockReading } from '@/lib/domain/clockCheck';
import type { Patient, Sequenced } from '@/lib/domain/patient';
import type { Status, UploadState } from '@/lib/domain/uploadState';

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

export interface QueueValues {
  clockReading: ClockReading;
}
