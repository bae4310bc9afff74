import type { Patient, Sequenced } from '@/lib/domain/people/patient';

import type { WaitingQuery } from './queue';

export interface Receipt {
  /** Null if the server gave no receipts, and until it is known which registry that was. */
  registryId: string | null;
  /** Null while the registry is owed what this was for. */
  number: number | null;
}

export interface FailedResend {
  localId: string;
  attemptCount: number;
  retryAt: number;
  refused: boolean;
}

export interface ReceiptCounts {
  /** Uploaded records that the registry is owed. */
  owed: number;
  /** Those of them that it refused. */
  refused: number;
  /** Uploaded records that went to some other registry. */
  elsewhere: number;
}

/** One receipt for each uploaded record, withdrawal and reported mistake. The last two go back in their queues if owed. */
export interface ReceiptRepository {
  keep(localIds: string[], receipt: Receipt): Promise<void>;
  /** 0 if there is none. */
  last(registryId: string): Promise<number>;
  /** Whether the registry has given a receipt for this record, and not lost it since. */
  isHeldBy(registryId: string, localId: string): Promise<boolean>;
  /** Makes all that came after `number` owed. */
  voidAfter(registryId: string, number: number): Promise<void>;
  /** The authors of records whose registry is unknown. */
  unplacedAuthors(limit: number): Promise<string[]>;
  /** Makes those authors' unplaced records owed to a registry. */
  place(authors: string[], registryId: string): Promise<void>;
  /** Makes everything owed to this registry, wherever it went. */
  oweAll(registryId: string): Promise<void>;
  /** Oldest first, each with the attempts at sending it again. */
  owed(registryId: string, query: WaitingQuery): Promise<{ patient: Sequenced<Patient>; attemptCount: number }[]>;
  noteFailed(resend: FailedResend): Promise<void>;
  /** Makes the resends that were refused due at once. */
  forgetRefusals(): Promise<void>;
  counts(registryId: string): Promise<ReceiptCounts>;
}
