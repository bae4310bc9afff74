import { InvalidArgumentError, type Command } from 'commander';

import type { Timestamp } from '@/lib/domain/time/moments';

import { momentSchema } from '../../moment';
import { EXPORT_FORMATS, exportPatients, type ExportRequest } from '../../patients/export';
import { parseDay, timeZoneOption } from '../days';
import { destinationOf, formatOption, outputOption, writeTo } from '../destination';
import { withProgress } from '../progress';
import { withDatabase } from '../settings';

type ExportOptions = Partial<ExportRequest> & { output?: string };

function parseSince(typed: string): Timestamp {
  const since = momentSchema.safeParse(typed);
  if (!since.success) {
    throw new InvalidArgumentError(
      'Give a UTC day like 2027-01-31, or a time with its zone like 2027-01-31T08:00:00Z.',
    );
  }
  return since.data;
}

async function runExport(options: ExportOptions): Promise<void> {
  const { file, format, toTerminal } = destinationOf(options, EXPORT_FORMATS);
  await withDatabase({ create: false }, (db) => {
    const run = (onProgress?: ExportRequest['onProgress']): Promise<void> =>
      writeTo(file, (output) => exportPatients(db, { ...options, format, onProgress }, output));
    return toTerminal ? run() : withProgress('Exporting', run);
  });
  if (file) console.log(`Exported to ${file}`);
}

export function addExportCommand(patients: Command): void {
  patients
    .command('export')
    .description('write out the records, in the order that the server stored them')
    .addOption(outputOption())
    .addOption(formatOption(EXPORT_FORMATS))
    .option('--from <day>', 'only visits on or after this local day', parseDay)
    .option('--to <day>', 'only visits on or before this local day', parseDay)
    .addOption(timeZoneOption())
    .option('--site <code>', 'only records of this site')
    .option('--since <time>', 'only what was stored, corrected or withdrawn from this UTC day or time on', parseSince)
    .action(runExport);
}
