import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { fakePhone } from './fakePhone';

const database = () => import('@/lib/platform/database');
const open = async () => (await database()).openDeviceStore();

async function usedPhone() {
  const phone = fakePhone();
  await (await open()).write(({ values }) => values.set('deviceId', 'kept'));
  phone.restart();
  return phone;
}

const storedValue = async () => (await open()).read(({ values }) => values.get('deviceId'));

test('a first launch makes a random key, applies it before anything else, and discards an old token', async () => {
  const phone = fakePhone();
  phone.keystore.set('token', 'from before a reinstall');
  await open();
  const key = phone.keystore.get('databaseKey');
  expect([...phone.keystore.keys()]).toEqual(['databaseKey']);
  expect(key).toMatch(/^[\da-f]{64}$/);
  expect(phone.statements[0]).toBe(`PRAGMA key = "x'${key}'"`);
  expect([...phone.keystoreOptions]).toEqual([{ keychainAccessible: 'after first unlock, this device only' }]);
});

test('a later launch keeps the key and the token', async () => {
  const phone = await usedPhone();
  const before = new Map(phone.keystore.set('token', 'current'));
  expect(await storedValue()).toBe('kept');
  expect(phone.keystore).toEqual(before);
});

test('a key that can’t be read just now means try again', async () => {
  const phone = await usedPhone();
  phone.keystoreLocked = true;
  await expect(open()).rejects.toMatchObject({ code: 'key_unavailable' });
  phone.keystoreLocked = false;
  expect(await storedValue()).toBe('kept');
});

test('a null key beside a file makes no new key, and the file is set aside whole only when asked', async () => {
  const phone = await usedPhone();
  const content = readFileSync(phone.file);
  for (const times of [1, 2]) {
    phone.keystore.clear();
    await expect(open()).rejects.toMatchObject({ code: 'key_lost' });
    expect([phone.keystore.size, existsSync(phone.file)]).toEqual([0, true]);
    await (await database()).setDeviceStoreAside();
    expect(await storedValue()).toBeNull();
    phone.restart();
    const aside = readdirSync(phone.folder).filter((name) => name.startsWith('set-aside-'));
    expect(aside).toHaveLength(times);
    expect(aside.some((name) => readFileSync(path.join(phone.folder, name, 'patients.db')).equals(content))).toBe(true);
  }
});

test.each([[[]], [[['']]]])('cipher_version %j stores nothing', async (rows) => {
  const phone = fakePhone();
  phone.cipherVersion = rows;
  await expect(open()).rejects.toMatchObject({ code: 'no_encryption' });
  expect(statSync(phone.file).size).toBe(0);
});
