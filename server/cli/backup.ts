import { existsSync } from 'node:fs';

import type { Command } from 'commander';
import { sql } from 'kysely';

import { dumpPostgres } from '../database/postgres';
import { InputError } from '../inputError';
import { streamInto, writeWholeFile } from './output';
import { databaseLocation, typedPath, withDatabase } from './settings';

/** Copies one snapshot, without holding up writers. */
async function backUp(typed: string): Promise<void> {
  const file = typedPath(typed);
  if (existsSync(file)) throw new InputError(`${file} already exists. Choose a new name.`);
  const { databaseUrl } = databaseLocation();
  await withDatabase({ create: false }, (db) =>
    writeWholeFile(file, async (partial) => {
      await (databaseUrl ? dumpPostgres(databaseUrl, streamInto(partial)) : sql`vacuum into ${partial}`.execute(db));
    }),
  );
  console.log(`Backed up to ${file}`);
}

export function addBackupCommand(program: Command): void {
  program.command('backup <file>').description('copy the database, also while serving').action(backUp);
}
