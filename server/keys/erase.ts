import { sql } from 'kysely';

import type { Database } from '../database/tables';

export const KEY_TABLES = ['search_keys', 'name_words', 'word_variants', 'match_keys'];

/** Also the words of the records' earlier versions, and the variants of any word that nobody else has. */
export async function eraseKeys(trx: Database, localIds: string[]): Promise<void> {
  await trx.deleteFrom('matchKeys').where('localId', 'in', localIds).execute();
  await trx.deleteFrom('searchKeys').where('localId', 'in', localIds).execute();
  await sql`delete from name_words
    where not exists (select 1 from search_keys where search_keys.number = name_words.number)`.execute(trx);
  await sql`delete from word_variants
    where not exists (select 1 from name_words where name_words.word = word_variants.word)`.execute(trx);
}
