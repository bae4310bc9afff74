import { describe, expect, test } from 'vitest';

import { masterCsv } from '@/server/master/read';

import { ENGINES, startApi } from './harness';

const page = async (device, query, cursor = '') =>
  (await device.send(`/master?${query}&cursor=${encodeURIComponent(cursor)}`)).body;
const entriesOf = ({ sites, items }) => [...sites, ...items];

describe.each(ENGINES)('labels by language on %s', (engine) => {
  test('a missing column or a blank cell keeps a label, a dash removes it, and an export holds them all', async () => {
    const { db, device, importMaster } = await startApi(engine);
    const labelsOf = async (code) =>
      entriesOf(await page(device, 'limit=99&labels=true')).find((entry) => entry.code === code).labels;

    await importMaster('list,code,label,Label FR,label::Spanish (es),label_sw\nsite,S9,Ford,=Gué,Vado,Kivuko');
    await importMaster('list,code,label\nsite,S9,Old Ford');
    expect(await labelsOf('S9')).toEqual({ fr: '=Gué', es: 'Vado', sw: 'Kivuko' });
    await importMaster('list,code,label,label_fr,label_es\nsite,S9,Old Ford,,-');
    expect(await labelsOf('S9')).toEqual({ fr: '=Gué', sw: 'Kivuko' });
    expect(await labelsOf('V1')).toBeUndefined();

    const exported = await masterCsv(db);
    expect(exported).toContain('region,label_fr,label_es,label_sw,label_bn\r\n');
    expect(exported).toContain("site,S9,Old Ford,4,yes,,'=Gué,,Kivuko,\r\n");
    expect((await importMaster(exported)).differences).toEqual([]);
  });

  test('a phone gets none until it asks, and then goes back only as far as the first that it missed', async () => {
    const { db, device, importMaster } = await startApi(engine);
    await db.updateTable('masterEntries').set({ labels: '' }).execute();
    expect(await masterCsv(db)).toContain('active,region\r\n');
    const early = await page(device, 'limit=99');
    expect(entriesOf(await page(device, 'limit=99&labels=true', early.page.cursor))).toEqual([]);

    await importMaster('list,code,label,label_fr\nsex,F,Female,Femme\nsex,M,Male,Homme');
    const released = await page(device, 'limit=99');
    expect(JSON.stringify([released, (await device.send('/master')).body])).not.toContain('labels');

    const first = await page(device, 'limit=1&labels=true', released.page.cursor);
    expect(first).toMatchObject({ items: [{ labels: { fr: 'Femme' } }], page: { remaining: 1, fromStart: false } });
    const second = await page(device, 'limit=1&labels=true', first.page.cursor);
    expect(second).toMatchObject({ items: [{ labels: { fr: 'Homme' } }], page: { remaining: 0, fromStart: false } });
    expect(entriesOf(await page(device, 'limit=1&labels=true', second.page.cursor))).toEqual([]);
  });
});
