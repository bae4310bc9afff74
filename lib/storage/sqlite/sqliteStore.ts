import { partOf, type Progress } from '@/utils/progress';
import { createSignal } from '@/utils/signal';

import type { StoreChange } from '../change';
import type { LongWork, LongWorkListener } from '../longWork';
import { createStore, type Runner, type Store } from '../store';
import { isUnreadable, rethrowAsStoreError } from '../storeError';
import { databaseOver, emptyWal } from './connection';
import { numberInUse, openedOnDemand, type DatabaseFile, type DatabaseFolder } from './files';
import { MIGRATIONS } from './migrations';
import { repair } from './repair/repair';
import { tryRead } from './repair/tryRead';
import { sqliteRepository } from './repository';
import { COPY_SET_UP, soundStamp } from './secondCopy/file';
import { mirror } from './secondCopy/mirror';
import { upgrade } from './upgrade';

/** The rest of an upgrade or a repair goes on writing the second copy again. */
const BEFORE_THE_COPY = 0.95;

/** 0 for a file that is empty, unreadable, or from before the second copy. */
async function writesIn(main: DatabaseFile): Promise<number> {
  const stamped = await tryRead(main, `SELECT 1 FROM sqlite_master WHERE name = 'copy_stamp'`);
  return (stamped?.[0] && (await tryRead<[number]>(main, 'SELECT writes FROM copy_stamp'))?.[0]?.[0]) ?? 0;
}

/** A launch only compares the two files. A job that meets damage has it repaired, and runs once more. */
export async function openStoreIn(folder: DatabaseFolder, show: LongWorkListener = () => undefined): Promise<Store> {
  const changes = createSignal<StoreChange>();
  const main = openedOnDemand(async () => folder.open(await numberInUse(folder)));
  const copy = openedOnDemand(() => folder.open('copy'), COPY_SET_UP);
  let inUse = main;
  let mirrored: Runner | null = null;

  const progressOf = (kind: LongWork['kind']): Progress => partOf((share) => show({ kind, share }), 0, BEFORE_THE_COPY);

  async function open(damaged: boolean): Promise<Runner> {
    const writes = await writesIn(main);
    const found = await soundStamp(copy);
    // A copy that is behind could bring back a deleted patient, or an older version.
    const stamp = found && found.writes >= writes ? found : null;
    const dropCopy = (): Promise<void> => copy.close().then(() => folder.remove('copy'));
    if (found && !stamp) await dropCopy();
    const repairing = damaged || (stamp !== null && (stamp.writes > writes || writes === 0));
    inUse = repairing ? await repair(folder, main, copy, stamp, progressOf('repairing')) : main;
    await upgrade(inUse, progressOf('updating'));
    await emptyWals();
    if (!found) await dropCopy();
    return mirror(inUse, copy, !repairing && stamp?.version === MIGRATIONS.length, inUse === main);
  }

  async function close(): Promise<void> {
    mirrored = null;
    for (const file of [inUse, main, copy]) await file.close();
  }

  async function despiteDamage<Result>(job: (write: Runner) => Promise<Result>): Promise<Result> {
    const attempt = async (damaged: boolean): Promise<Result> =>
      job((mirrored ??= await open(damaged).finally(() => show(null))));
    try {
      return await attempt(false).catch(rethrowAsStoreError);
    } catch (error) {
      if (!isUnreadable(error)) throw error;
      // What failed may have been one bad read, which SQLCipher never forgets.
      await close();
      const result = await attempt(true).catch(rethrowAsStoreError);
      // Only now, or screens that read again and fail again would never rest.
      changes.emit({ topic: 'repaired' });
      return result;
    }
  }

  // secure_delete clears a file, but its -wal file keeps pages as they were.
  async function emptyWals(): Promise<void> {
    for (const file of [copy, inUse]) await emptyWal(file);
  }

  await despiteDamage(async () => undefined).catch((error: unknown) => close().then(() => Promise.reject(error)));
  const db = databaseOver({ exec: (sql) => inUse.exec(sql), query: (sql, params) => inUse.query(sql, params) });
  const read: Runner = (job) => despiteDamage(() => job());
  const write: Runner = (job) => despiteDamage((toBothFiles) => toBothFiles(job));
  return createStore((announce) => sqliteRepository(db, announce), { read, write, erase: emptyWals }, changes);
}
