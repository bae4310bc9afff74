import { getRandomValues } from 'expo-crypto';

import type { FileId } from '@/lib/storage/sqlite/files';
import { StoreError } from '@/lib/storage/storeError';

import type { Secret } from '@/lib/dependencies';
import { secret } from './secrets';

const KEY_BYTES = 32;

/** A fact that outlives the launch and doesn't depend on the keystore. */
export interface Marker {
  exists: boolean;
  create(): void;
  delete(): void;
}

function newKey(): string {
  const bytes = getRandomValues(new Uint8Array(KEY_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function keystoreWorks(): Promise<boolean> {
  const check = secret('check', 'check');
  await check.write('check');
  return (await check.read()) !== null;
}

async function keyOfNewFile(main: Secret): Promise<string> {
  // The keystore outlives an iOS reinstall, and a key that is there is never written over.
  const stored = await main.read();
  if (stored !== null) return stored;
  const key = newKey();
  await main.write(key);
  return key;
}

/**
 * On Android, a read that can't use its keystore entry deletes the value. So the spare is not read in the attempt
 * that misses the key, nor until a value that doesn't matter can be read.
 */
async function keyOfExistingFile(main: Secret, spare: Secret, missed: Marker): Promise<string> {
  const stored = await main.read().catch(() => null);
  if (stored !== null) return stored;
  if (!missed.exists) {
    missed.create();
    throw new StoreError('key_unavailable');
  }
  if (!(await keystoreWorks())) throw new StoreError('key_unavailable');
  const key = await spare.read();
  if (key === null) throw new StoreError('key_lost');
  // The records open all the same, and the next launch tries again.
  await main.write(key).catch(() => undefined);
  return key;
}

/** Each file has a key of its own, so that of a file set aside stays as it is. */
export async function databaseKey(id: FileId, fileExists: boolean, missed: Marker): Promise<string> {
  const name = id === 1 ? 'databaseKey' : `databaseKey.${id}`;
  const [main, spare] = [secret(name), secret(name, 'spare')];
  try {
    const key = await (fileExists ? keyOfExistingFile(main, spare, missed) : keyOfNewFile(main));
    if (missed.exists) missed.delete();
    // Written at every launch, since a read to see whether it is there could delete it.
    await spare.write(key).catch(() => undefined);
    return key;
  } catch (error) {
    throw error instanceof StoreError ? error : new StoreError('key_unavailable');
  }
}
