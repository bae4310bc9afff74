import type { MistakeRepository } from '@/lib/storage/repository/mistakes';

import { upserted, type MemoryState } from './state';

export function memoryMistakes(state: MemoryState): MistakeRepository {
  const find = (localId: string) => state.mistakes.find((row) => row.localId === localId) ?? null;
  return {
    get: async (localId) => find(localId),
    ofRecord: async (patientLocalId) => state.mistakes.filter((row) => row.patientLocalId === patientLocalId),
    unsent: async () => state.mistakes.filter(({ status, typing }) => status === 'pending' || typing !== null),
    async put(mistake) {
      const seq = find(mistake.localId)?.seq ?? (state.mistakes.at(-1)?.seq ?? 0) + 1;
      state.mistakes = upserted(state.mistakes, { ...mistake, seq }, (row) => row.seq === seq);
    },
    async remove(localId) {
      state.mistakes = state.mistakes.filter((row) => row.localId !== localId);
    },
  };
}
