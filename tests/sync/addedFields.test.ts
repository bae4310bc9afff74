import { describe, expect, test } from 'vitest';

import { statusNotes } from '@/components/sync/statusWords';
import { english } from '@/constants/words/english';
import { MINUTE } from '@/lib/domain/time/moments';

import { BATCH, openClinic } from '../support/clinic';
import { json } from '../support/link';
import { TODAY } from '../support/patients';

const INFANT = { estimatedAgeYears: '0', estimatedAgeMonths: '1' };
const months = async ({ server }) => (await server.exportPatients()).map((row) => row.estimatedAgeMonths);

test('a record that a plain backend would cut short waits for a server that stores it, and blocks no other', async () => {
  const clinic = await openClinic();
  clinic.actAsPlainBackend();
  const infant = await clinic.register(INFANT);
  await clinic.register();
  expect(await clinic.uploadNow()).toEqual({ end: 'finished', uploaded: 1, failed: 0 });
  expect(await clinic.upload(infant)).toMatchObject({ status: 'pending', attemptCount: 0, everClaimed: false });
  expect(statusNotes(english, await clinic.app.syncStatus(), TODAY)).toEqual([
    { message: '1 record can’t upload until the office updates its server.' },
  ]);
  clinic.faults.clear();
  await clinic.sync();
  expect(await months(clinic)).toContain(1);
  expect(await clinic.queueState()).toBe('all_sent');
});

test('a server that stores added fields gets them in the spec’s body', async () => {
  const clinic = await openClinic();
  await clinic.register(INFANT);
  await clinic.sync();
  expect(JSON.parse(clinic.sent(BATCH)[0].body).patients).toMatchObject([{ estimatedAgeMonths: 1 }]);
  expect(await months(clinic)).toEqual([1]);
});

describe('"Upload now" past a failing health check', () => {
  const down = async () => json(500, { error: 'Down' });

  test.each(['from the start', 'in the place of our server'])(
    'sends no added field to a plain backend that is there %s',
    async (when) => {
      const clinic = await openClinic();
      if (when !== 'from the start') await clinic.sync();
      clinic.actAsPlainBackend();
      clinic.faults.set('/health', down);
      clinic.device.time += MINUTE;
      await clinic.signIn(clinic.viewer.email);
      const infant = await clinic.register(INFANT);
      await clinic.register();
      await clinic.uploadNow();
      expect(await months(clinic)).toEqual([null]);
      expect(await clinic.upload(infant)).toMatchObject({ status: 'pending', everClaimed: false });
    },
  );

  test('still tries such a record on the server that it knows', async () => {
    const clinic = await openClinic();
    await clinic.sync();
    const infant = await clinic.register(INFANT);
    for (const path of ['/health', BATCH]) clinic.faults.set(path, down);
    await clinic.uploadNow();
    expect(await clinic.upload(infant)).toMatchObject({ status: 'failed', attemptCount: 1 });
  });
});

test('a released app’s `extended` body is stored, unless it names a field that the server lacks', async () => {
  const clinic = await openClinic();
  await clinic.register(INFANT);
  const sendAsReleased = (fields) =>
    clinic.faults.set(BATCH, ({ body, deliver }) => {
      const { patients, receipt } = JSON.parse(body);
      return deliver(JSON.stringify({ extended: { fields, patients }, receipt }));
    });
  sendAsReleased(['estimatedAgeMonths', 'shoeSize']);
  await clinic.uploadNow();
  expect(await months(clinic)).toEqual([]);
  sendAsReleased(['estimatedAgeMonths']);
  await clinic.uploadNow();
  expect(await months(clinic)).toEqual([1]);
});

test('a backend that says nothing of itself gets the spec’s body and no more', async () => {
  const clinic = await openClinic();
  clinic.actAsPlainBackend();
  await clinic.register();
  await clinic.sync();
  const [{ body }] = clinic.sent(BATCH);
  expect(Object.keys(JSON.parse(body))).toEqual(['patients']);
  expect(body).not.toMatch(/personId|estimatedAgeMonths/);
  expect(clinic.requests.map(({ path }) => path).slice(-2)).toEqual(['/health', BATCH]);
});

test('the timer sends such a record though the first check-in failed', async () => {
  const clinic = await openClinic();
  await clinic.register(INFANT);
  clinic.faults.set('/health', async () => null);
  await clinic.sync();
  clinic.faults.clear();
  expect((await clinic.app.uploader.run('background', { onlyIfDue: true })).uploaded).toBe(1);
});
