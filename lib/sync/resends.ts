import type { Dependencies } from '@/lib/dependencies';
import type { Viewer } from '@/lib/domain/accounts/session';
import { backoffAfter, LONGEST_BACKOFF } from '@/lib/domain/queue/uploadState';
import type { Repository } from '@/lib/storage/repository';
import type { ReceiptRepository } from '@/lib/storage/repository/receipts';

import { firstBatch, recordsToUpload, waitingQuery, type Batch, type BatchSource, type Mode } from './batches';
import { logVerdicts } from './log';
import { keepReceipts, knownRegistry } from './receipts';
import { uploadedIds } from './verdicts';

type Owed = Awaited<ReturnType<ReceiptRepository['owed']>>;

/** What a supervisor may do about records that went to another registry. For anyone else, neither does anything. */
export interface OtherRegistry {
  sendEverythingAgain(viewer: Viewer): Promise<void>;
  keepThemBack(viewer: Viewer): Promise<void>;
}

/** The uploaded records that the server has lost. They stay Uploaded and read-only, so claiming them marks nothing. */
export function createResends({ store, api, now }: Dependencies): BatchSource & OtherRegistry {
  async function owed(repository: Repository, mode: Mode, afterSeq: number): Promise<Owed> {
    const registry = await knownRegistry(repository);
    return registry ? repository.receipts.owed(registry.id, await waitingQuery(repository, mode, afterSeq, now())) : [];
  }

  const batchOf = (records: Owed, seals: Map<string, string>): Batch => ({
    ...recordsToUpload(
      api,
      records.map(({ patient }) => patient),
      seals,
    ),
    async settle(repository, verdicts, receipt) {
      for (const { patient, attemptCount } of records) {
        const { localId, upload } = patient;
        const verdict = verdicts.find((each) => each.localId === localId);
        if (verdict?.kind === 'uploaded' && verdict.serverId !== upload.serverId) {
          await repository.queue.update([{ localId, upload: { ...upload, serverId: verdict.serverId } }]);
        } else if (verdict?.kind === 'failed') {
          // Only the office can end a refusal. The record is not what broke its batch, so it goes on sharing one.
          const refused = verdict.failure.code === 'rejected';
          const attempts = refused ? 0 : attemptCount + 1;
          const retryAt = now() + (refused ? LONGEST_BACKOFF : backoffAfter(attempts));
          await repository.receipts.noteFailed({ localId, attemptCount: attempts, retryAt, refused });
        }
      }
      await keepReceipts(repository, uploadedIds(verdicts), receipt);
      await logVerdicts(repository, now(), verdicts, 'sent_again');
    },
  });

  const asSupervisor = (
    viewer: Viewer,
    act: (repository: Repository, registryId: string) => Promise<void>,
  ): Promise<void> =>
    store.write(async (repository) => {
      const registry = await knownRegistry(repository);
      if (registry && viewer.role === 'supervisor') await act(repository, registry.id);
    });

  return {
    anyDue: (mode) => store.read(async (repository) => (await owed(repository, mode, 0)).length > 0),

    claimNext: (mode, afterSeq) =>
      store.read(async (repository) => {
        const records = firstBatch(await owed(repository, mode, afterSeq), ({ attemptCount }) => attemptCount);
        const seals = await repository.office.sealsOf(records.map(({ patient }) => patient.localId));
        return records.length > 0 ? batchOf(records, seals) : null;
      }),

    sendEverythingAgain: (viewer) => asSupervisor(viewer, ({ receipts }, registryId) => receipts.oweAll(registryId)),

    keepThemBack: (viewer) => asSupervisor(viewer, ({ values }, registryId) => values.set('keptFrom', registryId)),
  };
}
