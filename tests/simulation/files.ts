import Sqlite from 'better-sqlite3';

import type { DatabaseFolder, FileId } from '@/lib/storage/sqlite/files';

import { DatabaseFiles, type BeforeFileStatement } from '../support/databaseFolder';
import type { Random } from '../support/random';
import { nodeConnection } from '../support/sqlite';

const PAGE = 4096;
const DAMAGES = { spoiltPage: 4, lostWal: 4, cutShort: 1, emptied: 1 };

/** Preparing the same statements again would take a third of a run's time. */
function quickDatabase(image?: Buffer) {
  const database = new Sqlite(image?.length ? image : ':memory:').unsafeMode();
  const prepare = database.prepare.bind(database);
  const statements = new Map();
  database.prepare = (sql) => statements.get(sql) ?? statements.set(sql, prepare(sql)).get(sql);
  return database;
}

/** A device's files, in memory, and the damage that can come to them. */
export class SimulatedFiles extends DatabaseFiles {
  /** Whether the main file was ever damaged, which may cost uploaded records. */
  mainWasDamaged = false;
  private inMemory?: Sqlite.Database;
  private spoiltNumber = 0;
  /** Each file's states since its -wal file was last emptied. Damage to that turns it back to any of them. */
  private readonly states = new Map<FileId, Buffer[]>();

  constructor(migrated?: Buffer) {
    super(quickDatabase(migrated));
  }

  protected override create() {
    return quickDatabase();
  }

  override remove(id: FileId) {
    super.remove(id);
    this.states.delete(id);
  }

  override folder(before: BeforeFileStatement): DatabaseFolder {
    const noteCheckpoint = (id: FileId) => void this.states.set(id, [this.open(id).serialize()]);
    return {
      ...super.folder((sql, id) =>
        id !== 'memory' && sql.includes('wal_checkpoint')
          ? Promise.resolve(before(sql, id)).then(() => noteCheckpoint(id))
          : before(sql, id),
      ),
      openInMemory: async () => {
        const database = (this.inMemory = quickDatabase());
        return {
          ...nodeConnection(database, (sql) => before(sql, 'memory')),
          close: async () => void database.close(),
        };
      },
    };
  }

  /** What the app is working on. */
  get current() {
    return this.inMemory?.open ? this.inMemory : this.inUse();
  }

  /** Whether the main file is in use, with no damage waiting to be found. */
  get sound() {
    return this.spoiltNumber !== this.numberInUse() && !this.inMemory?.open;
  }

  noteStates() {
    for (const id of [this.numberInUse(), 'copy'] as const) this.states.get(id)?.push(this.open(id).serialize());
  }

  endProcess() {
    this.opened.forEach((database) => database.open && database.inTransaction && database.exec('ROLLBACK'));
    if (this.inMemory?.open) this.spoiltNumber = this.numberInUse();
    this.inMemory?.close();
  }

  /** Never of both files at once. Says what it did. */
  damage(random: Random) {
    const id = this.sound && random.chance(0.3) ? 'copy' : this.numberInUse();
    const kind = random.weighted(DAMAGES);
    const content = this.open(id).serialize();
    const at = random.between(0, content.length / PAGE - 1) * PAGE;
    const left = {
      spoiltPage: () => content.fill(0, at, at + PAGE),
      lostWal: () => random.pick(this.states.get(id) ?? []),
      cutShort: () => content.subarray(0, at),
      emptied: () => undefined,
    }[kind]();
    this.remove(id);
    this.opened.set(id, quickDatabase(left));
    if (id !== 'copy') {
      this.mainWasDamaged = true;
      if (kind === 'spoiltPage') this.spoiltNumber = id;
    }
    return `${kind} in file ${id}`;
  }
}
