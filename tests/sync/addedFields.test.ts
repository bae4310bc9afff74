import { expect, test } from 'vitest';

import { statusNotes } from '@/components/sync/statusWords';

import { BATCH, openClinic } from '../support/clinic';
import { json } from '../support/link';
import { TODAY } from '../support/patients';

const INFANT = { estimatedAgeYears: '0', estimatedAgeMonths: '1' };
const months = async ({ server }) => (await server.exportPatients()).map((row) => row.estimatedAgeMonths);

test('a record that an older server would cut short waits for the upgrade, and blocks no other', async () => {
  const clinic = await openClinic();
  clinic.downgradeServer();
  const infant = await clinic.register(INFANT);
  await clinic.register();
  expect(await clinic.uploadNow()).toEqual({ end: 'finished', uploaded: 1, failed: 0 });
  expect(await clinic.upload(infant)).toMatchObject({ status: 'pending', attemptCount: 0, everClaimed: false });
  expect(statusNotes(await clinic.app.syncStatus(), TODAY)).toEqual([
    { message: '1 record can’t upload until the office upgrades its server.' },
  ]);
  clinic.faults.clear();
  await clinic.sync();
  expect(await months(clinic)).toContain(1);
  expect(await clinic.queueState()).toBe('all_sent');
});

test('a server that is downgraded between the check and the batch stores no part of it', async () => {
  const clinic = await openClinic();
  const infant = await clinic.register(INFANT);
  await clinic.register();
  clinic.faults.set('/health', ({ deliver }) => (clinic.downgradeServer(), deliver()));
  expect(await clinic.sync()).toMatchObject({ uploaded: 1, failed: 0 });
  expect(await months(clinic)).toEqual([null]);
  expect(await clinic.upload(infant)).toMatchObject({ status: 'pending', attemptCount: 0 });
});

test('"Upload now" past a failing health check takes nothing for granted', async () => {
  const clinic = await openClinic();
  await clinic.register(INFANT);
  await clinic.register();
  clinic.downgradeServer();
  clinic.faults.set('/health', async () => json(500, { error: 'Down' }));
  await clinic.uploadNow();
  expect(await months(clinic)).toEqual([null]);
});

test('a server refuses a batch that names a field that it doesn’t store', async () => {
  const clinic = await openClinic();
  await clinic.register(INFANT);
  clinic.faults.set(BATCH, ({ body, deliver }) => deliver(body.replace('"fields":[', '"fields":["shoeSize",')));
  await clinic.sync();
  expect(await months(clinic)).toEqual([]);
});

test('a backend that says nothing of itself gets the spec’s body and no more', async () => {
  const clinic = await openClinic();
  clinic.downgradeServer();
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
