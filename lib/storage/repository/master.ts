import type { ListType } from '@/data/fields';
import type { KeyMatch } from '@/lib/domain/listSearch';
import type { Timestamp } from '@/lib/domain/time';
import type { Failure } from '@/lib/domain/uploadState';
import type { MasterItem, Site } from '@/lib/domain/wire/master';

export interface MasterRepository {
  /** Adds and updates, and deletes nothing. */
  merge(sites: Site[], items: MasterItem[]): Promise<void>;
  /** By name, inactive ones included. */
  sites(): Promise<Site[]>;
  site(id: string): Promise<Site | null>;
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  /** Active sites. Their own order is by name. */
  siteOptions(match: KeyMatch, limit: number): Promise<Site[]>;
  /** Active items. Their own order is the office's. */
  options(listType: ListType, match: KeyMatch, limit: number): Promise<MasterItem[]>;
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
