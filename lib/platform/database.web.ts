import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { LongWorkListener } from '@/lib/storage/longWork';
import { fileName, numberInUse, startAfresh, type DatabaseFolder } from '@/lib/storage/sqlite/files';
import { openStoreIn } from '@/lib/storage/sqlite/sqliteStore';
import type { Store } from '@/lib/storage/store';
import { StoreError } from '@/lib/storage/storeError';

import { expoConnection, openInMemory } from './expoConnection';

const LOCK = 'patients.db';
/** Long enough for the page before a reload to let go. */
const WAIT_FOR_OTHER_TAB = 2000;
/** The database, its second copy, a repair's new file and the secrets, each with two journals. */
const POOL_SIZE = 12;

let ownership: Promise<void> | undefined;

/** The browser's SQLite serves one tab at a time, and its own error doesn't say so. */
function becomeOnlyTab(): Promise<void> {
  ownership ??= new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request(LOCK, { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB) }, holdUntilClosed).catch(() => {
      ownership = undefined;
      reject(new StoreError('open_elsewhere'));
    });
  });
  return ownership;
}

async function directory(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function namesIn(name: string): Promise<string[]> {
  return Array.fromAsync((await directory(name)).keys());
}

const folder: DatabaseFolder = {
  async open(id) {
    const file = expoConnection(await openDatabaseAsync(fileName(id)));
    // The browser's file system has no shared memory, and without it SQLite allows WAL only in this mode.
    await file.exec('PRAGMA locking_mode = EXCLUSIVE');
    return file;
  },
  openInMemory,
  async remove(id) {
    for (const suffix of ['-wal', '-journal', '']) await deleteDatabaseAsync(fileName(id) + suffix);
  },
  isSetAside: async (number) => (await namesIn('set-aside')).includes(fileName(number)),
  async setAside(number) {
    await (await directory('set-aside')).getFileHandle(fileName(number), { create: true });
  },
};

/** expo-sqlite's pool is the files that it finds in its folder at its start, and each database set aside keeps two. */
async function makeRoom(): Promise<void> {
  const setAside = (await numberInUse(folder)) - 1;
  const pool = await directory('expo-sqlite');
  for (let count = (await namesIn('expo-sqlite')).length; count < POOL_SIZE + 2 * setAside; count += 1) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

/** The preview's database, which is not encrypted. */
export async function openDeviceStore(show?: LongWorkListener): Promise<Store> {
  if (!window.isSecureContext) throw new StoreError('insecure_page');
  await becomeOnlyTab();
  await makeRoom();
  return openStoreIn(folder, show);
}

export function setDeviceStoreAside(): Promise<void> {
  return startAfresh(folder);
}
