import { beforeEach, describe, expect, test } from 'vitest';

import { DRAFT_STATE } from '@/lib/domain/queue/uploadState';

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
        queue.waiting({
          afterSeq: 0,
          excluding: [held.localId],
          backingOff: null,
          takesInGrace: false,
          dropped: [],
          limit: 20,
          ...query,
        }),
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
      inGrace: 0,
    });
  });

  test('tells what delays the queue', async () => {
    const [inGrace, pastGrace, visit, refused] = await save(
      inState({ status: 'pending', graceEndsAt: 150 }),
      inState({ status: 'pending', graceEndsAt: 100 }),
      { ...inState({ status: 'pending' }), personId: 'a person', updatedAt: '2027-01-01T00:00:00.000Z' },
      { ...inState({ status: 'failed', retryAt: 300, lastError: { code: 'rejected' } }), updatedAt: '2010' },
      inState({ status: 'failed', retryAt: 250, lastError: { code: 'timeout' } }),
    );
    await store.read(async ({ queue }) => {
      const query = { afterSeq: 0, excluding: [], backingOff: { from: 0, to: 999 }, limit: 20 };
      expect(ids(await queue.waiting({ ...query, takesInGrace: false, dropped: [] }))).toEqual([visit.localId]);
      expect(ids(await queue.waiting({ ...query, takesInGrace: true, dropped: ['personId'] }))).toEqual(
        ids([inGrace, pastGrace]),
      );
      expect(await queue.countWaiting({ ...query, takesInGrace: true, dropped: ['pulseBpm'] })).toBe(3);
      expect(await queue.countWaiting({ ...query, takesInGrace: true, dropped: ['temperatureC'] })).toBe(0);
      expect(ids(await queue.pastGrace({ from: 100, to: 150 }))).toEqual([pastGrace.localId]);
      expect(ids(await queue.refused())).toEqual([refused.localId]);
      expect(await queue.refusedByAuthor()).toEqual([{ createdBy: refused.createdBy, total: 1 }]);
      expect(await queue.delays(['personId'], '2026')).toEqual({
        awaitingUpgrade: 1,
        nextRetryAt: 250,
        waitingSince: visit.updatedAt,
      });
    });
  });

  test('keeps receipts, and says what each registry is owed', async () => {
    const [kept, lost, old] = await save(...[1, 2, 3].map(() => inState({ status: 'uploaded' })));
    await store.write(async ({ receipts, withdrawals }) => {
      const owed = async (backingOff = null) =>
        ids(
          (await receipts.owed('live', { afterSeq: 0, backingOff, dropped: [], limit: 20 })).map((row) => row.patient),
        );
      await receipts.keep([kept.localId], { registryId: 'live', number: 1 });
      await receipts.keep([lost.localId, 'withdrawn'], { registryId: 'live', number: 2 });
      await receipts.keep([old.localId], { registryId: null, number: null });
      expect([await receipts.last('live'), await receipts.last('pilot')]).toEqual([2, 0]);

      await receipts.voidAfter('live', 1);
      expect([await owed(), await withdrawals.all(), await receipts.last('live')]).toEqual([
        [lost.localId],
        ['withdrawn'],
        1,
      ]);
      await receipts.noteFailed({ localId: lost.localId, attemptCount: 0, retryAt: 50, refused: true });
      expect(await owed({ from: 0, to: 100 })).toEqual([]);

      expect(await receipts.unplacedAuthors(20)).toEqual([old.createdBy]);
      await receipts.place([old.createdBy], 'pilot');
      expect(await receipts.counts('live')).toEqual({ owed: 1, refused: 1, elsewhere: 1 });
      await receipts.forgetRefusals();
      expect([await owed({ from: 0, to: 100 }), (await receipts.counts('live')).refused]).toEqual([[lost.localId], 0]);
      await receipts.oweAll('live');
      expect(await owed({ from: 0, to: 100 })).toEqual(ids([kept, lost, old]));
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
      await values.set('clockReading', { serverTime: 1, deviceTime: 2 });
      expect(await values.get('clockReading')).toEqual({ serverTime: 1, deviceTime: 2 });
      await values.set('clockReading', null);
      expect(await values.get('clockReading')).toBeNull();
    });
  });
});
