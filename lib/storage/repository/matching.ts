import type { Census, Registration } from '@/lib/domain/matching/duplicates';
import type { Identity } from '@/lib/domain/matching/identity';

/** How many records are read under one key on each side of the birth date. */
export const NEAREST_PER_KEY = 6;

export interface Visit {
  localId: string;
  /** The `personId` of a return visit, and the `localId` of a first one. */
  person: string;
}

/** These cover everyone's records, so they give keys and IDs only. */
export interface MatchingRepository {
  /**
   * Under each of the identity's match keys, the records born nearest to it. A key that more records share is too
   * common to warn of by itself, so the work stays the same as records pile up.
   */
  candidates(identity: Identity): Promise<(Registration & Visit)[]>;
  /** Return visits are not counted. */
  census(traits: string[]): Promise<Census>;
  /** Every visit by the people whose records these are: drafts first, then newest first. */
  visitsOf(localIds: string[]): Promise<Visit[]>;
}
