import { optionSearchText } from '@/lib/domain/search';
import type { MasterRepository } from '@/lib/storage/repository/master';

import { upserted, type MemoryState } from './state';

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function memoryMaster(state: MemoryState): MasterRepository {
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
