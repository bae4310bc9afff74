// The match keys and trait counts that a device keeps of its own records, made of the whole registry for one search.
import { setImmediate } from 'node:timers/promises';

import { LruMap } from 'toad-cache';

import { MOST_HOLDERS_OF_AN_ID } from '@/data/matchWeights';
import { countIdHolders, type Census } from '@/lib/domain/matching/duplicates';
import {
  decisiveKeysOf,
  isOneWordKey,
  matchKeysOf,
  NEAREST_PER_DECISIVE_KEY,
  NEAREST_PER_KEY,
  TRAITS,
  traitsOf,
} from '@/lib/domain/matching/identity';

import type { Scratch } from './scratch';
import type { Visit } from './visits';

const COUNTS_REMEMBERED = 5000;
/** Under a commoner word the nearest by birth are nearly all strangers, and the other keys find nearly all the rest. */
const MOST_HOLDERS_OF_ONE_WORD = 50;

type Posting = [key: number, seq: number, reach: number, sealed: Buffer];

/** A visit, and those born just before it that share one of its keys. */
export interface Neighbourhood {
  visit: Visit;
  neighbours: Visit[];
  /** How many of these there have been, and will be in all. */
  read: number;
  total: number;
}

export async function fillIndex(
  { db, digest, seal }: Scratch,
  visits: AsyncIterable<Visit[]>,
  onRead: (count: number) => void,
): Promise<void> {
  db.exec(`
    create table visits (seq integer primary key, likeness integer, sealed blob);
    create table keys (key integer, born_on text, seq integer, reach integer, wanted integer, one_word integer);
    create table traits (trait integer)`);
  const addVisit = db.prepare('insert into visits values (?, ?, ?)');
  const addKey = db.prepare('insert into keys values (?, ?, ?, ?, ?, ?)');
  const addTrait = db.prepare('insert into traits values (?)');
  let seq = 0;
  for await (const page of visits) {
    for (const visit of page) {
      const { localId, person, subject, wanted } = visit;
      const { birth, ...fields } = subject;
      const likeness = JSON.stringify([person, fields, birth?.bornOn, birth?.estimated, wanted]);
      seq += 1;
      addVisit.run(seq, digest(likeness), seal(seq, JSON.stringify(visit)));
      const decisive = decisiveKeysOf(subject);
      for (const key of matchKeysOf(subject)) {
        const reach = decisive.includes(key) ? NEAREST_PER_DECISIVE_KEY : NEAREST_PER_KEY;
        addKey.run(digest(key), birth?.bornOn ?? '', seq, reach, Number(wanted), Number(isOneWordKey(key)));
      }
      if (localId === person) for (const trait of traitsOf(subject)) addTrait.run(digest(trait));
    }
    onRead(seq);
    await setImmediate();
  }
  // Of a person's visits that read alike one is enough, and more would crowd other people out.
  db.exec(`
    delete from keys where seq in (select seq from visits except select min(seq) from visits group by likeness);
    create index keys_by_key on keys (key, wanted, one_word);
    create table shared_keys (key integer primary key, holders integer);
    insert into shared_keys select key, count(*) from keys group by key
      having count(*) > 1 and max(wanted) and not (max(one_word) and count(*) > ${MOST_HOLDERS_OF_ONE_WORD});
    create table census (trait integer primary key, people integer);
    insert into census select trait, count(*) from traits group by trait`);
}

export function* neighbourhoods({ db, unseal }: Scratch): Generator<Neighbourhood> {
  const total = db.prepare<[], number>('select sum(holders) from shared_keys').pluck().get() ?? 0;
  // Sorting the visits along with their keys is quicker than seeking each one on the disk.
  const postings = db.prepare<[], Posting>(`
    select key, seq, reach, sealed from keys not indexed
    cross join shared_keys using (key) cross join visits using (seq)
    order by keys.key, born_on, keys.seq`);
  let [read, lastKey] = [0, -1];
  let neighbours: Visit[] = [];
  for (const [key, seq, reach, sealed] of postings.raw().iterate()) {
    const visit: Visit = JSON.parse(unseal(seq, sealed));
    neighbours = key === lastKey ? neighbours.slice(-reach) : [];
    lastKey = key;
    yield { visit, neighbours, read: (read += 1), total };
    neighbours.push(visit);
  }
}

export function censusOf({ db, digest, unseal }: Scratch): Census {
  const countOf = db.prepare<[number], number>('select people from census where trait = ?').pluck();
  const underKey = db.prepare<[number], { seq: number; sealed: Buffer }>(`
    select seq, sealed from keys cross join visits using (seq) where key = ?
    order by born_on, keys.seq limit ${2 * NEAREST_PER_DECISIVE_KEY}`);
  const peopleWithId = (trait: string): number | null => {
    const visits = underKey.all(digest(trait)).map(({ seq, sealed }): Visit => JSON.parse(unseal(seq, sealed)));
    return countIdHolders(visits.map(({ subject }) => subject));
  };
  const holdersOf = (trait: string): number => {
    const counted = countOf.get(digest(trait)) ?? 0;
    if (trait.startsWith(TRAITS.id('')) && counted > MOST_HOLDERS_OF_AN_ID) return peopleWithId(trait) ?? counted;
    // On a device, the patient who is being checked is not counted yet.
    return Math.max(1, counted - 1);
  };
  const remembered = new LruMap<number>(COUNTS_REMEMBERED);
  return {
    get(trait) {
      const holders = remembered.get(trait) ?? holdersOf(trait);
      remembered.set(trait, holders);
      return holders;
    },
  };
}
