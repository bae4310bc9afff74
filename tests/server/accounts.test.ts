import { afterEach, describe, expect, test, vi } from 'vitest';
import * as z from 'zod';

import { DAY, MINUTE } from '@/lib/domain/time/moments';
import { loginReplySchema } from '@/lib/domain/wire/accounts';
import { hashPassword, PASSWORD_COST, passwordMatches } from '@/server/accounts/secrets';
import { addUser, setPassword, setRole } from '@/server/accounts/users';
import { up as upgradeAccounts } from '@/server/database/migrations/0005_accounts';
import { SIGN_IN_LIMITS } from '@/server/limits';

import { CHEAP_PASSWORD_COST } from '../support/server';
import { aPatient, clientOf, COLLEAGUE, ENGINES, REGISTRAR, signedIn, startApi } from './harness';

afterEach(() => void vi.useRealTimers());

function moveClock(ms: number) {
  vi.setSystemTime(Date.now() + ms);
}

async function statusesOf(client) {
  const calls = [client.send('/auth/me'), client.pull(), client.upload(aPatient()), client.withdraw()];
  return (await Promise.all(calls)).map(({ status }) => status);
}

test('a password hash is salted, slow by default, and blind to how accents are composed', async () => {
  const [first, second] = await Promise.all([1, 2].map(() => hashPassword('caf\u00E9 au lait', PASSWORD_COST)));
  expect(first).toMatch(/^scrypt\$32768\$8\$3\$/);
  expect(first).not.toBe(second);
  expect(await passwordMatches('cafe\u0301 au lait', first!)).toBe(true);
  expect(await passwordMatches('cafe au lait', first!)).toBe(false);
});

describe.each(ENGINES)('accounts on %s', (engine) => {
  test('sign-in ignores case and spaces in the e-mail, and stores no secret as given', async () => {
    const { stranger, db } = await startApi(engine);
    const reply = loginReplySchema.parse((await stranger.login('  Supervisor@Example.ORG ')).body);
    expect(reply).toMatchObject({ email: 'supervisor@example.org', role: 'supervisor' });
    expect(Date.parse(reply.tokenExpiresAt) - Date.now()).toBeGreaterThan(30 * DAY);

    await stranger.login('typed-in-the-wrong-field');
    const tables = ['users', 'tokens', 'signInAttempts'] as const;
    const stored = JSON.stringify(await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute())));
    for (const secret of [reply.token, 'demo-password', 'wrong-field']) expect(stored).not.toContain(secret);
  });

  test('an unknown account, a wrong password and a disabled account with a wrong password look alike', async () => {
    const { stranger, setUserEnabled } = await startApi(engine);
    await setUserEnabled(COLLEAGUE, false);
    for (const email of ['nobody@example.org', REGISTRAR, COLLEAGUE, 'nul\0@example.org', '']) {
      expect(await stranger.login(email, 'guess')).toMatchObject({ status: 401, body: { error: 'Wrong credentials' } });
    }
    expect(await stranger.login(COLLEAGUE)).toMatchObject({ status: 403, body: { error: 'Account disabled' } });
  });

  test('only health and sign-in answer without a valid token', async () => {
    const { url, exportPatients } = await startApi(engine);
    for (const client of [clientOf(url), clientOf(url, 'made-up')]) {
      expect((await client.send('/health')).body).toEqual({ ok: true });
      for (const reply of [await client.pull(), await client.upload(aPatient()), await client.withdraw()]) {
        expect(reply).toMatchObject({ status: 401, body: { error: expect.any(String) } });
      }
    }
    expect(await exportPatients()).toEqual([]);
  });

  test('disabling ends tokens for good, and says "disabled" to them until the account is enabled', async () => {
    const { device, stranger, setUserEnabled } = await startApi(engine);
    await setUserEnabled(REGISTRAR, true);
    expect((await device.pull()).status).toBe(200);

    await setUserEnabled(REGISTRAR, false);
    expect(await device.upload(aPatient())).toMatchObject({ status: 403, body: { error: 'Account disabled' } });
    moveClock(90 * DAY);
    expect((await device.send('/auth/me')).status).toBe(403);
    moveClock(-90 * DAY);

    await setUserEnabled(REGISTRAR, true);
    expect(await statusesOf(device)).toEqual([401, 401, 401, 401]);
    expect((await stranger.login(REGISTRAR)).status).toBe(200);
  });

  test('a phone is told "disabled" even if the office changed the password first', async () => {
    const { db, device, setUserEnabled } = await startApi(engine);
    await setPassword(db, REGISTRAR, 'another password', CHEAP_PASSWORD_COST);
    await setUserEnabled(REGISTRAR, false);
    expect(await statusesOf(device)).toEqual([403, 403, 403, 403]);
  });

  test('the upgrade ends the tokens of an account that was disabled already', async () => {
    const { db, url, device, setUserEnabled } = await startApi(engine);
    const colleague = await signedIn(url, COLLEAGUE);
    await db.updateTable('users').set({ enabled: 0 }).where('email', '=', REGISTRAR).execute();
    await upgradeAccounts(db.withoutPlugins());
    await setUserEnabled(REGISTRAR, true);
    expect([(await device.pull()).status, (await colleague.pull()).status]).toEqual([401, 200]);
  });

  test('signing out ends that token, and not the same user’s on another phone', async () => {
    const { url, device } = await startApi(engine);
    const otherDevice = await signedIn(url);
    expect(await device.post('/auth/logout', {})).toMatchObject({ status: 200, body: { ok: true } });
    expect(await statusesOf(device)).toEqual([401, 401, 401, 401]);
    expect((await device.post('/auth/logout', {})).status).toBe(401);
    expect(await statusesOf(otherDevice)).toEqual([200, 200, 200, 200]);
  });

  test('a token that was signed out is still told "disabled"', async () => {
    const { device, setUserEnabled } = await startApi(engine);
    await device.post('/auth/logout', {});
    await setUserEnabled(REGISTRAR, false);
    expect((await device.post('/auth/logout', {})).status).toBe(403);
  });

  test('a device that has checked in is told who is disabled, and a stranger nothing', async () => {
    const { db, url, device, stranger, setUserEnabled } = await startApi(engine);
    const colleague = await signedIn(url, COLLEAGUE);
    await setUserEnabled(COLLEAGUE, false);
    const checkIn = (client, deviceId) =>
      client.send('/health', { headers: { 'device-id': deviceId, 'app-version': '1', 'records-waiting': '0' } });
    const ask = async (deviceId) =>
      (await stranger.post('/auth/disabled', { deviceId, userIds: [device.userId, colleague.userId, 'nobody'] })).body;
    await checkIn(device, 'ours');
    await checkIn(stranger, 'made-up');
    await db.deleteFrom('tokens').execute();
    expect([await ask('ours'), await ask('made-up')]).toEqual([{ userIds: [colleague.userId] }, { userIds: [] }]);
    expect((await stranger.post('/auth/disabled', { deviceId: 'nul\0', userIds: [] })).status).toBe(400);
  });

  describe('a sign-in made after the backup', () => {
    /** Signs in after `before`, and then puts the accounts back as they were at first. */
    async function restored(before = async (_api) => undefined) {
      const api = await startApi(engine);
      const { db, url } = api;
      const users = await db.selectFrom('users').selectAll().execute();
      await before(api);
      const device = await signedIn(url);
      await db.deleteFrom('tokens').execute();
      for (const user of users) await db.updateTable('users').set(user).where('id', '=', user.id).execute();
      return { ...api, device };
    }

    async function disableAndEnable({ setUserEnabled }) {
      await setUserEnabled(REGISTRAR, false);
      await setUserEnabled(REGISTRAR, true);
    }

    test('lasts its term', async () => {
      const { device } = await restored();
      moveClock(34 * DAY);
      expect(await statusesOf(device)).toEqual([200, 200, 200, 200]);
      moveClock(2 * DAY);
      expect((await device.pull()).status).toBe(401);
    });

    test.each([
      ['a sign-out', ({ device }) => device.post('/auth/logout', {})],
      ['a new password', ({ db }) => setPassword(db, REGISTRAR, 'demo-password', CHEAP_PASSWORD_COST)],
      ['a disabling', disableAndEnable],
    ])('is ended by %s', async (_how, end) => {
      const api = await restored();
      await end(api);
      expect(await statusesOf(api.device)).toEqual([401, 401, 401, 401]);
    });

    test('is told "disabled"', async () => {
      const { device, setUserEnabled } = await restored();
      await setUserEnabled(REGISTRAR, false);
      expect((await device.pull()).status).toBe(403);
    });

    test('outlives a disabling that came before it, and not the next one', async () => {
      const api = await restored(async (api) => {
        await disableAndEnable(api);
        moveClock(MINUTE);
      });
      expect((await api.device.pull()).status).toBe(200);
      await disableAndEnable(api);
      expect((await api.device.pull()).status).toBe(401);
    });

    test('is ended by a disabling even if a wrong clock dated the one before', async () => {
      const api = await restored(async (api) => {
        moveClock(3650 * DAY);
        await disableAndEnable(api);
        moveClock(-3650 * DAY);
      });
      await disableAndEnable(api);
      expect((await api.device.pull()).status).toBe(401);
    });

    test('counts only as it was issued, and only in its own registry', async () => {
      const { url, device, setUserEnabled } = await restored();
      const colleague = await signedIn(url, COLLEAGUE);
      await setUserEnabled(COLLEAGUE, false);
      const parts = device.token.split('.');
      const altered = [
        parts.with(0, colleague.userId),
        parts.with(0, 'nobody'),
        parts.with(1, String(Number(parts[1]) + 1)),
        parts.with(4, `${parts[4]}A`),
        parts.slice(0, 4),
      ];
      for (const token of altered) expect((await clientOf(url, token.join('.')).pull()).status).toBe(401);
      expect((await clientOf((await startApi(engine)).url, device.token).pull()).status).toBe(401);
    });
  });

  test('a token’s holder is told of a new role', async () => {
    const { db, device } = await startApi(engine);
    await setRole(db, REGISTRAR, 'supervisor');
    expect((await device.send('/auth/me')).body).toEqual({
      userId: device.userId,
      email: REGISTRAR,
      role: 'supervisor',
    });
  });

  test('a clock 10 years ahead for one sign-in ends no other token, and leaves no lasting one', async () => {
    const { url, device, stranger } = await startApi(engine);
    moveClock(3650 * DAY);
    const duringJump = await signedIn(url);
    for (let count = 0; count < 10; count += 1) await stranger.login(COLLEAGUE, 'guess');
    moveClock(-3650 * DAY);
    expect((await device.pull()).status).toBe(200);
    expect((await duringJump.pull()).status).toBe(401);
    expect((await stranger.login(COLLEAGUE)).status).toBe(200);
  });

  test('an account that is added again has the same ID, which is no other registry’s', async () => {
    const { db, url, device } = await startApi(engine);
    await db.deleteFrom('tokens').execute();
    await db.deleteFrom('users').where('email', '=', REGISTRAR).execute();
    await addUser(db, { email: REGISTRAR, password: 'another password', role: 'registrar' }, CHEAP_PASSWORD_COST);
    expect((await signedIn(url, REGISTRAR, 'another password')).userId).toBe(device.userId);
    expect(z.uuid().safeParse(device.userId).success).toBe(true);
    expect((await startApi(engine)).device.userId).not.toBe(device.userId);
  });

  test('15 right sign-ins at once all succeed, even one try short of the limit', async () => {
    const { stranger } = await startApi(engine);
    for (let count = 0; count < 9; count += 1) await stranger.login(REGISTRAR, 'guess');
    const replies = await Promise.all(Array.from({ length: 15 }, () => stranger.login(REGISTRAR)));
    expect(replies.map(({ status }) => status)).toEqual(Array(15).fill(200));
  });

  test("a new password ends that account's tokens, and no one else's", async () => {
    const { url, db, device, stranger } = await startApi(engine);
    const colleague = await signedIn(url, COLLEAGUE);
    await setPassword(db, REGISTRAR, 'another password', CHEAP_PASSWORD_COST);
    expect((await device.pull()).status).toBe(401);
    expect((await colleague.pull()).status).toBe(200);
    expect((await stranger.login(REGISTRAR)).status).toBe(401);
    expect((await stranger.login(REGISTRAR, 'another password')).status).toBe(200);
  });

  test('a token works on day 34, beside a newer one, and not on day 36', async () => {
    const { url, device } = await startApi(engine);
    moveClock(34 * DAY);
    await signedIn(url);
    expect((await device.pull()).status).toBe(200);
    moveClock(2 * DAY);
    expect((await device.pull()).status).toBe(401);
  });

  test('a bad new account is refused with the cause', async () => {
    const { db } = await startApi(engine);
    const add = async (email: string, password: string) =>
      addUser(db, { email, password, role: 'registrar' }, CHEAP_PASSWORD_COST);
    await expect(add('no address', 'long enough password')).rejects.toThrow('not an e-mail address');
    await expect(add('new@example.org', 'short')).rejects.toThrow('10 to 200 characters');
    await expect(add('REGISTRAR@example.org', 'long enough password')).rejects.toThrow('already has an account');
  });

  test('ten guesses, even at once, pause one account for 15 minutes and leave the clinic working', async () => {
    const { stranger, device } = await startApi(engine, { signInLimits: { ...SIGN_IN_LIMITS, perAddress: 15 } });
    const replies = await Promise.all(Array.from({ length: 30 }, () => stranger.login(REGISTRAR, 'guess')));
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(20);

    const refused = await stranger.login(REGISTRAR);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(Number(refused.headers.get('retry-after'))).toBeLessThanOrEqual(15 * 60);
    expect((await stranger.login(COLLEAGUE)).status).toBe(200);
    expect((await device.pull()).status).toBe(200);

    moveClock(15 * MINUTE);
    expect((await stranger.login(REGISTRAR)).status).toBe(200);
  });

  test('right passwords never count, and a new password ends the pause', async () => {
    const { stranger, db } = await startApi(engine, {
      signInLimits: { ...SIGN_IN_LIMITS, perAccount: 2, perAddress: 3 },
    });
    for (let count = 0; count < 5; count += 1) expect((await stranger.login(REGISTRAR)).status).toBe(200);
    for (const status of [401, 401, 429]) expect((await stranger.login(REGISTRAR, 'guess')).status).toBe(status);
    await setPassword(db, REGISTRAR, 'another password', CHEAP_PASSWORD_COST);
    expect((await stranger.login(REGISTRAR, 'another password')).status).toBe(200);
  });

  test.each([
    { trustProxy: 'loopback', otherAddressGets: 200 },
    { trustProxy: '192.0.2.1', otherAddressGets: 429 },
  ])('the address limit believes only a trusted proxy: $trustProxy', async ({ trustProxy, otherAddressGets }) => {
    const { stranger } = await startApi(engine, { trustProxy, signInLimits: { ...SIGN_IN_LIMITS, perAddress: 3 } });
    const from = (address: string) => ({ 'x-forwarded-for': address });
    for (const name of ['a', 'b', 'c']) await stranger.login(`${name}@example.org`, 'guess', from('198.51.100.1'));
    expect((await stranger.login(REGISTRAR, undefined, from('198.51.100.1'))).status).toBe(429);
    expect((await stranger.login(REGISTRAR, undefined, from('198.51.100.2'))).status).toBe(otherAddressGets);
  });
});
