import { clockLooksWrong } from '@/lib/domain/clockCheck';
import { isQueued, queuedCount } from '@/lib/domain/uploadState';
import type { Dependencies } from '@/lib/platform/dependencies';
import type { QueueCounts } from '@/lib/storage/repository/queue';

import type { Gate, Obstacle } from './gate';
import type { Holds } from './holds';
import type { MasterSync, MasterSyncState } from './masterSync';
import type { Uploader, UploaderActivity } from './uploader';

/** The one thing that a registrar most needs to know about the queue. */
export type QueueState =
  Obstacle | NonNullable<UploaderActivity['trouble']> | 'all_sent' | 'uploading' | 'stalled' | 'retrying' | 'waiting';

export interface SyncStatus {
  online: boolean;
  queueState: QueueState;
  counts: QueueCounts;
  /** Pending, Uploading and Failed, on the whole device. */
  queued: number;
  /** Queued records that an unfinished edit holds back. */
  held: number;
  withdrawals: number;
  progress: UploaderActivity['progress'];
  master: MasterSyncState;
  clockWrong: boolean;
}

interface StatusParts {
  gate: Gate;
  holds: Holds;
  uploader: Uploader;
  masterSync: MasterSync;
}

function queueStateFor(
  counts: QueueCounts,
  obstacle: Obstacle | null,
  { progress, trouble }: UploaderActivity,
): QueueState {
  if (obstacle === 'sign_in' || obstacle === 'account_disabled') return obstacle;
  if (queuedCount(counts) === 0) return 'all_sent';
  if (progress) return 'uploading';
  if (counts.stalled > 0) return 'stalled';
  return obstacle ?? trouble ?? (counts.failed > 0 ? 'retrying' : 'waiting');
}

export async function readSyncStatus(
  { store, network, now }: Dependencies,
  { gate, holds, uploader, masterSync }: StatusParts,
): Promise<SyncStatus> {
  const stored = await store.read(async (repository) => {
    const heldEntries = await repository.queue.entries(await holds.heldIds(repository));
    return {
      counts: await repository.queue.counts(),
      held: heldEntries.filter(({ upload }) => isQueued(upload.status)).length,
      withdrawals: (await repository.withdrawals.all()).length,
      clockWrong: clockLooksWrong(await repository.values.get('clockReading'), now()),
    };
  });
  const obstacle = await gate.obstacle('automatic');
  const activity = uploader.activity();
  return {
    ...stored,
    online: (await network.current()).connected,
    queueState: queueStateFor(stored.counts, obstacle, activity),
    queued: queuedCount(stored.counts),
    progress: activity.progress,
    master: await masterSync.state(),
  };
}
