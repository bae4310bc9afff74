import { CODED_FIELDS, type CodedField } from '@/lib/domain/form/fields';
import { LIMITS } from '@/lib/domain/limits';
import { checkWirePatient, type SealedPatient, type WirePatient } from '@/lib/domain/wire/patient';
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
type ListedField = CodedField | 'siteId';

const LISTED_FIELDS = [{ name: 'siteId', list: 'site' } as const, ...CODED_FIELDS];

/** For each field, the codes that these records cite and that never existed. Retired ones pass. */
async function unknownCodes(db: Database, patients: WirePatient[]): Promise<{ field: ListedField; code: string }[]> {
  const cited: { field: ListedField; code: string; id: string }[] = [];
  for (const { name: field, list } of LISTED_FIELDS) {
    for (const code of new Set(patients.map((patient) => patient[field]))) {
      if (code !== null) cited.push({ field, code, id: entryId(list, code) });
    }
  }
  const existing = await existingEntryIds(
    db,
    cited.map(({ id }) => id),
  );
  return cited.filter(({ id }) => !existing.has(id));
}

function patientsIn(checked: Checked[]): SealedPatient[] {
  return checked.filter((item) => item.ok).map(({ patient }) => patient);
}

/** Applies the fixed rules to each item alone, then refuses unknown codes. */
async function checkItems(db: Database, items: unknown[]): Promise<Checked[]> {
  const checked = items.map(checkWirePatient);
  const unknown = await unknownCodes(db, patientsIn(checked));
  return checked.map((item) => {
    const faults = unknown.filter(({ field, code }) => item.ok && item.patient[field] === code);
    if (faults.length === 0) return item;
    return { ok: false, error: faults.map(({ field }) => `${field}: unknown_code`).join('; ') };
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
  const accepted = patientsIn(checked);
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
