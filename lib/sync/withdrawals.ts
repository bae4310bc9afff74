import type { FailedReply } from '@/lib/api/reply';
import { LIMITS } from '@/lib/domain/limits';
import { shortId } from '@/lib/domain/patient';
import { timestamp } from '@/lib/domain/time';
import type { Dependencies } from '@/lib/platform/dependencies';

import { logTrouble } from './logTrouble';

/**
 * Tells the server of deleted records that it may hold. An id leaves the list only on an answer.
 * `healthy` says that the API itself is answering, so that a 404 is not some login page's.
 */
export async function sendWithdrawals(
  dependencies: Dependencies,
  token: string,
  healthy: boolean,
  signal: AbortSignal,
): Promise<FailedReply | null> {
  const { store, api, now } = dependencies;
  const queued = await store.read(({ withdrawals }) => withdrawals.all());
  for (let start = 0; start < queued.length; start += LIMITS.batchSize) {
    const sent = queued.slice(start, start + LIMITS.batchSize);
    const reply = await api.withdraw(token, sent, { signal });
    if (!reply.ok && !(healthy && reply.failure.code === 'not_found')) {
      await logTrouble(dependencies, reply.failure.code);
      return reply;
    }
    const answered = reply.ok ? sent.filter((localId) => reply.body.localIds.includes(localId)) : sent;
    if (answered.length === 0) continue;
    await store.write(async ({ withdrawals, log }) => {
      await withdrawals.remove(answered);
      const code = reply.ok ? 'withdrawn' : 'withdrawal_unsupported';
      await log.add({ at: timestamp(now()), code, shortIds: answered.map(shortId) });
    });
  }
  return null;
}
