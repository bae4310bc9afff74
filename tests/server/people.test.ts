import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { absentRecord, erasePatients } from '@/server/patients/erase';
import { findRecord, otherVisitsOf } from '@/server/patients/find';
import { withdraw } from '@/server/patients/receive';

import { exportText } from '../support/server';
import { aPatient, demoRegistry, edited, ENGINES, startApi, store, type Engine } from './harness';

/** Each is linked to the one before, and is named by a letter from A on. */
function chainOf(length: number) {
  const visits = [];
  for (const givenName of 'ABCDEFGH'.slice(0, length)) {
    visits.push(aPatient({ givenName, personId: visits.at(-1)?.localId ?? null }));
  }
  return visits;
}

const linked = (visit, to) => ({ ...edited(visit, 80), personId: to?.localId ?? null });
const firstVisitsIn = (rows) =>
  Object.fromEntries(rows.filter((row) => !row.withdrawnAt).map(({ givenName, personId }) => [givenName, personId]));

async function openOffice(engine: Engine) {
  const { db, exportPatients } = await demoRegistry(engine);
  return {
    db,
    firstVisits: async () => firstVisitsIn(await exportPatients()),
    visitsWith: async ({ localId }) =>
      (await otherVisitsOf(db, await findRecord(db, localId))).map(({ givenName }) => givenName).sort(),
    erase: async ({ localId }) => erasePatients(db, [(await findRecord(db, localId)) ?? absentRecord(localId)]),
    /** What a reader who was up to date before `change` learns from `--since`. */
    async newsOf(change: () => Promise<unknown>) {
      await store(db, aPatient({ givenName: 'Latest' }));
      const since = (await exportPatients()).at(-1).storedAt;
      await change();
      const { Latest: _seen, ...news } = firstVisitsIn(JSON.parse(await exportText(db, { format: 'json', since })));
      return news;
    },
  };
}

describe.each(ENGINES)('one person’s visits on %s', (engine) => {
  test('every visit of a chain names the first, in whatever order they arrive', async () => {
    const { db, firstVisits, visitsWith } = await openOffice(engine);
    const [a, b, c, d] = chainOf(4);
    await store(db, d, b, aPatient({ givenName: 'Stranger' }), a, c);
    expect(await firstVisits()).toEqual({ A: null, B: a.localId, C: a.localId, D: a.localId, Stranger: null });
    const rows = parse(await exportText(db, { format: 'csv' }), { bom: true, columns: true });
    expect(firstVisitsIn(rows)).toEqual({ A: '', B: a.localId, C: a.localId, D: a.localId, Stranger: '' });
    expect(await visitsWith(c)).toEqual(['A', 'B', 'D']);
  });

  test('a chain is followed across the export’s pages, and through visits that it leaves out', async () => {
    const { db, exportPatients } = await demoRegistry(engine);
    const visits = [aPatient({ siteId: 'S1' })];
    while (visits.length < 250) visits.push(aPatient({ siteId: 'S1', personId: visits.at(-1).localId }));
    await store(db, ...visits, aPatient({ siteId: 'S2', personId: visits.at(-1).localId }));
    const personId = visits[0].localId;
    expect((await exportPatients()).map((row) => row.personId)).toEqual([null, ...visits.map(() => personId)]);
    expect(JSON.parse(await exportText(db, { format: 'json', site: 'S2' }))).toMatchObject([{ personId }]);
  });

  test('when a first visit is linked later its return visits follow it, and back, also under --since', async () => {
    const { db, newsOf, visitsWith } = await openOffice(engine);
    const [a, b] = chainOf(2);
    const c = aPatient({ givenName: 'C' });
    await store(db, c, a, b);
    expect(await newsOf(() => store(db, linked(a, c)))).toEqual({ A: c.localId, B: c.localId });
    expect([await visitsWith(b), await visitsWith(c)]).toEqual([
      ['A', 'C'],
      ['A', 'B'],
    ]);

    const corrected = edited(linked(a, c), 90);
    expect(await newsOf(() => store(db, corrected))).toEqual({ A: c.localId });
    expect(await newsOf(() => store(db, linked(corrected, null)))).toEqual({ A: null, B: a.localId });
    expect(await visitsWith(c)).toEqual([]);
  });

  test('the visits of a deleted first record, or of a draft that never came, are still one person', async () => {
    const { db, firstVisits, visitsWith } = await openOffice(engine);
    const [a, b, c] = chainOf(3);
    await store(db, b, c, aPatient({ givenName: 'D', personId: a.localId }));
    const onePerson = { B: a.localId, C: a.localId, D: a.localId };
    expect([await firstVisits(), await visitsWith(c)]).toEqual([onePerson, ['B', 'D']]);
    await store(db, a);
    await withdraw(db, [a.localId], 'user', { links: {} });
    expect(await firstVisits()).toEqual(onePerson);
  });

  test('a withdrawal joins the visits on either side of a record that the server never had', async () => {
    const { device, exportPatients } = await startApi(engine);
    const [a, draft, c] = chainOf(3);
    const stranger = aPatient({ givenName: 'Stranger' });
    await device.upload(a, c, stranger);
    const localIds = [draft.localId];
    const links = { [draft.localId.toUpperCase()]: a.localId.toUpperCase(), [stranger.localId]: a.localId };
    expect(await device.post('/patients/withdraw', { localIds, links })).toMatchObject({ body: { localIds } });
    expect(firstVisitsIn(await exportPatients())).toEqual({ A: null, C: a.localId, Stranger: null });
    const unreadable = { localIds, links: { [draft.localId]: 'Amina' } };
    expect((await device.post('/patients/withdraw', unreadable)).status).toBe(400);
  });

  test('a withdrawal’s link beats the stored one, also one that arrives late, and --since tells of it', async () => {
    const { db, firstVisits, newsOf } = await openOffice(engine);
    const [a, b, c] = chainOf(3);
    const other = aPatient({ givenName: 'Other' });
    await store(db, a, b, c, other);
    const links = { [b.localId]: other.localId };
    expect(await newsOf(() => withdraw(db, [b.localId], 'user', { links }))).toEqual({ C: other.localId });
    await store(db, edited(b, 90));
    await withdraw(db, [b.localId], 'user', { links: {} });
    expect(await firstVisits()).toMatchObject({ C: other.localId });
  });

  test('a link that staff took back before deleting the record no longer joins two people', async () => {
    const { db, newsOf, visitsWith } = await openOffice(engine);
    const [a, b, c] = chainOf(3);
    await store(db, a, b, c);
    expect(await newsOf(() => withdraw(db, [b.localId], 'user', { links: {} }))).toEqual({ C: b.localId });
    // B may hold what it had borrowed from A, so it goes when she is erased.
    expect(await visitsWith(a)).toEqual(['B']);
  });

  test.each(['before', 'after'])(
    'an older app’s withdrawal leaves the link of a record that arrives %s it',
    async (when) => {
      const { db, firstVisits } = await openOffice(engine);
      const [a, b, c] = chainOf(3);
      await store(db, a, c, ...(when === 'before' ? [b] : []));
      await withdraw(db, [b.localId], 'user');
      await store(db, b);
      expect(await firstVisits()).toEqual({ A: null, C: a.localId });
    },
  );

  test.each(['before', 'after'])('erasing a middle visit %s it arrives keeps its link, and only IDs', async (when) => {
    const { db, erase, firstVisits, visitsWith } = await openOffice(engine);
    const [a, b, c] = chainOf(3);
    await store(db, a, c, ...(when === 'after' ? [b] : []));
    await erase(b);
    await store(db, b);
    expect(await firstVisits()).toEqual({ A: null, C: a.localId });
    expect([await visitsWith(a), await visitsWith(b), await visitsWith(c)]).toEqual([['C'], ['A', 'C'], ['A']]);
    expect(await db.selectFrom('erasures').selectAll().execute()).toEqual([
      {
        localId: b.localId,
        serverId: expect.any(String),
        personId: a.localId,
        firstVitalsId: when === 'after' ? b.vitals.id : null,
      },
    ]);
  });

  test('links that lead back to themselves make one person, with one first visit', async () => {
    const { db, firstVisits, visitsWith } = await openOffice(engine);
    const [a, b, c] = chainOf(3);
    await store(db, linked(a, b), b, c);
    const [first, second] = [a, b].sort((x, y) => (x.localId < y.localId ? -1 : 1));
    expect(await firstVisits()).toEqual({
      [first.givenName]: null,
      [second.givenName]: first.localId,
      C: first.localId,
    });
    expect(await visitsWith(c)).toEqual(['A', 'B']);
  });
});
