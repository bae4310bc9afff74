// Sorts the registry's match keys for one search, so that the visits under each key lie together in order of birth.
import { setImmediate } from 'node:timers/promises';

import { NEAREST_PER_DECISIVE_KEY, NEAREST_PER_KEY } from '@/lib/domain/matching/identity';
import { personOf, type Links } from '@/lib/domain/people/links';

import type { Database } from '../../database/tables';
import { digestPages, digestsIn, visitsWithIds, type Visit } from '../../keys/matchKeys';
import type { Scratch } from './scratch';

/** Under a commoner word the nearest by birth are nearly all strangers, and the other keys find nearly all the rest. */
const MOST_HOLDERS_OF_ONE_WORD = 50;
const KINDS_OF_KEY = ['decisiveKeys', 'oneWordKeys', 'otherKeys'] as const;
const DECISIVE = KINDS_OF_KEY.indexOf('decisiveKeys');
const ONE_WORD = KINDS_OF_KEY.indexOf('oneWordKeys');

/** A visit's number in the index. */
export type Seq = number;
export type PersonVisit = Visit & { person: string };

/** By a trait's digest, how many people have it. */
export type TraitCounts = Map<string, number>;

export interface Search {
  links: Links;
  /** A pair counts only if one of its two records is among these. By default any does. */
  among?: ReadonlySet<string>;
}

/** A visit, and those born just before it that share one of its keys. */
export interface Neighbourhood {
  seq: Seq;
  neighbours: Seq[];
  /** How much of the index has been read, from 0 to 1. */
  share: number;
}

/** Whether a key of some record is worth sorting. `isFirstVisit` says that the record stands for a person. */
type KeyFilter = (key: string, kind: number, isFirstVisit: boolean) => boolean;

/** Passes the keys that these records have, and of a word no more than it takes to show that it is too common. */
async function keysSharedWith(db: Database, localIds: Iterable<string>): Promise<KeyFilter> {
  const peopleUnder = new Map<string, number>();
  for await (const page of digestPages(db, localIds)) {
    const keys = page.flatMap((record) => KINDS_OF_KEY.flatMap((kind) => digestsIn(record[kind])));
    for (const key of keys) peopleUnder.set(key, 0);
  }
  return (key, kind, isFirstVisit) => {
    const people = peopleUnder.get(key);
    if (people === undefined || people > MOST_HOLDERS_OF_ONE_WORD) return false;
    if (kind === ONE_WORD && isFirstVisit) peopleUnder.set(key, people + 1);
    return true;
  };
}

export async function fillIndex(
  index: Scratch,
  db: Database,
  { links, among }: Search,
  onRead: (count: number) => void,
): Promise<TraitCounts> {
  index.exec(`
    create table visits (seq integer primary key, local_id text, person text, likeness text, wanted integer);
    create table keys (key text, born_on text, seq integer, kind integer, wanted integer)`);
  const addVisit = index.prepare('insert into visits values (?, ?, ?, ?, ?)');
  const addKey = index.prepare('insert into keys values (?, ?, ?, ?, ?)');
  const isWorthSorting: KeyFilter = among ? await keysSharedWith(db, among) : () => true;
  const counts: TraitCounts = new Map();
  let seq = 0;
  for await (const page of digestPages(db)) {
    for (const record of page) {
      const { localId, bornOn, likeness, traits } = record;
      const person = personOf(localId, links);
      const wanted = Number(among?.has(localId) ?? true);
      const isFirstVisit = localId === person;
      let isIndexed = false;
      seq += 1;
      for (const [kind, column] of KINDS_OF_KEY.entries()) {
        for (const key of digestsIn(record[column])) {
          if (!isWorthSorting(key, kind, isFirstVisit)) continue;
          addKey.run(key, bornOn, seq, kind, wanted);
          isIndexed = true;
        }
      }
      if (isIndexed) addVisit.run(seq, localId, person, likeness, wanted);
      if (isFirstVisit) for (const trait of digestsIn(traits)) counts.set(trait, (counts.get(trait) ?? 0) + 1);
    }
    onRead(seq);
    await setImmediate();
  }
  // Of a person's visits that read alike one is enough, and more would crowd other people out.
  index.exec(`
    delete from keys where seq in (
      select seq from visits except select min(seq) from visits group by likeness, person, wanted);
    create index keys_in_order on keys (key, born_on, seq, kind, wanted);
    create table shared_keys (key text primary key, kind integer, holders integer) without rowid;
    insert into shared_keys select key, max(kind), count(*) from keys group by key
      having count(*) > 1 and not (max(kind) = ${ONE_WORD} and count(*) > ${MOST_HOLDERS_OF_ONE_WORD})`);
  return counts;
}

/** Of two neighbours, at least one is among the records of the search. */
export function* neighbourhoods(index: Scratch): Generator<Neighbourhood> {
  const total = index.prepare<[], number>('select sum(holders) from shared_keys').pluck().get() ?? 0;
  const postings = index.prepare<[], [key: string, seq: Seq, kind: number, wanted: number]>(`
    select key, seq, keys.kind, wanted from shared_keys cross join keys using (key)
    order by shared_keys.key, born_on, seq`);
  let [read, lastKey] = [0, ''];
  let before: { seq: Seq; wanted: number }[] = [];
  for (const [key, seq, kind, wanted] of postings.raw().iterate()) {
    before = key === lastKey ? before.slice(-(kind === DECISIVE ? NEAREST_PER_DECISIVE_KEY : NEAREST_PER_KEY)) : [];
    lastKey = key;
    read += 1;
    const neighbours = before.filter((other) => wanted || other.wanted).map((other) => other.seq);
    if (neighbours.length > 0) yield { seq, neighbours, share: read / total };
    before.push({ seq, wanted });
  }
}

/** The keys that can warn by themselves, and that over `count` visits share. */
export function decisiveKeysOfOver(index: Scratch, count: number): string[] {
  const keys = index.prepare<[], string>(`select key from shared_keys where kind = ${DECISIVE} and holders > ${count}`);
  return keys.pluck().all();
}

/** As many as a device reads under such a key, eldest first. */
export function underDecisiveKey(index: Scratch, key: string): Seq[] {
  const seqs = `select seq from keys where key = ? order by born_on, seq limit ${2 * NEAREST_PER_DECISIVE_KEY}`;
  return index.prepare<[string], Seq>(seqs).pluck().all(key);
}

/** Reads these visits from the registry. One that has been erased since is left out. */
export async function visitsAt(index: Scratch, db: Database, seqs: Seq[]): Promise<Map<Seq, PersonVisit>> {
  const indexed = index
    .prepare<[string], [seq: Seq, localId: string, person: string]>(
      'select seq, local_id, person from visits where seq in (select value from json_each(?))',
    )
    .raw()
    .all(JSON.stringify(seqs));
  const stored = await visitsWithIds(
    db,
    indexed.map(([, localId]) => localId),
  );
  const byId = new Map(stored.map((visit) => [visit.localId, visit]));
  const visits = new Map<Seq, PersonVisit>();
  for (const [seq, localId, person] of indexed) {
    const visit = byId.get(localId);
    if (visit) visits.set(seq, Object.assign(visit, { person }));
  }
  return visits;
}
