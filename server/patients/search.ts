// The device's search rules, over one reading of the registry. An index would slow every upload for a rare command.
import { nameKeyOf, spellingsIn } from '@/lib/domain/matching/identity';
import { respell, variantsOf, variantsSought } from '@/lib/domain/search/nearSearch';
import { matchesTerm, parseSearch, searchKeysOf, type SearchTerm } from '@/lib/domain/search/search';
import type { Timestamp } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import { InputError } from '../inputError';
import { recordPages } from '../review/records';
import { countPatients } from './export/pages';

/** The `localId`s that a search finds. */
export interface Found {
  /** The latest first. */
  exact: string[];
  /** Names spelt nearly alike, the nearest first. */
  near: string[];
}

interface Candidate {
  localId: string;
  takenAt: Timestamp;
  /** For each term, whether the record matches it as typed. */
  asTyped: boolean[];
  /** The words of its name that may be near a term. */
  nearWords: string[];
}

const COLUMNS = ['givenName', 'familyName', 'phone', 'idDocNumber', 'takenAt'] as const;

/** Names recur, so each is looked at once. */
function nearnessTest(terms: SearchTerm[]): (word: string) => boolean {
  const sought = new Set(variantsSought(terms));
  const known = new Map<string, boolean>();
  return (word) => {
    const isNear = known.get(word) ?? variantsOf(word).some((variant) => sought.has(variant));
    known.set(word, isNear);
    return isNear;
  };
}

function ranked(terms: SearchTerm[], candidates: Candidate[]): Found {
  candidates.sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
  const exact = candidates.filter(({ asTyped }) => !asTyped.includes(false));
  const others = candidates.filter(({ asTyped }) => asTyped.includes(false));
  const near = respell(terms, [...new Set(others.flatMap(({ nearWords }) => nearWords))]).flatMap((words) =>
    others.filter(({ asTyped, nearWords }) =>
      words.every((word, at) => (word === null ? asTyped[at] : nearWords.includes(word))),
    ),
  );
  return { exact: exact.map(({ localId }) => localId), near: [...new Set(near.map(({ localId }) => localId))] };
}

export async function searchPatients(
  db: Database,
  text: string,
  onProgress?: (read: number, total: number) => void,
): Promise<Found> {
  const terms = parseSearch(text);
  if (terms.length === 0) throw new InputError("Give part of a name, a phone, an ID number or a record's ID.");
  const isNear = nearnessTest(terms);
  const total = onProgress ? await countPatients(db, {}) : 0;
  const candidates: Candidate[] = [];
  let read = 0;
  for await (const page of recordPages(db, COLUMNS)) {
    for (const details of page) {
      const { localId, takenAt } = details;
      const nameKey = nameKeyOf(details);
      const keys = searchKeysOf(nameKey, { details, draftText: null });
      const asTyped = terms.map((term) => matchesTerm(localId, keys, term));
      const nearWords = spellingsIn(nameKey).filter(isNear);
      if (nearWords.length > 0 || !asTyped.includes(false)) candidates.push({ localId, takenAt, asTyped, nearWords });
    }
    read += page.length;
    onProgress?.(read, total);
  }
  return ranked(terms, candidates);
}
