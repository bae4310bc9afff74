import { describe, expect, test, vi } from 'vitest';

import { bundledCommand } from './command';
import { aPatient, asPostgresAdmin, demoRegistry, emptyLocation, signedIn } from './harness';

describe('only on PostgreSQL', () => {
  const commandFor = bundledCommand();

  test('three processes can start at once on an empty database', async () => {
    const { run } = commandFor(await emptyLocation('PostgreSQL'));
    const add = (name) => run(['user', 'add', `${name}@example.org`, '--role', 'registrar'], 'long password');
    expect(await Promise.all(['a', 'b', 'c'].map(add))).toMatchObject(Array(3).fill({ code: 0, stderr: '' }));
  });

  test('the server outlives the loss of its connections', async () => {
    const { location } = await demoRegistry('PostgreSQL');
    const device = await signedIn((await commandFor(location).start('demo')).url);
    const name = new URL(location.databaseUrl!).pathname.slice(1);
    const { rowCount } = await asPostgresAdmin(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    expect(rowCount).toBeGreaterThan(1);
    await vi.waitFor(async () => expect((await device.upload(aPatient())).status).toBe(200), { timeout: 30_000 });
  });
});
