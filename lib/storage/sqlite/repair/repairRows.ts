import type { Losses } from '../../repository/damage';
import { databaseOver, firstColumn, type SqlConnection } from '../connection';
import { migrate } from '../migrate';
import { MIGRATIONS } from '../migrations';
import { ADD_MISSING_RECEIPTS } from '../migrations/receipts';
import { addKeys, keyedRow, removeKeys } from '../patientKeys';
import { IS_BROKEN } from '../patientRows';
import { entriesIn, inChunks, NEEDED_IDS } from '../secondCopy/entries';
import { sqliteValues } from '../values';

export type Totals = [uploaded: number, unsent: number];

export const SELECT_TOTALS = `
  SELECT total(total * (status = 'uploaded')), total(total * (status != 'uploaded')) FROM status_counts`;

/** The columns that Drizzle parses. */
export const JSON_COLUMNS = [
  ['patients', 'last_error'],
  ['upload_log', 'short_ids'],
  ['stored_values', 'value'],
  ['master_pages', 'sites'],
  ['master_pages', 'items'],
];

// Entries of the lists may be gone, and a pull brings only what has changed, unless it is told to start over.
const PULL_EVERYTHING = `
  DELETE FROM stored_values WHERE key = 'masterDownload';
  UPDATE stored_values SET value = json_remove(json_set(value, '$.lastPulledAt', NULL), '$.cursor')
    WHERE key = 'masterState';`;

/** First empties each cut value, or drops its row if it can't be empty, since a migration may read them. */
export async function migrateDespiteCutJson(database: SqlConnection): Promise<void> {
  for (const [table, column] of JSON_COLUMNS) {
    const info = `SELECT "notnull" FROM pragma_table_info('${table}') WHERE name = '${column}'`;
    for (const required of await firstColumn(database, info)) {
      const drop = required ? `DELETE FROM ${table}` : `UPDATE ${table} SET ${column} = NULL`;
      await database.exec(`${drop} WHERE NOT json_valid(coalesce(${column}, 0))`);
    }
  }
  await migrate(database, MIGRATIONS);
}

/** A record that lost values must not pass for a whole one. Says whether there was any. */
export async function dropBrokenRecords(database: SqlConnection): Promise<boolean> {
  const broken = `SELECT seq FROM patients LEFT JOIN vital_signs ON patient_seq = seq WHERE ${IS_BROKEN}`;
  return (await firstColumn(database, `DELETE FROM patients WHERE seq IN (${broken}) RETURNING 1`)).length > 0;
}

/** The second copy is right about all that it has, and an unsent record that it lacks was deleted. */
export async function restoreEntries(unpacked: SqlConnection, database: SqlConnection): Promise<void> {
  const [from, to, db] = [await entriesIn(unpacked), await entriesIn(database), databaseOver(database)];
  const ids = new Set([
    ...(await firstColumn<string>(unpacked, `SELECT local_id FROM patients UNION ${NEEDED_IDS}`)),
    ...(await firstColumn<string>(
      database,
      `${NEEDED_IDS} EXCEPT SELECT local_id FROM patients WHERE status = 'uploaded'`,
    )),
  ]);
  for (const chunk of inChunks([...ids])) {
    const present = await to.read(chunk);
    const differing = (await from.read(chunk)).filter(([, rows], at) => rows !== present[at]?.[1]);
    for (const [id] of differing) await keyedRow(db, id).then((row) => row && removeKeys(db, row));
    await to.write(differing);
    for (const [id] of differing) await keyedRow(db, id).then((row) => row && addKeys(db, [row]));
  }
}

/** Gets back what can be had again, and counts the records that can't. `expected` is null if nothing can tell. */
export async function settleLosses(
  database: SqlConnection,
  expected: Totals | null,
  awaitsRepair: boolean,
): Promise<void> {
  await database.exec(ADD_MISSING_RECEIPTS + PULL_EVERYTHING);
  const values = sqliteValues(databaseOver(database), () => undefined);
  const earlier = (await values.get('losses')) ?? { uploaded: 0, unsent: 0 };
  const [uploaded, unsent] = (await database.query(SELECT_TOTALS, []))[0] as Totals;
  const losses: Losses = {
    // While a repair waited, all that the old file holds was counted as unreadable.
    uploaded: Math.max(0, earlier.uploaded + (expected?.[0] ?? uploaded) - uploaded),
    unsent: expected && earlier.unsent !== null ? earlier.unsent + Math.max(0, expected[1] - unsent) : null,
    awaitsRepair,
  };
  await values.set('losses', losses.uploaded > 0 || losses.unsent !== 0 || awaitsRepair ? losses : null);
}
