import type { Reply } from '@/lib/api/reply';
import type { Failure } from '@/lib/domain/uploadState';
import type { WirePatient } from '@/lib/domain/wire/patient';
import type { BatchReply } from '@/lib/domain/wire/uploads';

import type { Verdict } from './claims';

const LONGEST_REASON = 200;

/** These refuse the sender, not the records, so they pause the queue and cost no attempt. */
export function pausesQueue({ code }: Failure): boolean {
  return code === 'unauthorized' || code === 'forbidden' || code === 'rate_limited';
}

function verdictOn(localId: string, reply: Reply<BatchReply>): Verdict {
  if (!reply.ok) return { kind: pausesQueue(reply.failure) ? 'postponed' : 'failed', failure: reply.failure };
  const result = reply.body.results.find((candidate) => candidate.localId === localId);
  if (result?.ok && result.serverId) return { kind: 'uploaded', serverId: result.serverId };
  if (!result || result.ok) return { kind: 'failed', failure: { code: 'unanswered' } };
  return { kind: 'failed', failure: { code: 'rejected', detail: result.error?.slice(0, LONGEST_REASON) } };
}

export function verdictsOn(sent: WirePatient[], reply: Reply<BatchReply>): Map<string, Verdict> {
  return new Map(sent.map(({ localId }) => [localId, verdictOn(localId, reply)]));
}

export function postponed(unsent: WirePatient[]): Map<string, Verdict> {
  return new Map(unsent.map(({ localId }) => [localId, { kind: 'postponed' }]));
}
