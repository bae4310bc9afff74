import { describe, expect, test } from 'vitest';

import { recordsOfPerson } from '@/lib/domain/people/links';

import { storedPatient } from '../support/patients';
import { ids, saveAll, STORES } from './support';

describe.each(STORES)('the %s store', (_, open) => {
  test('gives the links on both sides of a record, also through one that is deleted', async () => {
    const store = await open();
    const first = storedPatient();
    const middle = storedPatient({}, { personId: first.localId });
    const last = storedPatient({}, { personId: middle.localId, siteId: 'site-2', createdBy: 'user-b' });
    const visits = await saveAll(store, [first, middle, last]);
    await store.write(async ({ patients, links }) => {
      expect(await links.keepIfNeeded(last.localId, middle.localId)).toBe(false);
      expect(await links.keepIfNeeded(middle.localId, first.localId)).toBe(true);
      await patients.remove(middle.localId);
      for (const { localId } of visits) {
        expect(recordsOfPerson(first.localId, await links.around([localId])).sort()).toEqual(ids(visits).sort());
      }
      expect([...(await links.ofDeleted(ids(visits)))]).toEqual([[middle.localId, first.localId]]);
      expect(await links.lastSighting(ids(visits))).toEqual({ createdAt: last.createdAt, siteId: 'site-2' });
      expect(await links.lastSubmitted(ids(visits))).toBe(last.localId);
      expect(await links.lastSighting([middle.localId])).toBeNull();
    });
  });
});
