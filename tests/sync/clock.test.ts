import { expect, onTestFinished, test } from 'vitest';

import { statusNotes } from '@/components/sync/statusWords';
import { english } from '@/constants/words/english';
import { DAY, MINUTE, SECOND } from '@/lib/domain/time/moments';

import { openClinic } from '../support/clinic';
import { NOON } from '../support/device';
import { fakeTimers } from '../support/fakeTimers';
import { TODAY } from '../support/patients';

const YEAR = 365 * DAY;

/** A device that heard the right time from the server, and is now offline with the app in front. */
async function offlineDevice() {
  const clinic = await openClinic();
  const hearServerTime = async (time) => {
    const date = new Date(time).toUTCString();
    clinic.faults.set('/health', async ({ deliver }) => ({ ...(await deliver()), headers: { date } }));
    clinic.device.setConnection({ connected: true });
    await clinic.sync();
    clinic.device.setConnection({ connected: false });
  };
  await hearServerTime(NOON);
  async function wrong() {
    await clinic.app.clock.look();
    return (await clinic.app.syncStatus()).clockWrong;
  }
  expect(await wrong()).toBe(false);
  return { clinic, device: clinic.device, wrong, hearServerTime };
}

test.each([2 * DAY, 10 * YEAR])('a jump of %i ms is noticed until it is undone, through restarts', async (jump) => {
  const { clinic, device, wrong } = await offlineDevice();
  device.time += jump;
  expect(await wrong()).toBe(true);
  device.time += 3 * DAY;
  await clinic.relaunch();
  expect(await wrong()).toBe(true);
  device.leftFront.emit();
  device.time -= jump - MINUTE;
  expect(await wrong()).toBe(false);
});

test('reading the status tells of a jump, and writes nothing', async () => {
  const { clinic, device } = await offlineDevice();
  const statements = [];
  clinic.beforeStatement = (sql) => void statements.push(sql);
  device.time += 2 * DAY;
  expect((await clinic.app.syncStatus()).clockWrong).toBe(true);
  expect(new Set(statements.map((sql) => /\w+/.exec(sql)[0].toLowerCase()))).toEqual(new Set(['select']));
});

test('the watcher stores a jump by itself, though nothing reads the status', async () => {
  const { clinic, device } = await offlineDevice();
  const wait = fakeTimers();
  onTestFinished(clinic.app.startAutoSync());
  device.time += 2 * DAY;
  await wait(20 * SECOND);
  await expect
    .poll(() => clinic.app.store.read(({ values }) => values.get('clockWatch')))
    .toMatchObject({ aheadBy: 2 * DAY });
  await clinic.relaunch();
  expect((await clinic.app.syncStatus()).clockWrong).toBe(true);
});

test('a jump of 10 years while the app is closed is noticed, and no days are counted by it', async () => {
  const { clinic, device } = await offlineDevice();
  await clinic.register();
  device.time += 10 * YEAR;
  await clinic.relaunch();
  const [first, ...rest] = statusNotes(english, await clinic.app.syncStatus(), TODAY);
  expect(first).toMatchObject({ message: expect.stringContaining('clock looks wrong'), action: 'confirm_clock' });
  expect(rest).toMatchObject([{ message: 'Sign in to upload' }]);
});

test('sleep, and months of daily use with no signal, are not jumps', async () => {
  const { clinic, device, wrong } = await offlineDevice();
  for (let month = 0; month < 6; month += 1) {
    device.time += 31 * DAY;
    if (month % 2) await clinic.relaunch();
    else device.leftFront.emit();
    expect(await wrong()).toBe(false);
  }
});

test('setting a clock right that had reset to 2010 is not a jump', async () => {
  const { clinic, device, wrong } = await offlineDevice();
  device.time -= 17 * YEAR;
  expect(await wrong()).toBe(true);
  device.time = NOON + 3 * DAY;
  await clinic.relaunch();
  expect(await wrong()).toBe(false);
});

test('after a year in a drawer, the user or the server can say that the clock is right', async () => {
  const { clinic, device, wrong, hearServerTime } = await offlineDevice();
  for (const vouch of [() => clinic.app.clock.confirm(), () => hearServerTime(device.time)]) {
    device.time += YEAR;
    await clinic.relaunch();
    expect(await wrong()).toBe(true);
    device.setConnection({ connected: true });
    await clinic.signIn(clinic.viewer.email);
    await vouch();
    expect(await wrong()).toBe(false);
  }
});

test('a server that was 10 years ahead for one answer does no lasting harm', async () => {
  const { wrong, hearServerTime } = await offlineDevice();
  await hearServerTime(NOON + 10 * YEAR);
  expect(await wrong()).toBe(true);
  await hearServerTime(NOON);
  expect(await wrong()).toBe(false);
});

test('a correction made after the clock is set right replaces the version from years ahead', async () => {
  const clinic = await openClinic();
  clinic.device.time += 10 * YEAR;
  await clinic.signIn(clinic.viewer.email);
  const localId = await clinic.register({ pulseBpm: '72' });
  clinic.loseBatchReplies();
  await clinic.sync();
  clinic.faults.clear();
  clinic.device.time = NOON;
  await clinic.edit(localId, { pulseBpm: '92' });
  await clinic.sync();
  expect(await clinic.server.exportPatients()).toMatchObject([{ vitals: { pulseBpm: 92 } }]);
});
