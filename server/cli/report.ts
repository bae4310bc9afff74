import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Command } from 'commander';

import { InputError } from '../inputError';
import { readReport, type Report, type ReportRequest } from '../report';
import { asTable, cautionsText } from '../report/text';
import { parseDay, timeZoneOption } from './days';
import { destinationOf, formatOption, outputOption, writeTo } from './destination';
import { withProgress } from './progress';
import { withDatabase } from './settings';

const FORMATS = ['table', 'json', 'xlsx'] as const;
type Format = (typeof FORMATS)[number];

const WRITERS: Record<Format, (report: Report) => string | Promise<Buffer>> = {
  table: asTable,
  json: (report) => `${JSON.stringify(report, null, 2)}\n`,
  // Its library is large, so it is loaded only when it is needed.
  xlsx: async (report) => (await import('../report/xlsx')).asXlsx(report),
};

function runReport(options: ReportRequest & { output?: string; format?: Format }): Promise<void> {
  const { file, format } = destinationOf(options, FORMATS);
  if (file && !options.format && format === 'table' && !['', '.txt'].includes(path.extname(file).toLowerCase())) {
    throw new InputError('The name of a report must end in .xlsx, .json or .txt.');
  }
  return withDatabase({ create: false }, async (db) => {
    const report = await withProgress('Looking for duplicates', (onProgress) =>
      readReport(db, { ...options, onProgress }),
    );
    const content = await WRITERS[format](report);
    await writeTo(file, (output) => pipeline([content], output));
    // The clerk should know these before sending the file on.
    if (file) console.log(`Written to ${file}\n\n${cautionsText(report)}`);
  });
}

export function addReportCommand(program: Command): void {
  program
    .command('report')
    .description('count the people and visits of a period, by site, sex, age, visit type and program')
    .requiredOption('--from <day>', 'the first local day, like 2027-01-01', parseDay)
    .requiredOption('--to <day>', 'the last local day', parseDay)
    .addOption(timeZoneOption())
    .option('--site <code>', 'only visits at this site')
    .addOption(outputOption())
    .addOption(formatOption(FORMATS))
    .action(runReport);
}
