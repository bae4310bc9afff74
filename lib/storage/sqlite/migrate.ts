import { unheard } from '@/utils/progress';

import { StoreError } from '../storeError';
import { firstColumn, inTransaction, type SqlConnection } from './connection';

/** SQL, or code where rows must be rewritten. */
export type Migration = string | ((connection: SqlConnection) => Promise<void>);

/** How many migrations the database has had. */
export async function versionOf(connection: SqlConnection): Promise<number> {
  return (await firstColumn<number>(connection, 'PRAGMA user_version'))[0] ?? 0;
}

/** Runs those that the database hasn't had. Run it in a transaction. */
export async function runMigrations(
  connection: SqlConnection,
  migrations: Migration[],
  progress = unheard,
): Promise<void> {
  const version = await versionOf(connection);
  if (version > migrations.length) throw new StoreError('newer_format');
  const due = migrations.slice(version);
  for (const [at, migration] of due.entries()) {
    await (typeof migration === 'string' ? connection.exec(migration) : migration(connection));
    await connection.exec(`PRAGMA user_version = ${version + at + 1}`);
    progress((at + 1) / due.length);
  }
}

export async function migrate(connection: SqlConnection, migrations: Migration[]): Promise<void> {
  if ((await versionOf(connection)) === migrations.length) return;
  await inTransaction(connection, () => runMigrations(connection, migrations));
}
