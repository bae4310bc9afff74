import { partOf, unheard, type Progress } from '@/utils/progress';

import { inTransaction, type SqlConnection } from './connection';
import { LARGE_CACHE, USUAL_CACHE } from './files';
import { runMigrations, versionOf } from './migrate';
import { MIGRATIONS } from './migrations';
import { keysAreForgotten, rebuildKeys } from './rebuildKeys';

/** Of an upgrade that rebuilds the keys, about this share goes on the migrations. */
const MIGRATING = 0.1;

/** Brings a database up to date, in one transaction. `progress` hears nothing of one that is so already, or new. */
export async function upgrade(connection: SqlConnection, progress: Progress): Promise<void> {
  const version = await versionOf(connection);
  if (version === MIGRATIONS.length && !(await keysAreForgotten(connection))) return;
  const shown = version === 0 ? unheard : progress;
  shown(0);
  await connection.exec(LARGE_CACHE);
  await inTransaction(connection, async () => {
    await runMigrations(connection, MIGRATIONS, partOf(shown, 0, MIGRATING));
    if (await keysAreForgotten(connection)) await rebuildKeys(connection, partOf(shown, MIGRATING, 1));
  });
  await connection.exec(USUAL_CACHE);
  shown(1);
}
