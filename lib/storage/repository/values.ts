import type { ListType } from '@/data/fields';

import type { AccountValues } from './accounts';
import type { DamageValues } from './damage';
import type { MasterValues } from './master';
import type { QueueValues } from './queue';

export interface StoredValues extends AccountValues, DamageValues, MasterValues, QueueValues {
  /** A user's recent entries of each list: as their chips stand, and by last use, the newest first. */
  [recents: `recents:${string}`]: Partial<Record<ListType, { chips: string[]; byUse: string[] }>>;
  /** Set while a draft's identity is one of which staff have said that it is no duplicate. */
  [notDuplicate: `notDuplicate:${string}`]: true;
}

export interface ValueRepository {
  get<Key extends keyof StoredValues>(key: Key): Promise<StoredValues[Key] | null>;
  set<Key extends keyof StoredValues>(key: Key, value: StoredValues[Key] | null): Promise<void>;
}
