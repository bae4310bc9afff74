import { CODED_FIELDS } from '@/lib/domain/form/fields';
import { LIMITS } from '@/lib/domain/limits';
import { checkWirePatient, type WirePatient } from '@/lib/domain/wire/patient';
import type { BatchReply, ReceiptRequest } from '@/lib/domain/wire/uploads';

import { storeSealedErasures, storeSealedPatients } from '../changes/givenBack';
import type { Database } from '../database/tables';
import { inWriteTurn } from '../database/transactions';
import { entryId } from '../master/lists';
import { existingEntryIds } from '../master/read';
import { giveReceipt } from '../receipts/receipts';
import { storeWithdrawnLinks, type WithdrawnLink } from './links';
import { storedId } from './rows';
import { storeWithdrawals } from './store';

type Checked = ReturnType<typeof checkWirePatient>;

function masterReferences(patient: WirePatient): { field: string; id: string }[] {
  const references = [{ field: 'siteId', id: entryId('site', patient.siteId) }];
  for (const { name: field, list } of CODED_FIELDS) {
    const code = patient[field];
    if (code !== null) references.push({ field, id: entryId(list, code) });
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

/** The phone matches results by localId, so even a refused item gets its own back. */
function localIdOf(item: unknown): string | null {
  const localId = typeof item === 'object' && item !== null && 'localId' in item ? item.localId : null;
  return typeof localId === 'string' && localId.length <= LIMITS.codeLength ? localId : null;
}

/** Resolves to null, and stores nothing, if the receipt can't be given. */
export async function receiveBatch(
  db: Database,
  items: unknown[],
  uploadedBy: string,
  receipt?: ReceiptRequest,
): Promise<BatchReply['results'] | null> {
  const checked = await checkItems(db, items);
  const accepted = checked.flatMap((item) => (item.ok ? [item.patient] : []));
  const current = await inWriteTurn(db, 'patients', async (trx, storedAt) => {
    if (receipt && !(await giveReceipt(trx, receipt))) return null;
    return accepted.length > 0 ? storeSealedPatients(trx, accepted, { storedAt, uploadedBy }) : undefined;
  });
  if (current === null) return null;
  return checked.map((item, index) => {
    if (!item.ok) return { localId: localIdOf(items[index]), serverId: null, ok: false, error: item.error };
    const { localId } = item.patient;
    return { localId, serverId: current?.get(storedId(localId))?.serverId, ok: true };
  });
}

/** A repeated withdrawal can add a link but takes none back: an earlier release forgot the links of what it deleted. */
function linksToKeep(localIds: string[], added: string[], links: Record<string, string>): WithdrawnLink[] {
  const given = new Map(Object.entries(links).map(([localId, personId]) => [storedId(localId), storedId(personId)]));
  return [...new Set(localIds.map(storedId))]
    .map((localId) => ({ localId, personId: given.get(localId) ?? null }))
    .filter(({ localId, personId }) => personId !== null || added.includes(localId));
}

/** Resolves to false, and stores nothing, if the receipt can't be given. With no `links`, the stored ones stand. */
export function withdraw(
  db: Database,
  localIds: string[],
  withdrawnBy: string,
  { receipt, links, seals }: { receipt?: ReceiptRequest; links?: Record<string, string>; seals?: string[] } = {},
): Promise<boolean> {
  return inWriteTurn(db, 'patients', async (trx, withdrawnAt) => {
    if (receipt && !(await giveReceipt(trx, receipt))) return false;
    if (localIds.length === 0) return true;
    const added = await storeWithdrawals(trx, localIds, { withdrawnAt, withdrawnBy });
    if (links) await storeWithdrawnLinks(trx, linksToKeep(localIds, added, links), withdrawnAt);
    if (seals) await storeSealedErasures(trx, seals, withdrawnAt);
    return true;
  });
}
