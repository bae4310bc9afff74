import { queuedCount } from '@/lib/domain/queue/uploadState';

import type { Repository } from './repository';

/** The erasures that a restore has undone, and that wait among the withdrawals to be given back. */
export async function countLostErasures({ office, withdrawals }: Repository): Promise<number> {
  return (await office.sealsOf(await withdrawals.all())).size;
}

/**
 * The submitted records, on the whole device, that the office can't be trusted to have: those that are Pending,
 * Uploading or Failed, and the Uploaded ones that the server has lost. A reported mistake that waits counts as one
 * too, and so does a lost erasure.
 */
export async function countNotUploaded(repository: Repository): Promise<number> {
  const { queue, receipts, mistakes, values } = repository;
  const registry = (await values.get('server'))?.registry;
  const lost = registry ? (await receipts.counts(registry.id)).owed : 0;
  const reports = (await mistakes.unsent()).filter(({ status, text }) => status === 'pending' && text !== null);
  return queuedCount(await queue.counts()) + lost + reports.length + (await countLostErasures(repository));
}
