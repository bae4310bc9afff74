import { timestamp } from '@/lib/domain/time/moments';
import type { WireMistake } from '@/lib/domain/wire/mistakes';
import type { BatchReply, ReceiptRequest } from '@/lib/domain/wire/uploads';

import type { Database } from '../database/tables';
import { inWriteTurn } from '../database/transactions';
import { storedId } from '../patients/rows';
import { giveReceipt } from '../receipts/receipts';

/** Keeps only a report's newest version, and nothing about an erased record. */
async function storeMistake(trx: Database, mistake: WireMistake): Promise<void> {
  const { text, createdBy: reportedBy, updatedAt: reportedAt } = mistake;
  const [id, localId] = [storedId(mistake.localId), storedId(mistake.patientLocalId)];
  if (await trx.selectFrom('erasures').select('localId').where('localId', '=', localId).executeTakeFirst()) return;
  const stored = await trx.selectFrom('mistakes').selectAll().where('id', '=', id).executeTakeFirst();
  const news = { text, reportedAt, receivedAt: timestamp(Date.now()), settledAt: null };
  if (!stored) {
    await trx
      .insertInto('mistakes')
      .values({ id, localId, reportedBy, ...news })
      .execute();
  } else if (stored.localId === localId && stored.reportedAt < reportedAt) {
    await trx
      .updateTable('mistakes')
      .set(stored.text === text ? { reportedAt } : news)
      .where('id', '=', id)
      .execute();
  }
}

/** Resolves to null, and stores nothing, if the receipt can't be given. */
export function receiveMistakes(
  db: Database,
  mistakes: WireMistake[],
  receipt?: ReceiptRequest,
): Promise<BatchReply['results'] | null> {
  return inWriteTurn(db, 'patients', async (trx) => {
    if (receipt && !(await giveReceipt(trx, receipt))) return null;
    for (const mistake of mistakes) await storeMistake(trx, mistake);
    return mistakes.map(({ localId }) => ({ localId, serverId: storedId(localId), ok: true }));
  });
}
