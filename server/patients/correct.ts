import { localDate } from '@/lib/domain/time/calendar';
import { timestamp } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { inWriteTurn } from '../database/transactions';
import { InputError } from '../inputError';
import { correctionOf, fieldsIn, valuesOf, withCorrection, type Correctable } from './corrections';
import { findRecord, isStored } from './find';
import { writeVersions } from './store';
import { readCorrection } from './typedCorrection';

export interface Corrected {
  before: PatientRow;
  after: PatientRow;
  /** Those that changed, or whose dispute was settled. */
  fields: Correctable[];
}

async function correctableRecord(db: Database, id: string): Promise<PatientRow> {
  const record = await findRecord(db, id);
  if (!record) throw new InputError(`No record has the ID ${id}.`);
  if (!isStored(record)) throw new InputError('That record was erased.');
  const withdrawal = db.selectFrom('withdrawals').select('localId').where('localId', '=', record.localId);
  if (await withdrawal.executeTakeFirst()) throw new InputError('That record was deleted on its phone.');
  return record;
}

/** `assignments` are FIELD=VALUE, as typed. `updatedAt` stays the phone's, so its own later edits are still newer. */
export function correctPatient(db: Database, id: string, assignments: string[]): Promise<Corrected> {
  return inWriteTurn(db, 'patients', async (trx, storedAt) => {
    const now = Date.now();
    const before = await correctableRecord(trx, id);
    const values = await readCorrection(trx, before, assignments, localDate(now));
    const disputed = correctionOf(before)?.disputed ?? [];
    const fields = fieldsIn(values).filter((field) => values[field] !== before[field] || disputed.includes(field));
    if (fields.length === 0) return { before, after: before, fields };

    const after = { ...withCorrection(before, valuesOf(values, fields), timestamp(now)), storedAt };
    await writeVersions(trx, [after], [before]);
    return { before, after, fields };
  });
}
