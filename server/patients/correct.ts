import { timestamp } from '@/lib/domain/time/moments';

import { noteChanged } from '../changes/log';
import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { inWriteTurn } from '../database/transactions';
import { InputError } from '../inputError';
import { SERVER_LIMITS } from '../limits';
import { correctionOf, fieldsIn, valuesOf, withCorrection, type Correctable } from './corrections';
import { findVisit } from './find';
import { writeVersions } from './store';
import { correctionReader } from './typedCorrection';

export interface Corrected {
  before: PatientRow;
  after: PatientRow;
  /** Those that changed, or whose dispute was settled. */
  fields: Correctable[];
}

/** Each record's `localId`, once, with the ID that was typed for it. */
async function recordsNamed(db: Database, ids: string[]): Promise<Map<string, string>> {
  if (ids.length > SERVER_LIMITS.correctedAtOnce) {
    throw new InputError(`Give at most ${SERVER_LIMITS.correctedAtOnce} IDs at a time.`);
  }
  const named = new Map<string, string>();
  for (const id of ids) named.set((await findVisit(db, id)).localId, id);
  return named;
}

function refusingWith(opening: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof InputError ? new InputError(`${opening} ${error.message}`) : error;
  };
}

async function correctAll(db: Database, ids: string[], assignments: string[], timeZone?: string): Promise<Corrected[]> {
  const named = await recordsNamed(db, ids);
  const valuesFor = await correctionReader(db, assignments, timeZone);
  return inWriteTurn(db, 'patients', async (trx, storedAt) => {
    const now = timestamp(Date.now());
    const correct = async (localId: string, id: string): Promise<Corrected> => {
      const before = await findVisit(trx, localId);
      const values = await valuesFor(trx, before).catch(refusingWith(`In record ${id}:`));
      const disputed = correctionOf(before)?.disputed ?? [];
      const fields = fieldsIn(values).filter((field) => values[field] !== before[field] || disputed.includes(field));
      if (fields.length === 0) return { before, after: before, fields };

      const after = { ...withCorrection(before, valuesOf(values, fields), now), storedAt };
      await writeVersions(trx, [after], [before]);
      await noteChanged(trx, [localId]);
      return { before, after, fields };
    };

    const corrected: Corrected[] = [];
    for (const [localId, id] of named) corrected.push(await correct(localId, id));
    return corrected;
  });
}

/**
 * Corrects all of the records or none. `assignments` are FIELD=VALUE, as typed. `updatedAt` stays the phone's, so its
 * own later edits are still newer.
 */
export function correctPatients(
  db: Database,
  ids: string[],
  assignments: string[],
  timeZone?: string,
): Promise<Corrected[]> {
  return correctAll(db, ids, assignments, timeZone).catch(refusingWith('Nothing was changed.'));
}
