// The office's decisions on who is one person. Each sets some records' links, and is taken back by removing them.
import { personOf } from '@/lib/domain/people/links';
import { shortId } from '@/lib/domain/people/patient';
import type { Timestamp } from '@/lib/domain/time/moments';

import { noteChanged } from '../changes/log';
import type { Database } from '../database/tables';
import type { PatientRow, PatientTables } from '../database/tables/patients';
import { inWriteTurn } from '../database/transactions';
import { InputError } from '../inputError';
import { findVisit, visitsAmong } from './find';
import { linksFrom, officeLinksOf, personWith, type Person } from './links';

type Decision = PatientTables['linkDecisions'];
type NewLinks = Map<string, string | null>;

export interface Unlinked {
  visit: PatientRow;
  /** The visits of the person whom it has left. */
  left: PatientRow[];
  /** The office's decision about that person before this one. */
  previous?: Decision;
}

/** Runs a change to the links among `localIds`. Devices learn of it, and `--since` brings each record whose person it changes. */
async function relink(
  trx: Database,
  localIds: string[],
  storedAt: Timestamp,
  change: () => Promise<unknown>,
): Promise<void> {
  const before = await linksFrom(trx, localIds);
  await change();
  const after = await linksFrom(trx, localIds);
  const moved = localIds.filter((id) => personOf(id, before) !== personOf(id, after));
  if (moved.length > 0) await trx.updateTable('patients').set({ storedAt }).where('localId', 'in', moved).execute();
  await noteChanged(trx, localIds);
}

async function addDecision(trx: Database, named: Omit<Decision, 'decision'>, links: NewLinks): Promise<void> {
  const { last } = await trx
    .selectFrom('linkDecisions')
    .select((eb) => eb.fn.max<number | null>('decision').as('last'))
    .executeTakeFirstOrThrow();
  const decision = (last ?? 0) + 1;
  await trx
    .insertInto('linkDecisions')
    .values({ ...named, decision })
    .execute();
  await trx
    .insertInto('officeLinks')
    .values([...links].map(([localId, personId]) => ({ localId, personId, decision })))
    .execute();
}

function removeDecision(trx: Database, { decision }: Decision): Promise<unknown> {
  return trx.deleteFrom('linkDecisions').where('decision', '=', decision).execute();
}

/** The latest first. */
function decisionsAbout(trx: Database, localIds: string[]): Promise<Decision[]> {
  return trx
    .selectFrom('linkDecisions')
    .selectAll()
    .where('decision', 'in', trx.selectFrom('officeLinks').select('decision').where('localId', 'in', localIds))
    .orderBy('decision', 'desc')
    .execute();
}

/** A later decision was made on the strength of an earlier one, so they are taken back in turn. */
function laterDecisionError({ localId, otherId }: Decision): InputError {
  const command = otherId === null ? `unlink ${shortId(localId)}` : `link ${shortId(localId)} ${shortId(otherId)}`;
  return new InputError(
    `Nothing was changed. The last decision about this person must be taken back first: patients ${command} --undo`,
  );
}

/**
 * Ties the named records, and all that the office has tied before, to the earlier person's first visit. The other links
 * stay the staff's, who may yet take one back, or link that first visit to a still earlier one.
 */
async function joiningLinks(trx: Database, earlier: Person, later: Person, named: string[]): Promise<NewLinks> {
  const decided = await officeLinksOf(trx, [...earlier.localIds, ...later.localIds]);
  const tied = [...named, later.id, ...decided.keys(), ...decided.values()];
  const links: NewLinks = new Map(tied.flatMap((id) => (id === null || id === earlier.id ? [] : [[id, earlier.id]])));
  // After an unlink, a link from the first visit could join the two who were parted.
  if (decided.get(later.id) === null) links.set(earlier.id, null);
  return links;
}

/** Makes one person of two. Resolves to false if they were one already. */
export function linkPeople(db: Database, typed: string, typedOther: string): Promise<boolean> {
  return inWriteTurn(db, 'patients', async (trx, storedAt) => {
    const { localId } = await findVisit(trx, typed);
    const { localId: otherId } = await findVisit(trx, typedOther);
    if (localId === otherId) throw new InputError('Both IDs name the same record. Give one of each person.');
    const [one, other] = [await personWith(trx, localId), await personWith(trx, otherId)];
    if (one.id === other.id) return false;

    const localIds = [...one.localIds, ...other.localIds];
    const [first] = await visitsAmong(trx, localIds);
    const [earlier, later] = first && other.localIds.includes(first.localId) ? [other, one] : [one, other];
    const links = await joiningLinks(trx, earlier, later, [localId, otherId]);
    await relink(trx, localIds, storedAt, () => addDecision(trx, { localId, otherId }, links));
    return true;
  });
}

/**
 * Makes a visit a person of its own. Every record's link is set, so that the others stay one person without it, and no
 * later version of any of them can join it again.
 */
export function unlinkVisit(db: Database, typed: string): Promise<Unlinked> {
  return inWriteTurn(db, 'patients', async (trx, storedAt) => {
    const visit = await findVisit(trx, typed);
    const { localId } = visit;
    const person = await personWith(trx, localId);
    const rest = person.localIds.filter((id) => id !== localId);
    const left = await visitsAmong(trx, rest);
    const first = person.id === localId ? (left[0]?.localId ?? rest[0]) : person.id;
    if (!first) throw new InputError(`Nothing was changed: ${shortId(localId)} is not linked to any other visit.`);

    const [previous] = await decisionsAbout(trx, person.localIds);
    const links: NewLinks = new Map(rest.map((id) => [id, first]));
    links.set(first, null).set(localId, null);
    await relink(trx, person.localIds, storedAt, () => addDecision(trx, { localId, otherId: null }, links));
    return { visit, left, previous };
  });
}

/** Takes back the link that joined these two records' people, whichever of their visits it named. */
export function undoLink(db: Database, localId: string, otherId: string): Promise<void> {
  return inWriteTurn(db, 'patients', async (trx, storedAt) => {
    const { localIds } = await personWith(trx, localId);
    if (!localIds.includes(otherId)) throw new InputError('Nothing was changed: those are two people already.');
    const decisions = await decisionsAbout(trx, localIds);
    const [last] = decisions;
    if (!last || decisions.every((decision) => decision.otherId === null)) {
      throw new InputError('Nothing was changed: staff linked those visits on a phone. Use "patients unlink ID".');
    }
    if (last.otherId === null) throw laterDecisionError(last);

    await relink(trx, localIds, storedAt, () => removeDecision(trx, last));
    const namedThem = [last.localId, last.otherId].every((id) => id === localId || id === otherId);
    // The error rolls the removal back.
    if (!namedThem && (await personWith(trx, localId)).localIds.includes(otherId)) throw laterDecisionError(last);
  });
}

export function undoUnlink(db: Database, localId: string): Promise<void> {
  return inWriteTurn(db, 'patients', async (trx, storedAt) => {
    const unlink = (await decisionsAbout(trx, [localId])).find((one) => one.localId === localId && !one.otherId);
    if (!unlink) throw new InputError(`Nothing was changed: the office has not unlinked ${shortId(localId)}.`);
    const firstVisits = await trx
      .selectFrom('officeLinks')
      .select('localId')
      .where('decision', '=', unlink.decision)
      .where('personId', 'is', null)
      .execute();
    const localIds: string[] = [];
    for (const first of firstVisits) localIds.push(...(await personWith(trx, first.localId)).localIds);
    const [last = unlink] = await decisionsAbout(trx, localIds);
    if (last.decision !== unlink.decision) throw laterDecisionError(last);
    await relink(trx, localIds, storedAt, () => removeDecision(trx, unlink));
  });
}

/** Each visit that the office has unlinked, with each record of the person whom it left, or each in `among`. */
export async function partedPairs(db: Database, among?: string[]): Promise<[string, string][]> {
  const parted = db
    .selectFrom('linkDecisions')
    .innerJoin('officeLinks', 'officeLinks.decision', 'linkDecisions.decision')
    .select(['linkDecisions.localId', 'officeLinks.localId as leftId'])
    .where('otherId', 'is', null)
    .whereRef('officeLinks.localId', '<>', 'linkDecisions.localId');
  const rows = await (among ? parted.where('officeLinks.localId', 'in', among) : parted).execute();
  return rows.map(({ localId, leftId }) => [localId, leftId]);
}
