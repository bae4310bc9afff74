// Everything that is derived from a record for search and the duplicate check: its key columns, and its entries in
// search_grams, name_variants, match_keys and trait_counts.
import { eq, gt, sql, type SQL } from 'drizzle-orm';

import { parseStoredForm } from '@/lib/domain/form/formText';
import { identityOf, matchKeysOf, spellingsIn, traitsOf, type Identity } from '@/lib/domain/matching/identity';
import { variantsOf } from '@/lib/domain/search/nearSearch';
import { searchKeysOf, type Searchable } from '@/lib/domain/search/search';

import type { Database } from './connection';
import { each } from './each';
import { patients } from './schema/patients';
import { addToSearchIndex, removeFromSearchIndex, wordGram, type Indexed } from './searchIndex';

const REBUILT_AT_ONCE = 2048;

const { seq, localId, personId, createdBy, sexCode, villageCode, idDocTypeCode, bornOn, bornEstimated } = patients;
const { nameKey, phoneKey, idKey, searchText, joinedNames } = patients;
const sourceColumns = { sexCode, villageCode, idDocTypeCode, bornOn, bornEstimated };
export const identityColumns = { ...sourceColumns, nameKey, phoneKey, idKey };
const keyedColumns = { ...identityColumns, seq, localId, personId, createdBy, searchText, joinedNames };

type IdentityRow = Pick<typeof patients.$inferSelect, keyof typeof identityColumns>;
type KeyedRow = IdentityRow & Indexed & { personId: string | null };
type KeyColumns = Pick<KeyedRow, 'nameKey' | 'phoneKey' | 'idKey' | 'searchText' | 'joinedNames'>;

export function toIdentity<Row extends IdentityRow>(row: Row): Row & Identity {
  return { ...row, birth: row.bornOn === null ? null : { bornOn: row.bornOn, estimated: row.bornEstimated === true } };
}

export function keyColumnsOf(patient: Searchable): KeyColumns {
  const { nameKey, phoneKey, idKey } = identityOf({ details: patient.details, birth: null });
  return { nameKey, phoneKey, idKey, ...searchKeysOf(nameKey, patient) };
}

export async function keyedRow(db: Database, id: string): Promise<KeyedRow | undefined> {
  return (await db.select(keyedColumns).from(patients).where(eq(localId, id)))[0];
}

export function hasSameKeys(old: KeyedRow, row: KeyedRow): boolean {
  return (Object.keys(keyedColumns) as (keyof KeyedRow)[]).every((column) => old[column] === row[column]);
}

function matchKeyRows(rows: KeyedRow[]): SQL {
  const entries = rows.flatMap((row) => matchKeysOf(toIdentity(row)).map((key) => [key, row.bornOn ?? '', row.seq]));
  return sql`SELECT value ->> 0, value ->> 1, value ->> 2 FROM ${each(entries)} ORDER BY 1`;
}

function variantRows(rows: KeyedRow[]): SQL {
  const words = [...new Set(rows.flatMap((row) => spellingsIn(row.nameKey)))];
  const entries = words.flatMap((word) => variantsOf(word).map((variant) => [variant, word]));
  return sql`SELECT value ->> 0, value ->> 1 FROM ${each(entries)}`;
}

async function countTraits(db: Database, rows: KeyedRow[], change: 1 | -1): Promise<void> {
  const traits = rows.flatMap((row) => (row.personId === null ? traitsOf(toIdentity(row)) : []));
  await db.run(sql`
    INSERT INTO trait_counts SELECT value, ${change} FROM ${each(traits)} WHERE true
    ON CONFLICT (trait) DO UPDATE SET people = people + excluded.people`);
}

export async function addKeys(db: Database, rows: KeyedRow[]): Promise<void> {
  await addToSearchIndex(db, rows);
  await db.run(sql`INSERT OR IGNORE INTO name_variants ${variantRows(rows)}`);
  await db.run(sql`INSERT OR IGNORE INTO match_keys ${matchKeyRows(rows)}`);
  await countTraits(db, rows, 1);
}

/** Leaves nothing of the record behind: a name that nobody else has goes too. */
export async function removeKeys(db: Database, row: KeyedRow): Promise<void> {
  await removeFromSearchIndex(db, row);
  await db.run(sql`
    DELETE FROM name_variants WHERE (variant, word) IN (${variantRows([row])})
    AND NOT EXISTS (SELECT 1 FROM search_grams WHERE gram = ${wordGram('')} || word)`);
  await db.run(sql`DELETE FROM match_keys WHERE (match_key, born_on, seq) IN (${matchKeyRows([row])})`);
  await countTraits(db, [row], -1);
}

/**
 * Run it in a transaction. A migration calls it before the later ones have added their columns, so it names only those
 * that it needs.
 */
export async function rebuildPatientKeys(db: Database): Promise<void> {
  for (const table of ['search_grams', 'name_variants', 'match_keys', 'trait_counts']) {
    await db.run(sql.raw(`DELETE FROM ${table}`));
  }
  const { givenName, familyName, phone, idDocNumber, draftText } = patients;
  const columns = { ...sourceColumns, seq, localId, personId, createdBy, givenName, familyName, phone, idDocNumber };
  for (let after = 0; ;) {
    const stored = await db
      .select({ ...columns, draftText })
      .from(patients)
      .where(gt(seq, after))
      .orderBy(seq)
      .limit(REBUILT_AT_ONCE);
    if (stored.length === 0) return;
    const rows = stored.map((row) => {
      const typed = row.draftText === null ? null : parseStoredForm(row.draftText);
      return { ...row, ...keyColumnsOf({ details: row, draftText: typed }) };
    });
    const keys = rows.map((row) => [row.seq, row.nameKey, row.phoneKey, row.idKey, row.searchText, row.joinedNames]);
    await db.run(sql`
      UPDATE patients SET name_key = value ->> 1, phone_key = value ->> 2, id_key = value ->> 3,
        search_text = value ->> 4, joined_names = value ->> 5
      FROM ${each(keys)} WHERE seq = value ->> 0`);
    await addKeys(db, rows);
    after = Math.max(...rows.map((row) => row.seq));
  }
}
