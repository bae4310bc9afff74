import { expect, test } from 'vitest';

import { MINUTE, SECOND } from '@/lib/domain/time/moments';

import { openClinic } from '../support/clinic';
import { seededRandom } from '../support/random';
import { overSlowLink } from '../support/slowLink';
import { expectVillagesToArrive, waitingVillages } from './villages';

test('2500 villages arrive at 40 kbit/s', () => expectVillagesToArrive(2500, 40));

test.each(['reset', 'silence'])('a pull goes on by itself after a %s, from the page that it lost', async (fate) => {
  const { clinic, villagesHeld } = await waitingVillages(5000);
  const link = await overSlowLink(clinic, 40);
  let packets = 0;
  link.fate = () => (++packets % 25 === 0 ? fate : 'arrives');
  expect(await link.finish(clinic.app.masterSync.pull('everything'))).toBe(true);
  expect(packets).toBeGreaterThan(50);
  expect(villagesHeld()).toBe(5000);
  expect(await clinic.app.masterSync.state()).toMatchObject({ status: 'idle', lastError: null });
});

test('a pull gives up on a link that stays down', async () => {
  const { clinic, villagesHeld } = await waitingVillages(2500);
  const link = await overSlowLink(clinic, 40);
  link.fate = () => (link.bytesDown > 25_000 ? 'silence' : 'arrives');
  expect(await link.finish(clinic.app.masterSync.pull('everything'))).toBe(false);
  expect(await clinic.app.masterSync.state()).toMatchObject({ status: 'failed', lastError: { code: 'timeout' } });
  expect(villagesHeld()).toBe(0);
});

test.each([10, 4.5])('20 records with 2,000 Devanagari letters of notes upload at %i kbit/s', async (speed) => {
  const clinic = await openClinic();
  const random = seededRandom(1);
  const letter = () => String.fromCharCode(random.between(0x0905, 0x0939));
  for (let count = 0; count < 20; count += 1)
    await clinic.register({ notes: Array.from({ length: 2000 }, letter).join('') });
  const link = await overSlowLink(clinic, speed);
  expect(await link.finish(clinic.uploadNow())).toMatchObject({ uploaded: 20, failed: 0 });
  expect(await clinic.server.exportPatients()).toHaveLength(20);
  // Compressed, and still more than a minute's worth at the lower speed.
  expect(link.bytesUp).toBeLessThan(45_000);
  expect(link.bytesUp).toBeGreaterThan(34_000);
});

test('an upload that stalls fails after a minute', async () => {
  const clinic = await openClinic();
  const link = await overSlowLink(clinic, 10);
  link.fate = () => 'silence';
  const reply = await link.finish(clinic.app.dependencies.api.uploadBatch('token', []));
  expect(reply.failure.code).toBe('timeout');
  expect(Math.abs(link.elapsed - MINUTE)).toBeLessThan(SECOND);
});
