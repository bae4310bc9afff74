// A decision that two people are two names a record of each, so it follows them through later visits and links.
import { personOf } from '@/lib/domain/people/links';

import type { Database } from '../../database/tables';
import { partedPairs } from '../../patients/linkDecisions';
import { linksFrom, personWith } from '../../patients/links';
import { inPages } from '../records';

/** The same in either order. */
export function pairKey(person: string, other: string): string {
  return [person, other].sort().join(' ');
}

/** The `pairKey` of each two people whom the office has dismissed or unlinked. `among` is all the records to look at. */
export async function peopleKeptApart(db: Database, among?: string[]): Promise<Set<string>> {
  const dismissals = db.selectFrom('dismissals').selectAll().where('kind', '=', 'duplicate');
  const dismissed = await (among ? dismissals.where('localId', 'in', among) : dismissals).execute();
  const pairs = [
    ...(await partedPairs(db, among)),
    ...dismissed.map(({ localId, about }) => [localId, about] as const),
  ];
  const apart = new Set<string>();
  for (const page of inPages(pairs)) {
    const links = await linksFrom(db, page.flat());
    for (const [a, b] of page) apart.add(pairKey(personOf(a, links), personOf(b, links)));
  }
  return apart;
}

/** Whether the office has said that these records' people are two. */
export async function areKeptApart(db: Database, localId: string, otherId: string): Promise<boolean> {
  const [one, other] = [await personWith(db, localId), await personWith(db, otherId)];
  return (await peopleKeptApart(db, [...one.localIds, ...other.localIds])).has(pairKey(one.id, other.id));
}
