import type { CandidateQuery, MatchKeys } from '@/lib/domain/duplicates';

export interface MatchingRepository {
  /** Covers everyone's records at the site, so it gives keys only. A record may come more than once. */
  candidates(siteId: string, query: CandidateQuery): Promise<(MatchKeys & { localId: string })[]>;
  /** Makes every record's keys, and the search index, anew from the records. */
  rebuild(): Promise<void>;
}
