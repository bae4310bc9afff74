import { existsSync } from 'node:fs';

import { CamelCasePlugin, Kysely, type Dialect } from 'kysely';

import { InputError } from '../inputError';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { openSqliteFile, sqliteDialect, sqliteFileIn } from './sqlite';
import type { Database, Tables } from './tables';

export interface DatabaseLocation {
  dataDir: string;
  /** When set, PostgreSQL is used and `dataDir` is not. */
  databaseUrl?: string;
}

export function databaseOn(dialect: Dialect): Database {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

export function noRegistryAt({ dataDir, databaseUrl }: DatabaseLocation): InputError {
  const cause = databaseUrl
    ? 'There is no registry in that PostgreSQL database. Check DATABASE_URL.'
    : `There is no registry in ${dataDir}. Set DATA_DIR to the server's data folder, and check that its disk is mounted.`;
  return new InputError(`${cause} To start a new registry, run "master import" and "user add" first.`);
}

/** Without `create`, a mistyped folder or database is an error and not an empty registry. */
export async function openDatabase(location: DatabaseLocation, { create }: { create: boolean }): Promise<Database> {
  const { dataDir, databaseUrl } = location;
  if (!create && !databaseUrl && !existsSync(sqliteFileIn(dataDir))) throw noRegistryAt(location);
  const db = databaseOn(databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(openSqliteFile(dataDir)));
  try {
    if (!create && !(await db.introspection.getTables()).some(({ name }) => name === 'registry'))
      throw noRegistryAt(location);
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
