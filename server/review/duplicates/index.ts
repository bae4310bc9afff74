// Puts the whole registry through the device's own matcher.
import { setImmediate } from 'node:timers/promises';

import { moveByDays } from '@/lib/domain/matching/comparison';
import { matchOf, pairOf } from '@/lib/domain/matching/duplicates';
import type { Census, Evidence } from '@/lib/domain/matching/evidence';

import type { Database } from '../../database/tables';
import { countPatients } from '../../patients/export/pages';
import { inPages } from '../records';
import { pairKey, peopleKeptApart } from './apart';
import { censusOf, fillIndex, neighbourhoods } from './matchIndex';
import { bestPairsIn, type BestPairs, type LikelyDuplicate } from './pairs';
import { namingFullFolder, openScratch, type Scratch } from './scratch';
import { visitPages, type Visit } from './visits';

export type { LikelyDuplicate } from './pairs';

export type OnProgress = (done: number, total: number) => void;

/** About this much of the time goes on reading the records, and the rest on comparing them. */
const READING_SHARE = 0.3;
/** The event loop must turn now and then, or Ctrl+C would go unheard. */
const VISITS_PER_TURN = 1000;

/** Ages are taken at the later visit, as its device would have, so the passing of time changes no pair. */
function matchAtLaterVisit(earlier: Visit, later: Visit, census: Census): Evidence | null {
  moveByDays(earlier.subject, later.day - earlier.day);
  const pair = pairOf(later.subject, earlier.subject, false, census);
  const match = pair && matchOf(pair, census);
  moveByDays(earlier.subject, earlier.day - later.day);
  return match;
}

async function compareNeighbours(
  index: Scratch,
  apart: Set<string>,
  best: BestPairs,
  onShare: (share: number) => void,
): Promise<void> {
  const census = censusOf(index);
  for (const { visit, neighbours, read, total } of neighbourhoods(index)) {
    for (const other of neighbours) {
      if (other.person === visit.person || !(other.wanted || visit.wanted)) continue;
      const [earlier, later] = other.day <= visit.day ? [other, visit] : [visit, other];
      const match = matchAtLaterVisit(earlier, later, census);
      if (!match) continue;
      const people = pairKey(visit.person, other.person);
      const found: LikelyDuplicate = { localIds: [earlier.localId, later.localId], reasons: match.reasons };
      if (!apart.has(people)) best.add(people, match.weight, found);
    }
    onShare(read / total);
    if (read % VISITS_PER_TURN === 0) await setImmediate();
  }
}

/**
 * The pairs of people who may be one, and whom the office has not decided on: strongest first, in pages. With `among`,
 * only those in which one of these records matches. It opens no transaction.
 */
export async function* openDuplicates(
  db: Database,
  among?: ReadonlySet<string>,
  onProgress?: OnProgress,
): AsyncGenerator<LikelyDuplicate[]> {
  if (among?.size === 0) return;
  const total = onProgress ? await countPatients(db, {}) : 0;
  const show = (share: number): void => onProgress?.(Math.round(share * total), total);
  // The pairs have a database of their own, since one that is being read can't be written.
  const [index, found] = [openScratch(), openScratch()];
  try {
    await fillIndex(index, visitPages(db, among), (read) => show(READING_SHARE * Math.min(1, read / total)));
    const best = bestPairsIn(found);
    await compareNeighbours(index, await peopleKeptApart(db), best, (share) =>
      show(1 - (1 - READING_SHARE) * (1 - share)),
    );
    yield* inPages(best.strongestFirst());
  } catch (error) {
    throw namingFullFolder(error);
  } finally {
    index.db.close();
    found.db.close();
  }
}

export async function countOpenDuplicates(
  db: Database,
  among?: ReadonlySet<string>,
  onProgress?: OnProgress,
): Promise<number> {
  let count = 0;
  for await (const page of openDuplicates(db, among, onProgress)) count += page.length;
  return count;
}

/** One pair for each other person who matches one of these records, which comes first in it. */
export async function likelyDuplicatesOf(
  db: Database,
  ownIds: string[],
  onProgress?: OnProgress,
): Promise<LikelyDuplicate[]> {
  const own = new Set(ownIds);
  const pairs: LikelyDuplicate[] = [];
  for await (const page of openDuplicates(db, own, onProgress)) pairs.push(...page);
  return pairs.map(({ localIds: [a, b], reasons }) => ({ localIds: own.has(a) ? [a, b] : [b, a], reasons }));
}
