import { LIMITS } from '@/lib/domain/limits';
import { shortId, toWire, type StatusEvent } from '@/lib/domain/patient';
import { timestamp } from '@/lib/domain/time';
import {
  asFailed,
  asPending,
  asUploaded,
  asUploading,
  LONGEST_BACKOFF,
  type Failure,
  type UploadState,
} from '@/lib/domain/uploadState';
import type { WirePatient } from '@/lib/domain/wire/patient';
import type { Dependencies } from '@/lib/platform/dependencies';
import type { Repository } from '@/lib/storage/repository';
import type { QueueEntry, QueueRepository } from '@/lib/storage/repository/queue';
import type { UploadLogEntry } from '@/lib/storage/repository/uploadLog';

import type { Holds } from './holds';

/** A background pass is an automatic one that can't wait for a slip to be mended: the app may not run again soon. */
export type Mode = 'automatic' | 'background' | 'manual';

export interface Claim {
  id: string;
  patients: WirePatient[];
  lastSeq: number;
}

export type Verdict =
  | { kind: 'uploaded'; serverId: string }
  | { kind: 'failed'; failure: Failure }
  /** Back to Pending with no attempt used. `failure` is absent if the record was never sent. */
  | { kind: 'postponed'; failure?: Failure };

/** Every change that uploading makes to the stored records. Each call is one transaction. */
export interface Claims {
  anyDue(mode: Mode): Promise<boolean>;
  claimNext(mode: Mode, afterSeq: number): Promise<Claim | null>;
  settle(claim: Claim, verdicts: Map<string, Verdict>): Promise<void>;
  /** Call only while no pass is running. */
  requeueInterrupted(): Promise<void>;
}

interface Move {
  entry: QueueEntry;
  to: UploadState;
  message: StatusEvent['message'];
  logAs?: UploadLogEntry['code'];
}

/** A record that has failed this often may be what breaks its batches, so it stops sharing them. */
const GOES_ALONE_AFTER = 3;

function firstBatch<Entry extends QueueEntry>(waiting: Entry[]): Entry[] {
  const loner = waiting.findIndex(({ upload }) => upload.attemptCount >= GOES_ALONE_AFTER);
  return loner === -1 ? waiting : waiting.slice(0, Math.max(loner, 1));
}

function moveFor(entry: QueueEntry, verdict: Verdict, now: number): Move {
  if (verdict.kind === 'uploaded') {
    return { entry, to: asUploaded(entry.upload, verdict.serverId, now), message: null, logAs: 'uploaded' };
  }
  const logAs = verdict.failure?.code;
  return verdict.kind === 'failed'
    ? { entry, to: asFailed(entry.upload, verdict.failure, now), message: verdict.failure.code, logAs }
    : { entry, to: asPending(entry.upload), message: logAs ?? 'postponed', logAs };
}

export function createClaims({ store, now, newId }: Dependencies, holds: Holds): Claims {
  async function apply({ queue, patients, log }: Repository, moves: Move[]): Promise<void> {
    const at = timestamp(now());
    await queue.update(moves.map(({ entry, to }) => ({ localId: entry.localId, upload: to })));
    await patients.addEvents(
      moves.map(({ entry: { localId, upload }, to, message }) => ({
        id: newId(),
        patientLocalId: localId,
        fromStatus: upload.status,
        toStatus: to.status,
        at,
        userId: null,
        message,
      })),
    );
    for (const code of new Set(moves.map(({ logAs }) => logAs))) {
      const shortIds = moves.filter(({ logAs }) => logAs === code).map(({ entry }) => shortId(entry.localId));
      if (code) await log.add({ at, code, shortIds });
    }
  }

  async function due(
    repository: Repository,
    mode: Mode,
    afterSeq: number,
    limit: number,
  ): ReturnType<QueueRepository['waiting']> {
    // No backoff is longer than this span, so a retry beyond it was set before the clock went back.
    const backingOff = mode === 'manual' ? null : { from: now(), to: now() + LONGEST_BACKOFF };
    return repository.queue.waiting({ afterSeq, limit, backingOff, excluding: await holds.heldIds(repository) });
  }

  return {
    anyDue: (mode) => store.read(async (repository) => (await due(repository, mode, 0, 1)).length > 0),

    claimNext: (mode, afterSeq) =>
      store.write(async (repository) => {
        const batch = firstBatch(await due(repository, mode, afterSeq, LIMITS.batchSize));
        const last = batch.at(-1);
        if (!last) return null;
        const id = newId();
        await apply(
          repository,
          batch.map((entry) => ({ entry, to: asUploading(entry.upload, id), message: null })),
        );
        return { id, patients: batch.map(toWire), lastSeq: last.seq };
      }),

    settle: (claim, verdicts) =>
      store.write(async (repository) => {
        const entries = await repository.queue.entries([...verdicts.keys()]);
        const moves = entries.flatMap((entry) => {
          const verdict = verdicts.get(entry.localId);
          return verdict && entry.upload.claim === claim.id ? [moveFor(entry, verdict, now())] : [];
        });
        await apply(repository, moves);
      }),

    async requeueInterrupted() {
      if ((await store.read(({ queue }) => queue.counts())).uploading === 0) return;
      await store.write(async (repository) => {
        const moves = (await repository.queue.uploading()).map((entry): Move => ({
          entry,
          to: asPending(entry.upload),
          message: 'interrupted',
          logAs: 'interrupted',
        }));
        await apply(repository, moves);
      });
    },
  };
}
