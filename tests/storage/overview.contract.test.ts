import { describe, expect, test } from 'vitest';

import { AT, storedPatient } from '../support/patients';
import { A, B, ids, inState, saveAll, STORES, SUPERVISOR } from './support';

describe.each(STORES)('the %s store', (_, open) => {
  test('counts the viewer’s records by status, through saves, uploads and deletions', async () => {
    const store = await open();
    const [draft, sent, deleted] = await saveAll(store, [
      inState({}),
      storedPatient(),
      storedPatient(),
      storedPatient({}, { createdBy: B.userId }),
    ]);
    await store.write(async ({ patients, queue }) => {
      await patients.save(draft);
      await queue.update([{ localId: sent.localId, upload: { ...sent.upload, status: 'uploaded' } }]);
      await patients.remove(deleted.localId);
    });
    const counts = (viewer) => store.read(({ overview }) => overview.counts(viewer));
    expect(await counts(A)).toEqual({ draft: 1, pending: 0, uploading: 0, failed: 0, uploaded: 1 });
    expect(await counts(SUPERVISOR)).toMatchObject({ draft: 1, pending: 1, uploaded: 1 });
  });

  test('gives the viewer’s records by when their vitals were taken, and by their IDs', async () => {
    const store = await open();
    const to = '2027-01-07T00:00:00.000Z';
    const first = storedPatient({}, { createdAt: '2027-01-05T12:00:00.000Z' });
    const visit = (changes) => storedPatient({}, { personId: first.localId, ...changes });
    const [, draft, later] = await saveAll(store, [
      first,
      inState({}),
      visit({ vitals: { ...first.vitals, takenAt: to } }),
      visit({ createdBy: B.userId }),
    ]);
    await store.read(async ({ overview }) => {
      expect(ids(await overview.measuredIn(A, { from: AT, to }))).toEqual(ids([first, draft]));
      expect(await overview.countSubmittedIn(A, { from: AT, to })).toBe(1);
      expect(await overview.countSubmittedIn(SUPERVISOR, { from: AT, to })).toBe(2);
      expect(ids(await overview.among(A, ids([later, first])))).toEqual(ids([first, later]));
    });
  });
});
