import { describe, expect, test } from 'vitest';

import {
  busyClinic,
  clinicOnDisk,
  expectNothingLost,
  expectToOutlive,
  flipping,
  leavesOf,
  PAGE,
  rootOf,
  spoiling,
  UPLOADED,
} from './support';

describe.each(['main', 'copy'])('nothing unsent is lost when the %s file', (file) => {
  test.each([
    ['loses its last page', (content) => content.subarray(0, -PAGE)],
    ['is emptied', () => Buffer.alloc(0)],
    ['is removed', () => null],
    ['has its first page spoilt', spoiling([1], 0xa7)],
  ])('%s', async (_, change) => {
    await expectToOutlive(file, change);
  });

  test('has two bytes of its -wal file changed', async () => {
    await expectToOutlive(file, flipping(0.1), '-wal');
  });
});

test.each(['patients', 'vital_signs', 'stored_values'])('nor when the root page of %s is spoilt', async (table) => {
  const clinic = await busyClinic();
  clinic.damage('main', spoiling([rootOf(clinic.device, table)]));
  await clinic.relaunch();
  await expectNothingLost(clinic);
});

test('12 saves that were only in the -wal file upload, and nothing is said to be lost', async () => {
  const clinic = await clinicOnDisk();
  await clinic.relaunch();
  const ids = await clinic.registerMany(12);
  clinic.damage('main', flipping(0.01), '-wal');
  await clinic.relaunch();
  expect(await clinic.app.records.page(clinic.viewer, { search: 'amina', status: 'pending' })).toHaveLength(12);
  await clinic.uploadNow();
  expect(await clinic.idsOnServer()).toEqual(ids.sort());
  expect(await clinic.losses()).toBeNull();
});

test('a file that is cut short keeps the uploaded records that are left in it', async () => {
  const clinic = await expectToOutlive('main', (content) => content.subarray(0, -PAGE));
  expect(await clinic.counts()).toMatchObject({ uploaded: 100 + UPLOADED });
});

test('after a lost reply and a spoilt page nobody is registered twice, and a deletion still reaches the office', async () => {
  const clinic = await clinicOnDisk();
  const [deleted, ...kept] = await clinic.registerMany(3);
  clinic.loseBatchReplies();
  await clinic.uploadNow();
  clinic.faults.clear();
  const { history } = await clinic.opened(kept[0]);
  clinic.damage('main', spoiling(leavesOf(clinic.device, 'patients')));
  await clinic.relaunch();
  expect((await clinic.opened(kept[0])).history).toEqual(history);
  await clinic.app.records.remove(clinic.viewer, deleted);
  await clinic.uploadNow();
  expect(await clinic.idsOnServer()).toEqual(kept.sort());
  expect(await clinic.losses()).toBeNull();
});
