import type { Viewer } from '@/lib/domain/accounts/session';
import type { Patient, PatientSummary, Sequenced, StatusEvent } from '@/lib/domain/people/patient';
import type { Status } from '@/lib/domain/queue/uploadState';
import type { SearchTerm } from '@/lib/domain/search/search';

export interface PageQuery {
  terms: SearchTerm[];
  status: Status | null;
  /** The `seq` of the last row of the page before. */
  before: number | null;
  limit: number;
  /** If given, only those of these records that match the rest of the query. */
  localIds?: readonly string[];
}

export interface NearQuery {
  search: string;
  status: Status | null;
  limit: number;
}

export interface PatientRepository {
  get(viewer: Viewer, localId: string): Promise<Patient | null>;
  /** Newest first. */
  page(viewer: Viewer, query: PageQuery): Promise<Sequenced<PatientSummary>[]>;
  /** Names spelt nearly like the search, which `page` doesn't find. Best first. */
  near(viewer: Viewer, query: NearQuery): Promise<Sequenced<PatientSummary>[]>;
  /** Oldest first. */
  history(viewer: Viewer, localId: string): Promise<StatusEvent[]>;
  /** Inserts or replaces. A record keeps its place in the order. */
  save(patient: Patient): Promise<void>;
  addEvents(events: StatusEvent[]): Promise<void>;
  /** Removes the vitals, the events and the reported mistakes too. */
  remove(localId: string): Promise<void>;
  /** Gives one account's records to another, and leaves their `updatedAt` alone. */
  changeOwner(from: string, to: string): Promise<void>;
}
