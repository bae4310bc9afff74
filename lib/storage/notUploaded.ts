import type { Sequenced } from '@/lib/domain/people/patient';
import type { Mistake } from '@/lib/domain/queue/mistake';
import { queuedCount } from '@/lib/domain/queue/uploadState';

import type { Repository } from './repository';

/** The erasures that a restore has undone, and that wait among the withdrawals to be given back. */
export async function countLostErasures({ office, withdrawals }: Repository): Promise<number> {
  return (await office.sealsOf(await withdrawals.all())).size;
}

/** One with no text was taken back. */
export async function pendingMistakes({ mistakes }: Repository): Promise<Sequenced<Mistake>[]> {
  return (await mistakes.unsent()).filter(({ status }) => status === 'pending');
}

/**
 * The submitted records, on the whole device, that the office can't be trusted to have: those that are Pending,
 * Uploading or Failed, and the Uploaded ones that the server has lost. A reported mistake that waits counts as one
 * too, and so does a lost erasure.
 */
export async function countNotUploaded(repository: Repository): Promise<number> {
  const { queue, receipts, values } = repository;
  const registry = (await values.get('server'))?.registry;
  const lost = registry ? (await receipts.counts(registry.id)).owed : 0;
  const reports = (await pendingMistakes(repository)).filter(({ text }) => text !== null);
  return queuedCount(await queue.counts()) + lost + reports.length + (await countLostErasures(repository));
}
