import { Migrator, type Migration } from 'kysely';

import { Refusal } from '../refusal';
import * as firstTables from './migrations/0001_first_tables';
import type { Database } from './tables';

/** Add to the end. A migration that has been released is never edited. */
const MIGRATIONS: Record<string, Migration> = { '0001_first_tables': firstTables };

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const fromLaterRelease = error instanceof Error && /previously executed migration .* is missing/.test(error.message);
  throw fromLaterRelease ? new Refusal('A later release wrote this database. Install that release to open it.') : error;
}
