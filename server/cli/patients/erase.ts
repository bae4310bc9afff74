import { createInterface } from 'node:readline';

import type { Command } from 'commander';

import { english } from '@/constants/words/english';
import { describeMatch } from '@/constants/words/matching';

import type { Database } from '../../database/tables';
import { InputError } from '../../inputError';
import { absentRecord, erasePatients } from '../../patients/erase';
import {
  idsOf,
  planErasure,
  rememberStrangers,
  unlinkedSharers,
  type ErasurePlan,
  type Sharer,
} from '../../patients/erasurePlan';
import { findRecord, isStored, visitsAmong, type FoundRecord } from '../../patients/find';
import { likelyDuplicatesOf, type LikelyDuplicate } from '../../review/duplicates';
import { table } from '../../terminal';
import { withProgress } from '../progress';
import { withDatabase } from '../settings';
import { commandLine, describe, otherVisitsNote, visitTable } from './describe';

interface EraseOptions {
  yes?: true;
  allVisits?: true;
  evenIfAbsent?: true;
}

/** Nothing is left to recognise a late visit by, so only the clerk can. */
const UNSENT_VISITS =
  'A phone may still hold an unsent visit of this person. Search again when "devices list" shows that all have connected.';

async function namedRecord(db: Database, id: string, { evenIfAbsent }: EraseOptions): Promise<FoundRecord> {
  const record = (await findRecord(db, id)) ?? (evenIfAbsent && absentRecord(id));
  if (record) return record;
  throw new InputError(`No record has the ID ${id}. If a phone has yet to send it, add --even-if-absent.`);
}

function refusal({ named, strangers }: ErasurePlan): string {
  return [
    'Nothing was erased. You named:',
    describe(named),
    "These visits are linked to that person, but look like someone else's:",
    describe(strangers),
    '\nIf they are, unlink them, and then erase again:',
    ...strangers.map(({ localId }) => commandLine('unlink', localId)),
    "If they are the same person's after all, name them too:",
    commandLine('erase', ...idsOf([...named, ...strangers]), '--all-visits'),
  ].join('\n');
}

async function confirmErasure(db: Database, records: FoundRecord[], duplicates: LikelyDuplicate[]): Promise<void> {
  const likely = await visitsAmong(
    db,
    duplicates.map(({ localIds: [, other] }) => other),
  );
  if (likely.length > 0) {
    process.stderr.write(
      `These may be the same person's, but are not linked and will stay:\n${await visitTable(db, likely)}\n\n`,
    );
  }
  process.stderr.write(`To be erased:\n${describe(records)}\nErase for good? This can't be undone. Type yes: `);
  const terminal = createInterface({ input: process.stdin });
  const { value = '' } = await terminal[Symbol.asyncIterator]().next();
  terminal.close();
  if (value.trim().toLowerCase() !== 'yes') throw new InputError('Nothing was erased.');
}

/** What stays that may be the erased person's, or was linked to them. */
function whatStays(strangers: FoundRecord[], sharers: Sharer[], duplicates: LikelyDuplicate[]): string[] {
  const note = (heading: string, lines: string[], advice: string): string[] =>
    lines.length > 0 ? [heading, ...lines.map((line) => `  ${line}`), advice] : [];
  return [
    ...note(
      "These linked visits look like someone else's, and were kept:",
      idsOf(strangers),
      'See each with "patients find ID".',
    ),
    ...note(
      'These visits were unlinked from that person, but still have the same values in these fields:',
      sharers.map(({ localId, fields }) => `${localId}  ${fields.join(', ')}`),
      'If a value was copied, use "patients correct ID FIELD=VALUE".',
    ),
    ...note(
      "These records may be the same person's. They are not linked, and were NOT erased:",
      duplicates.map(({ localIds: [, other], reasons }) => `${other}  ${describeMatch(english, reasons)}`),
      'See each with "patients find ID". If it is theirs, use "patients erase ID --all-visits".',
    ),
  ];
}

/** Resolves to what the clerk is told. That has no names, so that it can be kept for repeating after a restore. */
export async function erase(db: Database, ids: string[], options: EraseOptions): Promise<string> {
  const { yes, allVisits } = options;
  const plan = await planErasure(db, await Promise.all(ids.map((id) => namedRecord(db, id, options))));
  const { named, otherVisits, strangers } = plan;
  if (allVisits && strangers.length > 0) throw new InputError(refusal(plan));
  if (!yes && !process.stdin.isTTY) throw new InputError('Nothing was erased. With no terminal to ask on, add --yes.');

  const theirs = [...named, ...otherVisits];
  const duplicates = await withProgress('Looking for unlinked records', (onProgress) =>
    likelyDuplicatesOf(db, idsOf(theirs.filter(isStored)), onProgress),
  );
  const records = allVisits ? theirs : named;
  if (!yes) await confirmErasure(db, records, duplicates);
  const notes = [
    ...(!allVisits && otherVisits.length > 0
      ? [otherVisitsNote(table(idsOf(otherVisits).map((id) => ['', id])), 'To erase them too, add --all-visits.')]
      : []),
    ...whatStays(strangers, await unlinkedSharers(db, theirs.filter(isStored)), duplicates),
  ];
  await rememberStrangers(db, plan);
  await erasePatients(db, records).catch((error: Error) => {
    // A second run would have nothing left to find the duplicates by.
    throw new InputError([error.message, ...notes].join('\n'));
  });
  return [...records.map(({ localId }) => `Erased ${localId}`), ...notes, UNSENT_VISITS].join('\n');
}

export function addEraseCommand(patients: Command): void {
  patients
    .command('erase <id...>')
    .description('remove every version of records from the database and its files')
    .option('--yes', 'do not ask first')
    .option('--all-visits', "also erase the same person's other visits")
    .option('--even-if-absent', 'also if the server lacks the record, so that it is never stored')
    .action((ids: string[], options: EraseOptions) =>
      withDatabase({ create: false }, async (db) => console.log(await erase(db, ids, options))),
    );
}
