import type { Command } from 'commander';

import type { Database } from '../../database/tables';
import { correctPatient } from '../../patients/correct';
import { CORRECTABLE } from '../../patients/corrections';
import { otherVisitsOf } from '../../patients/find';
import { printable } from '../../terminal';
import { withDatabase } from '../settings';
import { describe, otherVisitsNote } from './describe';

const CORRECT_HELP = `
A blank value clears a field. A code can be given by its label, and a date as 1988-03-01.
The fields: ${CORRECTABLE.join(', ')}`;

async function correct(db: Database, id: string, assignments: string[]): Promise<void> {
  const { before, after, fields } = await correctPatient(db, id, assignments);
  if (fields.length === 0) return console.log('The record has those values already.');
  const shown = (value: unknown): string => (value === null ? 'blank' : printable(JSON.stringify(value)));
  console.log(`Corrected:\n${describe([after])}`);
  for (const field of fields) console.log(`  ${field}: ${shown(before[field])} -> ${shown(after[field])}`);
  const visits = await otherVisitsOf(db, after);
  if (visits.length > 0) console.log(otherVisitsNote(visits, 'Correct each that needs it.'));
}

export function addCorrectCommand(patients: Command): void {
  patients
    .command('correct <id> <field=value...>')
    .description("change a record by the form's rules, and keep its old version")
    .addHelpText('after', CORRECT_HELP)
    .action((id: string, assignments: string[]) =>
      withDatabase({ create: false }, (db) => correct(db, id, assignments)),
    );
}
