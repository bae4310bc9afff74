import { matchKeysOf } from '@/lib/domain/duplicates';
import type { Patient } from '@/lib/domain/patient';
import { searchTextOf, type SearchTerm } from '@/lib/domain/search';
import type { MatchingRepository } from '@/lib/storage/repository/matching';

import type { MemoryState } from './state';

export function matchesTerm({ details, localId }: Patient, { needles, idPrefix }: SearchTerm): boolean {
  const text = searchTextOf(details);
  return needles.some((needle) => text.includes(needle)) || (idPrefix !== null && localId.startsWith(idPrefix));
}

export function memoryMatching(state: MemoryState): MatchingRepository {
  return {
    // This store derives its keys as it reads.
    rebuild: async () => undefined,

    candidates: async (siteId, { sexCode, bornOn, nameKeys, bornBetween: [from, to], idKey }) =>
      state.rows
        .filter(({ patient }) => patient.siteId === siteId)
        .map(({ patient }) => ({ localId: patient.localId, ...matchKeysOf(patient.details, patient.birth) }))
        .filter((keys) => {
          const born = keys.birth?.bornOn ?? '';
          const sameName = nameKeys.includes(keys.nameKey) && born >= from && born <= to;
          return (keys.sexCode === sexCode && (bornOn.includes(born) || sameName)) || (idKey && keys.idKey === idKey);
        }),
  };
}
