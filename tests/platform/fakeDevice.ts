import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type Sqlite from 'better-sqlite3';
import { onTestFinished, vi } from 'vitest';

import { openUnkeyed } from '../support/deviceDatabase';
import { nodeConnection } from '../support/sqlite';

/** The little of expo-file-system's class that the app uses, on the real file system. */
class File {
  path: string;

  constructor(uri: string) {
    this.path = fileURLToPath(uri);
  }

  get exists() {
    return existsSync(this.path);
  }

  create() {
    writeFileSync(this.path, '', { flag: 'wx' });
  }

  delete() {
    rmSync(this.path);
  }
}

type Options = { keychainService?: string; keychainAccessible?: string };

/**
 * Stand-ins for the native modules that open the database. They follow the modules' types and source, so they show
 * how our side behaves, not that a phone agrees. SQLite is real, and has a cipher only under TEST_SQLCIPHER.
 */
export function fakeDevice() {
  const folder = mkdtempSync(path.join(tmpdir(), 'phone-'));
  const databases: Sqlite.Database[] = [];
  const device = {
    folder,
    file: path.join(folder, 'patients.db'),
    /** By name, after the service and a slash if there is one. */
    keystore: new Map<string, string>(),
    /** In a glitch, as on Android, a read deletes the value and gives null. */
    keystoreState: 'working' as 'working' | 'locked' | 'glitch',
    keystoreReads: [] as string[],
    accessibleWhen: new Set<unknown>(),
    cipherVersion: [['4.7.0 community']],
    statements: [] as string[],
    /** Forgets the app's modules, as a new process does. */
    restart() {
      databases.splice(0).forEach((database) => database.close());
      vi.resetModules();
    },
  };

  function entry(name: string, { keychainService, keychainAccessible }: Options) {
    if (device.keystoreState === 'locked') throw new Error('User interaction is not allowed');
    device.accessibleWhen.add(keychainAccessible);
    return keychainService ? `${keychainService}/${name}` : name;
  }

  async function getItemAsync(name: string, options: Options) {
    const key = entry(name, options);
    device.keystoreReads.push(key);
    if (device.keystoreState === 'glitch') device.keystore.delete(key);
    return device.keystore.get(key) ?? null;
  }

  async function openDatabaseAsync(name: string) {
    const database = openUnkeyed(name === ':memory:' ? name : path.join(folder, name));
    databases.push(database);
    const connection = nodeConnection(database, (sql) => void device.statements.push(sql));
    const prepareAsync = async (sql: string) => ({
      async executeForRawResultAsync(params: string[]) {
        const rows = await connection.query(sql, params);
        return { getAllAsync: async () => (sql === 'PRAGMA cipher_version' ? device.cipherVersion : rows) };
      },
      finalizeAsync: async () => undefined,
    });
    return { execAsync: connection.exec, prepareAsync, closeAsync: async () => database.close() };
  }

  const modules = {
    'expo-sqlite': { defaultDatabaseDirectory: folder, openDatabaseAsync },
    'expo-file-system': { File },
    'expo-crypto': {
      getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes),
      // A development build takes these from Math.random.
      getRandomBytes: (count: number) => new Uint8Array(count),
    },
    'expo-secure-store': {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
      getItemAsync,
      setItemAsync: async (name: string, value: string, options: Options) =>
        void device.keystore.set(entry(name, options), value),
      deleteItemAsync: async (name: string, options: Options) => void device.keystore.delete(entry(name, options)),
    },
  };
  for (const [name, module] of Object.entries(modules)) vi.doMock(name, () => module);
  device.restart();
  onTestFinished(() => {
    device.restart();
    rmSync(folder, { recursive: true });
  });
  return device;
}
