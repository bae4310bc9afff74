import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@/lib/domain/time/moments';
import { localIdSchema } from '@/lib/domain/wire/patient';

import { noteChanged } from '../changes/log';
import { purgeDeletedRows } from '../database/purge';
import type { Database } from '../database/tables';
import { inWriteTurn } from '../database/transactions';
import { InputError } from '../inputError';
import { eraseKeys, KEY_TABLES } from '../keys/erase';
import type { RecordIds } from './find';
import { firstVitalsIdOf, storedId } from './rows';
import { storeWithdrawals } from './store';

/** Every table that holds more of a patient than IDs. */
export const ERASED_TABLES = ['patients', 'superseded_patients', 'mistakes', ...KEY_TABLES];

/** Stands for a record that a phone has yet to send, or to send again after a restore. */
export function absentRecord(typed: string): RecordIds {
  const localId = localIdSchema.safeParse(typed.trim());
  if (!localId.success) throw new InputError('A record that the server lacks needs its whole localId.');
  return { localId: storedId(localId.data), serverId: randomUUID(), personId: null, firstVitalsId: null };
}

/** Leaves each record's IDs, its link among them, and a withdrawal. Call it in the patients' write turn. */
export async function storeErasures(trx: Database, records: RecordIds[], withdrawnAt: Timestamp): Promise<void> {
  const localIds = records.map(({ localId }) => localId);
  // A device may have sent another link while the office was being asked.
  const stored = await trx.selectFrom('patients').selectAll().where('localId', 'in', localIds).execute();
  const latest = new Map(
    [...records, ...stored.map((row) => ({ ...row, firstVitalsId: firstVitalsIdOf(row) }))].map(
      ({ localId, serverId, personId, firstVitalsId }) => [localId, { localId, serverId, personId, firstVitalsId }],
    ),
  );
  await trx
    .insertInto('erasures')
    .values([...latest.values()])
    .onConflict((conflict) => conflict.column('localId').doNothing())
    .execute();
  await storeWithdrawals(trx, localIds, { withdrawnAt, withdrawnBy: 'office' });
  await trx.deleteFrom('patients').where('localId', 'in', localIds).execute();
  await trx.deleteFrom('supersededPatients').where('localId', 'in', localIds).execute();
  await trx.deleteFrom('mistakes').where('localId', 'in', localIds).execute();
  await eraseKeys(trx, localIds);
  await noteChanged(trx, localIds);
}

/** It can be repeated, to finish the work on the files. */
export async function erasePatients(db: Database, records: RecordIds[]): Promise<void> {
  await inWriteTurn(db, 'patients', (trx, withdrawnAt) => storeErasures(trx, records, withdrawnAt));
  await purgeDeletedRows(db, ERASED_TABLES).catch((error: Error) => {
    throw new InputError(
      `The erasure is recorded, but the database's files may still hold the data: ${error.message}. Run this command again.`,
    );
  });
}
