import { LIMITS } from '@/lib/domain/limits';
import { toWire } from '@/lib/domain/people/patient';
import type { WirePatient } from '@/lib/domain/wire/patient';
import type { Database } from '@/server/database/tables';
import { applyChanges } from '@/server/master/applyChanges';
import { receiveBatch } from '@/server/patients/receive';
import { reviewPages } from '@/server/review/entries';

import { campPatient, type CampRow } from './camp';
import { seededRandom } from './random';

export async function addVillagesOf(db: Database, rows: CampRow[]): Promise<void> {
  const codes = [...new Set(rows.map(({ village }) => village))].filter(Boolean);
  await applyChanges(
    db,
    codes.map((code, at) => ({ list: 'village', code, label: `Village ${code}`, row: at + 1 })),
  );
}

/** As devices would send them if staff linked none. */
export function campRecords(rows: CampRow[]): WirePatient[] {
  const random = seededRandom(1);
  return rows.map((row, at) => ({ ...toWire(campPatient(row, at)), localId: random.uuid(), siteId: 'S1' }));
}

/** Counts the people who came more than once and those of them who get a right pair, and the pairs and the right ones. */
export async function scoreReview(db: Database, rows: CampRow[]) {
  await addVillagesOf(db, rows);
  const records = campRecords(rows);
  for (let start = 0; start < records.length; start += LIMITS.batchSize) {
    const results = await receiveBatch(db, records.slice(start, start + LIMITS.batchSize), 'user');
    const refused = results?.find(({ ok }) => !ok);
    if (refused) throw new Error(`The server refused a record: ${refused.error}`);
  }
  const personOf = new Map(records.map(({ localId }, at) => [localId, rows[at]?.person]));
  const pairs = [];
  for await (const page of reviewPages(db, {})) {
    for (const { kind, localIds } of page) if (kind === 'duplicate') pairs.push(localIds.map((id) => personOf.get(id)));
  }
  const right = pairs.filter(([one, other]) => one === other);
  const people = rows.map(({ person }) => person).sort();
  const returned = new Set(people.filter((person, at) => person === people[at + 1]));
  return { returned: returned.size, found: new Set(right.flat()).size, pairs: pairs.length, right: right.length };
}
