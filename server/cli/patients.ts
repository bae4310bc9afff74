import { createInterface } from 'node:readline';

import type { Command } from 'commander';

import { localDate } from '@/lib/domain/time/calendar';

import type { Database } from '../database/tables';
import { InputError } from '../inputError';
import { correctPatient } from '../patients/correct';
import { CORRECTABLE } from '../patients/corrections';
import { absentRecord, erasePatients } from '../patients/erase';
import { findRecord, isStored, otherVisitsOf, type FoundRecord } from '../patients/find';
import { printable, table } from '../terminal';
import { addExportCommand } from './export';
import { withDatabase } from './settings';

interface EraseOptions {
  yes?: true;
  allVisits?: true;
  evenIfAbsent?: true;
}

const CORRECT_HELP = `
A blank value clears a field. A code can be given by its label, and a date as 1988-03-01.
The fields: ${CORRECTABLE.join(', ')}`;

function describe(records: FoundRecord[]): string {
  const about = (record: FoundRecord): string[] =>
    isStored(record)
      ? [`${record.givenName} ${record.familyName}`, `registered ${localDate(record.createdAt)} at ${record.siteId}`]
      : ['(no data held)'];
  return table(records.map((record) => ['', record.localId, ...about(record)]));
}

function otherVisitsNote(visits: FoundRecord[], advice: string): string {
  const lines = visits.map(({ localId }) => `  ${localId}`);
  return ['The same person has other visits, which keep their own details:', ...lines, advice].join('\n');
}

async function correct(db: Database, id: string, assignments: string[]): Promise<void> {
  const { before, after, fields } = await correctPatient(db, id, assignments);
  if (fields.length === 0) return console.log('The record has those values already.');
  const shown = (value: unknown): string => (value === null ? 'blank' : printable(JSON.stringify(value)));
  console.log(`Corrected:\n${describe([after])}`);
  for (const field of fields) console.log(`  ${field}: ${shown(before[field])} -> ${shown(after[field])}`);
  const visits = await otherVisitsOf(db, after);
  if (visits.length > 0) console.log(otherVisitsNote(visits, 'Correct each that needs it.'));
}

async function confirmErasure(records: FoundRecord[]): Promise<void> {
  if (!process.stdin.isTTY) throw new InputError('Nothing was erased. With no terminal to ask on, add --yes.');
  process.stderr.write(`${describe(records)}\nErase for good? This can't be undone. Type yes: `);
  const terminal = createInterface({ input: process.stdin });
  const { value = '' } = await terminal[Symbol.asyncIterator]().next();
  terminal.close();
  if (value.trim().toLowerCase() !== 'yes') throw new InputError('Nothing was erased.');
}

async function erase(db: Database, id: string, { yes, allVisits, evenIfAbsent }: EraseOptions): Promise<void> {
  const record = (await findRecord(db, id)) ?? (evenIfAbsent && absentRecord(id));
  if (!record) {
    throw new InputError(`No record has the ID ${id}. If a phone has yet to send it, add --even-if-absent.`);
  }
  const visits = await otherVisitsOf(db, record);
  const records = allVisits ? [record, ...visits] : [record];
  if (!yes) await confirmErasure(records);
  await erasePatients(db, records);
  // Without names, so that this can be kept and used to repeat the erasures after a restore.
  for (const { localId } of records) console.log(`Erased ${localId}`);
  if (!allVisits && visits.length > 0) console.log(otherVisitsNote(visits, 'To erase them too, add --all-visits.'));
}

export function addPatientCommands(program: Command): void {
  const patients = program.command('patients').description('export, correct and erase the records that phones upload');
  addExportCommand(patients);
  patients
    .command('correct <id> <field=value...>')
    .description("change a record by the form's rules, and keep its old version")
    .addHelpText('after', CORRECT_HELP)
    .action((id: string, assignments: string[]) =>
      withDatabase({ create: false }, (db) => correct(db, id, assignments)),
    );
  patients
    .command('erase <id>')
    .description('remove every version of a record from the database and its files')
    .option('--yes', 'do not ask first')
    .option('--all-visits', "also erase the same person's other visits")
    .option('--even-if-absent', 'also if the server lacks the record, so that it is never stored')
    .action((id: string, options: EraseOptions) => withDatabase({ create: false }, (db) => erase(db, id, options)));
}
