import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteStore } from '@/lib/storage/sqlite/sqliteStore';
import type { Store } from '@/lib/storage/store';
import { StoreError } from '@/lib/storage/storeError';

import { expoConnection } from './expoConnection';

const NAME = 'patients.db';
/** Long enough for the page before a reload to let go. */
const WAIT_FOR_OTHER_TAB = 2000;

let ownership: Promise<void> | undefined;

/** The browser's SQLite serves one tab at a time, and its own error doesn't say so. */
function becomeOnlyTab(): Promise<void> {
  ownership ??= new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(NAME, { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB) }, holdUntilClosed).catch(() => {
      ownership = undefined;
      reject(new StoreError('open_elsewhere'));
    });
  });
  return ownership;
}

/** The preview's database, which is not encrypted. */
export async function openDeviceStore(): Promise<Store> {
  if (!window.isSecureContext) throw new StoreError('insecure_page');
  await becomeOnlyTab();
  const connection = expoConnection(await openDatabaseAsync(NAME));
  // The browser's file system has no shared memory, and without it SQLite allows WAL only in this mode.
  await connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return openSqliteStore(connection);
}

export async function setDeviceStoreAside(): Promise<void> {
  throw new Error('The preview has no key to lose');
}
