// Everything that is derived from a record for search and the duplicate check: its key columns, and its entries in
// search_grams, name_variants, match_keys and trait_counts.
import { eq, sql, type SQL } from 'drizzle-orm';

import { identityOf, matchKeysOf, spellingsIn, traitsOf, type Identity } from '@/lib/domain/matching/identity';
import { variantsOf } from '@/lib/domain/search/nearSearch';
import { searchKeysOf, type Searchable } from '@/lib/domain/search/search';
import { partOf, unheard } from '@/utils/progress';

import type { Database } from './connection';
import { createGrams, type Grams } from './grams';
import { patients } from './schema/patients';
import { addToSearchIndex, gatherGrams, removeFromSearchIndex, wordGram, type Indexed } from './searchIndex';

const { seq, localId, personId, createdBy, sexCode, villageCode, idDocTypeCode, bornOn, bornEstimated } = patients;
const { nameKey, phoneKey, idKey, searchText, joinedNames } = patients;
export const identityColumns = { sexCode, villageCode, idDocTypeCode, bornOn, bornEstimated, nameKey, phoneKey, idKey };
export const keyedColumns = { ...identityColumns, seq, localId, personId, createdBy, searchText, joinedNames };

type IdentityRow = Pick<typeof patients.$inferSelect, keyof typeof identityColumns>;
export type KeyedRow = IdentityRow & Indexed & { personId: string | null };
type KeyColumns = Pick<KeyedRow, 'nameKey' | 'phoneKey' | 'idKey' | 'searchText' | 'joinedNames'>;

export function toIdentity<Row extends IdentityRow>(row: Row): Row & Identity {
  return { birth: row.bornOn === null ? null : { bornOn: row.bornOn, estimated: Boolean(row.bornEstimated) }, ...row };
}

export function keyColumnsOf(patient: Searchable): KeyColumns {
  const { nameKey, phoneKey, idKey } = identityOf({ details: patient.details, birth: null });
  const { searchText, joinedNames } = searchKeysOf(nameKey, patient);
  return { nameKey, phoneKey, idKey, searchText, joinedNames };
}

export async function keyedRow(db: Database, id: string): Promise<KeyedRow | undefined> {
  return (await db.select(keyedColumns).from(patients).where(eq(localId, id)))[0];
}

export function hasSameKeys(old: KeyedRow, row: KeyedRow): boolean {
  return (Object.keys(keyedColumns) as (keyof KeyedRow)[]).every((column) => old[column] === row[column]);
}

/** The entries of any number of records. Those that SQLite will sort wait as JSON, which takes the least memory. */
export interface Entries {
  grams: Grams;
  words: Set<string>;
  matchKeys: string[];
  traits: string[];
}

export const noEntries = (): Entries => ({ grams: createGrams(), words: new Set(), matchKeys: [], traits: [] });

export function gatherEntries(entries: Entries, row: KeyedRow): Entries {
  const identity = toIdentity(row);
  gatherGrams(entries.grams, row);
  for (const word of spellingsIn(row.nameKey)) entries.words.add(word);
  entries.matchKeys.push(JSON.stringify([matchKeysOf(identity), row.bornOn ?? '', row.seq]));
  if (row.personId === null) entries.traits.push(JSON.stringify(traitsOf(identity)));
  return entries;
}

const eachOf = (jsons: string[]): SQL => sql`json_each(${`[${jsons.join()}]`})`;

function matchKeyRows({ matchKeys }: Entries): SQL {
  return sql`
    WITH record (keys, born_on, seq) AS MATERIALIZED (SELECT value -> 0, value ->> 1, value ->> 2 FROM ${eachOf(matchKeys)})
    SELECT value, born_on, seq FROM record, json_each(keys) ORDER BY 1, 2, 3`;
}

function variantRows({ words }: Entries): SQL {
  const pairs = [...words].map((word) => `${JSON.stringify(word)}:${JSON.stringify(variantsOf(word))}`);
  return sql`
    SELECT variant.value, word.key FROM json_each(${`{${pairs.join()}}`}) word, json_each(word.value) variant ORDER BY 1, 2`;
}

async function countTraits(db: Database, { traits }: Entries, change: 1 | -1): Promise<void> {
  await db.run(sql`
    INSERT INTO trait_counts SELECT trait.value, count(*) * ${change}
    FROM ${eachOf(traits)} record, json_each(record.value) trait WHERE true GROUP BY 1
    ON CONFLICT (trait) DO UPDATE SET people = people + excluded.people`);
}

export async function addEntries(db: Database, entries: Entries, progress = unheard): Promise<void> {
  await addToSearchIndex(db, entries.grams, partOf(progress, 0, 0.5));
  await db.run(sql`INSERT OR IGNORE INTO name_variants ${variantRows(entries)}`);
  progress(0.65);
  await db.run(sql`INSERT OR IGNORE INTO match_keys ${matchKeyRows(entries)}`);
  progress(0.9);
  await countTraits(db, entries, 1);
  progress(1);
}

export function addKeys(db: Database, rows: KeyedRow[]): Promise<void> {
  return addEntries(db, rows.reduce(gatherEntries, noEntries()));
}

/** Leaves nothing of the record behind: a name that nobody else has goes too. */
export async function removeKeys(db: Database, row: KeyedRow): Promise<void> {
  const entries = gatherEntries(noEntries(), row);
  await removeFromSearchIndex(db, row);
  await db.run(sql`
    DELETE FROM name_variants WHERE (variant, word) IN (${variantRows(entries)})
    AND NOT EXISTS (SELECT 1 FROM search_grams WHERE gram = ${wordGram('')} || word)`);
  await db.run(sql`DELETE FROM match_keys WHERE (match_key, born_on, seq) IN (${matchKeyRows(entries)})`);
  await countTraits(db, entries, -1);
}
