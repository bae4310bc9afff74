import { describe, expect, test } from 'vitest';

import { aPatient, ENGINES, startApi } from './harness';

const HEADERS = { 'device-id': 'phone-1', 'app-version': '1.2.3', 'records-waiting': '4' };

describe.each(ENGINES)('on %s', (engine) => {
  test('a check-in is answered for anyone, and noted only for a signed-in phone', async () => {
    const { db, device, stranger } = await startApi(engine);
    const devices = () => db.selectFrom('devices').selectAll().execute();
    expect((await stranger.send('/health', { headers: HEADERS })).body).toMatchObject({ ok: true, lastReceipt: 0 });
    expect(await devices()).toEqual([]);
    await device.send('/health', { headers: HEADERS });
    expect(await devices()).toMatchObject([{ deviceId: 'phone-1', userId: device.userId, waiting: 4, drafts: null }]);
    await device.send('/health', { headers: { ...HEADERS, 'drafts-held': '2' } });
    expect(await devices()).toMatchObject([{ waiting: 4, drafts: 2 }]);
    for (const bad of [
      { 'device-id': 'x'.repeat(65) },
      { 'records-waiting': '-1' },
      { 'records-waiting': '1e99' },
      { 'drafts-held': 'x' },
    ]) {
      expect((await device.send('/health', { headers: { ...HEADERS, ...bad } })).status).toBe(400);
    }
  });

  test('a write is stored only with its receipt, and only on top of the one before', async () => {
    const { device, exportPatients } = await startApi(engine);
    const checkIn = async () => (await device.send('/health', { headers: HEADERS })).body;
    const asked = { registryId: (await checkIn()).registry.id, deviceId: 'phone-1' };
    const upload = async (receipt) =>
      (await device.post('/patients/batch', { patients: [aPatient()], receipt: { ...asked, ...receipt } })).body;

    expect(await upload({ after: 0, number: 5 })).toMatchObject({ results: [{ ok: true }], receipt: 5 });
    expect(await upload({ after: 0, number: 3 })).toMatchObject({ receipt: 3 });
    expect(await upload({ after: 6, number: 7 })).toEqual({ results: [], declined: true });
    expect(await upload({ after: 5, number: 8, registryId: 'another' })).toEqual({ results: [], declined: true });
    const localIds = (await exportPatients()).map(({ localId }) => localId);
    const withdrawal = await device.post('/patients/withdraw', {
      localIds,
      receipt: { ...asked, after: 6, number: 9 },
    });
    expect(withdrawal.body).toEqual({ localIds: [], declined: true });
    expect([(await checkIn()).lastReceipt, (await exportPatients()).length]).toEqual([5, 2]);
  });

  test('only a signed-in phone learns which authors have an account', async () => {
    const { device, stranger } = await startApi(engine);
    const body = { userIds: [device.userId, 'nobody'] };
    expect((await device.post('/patients/authors', body)).body.userIds).toEqual([device.userId]);
    expect((await stranger.post('/patients/authors', body)).status).toBe(401);
  });
});
