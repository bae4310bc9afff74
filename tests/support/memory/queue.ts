import {
  NO_COUNTS,
  type QueueEntry,
  type QueueRepository,
  type WithdrawalRepository,
} from '@/lib/storage/repository/queue';
import { UPLOAD_LOG_LENGTH, type UploadLogRepository } from '@/lib/storage/repository/uploadLog';

import { upserted, type MemoryState } from './state';

export function memoryQueue(state: MemoryState): QueueRepository {
  const entries = (): QueueEntry[] => state.rows.map(({ patient: { localId, upload } }) => ({ localId, upload }));

  return {
    waiting: async ({ afterSeq, excluding, backingOff, limit }) =>
      state.rows
        .map(({ seq, patient }) => ({ ...patient, seq }))
        .filter(({ seq, localId }) => seq > afterSeq && !excluding.includes(localId))
        .filter(({ upload: { status, retryAt } }) => {
          const due = !backingOff || (retryAt !== null && (retryAt <= backingOff.from || retryAt > backingOff.to));
          return status === 'pending' || (status === 'failed' && due);
        })
        .slice(0, limit),

    uploading: async () => entries().filter(({ upload }) => upload.status === 'uploading'),

    entries: async (localIds) => entries().filter(({ localId }) => localIds.includes(localId)),

    async update(changed) {
      state.rows = state.rows.map(({ seq, patient }) => {
        const upload = changed.find(({ localId }) => localId === patient.localId)?.upload ?? patient.upload;
        return { seq, patient: { ...patient, upload } };
      });
    },

    async counts() {
      const counts = { ...NO_COUNTS };
      for (const { upload } of entries()) {
        counts[upload.status] += 1;
        if (upload.status === 'failed' && upload.retryAt === null) counts.stalled += 1;
      }
      return counts;
    },
  };
}

export function memoryWithdrawals(state: MemoryState): WithdrawalRepository {
  return {
    add: async (localId) => void (state.withdrawals = upserted(state.withdrawals, localId, (id) => id === localId)),
    all: async () => state.withdrawals,
    remove: async (localIds) => void (state.withdrawals = state.withdrawals.filter((id) => !localIds.includes(id))),
  };
}

export function memoryUploadLog(state: MemoryState): UploadLogRepository {
  return {
    add: async (entry) => void (state.log = [entry, ...state.log].slice(0, UPLOAD_LOG_LENGTH)),
    latest: async (limit) => state.log.slice(0, limit),
  };
}
