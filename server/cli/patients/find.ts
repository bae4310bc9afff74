import { pipeline } from 'node:stream/promises';

import type { Command } from 'commander';

import { daysIn } from '../../moment';
import { searchPatients } from '../../patients/search';
import { FOUND_FORMATS, foundText, type FoundFormat } from '../../patients/searchText';
import { timeZoneOption } from '../days';
import { destinationOf, formatOption, outputOption, writeTo } from '../destination';
import { withProgress } from '../progress';
import { withDatabase } from '../settings';

interface FindOptions {
  output?: string;
  format?: FoundFormat;
  timeZone?: string;
}

async function find(words: string[], options: FindOptions): Promise<void> {
  const { file, format } = destinationOf(options, FOUND_FORMATS);
  await withDatabase({ create: false }, async (db) => {
    const found = await withProgress('Searching', (onProgress) => searchPatients(db, words.join(' '), onProgress));
    await writeTo(file, (output) => pipeline(foundText(db, found, format, daysIn(options.timeZone)), output));
  });
  if (file) console.log(`Wrote ${file}`);
}

export function addFindCommand(patients: Command): void {
  patients
    .command('find <text...>')
    .description("search by part of a name, a phone, an ID number or a record's ID, as the app does")
    .addOption(outputOption())
    .addOption(formatOption(FOUND_FORMATS))
    .addOption(timeZoneOption())
    .action(find);
}
