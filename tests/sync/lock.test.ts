import { expect, test } from 'vitest';

import { DAY, MINUTE } from '@/lib/domain/time/moments';
import { signInWithoutHash } from '@/lib/storage/sqlite/migrations/signInWithoutHash';

import { PASSWORD, REGISTRAR } from '../support/accounts';
import { openClinic } from '../support/clinic';
import { NOON } from '../support/device';
import { changePassword, cutOff, reconnect } from '../support/sharedDevice';

const RESET_CLOCK = Date.parse('2010-01-01');

async function offlineClinic() {
  const clinic = await openClinic();
  cutOff(clinic);
  const state = () => clinic.app.sessions.lockState();
  const stateAt = (time: number) => ((clinic.device.time = time), state());
  return { clinic, state, stateAt, stateAfter: (ms: number) => stateAt(clinic.device.time + ms) };
}

test('a phone found six months later asks for the password, which works with no signal', async () => {
  const { clinic, state, stateAfter } = await offlineClinic();
  expect(await stateAfter(180 * DAY)).toBe('needs_password');
  await clinic.app.sessions.continueOffline();
  await clinic.app.sessions.signIn(REGISTRAR, 'guess');
  await clinic.relaunch();
  expect(await state()).toBe('needs_password');
  await clinic.signIn(REGISTRAR);
  expect(await state()).toBe('open');
});

test('an offline sign-in doesn’t prolong the 30 days, and after them it lasts a day', async () => {
  const { clinic, stateAfter } = await offlineClinic();
  await stateAfter(20 * DAY);
  await clinic.signIn(REGISTRAR);
  expect([await stateAfter(10 * DAY), await stateAfter(MINUTE)]).toEqual(['open', 'needs_password']);
  await clinic.signIn(REGISTRAR);
  await clinic.relaunch();
  expect([await stateAfter(DAY), await stateAfter(MINUTE)]).toEqual(['open', 'needs_password']);
});

test('once it has asked, setting the clock back opens nothing', async () => {
  const { clinic, stateAt } = await offlineClinic();
  await stateAt(NOON + 31 * DAY);
  await clinic.relaunch();
  for (const time of [NOON + DAY, RESET_CLOCK, NOON]) expect(await stateAt(time)).toBe('needs_password');
});

test('the days also count on a clock that has reset, and setting it right costs none', async () => {
  const { stateAt } = await offlineClinic();
  for (const time of [RESET_CLOCK, NOON + 10 * DAY, RESET_CLOCK, RESET_CLOCK + 20 * DAY]) {
    expect(await stateAt(time)).toBe('open');
  }
  expect(await stateAt(RESET_CLOCK + 21 * DAY)).toBe('needs_password');
});

test('the server’s word gives 30 days from when the password was typed', async () => {
  const { clinic, stateAfter } = await offlineClinic();
  await stateAfter(32 * DAY);
  await clinic.signIn(REGISTRAR);
  await stateAfter(DAY / 2);
  await reconnect(clinic);
  expect([await stateAfter(29.5 * DAY), await stateAfter(MINUTE)]).toEqual(['open', 'needs_password']);
});

test('an app left running for months doesn’t open itself when the signal returns, but uploads', async () => {
  const { clinic, state } = await offlineClinic();
  clinic.device.time += 32 * DAY;
  await clinic.signIn(REGISTRAR);
  await clinic.register();
  clinic.device.time += 180 * DAY;
  await reconnect(clinic);
  expect([await state(), (await clinic.sync()).uploaded]).toEqual(['needs_password', 1]);
});

test('a password that the phone had to forget is no way round, also across the upgrade', async () => {
  const { clinic, stateAfter } = await offlineClinic();
  await reconnect(clinic);
  await changePassword(clinic, REGISTRAR, 'another password');
  await clinic.app.sessions.signIn(REGISTRAR, PASSWORD);
  clinic.device.database.exec(signInWithoutHash);
  expect([await clinic.app.sessions.offlineEmails(), await stateAfter(31 * DAY)]).toEqual([[], 'needs_password']);
});

test('a session that an earlier release began ends 30 days after its sign-in', async () => {
  const { clinic, stateAfter } = await offlineClinic();
  await clinic.app.store.write(({ values }) => values.set('openTerm', null));
  expect([await stateAfter(30 * DAY), await stateAfter(MINUTE)]).toEqual(['open', 'needs_password']);
});
