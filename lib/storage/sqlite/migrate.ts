import { StoreError } from '../storeError';
import { inTransaction, type SqlConnection } from './connection';

/** SQL, or code where rows must be rewritten. Either runs in one transaction. */
export type Migration = string | ((connection: SqlConnection) => Promise<void>);

export async function migrate(connection: SqlConnection, migrations: Migration[]): Promise<void> {
  const version = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > migrations.length) throw new StoreError('newer_format');
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(connection, async () => {
      await (typeof migration === 'string' ? connection.exec(migration) : migration(connection));
      await connection.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
