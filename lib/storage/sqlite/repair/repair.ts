import { partOf, type Progress } from '@/utils/progress';

import { StoreError } from '../../storeError';
import { numberInUse, openedOnDemand, type DatabaseFile, type DatabaseFolder } from '../files';
import { unpack, type Stamp } from '../secondCopy/file';
import { copyFile } from './copyFile';
import { migrateDespiteCutJson, repairRows, type Unpacked } from './repairRows';
import { tryRead } from './tryRead';

/** Of a repair that needs a new file, about this share goes on copying the rows. */
const COPYING = 0.5;

/** Repairs the main file if its pages are sound, and otherwise puts a new one in its place. */
async function repairFile(
  folder: DatabaseFolder,
  main: DatabaseFile,
  copy: Unpacked | null,
  progress: Progress,
): Promise<void> {
  if ((await tryRead(main, 'PRAGMA integrity_check(1)'))?.[0]?.[0] === 'ok')
    return repairRows(main, main, copy, progress);
  await main.close();
  const number = await numberInUse(folder);
  // Without this, SQLite reads nothing of a file that was cut short.
  const old = openedOnDemand(() => folder.open(number), 'PRAGMA writable_schema = ON');
  const next = openedOnDemand(() => folder.open(number + 1));
  // A kill may have left one half made.
  await folder.remove(number + 1);
  try {
    if ((await tryRead(old, 'SELECT count(sql) FROM sqlite_master'))?.[0]?.[0])
      await copyFile(old, next, partOf(progress, 0, COPYING));
    // If its key is lost, opening it says so.
    else if (!copy) throw await old.exec('SELECT 1').then(() => new StoreError('damaged'));
    await repairRows(next, old, copy, partOf(progress, COPYING, 1));
  } catch (error) {
    await next.close().finally(() => folder.remove(number + 1));
    throw error;
  } finally {
    await old.close().finally(next.close);
  }
  await folder.setAside(number);
  // With no second copy, it may hold the only trace of an unsent record.
  if (copy) await folder.remove(number);
}

/**
 * `stamp` is the second copy's, if that can be trusted. Resolves to the database to work on: the main file, or, if
 * there is no room to repair that, the copy's rows in memory until the next launch.
 */
export async function repair(
  folder: DatabaseFolder,
  main: DatabaseFile,
  copy: DatabaseFile,
  stamp: Stamp | null,
  progress: Progress,
): Promise<DatabaseFile> {
  progress(0);
  if (!stamp) return repairFile(folder, main, null, progress).then(() => main);
  const database = openedOnDemand(folder.openInMemory);
  await unpack(copy, stamp, database);
  await migrateDespiteCutJson(database);
  return repairFile(folder, main, { database, stamp }, progress).then(
    () => database.close().then(() => main),
    () => repairRows(database, main, { database, stamp }, progress).then(() => database),
  );
}
