import type { Census, Registration } from '@/lib/domain/matching/duplicates';
import type { Identity } from '@/lib/domain/matching/identity';

/** How many records are read under one key on each side of the birth date. */
export const NEAREST_PER_KEY = 6;

/** More are read under a key that can warn by itself, so that one person's many visits hide nobody. */
export const NEAREST_PER_DECISIVE_KEY = 40;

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
