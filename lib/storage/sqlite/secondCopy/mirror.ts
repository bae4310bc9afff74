import type { Runner } from '../../store';
import { isDiskFull } from '../../storeError';
import { emptyWal, firstColumn, inTransaction, type SqlConnection } from '../connection';
import { entriesIn, distinctInChunks, NEEDED_IDS, WATCH_ENTRIES } from './entries';
import { COPIED_IDS, putEntries } from './file';

const SELECT_STAMP = `SELECT json_object(
  'version', (SELECT user_version FROM pragma_user_version),
  'writes', (SELECT total(writes) FROM copy_stamp),
  'lastSeq', (SELECT total(seq) FROM sqlite_sequence WHERE name = 'patients'),
  'uploaded', (SELECT total(total) FROM status_counts WHERE status = 'uploaded'))`;

/**
 * Runs each job as one transaction, which reaches both files.
 * The copy commits first, so it never lacks what the main file has, and a write that it has no room for fails whole.
 * `durable` is false for a main database that is only in memory.
 */
export async function mirror(
  main: SqlConnection,
  copy: SqlConnection,
  inStep: boolean,
  durable: boolean,
): Promise<Runner> {
  const entries = await entriesIn(main);
  /** The entries that the copy may have wrong. */
  let owed: string[] = [];
  let anyLeaving = true;
  // A failed write's number is skipped, in case the copy still has it.
  let step = 1;

  const updateCopy = (): Promise<void> =>
    inTransaction(copy, async () => {
      for (const ids of distinctInChunks(owed)) {
        const changed = await entries.read(ids);
        anyLeaving ||= changed.some(([, , leaving]) => leaving);
        await putEntries(copy, changed);
      }
      // Last, since SQLCipher fails only the read after that of a bad page.
      await putEntries(copy, [['', String(await firstColumn(main, SELECT_STAMP)), 0]]);
    });

  /** Uploaded records leave only when the main file itself has them: with its -wal file they could turn back. */
  async function dropUploaded(): Promise<void> {
    if (!anyLeaving || !durable || !(await emptyWal(main))) return;
    await copy.exec('DELETE FROM entries WHERE leaving');
    anyLeaving = false;
  }

  const write: Runner = async (job) => {
    let copyIsAhead = false;
    const result = await inTransaction(main, async () => {
      const outcome = await job();
      owed = [...new Set([...owed, ...(await firstColumn<string>(main, 'DELETE FROM touched RETURNING id'))])];
      if (owed.length === 0) return outcome;
      await main.exec(`REPLACE INTO copy_stamp SELECT 1, total(writes) + ${step} FROM copy_stamp`);
      await updateCopy();
      copyIsAhead = true;
      return outcome;
    }).catch(async (error: unknown) => {
      step += 1;
      if (copyIsAhead) await updateCopy().catch(() => undefined);
      throw error;
    });
    owed = [];
    await dropUploaded().catch(() => undefined);
    return result;
  };

  await main.exec(WATCH_ENTRIES);
  if (!inStep) owed = (await firstColumn<string>(main, NEEDED_IDS)).concat(await firstColumn<string>(copy, COPIED_IDS));
  // On a full disk the app must still open. No write succeeds until the copy is whole.
  await write(async () => undefined).catch((error: unknown) => isDiskFull(error) || Promise.reject(error));
  return write;
}
