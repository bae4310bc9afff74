import type { Command } from 'commander';

import type { Database } from '../../database/tables';
import type { PatientRow } from '../../database/tables/patients';
import { knownRecord, visitsOfPerson } from '../../patients/find';
import { lookLikeTwoPeople, sharedDetails } from '../../patients/likeness';
import { undoUnlink, unlinkVisit, type Unlinked } from '../../patients/linkDecisions';
import { assignmentOf } from '../../patients/typedCorrection';
import { printable } from '../../terminal';
import { withDatabase } from '../settings';
import { commandLine, visitTable } from './describe';

function sharedNote(visit: PatientRow, left: PatientRow[]): string[] {
  const shared = sharedDetails(visit, left).map((name) => `  ${printable(assignmentOf(name, visit[name]))}`);
  if (shared.length === 0) return [];
  const lines = [
    'The two people still share these values, which the phone may have copied from one to the other:',
    ...shared,
    'Correct each that is wrong. A blank value clears a field:',
    commandLine('correct', visit.localId, 'FIELD=VALUE'),
  ];
  return [lines.join('\n')];
}

/** A clerk who has just linked the wrong two people reaches for `unlink`, which moves only one of their visits. */
function wrongLinkNote({ visit, left, previous }: Unlinked): string[] | null {
  if (!previous?.otherId || ![previous.localId, previous.otherId].includes(visit.localId) || left.length < 2)
    return null;
  const lines = [
    "Only this visit has moved. If the office's link of the two people was wrong, this gives each all their visits:",
    commandLine('unlink', visit.localId, '--undo'),
    commandLine('link', previous.localId, previous.otherId, '--undo'),
  ];
  return [lines.join('\n')];
}

/** Someone who was wrongly linked may have come again since. */
function leftBehindNote(visit: PatientRow, alike: PatientRow[]): string[] {
  if (alike.length === 0) return [];
  const commands = alike.flatMap(({ localId }) => [
    commandLine('unlink', localId),
    commandLine('link', visit.localId, localId),
  ]);
  return [['Some visits that stayed look like the one that has left. To move them too:', ...commands].join('\n')];
}

/** Resolves to what the clerk is told. */
export async function unlink(db: Database, id: string): Promise<string> {
  const unlinked = await unlinkVisit(db, id);
  const { visit, left } = unlinked;
  const unlike = left.filter((other) => lookLikeTwoPeople(visit, other));
  const otherPerson = unlike.length > 0 ? unlike : left;
  const leftBehind = left.filter((other) => !otherPerson.includes(other));
  return [
    `Unlinked. This visit is now a person of its own:\n${await visitTable(db, [visit])}`,
    ...(left.length > 0 ? [`The person whom it has left:\n${await visitTable(db, left)}`] : []),
    ...sharedNote(visit, otherPerson),
    ...(wrongLinkNote(unlinked) ?? leftBehindNote(visit, leftBehind)),
    `To take this back:\n${commandLine('unlink', visit.localId, '--undo')}`,
  ].join('\n\n');
}

export async function takeUnlinkBack(db: Database, id: string): Promise<string> {
  const { localId } = await knownRecord(db, id);
  await undoUnlink(db, localId);
  return `The unlink is taken back. This is one person:\n${await visitTable(db, await visitsOfPerson(db, localId))}`;
}

export function addUnlinkCommand(patients: Command): void {
  patients
    .command('unlink <id>')
    .description('take one visit away from its person, whose other visits stay together')
    .option('--undo', 'put the visit back')
    .showHelpAfterError('To part two people whom the office has linked, use "patients link ID ID --undo".')
    .action((id: string, { undo }: { undo?: true }) =>
      withDatabase({ create: false }, async (db) => console.log(await (undo ? takeUnlinkBack : unlink)(db, id))),
    );
}
