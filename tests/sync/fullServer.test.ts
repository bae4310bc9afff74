import { expect, onTestFinished, test, vi } from 'vitest';

import { MINUTE, SECOND } from '@/lib/domain/time/moments';

import { BATCH, openClinic } from '../support/clinic';

test('a server whose disk is full for a day fails its health check, and no attempt is used', async () => {
  const clinic = await openClinic();
  const { connection, app } = clinic.server;
  const ids = [];
  while (ids.length < 20) ids.push(await clinic.register({ notes: 'n'.repeat(2000) }));
  connection.exec('VACUUM');
  connection.pragma(`max_page_count = ${connection.pragma('page_count', { simple: true })}`);
  for (let hour = 0; hour < 24; hour += 1) {
    expect((await clinic.sync()).end).toBe('unreachable');
    clinic.device.time += 60 * MINUTE;
  }
  expect(clinic.sent(BATCH)).toHaveLength(1);
  expect((await app.inject('/health')).statusCode).toBe(500);
  await clinic.uploadNow();
  expect(await Promise.all(ids.map(clinic.upload))).toMatchObject(
    ids.map(() => ({ status: 'pending', attemptCount: 0 })),
  );

  connection.pragma('max_page_count = 1000000');
  expect((await clinic.sync()).uploaded).toBe(20);
});

test('health notices a database that takes no writes, and many checks share one write', async () => {
  const { connection, app } = (await openClinic()).server;
  const changes = () => connection.prepare('SELECT total_changes()').pluck().get();
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const before = changes();
  await Promise.all(Array.from({ length: 50 }, () => app.inject('/health')));
  expect(changes() - before).toBe(1);
  connection.pragma('query_only = ON');
  clock.mockReturnValue(SECOND);
  expect((await app.inject('/health')).statusCode).toBe(500);
});
