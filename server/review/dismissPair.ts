import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { inWriteTurn } from '../database/transactions';
import { InputError } from '../inputError';
import { findVisit } from '../patients/find';
import { personWith } from '../patients/links';
import { areKeptApart } from './duplicates/apart';

async function keepApart(trx: Database, localId: string, otherId: string): Promise<void> {
  if ((await personWith(trx, localId)).localIds.includes(otherId)) {
    throw new InputError(
      'Nothing was changed: these are visits of one person. To part them, use "patients link ID ID --undo" if the office linked them, or else "patients unlink ID".',
    );
  }
  await trx
    .insertInto('dismissals')
    .values({ localId, kind: 'duplicate', about: otherId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The dismissal may have named any of the two people's visits. */
async function offerAgain(trx: Database, localId: string, otherId: string): Promise<void> {
  const [one, other] = [await personWith(trx, localId), await personWith(trx, otherId)];
  const removed = await trx
    .deleteFrom('dismissals')
    .where((eb) =>
      eb.or([
        eb('localId', 'in', one.localIds).and('about', 'in', other.localIds),
        eb('localId', 'in', other.localIds).and('about', 'in', one.localIds),
      ]),
    )
    .returning('localId')
    .execute();
  if (removed.length > 0) return;
  const unlinked = await areKeptApart(trx, localId, otherId);
  const advice = unlinked ? ' They were unlinked: use "patients link ID ID" if they are one person.' : '';
  throw new InputError(`Nothing was changed: this pair was not dismissed.${advice}`);
}

/** Records that two records are of two people, or takes that back. Resolves to the two. */
export async function dismissPair(
  db: Database,
  typed: string,
  typedOther: string,
  undo = false,
): Promise<PatientRow[]> {
  const [one, other] = [await findVisit(db, typed), await findVisit(db, typedOther)];
  if (one.localId === other.localId) throw new InputError('Nothing was changed: both IDs name the same record.');
  await inWriteTurn(db, 'patients', (trx) => (undo ? offerAgain : keepApart)(trx, one.localId, other.localId));
  return [one, other];
}
