import { describe, expect, test } from 'vitest';

import { DUE_AT_ONCE } from '@/lib/domain/queue/mistake';

import { AT } from '../support/patients';
import { ids, inState, saveAll, STORES } from './support';

describe.each(STORES)('reported mistakes in %s', (_name, open) => {
  async function filled() {
    const store = await open();
    const [{ localId: patientLocalId }] = await saveAll(store, [inState({ status: 'uploaded' })]);
    const words = { patientLocalId, createdBy: 'user-a', updatedAt: AT, text: 'Wrong', typing: null };
    const pending = { ...words, ...DUE_AT_ONCE, everClaimed: true };
    await store.write(async ({ mistakes }) => {
      for (const localId of ['c', 'b', 'a']) await mistakes.put({ ...pending, localId });
      await mistakes.put({ ...pending, localId: 'c', status: 'uploaded', registryId: 'r', receipt: 5 });
      await mistakes.put({ ...pending, localId: 'b', status: 'uploaded', registryId: 'r', receipt: 3 });
    });
    return { store, patientLocalId, unsent: async () => ids(await store.read(({ mistakes }) => mistakes.unsent())) };
  }

  test('keep their order, and go with their record', async () => {
    const { store, patientLocalId, unsent } = await filled();
    expect(ids(await store.read(({ mistakes }) => mistakes.ofRecord(patientLocalId)))).toEqual(['c', 'b', 'a']);
    await store.write(({ mistakes }) => mistakes.remove('a'));
    expect(await unsent()).toEqual([]);
    await store.write(({ patients }) => patients.remove(patientLocalId));
    expect(await store.read(({ mistakes }) => mistakes.get('b'))).toBeNull();
  });

  test('are queued again when their receipts are void', async () => {
    const { store, unsent } = await filled();
    expect(await store.read(({ receipts }) => receipts.last('r'))).toBe(5);
    await store.write(({ receipts }) => receipts.voidAfter('r', 3));
    expect(await unsent()).toEqual(['c', 'a']);
    await store.write(({ receipts }) => receipts.oweAll('another'));
    expect(await unsent()).toEqual(['c', 'b', 'a']);
  });
});
