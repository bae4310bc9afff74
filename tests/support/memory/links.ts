import type { LinkRepository } from '@/lib/storage/repository/links';

import type { MemoryState } from './state';

export function memoryLinks(state: MemoryState): LinkRepository {
  const linksIn = (rows: { localId: string; personId: string | null }[]) =>
    new Map(rows.flatMap(({ localId, personId }) => (personId ? [[localId, personId] as const] : [])));
  const stored = () => [...state.rows.map(({ patient }) => patient), ...state.deletedLinks, ...state.officeLinks];
  return {
    around: async () => linksIn(stored()),
    async lastSighting(localIds) {
      const newest = state.rows.findLast(({ patient }) => localIds.includes(patient.localId))?.patient;
      return newest ? { createdAt: newest.createdAt, siteId: newest.siteId } : null;
    },
    lastSubmitted: async (localIds) =>
      state.rows.findLast(({ patient }) => localIds.includes(patient.localId) && patient.upload.status !== 'draft')
        ?.patient.localId ?? null,
    async keepIfNeeded(localId, personId) {
      const needed = [...stored(), ...state.unsaved].some((row) => row.personId === localId);
      if (needed) state.deletedLinks = [...state.deletedLinks, { localId, personId }];
      return needed;
    },
    ofDeleted: async (localIds) => linksIn(state.deletedLinks.filter(({ localId }) => localIds.includes(localId))),
  };
}
