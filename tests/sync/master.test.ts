import { expect, test } from 'vitest';

import { MINUTE } from '@/lib/domain/time/moments';

import { openClinic } from '../support/clinic';
import { fakeTimers } from '../support/fakeTimers';
import { json } from '../support/link';

const CHANGES =
  'list,code,label,active\nvillage,V12,Cedar Crossing,no\nvillage,V41,Willow Ford,yes\nsite,S9,New Site,yes';

async function lists({ app }) {
  const { version, lastPulledAt } = await app.masterSync.state();
  return {
    version,
    lastPulledAt,
    sites: (await app.lists.siteOptions('')).items,
    villages: (await app.lists.options('village', '')).items,
  };
}

test('asks for changes since the server’s newest stamp, whatever the phone’s clock', async () => {
  const clinic = await openClinic();
  const before = await lists(clinic);
  clinic.device.time = Date.parse('2010-01-01T00:00:00Z');
  await clinic.server.importMaster(CHANGES);
  await clinic.app.masterSync.pull('changes');
  const after = await lists(clinic);
  expect(decodeURIComponent(clinic.sent('/master')[1].url)).toContain(`/master?since=${before.lastPulledAt}`);
  expect(after.lastPulledAt).toBe((await clinic.app.lists.item('village', 'V41')).updatedAt);
  expect(after.version).toBeGreaterThan(before.version);
  expect(after.villages.map(({ code }) => code)).not.toContain('V12');
  expect(await clinic.app.masterSync.state()).toMatchObject({
    status: 'idle',
    lastSyncedAt: '2010-01-01T00:00:00.000Z',
  });
  await clinic.app.masterSync.pull('changes');
  expect(await lists(clinic)).toEqual(after);
});

test('a reply cut off at any byte leaves the old lists, and registration goes on', async () => {
  const clinic = await openClinic();
  const before = await lists(clinic);
  await clinic.server.importMaster(CHANGES);
  let length = Infinity;
  for (let cut = 0; cut < length; cut += 1) {
    clinic.faults.set('/master', async ({ deliver }) => {
      const reply = await deliver();
      length = reply.body.length;
      return { ...reply, body: reply.body.slice(0, cut) };
    });
    expect(await clinic.app.masterSync.pull('changes')).toBe(false);
  }
  expect(await lists(clinic)).toEqual(before);
  expect(await clinic.app.masterSync.state()).toMatchObject({ status: 'failed', lastError: { code: 'unreadable' } });
  expect((await clinic.trySave({ villageCode: 'V12' })).kind).toBe('saved');
});

test('a write cut off at any statement leaves the old lists', async () => {
  const clinic = await openClinic();
  const before = await lists(clinic);
  await clinic.server.importMaster(CHANGES);
  let failAt = 0;
  for (let pulled = false; !pulled; failAt += 1) {
    expect(await lists(clinic)).toEqual(before);
    let count = 0;
    clinic.beforeStatement = () => {
      if (count++ === failAt) throw new Error('disk I/O error');
    };
    pulled = await clinic.app.masterSync.pull('changes');
    clinic.beforeStatement = undefined;
  }
  expect(failAt).toBeGreaterThan(6);
  expect((await lists(clinic)).sites).toHaveLength(4);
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
