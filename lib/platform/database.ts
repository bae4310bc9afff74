import { getRandomBytes, randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import { openSqliteStore } from '@/lib/storage/sqlite/sqliteStore';
import type { Store } from '@/lib/storage/store';
import { StoreError, toStoreError } from '@/lib/storage/storeError';

import { expoConnection } from './expoConnection';
import { secret } from './secrets';

const NAME = 'patients.db';
const KEY_BYTES = 32;

// expo-sqlite gives a bare path, and expo-file-system takes a URI.
const folder = (): Directory => new Directory(`file://${defaultDatabaseDirectory}`);

async function keyFor(databaseExists: boolean): Promise<string | null> {
  const key = secret('databaseKey');
  const stored = await key.read();
  if (databaseExists) return stored;
  // The keystore outlives an iOS reinstall, and the last owner's token must not.
  await secret('token').clear();
  if (stored !== null) return stored;
  const fresh = Array.from(getRandomBytes(KEY_BYTES), (byte) => byte.toString(16).padStart(2, '0')).join('');
  await key.write(fresh);
  return fresh;
}

/** Opens the encrypted database, or fails with a `StoreError` and leaves the file as it is. */
export async function openDeviceStore(): Promise<Store> {
  const key = await keyFor(new File(folder(), NAME).exists).catch(() => {
    throw new StoreError('key_unavailable');
  });
  if (key === null) throw new StoreError('key_lost');

  const database = await openDatabaseAsync(NAME);
  const connection = expoConnection(database);
  try {
    await connection.exec(`PRAGMA key = "x'${key}'"`);
    // Without SQLCipher the line above does nothing, and says nothing.
    const [[cipherVersion] = []] = await connection.query('PRAGMA cipher_version', []);
    if (!cipherVersion) throw new StoreError('no_encryption');
    return await openSqliteStore(connection);
  } catch (error) {
    await database.closeAsync();
    throw toStoreError(error);
  }
}

/** Moves a database whose key is gone into a folder of its own, where nothing overwrites it. */
export async function setDeviceStoreAside(): Promise<void> {
  const aside = new Directory(folder(), `set-aside-${randomUUID()}`);
  aside.create();
  // The main file goes last: a new database must never meet the old one's journal.
  for (const suffix of ['-wal', '-shm', '']) {
    const file = new File(folder(), NAME + suffix);
    if (file.exists) await file.move(aside);
  }
}
