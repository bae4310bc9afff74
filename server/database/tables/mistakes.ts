import type { Timestamp } from '@/lib/domain/time/moments';

/** What staff said is wrong with an uploaded record. */
export interface MistakeRow {
  id: string;
  /** The record's. */
  localId: string;
  /** Null once its author has taken it back. */
  text: string | null;
  reportedBy: string;
  /** By the device's clock. It rises with each version. */
  reportedAt: Timestamp;
  receivedAt: Timestamp;
  settledAt: Timestamp | null;
}

export interface MistakeTables {
  mistakes: MistakeRow;
}
