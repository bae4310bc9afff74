// Makes anew all that patientKeys.ts derives. A migration that needs this runs `FORGET_KEYS`, and however many do,
// the keys are rebuilt once, after the last.
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { parseStoredForm } from '@/lib/domain/form/formText';
import { partOf, type Progress } from '@/utils/progress';

import { databaseOver, firstColumn, type SqlConnection } from './connection';
import { each } from './each';
import { addEntries, gatherEntries, keyColumnsOf, keyedColumns, noEntries, type KeyedRow } from './patientKeys';
import type { patients } from './schema/patients';

export const KEY_TABLES = ['search_grams', 'name_variants', 'match_keys', 'trait_counts'];

export const FORGET_KEYS = KEY_TABLES.map((table) => `DELETE FROM ${table};`).join('');

const READ_AT_ONCE = 512;
/** Of a rebuild's time, about this share goes on reading the records. */
const READING = 0.55;

const SOURCES = ['givenName', 'familyName', 'phone', 'idDocNumber', 'draftText'] as const;
type Row = KeyedRow & Pick<typeof patients.$inferSelect, (typeof SOURCES)[number]>;

const NAMES = [...Object.keys(keyedColumns), ...SOURCES];

// As one JSON text, since mapping the rows one by one took longer than reading them.
const SELECT_ROWS = `
  SELECT json_group_array(json_object(${NAMES.map((name) => `'${name}', ${toSnakeCase(name)}`)}))
  FROM (SELECT ${NAMES.map(toSnakeCase)} FROM patients WHERE seq > ? ORDER BY seq LIMIT ${READ_AT_ONCE})`;

/** Every record has a gram for its owner, so the search index is empty only if there are none. */
export async function keysAreForgotten(connection: SqlConnection): Promise<boolean> {
  const forgotten = 'SELECT 1 FROM status_counts WHERE total > 0 AND NOT EXISTS (SELECT 1 FROM search_grams)';
  return (await firstColumn(connection, forgotten)).length > 0;
}

/** Run it in a transaction. */
export async function rebuildKeys(connection: SqlConnection, progress: Progress): Promise<void> {
  await connection.exec(FORGET_KEYS);
  const db = databaseOver(connection);
  const [total = 0] = await firstColumn<number>(connection, 'SELECT count(*) FROM patients');
  const entries = noEntries();
  for (let read = 0, after = 0; read < total; read += READ_AT_ONCE) {
    progress((READING * read) / total);
    const rows: Row[] = JSON.parse(String((await connection.query(SELECT_ROWS, [after]))[0]?.[0]));
    const keys = rows.map((row) => {
      const draftText = row.draftText === null ? null : parseStoredForm(row.draftText);
      gatherEntries(entries, Object.assign(row, keyColumnsOf({ details: row, draftText })));
      after = Math.max(after, row.seq);
      return [row.seq, row.nameKey, row.phoneKey, row.idKey, row.searchText, row.joinedNames];
    });
    await db.run(sql`
      UPDATE patients SET name_key = value ->> 1, phone_key = value ->> 2, id_key = value ->> 3,
        search_text = value ->> 4, joined_names = value ->> 5
      FROM ${each(keys)} WHERE seq = value ->> 0`);
  }
  await addEntries(db, entries, partOf(progress, READING, 1));
}
