import { describe, expect, test, vi } from 'vitest';

import { subjectOf } from '@/lib/domain/matching/comparison';
import { pairOf } from '@/lib/domain/matching/duplicates';
import { mostWeight, weigh } from '@/lib/domain/matching/evidence';
import { identityOf, traitsOf } from '@/lib/domain/matching/identity';
import { link } from '@/server/cli/patients/link';
import { digestFor, digestPages, renewMatchKeys } from '@/server/keys/matchKeys';
import { erasePatients } from '@/server/patients/erase';
import { findVisit } from '@/server/patients/find';
import { linkPeople, unlinkVisit } from '@/server/patients/linkDecisions';
import { withdraw } from '@/server/patients/receive';
import { dismissPair } from '@/server/review/dismissPair';
import { countOpenDuplicates, likelyDuplicatesOf, openDuplicates } from '@/server/review/duplicates';
import { fillIndex } from '@/server/review/duplicates/matchIndex';
import { namingFullFolder, openScratch } from '@/server/review/duplicates/scratch';

import { campPatient } from '../../support/camp';
import { scoreReview } from '../../support/campAtOffice';
import { FEW_NAMES, inventCamp, manyNames } from '../../support/inventCamp';
import { storedPatient, TODAY } from '../../support/patients';
import { ENGINES, store } from '../harness';
import { HALIMA, officeWith, pair, visit } from './office';

const HALIMAH = { ...HALIMA, givenName: 'Halimah' };
const JOSEPH = { givenName: 'Joseph', familyName: 'Testmwangi', sexCode: 'M', phone: '0712345987' };

async function indexInto(scratch, db) {
  await renewMatchKeys(db, await digestFor(db));
  await fillIndex(scratch, db, { links: new Map() }, () => undefined);
}

describe.each(ENGINES)('likely duplicates on %s', (engine) => {
  test('a pair names the staff to ask, each once', async () => {
    const { db, printed } = await officeWith(engine);
    const [one, other] = await db.selectFrom('users').select(['id', 'email']).execute();
    await store(db, visit(JOSEPH, { createdBy: one.id }), visit(JOSEPH, { createdBy: one.id }));
    await store(db, visit(HALIMA, { createdBy: one.id }), visit(HALIMAH, { createdBy: other.id }));
    const lines = [...(await printed('table')).matchAll(/Registered by (.*)/g)];
    expect(new Set(lines.map(([, staff]) => staff.split(' and ').sort()))).toEqual(
      new Set([[one.email], [one.email, other.email].sort()]),
    );
  });

  test('two people with many visits make one entry, with its reasons, and stay unlinked', async () => {
    const [first, second] = [visit(HALIMA), visit({ ...HALIMAH, phone: '0755123987' }, { siteId: 'S2' })];
    const closest = visit({ ...HALIMA, phone: '0755123987' }, { personId: first.localId });
    const returns = Array.from({ length: 50 }, () => visit(HALIMAH, { personId: second.localId }));
    const office = await officeWith(engine, first, second, closest, ...returns, visit(JOSEPH));
    const before = await office.exportPatients();

    expect(await office.review()).toMatchObject([
      { kind: 'duplicate', reasons: ['like_name', 'same_birth_date', 'same_phone'] },
    ]);
    expect(await office.pairs()).toEqual([pair(closest, second)]);
    expect(await office.exportPatients()).toEqual(before);
  });

  test('withdrawn and erased records are left out', async () => {
    const [kept, deleted, erased] = [visit(HALIMA), visit(HALIMA), visit(HALIMA)];
    const { db, pairs } = await officeWith(engine, kept, deleted, erased);
    expect(await pairs()).toHaveLength(3);
    await withdraw(db, [deleted.localId], 'user');
    expect(await pairs()).toEqual([pair(kept, erased)]);
    await erasePatients(db, [await findVisit(db, erased.localId)]);
    expect(await pairs()).toEqual([]);
  });

  test.each(['link', 'unlink', 'dismiss'])('%s settles a pair, through later visits and links', async (decision) => {
    const [one, other] = [visit(HALIMA), visit(HALIMAH)];
    if (decision === 'unlink') other.personId = one.localId;
    const { db, pairs } = await officeWith(engine, one, other);
    if (decision === 'unlink') await unlinkVisit(db, other.localId);
    else await (decision === 'link' ? linkPeople : dismissPair)(db, one.localId, other.localId);
    await store(db, one, other, visit(HALIMA, { personId: one.localId }), visit(HALIMA, { personId: other.localId }));
    expect(await pairs()).toEqual([]);

    const earlier = visit(HALIMA, {}, '2026-06-01T09:00:00.000Z');
    await store(db, earlier);
    expect(await pairs()).toHaveLength(decision === 'link' ? 1 : 2);
    await linkPeople(db, earlier.localId, one.localId);
    await withdraw(db, [one.localId], 'user');
    expect(await pairs()).toEqual([]);
  });

  test('a dismissal is taken back by any visits of the two people', async () => {
    const [one, other] = [visit(HALIMA), visit(HALIMAH)];
    const later = visit(HALIMA, { personId: one.localId });
    const { db, pairs } = await officeWith(engine, one, other, later);
    await dismissPair(db, one.localId, other.localId);
    await dismissPair(db, one.localId, other.localId);
    await dismissPair(db, other.localId, later.localId, true);
    expect(await pairs()).toHaveLength(1);

    await expect(dismissPair(db, one.localId, other.localId, true)).rejects.toThrow('was not dismissed');
    await expect(dismissPair(db, one.localId, later.localId)).rejects.toThrow('patients unlink');
    await expect(dismissPair(db, one.localId, one.localId)).rejects.toThrow('the same record');
  });

  test('a link from an old list says so if it joins two people who were dismissed', async () => {
    const [one, other, third] = [visit(HALIMA), visit(HALIMAH), visit(HALIMA)];
    const { db } = await officeWith(engine, one, other, third);
    await dismissPair(db, one.localId, other.localId);
    expect(await link(db, one.localId, third.localId)).not.toContain('two people');
    expect(await link(db, third.localId, other.localId)).toContain('had said that they are two people');
  });

  test('ages are those at the later visit, however long ago', async () => {
    const born = { familyName: 'Testrao', birthYear: '2026', birthMonth: '2', birthDay: '9', phone: '0755123987' };
    const baby = visit({ ...born, givenName: 'Baby of Sunita' }, {}, '2026-02-20T09:00:00.000Z');
    const named = visit({ ...born, givenName: 'Anjali' });
    const twins = ['Margaret', 'Joyce'].map((givenName) => visit({ ...HALIMA, givenName, birthYear: '2012' }));
    const { pairs } = await officeWith(engine, baby, named, ...twins);
    vi.setSystemTime('2035-01-01');
    expect(await pairs()).toEqual([pair(baby, named)]);
  });

  test('an ID number of many people joins nobody, and one of many records of one person does', async () => {
    const strangers = ['Agnes Opio', 'Naomi Deng', 'Lucy Zulu', 'Irene Moyo', 'Faith Tembo'].map((name) =>
      visit({ givenName: name.split(' ')[0], familyName: name.split(' ')[1], idDocNumber: 'CAMP2027' }),
    );
    const hers = Array.from({ length: 5 }, () => visit({ ...HALIMA, idDocNumber: 'K8812093' }));
    const renamed = visit({ givenName: 'Zawadi', idDocNumber: 'K8812093' });
    const { db } = await officeWith(engine, ...strangers, ...hers, renamed);
    expect(await countOpenDuplicates(db, new Set(pair(...strangers)))).toBe(0);
    expect(await countOpenDuplicates(db, new Set([renamed.localId]))).toBe(5);
    expect(await countOpenDuplicates(db)).toBe(15);
  });

  test("one person's are found through any of her visits, with her own record first", async () => {
    const first = visit({ givenName: 'Unknown' });
    const second = visit(HALIMA, { personId: first.localId });
    const unlinked = visit(HALIMAH, {}, '2026-06-01T09:00:00.000Z');
    const { db } = await officeWith(engine, first, second, unlinked, visit(JOSEPH), visit(JOSEPH));
    expect(await likelyDuplicatesOf(db, [first.localId, second.localId])).toMatchObject([
      { localIds: [second.localId, unlinked.localId] },
    ]);
  });

  test('a review that is under way holds up neither an upload nor an erasure', async () => {
    const one = visit(HALIMA);
    const { db, exportPatients } = await officeWith(engine, one, visit(HALIMAH));
    const [listing, reading] = [openDuplicates(db), digestPages(db)];
    for (const pages of [listing, reading]) expect((await pages.next()).done).toBe(false);
    await store(db, visit(JOSEPH), visit(JOSEPH));
    await erasePatients(db, [await findVisit(db, one.localId)]);
    expect(await exportPatients()).toHaveLength(3);
    await listing.return(undefined);
  });

  test('at an invented camp, those who came twice are offered, and few others', async () => {
    const { db } = await officeWith(engine);
    const { returned, found, pairs, right } = await scoreReview(db, inventCamp(1, 600, manyNames()));
    expect(found / returned).toBeGreaterThanOrEqual(0.95);
    expect(right / pairs).toBeGreaterThanOrEqual(0.93);
  });

  test('a search among some records gives the pairs of the whole review that have one of them', async () => {
    const { db, pairs } = await officeWith(engine);
    // Enough for the commonest words to be passed over.
    await scoreReview(db, inventCamp(3, 500, FEW_NAMES));
    const all = await pairs();
    const among = new Set(all.filter((_, at) => at % 3 === 0).map(([localId]) => localId));
    const found = (await likelyDuplicatesOf(db, [...among])).map(({ localIds }) => localIds.sort());
    expect(found).toEqual(all.filter((localIds) => localIds.some((localId) => among.has(localId))));
    expect(found.length).toBeGreaterThan(10);
  });

  test('a full temporary folder is named as the cause', async () => {
    const { db } = await officeWith(engine, visit(JOSEPH));
    const scratch = openScratch();
    scratch.pragma('max_page_count = 3');
    const error = await indexInto(scratch, db).catch(namingFullFolder);
    scratch.close();
    expect(String(error)).toContain('TMPDIR');
  });

  test('the temporary database holds no name, phone or ID number', async () => {
    const { db } = await officeWith(engine, visit({ ...JOSEPH, idDocNumber: 'K8812093' }));
    const scratch = openScratch();
    await indexInto(scratch, db);
    const tables = scratch.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
    const held = tables.flatMap((table) => scratch.prepare(`select * from ${table}`).raw().all());
    scratch.close();
    expect(held.length).toBeGreaterThan(5);
    expect(held.join()).not.toMatch(/joseph|mwangi|2345987|8812093/i);
  });
});

test('the bound by which the office skips names is never below their real weight', () => {
  const joined = ['Mary Grace/Okellomwangi', 'Marygrace/Okello Mwangi', 'Marygrace/Okello', 'Mary Grace/Okello'];
  const subjects = [
    ...inventCamp(2, 200, FEW_NAMES).map(campPatient),
    ...joined.map((name) => storedPatient({ givenName: name.split('/')[0], familyName: name.split('/')[1] })),
  ].map((patient) => subjectOf({ ...identityOf(patient), siteId: 'S1' }, TODAY));
  const census = new Map<string, number>();
  for (const trait of subjects.flatMap(traitsOf)) census.set(trait, (census.get(trait) ?? 0) + 1);
  const pairs = subjects.flatMap((a, at) =>
    subjects.slice(0, at).flatMap((b) => pairOf(a, b, false)?.comparison ?? []),
  );
  expect(pairs.length).toBeGreaterThan(50);
  expect(pairs.filter((one) => weigh(one, census).weight > mostWeight(one, census) + 1e-9)).toEqual([]);
});
