import { Migrator, type Migration } from 'kysely';

import { InputError } from '../inputError';
import * as firstTables from './migrations/0001_first_tables';
import * as visits from './migrations/0002_visits';
import * as master from './migrations/0003_master';
import * as receipts from './migrations/0004_receipts';
import * as accounts from './migrations/0005_accounts';
import * as office from './migrations/0006_office';
import * as signedTokens from './migrations/0007_signed_tokens';
import * as deviceCounts from './migrations/0008_device_counts';
import * as withdrawnLinks from './migrations/0009_withdrawn_links';
import * as mistakes from './migrations/0010_mistakes';
import * as recordChanges from './migrations/0011_record_changes';
import * as officeLinks from './migrations/0012_office_links';
import * as arrivals from './migrations/0013_arrivals';
import * as listLabels from './migrations/0014_list_labels';
import * as dismissals from './migrations/0015_dismissals';
import * as unlikeVisits from './migrations/0016_unlike_visits';
import * as storedKeys from './migrations/0017_stored_keys';
import type { Database } from './tables';

/** Add to the end. A migration that has been released is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001_first_tables': firstTables,
  '0002_visits': visits,
  '0003_master': master,
  '0004_receipts': receipts,
  '0005_accounts': accounts,
  '0006_office': office,
  '0007_signed_tokens': signedTokens,
  '0008_device_counts': deviceCounts,
  '0009_withdrawn_links': withdrawnLinks,
  '0010_mistakes': mistakes,
  '0011_record_changes': recordChanges,
  '0012_office_links': officeLinks,
  '0013_arrivals': arrivals,
  '0014_list_labels': listLabels,
  '0015_dismissals': dismissals,
  '0016_unlike_visits': unlikeVisits,
  '0017_stored_keys': storedKeys,
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const fromLaterRelease = error instanceof Error && /previously executed migration .* is missing/.test(error.message);
  throw fromLaterRelease
    ? new InputError('A later release wrote this database. Install that release to open it.')
    : error;
}
