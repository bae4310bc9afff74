import type { FailedReply } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import type { Credentials } from '@/lib/session/sessions';

import type { BatchSource, Mode } from './batches';
import type { CheckIns, Health } from './checkIn';
import type { Claims } from './claims';
import type { Gate, Obstacle } from './gate';
import { logTrouble } from './log';
import type { Verdict } from './verdicts';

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
  mistakes: BatchSource;
  checkIns: CheckIns;
  gate: Gate;
}

/** One run of the uploader, as each of its steps gets it. */
export interface Pass extends PassParts {
  mode: Mode;
  signal: AbortSignal;
  observer: PassObserver;
  /** The `seq` of the last record that got its verdict, for each source. So no record uses two attempts in a pass. */
  settledUpTo: Map<BatchSource, number>;
}

export async function anyDue({ dependencies: { store }, claims, resends, mistakes, mode }: Pass): Promise<boolean> {
  for (const source of [claims, resends, mistakes]) if (await source.anyDue(mode)) return true;
  return (await store.read(({ withdrawals }) => withdrawals.all())).length > 0;
}

/** Resolves to the server's health, or to why it wasn't learnt. */
export async function checkIn(pass: Pass): Promise<Health | Obstacle | 'interrupted'> {
  const { dependencies, gate, checkIns, signal, observer } = pass;
  // A check-in is a few bytes, so Wi-Fi-only doesn't bind it.
  const credentials = await gate.enter('manual');
  if (typeof credentials === 'string') return credentials;
  const health = await checkIns.run(credentials.token, signal);
  if (signal.aborted) return 'interrupted';
  observer.onHealth(health === 'healthy');
  if (health !== 'healthy' && (await anyDue(pass))) {
    await logTrouble(dependencies.store, dependencies.now(), 'server_unreachable');
  }
  return health;
}

/** For a reply that refuses the sender and not the records. */
export async function pauseAfter({ gate, mode }: Pass, used: Credentials, failed: FailedReply): Promise<PassEnd> {
  await gate.noteFailedReply(used, failed);
  return (await gate.obstacle(mode)) ?? 'batch_failed';
}
