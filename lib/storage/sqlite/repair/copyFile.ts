import { databaseOver, inTransaction, type SqlConnection } from '../connection';
import type { DatabaseFile } from '../files';
import { rebuildPatientKeys } from '../patientKeys';
import { copyTable, type CopiedTable } from './copyTable';
import { lostRecords } from './lostRecords';
import { repairRows } from './repairRows';
import { TABLES } from './tables';

type SchemaRow = [type: string, name: string, sql: string];

/** Fills an empty file with all that can be read of a damaged one, of any version, and notes what can't. */
export async function copyFile(old: DatabaseFile, copy: SqlConnection): Promise<void> {
  const [[version] = []] = await old.query('PRAGMA user_version', []);
  const schema = (await old.query(
    `SELECT type, name, sql FROM sqlite_master WHERE name NOT LIKE 'sqlite%' ORDER BY rowid`,
    [],
  )) as SchemaRow[];
  await copy.exec('PRAGMA foreign_keys = OFF');
  await inTransaction(copy, () => copy.exec(schema.map(([, , sql]) => `${sql};\n`).join('')));
  await copy.exec(`PRAGMA user_version = ${Number(version)}`);

  // Triggers count the rows again as they arrive.
  const keptByTrigger = (table: string): boolean =>
    schema.some(([type, , sql]) => type === 'trigger' && sql.includes(`INTO ${table} `));
  const damaged = new Map<string, CopiedTable>();
  for (const [type, table] of schema) {
    if (type !== 'table' || TABLES[table]?.rebuilt || keptByTrigger(table)) continue;
    const copied = await copyTable(old, copy, table);
    if (!copied.intact) damaged.set(table, copied);
  }

  // What hung on a lost row goes with it.
  for (const [table] of await copy.query('SELECT DISTINCT "table" FROM pragma_foreign_key_check', [])) {
    await copy.exec(`DELETE FROM "${table}" WHERE rowid IN (SELECT rowid FROM pragma_foreign_key_check('${table}'))`);
  }
  await copy.exec('PRAGMA foreign_keys = ON');

  const patients = damaged.get('patients');
  await repairRows(copy, {
    tables: [...damaged.keys()],
    records: patients ? await lostRecords(old, copy) : [],
    partlyRead: patients?.partlyRead ?? [],
  });
  await inTransaction(copy, () => rebuildPatientKeys(databaseOver(copy)));
}
