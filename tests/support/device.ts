import { createHash, randomBytes } from 'node:crypto';

import type Sqlite from 'better-sqlite3';

import type { Api } from '@/lib/api/api';
import type { Connection, Dependencies } from '@/lib/dependencies';
import { BLANK_FORM, type FormText } from '@/lib/domain/form/formText';
import { launchServices } from '@/lib/services';
import { createLongWorkState } from '@/lib/storage/longWork';
import { openStoreIn } from '@/lib/storage/sqlite/sqliteStore';
import { createSignal } from '@/utils/signal';

import { DatabaseFiles, type BeforeFileStatement } from './databaseFolder';
import { openDeviceDatabase } from './deviceDatabase';
import { nextTestId } from './random';

export const NOON = new Date(2027, 0, 6, 12).getTime();

/** The least that can be submitted, with any changes. */
export function formText(changes: Partial<FormText> = {}): FormText {
  const least = {
    givenName: 'Amina',
    familyName: 'Testperson',
    sexCode: 'F',
    temperatureC: '37.2',
    visitTypeCode: 'NEW',
  };
  return { ...BLANK_FORM, ...least, estimatedAgeYears: changes.birthYear ? '' : '30', ...changes };
}

/** What outlives a launch: real SQLite, and stand-ins for the keystore, the settings, the network and the clock. */
export class Device {
  time = NOON;
  connection: Connection = { connected: true, wifi: true };
  uptime = 0;
  inFront = true;
  keystoreLocked = false;
  readonly secrets = new Map<string, string>();
  readonly leftFront = createSignal();
  readonly preferences = new Map<string, string>();
  readonly networkChanged = createSignal();
  readonly longWork = createLongWorkState();
  readonly reported: unknown[] = [];
  readonly files: DatabaseFiles;

  constructor(
    database: Sqlite.Database | DatabaseFiles = openDeviceDatabase(),
    readonly newId: () => string = nextTestId,
  ) {
    this.files = database instanceof DatabaseFiles ? database : new DatabaseFiles(database);
  }

  get database() {
    return this.files.inUse();
  }

  setConnection(change: Partial<Connection>) {
    this.connection = { ...this.connection, ...change };
    this.networkChanged.emit();
  }

  async launch(api: Api, beforeStatement?: BeforeFileStatement) {
    const dependencies: Dependencies = {
      api,
      store: await openStoreIn(this.files.folder(beforeStatement), this.longWork.show),
      network: { current: async () => this.connection, subscribe: this.networkChanged.subscribe },
      leftFront: this.leftFront,
      inFront: () => this.inFront,
      secret: (name) => ({
        read: () =>
          this.keystoreLocked ? Promise.reject(new Error('Locked')) : Promise.resolve(this.secrets.get(name) ?? null),
        write: async (value) => void this.secrets.set(name, value),
        clear: async () => void this.secrets.delete(name),
      }),
      preferences: {
        getItem: async (key) => this.preferences.get(key) ?? null,
        setItem: async (key, value) => void this.preferences.set(key, value),
        removeItem: async (key) => void this.preferences.delete(key),
      },
      now: () => this.time,
      uptime: () => this.uptime,
      appVersion: '0.0.0-test',
      newId: this.newId,
      randomBytes,
      slowHash: async (password, salt) => createHash('sha256').update(salt).update(password).digest('hex'),
      report: (error) => this.reported.push(error),
    };
    return { ...(await launchServices(dependencies)), dependencies, store: dependencies.store };
  }
}
export type Launched = Awaited<ReturnType<Device['launch']>>;
