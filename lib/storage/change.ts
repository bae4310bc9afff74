import type { StoredValues } from './repository/values';

/** What a write touched, so that only what shows it is read again. A stored value's topic is its key. */
export type StoreChange =
  | { topic: 'records'; localIds: string[] }
  | { topic: 'withdrawals' | 'unsaved' | 'mistakes' | 'master' | 'log' | keyof StoredValues }
  /** Something was deleted that must leave no trace in the files. */
  | { topic: 'erased' }
  /** The office has erased this record, so open forms must give up what it lent them. */
  | { topic: 'erasedByOffice'; localId: string }
  /** Damage was repaired, so anything may have changed. */
  | { topic: 'repaired' };

/** A repository calls this as it writes. The store passes it on once the write has committed. */
export type Announce = (change: StoreChange) => void;
