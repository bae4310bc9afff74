import { pipeline } from 'node:stream/promises';

import type { Command } from 'commander';

import { reviewPages } from '../../review/entries';
import { REVIEW_FORMATS, reviewText, type ReviewFormat } from '../../review/text';
import { timeZoneOption } from '../days';
import { destinationOf, formatOption, outputOption, writeTo } from '../destination';
import { clearingProgress, withProgress } from '../progress';
import { withDatabase } from '../settings';

interface ReviewOptions {
  output?: string;
  format?: ReviewFormat;
  timeZone?: string;
}

async function review(options: ReviewOptions): Promise<void> {
  const { file, format } = destinationOf(options, REVIEW_FORMATS);
  await withDatabase({ create: false }, (db) =>
    withProgress('Looking for duplicates', (onProgress) => {
      const text = reviewText(reviewPages(db, { timeZone: options.timeZone, onProgress }), format);
      return writeTo(file, (output) => pipeline(onProgress ? clearingProgress(text) : text, output));
    }),
  );
  if (file) console.log(`Wrote ${file}`);
}

export function addReviewCommand(patients: Command): void {
  patients
    .command('review')
    .description('list reported mistakes, disputed corrections, doubtful days and likely duplicates')
    .addOption(outputOption())
    .addOption(formatOption(REVIEW_FORMATS))
    .addOption(timeZoneOption())
    .action(review);
}
