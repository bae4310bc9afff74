import { createStore, type Store } from '../store';
import { toStoreError } from '../storeError';
import { databaseOver, inTransaction, type SqlConnection } from './connection';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { sqliteRepository } from './repository';

// FULL, because "Saved" must outlive a dead battery. secure_delete, because a deleted patient must be gone.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -8000;`;

function rethrow(error: unknown): never {
  throw toStoreError(error);
}

/** Takes an open connection, already keyed if it is encrypted. Every failure is a `StoreError`. */
export async function openSqliteStore(driver: SqlConnection): Promise<Store> {
  const connection: SqlConnection = {
    exec: (sql) => driver.exec(sql).catch(rethrow),
    query: (sql, params) => driver.query(sql, params).catch(rethrow),
  };
  await connection.exec(PRAGMAS);
  await migrate(connection, MIGRATIONS);

  const db = databaseOver(connection);
  return createStore((announce) => sqliteRepository(db, announce), {
    read: (job) => job().catch(rethrow),
    write: (job) => inTransaction(connection, job).catch(rethrow),
  });
}
