import type Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/lib/storage/sqlite/connection';
import { openedOnDemand } from '@/lib/storage/sqlite/files';
import { repairRows } from '@/lib/storage/sqlite/repair/repairRows';
import { openStore } from '@/lib/storage/sqlite/sqliteStore';

import { openDeviceDatabase } from './deviceDatabase';

export type BeforeStatement = (sql: string) => void | Promise<void>;

/** Real SQLite behind the app's connection. Like the app's own, it prepares each statement anew. */
export function nodeConnection(database: Sqlite.Database, before?: BeforeStatement): SqlConnection {
  return {
    async exec(sql) {
      await before?.(sql);
      database.exec(sql);
    },
    async query(sql, params) {
      await before?.(sql);
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(params) as SqlValue[][];
      statement.run(params);
      return [];
    },
  };
}

/** A store on one open connection. Damaged rows are repaired; damaged pages need `openStoreIn`. */
export function openSqliteStore(driver: SqlConnection) {
  const connection = openedOnDemand(async () => ({ ...driver, close: async () => undefined }));
  return openStore(connection, () => repairRows(connection));
}

export function openNodeStore(file = ':memory:') {
  return openSqliteStore(nodeConnection(openDeviceDatabase(file)));
}
