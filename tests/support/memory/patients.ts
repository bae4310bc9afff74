import { summaryOf, type Patient } from '@/lib/domain/patient';
import { ownerShownTo, type Viewer } from '@/lib/domain/session';
import type { PatientRepository } from '@/lib/storage/repository/patients';

import { matchesTerm } from './matching';
import { upserted, type MemoryState } from './state';

export function memoryPatients(state: MemoryState): PatientRepository {
  const visibleTo = (viewer: Viewer): MemoryState['rows'] =>
    state.rows.filter(({ patient }) => [null, patient.createdBy].includes(ownerShownTo(viewer)));
  const find = (viewer: Viewer, localId: string): Patient | null =>
    visibleTo(viewer).find(({ patient }) => patient.localId === localId)?.patient ?? null;

  return {
    get: async (viewer, localId) => find(viewer, localId),

    page: async (viewer, { terms, status, before, limit, localIds }) =>
      visibleTo(viewer)
        .filter(({ seq, patient }) => seq < (before ?? Infinity) && [null, patient.upload.status].includes(status))
        .filter(({ patient }) => terms.every((term) => matchesTerm(patient, term)))
        .filter(({ patient }) => localIds?.includes(patient.localId) ?? true)
        .reverse()
        .slice(0, limit)
        .map(({ seq, patient }) => ({ ...summaryOf(patient), seq })),

    near: async () => [],

    history: async (viewer, localId) =>
      find(viewer, localId) ? state.events.filter((event) => event.patientLocalId === localId) : [],

    async save(patient) {
      const seq = state.rows.find((row) => row.patient.localId === patient.localId)?.seq ?? (state.lastSeq += 1);
      state.rows = upserted(state.rows, { seq, patient }, (row) => row.seq === seq);
    },

    async addEvents(events) {
      state.events = [...state.events, ...events];
    },

    async remove(localId) {
      state.rows = state.rows.filter(({ patient }) => patient.localId !== localId);
      state.events = state.events.filter((event) => event.patientLocalId !== localId);
    },
  };
}
