import { citesUnknownCode } from '@/lib/domain/queue/rejection';
import type { Repository } from '@/lib/storage/repository';

/** Call when the lists have changed: the office may now have the site or village for which it refused a record. */
export async function retryRefused({ queue, receipts }: Repository, now: number): Promise<void> {
  await receipts.forgetRefusals();
  // One that has used its attempts has no retry time, and waits for "Upload now" like any other.
  const refused = (await queue.refused()).filter(
    ({ upload }) => upload.retryAt !== null && upload.lastError && citesUnknownCode(upload.lastError),
  );
  if (refused.length === 0) return;
  await queue.update(refused.map(({ localId, upload }) => ({ localId, upload: { ...upload, retryAt: now } })));
}
