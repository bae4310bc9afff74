import type { AccountValues } from './accounts';
import type { MasterValues } from './master';
import type { QueueValues } from './queue';

export interface StoredValues extends AccountValues, MasterValues, QueueValues {
  [habits: `habits:${string}`]: { visitTypeCode: string; programCode: string; recentVillages: string[] };
}

export interface ValueRepository {
  get<Key extends keyof StoredValues>(key: Key): Promise<StoredValues[Key] | null>;
  set<Key extends keyof StoredValues>(key: Key, value: StoredValues[Key] | null): Promise<void>;
}
