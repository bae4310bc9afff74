import type { ListType } from '@/data/fields';
import type { Language } from '@/data/languages';
import type { Failure } from '@/lib/domain/queue/uploadState';
import type { KeyMatch } from '@/lib/domain/search/listSearch';
import type { Timestamp } from '@/lib/domain/time/moments';
import type { MasterItem, Site } from '@/lib/domain/wire/master';

/** The most entries that one job should stage or tidy, so that it keeps no other job waiting for long. */
export const ENTRIES_AT_ONCE = 125;

export interface MasterChanges {
  /** Keeps entries of a pull where no list shows them. A later one takes an earlier one's place. Tidy before the first. */
  stage(entries: (Site | MasterItem)[]): Promise<void>;
  /** Shows all that is staged, in the same short time however much that is. If `whole`, other entries become inactive. */
  showStaged(whole: boolean): Promise<void>;
  /**
   * Takes one step in clearing away what has been replaced, and what is still staged. It changes nothing that shows.
   * Start from 0, and go on from the number that it resolves to until that is null.
   */
  tidy(from: number): Promise<number | null>;
}

export interface MasterRepository extends MasterChanges {
  site(id: string): Promise<Site | null>;
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  hasLabels(list: ListType | 'site', language: Language): Promise<boolean>;
  /** Active sites that match: by their label in `language` if that is given. Their own order is by name. */
  siteOptions(match: KeyMatch, limit: number, language?: Language): Promise<Site[]>;
  /** Active items, matched in the same way. Their own order is the office's. */
  options(listType: ListType, match: KeyMatch, limit: number, language?: Language): Promise<MasterItem[]>;
}

export interface MasterValues {
  /** The repository's own: the number of the last pull that shows, and what `tidy` has yet to do. */
  lists: { shown: number; untidy?: boolean; retiring?: boolean };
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
  /** A pull whose pages are staged, and whose last page has yet to be. */
  masterDownload: {
    /** Absent until the first page is wholly staged. */
    cursor?: string;
    /** Whether it began from nothing, so that an entry which it lacks is gone from the server. */
    whole: boolean;
    newest: Timestamp | null;
    received: number;
    remaining: number;
  };
}
