import { StoreError } from '../../storeError';
import { firstColumn, inTransaction, type SqlConnection } from '../connection';
import { PRAGMAS, type DatabaseFile } from '../files';
import { migrate } from '../migrate';
import { MIGRATIONS } from '../migrations';
import { tryRead } from '../repair/tryRead';
import { EACH, entriesIn, distinctInChunks, type Entry } from './entries';

/** The main file's state at the copy's last write. */
export type Stamp = Record<'version' | 'writes' | 'lastSeq' | 'uploaded', number>;

// These never change, whatever the main file's tables become. The stamp is the entry with an empty ID.
export const COPY_SET_UP = `${PRAGMAS}
  CREATE TABLE IF NOT EXISTS entries (id TEXT PRIMARY KEY, rows TEXT NOT NULL, leaving INTEGER NOT NULL);
  CREATE INDEX IF NOT EXISTS entries_leaving ON entries (leaving) WHERE leaving;`;

export const COPIED_IDS = `SELECT id FROM entries WHERE id != '' ORDER BY rowid`;

export async function putEntries(copy: SqlConnection, entries: Entry[]): Promise<void> {
  const gone = entries.flatMap(([id, rows]) => (rows === null ? id : []));
  const kept = entries.filter(([, rows]) => rows !== null);
  if (gone.length > 0) await copy.query(`DELETE FROM entries WHERE id IN ${EACH}`, [JSON.stringify(gone)]);
  if (kept.length > 0) await copy.query(`REPLACE INTO entries VALUES ${kept.map(() => '(?, ?, ?)')}`, kept.flat());
}

const STAMP_IF_SOUND = `
  SELECT rows FROM entries WHERE id = '' AND (SELECT * FROM pragma_integrity_check LIMIT 1) = 'ok'
  AND NOT EXISTS (SELECT 1 FROM entries WHERE NOT json_valid(rows))`;

/** Null unless the whole copy is sound. This reads all of it, since nothing else would find damage in time. */
export async function soundStamp(copy: DatabaseFile): Promise<Stamp | null> {
  // Plain SQLite gives an I/O error for a long value on a page that was cut short.
  const ifCut = (error: StoreError): Promise<null> | null => (error.code === 'io_error' ? null : Promise.reject(error));
  const rows = await tryRead<[string]>(copy, STAMP_IF_SOUND).catch(ifCut);
  const stamp: Stamp | null = JSON.parse(rows?.[0]?.[0] ?? 'null');
  if (stamp && stamp.version > MIGRATIONS.length) throw new StoreError('newer_format');
  return stamp;
}

/** Fills an empty database with the copy's rows. They go in at their own version, and are migrated like any others. */
export async function unpack(copy: SqlConnection, { version }: Stamp, database: SqlConnection): Promise<void> {
  await migrate(database, MIGRATIONS.slice(0, version));
  const entries = await entriesIn(database);
  for (const ids of distinctInChunks(await firstColumn<string>(copy, COPIED_IDS))) {
    const chunk = await copy.query(`SELECT * FROM entries WHERE id IN ${EACH} ORDER BY rowid`, [JSON.stringify(ids)]);
    await inTransaction(database, () => entries.write(chunk as Entry[]));
  }
}
