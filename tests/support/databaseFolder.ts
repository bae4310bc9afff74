import { existsSync, rmSync, writeFileSync } from 'node:fs';

import type Sqlite from 'better-sqlite3';

import type { DatabaseFolder, FileId } from '@/lib/storage/sqlite/files';

import { openDeviceDatabase } from './deviceDatabase';
import { nodeConnection, openInMemory } from './sqlite';

export type BeforeFileStatement = (sql: string, file: FileId | 'memory') => void | Promise<void>;

/** A test device's database files. If the first is in memory so are all, and they outlast being closed. */
export class DatabaseFiles {
  protected readonly opened = new Map<FileId, Sqlite.Database>();
  private readonly setAside = new Set<number>();
  private readonly onDisk: boolean;

  constructor(private readonly first: Sqlite.Database) {
    this.opened.set(1, first);
    this.onDisk = existsSync(first.name);
  }

  path = (id: FileId) => (id === 1 ? this.first.name : `${this.first.name}.${id}`);
  isSetAside = (number: number) =>
    this.onDisk ? existsSync(`${this.path(number)}.set-aside`) : this.setAside.has(number);
  numberInUse = (number = 1): number => (this.isSetAside(number) ? this.numberInUse(number + 1) : number);
  inUse = () => this.open(this.numberInUse());
  close = () => this.opened.forEach((database) => database.close());

  protected create(id: FileId) {
    return openDeviceDatabase(this.onDisk ? this.path(id) : ':memory:');
  }

  open(id: FileId) {
    if (!this.opened.get(id)?.open) this.opened.set(id, this.create(id));
    return this.opened.get(id)!;
  }

  remove(id: FileId) {
    this.opened.get(id)?.close();
    if (this.onDisk) for (const suffix of ['-wal', '-shm', '']) rmSync(this.path(id) + suffix, { force: true });
  }

  folder(before?: BeforeFileStatement): DatabaseFolder {
    return {
      open: async (id) => {
        const database = this.open(id);
        const close = async () => void (this.onDisk && database.close());
        return { ...nodeConnection(database, (sql) => before?.(sql, id)), close };
      },
      openInMemory: () => openInMemory((sql) => before?.(sql, 'memory')),
      remove: async (id) => this.remove(id),
      isSetAside: async (number) => this.isSetAside(number),
      setAside: async (number) =>
        this.onDisk ? writeFileSync(`${this.path(number)}.set-aside`, '') : void this.setAside.add(number),
    };
  }
}
