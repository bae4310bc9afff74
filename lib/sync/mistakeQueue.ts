import type { Dependencies } from '@/lib/dependencies';
import { LIMITS } from '@/lib/domain/limits';
import type { Sequenced } from '@/lib/domain/people/patient';
import { DUE_AT_ONCE, type Mistake } from '@/lib/domain/queue/mistake';
import { backoffAfter, GRACE_PERIOD, LONGEST_BACKOFF } from '@/lib/domain/queue/uploadState';
import { pendingMistakes } from '@/lib/storage/notUploaded';
import type { Repository } from '@/lib/storage/repository';

import { firstBatch, type Batch, type BatchSource, type Mode } from './batches';
import type { Claims } from './claims';
import { logVerdicts } from './log';
import { isInTurn, knownRegistry } from './receipts';
import type { Verdict } from './verdicts';

export type MistakeQueue = BatchSource & Pick<Claims, 'endGracePeriods'>;

export async function serverTakesMistakes(repository: Repository): Promise<boolean> {
  return (await knownRegistry(repository))?.takesMistakes === true;
}

/** A wait that ends after `latest` was set before the clock went back. */
const isOver = (end: number | null, now: number, latest: number): boolean => end === null || end <= now || end > latest;

/** The reported mistakes. A result counts only for the version that was sent, so a claim needn't lock a report. */
export function createMistakeQueue({ store, api, now }: Dependencies): MistakeQueue {
  async function due(repository: Repository, mode: Mode, afterSeq: number): Promise<Sequenced<Mistake>[]> {
    const ready = (await pendingMistakes(repository))
      .filter(({ seq }) => seq > afterSeq)
      .filter(({ graceEndsAt }) => mode !== 'automatic' || isOver(graceEndsAt, now(), now() + GRACE_PERIOD))
      .filter(({ retryAt }) => mode === 'manual' || isOver(retryAt, now(), now() + LONGEST_BACKOFF));
    return ready.length > 0 && (await serverTakesMistakes(repository)) ? ready.slice(0, LIMITS.batchSize) : [];
  }

  const batchOf = (items: Sequenced<Mistake>[]): Batch<Sequenced<Mistake>> => ({
    items,
    upload: api.reportMistakes,
    async settle(repository, verdicts, receipt) {
      const { mistakes } = repository;
      const sent = (localId: string): Mistake | undefined => items.find((item) => item.localId === localId);
      const vouchedFor = !receipt || (await isInTurn(repository, receipt));
      const kept = { registryId: receipt?.registryId ?? null, receipt: receipt?.number ?? null };
      for (const { localId, kind } of verdicts) {
        const stored = await mistakes.get(localId);
        if (!stored || stored.updatedAt !== sent(localId)?.updatedAt) continue;
        if (kind === 'uploaded' && vouchedFor) {
          await mistakes.put({ ...stored, ...DUE_AT_ONCE, ...kept, status: 'uploaded' });
        } else if (kind === 'failed') {
          const attemptCount = stored.attemptCount + 1;
          await mistakes.put({ ...stored, attemptCount, retryAt: now() + backoffAfter(attemptCount) });
        }
      }
      const takesBack = ({ localId }: Verdict): boolean => sent(localId)?.text === null;
      await logVerdicts(repository, now(), verdicts.filter(takesBack), 'withdrawn');
      const others = verdicts.filter((verdict) => !takesBack(verdict));
      await logVerdicts(repository, now(), others, 'reported');
    },
  });

  return {
    anyDue: (mode) => store.read(async (repository) => (await due(repository, mode, 0)).length > 0),

    claimNext: (mode, afterSeq) =>
      store.write(async (repository) => {
        const items = firstBatch(await due(repository, mode, afterSeq), ({ attemptCount }) => attemptCount);
        for (const item of items) await repository.mistakes.put({ ...item, everClaimed: true, graceEndsAt: null });
        return items.length > 0 ? batchOf(items) : null;
      }),

    endGracePeriods: (moment) =>
      store.write(async ({ mistakes }) => {
        for (const mistake of await mistakes.unsent()) {
          if ((mistake.graceEndsAt ?? Infinity) <= moment) await mistakes.put({ ...mistake, graceEndsAt: null });
        }
      }),
  };
}
