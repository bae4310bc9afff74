import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createHttpApi } from '@/lib/api/api';
import { toWire } from '@/lib/domain/people/patient';
import { createStandInApi } from '@/tests/support/standInApi';

import { PASSWORD, REGISTRAR, SECOND_REGISTRAR } from '../support/accounts';
import { AT, storedPatient } from '../support/patients';
import { startTestServer } from '../support/server';

function standIn() {
  const accounts = [
    { email: REGISTRAR, password: PASSWORD, role: 'registrar' },
    { email: SECOND_REGISTRAR, password: PASSWORD, role: 'registrar', disabled: true },
  ];
  const sites = [{ id: 'site-1', code: 'S1', name: 'Site', region: '', active: true, updatedAt: AT }];
  const items = [{ id: '1', listType: 'sex', code: 'F', label: 'Female', sortOrder: 1, active: true, updatedAt: AT }];
  return createStandInApi(accounts, { version: 1, sites, items }, Date.now);
}

async function standInBackend() {
  const api = standIn();
  return { api, stored: async () => api.stored(), close: () => undefined };
}

async function realBackend() {
  const server = await startTestServer();
  await server.setUserEnabled(SECOND_REGISTRAR, false);
  return { api: createHttpApi({ baseURL: server.url }), stored: server.exportPatients, close: server.close };
}

describe.each([
  ['the stand-in', standInBackend],
  ['the real server', realBackend],
])('%s', (_, start) => {
  let backend, api, token, master, record;
  const upload = async (...patients) => (await api.uploadBatch(token, patients)).body.results;

  beforeEach(async () => {
    backend = await start();
    api = backend.api;
    const login = await api.login(REGISTRAR, PASSWORD);
    token = login.body.token;
    master = (await api.pullMaster(token, null)).body;
    record = (text, changes) =>
      toWire(storedPatient(text, { siteId: master.sites[0].id, createdBy: login.body.userId, ...changes }));
  });
  afterEach(() => backend.close());

  test('signs in whatever the e-mail’s case, and gives its time', async () => {
    const reply = await api.login(' Registrar@Example.ORG ', PASSWORD);
    expect(reply.body).toMatchObject({ email: REGISTRAR, role: 'registrar' });
    expect(Date.parse(reply.body.tokenExpiresAt) - reply.serverTime).toBeGreaterThan(29.9 * 86_400_000);
  });

  test('says "disabled" only after the right password', async () => {
    const attempts = [
      api.login(REGISTRAR, 'wrong'),
      api.login(SECOND_REGISTRAR, 'wrong'),
      api.login(SECOND_REGISTRAR, PASSWORD),
    ];
    expect((await Promise.all(attempts)).map(({ failure }) => failure.code)).toEqual([
      'unauthorized',
      'unauthorized',
      'forbidden',
    ]);
  });

  test('needs a valid token for all but health', async () => {
    expect((await api.health('bad')).ok).toBe(true);
    for (const call of [
      api.pullMaster('bad', null),
      api.uploadBatch('bad', [record()]),
      api.withdraw('bad', [record().localId]),
    ]) {
      expect((await call).failure.code).toBe('unauthorized');
    }
  });

  test('gives only the master changes after `since`', async () => {
    const newest = [...master.sites, ...master.items]
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1);
    expect(master.items.length).toBeGreaterThan(0);
    expect((await api.pullMaster(token, newest)).body).toEqual({ version: master.version, sites: [], items: [] });
  });

  test('keeps one row for a record, in its newest version', async () => {
    const first = record({ pulseBpm: '72' });
    const second = { ...first, updatedAt: '2027-01-06T12:00:00.001Z', vitals: { ...first.vitals, pulseBpm: 92 } };
    const results = [...(await upload(first)), ...(await upload(second)), ...(await upload(first))];
    expect(results).toEqual(Array(3).fill({ localId: first.localId, ok: true, serverId: results[0].serverId }));
    expect(await backend.stored()).toMatchObject([second]);
  });

  test('refuses a bad record alone, and a batch over 20 whole', async () => {
    const [good, bad] = [record(), record({ givenName: 'Ruma2' })];
    expect(await upload(bad, good)).toMatchObject([
      { localId: bad.localId, ok: false, error: expect.stringContaining('givenName') },
      { localId: good.localId, ok: true },
    ]);
    expect(
      (
        await api.uploadBatch(
          token,
          Array.from({ length: 21 }, () => record()),
        )
      ).failure.code,
    ).toBe('bad_request');
    expect(await backend.stored()).toHaveLength(1);
  });

  test('lets a withdrawal beat both an earlier and a later arrival', async () => {
    const [early, late] = [record(), record()];
    await upload(early);
    const localIds = [early.localId, late.localId];
    expect((await api.withdraw(token, localIds)).body.localIds.toSorted()).toEqual(localIds.toSorted());
    await upload(late);
    expect(await backend.stored()).toEqual([]);
  });
});

test('the stand-in can be slow, or return 500 or 401', async ({ onTestFinished }) => {
  const api = standIn();
  const { token } = (await api.login(REGISTRAR, PASSWORD)).body;
  const upload = () => api.uploadBatch(token, [toWire(storedPatient())]);
  api.mode = 500;
  expect((await upload()).failure.code).toBe('server_error');
  api.mode = 401;
  expect((await upload()).failure.code).toBe('unauthorized');

  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  api.mode = 'slow';
  void upload();
  await vi.advanceTimersByTimeAsync(api.delay - 1);
  expect(api.stored()).toHaveLength(0);
  await vi.advanceTimersByTimeAsync(1);
  expect(api.stored()).toHaveLength(1);
});
