// What `patients find` looks in. These only narrow a search: the device's rules then decide on each record.
import { sql, type RawBuilder } from 'kysely';

import { nameKeyOf, spellingsIn } from '@/lib/domain/matching/identity';
import { variantsOf } from '@/lib/domain/search/nearSearch';
import { searchKeysOf, type SearchTerm } from '@/lib/domain/search/search';

import type { Database } from '../database/tables';
import type { SearchKeyRow } from '../database/tables/keys';
import type { PatientRow } from '../database/tables/patients';
import type { OnProgress } from '../onProgress';
import { isNotWithdrawn } from '../patients/export/pages';
import { inPages } from '../review/records';
import { renewKeys } from './renew';

const COLUMNS = ['givenName', 'familyName', 'phone', 'idDocNumber', 'takenAt'] as const;

function keysOf(details: Pick<PatientRow, (typeof COLUMNS)[number] | 'localId'>): SearchKeyRow {
  const { localId, takenAt } = details;
  const nameKey = nameKeyOf(details);
  return { localId, nameKey, ...searchKeysOf(nameKey, { details, draftText: null }), takenAt };
}

async function addVariants(trx: Database, words: string[]): Promise<void> {
  const known = await trx.selectFrom('wordVariants').select('word').distinct().where('word', 'in', words).execute();
  const added = new Set(words);
  for (const { word } of known) added.delete(word);
  const rows = [...added].flatMap((word) => variantsOf(word).map((variant) => ({ word, variant })));
  for (const page of inPages(rows)) await trx.insertInto('wordVariants').values(page).execute();
}

/** Also the variants of each word that nobody else has. */
export async function removeSearchKeys(trx: Database, localIds: string[]): Promise<void> {
  const removal = trx.deleteFrom('searchKeys').where('localId', 'in', localIds).returning(['number', 'nameKey']);
  for (const { number, nameKey } of await removal.execute()) {
    for (const word of spellingsIn(nameKey)) {
      await trx.deleteFrom('nameWords').where('word', '=', word).where('number', '=', number).execute();
      const holder = await trx
        .selectFrom('nameWords')
        .select('number')
        .where('word', '=', word)
        .limit(1)
        .executeTakeFirst();
      if (!holder) await trx.deleteFrom('wordVariants').where('word', '=', word).execute();
    }
  }
}

async function store(trx: Database, keys: SearchKeyRow[]): Promise<void> {
  await removeSearchKeys(
    trx,
    keys.map(({ localId }) => localId),
  );
  const last = await trx
    .selectFrom('searchKeys')
    .select('number')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const rows = keys.map((row, at) => ({ ...row, number: (last?.number ?? 0) + 1 + at }));
  await trx.insertInto('searchKeys').values(rows).execute();
  const holdings = rows.flatMap(({ number, nameKey }) =>
    [...new Set(spellingsIn(nameKey))].map((word) => ({ word, number })),
  );
  for (const page of inPages(holdings)) await trx.insertInto('nameWords').values(page).execute();
  for (const words of inPages(new Set(holdings.map(({ word }) => word)))) await addVariants(trx, words);
}

export function renewSearchKeys(db: Database, onProgress?: OnProgress): Promise<void> {
  return renewKeys(db, { kind: 'search', columns: COLUMNS, keysOf, store }, onProgress);
}

export async function wordsWithVariants(db: Database, variants: string[]): Promise<string[]> {
  if (variants.length === 0) return [];
  const rows = await db.selectFrom('wordVariants').select('word').distinct().where('variant', 'in', variants).execute();
  return rows.map(({ word }) => word);
}

/** Every match holds the term's core, though an ID number holds it in capitals. */
function holdsCore({ core, word, idPrefix }: SearchTerm): RawBuilder<boolean> {
  // A wildcard in a term only lets more through, but PostgreSQL would take a backslash for an escape.
  const pattern = `%${core.replaceAll('\\', '_')}%`;
  const places = [sql`lower(search_text)`, word && sql`joined_names`, idPrefix && sql`local_id`].filter(Boolean);
  return sql`(${sql.join(
    places.map((place) => sql`${place} like ${pattern}`),
    sql` or `,
  )})`;
}

/** At least every record that matches all of `terms`, or whose name has one of `words`. */
export function recordsToSearch(db: Database, terms: SearchTerm[], words: string[]): Promise<SearchKeyRow[]> {
  const holders = db.selectFrom('nameWords').select('number').where('word', 'in', words);
  return db
    .selectFrom('searchKeys')
    .select(['localId', 'nameKey', 'searchText', 'joinedNames', 'takenAt'])
    .where((eb) => eb.or([eb.and(terms.map(holdsCore)), ...(words.length > 0 ? [eb('number', 'in', holders)] : [])]))
    .where(isNotWithdrawn('searchKeys'))
    .execute();
}
