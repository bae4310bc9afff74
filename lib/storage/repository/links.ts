import type { Links } from '@/lib/domain/people/links';

/** These cover everyone's records, so they give IDs only. */
export interface LinkRepository {
  /** At least every link that is joined to one of these records, however many others lie between. */
  around(localIds: string[]): Promise<Links>;
  /** Keeps the link of a record that is being deleted, if any visit is joined through it. Says whether one is. */
  keepIfNeeded(localId: string, personId: string): Promise<boolean>;
  /** The kept links of these deleted records. */
  ofDeleted(localIds: string[]): Promise<Links>;
}
