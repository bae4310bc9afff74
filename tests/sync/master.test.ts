import { expect, test } from 'vitest';

import { MINUTE } from '@/lib/domain/time/moments';

import { openClinic } from '../support/clinic';
import { fakeTimers } from '../support/fakeTimers';
import { json } from '../support/link';
import { cutOffPull, LIST_CHANGES, listsOn } from './sweeps';

test('asks for changes since the server’s newest stamp, whatever the phone’s clock', async () => {
  const clinic = await openClinic();
  const before = await listsOn(clinic);
  clinic.device.time = Date.parse('2010-01-01T00:00:00Z');
  await clinic.server.importMaster(LIST_CHANGES);
  await clinic.app.masterSync.pull('changes');
  const after = await listsOn(clinic);
  expect(decodeURIComponent(clinic.sent('/master')[1].url)).toContain(`/master?since=${before.lastPulledAt}`);
  expect(after.lastPulledAt).toBe((await clinic.app.lists.item('village', 'V41')).updatedAt);
  expect(after.version).toBeGreaterThan(before.version);
  expect(after.villages.map(({ code }) => code)).not.toContain('V12');
  expect(await clinic.app.masterSync.state()).toMatchObject({
    status: 'idle',
    lastSyncedAt: '2010-01-01T00:00:00.000Z',
  });
  await clinic.app.masterSync.pull('changes');
  expect(await listsOn(clinic)).toEqual(after);
});

test('a reply that is cut off leaves the old lists, and registration goes on', () => cutOffPull(50));

test('a write cut off at any statement leaves the old lists', async () => {
  const clinic = await openClinic();
  const before = await listsOn(clinic);
  await clinic.server.importMaster(LIST_CHANGES);
  let failAt = 0;
  for (let pulled = false; !pulled; failAt += 1) {
    expect(await listsOn(clinic)).toEqual(before);
    let count = 0;
    clinic.beforeStatement = () => {
      if (count++ === failAt) throw new Error('disk I/O error');
    };
    pulled = await clinic.app.masterSync.pull('changes');
    clinic.beforeStatement = undefined;
  }
  expect(failAt).toBeGreaterThan(6);
  expect((await listsOn(clinic)).sites).toHaveLength(4);
});

test('pulls at launch, on reconnecting and every 15 minutes, but not while offline', async ({ onTestFinished }) => {
  const clinic = await openClinic();
  const wait = fakeTimers();
  const page = { cursor: 'last', remaining: 0, fromStart: false };
  clinic.faults.set('/master', async () => json(200, { version: 1, sites: [], items: [], page }));
  const pullsAfter = async (minutes) => (await wait(minutes * MINUTE), clinic.sent('/master').length - 1);
  onTestFinished(clinic.app.startAutoSync());
  expect(await pullsAfter(14)).toBe(1);
  expect(await pullsAfter(1)).toBe(2);
  clinic.device.setConnection({ connected: false });
  expect(await pullsAfter(60)).toBe(2);
  clinic.device.setConnection({ connected: true });
  expect(await pullsAfter(0)).toBe(3);
});
