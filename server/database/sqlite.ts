import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect, type DialectAdapter, type SqliteDatabase } from 'kysely';
import { LruMap } from 'toad-cache';

import { SECOND } from '@/lib/domain/time/moments';

const OWNER_ONLY_FOLDER = 0o700;
export const OWNER_ONLY_FILE = 0o600;
const STATEMENTS_KEPT = 200;

/** SQLite can roll back a schema change, but Kysely's adapter says that it can't. A kill must not leave half of one. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicMigrationDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicMigrationAdapter();
  }
}

/** Kysely prepares each query afresh, and for a batch's 660 values that costs as much as validating it. */
function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LruMap<Sqlite.Statement>(STATEMENTS_KEPT);
  return {
    close: () => connection.close(),
    prepare: (source) => {
      const statement = statements.get(source) ?? connection.prepare(source);
      statements.set(source, statement);
      return statement;
    },
  };
}

export function sqliteDialect(connection: Sqlite.Database): Dialect {
  connection.pragma('journal_mode = WAL');
  // A phone takes an acknowledgement as final, so each commit must reach the disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Otherwise a batch's undo log, with its patients, goes through the system's temporary folder.
  connection.pragma('temp_store = MEMORY');
  return new AtomicMigrationDialect({ database: reusingStatements(connection) });
}

export function sqliteFileIn(dataDir: string): string {
  return path.join(dataDir, 'registry.db');
}

/** Makes the file if there is none. */
export function openSqliteFile(dataDir: string): Sqlite.Database {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY_FOLDER });
    // SQLite gives its journal files the permissions of this one.
    closeSync(openSync(file, 'a', OWNER_ONLY_FILE));
  }
  return new Sqlite(file, { timeout: 30 * SECOND });
}
