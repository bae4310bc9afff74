import { CamelCasePlugin, Kysely, type Dialect } from 'kysely';

import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { openSqliteFile, sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

export interface DatabaseLocation {
  dataDir: string;
  /** When set, PostgreSQL is used and `dataDir` is not. */
  databaseUrl?: string;
}

export function databaseOn(dialect: Dialect): Database {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

/** Without `create`, a mistyped folder is an error and not an empty registry. */
export async function openDatabase(
  { dataDir, databaseUrl }: DatabaseLocation,
  options: { create: boolean },
): Promise<Database> {
  const db = databaseOn(databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(openSqliteFile(dataDir, options)));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
