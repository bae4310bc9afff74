import type { OfficeRepository } from '@/lib/storage/repository/office';

import { upserted, type MemoryState } from './state';

export function memoryOffice(state: MemoryState): OfficeRepository {
  const records = () => state.rows.map(({ patient }) => patient);
  const keepSeal = async (localId: string, seal: string) => void (state.seals = { ...state.seals, [localId]: seal });
  return {
    hinted: async (hints) =>
      records()
        .filter(({ localId, upload }) => upload.status === 'uploaded' && hints.some((hint) => localId.startsWith(hint)))
        .map(({ localId, vitals }) => ({ localId, vitalsId: vitals.id })),
    async link(localId, personKey) {
      const linkedTo = [...records(), ...state.deletedLinks, ...state.officeLinks].map(({ personId }) => personId);
      const known = [...records().map((record) => record.localId), ...linkedTo];
      const personId = known.find((id) => id?.startsWith(personKey)) ?? personKey;
      state.officeLinks = upserted(state.officeLinks, { localId, personId }, (other) => other.localId === localId);
    },
    forgetLinks: async () => void (state.officeLinks = []),
    keepSeal,
    keepErasure: keepSeal,
    sealsOf: async (localIds) => new Map(Object.entries(state.seals).filter(([localId]) => localIds.includes(localId))),
  };
}
