import type { Links } from '@/lib/domain/people/links';
import type { Patient } from '@/lib/domain/people/patient';

/** When and where a record was made. */
export type Sighting = Pick<Patient, 'createdAt' | 'siteId'>;

/** These cover everyone's records, so they give no value that was typed. */
export interface LinkRepository {
  /** At least every link that is joined to one of these records, however many lie between. The office's prevail. */
  around(localIds: string[]): Promise<Links>;
  /** Of the newest of these records. Null if all are deleted. */
  lastSighting(localIds: string[]): Promise<Sighting | null>;
  /** The `localId` of the newest of these records that is no draft. */
  lastSubmitted(localIds: string[]): Promise<string | null>;
  /** Keeps the link of a record that is being deleted, if any visit is joined through it. Says whether one is. */
  keepIfNeeded(localId: string, personId: string): Promise<boolean>;
  /** The kept links of these deleted records. */
  ofDeleted(localIds: string[]): Promise<Links>;
}
