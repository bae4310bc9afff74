import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/lib/storage/sqlite/connection';
import { openStoreIn } from '@/lib/storage/sqlite/sqliteStore';
import { createStatementCache } from '@/utils/statementCache';

import { openDeviceDatabase } from './deviceDatabase';

export type BeforeStatement = (sql: string) => void | Promise<void>;

/** Real SQLite behind the app's connection. It keeps prepared statements just as the app's own does. */
export function nodeConnection(database: Sqlite.Database, before?: BeforeStatement): SqlConnection {
  const statements = createStatementCache(
    async (sql) => database.prepare(sql),
    async () => undefined,
  );
  return {
    async exec(sql) {
      await before?.(sql);
      database.exec(sql);
    },
    async query(sql, params) {
      await before?.(sql);
      return statements.use(sql, async (statement) =>
        statement.reader ? (statement.raw().all(params) as SqlValue[][]) : (statement.run(params), []),
      );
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
