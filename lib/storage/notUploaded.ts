import { queuedCount } from '@/lib/domain/queue/uploadState';

import type { Repository } from './repository';

/**
 * The submitted records, on the whole device, that the office can't be trusted to have: those that are Pending,
 * Uploading or Failed, and the Uploaded ones that the server has lost. A reported mistake that waits counts as one too.
 */
export async function countNotUploaded({ queue, receipts, mistakes, values }: Repository): Promise<number> {
  const registry = (await values.get('server'))?.registry;
  const lost = registry ? (await receipts.counts(registry.id)).owed : 0;
  const reports = (await mistakes.unsent()).filter(({ status, text }) => status === 'pending' && text !== null);
  return queuedCount(await queue.counts()) + lost + reports.length;
}
