import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/lib/storage/sqlite/connection';
import { openStoreIn } from '@/lib/storage/sqlite/sqliteStore';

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

export async function openInMemory(before?: BeforeStatement) {
  const database = new Sqlite(':memory:');
  return { ...nodeConnection(database, before), close: async () => void database.close() };
}

/** A store on one open connection, with its second copy in memory. For damage, use a `Device`. */
export function openSqliteStore(driver: SqlConnection) {
  return openStoreIn({
    open: async (id) => (id === 1 ? { ...driver, close: async () => undefined } : openInMemory()),
    openInMemory,
    remove: async () => undefined,
    isSetAside: async () => false,
    setAside: () => Promise.reject(new Error('There is only one file')),
  });
}

export function openNodeStore(file = ':memory:') {
  return openSqliteStore(nodeConnection(openDeviceDatabase(file)));
}
