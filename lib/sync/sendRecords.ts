import type { FailedReply } from '@/lib/api/reply';
import type { Credentials } from '@/lib/session/sessions';

import type { Batch, BatchSource } from './batches';
import { checkIn, pauseAfter, type Pass, type PassEnd } from './pass';
import { prepareWrite, receiptGiven } from './receipts';
import { pausesQueue, verdictOn, type Verdict } from './verdicts';

/** A claimed batch on its way. */
interface Delivery {
  source: BatchSource;
  batch: Batch;
  credentials: Credentials;
}

/** Walks the queue once, oldest first, then the records that the server has lost, then the reported mistakes. */
export async function sendRecords(pass: Pass): Promise<PassEnd> {
  const { claims, resends, mistakes, gate, mode, signal, observer, settledUpTo } = pass;
  // The check-in may have found older records or reports lost.
  settledUpTo.delete(resends);
  settledUpTo.delete(mistakes);
  observer.onStart(await claims.countDue(mode, settledUpTo.get(claims) ?? 0));
  while (!signal.aborted) {
    // The network, the setting and the user can all change during a long pass.
    const credentials = await gate.enter(mode);
    if (typeof credentials === 'string') return credentials;
    const delivery = await claimNext(pass, credentials);
    if (!delivery) return 'finished';
    const end = await send(pass, delivery, delivery.batch.items);
    if (end) {
      await postponeUnsettled(pass, delivery);
      return end;
    }
  }
  return 'interrupted';
}

/** What was never sent comes first, also in the middle of a long resend. */
async function claimNext(
  { claims, resends, mistakes, mode, settledUpTo }: Pass,
  credentials: Credentials,
): Promise<Delivery | null> {
  for (const source of [claims, resends, mistakes]) {
    const batch = await source.claimNext(mode, settledUpTo.get(source) ?? 0);
    if (batch) return { source, batch, credentials };
  }
  return null;
}

/** Sends some or all of a batch, and stores their verdicts. Resolves to null unless the pass must end. */
async function send(pass: Pass, delivery: Delivery, items: Batch['items']): Promise<PassEnd | null> {
  const { dependencies, claims, signal, observer, settledUpTo } = pass;
  const { store } = dependencies;
  const { source, batch, credentials } = delivery;

  const options = await prepareWrite(store, signal);
  const reply = await batch.upload(credentials.token, items, options);
  if (!reply.ok && signal.aborted) return 'interrupted';
  if (reply.ok && reply.body.declined) return 'declined';
  if (!reply.ok && reply.failure.code === 'bad_request' && items.length > 1) {
    return sendInHalves(pass, delivery, items);
  }

  const verdicts = items.map(({ localId }) => verdictOn(localId, reply));
  await store.unhurried.write((repository) => batch.settle(repository, verdicts, receiptGiven(options, reply)));
  settledUpTo.set(source, Math.max(...items.map(({ seq }) => seq)));
  if (source === claims) observer.onVerdicts(verdicts);
  return reply.ok ? null : endAfter(pass, credentials, reply);
}

/** The server won't take them together. Halving leaves the record at fault alone, and uses no attempt. */
async function sendInHalves(pass: Pass, delivery: Delivery, items: Batch['items']): Promise<PassEnd | null> {
  const half = Math.ceil(items.length / 2);
  return (await send(pass, delivery, items.slice(0, half))) ?? send(pass, delivery, items.slice(half));
}

/** Whether a failed request ends the pass. "Upload now" goes on while the health check gets any answer. */
async function endAfter(pass: Pass, used: Credentials, failed: FailedReply): Promise<PassEnd | null> {
  if (pausesQueue(failed.failure)) return pauseAfter(pass, used, failed);
  if (failed.failure.code === 'bad_request') return null;
  if (pass.mode !== 'manual') return 'batch_failed';
  const health = await checkIn(pass);
  return health === 'healthy' || health === 'unhealthy' ? null : health;
}

/** Gives back the records of a batch that got no verdict. */
async function postponeUnsettled({ dependencies, settledUpTo }: Pass, { source, batch }: Delivery): Promise<void> {
  const verdicts = batch.items
    .filter(({ seq }) => seq > (settledUpTo.get(source) ?? 0))
    .map(({ localId }): Verdict => ({ localId, kind: 'postponed' }));
  if (verdicts.length > 0) await dependencies.store.write((repository) => batch.settle(repository, verdicts));
}
