import { createSignal, type Signal } from '@/utils/signal';

import type { StoreChange } from '../change';
import { createStore, type Store } from '../store';
import { isDamage, rethrowAsStoreError } from '../storeError';
import { databaseOver, inTransaction, type SqlConnection } from './connection';
import { numberInUse, openedOnDemand, type DatabaseFolder } from './files';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { copyFile } from './repair/copyFile';
import { repairRows } from './repair/repairRows';
import { tryRead } from './repair/tryRead';
import { sqliteRepository } from './repository';

/** Nothing is checked at launch. A job that meets damage has it repaired, and runs once more. */
export async function openStore(
  connection: SqlConnection,
  repair: (changes: Signal<StoreChange>) => Promise<void>,
): Promise<Store> {
  const changes = createSignal<StoreChange>();

  async function despiteDamage<Result>(job: () => Promise<Result>): Promise<Result> {
    const attempt = (): Promise<Result> => job().catch(rethrowAsStoreError);
    try {
      return await attempt();
    } catch (error) {
      if (!isDamage(error)) throw error;
      await repair(changes).catch(rethrowAsStoreError);
      const result = await attempt();
      // Only now, or screens that read again and fail again would never rest.
      changes.emit({ topic: 'repaired' });
      return result;
    }
  }

  // secure_delete clears the file, but the -wal file keeps pages as they were. What was asked for is done either
  // way, so a failure here waits for the next launch.
  const emptyWal = (): Promise<void> => connection.exec('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);

  await despiteDamage(() => migrate(connection, MIGRATIONS));
  await emptyWal();
  const db = databaseOver(connection);
  return createStore(
    (announce) => sqliteRepository(db, announce),
    { read: despiteDamage, write: (job) => despiteDamage(() => inTransaction(connection, job)), erase: emptyWal },
    changes,
  );
}

/** Opens the file in use. If its pages prove damaged, it is set aside for a copy of all that can be read. */
export async function openStoreIn(folder: DatabaseFolder): Promise<Store> {
  let number = await numberInUse(folder);
  const file = openedOnDemand(() => folder.open(number));

  async function replaceFile(): Promise<void> {
    const copy = openedOnDemand(() => folder.open(number + 1));
    // A kill may have left one half made.
    await folder.remove(number + 1);
    try {
      await copyFile(file, copy).finally(copy.close);
    } catch (error) {
      await folder.remove(number + 1);
      throw error;
    }
    await file.close();
    // The next launch goes by the folder, so this one must too, even if the call fails.
    await folder.setAside(number).finally(async () => (number = await numberInUse(folder)));
  }

  async function repair(changes: Signal<StoreChange>): Promise<void> {
    // What failed may have been one bad read, which SQLCipher never forgets.
    await file.close();
    const sound = (await tryRead(file, 'PRAGMA integrity_check(1)'))?.[0]?.[0] === 'ok';
    if (sound) return repairRows(file);
    changes.emit({ topic: 'repairing', underWay: true });
    await replaceFile().finally(() => changes.emit({ topic: 'repairing', underWay: false }));
  }

  try {
    return await openStore(file, repair);
  } catch (error) {
    await file.close();
    throw error;
  }
}
