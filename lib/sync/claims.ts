import type { Dependencies } from '@/lib/dependencies';
import type { StatusEvent } from '@/lib/domain/people/patient';
import {
  asFailed,
  asPending,
  asUploaded,
  asUploading,
  GRACE_PERIOD,
  type UploadState,
} from '@/lib/domain/queue/uploadState';
import { timestamp } from '@/lib/domain/time/moments';
import type { Repository } from '@/lib/storage/repository';
import type { DueQuery, QueueEntry } from '@/lib/storage/repository/queue';

import { firstBatch, recordsToUpload, waitingQuery, type BatchSource, type Mode } from './batches';
import type { Holds } from './holds';
import { logRecords, logVerdicts } from './log';
import { keepReceipts } from './receipts';
import { uploadedIds, type Verdict } from './verdicts';

/** Every change that uploading makes to the queued records. Each call is one transaction. */
export interface Claims extends BatchSource {
  countDue(mode: Mode, afterSeq: number): Promise<number>;
  /** Makes due the records whose grace period ends by `moment`. */
  endGracePeriods(moment: number): Promise<void>;
  /** Call only while no pass is running. */
  requeueInterrupted(): Promise<void>;
}

interface Move {
  entry: QueueEntry;
  to: UploadState;
  message: StatusEvent['message'];
}

function moveFor(entry: QueueEntry, verdict: Verdict, now: number): Move {
  if (verdict.kind === 'uploaded') return { entry, to: asUploaded(entry.upload, verdict.serverId, now), message: null };
  return verdict.kind === 'failed'
    ? { entry, to: asFailed(entry.upload, verdict.failure, now), message: verdict.failure.code }
    : { entry, to: asPending(entry.upload), message: verdict.failure?.code ?? 'postponed' };
}

export function createClaims({ store, api, now, newId }: Dependencies, holds: Holds): Claims {
  async function apply({ queue, patients }: Repository, moves: Move[]): Promise<void> {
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
  }

  async function dueQuery(repository: Repository, mode: Mode, afterSeq: number): Promise<DueQuery> {
    return {
      ...(await waitingQuery(repository, mode, afterSeq, now())),
      excluding: await holds.heldIds(repository),
      takesInGrace: mode !== 'automatic',
    };
  }

  const countUpTo = (limit: number, mode: Mode, afterSeq: number): Promise<number> =>
    store.read(async (repository) =>
      repository.queue.countWaiting({ ...(await dueQuery(repository, mode, afterSeq)), limit }),
    );

  return {
    anyDue: async (mode) => (await countUpTo(1, mode, 0)) > 0,

    countDue: (mode, afterSeq) => countUpTo(Number.MAX_SAFE_INTEGER, mode, afterSeq),

    claimNext: (mode, afterSeq) =>
      store.unhurried.write(async (repository) => {
        const waiting = await repository.queue.waiting(await dueQuery(repository, mode, afterSeq));
        const patients = firstBatch(waiting, ({ upload }) => upload.attemptCount);
        if (patients.length === 0) return null;
        const claim = newId();
        await apply(
          repository,
          patients.map((entry) => ({ entry, to: asUploading(entry.upload, claim), message: null })),
        );
        return {
          ...recordsToUpload(api, patients),
          async settle(repository, verdicts, receipt) {
            const entries = await repository.queue.entries(verdicts.map(({ localId }) => localId));
            const claimed = verdicts.flatMap((verdict) => {
              const entry = entries.find(({ localId }) => localId === verdict.localId);
              return entry?.upload.claim === claim ? [{ verdict, move: moveFor(entry, verdict, now()) }] : [];
            });
            const applied = claimed.map(({ verdict }) => verdict);
            await apply(
              repository,
              claimed.map(({ move }) => move),
            );
            await keepReceipts(repository, uploadedIds(applied), receipt);
            await logVerdicts(repository, now(), applied, 'uploaded');
          },
        };
      }),

    async endGracePeriods(moment) {
      // An end that is over a whole grace period ahead was set before the clock went back. The clock is read inside
      // the job, so that a record that is saved meanwhile doesn't look like that.
      const ended = ({ queue }: Repository): Promise<QueueEntry[]> =>
        queue.pastGrace({ from: moment, to: now() + GRACE_PERIOD });
      if ((await store.read(ended)).length === 0) return;
      await store.write(async (repository) => {
        const entries = await ended(repository);
        await repository.queue.update(entries.map(({ localId, upload }) => ({ localId, upload: asPending(upload) })));
      });
    },

    async requeueInterrupted() {
      if ((await store.read(({ queue }) => queue.counts())).uploading === 0) return;
      await store.write(async (repository) => {
        const entries = await repository.queue.uploading();
        await apply(
          repository,
          entries.map((entry) => ({ entry, to: asPending(entry.upload), message: 'interrupted' })),
        );
        const localIds = entries.map(({ localId }) => localId);
        await logRecords(repository, now(), 'interrupted', localIds);
      });
    },
  };
}
