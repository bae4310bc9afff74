import {
  decisiveKeysOf,
  identityOf,
  matchKeysOf,
  NEAREST_PER_DECISIVE_KEY,
  NEAREST_PER_KEY,
  traitsOf,
} from '@/lib/domain/matching/identity';
import type { Patient } from '@/lib/domain/people/patient';
import { matchesTerm, searchKeysOf, type SearchKeys, type SearchTerm } from '@/lib/domain/search/search';
import type { MatchingRepository } from '@/lib/storage/repository/matching';

import type { MemoryState } from './state';

const searchKeys = new WeakMap<Patient, SearchKeys>();

export function hasTerm(patient: Patient, term: SearchTerm): boolean {
  const keys = searchKeys.get(patient) ?? searchKeysOf(identityOf(patient).nameKey, patient);
  searchKeys.set(patient, keys);
  return matchesTerm(patient.localId, keys, term);
}

export function memoryMatching(state: MemoryState): MatchingRepository {
  const records = (): Patient[] => state.rows.map(({ patient }) => patient);
  const bornOn = ({ birth }: Pick<Patient, 'birth'>): string => birth?.bornOn ?? '';

  return {
    async candidates(identity) {
      const all = records().map((patient) => ({
        ...identityOf(patient),
        localId: patient.localId,
        siteId: patient.siteId,
      }));
      const byBirth = all.toSorted((a, b) => bornOn(a).localeCompare(bornOn(b)));
      const keys = byBirth.map(matchKeysOf);
      const nearest = matchKeysOf(identity).flatMap((key) => {
        const sharing = byBirth.filter((_, at) => keys[at]?.includes(key));
        const later = sharing.filter((other) => bornOn(other) <= bornOn(identity)).length;
        const most = decisiveKeysOf(identity).includes(key) ? NEAREST_PER_DECISIVE_KEY : NEAREST_PER_KEY;
        return sharing.slice(Math.max(0, later - most), later + most);
      });
      return all.filter((other) => nearest.includes(other)).reverse();
    },

    async census(traits) {
      const held = records().flatMap((patient) => (patient.personId === null ? traitsOf(identityOf(patient)) : []));
      const counts = traits.map((trait) => [trait, held.filter((other) => other === trait).length] as const);
      return new Map(counts.filter(([, people]) => people > 0));
    },
  };
}
