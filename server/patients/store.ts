import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@/lib/domain/time';
import type { WirePatient } from '@/lib/domain/wire/patient';

import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { storedId, toRow, type Arrival } from './rows';

/** Keeps the newest version of each record, and what it replaces. Resolves to each record's `serverId`, by stored ID. */
export async function storePatients(
  trx: Database,
  patients: WirePatient[],
  { storedAt, uploadedBy }: Omit<Arrival, 'serverId'>,
): Promise<Map<string, Pick<PatientRow, 'serverId'>>> {
  const localIds = patients.map(({ localId }) => storedId(localId));
  const stored = await trx.selectFrom('patients').selectAll().where('localId', 'in', localIds).execute();
  const current = new Map(stored.map((row) => [row.localId, row]));
  const superseded: PatientRow[] = [];

  for (const patient of patients) {
    const previous = current.get(storedId(patient.localId));
    if (previous && previous.updatedAt >= patient.updatedAt) continue;
    const row = toRow(patient, { serverId: previous?.serverId ?? randomUUID(), storedAt, uploadedBy });
    if (previous) {
      row.createdBy = previous.createdBy;
      superseded.push(previous);
    }
    current.set(row.localId, row);
  }

  if (superseded.length > 0) {
    const replacedIds = superseded.map(({ localId }) => localId);
    await trx.insertInto('supersededPatients').values(superseded).execute();
    await trx.deleteFrom('patients').where('localId', 'in', replacedIds).execute();
  }
  const written = [...current.values()].filter((row) => !stored.includes(row));
  if (written.length > 0) await trx.insertInto('patients').values(written).execute();
  return current;
}

/** Kept apart from the records, so that a withdrawal holds whether its record arrives before it, after it or never. */
export async function storeWithdrawals(
  trx: Database,
  localIds: string[],
  { withdrawnAt, withdrawnBy }: { withdrawnAt: Timestamp; withdrawnBy: string },
): Promise<void> {
  await trx
    .insertInto('withdrawals')
    .values(localIds.map((localId) => ({ localId: storedId(localId), withdrawnAt, withdrawnBy })))
    .onConflict((conflict) => conflict.column('localId').doNothing())
    .execute();
}
