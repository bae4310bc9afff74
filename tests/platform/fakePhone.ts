import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import Sqlite from 'better-sqlite3';
import { onTestFinished, vi } from 'vitest';

import { nodeConnection } from '../support/sqlite';

/** The two classes of expo-file-system that the app uses, on the real file system. */
class Entry {
  path: string;

  constructor(parent: Entry | string, name = '') {
    this.path = path.join(typeof parent === 'string' ? fileURLToPath(parent) : parent.path, name);
  }

  get exists() {
    return existsSync(this.path);
  }

  create() {
    mkdirSync(this.path);
  }

  async move(folder: Entry) {
    renameSync(this.path, path.join(folder.path, path.basename(this.path)));
  }
}

/**
 * Stand-ins for the native modules, under the app's real phone code. They follow the modules' types,
 * so they show how our side behaves, not that a phone agrees. SQLite is real, but has no cipher.
 */
export function fakePhone() {
  const folder = mkdtempSync(path.join(tmpdir(), 'phone-'));
  const phone = {
    folder,
    file: path.join(folder, 'patients.db'),
    keystore: new Map<string, string>(),
    keystoreLocked: false,
    keystoreOptions: new Set<unknown>(),
    cipherVersion: [['4.7.0 community']],
    statements: [] as string[],
    network: { isConnected: true, type: 'WIFI' },
    preferences: new Map<string, string>(),
    tasks: new Map<string, () => Promise<string>>(),
    registerTask: vi.fn(),
    /** Forgets the app's modules, as a new process does. */
    restart() {
      databases.splice(0).forEach((database) => database.close());
      vi.resetModules();
    },
  };
  const databases: Sqlite.Database[] = [];

  const inKeystore =
    (use: (...args: string[]) => unknown) =>
    async (...args: string[]) => {
      if (phone.keystoreLocked) throw new Error('User interaction is not allowed');
      phone.keystoreOptions.add(args.at(-1));
      return use(...args);
    };

  async function openDatabaseAsync(name: string) {
    const database = new Sqlite(path.join(folder, name));
    databases.push(database);
    const connection = nodeConnection(database, (sql) => void phone.statements.push(sql));
    const prepareAsync = async (sql: string) => ({
      async executeForRawResultAsync(params: string[]) {
        const rows = await connection.query(sql, params);
        return { getAllAsync: async () => (sql === 'PRAGMA cipher_version' ? phone.cipherVersion : rows) };
      },
      finalizeAsync: async () => undefined,
    });
    return { execAsync: connection.exec, prepareAsync, closeAsync: async () => database.close() };
  }

  const modules = {
    'expo-sqlite': { defaultDatabaseDirectory: folder, openDatabaseAsync },
    'expo-file-system': { File: Entry, Directory: Entry },
    'expo-crypto': {
      getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes),
      randomUUID: () => crypto.randomUUID(),
      getRandomBytes: (count: number) => crypto.getRandomValues(new Uint8Array(count)),
    },
    'expo-secure-store': {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
      getItemAsync: inKeystore((key) => phone.keystore.get(key) ?? null),
      setItemAsync: inKeystore((key, value) => phone.keystore.set(key, value)),
      deleteItemAsync: inKeystore((key) => phone.keystore.delete(key)),
    },
    'expo-network': { NetworkStateType: { WIFI: 'WIFI' }, getNetworkStateAsync: async () => phone.network },
    'expo-task-manager': { defineTask: (name: string, task: () => Promise<string>) => phone.tasks.set(name, task) },
    'expo-background-fetch': {
      BackgroundFetchResult: { NewData: 'new data', NoData: 'no data', Failed: 'failed' },
      registerTaskAsync: phone.registerTask,
    },
    '@react-native-async-storage/async-storage': {
      default: {
        getItem: async (key: string) => phone.preferences.get(key) ?? null,
        setItem: async (key: string, value: string) => phone.preferences.set(key, value),
      },
    },
    '@sentry/react-native': { init: vi.fn(), captureException: vi.fn() },
    'expo-constants': { default: {} },
    'react-native': { Platform: { OS: 'android' } },
    expo: { registerRootComponent: () => undefined },
    '@/app/App': { App: () => null },
  };
  for (const [name, module] of Object.entries(modules)) vi.doMock(name, () => module);
  vi.stubGlobal('__DEV__', false);
  phone.restart();
  onTestFinished(() => {
    phone.restart();
    vi.unstubAllEnvs();
    rmSync(folder, { recursive: true });
  });
  return phone;
}
