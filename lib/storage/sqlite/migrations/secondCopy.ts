import { toCamelCase } from 'drizzle-orm/casing';

import { formTextOf } from '@/lib/domain/form/formText';

import type { SqlConnection } from '../connection';
import type { Migration } from '../migrate';

const TABLES = `
  -- At most one row. It rises with each write that the second copy shares, and so tells which file is behind.
  CREATE TABLE copy_stamp (id INTEGER PRIMARY KEY, writes INTEGER NOT NULL);

  INSERT INTO stored_values
    SELECT 'losses', json_object(
      'uploaded', sum(status IS 'uploaded'),
      'unsent', iif(count(part) = 0, sum(status IS NOT 'uploaded'), NULL),
      'awaitsRepair', json('false'))
    FROM losses WHERE coalesce(part, 'records') = 'records' HAVING count(*) > 0;
  DROP TABLE losses;
  DROP INDEX patients_to_repair;`;

/** A record that needed repair was a draft with no text. */
async function writeMissingDraftText(connection: SqlConnection): Promise<void> {
  const names = await connection.query(
    `SELECT name FROM pragma_table_info('patients') UNION SELECT name FROM pragma_table_info('vital_signs')`,
    [],
  );
  const pairs = names.map(([name]) => `'${toCamelCase(String(name))}', ${name}`);
  const rows = await connection.query(
    `SELECT json_object(${pairs}) FROM patients LEFT JOIN vital_signs ON patient_seq = seq
     WHERE status = 'draft' AND draft_text = ''`,
    [],
  );
  for (const row of rows.map(([json]) => JSON.parse(String(json)))) {
    const text = JSON.stringify(formTextOf(row, row));
    await connection.query('UPDATE patients SET draft_text = ? WHERE seq = ?', [text, row.seq]);
  }
}

export const secondCopy: Migration = async (connection) => {
  await connection.exec(TABLES);
  await writeMissingDraftText(connection);
};
