import { rethrowAsStoreError } from '../storeError';
import type { SqlConnection } from './connection';

export interface DatabaseFile extends SqlConnection {
  close(): Promise<void>;
}

/**
 * A device's database files, numbered from 1. The first that is not set aside is in use. One that is set aside
 * stays where it is, so changing over is a single step that a kill can't split.
 */
export interface DatabaseFolder {
  /** Creates the file if there is none, and applies its key. */
  open(number: number): Promise<DatabaseFile>;
  /** Only for a copy that was never put to use. */
  remove(number: number): Promise<void>;
  isSetAside(number: number): Promise<boolean>;
  setAside(number: number): Promise<void>;
}

export function fileName(number: number): string {
  return number === 1 ? 'patients.db' : `patients-${number}.db`;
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

// FULL, because "Saved" must outlive a dead battery. secure_delete, because a deleted patient must be gone.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -8000;`;

/** Opens the file for its first statement, and again after each `close`. Every failure is a `StoreError`. */
export function openedOnDemand(open: () => Promise<DatabaseFile>): DatabaseFile {
  let current: DatabaseFile | null = null;

  async function close(): Promise<void> {
    const file = current;
    current = null;
    await file?.close();
  }

  async function run<Result>(statement: (file: DatabaseFile) => Promise<Result>): Promise<Result> {
    if (!current) {
      current = await open();
      await current.exec(PRAGMAS).catch((error: unknown) => close().then(() => Promise.reject(error)));
    }
    return statement(current);
  }

  return {
    exec: (sql) => run((file) => file.exec(sql)).catch(rethrowAsStoreError),
    query: (sql, params) => run((file) => file.query(sql, params)).catch(rethrowAsStoreError),
    close: () => close().catch(rethrowAsStoreError),
  };
}
