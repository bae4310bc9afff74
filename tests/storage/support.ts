import { DRAFT_STATE } from '@/lib/domain/queue/uploadState';
import { parseSearch } from '@/lib/domain/search/search';

import { createMemoryStore } from '../support/memory/memoryStore';
import { storedPatient } from '../support/patients';
import { openNodeStore } from '../support/sqlite';

export const A = { userId: 'user-a', role: 'registrar' };
export const B = { userId: 'user-b', role: 'registrar' };
export const SUPERVISOR = { userId: 'user-s', role: 'supervisor' };

export const inState = (upload) => storedPatient({}, { upload: { ...DRAFT_STATE, ...upload } });
export const ids = (rows) => rows.map(({ localId }) => localId);
export const page = (store, viewer, { search = '', ...query } = {}) =>
  store.read(({ patients }) =>
    patients.page(viewer, { terms: parseSearch(search), status: null, before: null, limit: 50, ...query }),
  );
export const near = (store, viewer, query) =>
  store.read(({ patients }) => patients.near(viewer, { status: null, limit: 20, ...query }));
export const saveAll = (store, records) =>
  store.write(async ({ patients }) => {
    for (const record of records) await patients.save(record);
    return records;
  });

export const STORES = [
  ['SQLite', openNodeStore],
  ['memory', createMemoryStore],
];
