import type { Repository } from '@/lib/storage/repository';
import type { UnsavedFormRepository } from '@/lib/storage/repository/unsavedForms';
import type { StoredValues } from '@/lib/storage/repository/values';
import { createStore, type Store } from '@/lib/storage/store';

import { memoryLinks } from './links';
import { memoryMaster } from './master';
import { memoryMatching } from './matching';
import { memoryMistakes } from './mistakes';
import { memoryOffice } from './office';
import { memoryOverview } from './overview';
import { memoryPatients } from './patients';
import { memoryQueue, memoryUploadLog, memoryWithdrawals } from './queue';
import { memoryReceipts } from './receipts';
import { upserted, type MemoryState } from './state';

function memoryUnsavedForms(state: MemoryState): UnsavedFormRepository {
  return {
    async put(row) {
      state.unsaved = upserted(state.unsaved, row, (old) => old.userId === row.userId && old.localId === row.localId);
    },
    ofUser: async (userId) => state.unsaved.filter((row) => row.userId === userId).reverse(),
    linkedTo: async (personId) => state.unsaved.filter((row) => row.personId === personId),
    heldIds: async () => state.unsaved.filter((row) => row.holdsUpload).map((row) => row.localId),
    async endHoldsOfOthers(userId) {
      state.unsaved = state.unsaved.map((row) => (row.userId === userId ? row : { ...row, holdsUpload: false }));
    },
    async remove(localId, userId) {
      state.unsaved = state.unsaved.filter((row) => !(row.localId === localId && [null, row.userId].includes(userId)));
    },
  };
}

/** The repository without a database. It announces no changes, since no screen runs on it. */
export function createMemoryStore(): Store {
  const state: MemoryState = {
    lastSeq: 0,
    rows: [],
    events: [],
    deletedLinks: [],
    officeLinks: [],
    seals: {},
    withdrawals: [],
    receipts: [],
    mistakes: [],
    unsaved: [],
    sites: [],
    items: [],
    log: [],
    values: {},
  };
  const repository: Repository = {
    patients: memoryPatients(state),
    links: memoryLinks(state),
    office: memoryOffice(state),
    overview: memoryOverview(state),
    queue: memoryQueue(state),
    master: memoryMaster(state),
    unsaved: memoryUnsavedForms(state),
    mistakes: memoryMistakes(state),
    matching: memoryMatching(state),
    withdrawals: memoryWithdrawals(state),
    receipts: memoryReceipts(state),
    log: memoryUploadLog(state),
    values: {
      get: async (key) => (state.values[key] ?? null) as StoredValues[typeof key] | null,
      set: async (key, value) => void (state.values = { ...state.values, [key]: value }),
    },
  };
  return createStore(() => repository, {
    read: (job) => job(),
    async write(job) {
      const snapshot = { ...state };
      try {
        return await job();
      } catch (error) {
        Object.assign(state, snapshot);
        throw error;
      }
    },
  });
}
