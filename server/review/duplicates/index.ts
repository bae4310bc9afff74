// Puts the whole registry through the device's own matcher.
import { setImmediate } from 'node:timers/promises';

import { moveByDays } from '@/lib/domain/matching/comparison';
import { matchOf, pairOf } from '@/lib/domain/matching/duplicates';
import type { Census, Evidence } from '@/lib/domain/matching/evidence';

import type { Database } from '../../database/tables';
import { inSnapshot } from '../../database/transactions';
import { digestFor, renewMatchKeys, type Visit } from '../../keys/matchKeys';
import type { OnProgress } from '../../onProgress';
import { countPatients } from '../../patients/export/pages';
import { allLinks } from '../../patients/links';
import { inPages } from '../records';
import { pairKey, peopleKeptApart } from './apart';
import { censusOf } from './census';
import { fillIndex, neighbourhoods, visitsAt } from './matchIndex';
import { bestPairsIn, type BestPairs, type LikelyDuplicate } from './pairs';
import { namingFullFolder, openScratch, type Scratch } from './scratch';

export type { LikelyDuplicate } from './pairs';

/** Where each step begins and ends, as rough shares of the time. */
const STEPS = { renewing: [0, 0.25], reading: [0.25, 0.4], comparing: [0.4, 1] } as const;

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
  db: Database,
  census: Census,
  best: BestPairs,
  onShare: (share: number) => void,
): Promise<void> {
  const apart = await peopleKeptApart(db);
  for (const page of inPages(neighbourhoods(index))) {
    const visits = await visitsAt(
      index,
      db,
      page.flatMap(({ seq, neighbours }) => [seq, ...neighbours]),
    );
    for (const { seq, neighbours, share } of page) {
      const visit = visits.get(seq);
      for (const other of neighbours.map((neighbour) => visits.get(neighbour))) {
        if (!visit || !other || other.person === visit.person) continue;
        const [earlier, later] = other.day <= visit.day ? [other, visit] : [visit, other];
        const match = matchAtLaterVisit(earlier, later, census);
        if (!match) continue;
        const people = pairKey(visit.person, other.person);
        const found: LikelyDuplicate = { localIds: [earlier.localId, later.localId], reasons: match.reasons };
        if (!apart.has(people)) best.add(people, match.weight, found);
      }
      onShare(share);
    }
    // Or Ctrl+C would go unheard.
    await setImmediate();
  }
}

/**
 * The pairs of people who may be one, and whom the office has not decided on: strongest first, in pages. With `among`,
 * only those in which one of these records matches. It holds no transaction for long.
 */
export async function* openDuplicates(
  db: Database,
  among?: ReadonlySet<string>,
  onProgress?: OnProgress,
): AsyncGenerator<LikelyDuplicate[]> {
  if (among?.size === 0) return;
  const total = onProgress ? await countPatients(db, {}) : 0;
  const show = (step: keyof typeof STEPS, share: number): void => {
    const [start, end] = STEPS[step];
    onProgress?.(Math.round((start + (end - start) * Math.min(1, share)) * total), total);
  };
  const digest = await digestFor(db);
  await renewMatchKeys(db, digest, onProgress && ((done, due) => show('renewing', done / due)));
  const links = await inSnapshot(db, allLinks);
  // The pairs have a database of their own, since one that is being read can't be written.
  const [index, found] = [openScratch(), openScratch()];
  try {
    const counts = await fillIndex(index, db, { links, among }, (read) => show('reading', read / total));
    const best = bestPairsIn(found);
    const census = await censusOf(index, db, counts, digest);
    await compareNeighbours(index, db, census, best, (share) => show('comparing', share));
    yield* inPages(best.strongestFirst());
  } catch (error) {
    throw namingFullFolder(error);
  } finally {
    index.close();
    found.close();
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
