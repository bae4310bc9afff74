import { listKey, type KeyMatch } from '@/lib/domain/search/listSearch';
import type { MasterItem, Site } from '@/lib/domain/wire/master';
import type { MasterRepository } from '@/lib/storage/repository/master';

import { upserted, type MemoryState } from './state';

const plainLabel = (entry: Site | MasterItem) => ('name' in entry ? entry.name : entry.label);

function offered<Entry extends Site | MasterItem>(entries: Entry[], match: KeyMatch, language?: string): Entry[] {
  const labelOf = (entry: Entry) => (language ? entry.labels?.[language] : plainLabel(entry));
  const keyOf = (entry: Entry) => listKey(labelOf(entry) ?? '', entry.region, entry.code);
  const byKey = (a: Entry, b: Entry) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));
  const matches = (key: string) =>
    'start' in match ? key.startsWith(match.start) : match.words.every((word) => key.includes(word));
  return entries.filter((entry) => entry.active && labelOf(entry) !== undefined && matches(keyOf(entry))).sort(byKey);
}

export function memoryMaster(shared: MemoryState): MasterRepository {
  const state = Object.assign(shared, { staged: [] as (Site | MasterItem)[] });
  return {
    stage: async (entries) => void (state.staged = [...state.staged, ...entries]),
    async showStaged(whole) {
      state.sites = state.sites.map((site) => ({ ...site, active: site.active && !whole }));
      state.items = state.items.map((item) => ({ ...item, active: item.active && !whole }));
      for (const entry of state.staged.map((staged) => ({ labels: null, ...staged }))) {
        if ('listType' in entry) {
          const isSame = (old: MasterItem) => old.listType === entry.listType && old.code === entry.code;
          state.items = upserted(state.items, entry, isSame);
        } else {
          state.sites = upserted(state.sites, entry, ({ id }) => id === entry.id);
        }
      }
      state.staged = [];
    },
    tidy: async () => ((state.staged = []), null),
    site: async (id) => state.sites.find((site) => site.id === id) ?? null,
    item: async (listType, code) =>
      state.items.find((item) => item.listType === listType && item.code === code) ?? null,
    hasLabels: async (list, language) =>
      (list === 'site' ? state.sites : state.items.filter((item) => item.listType === list)).some(
        ({ labels }) => labels?.[language] !== undefined,
      ),
    siteOptions: async (match, limit, language) => offered(state.sites, match, language).slice(0, limit),
    options: async (listType, match, limit, language) =>
      offered(state.items, match, language)
        .filter((item) => item.listType === listType)
        .sort((a, b) => ('start' in match ? 0 : a.sortOrder - b.sortOrder))
        .slice(0, limit),
  };
}
