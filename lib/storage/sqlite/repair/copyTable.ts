import type { SqlConnection } from '../connection';
import type { DatabaseFile } from '../files';
import { tryRead } from './tryRead';

const ROWS_AT_ONCE = 256;
/** A search for the end of a dead stretch tries each of this many rows, then lengthens its steps as it goes. */
const ROWS_TRIED_SINGLY = 64;
const MOST_ROWS = 2 ** 24;

/** SQL that spells out the columns' values as SQL. Drivers round large integers, and cut text at a zero byte. */
function spelt(columns: string[]): string {
  return columns
    .map((name) => `iif(typeof(${name}) = 'text', 'CAST(X''' || hex(${name}) || ''' AS TEXT)', quote(${name}))`)
    .join(` || ',' || `);
}

/** Copies each row that can be read, into a table of the same shape. */
export async function copyTable(from: DatabaseFile, to: SqlConnection, table: string): Promise<void> {
  const namesWhere = async (condition: string): Promise<string[]> =>
    (await to.query(`SELECT name FROM pragma_table_info(?) WHERE ${condition}`, [table])).map(([name]) => `"${name}"`);
  const columns = await namesWhere('1 ORDER BY cid');
  const withoutRowid = (await to.query('SELECT 1 FROM pragma_table_list(?) WHERE wr', [table])).length > 0;
  const key = withoutRowid ? await namesWhere('pk ORDER BY pk') : ['rowid'];
  const source = `"${table}" NOT INDEXED`;

  const insert = (rows: string[]): Promise<void> =>
    to.exec(`INSERT OR IGNORE INTO "${table}" (${columns}) VALUES (${rows.join('), (')})`);

  /** Copies from the key `last` on, to the end of the table or to the first row that can't be read. */
  async function copyRun(order: 'ASC' | 'DESC', last: string | null): Promise<{ ended: boolean; last: string | null }> {
    for (let limit = ROWS_AT_ONCE; limit >= 1;) {
      // A search for what follows a rowid would visit that row's own page, which may be dead.
      const beyond = withoutRowid ? `(${key}) ${order === 'ASC' ? '>' : '<'} (${last})` : `rowid >= ${last} + 1`;
      const rows = await tryRead<[key: string, values: string]>(
        from,
        `SELECT ${spelt(key)}, ${spelt(columns)} FROM ${source} WHERE ${last === null ? '1' : beyond}
         ORDER BY ${key.map((name) => `${name} ${order}`)} LIMIT ${limit}`,
      );
      if (!rows) limit /= 2;
      else if (rows.length === 0) return { ended: true, last };
      else {
        await insert(rows.map(([, values]) => values));
        last = rows.at(-1)?.[0] ?? last;
      }
    }
    return { ended: false, last };
  }

  /** If the table's last page is dead too, the number of the newest record will do for all that matters. */
  async function highestRowid(): Promise<number> {
    const rows =
      (await tryRead<[number]>(from, `SELECT max(rowid) FROM ${source}`)) ??
      (await tryRead<[number]>(from, `SELECT seq FROM sqlite_sequence WHERE name = 'patients'`));
    return rows?.[0]?.[0] ?? MOST_ROWS;
  }

  /** The first rowid after `after` that lies on a good page. */
  async function nextRowid(after: number, highest: number): Promise<number | null> {
    for (let dead = after; dead < highest;) {
      const next = Math.min(dead + 1 + Math.floor((dead - after) / ROWS_TRIED_SINGLY), highest);
      const rows = await tryRead<[number]>(from, `SELECT rowid FROM ${source} WHERE rowid >= ${next} LIMIT 1`);
      if (rows) return next === dead + 1 ? (rows[0]?.[0] ?? null) : nextRowid(dead, next);
      dead = next;
    }
    return null;
  }

  let run = await copyRun('ASC', null);
  // There is no counting past a key that is text, so such a table is read from its other end.
  if (withoutRowid && !run.ended) await copyRun('DESC', null);
  for (let passed = 0; !withoutRowid && !run.ended;) {
    const rowid = await nextRowid(Math.max(passed, Number(run.last)), await highestRowid());
    if (rowid === null) return;
    run = await copyRun('ASC', String(rowid - 1));
    passed = rowid;
  }
}
