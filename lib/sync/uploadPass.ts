import { wasAnswered, type FailedReply } from '@/lib/api/reply';
import type { WirePatient } from '@/lib/domain/wire/patient';
import type { Dependencies } from '@/lib/platform/dependencies';
import { noteServerTime } from '@/lib/session/clockReading';
import type { Credentials } from '@/lib/session/sessions';

import type { Claim, Claims, Mode, Verdict } from './claims';
import type { Gate, Obstacle } from './gate';
import { logTrouble } from './logTrouble';
import { pausesQueue, postponed, verdictsOn } from './verdicts';
import { sendWithdrawals } from './withdrawals';

/** Why a pass ended. */
export type PassEnd = Obstacle | 'nothing_due' | 'finished' | 'unreachable' | 'batch_failed' | 'interrupted';

export interface PassObserver {
  onHealth(healthy: boolean): void;
  onStart(): Promise<void>;
  onVerdicts(verdicts: Verdict[]): void;
}

export interface PassParts {
  dependencies: Dependencies;
  claims: Claims;
  gate: Gate;
  observer: PassObserver;
  signal: AbortSignal;
}

/** Walks the queue once, oldest first, so no record uses more than one attempt. */
export async function runUploadPass(
  { dependencies, claims, gate, observer, signal }: PassParts,
  mode: Mode,
): Promise<PassEnd> {
  const { store, api, now } = dependencies;

  async function checkHealth(token: string): Promise<{ healthy: boolean; goAhead: boolean }> {
    const reply = await api.health(token, { signal });
    if (signal.aborted) return { healthy: false, goAhead: false };
    observer.onHealth(reply.ok);
    if (reply.ok) await store.write((repository) => noteServerTime(repository, reply, now()));
    else await logTrouble(dependencies, 'server_unreachable');
    return { healthy: reply.ok, goAhead: mode === 'manual' ? wasAnswered(reply) : reply.ok };
  }

  async function pauseAfter(used: Credentials, failed: FailedReply): Promise<PassEnd> {
    await gate.noteFailedReply(used, failed);
    return (await gate.obstacle(mode)) ?? 'batch_failed';
  }

  async function endAfter(used: Credentials, failed: FailedReply): Promise<PassEnd | null> {
    if (pausesQueue(failed.failure)) return pauseAfter(used, failed);
    if (failed.failure.code === 'bad_request') return null;
    if (mode !== 'manual') return 'batch_failed';
    return (await checkHealth(used.token)).goAhead ? null : 'unreachable';
  }

  async function send(claim: Claim, credentials: Credentials): Promise<PassEnd | null> {
    const parts: WirePatient[][] = [claim.patients];
    for (let part = parts.shift(); part; part = parts.shift()) {
      const reply = await api.uploadBatch(credentials.token, part, { signal });
      if (!reply.ok && signal.aborted) {
        await claims.settle(claim, postponed([...part, ...parts.flat()]));
        return 'interrupted';
      }
      if (!reply.ok && reply.failure.code === 'bad_request' && part.length > 1) {
        const half = Math.ceil(part.length / 2);
        parts.unshift(part.slice(0, half), part.slice(half));
        continue;
      }
      const verdicts = verdictsOn(part, reply);
      await claims.settle(claim, verdicts);
      observer.onVerdicts([...verdicts.values()]);
      const end = reply.ok ? null : await endAfter(credentials, reply);
      if (end) {
        if (parts.length > 0) await claims.settle(claim, postponed(parts.flat()));
        return end;
      }
    }
    return null;
  }

  if (signal.aborted) return 'interrupted';
  await claims.requeueInterrupted();
  const anyDue = await claims.anyDue(mode);
  if (!anyDue && (await store.read(({ withdrawals }) => withdrawals.all())).length === 0) return 'nothing_due';

  const first = await gate.enter(mode);
  if (typeof first === 'string') return first;
  const { healthy, goAhead } = await checkHealth(first.token);
  if (!goAhead) return signal.aborted ? 'interrupted' : 'unreachable';

  const failed = await sendWithdrawals(dependencies, first.token, healthy, signal);
  if (failed && pausesQueue(failed.failure)) return pauseAfter(first, failed);

  if (anyDue) await observer.onStart();
  for (let afterSeq = 0; ;) {
    if (signal.aborted) return 'interrupted';
    // The network, the setting and the user can all change during a long pass.
    const credentials = await gate.enter(mode);
    if (typeof credentials === 'string') return credentials;
    const claim = await claims.claimNext(mode, afterSeq);
    if (!claim) return 'finished';
    afterSeq = claim.lastSeq;
    const end = await send(claim, credentials);
    if (end) return end;
  }
}
