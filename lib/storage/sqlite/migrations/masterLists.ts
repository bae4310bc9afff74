import { listKey } from '@/lib/domain/search/listSearch';

import type { SqlConnection } from '../connection';
import type { Migration } from '../migrate';

async function rebuildKeys(connection: SqlConnection, table: string, nameColumn: string): Promise<void> {
  const rows = await connection.query(`SELECT rowid, ${nameColumn}, region, code FROM ${table}`, []);
  const keys = rows.map(([rowid, name, region, code]) => [rowid, listKey(`${name}`, `${region}`, `${code}`)]);
  await connection.query(
    `UPDATE ${table} SET search_text = value->>1 FROM json_each(?) WHERE ${table}.rowid = value->>0`,
    [JSON.stringify(keys)],
  );
}

export const masterLists: Migration = async (connection) => {
  await connection.exec(`
    ALTER TABLE master_items ADD COLUMN region TEXT NOT NULL DEFAULT '';
    ALTER TABLE sites ADD COLUMN search_text TEXT NOT NULL DEFAULT '';`);
  await rebuildKeys(connection, 'master_items', 'label');
  await rebuildKeys(connection, 'sites', 'name');
  await connection.exec(`
    CREATE TABLE master_pages (seq INTEGER PRIMARY KEY, sites TEXT NOT NULL, items TEXT NOT NULL);
    -- A pick list's names that begin with what was typed.
    CREATE INDEX master_names ON master_items (list_type, active, search_text);
    -- Site Picker in order, and its search.
    CREATE INDEX site_names ON sites (active, search_text);`);
};
