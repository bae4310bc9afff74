import type { FailedReply } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { LIMITS } from '@/lib/domain/limits';
import { inChunks } from '@/utils/inChunks';

import { logRecords, logTrouble } from './log';
import { keepReceipts, prepareWrite, receiptGiven } from './receipts';

/**
 * Tells the server of deleted records that it may hold. An id leaves the list only on an answer.
 * `healthy` says that the API itself is answering, so that a 404 is not some login page's.
 */
export async function sendWithdrawals(
  { store, api, now }: Dependencies,
  token: string,
  healthy: boolean,
  signal: AbortSignal,
): Promise<FailedReply | 'declined' | null> {
  const queued = await store.read(({ withdrawals }) => withdrawals.all());
  for (const sent of inChunks(queued, LIMITS.batchSize)) {
    const options = await prepareWrite(store, signal);
    const links = await store.read((repository) => repository.links.ofDeleted(sent));
    // A withdrawal with a seal gives back an erasure that a restore has undone.
    const seals = [...(await store.read(({ office }) => office.sealsOf(sent))).values()];
    const reply = await api.withdraw(token, sent, { ...options, links, seals });
    if (!reply.ok && !(healthy && reply.failure.code === 'not_found')) {
      if (!signal.aborted) await logTrouble(store, now(), reply.failure.code);
      return reply;
    }
    if (reply.ok && reply.body.declined) return 'declined';
    const answered = reply.ok ? sent.filter((localId) => reply.body.localIds.includes(localId)) : sent;
    if (answered.length === 0) continue;
    await store.write(async (repository) => {
      await repository.withdrawals.remove(answered);
      if (reply.ok) await keepReceipts(repository, answered, receiptGiven(options, reply));
      await logRecords(repository, now(), reply.ok ? 'withdrawn' : 'withdrawal_unsupported', answered);
    });
  }
  return null;
}
