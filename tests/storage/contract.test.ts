import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { parseSearch } from '@/lib/domain/search';
import { DRAFT_STATE } from '@/lib/domain/uploadState';
import { findDuplicates } from '@/lib/registration/findDuplicates';
import { createMemoryStore } from '@/lib/storage/memory/memoryStore';

import { anyText, SEEDED } from '../support/arbitraries';
import { AT, storedPatient, TODAY } from '../support/patients';
import { formText } from '../support/phone';
import { seededRandom } from '../support/random';
import { openNodeStore } from '../support/sqlite';

const A = { userId: 'user-a', role: 'registrar' };
const B = { userId: 'user-b', role: 'registrar' };
const SUPERVISOR = { userId: 'user-s', role: 'supervisor' };

const inState = (upload) => storedPatient({}, { upload: { ...DRAFT_STATE, ...upload } });
const ids = (rows) => rows.map(({ localId }) => localId);
const page = (store, viewer, { search = '', ...query } = {}) =>
  store.read(({ patients }) =>
    patients.page(viewer, { terms: parseSearch(search), status: null, before: null, limit: 50, ...query }),
  );
const saveAll = (store, records) =>
  store.write(async ({ patients }) => {
    for (const record of records) await patients.save(record);
    return records;
  });

describe.each([
  ['SQLite', openNodeStore],
  ['memory', createMemoryStore],
])('the %s store', (_, open) => {
  let store;
  const save = (...records) => saveAll(store, records);
  const get = (viewer, { localId }) => store.read(({ patients }) => patients.get(viewer, localId));
  const event = ({ localId }, toStatus) => ({
    id: toStatus,
    patientLocalId: localId,
    fromStatus: null,
    toStatus,
    at: AT,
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

  test('keeps nothing of a write that fails, and announces only writes that commit', async () => {
    const announced = vi.fn();
    store.changes.subscribe(announced);
    const kept = storedPatient();
    const failing = store.write(async ({ patients, withdrawals }) => {
      await patients.save(storedPatient());
      await withdrawals.add('id');
      throw new Error('Stop');
    });
    const outcomes = await Promise.allSettled([failing, save(kept)]);
    await store.write(({ values }) => values.set('deviceId', 'quiet'), { quiet: true });
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(ids(await page(store, A))).toEqual([kept.localId]);
    expect(await store.read(({ withdrawals }) => withdrawals.all())).toEqual([]);
    expect(announced).toHaveBeenCalledTimes(1);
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

  test('merges master data, and offers only active items, in order', async () => {
    const item = (code, label, sortOrder, active = true) => ({
      id: code,
      listType: 'village',
      code,
      label,
      sortOrder,
      active,
      updatedAt: AT,
    });
    const site = { id: 's', code: '01', name: 'Site', region: '', active: false, updatedAt: AT };
    await store.write(({ master }) =>
      master.merge(
        [site],
        [item('01', 'Zèbre', 1), item('02', 'Birch', 2), item('03', 'Ash', 2), item('04', 'Elm', 0)],
      ),
    );
    await store.write(({ master }) => master.merge([], [item('04', 'Elm', 0, false)]));
    const codes = async (words, limit) =>
      (await store.read(({ master }) => master.options('village', words, limit))).map(({ code }) => code);
    expect(await codes([], 9)).toEqual(['01', '03', '02']);
    expect(await codes([], 1)).toEqual(['01']);
    expect(await codes(['zebre'], 9)).toEqual(['01']);
    expect(await store.read(({ master }) => master.item('village', '04'))).toEqual(item('04', 'Elm', 0, false));
    expect(await store.read(({ master }) => master.item('payer', '04'))).toBeNull();
    expect(await store.read(({ master }) => master.sites())).toEqual([site]);
  });

  test('keeps unsaved forms by user and record', async () => {
    const row = (userId, localId, json = '{}') => ({
      userId,
      localId,
      siteId: 's',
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

  describe('search', () => {
    const found = async (text, search) => {
      await save(storedPatient(text, { localId: '3f2a9c1b-77aa-4000-8000-000000000000' }));
      return (await page(store, A, { search })).length === 1;
    };

    test.each([
      [{ familyName: "Ng'etich" }, 'Ng’etich'],
      [{ familyName: 'Ng’etich' }, "ng'etich"],
      [{ familyName: 'Ng’etich' }, 'ngetich'],
      [{ givenName: 'Ọláyẹ́mí' }, 'OLAYEMI'],
      [{ givenName: 'Jose' }, 'José'],
      [{ givenName: 'Işık', familyName: 'Søren' }, 'ISIK soren'],
      [{ givenName: 'Οδυσσέας' }, 'ΟΔΥΣ'],
      [{ givenName: 'مُحَمَّد', familyName: 'علي' }, 'محمد علی'],
      [{ givenName: 'सुनीता' }, 'नीता'],
      [{ givenName: '明', familyName: '李' }, '李明'],
      [{ givenName: 'Anne-Marie' }, 'anne marie'],
      [{ givenName: 'Anne Marie' }, 'anne-marie'],
      [{}, '  testperson,   amina '],
      [{}, 'min'],
      [{}, 'n'],
      [{ phone: '+977 971-0000000' }, '971 0000000'],
      [{ phone: '+977 971-0000000' }, '0971-0000000'],
      [{ phone: '+977 971-0000000' }, '00977 9710000000'],
      [{ phone: '0700 123456' }, '+256 700 123456'],
      [{ phone: '700123456' }, '+256700123456'],
      [{ phone: '8 (900) 123-45-67' }, '+7 900 123 45 67'],
      [{ phone: '+993 66 123456' }, '8 66 123456'],
      [{ phone: '0700 123456' }, '٠٧٠٠١٢'],
      [{ phone: '0700 123456' }, 'amina 123 456'],
      [{}, '3F2A'],
      [{}, '3f2a9c1b'],
      [{}, '3f2a9c1b-77aa-4000-8000-000000000000'],
    ])('%j is found by "%s"', async (text, search) => {
      expect(await found(text, search)).toBe(true);
    });

    test.each([
      [{ givenName: 'सुनीता' }, 'सनत'],
      [{}, '%'],
      [{}, 'am_na'],
      [{}, 'amina other'],
      [{}, 'natest'],
      [{}, '3f2'],
      [{}, '9c1b'],
      [{ phone: '0772 123456' }, '0782 123456'],
    ])('%j is not found by "%s"', async (text, search) => {
      expect(await found(text, search)).toBe(false);
    });

    test('follows an edit', async () => {
      expect(await found({ givenName: 'Before' }, 'before')).toBe(true);
      expect(await found({ givenName: 'After' }, 'before')).toBe(false);
      expect(await found({ givenName: 'After' }, 'after')).toBe(true);
    });
  });

  describe('the duplicate check', () => {
    const person = (givenName, familyName, date, more) => {
      const [birthYear, birthMonth, birthDay] = typeof date === 'string' ? date.split('-') : ['', '', ''];
      return {
        givenName,
        familyName,
        birthYear,
        birthMonth,
        birthDay,
        estimatedAgeYears: birthYear ? '' : `${date}`,
        ...more,
      };
    };
    const NID = { idDocTypeCode: 'NID', idDocNumber: 'CM-8801 22' };
    const HALIMA = person('Halima', 'Abdi', '1988-03-01', { phone: '0700000001', ...NID });

    test.each([
      ['same_names_and_birth', HALIMA, person('HALIMA', 'abdi', '1988-03-01')],
      ['near_names_and_birth', HALIMA, person('Halimah', 'Abdi', '1988-03-01')],
      ['near_names_and_birth', HALIMA, person('Abdi', 'Halima', '1988-03-01')],
      ['near_names_and_birth', HALIMA, person('Haleema', 'Adbi', '1988-03-10')],
      ['near_names_and_birth', HALIMA, person('Halima', 'Abdi', '1988-01-03')],
      ['near_names_and_birth', HALIMA, person('Halima', 'Abdi', '1989-03-01')],
      ['same_names_near_age', HALIMA, person('Halima', 'Abdi', 36)],
      ['same_names_near_age', HALIMA, person('Halima', 'Abdi', 40)],
      ['same_names_near_age', person('Ruma', '-', 30), person('Ruma', '-', '1994-01-07')],
      ['same_id', HALIMA, person('Other', 'Name', 70, { sexCode: 'M', idDocTypeCode: 'NID', idDocNumber: 'cm880122' })],
      [undefined, HALIMA, person('Halima', 'Abdi', 41)],
      [undefined, HALIMA, person('Halima', 'Abdi', '1991-07-22')],
      [undefined, HALIMA, person('Halima', 'Abdi', '1988-03-01', { sexCode: 'M' })],
      [undefined, HALIMA, person('Other', 'Name', 70, { ...NID, idDocTypeCode: 'PASSPORT' })],
      // Twins, and relatives on one phone.
      [undefined, HALIMA, person('Zainab', 'Abdi', '1988-03-01', { phone: '0700000001' })],
      [undefined, person('Hassan', 'Abdi', '2020-05-05'), person('Hussein', 'Abdi', '2020-05-05')],
      [undefined, person('明', '李', '2020-05-05'), person('华', '李', '2020-05-05')],
      [undefined, HALIMA, person('Yusra', 'Abdi', 12, { phone: '0700000001' })],
    ])('case %#: %s', async (reason, existing, entered) => {
      await save(storedPatient(existing, { createdBy: 'user-b' }));
      const matches = await store.read((repository) => findDuplicates(repository, storedPatient(entered), TODAY));
      expect(matches.map((match) => match.reason)).toEqual(reason ? [reason] : []);
    });

    test('never matches the record itself, or one at another site', async () => {
      const [record] = await save(storedPatient(HALIMA), storedPatient(HALIMA, { siteId: 'site-2' }));
      expect(await store.read((repository) => findDuplicates(repository, record, TODAY))).toEqual([]);
    });
  });
});

test('the search index finds just what a plain scan finds, among rare and very common text alike', async () => {
  const letters = fc.stringOf(fc.constantFrom(...'aabé李𠮷'), { minLength: 1, maxLength: 5 });
  const digits = (minLength) => fc.stringOf(fc.constantFrom(...'0127'), { minLength, maxLength: 11 });
  const people = fc.sample(fc.record({ givenName: letters, familyName: letters, phone: digits(7) }), {
    ...SEEDED,
    numRuns: 1800,
  });
  const { uuid, pick } = seededRandom(1);
  const records = people.map((text) => storedPatient(text, { localId: uuid(), createdBy: pick([A, A, B]).userId }));
  const stores = [await openNodeStore(), createMemoryStore()];
  for (const store of stores) {
    await saveAll(store, records);
    await saveAll(
      store,
      records.slice(0, 200).map((record, at) => ({ ...record, details: records[at + 1].details })),
    );
    for (const { localId } of records.slice(150, 300)) await store.write(({ patients }) => patients.remove(localId));
  }
  const idStarts = fc
    .tuple(fc.constantFrom(...records), fc.nat(14))
    .map(([{ localId }, length]) => localId.slice(0, length));
  const words = fc.array(fc.oneof(letters, digits(1), idStarts, anyText), { maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(words, fc.option(fc.nat(1800)), fc.constantFrom(A, SUPERVISOR), async (query, before, viewer) => {
      const [indexed, scanned] = await Promise.all(
        stores.map((store) => page(store, viewer, { search: query.join(' '), before })),
      );
      expect(indexed).toEqual(scanned);
    }),
    { ...SEEDED, numRuns: 400 },
  );
});
