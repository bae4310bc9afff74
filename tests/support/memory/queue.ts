import { toWire, type Patient } from '@/lib/domain/people/patient';
import { isQueued } from '@/lib/domain/queue/uploadState';
import { addedFieldsIn, type AddedField } from '@/lib/domain/wire/addedFields';
import {
  NO_COUNTS,
  type QueueEntry,
  type QueueRepository,
  type WithdrawalRepository,
} from '@/lib/storage/repository/queue';
import { UPLOAD_LOG_LENGTH, type UploadLogRepository } from '@/lib/storage/repository/uploadLog';

import { upserted, type MemoryState } from './state';

export const hasValueIn = (patient: Patient, fields: AddedField[]) => addedFieldsIn(toWire(patient), fields).length > 0;

export const isDue = (at: number | null, { from, to }: { from: number; to: number }) =>
  at !== null && (at <= from || at > to);

export function memoryQueue(state: MemoryState): QueueRepository {
  const entries = (): QueueEntry[] => state.rows.map(({ patient: { localId, upload } }) => ({ localId, upload }));

  const refused = () =>
    state.rows
      .map(({ patient }) => patient)
      .filter(({ upload }) => upload.status === 'failed' && upload.lastError?.code === 'rejected');

  const waiting: QueueRepository['waiting'] = async ({
    afterSeq,
    excluding,
    backingOff,
    takesInGrace,
    dropped,
    limit,
  }) =>
    state.rows
      .map(({ seq, patient }) => ({ ...patient, seq }))
      .filter(
        (patient) => patient.seq > afterSeq && !excluding.includes(patient.localId) && !hasValueIn(patient, dropped),
      )
      .filter(({ upload: { status, retryAt, graceEndsAt } }) =>
        status === 'pending'
          ? takesInGrace || graceEndsAt === null
          : status === 'failed' && (!backingOff || isDue(retryAt, backingOff)),
      )
      .slice(0, limit);

  return {
    waiting,

    countWaiting: async (query) => (await waiting(query)).length,

    pastGrace: async (span) => entries().filter(({ upload }) => isDue(upload.graceEndsAt, span)),

    async delays(dropped, notBefore) {
      const queued = state.rows.map(({ patient }) => patient).filter(({ upload }) => isQueued(upload.status));
      const failed = queued.map(({ upload }) => upload).filter(({ status }) => status === 'failed');
      const retries = failed.flatMap(({ retryAt }) => retryAt ?? []);
      const stamps = queued.map(({ updatedAt }) => updatedAt).filter((at) => at >= notBefore);
      return {
        awaitingUpgrade: queued.filter((patient) => hasValueIn(patient, dropped)).length,
        nextRetryAt: retries.length > 0 ? Math.min(...retries) : null,
        waitingSince: stamps.sort()[0] ?? null,
      };
    },

    uploading: async () => entries().filter(({ upload }) => upload.status === 'uploading'),

    refused: async () => refused().map(({ localId, upload }) => ({ localId, upload })),

    async refusedByAuthor() {
      const authors = refused().map(({ createdBy }) => createdBy);
      const totalOf = (createdBy: string) => authors.filter((author) => author === createdBy).length;
      return [...new Set(authors)].sort().map((createdBy) => ({ createdBy, total: totalOf(createdBy) }));
    },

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
        if (upload.graceEndsAt !== null) counts.inGrace += 1;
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
