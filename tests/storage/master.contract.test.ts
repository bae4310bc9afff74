import { beforeEach, describe, expect, test } from 'vitest';

import { AT } from '../support/patients';
import { STORES } from './support';

describe.each(STORES)('the %s store', (_, open) => {
  let store;

  beforeEach(async () => {
    store = await open();
  });

  test('merges master data, and offers only active items, in order', async () => {
    const item = (code, label, sortOrder, active = true) => ({
      id: code,
      listType: 'village',
      code,
      label,
      region: '',
      sortOrder,
      active,
      updatedAt: AT,
    });
    const site = { id: 's', code: '01', name: 'Site', region: '', active: false, updatedAt: AT };
    await store.write(async ({ master }) => {
      await master.stage([site], [item('01', 'Zèbre', 1), item('02', 'Birch', 2), item('04', 'Elm', 0)]);
      await master.stage([], [item('03', 'Ash', 2), item('04', 'Elm', 0, false)]);
      await master.applyStaged();
    });
    const codes = async (words, limit) =>
      (await store.read(({ master }) => master.options('village', { words }, limit))).map(({ code }) => code);
    expect(await codes([], 9)).toEqual(['01', '03', '02']);
    expect(await codes([], 1)).toEqual(['01']);
    expect(await codes(['zebre'], 9)).toEqual(['01']);
    expect(await store.read(({ master }) => master.item('village', '04'))).toEqual(item('04', 'Elm', 0, false));
    expect(await store.read(({ master }) => master.item('payer', '04'))).toBeNull();
    expect(await store.read(({ master }) => master.sites())).toEqual([site]);
  });
});
