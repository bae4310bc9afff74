import type { ListType } from '@/data/fields';
import type { Language } from '@/data/languages';
import type { Failure } from '@/lib/domain/queue/uploadState';
import type { KeyMatch } from '@/lib/domain/search/listSearch';
import type { Timestamp } from '@/lib/domain/time/moments';
import type { MasterItem, Site } from '@/lib/domain/wire/master';

export interface MasterRepository {
  /** Keeps a page of a pull aside, where no list shows it. */
  stage(sites: Site[], items: MasterItem[]): Promise<void>;
  /** Adds and updates from the staged pages, in their order. It deletes no entry. */
  applyStaged(): Promise<void>;
  dropStaged(): Promise<void>;
  deactivateAll(): Promise<void>;
  site(id: string): Promise<Site | null>;
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  hasLabels(list: ListType | 'site', language: Language): Promise<boolean>;
  /** Active sites that match: by their label in `language` if that is given. Their own order is by name. */
  siteOptions(match: KeyMatch, limit: number, language?: Language): Promise<Site[]>;
  /** Active items, matched in the same way. Their own order is the office's. */
  options(listType: ListType, match: KeyMatch, limit: number, language?: Language): Promise<MasterItem[]>;
}

export interface MasterValues {
  masterState: {
    version: number;
    /** The greatest `updatedAt` received, by the server's clock. */
    lastPulledAt: Timestamp | null;
    /** Where the next pull goes on from, on a server that gives pages. */
    cursor?: string;
    /** By the phone's clock, for display. */
    lastSyncedAt: Timestamp | null;
    lastError: Failure | null;
  };
  /** A pull whose pages are staged, and whose last page has yet to come. */
  masterDownload: {
    cursor?: string;
    /** Whether it began from nothing, so that an entry which it lacks is gone from the server. */
    whole: boolean;
    newest: Timestamp | null;
    received: number;
    remaining: number;
  };
}
