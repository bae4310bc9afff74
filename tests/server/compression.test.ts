import zlib, { gzipSync } from 'node:zlib';

import { expect, onTestFinished, test, vi } from 'vitest';

import { MIB, SERVER_LIMITS } from '@/server/limits';

import { patients, startApi } from './harness';

const post = (device, body, encoding = 'gzip') =>
  device.send('/patients/batch', { method: 'POST', body, headers: { 'content-encoding': encoding } });

test('a reply is compressed only for a client that asks', async () => {
  const { device } = await startApi('SQLite');
  const asking = (encoding) => device.send('/master', { headers: { 'accept-encoding': encoding } });
  const [packed, plain] = [await asking('gzip'), await asking('identity')];
  expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(packed.body).toEqual(plain.body);
});

test('a compressed batch is stored, and a cut, oversized or unknown one is refused', async () => {
  const { device, exportPatients } = await startApi('SQLite');
  const batch = JSON.stringify({ patients: patients(20) });
  const refusals = [
    await post(device, gzipSync(batch).subarray(0, -20)),
    await post(device, batch),
    await post(device, gzipSync(batch + ' '.repeat(SERVER_LIMITS.batchBytes))),
    await post(device, batch, 'br'),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([400, 400, 413, 415]);
  expect(await exportPatients()).toEqual([]);
  expect((await post(device, gzipSync(batch))).status).toBe(200);
  expect(await exportPatients()).toHaveLength(20);
});

test('a body that inflates to 1 GB is refused, and the inflating stops there', async () => {
  const createGunzip = vi.spyOn(zlib, 'createGunzip');
  onTestFinished(() => createGunzip.mockRestore());
  const { device } = await startApi('SQLite');
  // Members of a gzip file follow each other, so one is enough to make.
  const body = Buffer.concat(Array(100).fill(gzipSync(Buffer.alloc(10 * MIB, ' '))));
  expect(body.length).toBeLessThan(SERVER_LIMITS.batchBytes);
  createGunzip.mockClear();
  expect((await post(device, body)).status).toBe(413);
  const inflater = createGunzip.mock.results[0].value;
  await expect.poll(() => inflater.destroyed).toBe(true);
  expect(inflater.bytesWritten).toBeLessThan(body.length / 50);
  expect((await post(device, gzipSync(JSON.stringify({ patients: patients(1) })))).status).toBe(200);
});
