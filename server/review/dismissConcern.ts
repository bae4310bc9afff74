import { shortId } from '@/lib/domain/people/patient';
import type { DayOf } from '@/lib/domain/people/visitDay';
import type { Timestamp } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import { inWriteTurn } from '../database/transactions';
import { InputError } from '../inputError';
import { mistakesAbout, setMistakeSettled } from '../mistakes/open';
import { daysIn } from '../moment';
import { correctionOf, fieldsIn } from '../patients/corrections';
import { findVisit, visitsAmong } from '../patients/find';
import { storedId } from '../patients/rows';
import { table } from '../terminal';
import { disputes, doubtfulDay, keyOf, reported, type Concern } from './concerns';
import { KIND_NAMES, wordConcern, type Zone } from './wording';

export interface DismissOptions {
  entry?: string;
  undo?: boolean;
  timeZone?: string;
}

type ByState = Record<'open' | 'dismissed', Concern[]>;

/** After a restore, a report can be there before its record. */
async function localIdOf(db: Database, typed: string): Promise<string> {
  const id = storedId(typed.trim());
  const { open, settled } = await mistakesAbout(db, id);
  return open.length + settled.length > 0 ? id : (await findVisit(db, typed)).localId;
}

async function concernsOf(db: Database, localId: string, dayOf: DayOf): Promise<ByState> {
  const { open, settled } = await mistakesAbout(db, localId);
  const concerns = { open: open.map(reported), dismissed: settled.map(reported) };
  const [row] = await visitsAmong(db, [localId]);
  if (!row) return concerns;

  const dismissals = await db.selectFrom('dismissals').selectAll().where('localId', '=', localId).execute();
  const { sent = {}, disputed } = correctionOf(row) ?? {};
  const dismissedFields = fieldsIn(sent).filter(
    (field) =>
      sent[field] !== row[field] && !disputed?.includes(field) && dismissals.some(({ about }) => about === field),
  );
  concerns.open.push(...disputes(row));
  concerns.dismissed.push(...disputes(row, dismissedFields));
  concerns[dismissals.some(({ kind }) => kind === 'doubtful_day') ? 'dismissed' : 'open'].push(
    ...doubtfulDay(row, dayOf),
  );
  return concerns;
}

function listed(concerns: Concern[], zone: Zone): string {
  return table(
    concerns.map((concern) => [
      '',
      `--entry ${keyOf(concern)}`,
      `${KIND_NAMES[concern.kind]}: ${wordConcern(concern, zone).summary.replaceAll('\n', ' ')}`,
    ]),
  );
}

/** Never more than one, since the clerk may not have seen the others. */
function theOneMeant(localId: string, concerns: ByState, { entry, undo }: DismissOptions, zone: Zone): Concern {
  const state = undo ? 'dismissed' : 'open';
  const possible = concerns[state];
  const [meant, ...others] = possible.filter((one) => entry === undefined || keyOf(one) === entry.trim().toLowerCase());
  if (meant && others.length === 0) return meant;

  const refusal = (cause: string): InputError =>
    new InputError(`Nothing was changed: ${shortId(localId)} has ${cause}`);
  if (possible.length === 0) throw refusal(`no ${state} entry of its own. For a likely duplicate, give both IDs.`);
  const cause = meant ? `${possible.length} ${state} entries` : `no such ${state} entry`;
  throw refusal(`${cause}. Choose one:\n${listed(possible, zone)}`);
}

async function setDismissed(trx: Database, concern: Concern, dismissed: boolean, stamp: Timestamp): Promise<void> {
  if (concern.kind === 'reported') return setMistakeSettled(trx, concern.mistake.id, dismissed ? stamp : null);

  const { localId, kind } = concern;
  const dismissal = { localId, kind, about: concern.kind === 'disputed' ? concern.field : '' };
  await trx
    .deleteFrom('dismissals')
    .where((eb) => eb.and(dismissal))
    .execute();
  if (dismissed) await trx.insertInto('dismissals').values(dismissal).execute();
  if (concern.kind !== 'disputed') return;

  // The export shows disputes too, so the record itself changes.
  const correction = correctionOf(concern.row);
  const others = correction?.disputed.filter((field) => field !== concern.field) ?? [];
  const changed = JSON.stringify({ ...correction, disputed: dismissed ? others : [...others, concern.field] });
  await trx
    .updateTable('patients')
    .set({ correction: changed, storedAt: stamp })
    .where('localId', '=', localId)
    .execute();
}

/** Dismisses one entry about one record, or takes that back. Resolves to what the clerk is told. */
export async function dismissConcern(db: Database, typed: string, options: DismissOptions = {}): Promise<string> {
  const zone = { timeZone: options.timeZone, dayOf: daysIn(options.timeZone) };
  const localId = await localIdOf(db, typed);
  return inWriteTurn(db, 'patients', async (trx, stamp) => {
    const concerns = await concernsOf(trx, localId, zone.dayOf);
    const concern = theOneMeant(localId, concerns, options, zone);
    await setDismissed(trx, concern, !options.undo, stamp);
    if (options.undo) return `Back in review:\n${listed([concern], zone)}`;
    const left = concerns.open.filter((other) => other !== concern);
    const stillOpen = left.length === 0 ? '' : `\nStill open for this record:\n${listed(left, zone)}`;
    return `Dismissed:\n${listed([concern], zone)}\nTo take this back, add --undo.${stillOpen}`;
  });
}
