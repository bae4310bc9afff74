import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';
import type { Writable } from 'node:stream';

import { Option } from 'commander';

import { sqliteFileIn } from '../database/sqlite';
import { InputError } from '../inputError';
import { standardOutput, streamInto, writeWholeFile } from './output';
import { databaseLocation, typedPath } from './settings';

/** The first is the default. */
type Formats<Format> = readonly [Format, ...Format[]];

interface Destination<Format> {
  /** Undefined for standard output. */
  file: string | undefined;
  format: Format;
  toTerminal: boolean;
}

export function outputOption(): Option {
  return new Option('--output <file>', 'write this file, whole and for you alone, and not to standard output');
}

export function formatOption(formats: Formats<string>): Option {
  const help = `by default what the name of --output ends in, or ${formats[0]}`;
  return new Option('--format <format>', help).choices(formats);
}

function refuseDatabaseFile(file: string): void {
  const database = sqliteFileIn(databaseLocation().dataDir);
  if (existsSync(file) && existsSync(database) && realpathSync(file).startsWith(realpathSync(database))) {
    throw new InputError(`${file} is part of the database. Choose another name.`);
  }
}

/** What --output and --format ask for. */
export function destinationOf<Format extends string>(
  options: { output?: string; format?: Format },
  formats: Formats<Format>,
): Destination<Format> {
  const file = options.output === undefined ? undefined : typedPath(options.output);
  const extension = path.extname(file ?? '').toLowerCase();
  const format = options.format ?? formats.find((known) => extension === `.${known}`) ?? formats[0];
  if (!options.format && /^\.(csv|json|xlsx)$/.test(extension) && extension !== `.${format}`) {
    throw new InputError(`This command can't write a ${extension} file. Its formats are ${formats.join(', ')}.`);
  }
  const toTerminal = !file && process.stdout.isTTY;
  if (toTerminal && format === 'xlsx') throw new InputError('xlsx needs a file: add --output NAME.xlsx.');
  if (file) refuseDatabaseFile(file);
  return { file, format, toTerminal };
}

/** Writes the file whole or not at all. With no file, writes to standard output. */
export function writeTo(file: string | undefined, write: (output: Writable) => Promise<void>): Promise<void> {
  return file ? writeWholeFile(file, (partial) => write(streamInto(partial))) : write(standardOutput());
}
