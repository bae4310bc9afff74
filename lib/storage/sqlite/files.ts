import { rethrowAsStoreError } from '../storeError';
import type { SqlConnection } from './connection';

export interface DatabaseFile extends SqlConnection {
  close(): Promise<void>;
}

/** A main file's number, or the second copy of what the office lacks. */
export type FileId = number | 'copy';

/**
 * A device's database files. Main files are numbered from 1, and the first that is not set aside is in use. So
 * changing over is a single step that a kill can't split.
 */
export interface DatabaseFolder {
  /** Creates the file if there is none, and applies its key. */
  open(id: FileId): Promise<DatabaseFile>;
  openInMemory(): Promise<DatabaseFile>;
  /** Only for a file that is closed. One that was set aside still counts as such. */
  remove(id: FileId): Promise<void>;
  isSetAside(number: number): Promise<boolean>;
  setAside(number: number): Promise<void>;
}

export function fileName(id: FileId): string {
  return id === 1 ? 'patients.db' : `patients-${id}.db`;
}

export async function numberInUse(folder: DatabaseFolder): Promise<number> {
  let number = 1;
  while (await folder.isSetAside(number)) number += 1;
  return number;
}

/** Has the next launch start an empty file. */
export async function startAfresh(folder: DatabaseFolder): Promise<void> {
  const number = await numberInUse(folder);
  // A kill in mid-repair may have left half a copy.
  await folder.remove(number + 1);
  await folder.setAside(number);
}

export const USUAL_CACHE = 'PRAGMA cache_size = -8000;';
/** For work that goes over every record several times: each page that leaves the cache must be decrypted again. */
export const LARGE_CACHE = 'PRAGMA cache_size = -32000;';

// FULL, because "Saved" must outlive a dead battery. secure_delete, because a deleted patient must be gone.
export const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  ${USUAL_CACHE}`;

/** Opens the file for its first statement, and again after each `close`. Every failure is a `StoreError`. */
export function openedOnDemand(open: () => Promise<DatabaseFile>, setUp = PRAGMAS): DatabaseFile {
  let current: DatabaseFile | null = null;

  async function close(): Promise<void> {
    const file = current;
    current = null;
    await file?.close();
  }

  async function run<Result>(statement: (file: DatabaseFile) => Promise<Result>): Promise<Result> {
    if (!current) {
      current = await open();
      await current.exec(setUp).catch((error: unknown) => close().then(() => Promise.reject(error)));
    }
    return statement(current);
  }

  return {
    exec: (sql) => run((file) => file.exec(sql)).catch(rethrowAsStoreError),
    query: (sql, params) => run((file) => file.query(sql, params)).catch(rethrowAsStoreError),
    close: () => close().catch(rethrowAsStoreError),
  };
}
