import { existsSync, rmSync, writeFileSync } from 'node:fs';

import type Sqlite from 'better-sqlite3';

import type { DatabaseFolder } from '@/lib/storage/sqlite/files';

import { openDeviceDatabase } from './deviceDatabase';
import { nodeConnection, type BeforeStatement } from './sqlite';

/** A test phone's database, and the copies that repairs put beside it. */
export class DatabaseFiles {
  private readonly opened = new Map<number, Sqlite.Database>();

  constructor(private readonly first: Sqlite.Database) {
    this.opened.set(1, first);
  }

  path = (number: number) => (number === 1 ? this.first.name : `${this.first.name}.${number}`);
  isSetAside = (number: number) => existsSync(`${this.path(number)}.set-aside`);
  inUse = (number = 1): Sqlite.Database => (this.isSetAside(number) ? this.inUse(number + 1) : this.open(number));
  close = () => this.opened.forEach((database) => database.close());

  open(number: number) {
    if (!this.opened.get(number)?.open) this.opened.set(number, openDeviceDatabase(this.path(number)));
    return this.opened.get(number)!;
  }

  folder(before?: BeforeStatement): DatabaseFolder {
    return {
      open: async (number) => {
        const database = this.open(number);
        return { ...nodeConnection(database, before), close: async () => void database.close() };
      },
      remove: async (number) => {
        for (const suffix of ['-wal', '-shm', '']) rmSync(this.path(number) + suffix, { force: true });
      },
      isSetAside: async (number) => this.isSetAside(number),
      setAside: async (number) => writeFileSync(`${this.path(number)}.set-aside`, ''),
    };
  }
}
