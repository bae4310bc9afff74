import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import { expect } from 'vitest';

import { anyText } from '../support/arbitraries';
import { createMemoryStore } from '../support/memory/memoryStore';
import { storedPatient } from '../support/patients';
import { seededRandom } from '../support/random';
import { openNodeStore } from '../support/sqlite';
import { A, B, near, page, saveAll, SUPERVISOR } from './support';

/** Fills, edits and thins out both stores, then searches each for rare and very common text alike. */
export async function expectIndexToAgreeWithScan(size: number, searches: number) {
  const letters = fc.stringOf(fc.constantFrom(...'aabé李𠮷'), { minLength: 1, maxLength: 5 });
  const digits = (minLength) => fc.stringOf(fc.constantFrom(...'0127'), { minLength, maxLength: 11 });
  const people = fc.sample(fc.record({ givenName: letters, familyName: letters, phone: digits(7) }), { numRuns: size });
  const { uuid, pick } = seededRandom(1);
  const records = people.map((text) => storedPatient(text, { localId: uuid(), createdBy: pick([A, A, B]).userId }));
  const stores = [await openNodeStore(), createMemoryStore()];
  for (const store of stores) {
    await saveAll(store, records);
    await saveAll(
      store,
      records.slice(0, size / 5).map((record, at) => ({ ...record, details: records[at + 1].details })),
    );
    for (const { localId } of records.slice(size / 6, size / 3))
      await store.write(({ patients }) => patients.remove(localId));
  }
  const idStarts = fc
    .tuple(fc.constantFrom(...records), fc.nat(14))
    .map(([{ localId }, length]) => localId.slice(0, length));
  const words = fc.array(fc.oneof(letters, digits(1), idStarts, anyText), { maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(words, fc.option(fc.nat(size)), fc.constantFrom(A, SUPERVISOR), async (query, before, viewer) => {
      // Vitest ends a worker whose event loop stands still for long.
      await setImmediate();
      const search = query.join(' ');
      const [indexed, scanned] = await Promise.all(
        stores.map(async (store) => [
          await page(store, viewer, { search, before }),
          await near(store, viewer, { search }),
        ]),
      );
      expect(indexed).toEqual(scanned);
    }),
    { numRuns: searches },
  );
}
