import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { InvalidArgumentError, Option, type Command } from 'commander';

import { isRealDate, type CalendarDate } from '@/lib/domain/time/calendar';
import { SECOND, type Timestamp } from '@/lib/domain/time/moments';

import { sqliteFileIn } from '../../database/sqlite';
import { InputError } from '../../inputError';
import { daysIn, momentSchema } from '../../moment';
import { EXPORT_FORMATS, exportPatients, type ExportRequest } from '../../patients/export';
import { standardOutput, streamInto, writeWholeFile } from '../output';
import { databaseLocation, typedPath, withDatabase } from '../settings';

type ExportOptions = Partial<ExportRequest> & { output?: string };

const REDRAW_MS = SECOND / 4;
const CLEAR_LINE = '\r\u001B[K';

function parseSince(typed: string): Timestamp {
  const since = momentSchema.safeParse(typed);
  if (!since.success) {
    throw new InvalidArgumentError(
      'Give a UTC day like 2027-01-31, or a time with its zone like 2027-01-31T08:00:00Z.',
    );
  }
  return since.data;
}

function parseDay(typed: string): CalendarDate {
  if (!isRealDate(typed)) throw new InvalidArgumentError('Give a day like 2027-01-31.');
  return typed;
}

function parseTimeZone(typed: string): string {
  try {
    daysIn(typed);
    return typed;
  } catch {
    throw new InvalidArgumentError('Give a zone by its name, like Africa/Kampala, Asia/Jakarta or UTC.');
  }
}

/** Runs an export with a count on the terminal, from when it has taken long enough to need one. */
async function withProgress(run: (onProgress: ExportRequest['onProgress']) => Promise<void>): Promise<void> {
  let drawnAt = performance.now();
  await run((read, total) => {
    if (performance.now() - drawnAt < REDRAW_MS) return;
    drawnAt = performance.now();
    process.stderr.write(`${CLEAR_LINE}Exporting: ${read} of ${total} records`);
  }).finally(() => process.stderr.write(CLEAR_LINE));
}

function refuseDatabaseFile(file: string): void {
  const database = sqliteFileIn(databaseLocation().dataDir);
  if (existsSync(file) && existsSync(database) && realpathSync(file).startsWith(realpathSync(database))) {
    throw new InputError(`${file} is part of the database. Choose another name.`);
  }
}

async function runExport({ output, ...options }: ExportOptions): Promise<void> {
  const file = output === undefined ? undefined : typedPath(output);
  const extension = path.extname(file ?? '').toLowerCase();
  const format = options.format ?? EXPORT_FORMATS.find((known) => extension === `.${known}`) ?? 'csv';
  const toTerminal = !file && process.stdout.isTTY;
  if (toTerminal && format === 'xlsx') throw new InputError('An xlsx export needs a file: add --output patients.xlsx.');
  if (file) refuseDatabaseFile(file);

  await withDatabase({ create: false }, (db) => {
    const run = (onProgress?: ExportRequest['onProgress']): Promise<void> => {
      const request = { ...options, format, onProgress };
      if (!file) return exportPatients(db, request, standardOutput());
      return writeWholeFile(file, (partial) => exportPatients(db, request, streamInto(partial)));
    };
    return process.stderr.isTTY && !toTerminal ? withProgress(run) : run();
  });
  if (file) console.log(`Exported to ${file}`);
}

export function addExportCommand(patients: Command): void {
  const format = new Option('--format <format>', 'by default what the name of --output ends in, or csv');
  patients
    .command('export')
    .description('write out the records, in the order that the server stored them')
    .option('--output <file>', 'write this file, whole and for you alone, and not to standard output')
    .addOption(format.choices(EXPORT_FORMATS))
    .option('--from <day>', 'only visits whose vitals were taken on or after this local day', parseDay)
    .option('--to <day>', 'only visits whose vitals were taken on or before this local day', parseDay)
    .option(
      '--time-zone <zone>',
      "where the local day is, like Africa/Kampala; by default this machine's",
      parseTimeZone,
    )
    .option('--site <code>', 'only records of this site')
    .option('--since <time>', 'only what was stored, corrected or withdrawn from this UTC day or time on', parseSince)
    .action(runExport);
}
