import { expect } from 'vitest';

import { openClinic } from '../support/clinic';
import { inventPlaces, placesCsv } from '../support/places';

export async function listsWith(list, places) {
  const clinic = await openClinic();
  await clinic.server.importMaster(placesCsv(list, places));
  await clinic.app.masterSync.pull('changes');
  return clinic.app.lists;
}

export async function expectBatuRankedAmong(count: number) {
  const some = (length, name) => Array.from({ length }, (_, at) => [name(at), `Region ${at}`]);
  const others = inventPlaces(count + 2000).filter((place) => !/batu/i.test(place.join('').replace(' ', '')));
  const lists = await listsWith('village', [
    ...some(300, (at) => `TANJUNG BATU ${at}`),
    ...others.slice(0, count - 356),
    ...some(50, (at) => `BATU AJI ${at}`),
    ...some(6, () => 'Batu'),
  ]);
  const { items, more } = await lists.options('village', 'BATU');
  expect(items.map(({ label }) => label.replace(/ \d+$/, ''))).toEqual([
    ...Array(6).fill('Batu'),
    ...Array(50).fill('BATU AJI'),
    ...Array(44).fill('TANJUNG BATU'),
  ]);
  expect(more).toBe(true);
}
