import { beforeEach, describe, expect, test } from 'vitest';

import { DRAFT_STATE } from '@/lib/domain/queue/uploadState';

import { formText } from '../support/device';
import { AT, storedPatient } from '../support/patients';
import { A, B, ids, page, saveAll, STORES, SUPERVISOR } from './support';

describe.each(STORES)('the %s store', (_, open) => {
  let store;
  const save = (...records) => saveAll(store, records);
  const get = (viewer, { localId }) => store.read(({ patients }) => patients.get(viewer, localId));
  const event = ({ localId }, toStatus) => ({
    id: toStatus,
    patientLocalId: localId,
    fromStatus: null,
    toStatus,
    at: AT,
    userId: 'user-a',
    message: null,
  });

  beforeEach(async () => {
    store = await open();
  });

  test('gives back every field as saved', async () => {
    const text = {
      birthDay: '1',
      birthMonth: '3',
      birthYear: '1988',
      phone: '0700000001',
      idDocNumber: '007',
      weightKg: '3.45',
      heightCm: '50',
      notes: "a\n'; --",
    };
    const upload = {
      ...DRAFT_STATE,
      status: 'failed',
      attemptCount: 2,
      lastError: { code: 'rejected', detail: 'x' },
      retryAt: 2e12,
      graceEndsAt: null,
      everClaimed: true,
    };
    const records = await save(
      storedPatient(text, { upload }),
      storedPatient({ estimatedAgeYears: '' }, { draftText: formText({ pulseBpm: '7x' }) }),
    );
    for (const record of records) expect(await get(A, record)).toEqual(record);
  });

  test('shows a registrar their own records, and a supervisor all', async () => {
    const [ofA, ofB] = await save(storedPatient(), storedPatient({}, { createdBy: 'user-b' }));
    await store.write(({ patients }) => patients.addEvents([event(ofA, 'pending')]));
    expect(ids(await page(store, B, { search: 'amina' }))).toEqual([ofB.localId]);
    expect(ids(await page(store, SUPERVISOR))).toEqual([ofB.localId, ofA.localId]);
    expect(await get(B, ofA)).toBeNull();
    expect(await store.read(({ patients }) => patients.history(B, ofA.localId))).toEqual([]);
    expect(await store.read(({ patients }) => patients.history(SUPERVISOR, ofA.localId))).toHaveLength(1);
  });

  test('pages by key, so that a new record neither repeats a row nor skips one', async () => {
    const records = await save(...Array.from({ length: 5 }, () => storedPatient()));
    const first = await page(store, A, { limit: 3 });
    await save(storedPatient(), { ...records[0], updatedAt: '2030-01-01T00:00:00.000Z' });
    const second = await page(store, A, { limit: 3, before: first.at(-1).seq });
    expect(ids([...first, ...second])).toEqual(ids(records).reverse());
  });

  test('keeps nothing of a write that fails', async () => {
    const kept = storedPatient();
    const failing = store.write(async ({ patients, withdrawals }) => {
      await patients.save(storedPatient());
      await withdrawals.add('id');
      throw new Error('Stop');
    });
    const outcomes = await Promise.allSettled([failing, save(kept)]);
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(ids(await page(store, A))).toEqual([kept.localId]);
    expect(await store.read(({ withdrawals }) => withdrawals.all())).toEqual([]);
  });

  test('removes a record with its events and its count', async () => {
    const [record] = await save(storedPatient());
    await store.write(({ patients }) => patients.addEvents([event(record, 'draft'), event(record, 'pending')]));
    expect((await store.read(({ patients }) => patients.history(A, record.localId))).map(({ id }) => id)).toEqual([
      'draft',
      'pending',
    ]);
    await store.write(({ patients }) => patients.remove(record.localId));
    expect(await page(store, A, { search: 'amina' })).toEqual([]);
    expect((await store.read(({ queue }) => queue.counts())).pending).toBe(0);
    await save(record);
    expect(await store.read(({ patients }) => patients.history(A, record.localId))).toEqual([]);
  });

  test('keeps unsaved forms by user and record', async () => {
    const row = (userId, localId, json = '{}') => ({
      userId,
      localId,
      siteId: 's',
      personId: null,
      origins: null,
      takenAt: AT,
      editedVersion: AT,
      holdsUpload: true,
      json,
      typedAt: AT,
    });
    await store.write(async ({ unsaved }) => {
      for (const next of [row('a', '1'), row('a', '2'), row('b', '1'), row('a', '1', 'newer')]) await unsaved.put(next);
      expect(await unsaved.ofUser('a')).toEqual([row('a', '2'), row('a', '1', 'newer')]);
      await unsaved.endHoldsOfOthers('b');
      expect(await unsaved.heldIds()).toEqual(['1']);
      await unsaved.remove('2', 'b');
      await unsaved.remove('1', null);
      expect([...(await unsaved.ofUser('a')), ...(await unsaved.ofUser('b'))]).toEqual([
        { ...row('a', '2'), holdsUpload: false },
      ]);
    });
  });
});
