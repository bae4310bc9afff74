import type { ListType } from '@/data/fields';
import type { Timestamp } from '@/lib/domain/time';
import type { Failure } from '@/lib/domain/uploadState';
import type { MasterItem, Site } from '@/lib/domain/wire/master';

export interface MasterRepository {
  /** Adds and updates, and deletes nothing. */
  merge(sites: Site[], items: MasterItem[]): Promise<void>;
  /** By name, inactive ones included. */
  sites(): Promise<Site[]>;
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  /** Active items whose label or code holds every word, in the office's order. */
  options(listType: ListType, words: string[], limit: number): Promise<MasterItem[]>;
}

export interface MasterValues {
  masterState: {
    version: number;
    /** The greatest `updatedAt` received, by the server's clock. */
    lastPulledAt: Timestamp | null;
    /** By the phone's clock, for display. */
    lastSyncedAt: Timestamp | null;
    lastError: Failure | null;
  };
}
