import { beforeEach, describe, expect, test } from 'vitest';

import { DRAFT_STATE } from '@/lib/domain/uploadState';

import { AT } from '../support/patients';
import { A, ids, inState, page, saveAll, STORES } from './support';

describe.each(STORES)('the %s store', (_, open) => {
  let store;
  const save = (...records) => saveAll(store, records);

  beforeEach(async () => {
    store = await open();
  });

  test('lists what waits, oldest first, and counts by status', async () => {
    const [, due, backingOff, farAhead, stalled, held, pending, uploading] = await save(
      inState({ status: 'draft' }),
      inState({ status: 'failed', retryAt: 100 }),
      inState({ status: 'failed', retryAt: 200 }),
      inState({ status: 'failed', retryAt: 201 }),
      inState({ status: 'failed' }),
      inState({ status: 'pending' }),
      inState({ status: 'pending' }),
      inState({ status: 'uploading' }),
    );
    const waiting = (query) =>
      store.read(({ queue }) =>
        queue.waiting({ afterSeq: 0, excluding: [held.localId], backingOff: null, limit: 20, ...query }),
      );
    expect(ids(await waiting({ backingOff: { from: 100, to: 200 } }))).toEqual(ids([due, farAhead, pending]));
    const [oldest] = await waiting({ limit: 1 });
    expect(ids(await waiting({ afterSeq: oldest.seq, limit: 3 }))).toEqual(ids([backingOff, farAhead, stalled]));
    expect(ids(await store.read(({ queue }) => queue.uploading()))).toEqual([uploading.localId]);
    expect(ids(await page(store, A, { status: 'pending' }))).toEqual(ids([pending, held]));

    const entry = {
      localId: due.localId,
      upload: {
        ...DRAFT_STATE,
        status: 'uploaded',
        serverId: '007',
        everClaimed: true,
        lastError: { code: 'rejected', detail: '"é"' },
      },
    };
    await store.write(({ queue }) => queue.update([entry]));
    expect(await store.read(({ queue }) => queue.entries([due.localId, 'unknown']))).toEqual([entry]);
    expect(await store.read(({ queue }) => queue.counts())).toEqual({
      draft: 1,
      pending: 2,
      uploading: 1,
      failed: 3,
      uploaded: 1,
      stalled: 1,
    });
  });

  test('bounds the log, and keeps withdrawals and values', async () => {
    await store.write(async ({ log, withdrawals, values }) => {
      for (let count = 1; count <= 105; count += 1) await log.add({ at: AT, code: 'uploaded', shortIds: [`${count}`] });
      const entries = await log.latest(999);
      expect([entries.length, entries[0].shortIds, entries.at(-1).shortIds]).toEqual([100, ['105'], ['6']]);
      for (const id of ['b', 'a', 'b', 'c']) await withdrawals.add(id);
      await withdrawals.remove(['c']);
      expect(await withdrawals.all()).toEqual(['b', 'a']);
      await values.set('clockReading', { serverTime: 1, phoneTime: 2 });
      expect(await values.get('clockReading')).toEqual({ serverTime: 1, phoneTime: 2 });
      await values.set('clockReading', null);
      expect(await values.get('clockReading')).toBeNull();
    });
  });
});
