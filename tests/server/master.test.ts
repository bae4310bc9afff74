import { sql } from 'kysely';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { LIST_TYPES } from '@/data/fields';
import { DAY } from '@/lib/domain/time/moments';
import { masterReplySchema, type MasterReply } from '@/lib/domain/wire/master';
import { seedDemo } from '@/server/demo/seed';
import { masterCsv, pullMaster } from '@/server/master/read';

import { officeOf } from '../support/server';
import { connect, demoRegistry, ENGINES, startApi } from './harness';

afterEach(() => void vi.useRealTimers());

function latestStamp({ sites, items }: MasterReply, since = '') {
  return [...sites, ...items].reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), since);
}

describe.each(ENGINES)('master data on %s', (engine) => {
  test('a first pull has everything, and later pulls only what changed, retired rows included', async () => {
    const { device, importMaster } = await startApi(engine);
    const first = masterReplySchema.parse((await device.send('/master')).body);
    expect(first.version).toBe(1);
    expect(first.sites).toHaveLength(3);
    expect(new Set(first.items.map(({ listType }) => listType))).toEqual(new Set(LIST_TYPES));
    expect((await device.pull(latestStamp(first))).body).toEqual({ version: 1, sites: [], items: [] });

    // The server's clock steps back, and the change must still sort after the first pull.
    vi.setSystemTime(Date.now() - DAY);
    await importMaster('list,code,label,active\nvillage,V12,Cedar Crossing,no\nsex,F,Female,\nsite,004,New site,');
    expect((await device.pull(latestStamp(first))).body).toMatchObject({
      version: 2,
      sites: [{ id: '004', code: '004', name: 'New site', region: '', active: true }],
      items: [{ listType: 'village', code: 'V12', sortOrder: 12, active: false }],
    });
  });

  test('pages hold each entry once, with its region if it has one, and the plain reply holds none', async () => {
    const { device, importMaster } = await startApi(engine);
    await importMaster('list,code,label,region\nvillage,a_b +&,One,North\nvillage,A-b,Two,\nvillage,গ্রাম,Three,');
    const entries = [];
    let page = { cursor: 'from another registry', remaining: 1 };
    while (page.remaining > 0) {
      const { body } = await device.send(`/master?limit=1&cursor=${encodeURIComponent(page.cursor)}`);
      expect(body.page.fromStart).toBe(entries.length === 0);
      entries.push(...body.sites, ...body.items);
      page = body.page;
    }
    const { sites, items } = (await device.send('/master')).body;
    expect(entries.map(({ id }) => id).sort()).toEqual([...sites, ...items].map(({ id }) => id).sort());
    expect(entries.filter((entry) => entry.listType && 'region' in entry)).toMatchObject([{ region: 'North' }]);
    expect(items.filter((item) => 'region' in item)).toEqual([]);
    const after = await device.send(`/master?limit=1&cursor=${encodeURIComponent(page.cursor)}`);
    expect(after.body).toEqual({ version: 2, sites: [], items: [], page });
    for (const query of ['limit=0', 'limit=5001', 'limit=many', 'limit=1&cursor=%00', 'limit=1&cursor=a&cursor=b'])
      expect((await device.send(`/master?${query}`)).status, query).toBe(400);
  });

  test('what a file leaves out stays, and a new entry goes last in its list', async () => {
    const { db, importMaster } = await demoRegistry(engine);
    await importMaster('list,code,label,active\nsite,S1,Old name,no');
    await importMaster('list,code,label\nsite,S1,New name\nvillage,V41,Newtown');
    const { sites, items } = await pullMaster(db);
    expect(sites[0]).toMatchObject({ name: 'New name', region: 'North District', active: false });
    const villages = items.filter(({ listType }) => listType === 'village');
    expect(villages).toHaveLength(41);
    expect(villages.at(-1)).toMatchObject({ code: 'V41', sortOrder: 41 });
  });

  test('an export imports back with no change, and holds no formula', async () => {
    const { db, importMaster } = await demoRegistry(engine);
    await importMaster(
      `list,code,label,sortOrder\nvillage,007,=1+1,-5\nvillage,-1,'t Hoekje,\nvillage,V41,"A;""B"", C",`,
    );
    const labels = (await pullMaster(db)).items.map(({ label }) => label);
    expect(labels).toEqual(expect.arrayContaining(['=1+1', "'t Hoekje", 'A;"B", C']));
    const exported = await masterCsv(db);
    expect(exported).toContain("village,'007,'=1+1,-5,yes,");
    expect(await importMaster(exported)).toMatchObject({ version: 2, differences: [] });
  });

  test('a code that a spreadsheet rewrote as a number is refused, unless the file names both', async () => {
    const { importMaster } = await demoRegistry(engine);
    await importMaster('list,code,label\nvillage,007,Seven\nvillage,1.10,Ten');
    await expect(importMaster('list,code,label\nvillage,1.1,Ten')).rejects.toThrow(/Row 2: .*existing "1.10"/);
    await expect(importMaster('list,code,label\nvillage,7,Seven')).rejects.toThrow(/Row 2: .*existing "007"/);
    expect((await importMaster('list,code,label\nvillage,7,Other\nvillage,007,Seven')).differences).toHaveLength(1);
  });

  test('an import that fails at its last row leaves nothing behind', async () => {
    const { db, importMaster } = await demoRegistry(engine);
    const before = await pullMaster(db);
    await sql`create unique index sabotage on master_entries (label)`.execute(db);
    const rows = Array.from({ length: 1200 }, (_, index) => `village,N${index},New ${index}`);
    await expect(importMaster(['list,code,label', ...rows, 'village,LAST,New 0'].join('\n'))).rejects.toThrow(
      /unique/i,
    );
    expect(await pullMaster(db)).toEqual(before);
  });

  test("seeding the demo again keeps the office's changes", async () => {
    const { db, importMaster } = await demoRegistry(engine);
    await importMaster('list,code,label,active\nvillage,V12,Renamed,no');
    const before = await pullMaster(db);
    await seedDemo(db);
    expect(await pullMaster(db)).toEqual(before);
  });

  test('pulls among 200 imports from 4 writers skip none, and each sees whole imports only', async () => {
    const { location, db } = await demoRegistry(engine);
    // SQLite's driver blocks the process while it waits for a lock, so there the writers share a connection.
    const connection = async () => (engine === 'SQLite' ? db : connect(location));
    const offices = [];
    for (let count = 0; count < 4; count += 1) offices.push(officeOf(await connection()));
    let since = latestStamp(await pullMaster(db));

    let writing = true;
    const writers = Promise.all(
      offices.map(async ({ importMaster }, writer) => {
        for (let count = 0; count < 50; count += 1) {
          await importMaster(`list,code,label\nvillage,W${writer}-${count},Village\nsite,W${writer}-${count},Site`);
        }
      }),
    ).finally(() => (writing = false));

    const seen = new Set<string>();
    const versions = new Set<number>();
    for (let last = false; !last;) {
      last = !writing;
      const reply = await pullMaster(db, since);
      since = latestStamp(reply, since);
      expect(reply.sites.map(({ code }) => code)).toEqual(reply.items.map(({ code }) => code));
      reply.items.forEach(({ code }) => seen.add(code));
      expect(seen.size).toBe(reply.version - 1);
      versions.add(reply.version);
    }
    await writers;
    expect(seen.size).toBe(200);
    expect(versions.size).toBeGreaterThan(5);
  });
});
