import { expect, test } from 'vitest';

import { inventPlaces } from '../support/places';
import { expectBatuRankedAmong, listsWith } from './longLists';

const found = async (lists, search) =>
  (await lists.options('village', search)).items.map(({ label, region }) => `${label} (${region})`);

test('BATU gives the exact names, then the prefixes, then the rest', () => expectBatuRankedAmong(1000));

test('two villages of one name are told apart by region', async () => {
  const lists = await listsWith('village', [
    ['Rampur', 'North'],
    ['Rampur', 'South'],
    ['St. Élie-Rampur', ''],
  ]);
  expect(await found(lists, 'Rampur')).toEqual(['Rampur (North)', 'Rampur (South)', 'St. Élie-Rampur ()']);
  for (const search of ['Rampur South', 'south rampur', 'Rampur, sou', 'ramp south', 'south', 'p1'])
    expect(await found(lists, search), search).toEqual(['Rampur (South)']);
  expect(await found(lists, 'st elie rampur')).toEqual(['St. Élie-Rampur ()']);
  expect(await found(lists, 'Rampur West')).toEqual([]);
  expect(await found(lists, '%')).toEqual([]);
});

test('every village is the first result for its name and region, however many share their words', async () => {
  // Names that hold each other, that repeat in every region, and that are also regions.
  const stems = ['রামপুর', 'রামপুরা', 'রাম', 'নদীগাঁও', 'Ọ̀kè', '青山'];
  const names = stems.flatMap((stem) => [stem, `উত্তর ${stem}`, `${stem} (পূর্ব)`, `${stem} ২`, `${stem}-হাট`]);
  const regions = [...stems, ...stems.map((stem) => `${stem} সদর`), ...inventPlaces(30).map(([name]) => name)];
  const places = names.flatMap((name) => regions.map((region) => [name, region]));
  const lists = await listsWith('village', places);
  for (const [name, region] of places) expect((await found(lists, `${name} ${region}`))[0]).toBe(`${name} (${region})`);
});

test('8,900 sites are searched, and sorted blind to case and accents', async () => {
  const mixed = inventPlaces(8896).map(([name, region], at) => [at % 2 ? name.toUpperCase() : name, region]);
  const lists = await listsWith('site', [
    ['KOPANGA', 'North'],
    ...mixed,
    ['Kópanga', 'South'],
    ['ábaco', 'North'],
    ['Abba', 'North'],
  ]);
  const all = await lists.siteOptions('');
  const names = all.items.map(({ name }) => name);
  expect(names.slice(0, 2)).toEqual(['ábaco', 'Abba']);
  expect(names).toEqual(
    names.toSorted(new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true }).compare),
  );
  expect(all.more).toBe(true);
  expect((await lists.siteOptions('kopanga')).items.map(({ name }) => name)).toEqual(['KOPANGA', 'Kópanga']);
  expect(await lists.siteOptions('kopanga south')).toEqual({ items: [await lists.site('P8897')], more: false });
});
