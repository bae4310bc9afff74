import type { Progress } from '@/utils/progress';

import { firstColumn, type SqlConnection } from '../connection';
import type { DatabaseFile } from '../files';
import { migrate, versionOf } from '../migrate';
import { MIGRATIONS } from '../migrations';
import { KEY_TABLES } from '../rebuildKeys';
import { tryRead } from './tryRead';

const ROWS_AT_ONCE = 128;
/** A search for the end of a dead stretch tries each of this many rows, then lengthens its steps as it goes. */
const ROWS_TRIED_SINGLY = 64;
const MOST_ROWS = 2 ** 24;

// The keys are rebuilt, and triggers count the rows again as they arrive.
const COPIED_TABLES = `
  SELECT name, sql LIKE '%WITHOUT ROWID' FROM sqlite_master AS own WHERE type = 'table' AND name NOT LIKE 'sqlite%'
  AND name NOT IN (${KEY_TABLES.map((table) => `'${table}'`)})
  AND NOT EXISTS (SELECT 1 FROM sqlite_master WHERE type = 'trigger' AND instr(sql, 'INTO ' || own.name || ' '))`;

/** SQL that spells out the columns' values as SQL. Drivers round large integers, and cut text at a zero byte. */
const spelt = (names: string[]): string =>
  names
    .map((name) => `iif(typeof(${name}) = 'text', 'CAST(X''' || hex(${name}) || ''' AS TEXT)', quote(${name}))`)
    .join(` || ',' || `);

async function copyTable(from: DatabaseFile, to: SqlConnection, table: string, withoutRowid: boolean): Promise<void> {
  const names = `SELECT name FROM pragma_table_info('${table}')`;
  const key = withoutRowid ? await firstColumn<string>(to, `${names} WHERE pk ORDER BY pk`) : ['rowid'];
  const select = `SELECT ${spelt(key)}, ${spelt(await firstColumn(to, names))} FROM ${table} NOT INDEXED`;

  /** Resolves to the last key that it copied, to '' if there was none, or to null if it met a bad page. */
  async function copyRows(where: string, limit: number, order = 'ASC'): Promise<string | null> {
    const sorted = `${select} WHERE ${where} ORDER BY ${key.map((name) => `${name} ${order}`)} LIMIT ${limit}`;
    const rows = await tryRead<[key: string, values: string]>(from, sorted);
    if (rows?.length) await to.exec(`INSERT OR IGNORE INTO ${table} VALUES ${rows.map(([, values]) => `(${values})`)}`);
    return rows && (rows.at(-1)?.[0] ?? '');
  }

  const top = async (column: string, source: string): Promise<number | undefined> =>
    (await tryRead<[number]>(from, `SELECT max(${column}) FROM ${source}`))?.[0]?.[0];

  /** The first rowid after `dead` from which reading can go on. */
  async function pastDeadRows(dead: number): Promise<number> {
    // If the table's last page is dead too, the newest record's number will do for all that matters.
    const highest = (await top('rowid', `${table} NOT INDEXED`)) ?? (await top('seq', 'sqlite_sequence')) ?? MOST_ROWS;
    for (let tried = dead, step = 1; tried < highest; tried += step) {
      step = Math.min(1 + Math.floor((tried - dead) / ROWS_TRIED_SINGLY), highest - tried);
      if ((await copyRows(`rowid >= ${tried + step}`, 1)) !== null) return step === 1 ? tried + 1 : pastDeadRows(tried);
    }
    return MOST_ROWS;
  }

  // There is no counting past a key that is text, so such a table is read from each end, up to a bad page.
  for (const [order, beyond] of Object.entries(withoutRowid ? { ASC: '>', DESC: '<' } : {})) {
    let last = await copyRows('1', 1, order);
    while (last) last = await copyRows(`(${key}) ${beyond} (${last})`, ROWS_AT_ONCE, order);
  }
  for (let next = 0; !withoutRowid && next < MOST_ROWS;) {
    const last = (await copyRows(`rowid >= ${next}`, ROWS_AT_ONCE)) ?? (await copyRows(`rowid >= ${next}`, 1));
    next = last === null ? await pastDeadRows(next) : Math.max(next, Number(last || MOST_ROWS)) + 1;
  }
}

/** Fills an empty file with each row that can be read of a damaged one, of any version. */
export async function copyFile(old: DatabaseFile, next: SqlConnection, progress: Progress): Promise<void> {
  const version = await versionOf(old);
  await migrate(next, MIGRATIONS.slice(0, version));
  await next.exec(`PRAGMA user_version = ${version}; PRAGMA foreign_keys = OFF`);
  const tables = await next.query(COPIED_TABLES, []);
  for (const [at, [table, withoutRowid]] of tables.entries()) {
    await copyTable(old, next, String(table), Boolean(withoutRowid));
    progress((at + 1) / tables.length);
  }
  // What hung on a lost row goes with it.
  for (const table of await firstColumn(next, 'SELECT DISTINCT "table" FROM pragma_foreign_key_check')) {
    await next.exec(`DELETE FROM "${table}" WHERE rowid IN (SELECT rowid FROM pragma_foreign_key_check('${table}'))`);
  }
  await next.exec('PRAGMA foreign_keys = ON');
}
