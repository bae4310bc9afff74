import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { LongWorkListener } from '@/lib/storage/longWork';
import { fileName, numberInUse, startAfresh, type DatabaseFolder, type FileId } from '@/lib/storage/sqlite/files';
import { openStoreIn } from '@/lib/storage/sqlite/sqliteStore';
import type { Store } from '@/lib/storage/store';
import { StoreError } from '@/lib/storage/storeError';

import { databaseKey } from './databaseKey';
import { expoConnection, openInMemory } from './expoConnection';
import { secret } from './secrets';

// expo-sqlite gives a bare path, and expo-file-system takes a URI.
function fileOf(id: FileId, suffix = ''): File {
  return new File(`file://${defaultDatabaseDirectory}/${fileName(id)}${suffix}`);
}

function keyOf(id: FileId): Promise<string> {
  const read = (): Promise<string> => databaseKey(id, fileOf(id).exists, fileOf(id, '.key-missed'));
  // The main file's key is read first, so the keystore has just been tried, and the copy needn't wait for its spare.
  return id === 'copy' ? read().catch(read) : read();
}

function encryptedFolder(): DatabaseFolder {
  // A repair opens a file many times.
  const keys = new Map<FileId, string>();
  return {
    async open(id) {
      const key = keys.get(id) ?? (await keyOf(id));
      keys.set(id, key);
      const file = expoConnection(await openDatabaseAsync(fileName(id)));
      try {
        await file.exec(`PRAGMA key = "x'${key}'"`);
        // Without SQLCipher the line above does nothing, and says nothing.
        const [[cipherVersion] = []] = await file.query('PRAGMA cipher_version', []);
        if (!cipherVersion) throw new StoreError('no_encryption');
        return file;
      } catch (error) {
        await file.close();
        throw error;
      }
    },
    openInMemory,
    async remove(id) {
      // The main file goes last: a new database must never meet an old one's journal.
      for (const file of ['-wal', '-shm', '-journal', ''].map((suffix) => fileOf(id, suffix))) {
        if (file.exists) file.delete();
      }
    },
    isSetAside: async (number) => fileOf(number, '.set-aside').exists,
    setAside: async (number) => fileOf(number, '.set-aside').create(),
  };
}

/** Opens the encrypted database, or fails with a `StoreError` and leaves the file as it is. */
export async function openDeviceStore(show?: LongWorkListener): Promise<Store> {
  const folder = encryptedFolder();
  if (!fileOf(await numberInUse(folder)).exists && !fileOf('copy').exists) {
    // The keystore outlives an iOS reinstall, and the last owner's tokens must not.
    await secret('token')
      .clear()
      .catch(() => Promise.reject(new StoreError('key_unavailable')));
  }
  return openStoreIn(folder, show);
}

/** Leaves a file that won't open where it is, with its key. */
export function setDeviceStoreAside(): Promise<void> {
  return startAfresh(encryptedFolder());
}
