import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { DAY } from '@/lib/domain/time/moments';

import { scratchFolder } from '../server/harness';
import { PASSWORD, REGISTRAR } from '../support/accounts';
import { Device } from '../support/device';
import { openDeviceCopy } from '../support/deviceDatabase';
import { apiOver } from '../support/link';
import { frozenFile, frozenJson } from './frozen';
import { frozenDevice } from './frozenDevice';
import { frozenServer } from './frozenServer';

const { time, keystore, shown } = frozenJson('device.json');
const { refusal: _refusal, ...session } = shown.session;

async function upgradedWith(storedSession: string) {
  const device = new Device(openDeviceCopy(frozenFile('device.db'), path.join(scratchFolder(), 'patients.db')));
  onTestFinished(() => void device.database.close());
  device.database.prepare(`UPDATE stored_values SET value = ? WHERE key = 'session'`).run(storedSession);
  device.time = time;
  device.secrets.set('token', keystore.token);
  const server = await frozenServer('SQLite');
  const { sessions } = await device.launch(apiOver((request) => request.deliver(), server));
  const headers = { authorization: `Bearer ${keystore.token}` };
  return {
    device,
    sessions,
    oldTokenGets: async () => (await server.app.inject({ url: '/master', headers })).statusCode,
  };
}

const upgraded = (refusal) => upgradedWith(JSON.stringify({ ...session, refusal }));

test('a released session goes on with its token, which a later sign-in replaces and ends', async () => {
  const { sessions, oldTokenGets } = await upgraded(null);
  await sessions.checkTokens();
  expect(await sessions.current()).toEqual({ ...session, tokenRefused: false });
  expect(await sessions.credentials()).toMatchObject({ token: keystore.token });
  expect([await sessions.emailOf(session.userId), await sessions.offlineEmails()]).toEqual([REGISTRAR, []]);
  await sessions.signIn(REGISTRAR, PASSWORD);
  await sessions.checkTokens();
  expect([await sessions.offlineEmails(), await oldTokenGets()]).toEqual([[REGISTRAR], 401]);
});

test('after 30 days it may go on offline, a day at a time, until the phone has seen its password', async () => {
  const { device, sessions } = await upgraded(null);
  expect(await sessions.lockState()).toBe('open');
  for (const days of [31, 2]) {
    device.time += days * DAY;
    expect(await sessions.lockState()).toBe('may_continue_offline');
    await sessions.continueOffline();
    expect(await sessions.lockState()).toBe('open');
  }
  await sessions.signIn(REGISTRAR, PASSWORD);
  device.time += 31 * DAY;
  expect(await sessions.lockState()).toBe('needs_password');
});

test('one that was stuck on "Sign in to upload" has its token tried again', async () => {
  const { sessions } = await upgraded('sign_in');
  expect(await sessions.credentials()).toBe('sign_in');
  await sessions.checkTokens();
  expect(await sessions.credentials()).toMatchObject({ token: keystore.token });
});

test('one that was disabled is signed out', async () => {
  const { sessions } = await upgraded('account_disabled');
  expect([await sessions.current(), await sessions.signOutReason()]).toEqual([null, 'account_disabled']);
});

test('one that is cut off doesn’t stop the upgrade, and its token is ended', async () => {
  const { sessions, oldTokenGets } = await upgradedWith('{"userId":');
  await sessions.checkTokens();
  expect([await sessions.current(), await oldTokenGets()]).toEqual([null, 401]);
});

test('a phone from the second release asks for the password six months on, and takes it with no signal', async () => {
  const { device, app } = await frozenDevice(2);
  device.setConnection({ connected: false });
  expect(await app.sessions.lockState()).toBe('open');
  device.time += 180 * DAY;
  expect(await app.sessions.lockState()).toBe('needs_password');
  expect(await app.sessions.signIn(REGISTRAR, PASSWORD)).toBeNull();
  expect(await app.sessions.lockState()).toBe('open');
});
