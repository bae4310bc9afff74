import type { SearchKeys } from '@/lib/domain/search/search';

import type { PatientRow, StoredPlace } from './patients';

export type KeyKind = 'search' | 'match';

export interface SearchKeyRow extends SearchKeys, Pick<PatientRow, 'localId' | 'takenAt'> {
  nameKey: string;
}

/** The keys and the traits are digests, with spaces between. */
export interface MatchKeyRow {
  localId: string;
  decisiveKeys: string;
  oneWordKeys: string;
  otherKeys: string;
  traits: string;
  /** The same for visits that the matcher reads alike. */
  likeness: string;
  /** Blank if unknown. */
  bornOn: string;
  /** A `PackedVisit` as JSON. */
  visit: string;
}

/** All derived from `patients`. When the rules for a key change, a migration empties these tables. */
export interface KeyTables {
  /** The last record whose keys of that kind have been made. */
  keyMarks: StoredPlace & { kind: KeyKind };
  /** `number` stands for the record in `nameWords`, in a tenth of the room of its ID. */
  searchKeys: SearchKeyRow & { number: number };
  nameWords: { word: string; number: number };
  wordVariants: { word: string; variant: string };
  matchKeys: MatchKeyRow;
}
