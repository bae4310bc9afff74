import { createInterface } from 'node:readline';

import type { Command } from 'commander';

import type { Database } from '../../database/tables';
import { InputError } from '../../inputError';
import { absentRecord, erasePatients } from '../../patients/erase';
import { findRecord, otherVisitsOf, type FoundRecord } from '../../patients/find';
import { withDatabase } from '../settings';
import { describe, otherVisitsNote } from './describe';

interface EraseOptions {
  yes?: true;
  allVisits?: true;
  evenIfAbsent?: true;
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

export function addEraseCommand(patients: Command): void {
  patients
    .command('erase <id>')
    .description('remove every version of a record from the database and its files')
    .option('--yes', 'do not ask first')
    .option('--all-visits', "also erase the same person's other visits")
    .option('--even-if-absent', 'also if the server lacks the record, so that it is never stored')
    .action((id: string, options: EraseOptions) => withDatabase({ create: false }, (db) => erase(db, id, options)));
}
