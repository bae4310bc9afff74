import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@/lib/domain/time/moments';
import type { WirePatient } from '@/lib/domain/wire/patient';

import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { correctionOf, keepingCorrection } from './corrections';
import { storedId, toRow, type Arrival } from './rows';

/** Writes `current`, in place of those `superseded` versions that are stored. */
export async function writeVersions(trx: Database, current: PatientRow[], superseded: PatientRow[]): Promise<void> {
  if (superseded.length > 0) {
    const replacedIds = superseded.map(({ localId }) => localId);
    await trx.insertInto('supersededPatients').values(superseded).execute();
    await trx.deleteFrom('patients').where('localId', 'in', replacedIds).execute();
  }
  if (current.length > 0) await trx.insertInto('patients').values(current).execute();
}

/**
 * Keeps the newest version of each record, and what it replaces, and nothing of an erased one. Resolves to each
 * record's `serverId`, by stored ID.
 */
export async function storePatients(
  trx: Database,
  patients: WirePatient[],
  { storedAt, uploadedBy }: Omit<Arrival, 'serverId'>,
): Promise<Map<string, Pick<PatientRow, 'serverId'>>> {
  const localIds = patients.map(({ localId }) => storedId(localId));
  const stored = await trx.selectFrom('patients').selectAll().where('localId', 'in', localIds).execute();
  const erasures = await trx.selectFrom('erasures').selectAll().where('localId', 'in', localIds).execute();
  const current = new Map(stored.map((row) => [row.localId, row]));
  const erased = new Map(erasures.map((erasure) => [erasure.localId, erasure]));
  const superseded: PatientRow[] = [];

  for (const [place, patient] of patients.entries()) {
    const localId = storedId(patient.localId);
    const previous = current.get(localId);
    if (erased.has(localId) || (previous && previous.updatedAt >= patient.updatedAt)) continue;
    const row = toRow(patient, { serverId: previous?.serverId ?? randomUUID(), storedAt, uploadedBy }, place);
    current.set(localId, row);
    if (!previous) continue;

    row.createdBy = previous.createdBy;
    superseded.push(previous);
    const correction = correctionOf(previous);
    if (correction) {
      superseded.push(row);
      current.set(localId, keepingCorrection(previous, row, correction));
    }
  }

  const written = [...current.values()].filter((row) => !stored.includes(row));
  await writeVersions(trx, written, superseded);
  return new Map([...current, ...erased]);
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
