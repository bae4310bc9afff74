import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { openUnkeyed, SQLCIPHER } = globalThis.outside;

class FileSystemFile {
  #path;

  constructor(uri) {
    this.#path = decodeURIComponent(uri.replace('file://', ''));
  }

  get exists() {
    return existsSync(this.#path);
  }

  validatePath() {}

  create() {
    writeFileSync(this.#path, '', { flag: 'wx' });
  }

  delete() {
    rmSync(this.#path);
  }
}

/** The native sides of expo-sqlite and expo-file-system, on real SQLite and real files. */
export class Disk {
  folder = mkdtempSync(path.join(tmpdir(), 'phone-'));
  connections = [];
  #killed = new WeakSet();
  #platform;
  #calls;

  constructor(platform, calls) {
    this.#platform = platform;
    this.#calls = calls;
  }

  /** A dead app gets no answer. */
  async #ask(database, call) {
    const isDead = () => this.#killed.has(database);
    const result = await this.#calls.make(() => isDead() || call());
    return isDead() ? new Promise(() => undefined) : result;
  }

  sqlite() {
    const { connections } = this;
    const ask = (database, call) => this.#ask(database, call);
    // Android binds a whole number as an integer. iOS binds every number as a double, as better-sqlite3 does.
    const bound = (value) => (this.#platform === 'android' && Number.isInteger(value) ? BigInt(value) : value);

    class NativeDatabase {
      constructor(file) {
        this.database = openUnkeyed(file);
        connections.push(this.database);
      }

      initAsync = async () => undefined;
      execAsync = (sql) => ask(this.database, () => void this.database.exec(sql));
      closeAsync = () => ask(this.database, () => void this.database.close());
      prepareAsync = (statement, sql) =>
        ask(this.database, () => void (statement.compiled = this.database.prepare(sql)));
    }

    class NativeStatement {
      runAsync({ database }, params) {
        return ask(database, () => {
          if (!SQLCIPHER && this.compiled.source === 'PRAGMA cipher_version') return { firstRowValues: ['pretended'] };
          const values = Object.values(params).map(bound);
          if (!this.compiled.reader) return this.compiled.run(values);
          // Copied into the app's realm, whose arrays may have fewer methods than Node's.
          const [firstRowValues, ...rest] = Array.from(this.compiled.raw().all(values), (row) => [...row]);
          this.rest = rest;
          return { firstRowValues };
        });
      }

      getAllAsync = async () => this.rest ?? [];
      getColumnNamesAsync = async () => [];
      finalizeAsync = async () => undefined;
    }

    const ensureDatabasePathExistsAsync = async () => undefined;
    return { NativeDatabase, NativeStatement, ensureDatabasePathExistsAsync, defaultDatabaseDirectory: this.folder };
  }

  fileSystem() {
    // The library extends these as it loads.
    class Unused {}
    return {
      FileSystemFile,
      FileSystemDirectory: Unused,
      FileSystemUploadTask: Unused,
      FileSystemDownloadTask: Unused,
    };
  }

  closeAll() {
    for (const database of this.connections.splice(0)) this.#killed.add(database.close());
  }

  discard() {
    this.closeAll();
    rmSync(this.folder, { recursive: true });
  }
}
