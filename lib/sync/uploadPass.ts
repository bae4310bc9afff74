import type { FailedReply } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { toWire } from '@/lib/domain/people/patient';
import type { Credentials } from '@/lib/session/sessions';
import type { Repository } from '@/lib/storage/repository';

import type { Batch, BatchSource, Mode } from './batches';
import { checkIn, type CheckIn } from './checkIn';
import type { Claims } from './claims';
import type { Gate, Obstacle } from './gate';
import { logTrouble } from './log';
import { knownRegistry, prepareWrite, receiptGiven } from './receipts';
import { pausesQueue, verdictOn, type Verdict } from './verdicts';
import { sendWithdrawals } from './withdrawals';

/** Why a pass ended. `declined` means that the server took nothing, and must be checked in with first. */
export type PassEnd =
  Obstacle | 'nothing_due' | 'finished' | 'unreachable' | 'batch_failed' | 'declined' | 'interrupted';

export interface PassObserver {
  onHealth(healthy: boolean): void;
  /** `due` records of the queue are about to be sent. */
  onStart(due: number): void;
  onVerdicts(verdicts: Verdict[]): void;
}

export interface PassParts {
  dependencies: Dependencies;
  claims: Claims;
  resends: BatchSource;
  gate: Gate;
}

export interface PassRequest {
  mode: Mode;
  /** Whether to check in even with nothing to send. */
  alwaysCheckIn: boolean;
  signal: AbortSignal;
  observer: PassObserver;
}

/** A pass checks in again after sending, and goes round again if the server has changed meanwhile. */
const MOST_ROUNDS = 4;

/** Until a server has said which fields it stores, a record with an added one isn't due. */
async function waitsOnFirstCheckIn({ values, queue }: Repository): Promise<boolean> {
  return !(await values.get('server')) && (await queue.counts()).pending > 0;
}

/** Walks the queue once, oldest first, so no record uses more than one attempt. */
export async function runUploadPass(
  { dependencies, claims, resends, gate }: PassParts,
  { mode, alwaysCheckIn, signal, observer }: PassRequest,
): Promise<PassEnd> {
  const { store, api, now } = dependencies;
  const settledUpTo = new Map<BatchSource, number>();

  const anyDue = async (): Promise<boolean> =>
    (await claims.anyDue(mode)) ||
    (await resends.anyDue(mode)) ||
    (await store.read(({ withdrawals }) => withdrawals.all())).length > 0;

  async function checkInWith({ token }: Credentials): Promise<CheckIn> {
    const contact = await checkIn(dependencies, token, signal);
    if (signal.aborted) return contact;
    observer.onHealth(contact.healthy);
    if (!contact.healthy && (await anyDue())) await logTrouble(store, now(), 'server_unreachable');
    return contact;
  }

  async function pauseAfter(used: Credentials, failed: FailedReply): Promise<PassEnd> {
    await gate.noteFailedReply(used, failed);
    return (await gate.obstacle(mode)) ?? 'batch_failed';
  }

  async function endAfter(used: Credentials, failed: FailedReply): Promise<PassEnd | null> {
    if (pausesQueue(failed.failure)) return pauseAfter(used, failed);
    if (failed.failure.code === 'bad_request') return null;
    if (mode !== 'manual') return 'batch_failed';
    return (await checkInWith(used)).answered ? null : 'unreachable';
  }

  async function send(source: BatchSource, batch: Batch, credentials: Credentials): Promise<PassEnd | null> {
    const parts = [batch.patients];
    async function postponeRest(end: PassEnd): Promise<PassEnd> {
      const verdicts = parts.flat().map(({ localId }): Verdict => ({ localId, kind: 'postponed' }));
      if (verdicts.length > 0) await store.write((repository) => batch.settle(repository, verdicts));
      return end;
    }

    for (let [part] = parts; part; [part] = parts) {
      const options = await prepareWrite(store, signal);
      const reply = await api.uploadBatch(credentials.token, part.map(toWire), options);
      const unaccepted = !reply.ok && reply.failure.code === 'bad_request';
      // An older server that has taken this one's place can't read a compressed or extended body.
      const declined = reply.ok ? reply.body.declined : unaccepted && (await checkInWith(credentials)).changed;
      if (!reply.ok && signal.aborted) return postponeRest('interrupted');
      if (declined) return postponeRest('declined');
      parts.shift();
      if (unaccepted && part.length > 1) {
        const half = Math.ceil(part.length / 2);
        parts.unshift(part.slice(0, half), part.slice(half));
        continue;
      }
      const verdicts = part.map(({ localId }) => verdictOn(localId, reply));
      await store.write((repository) => batch.settle(repository, verdicts, receiptGiven(options, reply)));
      settledUpTo.set(source, Math.max(...part.map(({ seq }) => seq)));
      if (source === claims) observer.onVerdicts(verdicts);
      const end = reply.ok ? null : await endAfter(credentials, reply);
      if (end) return postponeRest(end);
    }
    return null;
  }

  async function nextBatch(): Promise<[BatchSource, Batch] | null> {
    // What only this phone holds and never sent comes first, also in the middle of a long resend.
    for (const source of [claims, resends]) {
      const batch = await source.claimNext(mode, settledUpTo.get(source) ?? 0);
      if (batch) return [source, batch];
    }
    return null;
  }

  async function sendAll(healthy: boolean): Promise<PassEnd> {
    const first = await gate.enter(mode);
    if (typeof first === 'string') return first;
    const failed = await sendWithdrawals(dependencies, first.token, healthy, signal);
    if (failed === 'declined') return failed;
    if (failed && pausesQueue(failed.failure)) return pauseAfter(first, failed);

    settledUpTo.delete(resends);
    observer.onStart(await claims.countDue(mode, settledUpTo.get(claims) ?? 0));
    while (!signal.aborted) {
      // The network, the setting and the user can all change during a long pass.
      const credentials = await gate.enter(mode);
      if (typeof credentials === 'string') return credentials;
      const next = await nextBatch();
      const end = next ? await send(...next, credentials) : 'finished';
      if (end) return end;
    }
    return 'interrupted';
  }

  if (signal.aborted) return 'interrupted';
  await claims.requeueInterrupted();
  await claims.endGracePeriods(now());
  if (mode === 'manual') await gate.retryToken();
  if (!alwaysCheckIn) {
    const reasonNotTo =
      (await anyDue()) || (await store.read(waitsOnFirstCheckIn)) ? await gate.obstacle(mode) : 'nothing_due';
    if (reasonNotTo) return reasonNotTo;
  }

  let end: PassEnd = 'nothing_due';
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    // A check-in is a few bytes, so Wi-Fi-only doesn't bind it.
    const credentials = await gate.enter('manual');
    if (typeof credentials === 'string') return end !== 'finished' && (await anyDue()) ? credentials : end;
    const { healthy, answered, changed } = await checkInWith(credentials);
    if (signal.aborted) return 'interrupted';
    if (end === 'finished' && !changed) return end;
    if (!(await anyDue())) return round === 0 ? 'nothing_due' : 'finished';
    if (!healthy && !(answered && mode === 'manual' && round === 0)) return 'unreachable';
    end = await sendAll(healthy);
    const listening = healthy && (await store.read(knownRegistry)) !== null;
    if (end !== 'declined' && !(end === 'finished' && listening)) break;
  }
  return end;
}
