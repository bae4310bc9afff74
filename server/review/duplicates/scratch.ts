import Sqlite from 'better-sqlite3';

import { InputError } from '../../inputError';

const CACHE_KIB = 4096;

/**
 * Room for work that would not fit in memory: a database that spills into a temporary file with no name. That file may
 * be on any disk, so a name or a number of a patient's goes in only as a digest.
 */
export type Scratch = Sqlite.Database;

export function openScratch(): Scratch {
  const scratch = new Sqlite('');
  scratch.pragma(`cache_size = -${CACHE_KIB}`);
  // Nothing here is kept, so it is never committed.
  return scratch.exec('begin');
}

/** SQLite's own words would send the clerk to look at the registry's disk. */
export function namingFullFolder(error: unknown): unknown {
  return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_FULL'
    ? new InputError('The search for duplicates filled the temporary folder. Free some room, or set TMPDIR to another.')
    : error;
}
