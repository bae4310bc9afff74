// The device's search rules, over the records that the stored keys pick out.
import { spellingsIn } from '@/lib/domain/matching/identity';
import { respell, variantsSought } from '@/lib/domain/search/nearSearch';
import { matchesTerm, parseSearch, type SearchTerm } from '@/lib/domain/search/search';

import type { Database } from '../database/tables';
import type { SearchKeyRow } from '../database/tables/keys';
import { InputError } from '../inputError';
import { recordsToSearch, renewSearchKeys, wordsWithVariants } from '../keys/searchKeys';
import type { OnProgress } from '../onProgress';

/** The `localId`s that a search finds. */
export interface Found {
  /** The latest first. */
  exact: string[];
  /** Names spelt nearly alike, the nearest first. */
  near: string[];
}

interface Candidate {
  localId: string;
  /** For each term, whether the record matches it as typed. */
  asTyped: boolean[];
  /** The words of its name that are near a term. */
  nearWords: string[];
}

const inOrder = (a: string, b: string): number => Number(a > b) - Number(a < b);

function latestFirst(a: SearchKeyRow, b: SearchKeyRow): number {
  return inOrder(b.takenAt, a.takenAt) || inOrder(a.localId, b.localId);
}

async function wordsNear(db: Database, terms: SearchTerm[]): Promise<string[]> {
  const words = await wordsWithVariants(db, variantsSought(terms));
  return words.filter((word) => respell(terms, [word]).length > 0);
}

function ranked(terms: SearchTerm[], candidates: Candidate[]): Found {
  const exact = candidates.filter(({ asTyped }) => !asTyped.includes(false));
  const others = candidates.filter(({ asTyped }) => asTyped.includes(false));
  const near = respell(terms, [...new Set(others.flatMap(({ nearWords }) => nearWords))]).flatMap((words) =>
    others.filter(({ asTyped, nearWords }) =>
      words.every((word, at) => (word === null ? asTyped[at] : nearWords.includes(word))),
    ),
  );
  return { exact: exact.map(({ localId }) => localId), near: [...new Set(near.map(({ localId }) => localId))] };
}

export async function searchPatients(db: Database, text: string, onProgress?: OnProgress): Promise<Found> {
  const terms = parseSearch(text);
  if (terms.length === 0) throw new InputError("Give part of a name, a phone, an ID number or a record's ID.");
  await renewSearchKeys(db, onProgress);
  const near = new Set(await wordsNear(db, terms));
  const records = await recordsToSearch(db, terms, [...near]);
  const candidates = records.sort(latestFirst).map((record) => ({
    localId: record.localId,
    asTyped: terms.map((term) => matchesTerm(record.localId, record, term)),
    nearWords: spellingsIn(record.nameKey).filter((word) => near.has(word)),
  }));
  return ranked(terms, candidates);
}
