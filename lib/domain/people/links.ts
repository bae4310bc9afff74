/** By `localId`, the record that staff linked each return visit to. It may have been deleted since. */
export type Links = ReadonlyMap<string, string>;

/**
 * A person is all the records that links join. This gives the same ID for each of them: the one at which their links
 * end, which is the first visit's, whether or not that record still exists.
 */
export function personOf(localId: string, links: Links): string {
  const followed = new Set<string>();
  for (let id = localId; ;) {
    const next = links.get(id);
    if (next === undefined) return id;
    followed.add(id);
    if (followed.has(next)) return firstInRing([...followed], next);
    id = next;
  }
}

/** Links that lead back to `start` have no end, so any one of the ring will do, if it is always the same. */
function firstInRing(path: string[], start: string): string {
  return path.slice(path.indexOf(start)).reduce((first, id) => (id < first ? id : first));
}

/** The IDs of all the records of one person, the deleted among them too. */
export function recordsOfPerson(person: string, links: Links): string[] {
  return [...new Set([person, ...links.keys()])].filter((id) => personOf(id, links) === person);
}
