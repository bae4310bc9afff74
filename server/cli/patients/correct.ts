import type { Command } from 'commander';

import type { Database } from '../../database/tables';
import { InputError } from '../../inputError';
import { correctPatients } from '../../patients/correct';
import { TYPED_FIELDS } from '../../patients/typedCorrection';
import { timeZoneOption } from '../days';
import { withDatabase } from '../settings';
import { describeCorrections } from './describeCorrections';

const CORRECT_HELP = `
Every record gets the same values. If one of them can't, none is changed.
A blank value clears a field. A code can be given by its label, and a date as 1988-03-01.
The fields, of which "day" is the day of the visit: ${TYPED_FIELDS}`;

/** `words` are the IDs and then the assignments. Resolves to what the clerk is told. */
export async function correct(db: Database, words: string[], timeZone?: string): Promise<string> {
  const firstAssignment = words.findIndex((word) => word.includes('='));
  // A list that was pasted may be one word, or have commas.
  const ids = words.slice(0, Math.max(firstAssignment, 0)).flatMap((word) => word.match(/[^\s,;]+/g) ?? []);
  if (ids.length === 0) throw new InputError('Give one or more IDs, and then FIELD=VALUE, like 5b0c7e52 weightKg=58.');
  const corrected = await correctPatients(db, ids, words.slice(firstAssignment), timeZone);
  return describeCorrections(db, corrected, timeZone);
}

export function addCorrectCommand(patients: Command): void {
  patients
    .command('correct <id-or-field=value...>')
    .usage('[options] <id...> <field=value...>')
    .description("change records by the form's rules, and keep their old versions")
    .addOption(timeZoneOption())
    .addHelpText('after', CORRECT_HELP)
    .action((words: string[], { timeZone }: { timeZone?: string }) =>
      withDatabase({ create: false }, async (db) => console.log(await correct(db, words, timeZone))),
    );
}
