import { matchKeysOf } from '@/lib/domain/duplicates';
import { summaryOf, type Patient } from '@/lib/domain/patient';
import { searchTextOf, type SearchTerm } from '@/lib/domain/search';
import { ownerShownTo, type Viewer } from '@/lib/domain/session';

import { NO_COUNTS, type PatientRepository, type QueueEntry, type QueueRepository } from '../repository';
import { upserted, type MemoryState } from './state';

export function matchesTerm({ details, localId }: Patient, { needles, idPrefix }: SearchTerm): boolean {
  const text = searchTextOf(details);
  return needles.some((needle) => text.includes(needle)) || (idPrefix !== null && localId.startsWith(idPrefix));
}

export function memoryPatients(state: MemoryState): PatientRepository {
  const visibleTo = (viewer: Viewer): MemoryState['rows'] =>
    state.rows.filter(({ patient }) => [null, patient.createdBy].includes(ownerShownTo(viewer)));
  const find = (viewer: Viewer, localId: string): Patient | null =>
    visibleTo(viewer).find(({ patient }) => patient.localId === localId)?.patient ?? null;

  return {
    get: async (viewer, localId) => find(viewer, localId),

    page: async (viewer, { terms, status, before, limit }) =>
      visibleTo(viewer)
        .filter(({ seq, patient }) => seq < (before ?? Infinity) && [null, patient.upload.status].includes(status))
        .filter(({ patient }) => terms.every((term) => matchesTerm(patient, term)))
        .reverse()
        .slice(0, limit)
        .map(({ seq, patient }) => ({ ...summaryOf(patient), seq })),

    history: async (viewer, localId) =>
      find(viewer, localId) ? state.events.filter((event) => event.patientLocalId === localId) : [],

    candidates: async (siteId, { sexCode, bornOn, nameKeys, bornBetween: [from, to], idKey }) =>
      state.rows
        .filter(({ patient }) => patient.siteId === siteId)
        .map(({ patient }) => ({ localId: patient.localId, ...matchKeysOf(patient.details, patient.birth) }))
        .filter((keys) => {
          const born = keys.birth?.bornOn ?? '';
          const sameName = nameKeys.includes(keys.nameKey) && born >= from && born <= to;
          return (keys.sexCode === sexCode && (bornOn.includes(born) || sameName)) || (idKey && keys.idKey === idKey);
        }),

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

export function memoryQueue(state: MemoryState): QueueRepository {
  const entries = (): QueueEntry[] => state.rows.map(({ patient: { localId, upload } }) => ({ localId, upload }));

  return {
    waiting: async ({ afterSeq, excluding, backingOff, limit }) =>
      state.rows
        .map(({ seq, patient }) => ({ ...patient, seq }))
        .filter(({ seq, localId }) => seq > afterSeq && !excluding.includes(localId))
        .filter(({ upload: { status, retryAt } }) => {
          const due = !backingOff || (retryAt !== null && (retryAt <= backingOff.from || retryAt > backingOff.to));
          return status === 'pending' || (status === 'failed' && due);
        })
        .slice(0, limit),

    uploading: async () => entries().filter(({ upload }) => upload.status === 'uploading'),

    entries: async (localIds) => entries().filter(({ localId }) => localIds.includes(localId)),

    async update(changed) {
      state.rows = state.rows.map(({ seq, patient }) => {
        const upload = changed.find(({ localId }) => localId === patient.localId)?.upload ?? patient.upload;
        return { seq, patient: { ...patient, upload } };
      });
    },

    async counts() {
      const counts = { ...NO_COUNTS };
      for (const { upload } of entries()) {
        counts[upload.status] += 1;
        if (upload.status === 'failed' && upload.retryAt === null) counts.stalled += 1;
      }
      return counts;
    },
  };
}
