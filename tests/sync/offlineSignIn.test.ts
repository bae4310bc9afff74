import { scryptSync } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { DAY, MINUTE, SECOND } from '@/lib/domain/time/moments';
import { slowHash } from '@/lib/session/slowHash';

import { PASSWORD, REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { BATCH } from '../support/clinic';
import { fakeTimers } from '../support/fakeTimers';
import { json, webPage } from '../support/link';
import { changePassword, cutOff, LOGIN, reconnect, sharedDevice, whoIsIn } from '../support/sharedDevice';

const NEW_PASSWORD = 'another password';

const signIn = (clinic, email = SECOND_REGISTRAR, password = PASSWORD) => clinic.app.sessions.signIn(email, password);
const refusal = async (...args: Parameters<typeof signIn>) => (await signIn(...args))?.code;

test('the phone’s hash is scrypt', async () => {
  expect(await slowHash('pässword', 'salt')).toBe(scryptSync('pässword', 'salt', 32, { N: 2048 }).toString('hex'));
});

describe('with no signal', () => {
  test('a colleague signs in, works at her own site, and her patients are hers', async () => {
    const clinic = await sharedDevice();
    const { settings } = clinic.app;
    const [first, second] = (await clinic.app.lists.siteOptions('')).items;
    await settings.chooseSite(clinic.colleagueId, second.id);
    await settings.chooseSite(clinic.viewer.userId, first.id);
    const mine = clinic.viewer.userId;
    await clinic.register();
    cutOff(clinic);
    await clinic.relaunch();

    await clinic.signIn(' Registrar2@Example.ORG ');
    expect(await settings.site(clinic.viewer.userId)).toMatchObject({ id: second.id });
    await clinic.register();
    expect(await clinic.queueState()).toBe('offline');

    await reconnect(clinic);
    await clinic.sync();
    expect(await clinic.server.exportPatients()).toMatchObject([
      { createdBy: mine, uploadedBy: clinic.colleagueId },
      { createdBy: clinic.colleagueId, uploadedBy: clinic.colleagueId },
    ]);
  });

  test('a wrong password and an unknown account are refused, and nobody is switched', async () => {
    const clinic = await sharedDevice();
    cutOff(clinic);
    expect(await refusal(clinic, SECOND_REGISTRAR, 'guess')).toBe('unauthorized');
    expect(await refusal(clinic, SUPERVISOR)).toBe('no_connection');
    expect(await whoIsIn(clinic)).toBe(REGISTRAR);
  });

  test.each([32, 3650])('on day %i a colleague signs in, and uploads wait for the server’s word', async (days) => {
    const clinic = await sharedDevice();
    cutOff(clinic);
    clinic.device.time += days * DAY;
    expect(await clinic.app.sessions.offlineEmails()).toEqual([SECOND_REGISTRAR, REGISTRAR]);
    expect(await refusal(clinic, SECOND_REGISTRAR, 'guess')).toBe('unauthorized');
    await clinic.signIn(SECOND_REGISTRAR);
    await clinic.register();

    clinic.device.setConnection({ connected: true });
    expect([(await clinic.uploadNow()).end, clinic.sent(BATCH)]).toEqual(['sign_in', []]);
    await reconnect(clinic);
    expect((await clinic.sync()).uploaded).toBe(1);
  });

  test('a new password is refused as one that may need internet, which the server’s refusal is not', async () => {
    const clinic = await sharedDevice();
    await changePassword(clinic, SECOND_REGISTRAR, NEW_PASSWORD);
    expect(await signIn(clinic, SECOND_REGISTRAR, 'guess')).not.toHaveProperty('checkedOffline');
    cutOff(clinic);
    expect(await signIn(clinic, SECOND_REGISTRAR, NEW_PASSWORD)).toEqual({
      code: 'unauthorized',
      checkedOffline: true,
    });
  });

  test('a clock that jumps and returns, or resets to 2010, locks nobody out', async () => {
    const clinic = await sharedDevice();
    cutOff(clinic);
    clinic.device.time += 3650 * DAY;
    expect(await signIn(clinic)).toBeNull();
    clinic.device.time -= 3650 * DAY;
    expect(await signIn(clinic)).toBeNull();
    clinic.device.time = Date.parse('2010-01-01');
    expect(await signIn(clinic, REGISTRAR)).toBeNull();
  });

  test('a sign-in made while the clock was 10 years ahead doesn’t upload for 10 years', async () => {
    const clinic = await sharedDevice();
    clinic.device.time = Date.now() + 3650 * DAY;
    await clinic.signIn(SUPERVISOR);
    cutOff(clinic);
    clinic.device.time = Date.now() + DAY;
    expect(await clinic.queueState()).toBe('all_sent');
    clinic.device.time = Date.now() + 36 * DAY;
    expect(await clinic.queueState()).toBe('sign_in');
  });

  test('the database holds no password or token, and equal passwords have unlike hashes', async () => {
    const clinic = await sharedDevice();
    const { token } = await clinic.app.sessions.credentials();
    cutOff(clinic);
    await signIn(clinic);
    const rows = clinic.device.database.prepare('SELECT * FROM stored_values').all();
    const outsideKeystore = JSON.stringify([rows, [...clinic.device.preferences]]);
    expect(outsideKeystore).not.toContain(token);
    expect(outsideKeystore + [...clinic.device.secrets.values()]).not.toContain(PASSWORD);
    const known = await clinic.app.store.read(({ values }) => values.get('knownAccounts'));
    expect(new Set(known.map(({ password }) => password.hash)).size).toBe(2);
  });
});

describe('wrong tries', () => {
  async function afterFiveGuesses() {
    const clinic = await sharedDevice();
    cutOff(clinic);
    for (let count = 0; count < 5; count += 1) {
      expect(await refusal(clinic, SECOND_REGISTRAR, 'guess')).toBe('unauthorized');
    }
    return clinic;
  }

  test('bring waits that double up to 5 minutes, which the right password ends', async () => {
    const clinic = await afterFiveGuesses();
    for (const wait of [30, 60, 120, 240, 300, 300].map((seconds) => seconds * SECOND)) {
      expect(await signIn(clinic)).toEqual({ code: 'rate_limited', wait });
      clinic.device.uptime += wait;
      expect(await refusal(clinic, SECOND_REGISTRAR, 'guess')).toBe('unauthorized');
    }
    clinic.device.uptime += 5 * MINUTE;
    expect(await signIn(clinic)).toBeNull();
    expect(await refusal(clinic, SECOND_REGISTRAR, 'guess')).toBe('unauthorized');
    expect(await signIn(clinic)).toBeNull();
  });

  test('aren’t forgiven by a restart or by setting the clock', async () => {
    const clinic = await afterFiveGuesses();
    clinic.device.time += DAY;
    expect(await refusal(clinic)).toBe('rate_limited');
    clinic.device.uptime += 10 * SECOND;
    await clinic.relaunch();
    expect(await signIn(clinic)).toEqual({ code: 'rate_limited', wait: 30 * SECOND });
  });

  test('hold up neither a colleague nor a sign-in that the server accepts', async () => {
    const clinic = await afterFiveGuesses();
    expect(await signIn(clinic, REGISTRAR)).toBeNull();
    await reconnect(clinic);
    expect(await signIn(clinic)).toBeNull();
  });
});

describe('the server’s answer wins', () => {
  test('a changed password is refused, and then no longer works offline', async () => {
    const clinic = await sharedDevice();
    await changePassword(clinic, SECOND_REGISTRAR, NEW_PASSWORD);
    expect(await refusal(clinic)).toBe('unauthorized');
    cutOff(clinic);
    expect(await refusal(clinic)).toBe('no_connection');
  });

  test('a new password replaces the old one, and a slip forgets nothing', async () => {
    const clinic = await sharedDevice();
    await changePassword(clinic, SECOND_REGISTRAR, NEW_PASSWORD);
    expect(await signIn(clinic, SECOND_REGISTRAR, NEW_PASSWORD)).toBeNull();
    expect(await refusal(clinic, SECOND_REGISTRAR, 'slip')).toBe('unauthorized');
    cutOff(clinic);
    expect(await refusal(clinic)).toBe('unauthorized');
    expect(await signIn(clinic, SECOND_REGISTRAR, NEW_PASSWORD)).toBeNull();
  });

  test('"too many tries" is an answer', async () => {
    const clinic = await sharedDevice();
    clinic.faults.set(LOGIN, async () => json(429, { error: 'Wait' }, { 'retry-after': '120' }));
    expect(await signIn(clinic)).toMatchObject({ code: 'rate_limited', wait: 2 * MINUTE });
  });

  test.each([webPage(200), webPage(302), webPage(401), webPage(403), json(500, { error: 'Down' })])(
    'a page or an error with status $status is not',
    async (reply) => {
      const clinic = await sharedDevice();
      clinic.faults.set(LOGIN, async () => reply);
      expect(await refusal(clinic, SECOND_REGISTRAR, 'guess')).toBe('unauthorized');
      expect(await signIn(clinic)).toBeNull();
    },
  );

  test('an old password used offline pauses uploads at the next connection, and takes no screen away', async () => {
    const clinic = await sharedDevice();
    await changePassword(clinic, SECOND_REGISTRAR, NEW_PASSWORD);
    cutOff(clinic);
    await clinic.signIn(SECOND_REGISTRAR);
    await clinic.register();
    await reconnect(clinic);
    await clinic.sync();
    expect([await whoIsIn(clinic), await clinic.queueState()]).toEqual([SECOND_REGISTRAR, 'sign_in']);
    expect(await clinic.app.sessions.offlineEmails()).toEqual([REGISTRAR]);
  });
});

describe('over a slow link', () => {
  async function slowSignIn(clinic, email, password, abandoned?) {
    const pass = fakeTimers();
    const stalled = clinic.stall(LOGIN);
    const outcome = clinic.app.sessions.signIn(email, password, { abandoned });
    return { outcome, pass, answer: await stalled };
  }

  test('a known user is in after 3 seconds, and the late answer renews her 30 days in place', async () => {
    const clinic = await sharedDevice();
    clinic.device.time += 20 * DAY;
    const { outcome, pass, answer } = await slowSignIn(clinic, SECOND_REGISTRAR, PASSWORD);
    await pass(3 * SECOND);
    expect(await outcome).toBeNull();
    const { signInId } = await clinic.app.sessions.current();
    answer();
    const lastOnlineAuthAt = new Date(clinic.device.time).toISOString();
    await expect.poll(clinic.app.sessions.current).toMatchObject({ signInId, lastOnlineAuthAt });
  });

  test.each([
    ['wrong_password', (clinic) => changePassword(clinic, SECOND_REGISTRAR, NEW_PASSWORD)],
    ['account_disabled', (clinic) => clinic.server.setUserEnabled(SECOND_REGISTRAR, false)],
  ])('a late refusal takes the sign-in back: %s', async (reason, officeActs) => {
    const clinic = await sharedDevice();
    await officeActs(clinic);
    const { outcome, pass, answer } = await slowSignIn(clinic, SECOND_REGISTRAR, PASSWORD);
    await pass(3 * SECOND);
    expect(await outcome).toBeNull();
    answer();
    await expect.poll(clinic.app.sessions.signOutReason).toBe(reason);
    expect([await whoIsIn(clinic), await clinic.app.sessions.offlineEmails()]).toEqual([null, [REGISTRAR]]);
  });

  test('a new password that is accepted too late switches nobody, and works at the next try', async () => {
    const clinic = await sharedDevice();
    await changePassword(clinic, SECOND_REGISTRAR, NEW_PASSWORD);
    const { outcome, pass, answer } = await slowSignIn(clinic, SECOND_REGISTRAR, NEW_PASSWORD);
    await pass(10 * SECOND);
    expect(await outcome).toMatchObject({ code: 'unauthorized' });
    const kept = new Promise((resolve) => clinic.app.sessions.signedIn.subscribe(resolve));
    answer();
    await kept;
    expect(await whoIsIn(clinic)).toBe(REGISTRAR);
    cutOff(clinic);
    expect(await signIn(clinic, SECOND_REGISTRAR, NEW_PASSWORD)).toBeNull();
  });

  test.each([SECOND_REGISTRAR, SUPERVISOR])('an abandoned sign-in as %s switches nobody', async (email) => {
    const clinic = await sharedDevice();
    const abandoned = new AbortController();
    const { outcome, pass, answer } = await slowSignIn(clinic, email, PASSWORD, abandoned.signal);
    abandoned.abort();
    await pass(5 * SECOND);
    const kept = new Promise((resolve) => clinic.app.sessions.signedIn.subscribe(resolve));
    answer();
    await Promise.all([outcome, kept]);
    expect(await clinic.app.sessions.current()).toEqual(clinic.viewer);
  });
});
