import type { Database } from '../database/tables';
import { removeMatchKeys } from './matchKeys';
import { removeSearchKeys } from './searchKeys';

export const KEY_TABLES = ['search_keys', 'name_words', 'word_variants', 'match_keys'];

export async function eraseKeys(trx: Database, localIds: string[]): Promise<void> {
  await removeSearchKeys(trx, localIds);
  await removeMatchKeys(trx, localIds);
}
