import type { Command } from 'commander';

import { shortId } from '@/lib/domain/people/patient';

import type { Database } from '../../database/tables';
import { findVisit, knownRecord, visitsOfPerson } from '../../patients/find';
import { lookLikeTwoPeople } from '../../patients/likeness';
import { linkPeople, undoLink } from '../../patients/linkDecisions';
import { areKeptApart } from '../../review/duplicates/apart';
import { withDatabase } from '../settings';
import { commandLine, visitTable } from './describe';

/** Resolves to what the clerk is told. */
export async function link(db: Database, id: string, otherId: string): Promise<string> {
  const [one, other] = [await findVisit(db, id), await findVisit(db, otherId)];
  const wereApart = await areKeptApart(db, one.localId, other.localId);
  const isNew = await linkPeople(db, one.localId, other.localId);
  const visits = await visitTable(db, await visitsOfPerson(db, one.localId));
  if (!isNew) return `These visits were one person already:\n${visits}`;
  return [
    `Linked. These visits are now one person:\n${visits}`,
    ...(lookLikeTwoPeople(one, other)
      ? [`Check this: by their details, ${shortId(one.localId)} and ${shortId(other.localId)} look like two people.`]
      : []),
    ...(wereApart ? ['Check this: the office had said that they are two people, by dismiss or unlink.'] : []),
    `To take this back:\n${commandLine('link', one.localId, other.localId, '--undo')}`,
  ].join('\n\n');
}

export async function takeLinkBack(db: Database, id: string, otherId: string): Promise<string> {
  const [one, other] = [await knownRecord(db, id), await knownRecord(db, otherId)];
  await undoLink(db, one.localId, other.localId);
  const own = await visitTable(db, await visitsOfPerson(db, one.localId));
  const others = await visitTable(db, await visitsOfPerson(db, other.localId));
  return own === others
    ? `The office's link is taken back, but staff have since linked these visits on a phone:\n${own}`
    : `The link is taken back. This is one person:\n${own}\n\nAnd this is another:\n${others}`;
}

export function addLinkCommand(patients: Command): void {
  patients
    .command('link <id> <other-id>')
    .description("make two records' people one person, with all their visits")
    .option('--undo', "take back the office's link of these two people")
    .action((id: string, otherId: string, { undo }: { undo?: true }) =>
      withDatabase({ create: false }, async (db) => console.log(await (undo ? takeLinkBack : link)(db, id, otherId))),
    );
}
