import type { Progress } from '@/utils/progress';

import { databaseOver, firstColumn, inTransaction, type SqlConnection } from '../connection';
import type { DatabaseFile } from '../files';
import { SHOW_NEWEST_IF_UNKNOWN } from '../masterVersions';
import { migrate } from '../migrate';
import { MIGRATIONS } from '../migrations';
import { ADD_MISSING_RECEIPTS } from '../migrations/receipts';
import { addKeys, keyedRow, removeKeys } from '../patientKeys';
import { IS_BROKEN } from '../patientRows';
import { keysAreForgotten, rebuildKeys } from '../rebuildKeys';
import { entriesIn, distinctInChunks, NEEDED_IDS } from '../secondCopy/entries';
import type { Stamp } from '../secondCopy/file';
import { sqliteValues } from '../values';
import { tryRead } from './tryRead';

/** The second copy, as a database in memory. */
export type Unpacked = { database: DatabaseFile; stamp: Stamp };

type Totals = [uploaded: number, unsent: number];

const SELECT_TOTALS = `
  SELECT total(total * (status = 'uploaded')), total(total * (status != 'uploaded')) FROM status_counts`;

/** The columns that Drizzle parses. */
export const JSON_COLUMNS = ['patients.last_error', 'upload_log.short_ids', 'stored_values.value'];

// Entries of the lists may be gone, and a pull brings only what has changed, unless it is told to start over.
const PULL_EVERYTHING = `
  DELETE FROM stored_values WHERE key = 'masterDownload';
  UPDATE stored_values SET value = json_remove(json_set(value, '$.lastPulledAt', NULL), '$.cursor')
    WHERE key = 'masterState';`;

// What the device had learnt from the office may be gone too. No server knows this cursor, so it tells all again.
const LEARN_EVERYTHING = `UPDATE stored_values SET value = '"lost"' WHERE key = 'changesCursor';`;

/** First empties each cut value, or drops its row if it can't be empty, since a migration may read them. */
export async function migrateDespiteCutJson(database: SqlConnection): Promise<void> {
  for (const [table, column] of JSON_COLUMNS.map((name) => name.split('.'))) {
    const info = `SELECT "notnull" FROM pragma_table_info('${table}') WHERE name = '${column}'`;
    for (const required of await firstColumn(database, info)) {
      const drop = required ? `DELETE FROM ${table}` : `UPDATE ${table} SET ${column} = NULL`;
      await database.exec(`${drop} WHERE NOT json_valid(coalesce(${column}, 0))`);
    }
  }
  await migrate(database, MIGRATIONS);
}

// A record that lost values must not pass for a whole one.
const DROP_BROKEN = `DELETE FROM patients
  WHERE seq IN (SELECT seq FROM patients LEFT JOIN vital_signs ON patient_seq = seq WHERE ${IS_BROKEN}) RETURNING 1`;

/** The second copy is right about all that it has, and an unsent record that it lacks was deleted. */
async function restoreEntries({ database: unpacked, stamp }: Unpacked, database: SqlConnection): Promise<void> {
  const [from, to, db] = [await entriesIn(unpacked), await entriesIn(database), databaseOver(database)];
  const copied = await firstColumn<string>(unpacked, `SELECT local_id FROM patients UNION ${NEEDED_IDS}`);
  const unsent = `${NEEDED_IDS} EXCEPT SELECT local_id FROM patients WHERE status = 'uploaded'`;
  for (const chunk of distinctInChunks([...copied, ...(await firstColumn<string>(database, unsent))])) {
    const present = await to.read(chunk);
    const differing = (await from.read(chunk)).filter(([, rows], at) => rows !== present[at]?.[1]);
    for (const [id] of differing) await keyedRow(db, id).then((row) => row && removeKeys(db, row));
    await to.write(differing);
    for (const [id] of differing) await keyedRow(db, id).then((row) => row && addKeys(db, [row]));
  }
  await database.exec(`
    REPLACE INTO copy_stamp VALUES (1, ${stamp.writes}); DELETE FROM sqlite_sequence WHERE name = 'patients';
    INSERT INTO sqlite_sequence VALUES ('patients', ${stamp.lastSeq})`);
}

/** `expected` is null if nothing can tell how many records there were. */
async function countLosses(database: SqlConnection, expected: Totals | null, awaitsRepair: boolean): Promise<void> {
  const values = sqliteValues(databaseOver(database), () => undefined);
  const earlier = (await values.get('losses')) ?? { uploaded: 0, unsent: 0 };
  const present = (await database.query(SELECT_TOTALS, []))[0] as Totals;
  // While a repair waited, all that the old file holds was counted as unreadable, so this count can fall.
  const uploaded = Math.max(0, earlier.uploaded + (expected ?? present)[0] - present[0]);
  const unsent = expected && earlier.unsent !== null ? earlier.unsent + Math.max(0, expected[1] - present[1]) : null;
  await values.set('losses', uploaded > 0 || unsent !== 0 || awaitsRepair ? { uploaded, unsent, awaitsRepair } : null);
}

/** Makes whole a database whose pages are sound: the `old` one itself, or the one that takes its place. */
export async function repairRows(
  database: SqlConnection,
  old: DatabaseFile,
  copy: Unpacked | null,
  progress: Progress,
): Promise<void> {
  const expected: Totals | undefined = copy
    ? [copy.stamp.uploaded, 0]
    : (await tryRead<Totals>(old, SELECT_TOTALS))?.[0];
  await migrateDespiteCutJson(database);
  await inTransaction(database, async () => {
    const dropped = await firstColumn(database, DROP_BROKEN);
    if (dropped.length > 0 || (await keysAreForgotten(database))) await rebuildKeys(database, progress);
    if (copy) await restoreEntries(copy, database);
    await database.exec(ADD_MISSING_RECEIPTS + SHOW_NEWEST_IF_UNKNOWN + PULL_EVERYTHING + LEARN_EVERYTHING);
    await countLosses(database, expected ?? null, database === copy?.database);
  });
  progress(1);
}
