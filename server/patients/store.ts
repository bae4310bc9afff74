import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@/lib/domain/time/moments';
import type { WirePatient } from '@/lib/domain/wire/patient';

import { noteAgain } from '../changes/log';
import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { correctionOf, keepingCorrection } from './corrections';
import type { RecordIds } from './find';
import { restampVisitsAfter } from './links';
import { firstVitalsIdOf, storedId, toRow, type Arrival } from './rows';

const storedAmong = compiledOnce((db, localIds: string[]) =>
  db.selectFrom('patients').selectAll().where('localId', 'in', localIds),
);
const erasedAmong = compiledOnce((db, localIds: string[]) =>
  db.selectFrom('erasures').selectAll().where('localId', 'in', localIds),
);
const insertPatients = compiledOnce((db, rows: PatientRow[]) => db.insertInto('patients').values(rows));

/** Writes `current`, in place of those `superseded` versions that are stored. */
export async function writeVersions(trx: Database, current: PatientRow[], superseded: PatientRow[]): Promise<void> {
  if (superseded.length > 0) {
    const replacedIds = superseded.map(({ localId }) => localId);
    await trx.insertInto('supersededPatients').values(superseded).execute();
    await trx.deleteFrom('patients').where('localId', 'in', replacedIds).execute();
  }
  if (current.length > 0) await insertPatients(trx, current);
}

/** A record may be erased before it arrives, as after a restore. Resolves to those that have gained their link. */
async function keepLinksOfErased(trx: Database, erasures: RecordIds[], patients: WirePatient[]): Promise<string[]> {
  const linked: string[] = [];
  for (const { localId } of erasures.filter(({ personId }) => personId === null)) {
    const link = patients.find((patient) => storedId(patient.localId) === localId)?.personId;
    if (!link) continue;
    await trx
      .updateTable('erasures')
      .set({ personId: storedId(link) })
      .where('localId', '=', localId)
      .execute();
    linked.push(localId);
  }
  return linked;
}

/**
 * Keeps the newest version of each record, and what it replaces, and only the link of an erased one. Resolves to each
 * record's `serverId`, by stored ID.
 */
export async function storePatients(
  trx: Database,
  patients: WirePatient[],
  { storedAt, uploadedBy }: Omit<Arrival, 'serverId'>,
): Promise<Map<string, Pick<PatientRow, 'serverId'>>> {
  const localIds = patients.map(({ localId }) => storedId(localId));
  const stored = await storedAmong(trx, localIds);
  const erasures = await erasedAmong(trx, localIds);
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
    row.firstVitalsId = firstVitalsIdOf(previous);
    row.arrivedAt = previous.arrivedAt;
    superseded.push(previous);
    const correction = correctionOf(previous);
    if (correction) {
      superseded.push(row);
      current.set(localId, keepingCorrection(previous, row, correction));
    }
  }

  const written = [...current.values()].filter((row) => !stored.includes(row));
  await writeVersions(trx, written, superseded);
  const linkBefore = new Map(stored.map(({ localId, personId }) => [localId, personId]));
  const relinked = written.filter(({ localId, personId }) => personId !== (linkBefore.get(localId) ?? null));
  const erasedAndLinked = await keepLinksOfErased(trx, erasures, patients);
  await restampVisitsAfter(trx, [...relinked.map(({ localId }) => localId), ...erasedAndLinked], storedAt);
  await noteAgain(trx, localIds);
  return new Map([...current, ...erased]);
}

/**
 * Kept apart from the records, so that a withdrawal holds whether its record arrives before it, after it or never.
 * Resolves to the stored IDs of those that were not withdrawn already.
 */
export async function storeWithdrawals(
  trx: Database,
  localIds: string[],
  { withdrawnAt, withdrawnBy }: { withdrawnAt: Timestamp; withdrawnBy: string },
): Promise<string[]> {
  const added = await trx
    .insertInto('withdrawals')
    .values(localIds.map((localId) => ({ localId: storedId(localId), withdrawnAt, withdrawnBy })))
    .onConflict((conflict) => conflict.column('localId').doNothing())
    .returning('localId')
    .execute();
  return added.map(({ localId }) => localId);
}
