import { expect } from 'vitest';

import { IS_SHOWN } from '@/lib/storage/sqlite/masterVersions';

import { openClinic } from '../support/clinic';
import { inventPlaces, placesCsv } from '../support/places';
import { overSlowLink } from '../support/slowLink';

export async function waitingVillages(count: number) {
  const clinic = await openClinic();
  await clinic.server.importMaster(placesCsv('village', inventPlaces(count)));
  const villagesHeld = () =>
    clinic.device.database
      .prepare(`SELECT count(*) FROM master_items WHERE code GLOB 'P[0-9]*' AND ${IS_SHOWN}`)
      .pluck()
      .get();
  return { clinic, villagesHeld };
}

export async function expectVillagesToArrive(count: number, kilobitsPerSecond: number) {
  const { clinic, villagesHeld } = await waitingVillages(count);
  const link = await overSlowLink(clinic, kilobitsPerSecond);
  expect(await link.finish(clinic.app.masterSync.pull('everything'))).toBe(true);
  expect(villagesHeld()).toBe(count);
  expect(link.bytesDown / count).toBeLessThan(25);
}
