import { StoreError } from '../../storeError';
import { databaseOver, inTransaction, type SqlConnection } from '../connection';
import { numberInUse, openedOnDemand, type DatabaseFile, type DatabaseFolder } from '../files';
import { rebuildPatientKeys } from '../patientKeys';
import { unpack, type Stamp } from '../secondCopy/file';
import { copyFile } from './copyFile';
import {
  dropBrokenRecords,
  migrateDespiteCutJson,
  restoreEntries,
  SELECT_TOTALS,
  settleLosses,
  type Totals,
} from './repairRows';
import { tryRead } from './tryRead';

export interface Files {
  folder: DatabaseFolder;
  main: DatabaseFile;
  copy: DatabaseFile;
}

/** The second copy, as a database in memory. */
type Unpacked = { database: DatabaseFile; stamp: Stamp };

const countersOf = ({ writes, lastSeq }: Stamp): string => `
  REPLACE INTO copy_stamp VALUES (1, ${writes});
  DELETE FROM sqlite_sequence WHERE name = 'patients';
  INSERT INTO sqlite_sequence VALUES ('patients', ${lastSeq});`;

async function mendRows(
  file: SqlConnection,
  unpacked: Unpacked | null,
  expected: Totals | null,
  isNew: boolean,
): Promise<void> {
  await migrateDespiteCutJson(file);
  await inTransaction(file, async () => {
    if ((await dropBrokenRecords(file)) || isNew) await rebuildPatientKeys(databaseOver(file));
    if (unpacked) {
      await restoreEntries(unpacked.database, file);
      await file.exec(countersOf(unpacked.stamp));
    }
    await settleLosses(file, expected, false);
  });
}

/** Mends the main file where its pages are sound, and otherwise puts a new one in its place. */
async function mendFile({ folder, main }: Files, unpacked: Unpacked | null): Promise<void> {
  const number = await numberInUse(folder);
  const sound = (await tryRead(main, 'PRAGMA integrity_check(1)'))?.[0]?.[0] === 'ok';
  await main.close();
  // Without this, SQLite reads nothing of a file that was cut short.
  const old = openedOnDemand(() => folder.open(number), 'PRAGMA writable_schema = ON');
  const next = openedOnDemand(() => folder.open(number + 1));
  try {
    const hasTables = (await tryRead(old, 'SELECT count(sql) FROM sqlite_master'))?.[0]?.[0];
    // Opening it says whether its key is lost.
    if (!hasTables && !unpacked) throw await main.exec('SELECT 1').then(() => new StoreError('damaged'));
    const expected: Totals | null = unpacked
      ? [unpacked.stamp.uploaded, 0]
      : ((await tryRead<Totals>(old, SELECT_TOTALS))?.[0] ?? null);
    if (sound) return await old.close().then(() => mendRows(main, unpacked, expected, false));
    // A kill may have left one half made.
    await folder.remove(number + 1);
    if (hasTables) await copyFile(old, next);
    await mendRows(next, unpacked, expected, true);
    await next.close();
  } catch (error) {
    await next.close().finally(() => folder.remove(number + 1));
    throw error;
  } finally {
    await old.close();
  }
  await folder.setAside(number);
  if (unpacked) await folder.remove(number);
}

/**
 * `stamp` is the second copy's, if that can be trusted. Resolves to the database to work on: the main file, or, if
 * there is no room to mend that, the copy's rows in memory until the next launch.
 */
export async function repair(files: Files, stamp: Stamp | null): Promise<DatabaseFile> {
  if (!stamp) return mendFile(files, null).then(() => files.main);
  const database = openedOnDemand(files.folder.openInMemory);
  await unpack(files.copy, stamp, database);
  await migrateDespiteCutJson(database);
  try {
    await mendFile(files, { database, stamp });
  } catch (error) {
    if (error instanceof StoreError && error.code === 'newer_format') throw error;
    await database.exec(countersOf(stamp));
    await rebuildPatientKeys(databaseOver(database));
    await settleLosses(database, [stamp.uploaded, 0], true);
    return database;
  }
  await database.close();
  return files.main;
}
