import { firstColumn, type SqlConnection } from '../connection';
import type { DatabaseFile } from '../files';
import { migrate } from '../migrate';
import { MIGRATIONS } from '../migrations';
import { copyTable } from './copyTable';

/** `rebuildPatientKeys` fills these. */
const DERIVED = ['search_grams', 'name_variants', 'match_keys', 'trait_counts'];

// Triggers count the rows again as they arrive.
const COPIED_TABLES = `
  SELECT name FROM sqlite_master AS own WHERE type = 'table' AND name NOT LIKE 'sqlite%'
  AND NOT EXISTS (SELECT 1 FROM sqlite_master WHERE type = 'trigger' AND instr(sql, 'INTO ' || own.name || ' '))`;

/** Fills an empty file with each row that can be read of a damaged one, of any version. */
export async function copyFile(old: DatabaseFile, next: SqlConnection): Promise<void> {
  const [version] = await firstColumn<number>(old, 'PRAGMA user_version');
  await migrate(next, MIGRATIONS.slice(0, version));
  await next.exec(`PRAGMA user_version = ${version}; PRAGMA foreign_keys = OFF`);
  for (const table of await firstColumn<string>(next, COPIED_TABLES)) {
    if (!DERIVED.includes(table)) await copyTable(old, next, table);
  }
  // What hung on a lost row goes with it.
  for (const table of await firstColumn(next, 'SELECT DISTINCT "table" FROM pragma_foreign_key_check')) {
    await next.exec(`DELETE FROM "${table}" WHERE rowid IN (SELECT rowid FROM pragma_foreign_key_check('${table}'))`);
  }
  await next.exec('PRAGMA foreign_keys = ON');
}
