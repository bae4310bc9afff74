import { describe, expect, test } from 'vitest';

import { MINUTE, SECOND } from '@/lib/domain/time/moments';

import { BATCH, openClinic, patientsIn } from '../support/clinic';
import { fakeTimers } from '../support/fakeTimers';
import { json, webPage } from '../support/link';

const serverError = async () => json(500, { error: 'Down' });
const holds = (request, localId) => patientsIn(request).some((patient) => patient.localId === localId);

test('sends batches of 20, oldest first, and shows its progress', async () => {
  const clinic = await openClinic();
  const ids = await clinic.registerMany(45);
  const progress = [];
  clinic.faults.set(BATCH, ({ deliver }) => (progress.push(clinic.app.uploader.activity().progress), deliver()));
  expect(await clinic.sync()).toEqual({ end: 'finished', uploaded: 45, failed: 0 });
  expect(clinic.batchSizes()).toEqual([20, 20, 5]);
  expect(
    clinic
      .sent(BATCH)
      .flatMap(patientsIn)
      .map(({ localId }) => localId),
  ).toEqual(ids);
  expect(progress).toEqual([0, 20, 40].map((done) => ({ done, total: 45 })));
  expect(await clinic.app.syncStatus()).toMatchObject({ queueState: 'all_sent', progress: null });
});

test('a fourth patient submitted while three upload: the count is 4, then 1, then 0', async () => {
  const clinic = await openClinic();
  const queued = async () => (await clinic.app.syncStatus()).queued;
  await clinic.registerMany(3);
  const firstBatch = clinic.stall(BATCH);
  const pass = clinic.sync();
  const releaseFirst = await firstBatch;
  await clinic.register();
  expect(await queued()).toBe(4);
  const secondBatch = clinic.stall(BATCH);
  releaseFirst();
  const releaseSecond = await secondBatch;
  expect(await queued()).toBe(1);
  releaseSecond();
  await pass;
  expect(await queued()).toBe(0);
});

test.each([400, 413, 422])(
  '45 pending and a %i for any batch with the third: 44 Uploaded, 1 Failed',
  async (status) => {
    const clinic = await openClinic();
    const ids = await clinic.registerMany(45);
    clinic.faults.set(BATCH, async (request) =>
      holds(request, ids[2]) ? json(status, { error: 'Bad' }) : request.deliver(),
    );
    await clinic.sync();
    expect(await clinic.counts()).toMatchObject({ uploaded: 44, failed: 1 });
    const attempts = (await Promise.all(ids.map(clinic.upload))).map(({ attemptCount }) => attemptCount);
    expect(attempts).toEqual(ids.map((_, at) => (at === 2 ? 1 : 0)));
  },
);

test('a server that declines every batch gets two in a pass, which use no attempt', async () => {
  const clinic = await openClinic();
  const localId = await clinic.register();
  clinic.faults.set(BATCH, async () => json(200, { results: [], declined: true }));
  expect((await clinic.sync()).end).toBe('declined');
  expect(clinic.batchSizes()).toEqual([1, 1]);
  expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 0 });
  expect(await clinic.queueState()).toBe('unreachable');
});

test('a failure while halving fails that half, and the rest go back to Pending', async () => {
  const clinic = await openClinic();
  await clinic.registerMany(4);
  clinic.faults.set(BATCH, async (request) => json(patientsIn(request).length > 2 ? 413 : 500, { error: 'No' }));
  await clinic.sync();
  expect(await clinic.counts()).toMatchObject({ failed: 2, pending: 2, uploading: 0 });
});

describe('a batch that fails', () => {
  test.each([
    ['server_error', serverError],
    ['no_connection', async () => null],
    ['unreadable', async () => webPage(200)],
    ['unexpected_status', async () => webPage(401)],
    ['not_found', async () => webPage(404)],
  ])('with %s costs one attempt and ends an automatic pass', async (code, fault) => {
    const clinic = await openClinic();
    const [first] = await clinic.registerMany(21);
    clinic.faults.set(BATCH, fault);
    await clinic.sync();
    expect(await clinic.counts()).toMatchObject({ failed: 20, pending: 1 });
    expect(await clinic.upload(first)).toMatchObject({ attemptCount: 1, lastError: { code } });
    expect(await clinic.queueState()).toBe('retrying');
  });

  test('doesn’t end "Upload now" while health still answers', async () => {
    const clinic = await openClinic();
    await clinic.registerMany(45);
    for (const path of ['/health', BATCH]) clinic.faults.set(path, serverError);
    expect(await clinic.uploadNow()).toEqual({ end: 'finished', uploaded: 0, failed: 45, causes: ['server_error'] });
    clinic.faults.set(BATCH, async () => (clinic.faults.set('/health', async () => null), null));
    expect(await clinic.uploadNow()).toEqual({
      end: 'unreachable',
      uploaded: 0,
      failed: 20,
      causes: ['no_connection'],
    });
  });

  test('three times is split up, so that one record can’t block the others', async () => {
    const clinic = await openClinic();
    const ids = await clinic.registerMany(3);
    clinic.faults.set(BATCH, (request) => (holds(request, ids[0]) ? serverError() : request.deliver()));
    for (let tries = 0; tries < 4; tries += 1) await clinic.uploadNow();
    expect(clinic.batchSizes()).toEqual([3, 3, 3, 1, 1, 1]);
    expect(await clinic.counts()).toMatchObject({ failed: 1, uploaded: 2 });
  });
});

describe('retries', () => {
  test('wait 1, 5, 15 and then 60 minutes, and stop at 10 attempts until "Upload now"', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    clinic.faults.set(BATCH, serverError);
    await clinic.sync();
    for (const minutes of [1, 5, 15, 60, 60, 60, 60, 60, 60]) {
      clinic.device.time += minutes * MINUTE - 1;
      expect((await clinic.sync()).end).toBe('nothing_due');
      clinic.device.time += 1;
      expect((await clinic.sync()).failed).toBe(1);
    }
    clinic.faults.clear();
    clinic.device.time += 600 * MINUTE;
    expect((await clinic.sync()).end).toBe('nothing_due');
    expect((await clinic.upload(localId)).attemptCount).toBe(10);
    expect(await clinic.queueState()).toBe('stalled');
    expect((await clinic.uploadNow()).uploaded).toBe(1);
  });

  test('an edit makes a Failed record Pending with no backoff, and the count stays', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    clinic.faults.set(BATCH, serverError);
    for (let tries = 0; tries < 10; tries += 1) await clinic.uploadNow();
    clinic.faults.clear();
    await clinic.edit(localId, { phone: '0700000002' });
    expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 10 });
    expect((await clinic.sync()).uploaded).toBe(1);
  });

  test.each([
    ['120', 2],
    ['86400', 15],
    [undefined, 1],
  ])('a 429 with Retry-After %s costs no attempt and waits %i minutes', async (header, minutes) => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    clinic.faults.set(BATCH, async () => json(429, { error: 'Busy' }, header && { 'retry-after': header }));
    await clinic.sync();
    clinic.faults.clear();
    expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 0 });
    clinic.device.time += minutes * MINUTE - 1;
    expect((await clinic.sync()).end).toBe('server_busy');
    clinic.device.time += 1;
    expect((await clinic.sync()).uploaded).toBe(1);
  });
});

describe('the health check', () => {
  test('answering 200 with a login page means no upload and no attempt', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    clinic.faults.set('/health', async () => webPage(200));
    await clinic.sync();
    await clinic.sync();
    expect(clinic.batchSizes()).toEqual([]);
    expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 0 });
    expect(await clinic.queueState()).toBe('unreachable');
    expect(await clinic.app.uploadLog()).toHaveLength(1);
  });

  test.each([
    [3, 25, { status: 'uploaded' }],
    [5.1, 0, { status: 'pending', attemptCount: 0 }],
    [0, 60.1, { status: 'failed', lastError: { code: 'timeout' } }],
  ])('taking %d s, and the batch %d s, gives %j', async (healthSeconds, batchSeconds, expected) => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    const wait = fakeTimers();
    const stalls = [clinic.stall('/health'), clinic.stall(BATCH)];
    const pass = clinic.sync();
    for (const [at, seconds] of [healthSeconds, batchSeconds].entries()) {
      const release = await Promise.race([stalls[at], pass.then(() => null)]);
      await wait(seconds * SECOND);
      release?.();
    }
    await pass;
    expect(await clinic.upload(localId)).toMatchObject(expected);
  });
});

test('Wi-Fi-only is off at first, stops a pass when Wi-Fi goes, and doesn’t bind "Upload now"', async () => {
  const clinic = await openClinic();
  expect(await clinic.app.settings.wifiOnly()).toBe(false);
  await clinic.app.settings.setWifiOnly(true);
  await clinic.registerMany(21);
  clinic.faults.set(BATCH, ({ deliver }) => (clinic.device.setConnection({ wifi: false }), deliver()));
  expect(await clinic.sync()).toEqual({ end: 'needs_wifi', uploaded: 20, failed: 0 });
  expect(await clinic.queueState()).toBe('needs_wifi');
  expect((await clinic.uploadNow()).uploaded).toBe(1);
});

test('the log outlives a restart, and holds short IDs and codes only', async () => {
  const clinic = await openClinic();
  const localId = await clinic.register();
  clinic.faults.set(BATCH, async () => json(200, { results: [{ localId, ok: false, error: 'Amina is not allowed' }] }));
  await clinic.sync();
  await clinic.relaunch();
  expect(await clinic.app.uploadLog()).toEqual([
    { at: expect.any(String), code: 'rejected', shortIds: [localId.slice(0, 8)] },
  ]);
});

test('launch, a network change, the end of a hold, sign-in and the timer each start an upload', async ({
  onTestFinished,
}) => {
  const clinic = await openClinic();
  const wait = fakeTimers();
  // Stalled only to learn when a batch leaves; the timers are frozen, so the trigger alone sent it.
  async function expectUploadAfter(trigger) {
    const batch = clinic.stall(BATCH);
    await trigger();
    (await batch)();
    await clinic.sync();
    expect((await clinic.app.syncStatus()).queued).toBe(0);
  }
  async function submitted() {
    const localId = await clinic.register();
    clinic.device.time += 30 * SECOND;
    return localId;
  }
  async function stuck() {
    const localId = await submitted();
    await clinic.sync();
    return localId;
  }

  await submitted();
  await expectUploadAfter(() => onTestFinished(clinic.app.startAutoSync()));

  clinic.device.setConnection({ connected: false });
  await stuck();
  await expectUploadAfter(() => clinic.device.setConnection({ connected: true }));

  clinic.device.setConnection({ connected: false });
  const editor = await clinic.openEdit(await stuck());
  clinic.device.setConnection({ connected: true });
  await clinic.sync();
  await expectUploadAfter(() => editor.discard());

  clinic.faults.set(BATCH, serverError);
  await stuck();
  clinic.device.time += MINUTE;
  await expectUploadAfter(() => wait(30 * SECOND));

  await clinic.server.revokeTokens();
  await stuck();
  await expectUploadAfter(() => clinic.signIn(clinic.viewer.email));
});
