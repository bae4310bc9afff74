import { optionSearchText } from '@/lib/domain/search';

import {
  UPLOAD_LOG_LENGTH,
  type MasterRepository,
  type Repository,
  type StoredValues,
  type UnsavedFormRepository,
} from '../repository';
import { createStore, type Store } from '../store';
import { memoryPatients, memoryQueue } from './patients';
import { upserted, type MemoryState } from './state';

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function memoryMaster(state: MemoryState): MasterRepository {
  return {
    async merge(sites, items) {
      for (const site of sites) state.sites = upserted(state.sites, site, ({ id }) => id === site.id);
      for (const item of items) {
        state.items = upserted(state.items, item, (old) => old.listType === item.listType && old.code === item.code);
      }
    },
    sites: async () => [...state.sites].sort((a, b) => compareText(a.name, b.name)),
    item: async (listType, code) =>
      state.items.find((item) => item.listType === listType && item.code === code) ?? null,
    options: async (listType, words, limit) =>
      state.items
        .filter((item) => item.listType === listType && item.active)
        .filter((item) => words.every((word) => optionSearchText(item).includes(word)))
        .sort((a, b) => a.sortOrder - b.sortOrder || compareText(optionSearchText(a), optionSearchText(b)))
        .slice(0, limit),
  };
}

function memoryUnsavedForms(state: MemoryState): UnsavedFormRepository {
  return {
    async put(row) {
      state.unsaved = upserted(state.unsaved, row, (old) => old.userId === row.userId && old.localId === row.localId);
    },
    ofUser: async (userId) => state.unsaved.filter((row) => row.userId === userId).reverse(),
    heldIds: async () => state.unsaved.filter((row) => row.holdsUpload).map((row) => row.localId),
    async endHoldsOfOthers(userId) {
      state.unsaved = state.unsaved.map((row) => (row.userId === userId ? row : { ...row, holdsUpload: false }));
    },
    async remove(localId, userId) {
      state.unsaved = state.unsaved.filter((row) => !(row.localId === localId && [null, row.userId].includes(userId)));
    },
  };
}

/** The repository without a database, for tests. */
export function createMemoryStore(): Store {
  const state: MemoryState = {
    lastSeq: 0,
    rows: [],
    events: [],
    withdrawals: [],
    unsaved: [],
    sites: [],
    items: [],
    log: [],
    values: {},
  };
  const repository: Repository = {
    patients: memoryPatients(state),
    queue: memoryQueue(state),
    master: memoryMaster(state),
    unsaved: memoryUnsavedForms(state),
    withdrawals: {
      add: async (localId) => void (state.withdrawals = upserted(state.withdrawals, localId, (id) => id === localId)),
      all: async () => state.withdrawals,
      remove: async (localIds) => void (state.withdrawals = state.withdrawals.filter((id) => !localIds.includes(id))),
    },
    log: {
      add: async (entry) => void (state.log = [entry, ...state.log].slice(0, UPLOAD_LOG_LENGTH)),
      latest: async (limit) => state.log.slice(0, limit),
    },
    values: {
      get: async (key) => (state.values[key] ?? null) as StoredValues[typeof key] | null,
      set: async (key, value) => void (state.values = { ...state.values, [key]: value }),
    },
  };
  return createStore(repository, {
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
