import type { ListType } from '@/data/fields';

import type { AccountValues } from './accounts';
import type { MasterValues } from './master';
import type { QueueValues } from './queue';

export interface StoredValues extends AccountValues, MasterValues, QueueValues {
  /**
   * The records that damage has made unreadable, until someone has noted it. `unsent` is above 0 only if there was no
   * second copy, and null if they could not be counted. With `awaitsRepair` the app is working from the copy.
   */
  losses: { uploaded: number; unsent: number | null; awaitsRepair: boolean };
  /** A user's recent entries of each list: as their chips stand, and by last use, the newest first. */
  [recents: `recents:${string}`]: Partial<Record<ListType, { chips: string[]; byUse: string[] }>>;
  /** Set while a draft's identity is one of which staff have said that it is no duplicate. */
  [notDuplicate: `notDuplicate:${string}`]: true;
}

export interface ValueRepository {
  get<Key extends keyof StoredValues>(key: Key): Promise<StoredValues[Key] | null>;
  set<Key extends keyof StoredValues>(key: Key, value: StoredValues[Key] | null): Promise<void>;
}
