import { beforeEach, describe, expect, test } from 'vitest';

import { AT } from '../support/patients';
import { STORES } from './support';

const item = (code, label, sortOrder, active = true) => ({
  id: code,
  listType: 'village',
  code,
  label,
  labels: null,
  region: 'North',
  sortOrder,
  active,
  updatedAt: AT,
});
const site = (id, name, active = true) => ({ id, code: id, name, labels: null, region: '', active, updatedAt: AT });

async function tidy(master) {
  for (let from = 0; from !== null;) from = await master.tidy(from);
}

describe.each(STORES)('the %s store', (_, open) => {
  let store;
  const codes = async (match, limit = 9) =>
    (await store.read(({ master }) => master.options('village', match, limit))).map(({ code }) => code);
  const siteIds = async (match) => (await store.read(({ master }) => master.siteOptions(match, 9))).map(({ id }) => id);

  beforeEach(async () => {
    store = await open();
    await store.write(async ({ master }) => {
      await master.stage([site('a', 'Zed'), item('01', 'Zèbre', 1), item('02', 'Birch', 2), item('04', 'Elm', 0)]);
      await master.stage([
        site('b', 'élan'),
        site('c', 'Shut', false),
        item('03', 'Ash', 2),
        item('04', 'Elm', 0, false),
      ]);
      await master.showStaged(false);
      await tidy(master);
    });
  });

  test('applies pages in order, and offers only active items: by words in the list’s order, by start in their own', async () => {
    expect(await codes({ words: [] })).toEqual(['01', '03', '02']);
    expect(await codes({ words: [] }, 1)).toEqual(['01']);
    expect(await codes({ words: ['north', 'ebre'] })).toEqual(['01']);
    expect(await codes({ start: '' })).toEqual(['03', '02', '01']);
    expect(await codes({ start: 'birch no' })).toEqual(['02']);
    expect(await store.read(({ master }) => master.item('village', '04'))).toEqual(item('04', 'Elm', 0, false));
    expect(await store.read(({ master }) => master.item('payer', '04'))).toBeNull();
  });

  test('offers active sites by name, and finds any by its id', async () => {
    expect(await siteIds({ words: [] })).toEqual(['b', 'a']);
    expect(await siteIds({ start: 'z' })).toEqual(['a']);
    expect(await store.read(({ master }) => master.site('c'))).toEqual(site('c', 'Shut', false));
    expect(await store.read(({ master }) => master.site('d'))).toBeNull();
  });

  test('keeps the labels of an entry’s latest version, and matches by those of one language', async () => {
    const later = { updatedAt: '2030-01-01T00:00:00.000Z' };
    await store.write(async ({ master }) => {
      await master.stage([
        { ...site('d', 'Lake'), code: 'other', labels: { fr: 'Étang' } },
        { ...item('05', 'Oak', 5), labels: { fr: 'Chêne', es: 'Roble' } },
        { ...item('06', 'Chestnut', 6, false), labels: { fr: 'Châtaignier' } },
      ]);
      await master.stage([{ ...item('05', 'Oak', 5), ...later, labels: { fr: 'Chêne vert' } }]);
      await master.showStaged(false);
    });
    await store.read(async ({ master }) => {
      const oak = { ...item('05', 'Oak', 5), ...later, labels: { fr: 'Chêne vert' } };
      expect(await master.item('village', '05')).toEqual(oak);
      expect(await master.options('village', { start: 'ch' }, 9, 'fr')).toEqual([oak]);
      expect(await master.options('village', { words: ['vert', 'north'] }, 9, 'fr')).toEqual([oak]);
      expect(await master.options('village', { start: 'ch' }, 9)).toEqual([]);
      expect(await master.siteOptions({ start: 'etang' }, 9, 'fr')).toMatchObject([{ name: 'Lake' }]);
      expect([await master.hasLabels('site', 'fr'), await master.hasLabels('village', 'es')]).toEqual([true, false]);
    });
  });

  test('shows nothing that is staged, nor later what tidying has dropped', async () => {
    const oak = { ...item('05', 'Oak', 5), labels: { fr: 'Chêne' } };
    await store.write(({ master }) => master.stage([oak, item('01', 'Oakham', 1), site('a', 'Renamed', false)]));
    const seen = async () => [
      await codes({ start: 'oak' }),
      await siteIds({ start: 'zed' }),
      await store.read(({ master }) => master.hasLabels('village', 'fr')),
    ];
    expect(await seen()).toEqual([[], ['a'], false]);
    await store.write(({ master }) => tidy(master).then(() => master.showStaged(false)));
    expect(await seen()).toEqual([[], ['a'], false]);
  });

  test.each([false, true])('a whole pull retires what it lacks, and deletes nothing (tidied: %s)', async (tidied) => {
    await store.write(async ({ master }) => {
      await master.stage([item('02', 'Beech', 2)]);
      await master.showStaged(true);
      if (tidied) await tidy(master);
    });
    expect([await codes({ words: [] }), await codes({ start: 'birch' }), await siteIds({ words: [] })]).toEqual([
      ['02'],
      [],
      [],
    ]);
    expect(await store.read(({ master }) => master.item('village', '01'))).toEqual(item('01', 'Zèbre', 1, false));
  });

  test('a label goes with the version that had it', async () => {
    for (const labels of [{ fr: 'Chêne' }, null]) {
      await store.write(async ({ master }) => {
        await tidy(master);
        await master.stage([
          { ...item('05', 'Oak', 5), labels: { es: 'Roble' } },
          { ...item('05', 'Oak', 5), labels },
        ]);
        await master.showStaged(false);
        expect(await master.item('village', '05')).toMatchObject({ labels });
        expect(await master.hasLabels('village', 'fr')).toBe(labels !== null);
        expect(await master.options('village', { start: 'ch' }, 9, 'fr')).toHaveLength(labels ? 1 : 0);
      });
    }
  });
});
