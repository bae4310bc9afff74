import type { Census, Registration } from '@/lib/domain/matching/duplicates';
import type { Identity } from '@/lib/domain/matching/identity';

/** These cover everyone's records, so they give keys and IDs only. */
export interface MatchingRepository {
  /**
   * Under each of the identity's match keys, the records born nearest to it, newest first. A key that more records
   * share is too common to warn of by itself, so the work stays the same as records pile up.
   */
  candidates(identity: Identity): Promise<(Registration & { localId: string })[]>;
  /** Return visits are not counted. */
  census(traits: string[]): Promise<Census>;
}
