import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { openUnkeyed, SQLCIPHER } = globalThis.outside;

const killed = new WeakSet();

/** As a native call does, this answers on a later turn, with errors of the app's own realm, and never to a dead app. */
async function natively(database, call) {
  await new Promise(setImmediate);
  if (killed.has(database)) await new Promise(() => undefined);
  try {
    return call();
  } catch (error) {
    throw new Error(error.message);
  }
}

class NativeStatement {
  runAsync({ database }, params) {
    return natively(database, () => {
      if (!SQLCIPHER && this.compiled.source === 'PRAGMA cipher_version') return { firstRowValues: ['pretended'] };
      if (!this.compiled.reader) return this.compiled.run(Object.values(params));
      const [firstRowValues, ...rest] = this.compiled.raw().all(Object.values(params));
      this.rest = rest;
      return { firstRowValues };
    });
  }

  getAllAsync = async () => this.rest ?? [];
  getColumnNamesAsync = async () => [];
  finalizeAsync = async () => undefined;
}

/** The native sides of expo-sqlite and expo-file-system, on real SQLite and real files. */
export class Disk {
  folder = mkdtempSync(path.join(tmpdir(), 'phone-'));
  connections = [];

  sqlite() {
    const { connections } = this;
    class NativeDatabase {
      constructor(file) {
        this.database = openUnkeyed(file);
        connections.push(this.database);
      }

      initAsync = async () => undefined;
      execAsync = (sql) => natively(this.database, () => void this.database.exec(sql));
      closeAsync = () => natively(this.database, () => void this.database.close());
      prepareAsync = (statement, sql) =>
        natively(this.database, () => void (statement.compiled = this.database.prepare(sql)));
    }
    const ensureDatabasePathExistsAsync = async () => undefined;
    return { NativeDatabase, NativeStatement, ensureDatabasePathExistsAsync, defaultDatabaseDirectory: this.folder };
  }

  closeAll() {
    for (const database of this.connections.splice(0)) killed.add(database.close());
  }
}

export class File {
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => part.path ?? part.replace('file://', '')));
  }

  get exists() {
    return existsSync(this.path);
  }

  create = () => writeFileSync(this.path, '', { flag: 'wx' });
  delete = () => rmSync(this.path);
}
