import type { Reply } from '@/lib/api/reply';
import type { Failure } from '@/lib/domain/queue/uploadState';
import type { BatchReply } from '@/lib/domain/wire/uploads';

/** What became of one record in a batch. */
export type Verdict = { localId: string } & (
  | { kind: 'uploaded'; serverId: string }
  | { kind: 'failed'; failure: Failure }
  /** No attempt is used. `failure` is absent if the server never judged the request. */
  | { kind: 'postponed'; failure?: Failure }
);

const LONGEST_REASON = 200;

/** These refuse the sender, not the records, so they pause the queue and cost no attempt. */
export function pausesQueue({ code }: Failure): boolean {
  return code === 'unauthorized' || code === 'forbidden' || code === 'rate_limited';
}

export function verdictOn(localId: string, reply: Reply<BatchReply>): Verdict {
  if (!reply.ok) return { localId, kind: pausesQueue(reply.failure) ? 'postponed' : 'failed', failure: reply.failure };
  const result = reply.body.results.find((candidate) => candidate.localId === localId);
  if (result?.ok && result.serverId) return { localId, kind: 'uploaded', serverId: result.serverId };
  if (!result || result.ok) return { localId, kind: 'failed', failure: { code: 'unanswered' } };
  return { localId, kind: 'failed', failure: { code: 'rejected', detail: result.error?.slice(0, LONGEST_REASON) } };
}

export function uploadedIds(verdicts: Verdict[]): string[] {
  return verdicts.filter(({ kind }) => kind === 'uploaded').map(({ localId }) => localId);
}
