import { InvalidArgumentError, Option, type Command } from 'commander';

import type { Timestamp } from '@/lib/domain/time';

import { backUpSqlite } from '../database/sqlite';
import { InputError } from '../inputError';
import { momentSchema } from '../moment';
import { EXPORT_FORMATS, exportPatients, type ExportRequest } from '../patients/export';
import { databaseLocation, typedPath, withDatabase } from './settings';

function parseSince(typed: string): Timestamp {
  const since = momentSchema.safeParse(typed);
  if (!since.success) {
    throw new InvalidArgumentError(
      'Give a UTC day like 2027-01-31, or a time with its zone like 2027-01-31T08:00:00Z.',
    );
  }
  return since.data;
}

async function backUp(typed: string): Promise<void> {
  if (databaseLocation().databaseUrl) {
    throw new InputError('"backup" is for the embedded database. With DATABASE_URL, use pg_dump.');
  }
  const file = typedPath(typed);
  await withDatabase({ create: false }, (db) => backUpSqlite(db, file));
  console.log(`Backed up to ${file}`);
}

export function addRecordCommands(program: Command): void {
  program
    .command('patients')
    .description('read the records that phones have uploaded')
    .command('export')
    .description('print the records, in the order that the server stored them')
    .addOption(new Option('--format <format>', 'the form to print').choices(EXPORT_FORMATS).default('csv'))
    .option('--since <time>', 'only records that the server stored or corrected from this day or time on', parseSince)
    .option('--site <code>', 'only records of this site')
    .action((request: ExportRequest) =>
      withDatabase({ create: false }, (db) => exportPatients(db, request, process.stdout)),
    );
  program.command('backup <file>').description('copy the embedded database, also while serving').action(backUp);
}
