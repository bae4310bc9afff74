import { createCipheriv, createDecipheriv, generateKeySync, hash, randomBytes } from 'node:crypto';

import Sqlite from 'better-sqlite3';

import { InputError } from '../../inputError';

const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;
/** As many as a number holds exactly. */
const DIGEST_HEX_DIGITS = 13;
const CACHE_KIB = 4096;

/**
 * Room for work that would not fit in memory: a database that spills into a temporary file with no name. That file may
 * be on any disk, so what is known of a patient goes in only sealed or as a digest, under keys that are never stored.
 */
export interface Scratch {
  db: Sqlite.Database;
  digest(text: string): number;
  /** No two texts may be sealed under one number. */
  seal(number: number, text: string): Buffer;
  unseal(number: number, sealed: Buffer): string;
}

export function openScratch(): Scratch {
  const key = generateKeySync('aes', { length: 256 });
  const salt = randomBytes(IV_BYTES).toString('base64');
  const iv = Buffer.alloc(IV_BYTES);
  const ivOf = (number: number): Buffer => {
    iv.writeUInt32BE(number);
    return iv;
  };
  const db = new Sqlite('');
  db.pragma(`cache_size = -${CACHE_KIB}`);
  // Nothing here is kept, so it is never committed.
  db.exec('begin');
  return {
    db,
    digest: (text) => parseInt(hash('sha256', salt + text).slice(0, DIGEST_HEX_DIGITS), 16),
    seal: (number, text) => createCipheriv(CIPHER, key, ivOf(number)).update(text),
    unseal: (number, sealed) => createDecipheriv(CIPHER, key, ivOf(number)).update(sealed).toString(),
  };
}

/** SQLite's own words would send the clerk to look at the registry's disk. */
export function namingFullFolder(error: unknown): unknown {
  return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_FULL'
    ? new InputError('The search for duplicates filled the temporary folder. Free some room, or set TMPDIR to another.')
    : error;
}
