import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

/** Drizzle, over a connection. */
export type Database = SqliteRemoteDatabase;

export type SqlValue = string | number | null;

/** The little that the store needs of a SQLite driver. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives each row as an array. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}

export function databaseOver(connection: SqlConnection): Database {
  return drizzle(
    async (sql, params, method) => {
      const rows = await connection.query(sql, params);
      return { rows: method === 'get' ? (rows[0] ?? []) : rows };
    },
    // Drizzle reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

export async function firstColumn<Value extends SqlValue>(connection: SqlConnection, sql: string): Promise<Value[]> {
  return (await connection.query(sql, [])).map(([value]) => value as Value);
}

/** Moves all that the -wal file holds into the database file. Says whether it could. */
export function emptyWal(connection: SqlConnection): Promise<boolean> {
  return firstColumn(connection, 'PRAGMA wal_checkpoint(TRUNCATE)').then(
    ([busy]) => !busy,
    () => false,
  );
}

/**
 * Not expo-sqlite's own helpers, which roll back each other's work or open a second connection
 * without the key, nor Drizzle's, whose ROLLBACK can hide the real error.
 */
export async function inTransaction<Result>(connection: SqlConnection, job: () => Promise<Result>): Promise<Result> {
  try {
    await connection.exec('BEGIN IMMEDIATE');
    const result = await job();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite may have rolled back already.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
