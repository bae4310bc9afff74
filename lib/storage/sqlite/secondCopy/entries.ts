// The second copy holds entries. An entry is all the rows, whole, that belong to one record or one stored value.
import { LIST_TYPES } from '@/data/fields';
import { inChunks } from '@/utils/inChunks';

import { StoreError } from '../../storeError';
import { firstColumn, type SqlConnection } from '../connection';
import { IS_SHOWN, SHOWN_PULL } from '../masterVersions';
import { IS_UNSENT_MISTAKE } from '../mistakes';
import { IS_BROKEN } from '../patientRows';

/** `rows` is JSON, and null if there are none. An entry is `leaving` once the office has its record. */
export type Entry = [id: string, rows: string | null, leaving: number];

const ENTRIES_AT_ONCE = 256;
export const EACH = '(SELECT value FROM json_each(?))';

/** The column that holds the entry's ID, and which rows need a second copy. Parents come before their children. */
const OWN_ROWS: Record<string, [column: string, needed: string]> = {
  patients: ['local_id', `status != 'uploaded'`],
  status_events: ['patient_local_id', 'false'],
  mistakes: ['patient_local_id', IS_UNSENT_MISTAKE],
  receipts: ['local_id', `patient_seq IS NULL OR (number IS NULL AND registry_id != '')`],
  withdrawals: ['local_id', 'true'],
  deleted_links: ['local_id', 'true'],
  office_links: ['local_id', 'false'],
  office_seals: ['local_id', 'false'],
  unsaved_forms: ['local_id', 'true'],
  stored_values: ['key', 'true'],
};

const shownIn = (list: string): string =>
  `SELECT rowid FROM master_items WHERE entry.value = 'lists' AND list_type = '${list}' AND ${IS_SHOWN}`;
const VILLAGES_LAST = [...LIST_TYPES.filter((list) => list !== 'village'), 'village'];

/**
 * The entry that a change to `new` touches, and an entry's rows. A form needs the lists, but not every village. They
 * join the stored value `lists`, which changes whenever they do.
 */
const JOINED_ROWS: Record<string, [touches: string | null, rows: string]> = {
  vital_signs: ['(SELECT local_id FROM patients WHERE seq = new.patient_seq)', 'patient_seq = record.seq'],
  master_items: [
    null,
    `rowid IN (SELECT rowid FROM master_items WHERE list_type = 'village' AND code = record.village_code AND ${IS_SHOWN}
      UNION ALL ${shownIn('site')} UNION ALL SELECT * FROM (${VILLAGES_LAST.map(shownIn).join(' UNION ALL ')} LIMIT 1000))`,
  ],
  master_labels: [
    null,
    `entry.value = 'lists' AND (list_type < 'village' OR list_type > 'village') AND pull <= ${SHOWN_PULL}`,
  ],
};

const own = Object.entries(OWN_ROWS);
const joined = Object.entries(JOINED_ROWS);

const noting = (table: string, event: string, id: string): string => `
  CREATE TEMP TRIGGER IF NOT EXISTS touch_${table}_${event} AFTER ${event} ON ${table}
  BEGIN INSERT INTO touched VALUES (${id}) ON CONFLICT DO NOTHING; END;`;

/** Until the connection closes, the table `touched` gathers the ID of each entry that changes. */
export const WATCH_ENTRIES = [
  'CREATE TEMP TABLE IF NOT EXISTS touched (id TEXT PRIMARY KEY) WITHOUT ROWID; DELETE FROM touched;',
  ...own.map(([table, [column]]) => noting(table, 'DELETE', `old.${column}`)),
  ...['INSERT', 'UPDATE'].flatMap((event) => [
    ...own.map(([table, [column]]) => noting(table, event, `new.${column}`)),
    ...joined.map(([table, [touches]]) => (touches ? noting(table, event, touches) : '')),
  ]),
].join('');

const neededIn = (table: string): string =>
  `SELECT ${OWN_ROWS[table]?.[0]} FROM ${table} WHERE (${OWN_ROWS[table]?.[1]})`;

export const NEEDED_IDS = [...Object.keys(OWN_ROWS).map(neededIn), `SELECT 'lists'`].join(' UNION ');

const IS_LEAVING = `record.status IS 'uploaded' AND NOT EXISTS (
  ${neededIn('receipts')} AND local_id = entry.value UNION ALL ${neededIn('unsaved_forms')} AND local_id = entry.value
  UNION ALL ${neededIn('mistakes')} AND patient_local_id = entry.value)`;

export function distinctInChunks(ids: string[]): Generator<string[]> {
  return inChunks(new Set(ids), ENTRIES_AT_ONCE);
}

export interface Entries {
  read(ids: string[]): Promise<Entry[]>;
  /** Each takes the place of the rows that have its ID. Run it in a transaction. */
  write(entries: Entry[]): Promise<void>;
}

/** Rows travel as arrays, so an entry fits only a database of the version that it came from. */
export async function entriesIn(database: SqlConnection): Promise<Entries> {
  const tables: { table: string; columns: string[] }[] = [];
  let select = `SELECT entry.value, record.seq AND ${IS_BROKEN}, ${IS_LEAVING}`;
  for (const [table, [column, joinedBy]] of [...own, ...joined]) {
    // Only a record's own number matters. Another row's could be taken by the time that it comes back.
    const names = `SELECT name FROM pragma_table_info('${table}') WHERE name != 'seq' OR '${table}' = 'patients'`;
    const columns = await firstColumn<string>(database, names);
    const where = OWN_ROWS[table] ? `${column} = entry.value` : joinedBy;
    if (columns.length > 0) tables.push({ table, columns });
    select += `, (SELECT json_group_array(json_array(${columns})) FROM ${table} WHERE ${where})`;
  }
  select += ` FROM json_each(?) AS entry LEFT JOIN patients AS record ON local_id = entry.value
    LEFT JOIN vital_signs ON patient_seq = seq`;

  return {
    read: async (ids) =>
      (await database.query(select, [JSON.stringify(ids)])).map(([id, broken, leaving, ...rows]) => {
        if (broken) throw new StoreError('damaged');
        const parts = tables.flatMap(({ table }, at) => (rows[at] === '[]' ? [] : `"${table}":${rows[at]}`));
        return [String(id), parts.length > 0 ? `{${parts}}` : null, Number(leaving)];
      }),

    async write(entries) {
      const ids = JSON.stringify(entries.map(([id]) => id));
      const contents = `[${entries.flatMap(([, rows]) => rows ?? [])}]`;
      for (const { table, columns } of tables) {
        const [idColumn] = OWN_ROWS[table] ?? [];
        if (idColumn) await database.query(`DELETE FROM ${table} WHERE ${idColumn} IN ${EACH}`, [ids]);
        await database.query(
          `INSERT ${idColumn ? '' : 'OR IGNORE'} INTO ${table} (${columns})
           SELECT ${columns.map((_, at) => `copied.value ->> ${at}`)}
           FROM json_each(?) AS entry, json_each(entry.value, '$.${table}') AS copied`,
          [contents],
        );
      }
    },
  };
}
