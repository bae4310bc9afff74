import { ownerShownTo, type Viewer } from '@/lib/domain/accounts/session';
import { identityOf, spellingsIn } from '@/lib/domain/matching/identity';
import { summaryOf, type Patient } from '@/lib/domain/people/patient';
import type { Status } from '@/lib/domain/queue/uploadState';
import { respell, variantsOf, variantsSought, type Respelling } from '@/lib/domain/search/nearSearch';
import { parseSearch, type SearchTerm } from '@/lib/domain/search/search';
import type { PatientRepository } from '@/lib/storage/repository/patients';

import { hasTerm } from './matching';
import { upserted, type MemoryState } from './state';

export function memoryPatients(state: MemoryState): PatientRepository {
  const visibleTo = (viewer: Viewer): MemoryState['rows'] =>
    state.rows.filter(({ patient }) => [null, patient.createdBy].includes(ownerShownTo(viewer)));
  const find = (viewer: Viewer, localId: string): Patient | null =>
    visibleTo(viewer).find(({ patient }) => patient.localId === localId)?.patient ?? null;
  const found = (viewer: Viewer, terms: SearchTerm[], status: Status | null, words: Respelling = []) =>
    visibleTo(viewer)
      .filter(({ patient }) => [null, patient.upload.status].includes(status))
      .filter(({ patient }) => terms.every((term) => hasTerm(patient, term)))
      .filter(({ patient }) => words.every((word) => !word || spellingsIn(identityOf(patient).nameKey).includes(word)))
      .reverse()
      .map(({ seq, patient }) => ({ ...summaryOf(patient), seq }));

  return {
    get: async (viewer, localId) => find(viewer, localId),

    page: async (viewer, { terms, status, before, limit, localIds }) =>
      found(viewer, terms, status)
        .filter(({ seq, localId }) => seq < (before ?? Infinity) && (localIds?.includes(localId) ?? true))
        .slice(0, limit),

    async near(viewer, { search, status, limit }) {
      const terms = parseSearch(search);
      const known = new Set(state.rows.flatMap(({ patient }) => spellingsIn(identityOf(patient).nameKey)));
      const variants = new Set(variantsSought(terms));
      const spellings = [...known].filter((word) => variantsOf(word).some((variant) => variants.has(variant)));
      const seen = new Set(found(viewer, terms, status).map(({ seq }) => seq));
      return respell(terms, spellings)
        .flatMap((words) =>
          found(
            viewer,
            terms.filter((_, at) => words[at] === null),
            status,
            words,
          ),
        )
        .filter(({ seq }) => !seen.has(seq) && seen.add(seq))
        .slice(0, limit);
    },

    history: async (viewer, localId) =>
      find(viewer, localId) ? state.events.filter((event) => event.patientLocalId === localId) : [],

    async save(patient) {
      const seq = state.rows.find((row) => row.patient.localId === patient.localId)?.seq ?? (state.lastSeq += 1);
      state.rows = upserted(state.rows, { seq, patient }, (row) => row.seq === seq);
    },

    async changeOwner(from, to) {
      state.rows = state.rows.map((row) =>
        row.patient.createdBy === from ? { ...row, patient: { ...row.patient, createdBy: to } } : row,
      );
    },

    async addEvents(events) {
      state.events = [...state.events, ...events];
    },

    async remove(localId) {
      state.rows = state.rows.filter(({ patient }) => patient.localId !== localId);
      state.mistakes = state.mistakes.filter((mistake) => mistake.patientLocalId !== localId);
      state.events = state.events.filter((event) => event.patientLocalId !== localId);
    },
  };
}
