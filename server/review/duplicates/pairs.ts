import type { MatchReason } from '@/lib/domain/matching/duplicates';

import type { Scratch } from './scratch';

export interface LikelyDuplicate {
  /** Of the two people's visits, the two that match best. */
  localIds: [string, string];
  reasons: MatchReason[];
}

/** Keeps the best match of each two people. */
export interface BestPairs {
  add(people: string, weight: number, pair: LikelyDuplicate): void;
  strongestFirst(): Generator<LikelyDuplicate>;
}

export function bestPairsIn(db: Scratch): BestPairs {
  db.exec('create table pairs (people text primary key, weight real, pair text)');
  // Between equals the IDs decide, so that the order of finding doesn't.
  const keep = db.prepare(`
    insert into pairs values (?, ?, ?) on conflict do update set weight = excluded.weight, pair = excluded.pair
    where (excluded.weight, excluded.pair) > (weight, pair)`);
  const inOrder = db.prepare<[], string>('select pair from pairs order by weight desc, people').pluck();
  return {
    add: (people, weight, pair) => void keep.run(people, weight, JSON.stringify(pair)),
    *strongestFirst() {
      for (const pair of inOrder.iterate()) yield JSON.parse(pair);
    },
  };
}
