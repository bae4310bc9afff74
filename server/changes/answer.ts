import { personOf } from '@/lib/domain/people/links';
import { personKeyOf, type ChangesRequest, type Proof, type RecordChange } from '@/lib/domain/wire/changes';

import type { Database } from '../database/tables';
import { inWriteTurn } from '../database/transactions';
import { correctionOf, fieldsIn, valuesOf } from '../patients/corrections';
import { linksFrom } from '../patients/links';
import { firstVitalsIdOf, fromRow, storedId } from '../patients/rows';
import { giveReceipt } from '../receipts/receipts';
import { changedAmong, numberAt } from './log';
import { sealsFor } from './seals';

/** A wrong proof, an unknown record and an unchanged one all get nothing. */
async function changesTo(db: Database, proofs: Proof[]): Promise<RecordChange[]> {
  const shown = new Map(proofs.map(({ localId, vitalsId }) => [storedId(localId), vitalsId]));
  const changed = await changedAmong(db, [...shown.keys()]);
  if (changed.length === 0) return [];
  const rows = await db.selectFrom('patients').selectAll().where('localId', 'in', changed).execute();
  const erasures = await db.selectFrom('erasures').selectAll().where('localId', 'in', changed).execute();
  const links = await linksFrom(db, changed);
  const [correctionSeals, erasureSeals] = [await sealsFor(db, 'correction'), await sealsFor(db, 'erasure')];

  return [...shown].flatMap(([localId, vitalsId]): RecordChange | [] => {
    const change = { localId, person: personKeyOf(personOf(localId, links)) };
    const erasure = erasures.find((each) => each.localId === localId);
    // Of a record that was erased before it arrived, or by an earlier release, the office knows only the localId.
    if (erasure && (erasure.firstVitalsId ?? vitalsId) === vitalsId) {
      return { ...change, erased: { seal: erasureSeals.make({ localId, firstVitalsId: vitalsId }) } };
    }
    const row = rows.find((each) => each.localId === localId);
    if (!row || firstVitalsIdOf(row) !== vitalsId) return [];
    const correction = correctionOf(row);
    if (!correction) return change;
    const seal = correctionSeals.make({ localId, correction, values: valuesOf(row, fieldsIn(correction.sent)) });
    return { ...change, corrected: { record: fromRow(row), seal } };
  });
}

/**
 * The answer has a receipt, as a write does, so the device will know if a restore undoes it. Resolves to null if the
 * server has been restored or replaced since the check-in or the hints.
 */
export function answerHolder(
  db: Database,
  { receipt, cursor, records }: ChangesRequest,
): Promise<RecordChange[] | null> {
  return inWriteTurn(db, 'patients', async (trx) => {
    if ((await numberAt(trx, cursor)) === null || !(await giveReceipt(trx, receipt))) return null;
    return changesTo(trx, records);
  });
}
