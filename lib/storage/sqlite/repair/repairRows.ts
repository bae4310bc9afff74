import { databaseOver, inTransaction, type SqlConnection } from '../connection';
import { migrate } from '../migrate';
import { MIGRATIONS } from '../migrations';
import { IS_BROKEN } from '../patientRows';
import { losses } from '../schema/damage';
import type { Loss } from './lostRecords';
import { TABLES } from './tables';

/** What copying a file has cost. */
interface CopyLosses {
  /** Those that lost rows. */
  tables: string[];
  records: Loss[];
  /** The `seq` of each record that lost values. */
  partlyRead: number[];
}

/** Empties each cut value, or drops its row if it can't be empty. Gives the tables that had any. */
async function dropCutJson(connection: SqlConnection): Promise<string[]> {
  const tables: string[] = [];
  for (const [table, { json = [] }] of Object.entries(TABLES)) {
    // The file may be from before a column.
    const columns = await connection.query('SELECT name, "notnull" FROM pragma_table_info(?)', [table]);
    for (const [column, required] of columns.filter(([name]) => json.includes(String(name)))) {
      const drop = required ? `DELETE FROM ${table}` : `UPDATE ${table} SET ${column} = NULL`;
      const dropped = await connection.query(`${drop} WHERE NOT json_valid(coalesce(${column}, 0)) RETURNING 1`, []);
      if (dropped.length > 0) tables.push(table);
    }
  }
  return tables;
}

/**
 * A record that lost values must not upload as if it were whole, so it becomes a draft with no text, which opens
 * with the values that are left. A draft whose text is whole has lost nothing, and the office has an Uploaded one.
 */
function repairRecords(seqs: number[]): string {
  const broken = `seq IN (${seqs})`;
  const needsRepair = `${broken} AND status != 'uploaded' AND json_valid(draft_text) IS NOT 1`;
  return `
    INSERT INTO losses (local_id, name, created_by, status)
      SELECT local_id, given_name || ' ' || family_name, created_by, status FROM patients
      WHERE ${broken} AND status = 'uploaded';
    INSERT INTO status_events (id, patient_local_id, from_status, to_status, at, message)
      SELECT hex(randomblob(16)), local_id, status, 'draft', strftime('%Y-%m-%dT%H:%M:%fZ'), 'damaged' FROM patients
      WHERE ${needsRepair};
    UPDATE patients SET status = 'draft', draft_text = '', retry_at = NULL, grace_ends_at = NULL, claim = NULL WHERE ${needsRepair};
    INSERT OR IGNORE INTO vital_signs (patient_seq, id, taken_at)
      SELECT seq, local_id, created_at FROM patients WHERE ${broken};
    -- substr stops at a zero byte.
    UPDATE patients SET notes = substr(notes, 1), person_id = nullif(substr(person_id, 1), '') WHERE ${broken};`;
}

/** Migrates a file whose pages are sound, repairs the rows that are not, and notes what was lost. */
export async function repairRows(
  connection: SqlConnection,
  { tables, records, partlyRead }: CopyLosses = { tables: [], records: [], partlyRead: [] },
): Promise<void> {
  // First, since a migration may read them.
  const cut = await dropCutJson(connection);
  await migrate(connection, MIGRATIONS);
  await inTransaction(connection, async () => {
    const broken = await connection.query(
      `SELECT seq FROM patients LEFT JOIN vital_signs ON patient_seq = seq WHERE ${IS_BROKEN}`,
      [],
    );
    await connection.exec(repairRecords([...partlyRead, ...broken.flat().map(Number)]));
    const db = databaseOver(connection);
    for (const record of records) await db.insert(losses).values(record);
    for (const table of new Set([...tables, ...cut])) {
      const { part, remedy } = TABLES[table] ?? {};
      // Lost records have been told of one by one.
      if (part && (table !== 'patients' || cut.includes(table))) await db.insert(losses).values({ part });
      if (remedy) await connection.exec(remedy);
    }
  });
}
