import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/lib/domain/limits';
import { CODED_FIELDS, LIST_OF_FIELD } from '@/lib/domain/master';
import { checkWirePatient, type BatchReply, type WirePatient } from '@/lib/domain/wire';

import type { Database, PatientRow } from '../database/tables';
import { inWriteTurn } from '../database/transactions';
import { entryId } from '../master/lists';
import { existingEntryIds } from '../master/read';
import { storedId, toRow } from './rows';

type Checked = ReturnType<typeof checkWirePatient>;

function masterReferences(patient: WirePatient): { field: string; id: string }[] {
  const references = [{ field: 'siteId', id: entryId('site', patient.siteId) }];
  for (const field of CODED_FIELDS) {
    const code = patient[field];
    if (code !== null) references.push({ field, id: entryId(LIST_OF_FIELD[field], code) });
  }
  return references;
}

/** Applies the fixed rules to each item alone, then refuses codes that never existed. Retired ones pass. */
async function checkItems(db: Database, items: unknown[]): Promise<Checked[]> {
  const checked = items.map(checkWirePatient);
  const references = checked.map((item) => (item.ok ? masterReferences(item.patient) : []));
  const existing = await existingEntryIds(db, [...new Set(references.flat().map(({ id }) => id))]);
  return checked.map((item, index) => {
    const unknown = references[index]?.filter(({ id }) => !existing.has(id)) ?? [];
    if (unknown.length === 0) return item;
    return { ok: false, error: unknown.map(({ field }) => `${field}: unknown_code`).join('; ') };
  });
}

/** Keeps the newest version of each record, and what it replaces. Resolves, once on disk, to the current rows. */
function store(db: Database, patients: WirePatient[], uploadedBy: string): Promise<Map<string, PatientRow>> {
  return inWriteTurn(db, 'patients', async (trx, storedAt) => {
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
  });
}

/** The phone matches results by localId, so even a refused item gets its own back. */
function localIdOf(item: unknown): string | null {
  const localId = typeof item === 'object' && item !== null && 'localId' in item ? item.localId : null;
  return typeof localId === 'string' && localId.length <= LIMITS.codeLength ? localId : null;
}

export async function receiveBatch(db: Database, items: unknown[], uploadedBy: string): Promise<BatchReply> {
  const checked = await checkItems(db, items);
  const accepted = checked.flatMap((item) => (item.ok ? [item.patient] : []));
  const current = accepted.length > 0 ? await store(db, accepted, uploadedBy) : undefined;
  return {
    results: checked.map((item, index) => {
      if (!item.ok) return { localId: localIdOf(items[index]), serverId: null, ok: false, error: item.error };
      const { localId } = item.patient;
      return { localId, serverId: current?.get(storedId(localId))?.serverId, ok: true };
    }),
  };
}

/** Kept apart from the records, so that it holds whether its record arrives before it, after it or never. */
export async function withdraw(db: Database, localIds: string[], withdrawnBy: string): Promise<void> {
  if (localIds.length === 0) return;
  await inWriteTurn(db, 'patients', (trx, withdrawnAt) =>
    trx
      .insertInto('withdrawals')
      .values(localIds.map((localId) => ({ localId: storedId(localId), withdrawnAt, withdrawnBy })))
      .onConflict((conflict) => conflict.column('localId').doNothing())
      .execute(),
  );
}
