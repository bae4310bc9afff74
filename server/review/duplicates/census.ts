// The counts of traits that a device keeps of its own records, here of the whole registry.
import { LruMap } from 'toad-cache';

import { MOST_HOLDERS_OF_AN_ID } from '@/data/matchWeights';
import { countIdHolders, type Census } from '@/lib/domain/matching/duplicates';

import type { Database } from '../../database/tables';
import type { Digest } from '../../keys/matchKeys';
import { decisiveKeysOfOver, underDecisiveKey, visitsAt, type TraitCounts } from './matchIndex';
import type { Scratch } from './scratch';

const COUNTS_REMEMBERED = 5000;

/** For each ID number that too many seem to have, how many people they are. Only an ID is both a trait and decisive. */
async function peopleWithCommonIds(index: Scratch, db: Database, counts: TraitCounts): Promise<TraitCounts> {
  const people: TraitCounts = new Map();
  for (const key of decisiveKeysOfOver(index, MOST_HOLDERS_OF_AN_ID)) {
    const counted = counts.get(key) ?? 0;
    if (counted <= MOST_HOLDERS_OF_AN_ID) continue;
    const seqs = underDecisiveKey(index, key);
    const visits = await visitsAt(index, db, seqs);
    people.set(key, countIdHolders(seqs.flatMap((seq) => visits.get(seq)?.subject ?? [])) ?? counted);
  }
  return people;
}

export async function censusOf(index: Scratch, db: Database, counts: TraitCounts, digest: Digest): Promise<Census> {
  const withCommonId = await peopleWithCommonIds(index, db, counts);
  // On a device, the patient who is being checked is not counted yet.
  const holdersOf = (trait: string): number => withCommonId.get(trait) ?? Math.max(1, (counts.get(trait) ?? 0) - 1);
  const remembered = new LruMap<number>(COUNTS_REMEMBERED);
  return {
    get(trait) {
      const holders = remembered.get(trait) ?? holdersOf(digest(trait));
      remembered.set(trait, holders);
      return holders;
    },
  };
}
