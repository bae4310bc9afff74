import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { bundledCommand } from './command';
import { clientOf, demoRegistry, edited, ENGINES, patients, signedIn } from './harness';
import { expectKillsToLoseNothing } from './kills';

const commandFor = bundledCommand();

test('SQLite syncs each commit to the disk', async () => {
  const { db } = await demoRegistry('SQLite');
  const FULL = 2;
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: FULL }]);
});

describe.each(ENGINES)('durability on %s', (engine) => {
  test('two SIGKILLs under upload load lose no acknowledged record or correction', () =>
    expectKillsToLoseNothing(commandFor, engine, 2));

  test('overlapping batches from 8 clients to two processes leave one row each, in its newest version', async () => {
    const { location, db, exportPatients } = await demoRegistry(engine);
    const servers = await Promise.all([1, 2].map(() => commandFor(location).start('demo')));
    const { token } = await signedIn(servers[0]!.url);
    const groups = Array.from({ length: 25 }, () => patients(20));
    const serverIds = new Set<string>();

    await Promise.all(
      Array.from({ length: 8 }, async (_, client) => {
        const device = clientOf(servers[client % 2]!.url, token);
        for (const group of groups) {
          // Each client sends its own version of the same records, in its own order.
          const rotated = [...group.slice(client * 2), ...group.slice(0, client * 2)];
          const batch = (client % 2 ? rotated.reverse() : rotated).map((patient) =>
            edited(patient, 100 + client, client),
          );
          const { status, body } = await device.upload(...batch);
          expect(status).toBe(200);
          for (const { ok, localId, serverId } of body.results) serverIds.add(`${ok} ${localId} ${serverId}`);
        }
      }),
    );

    const exported = await exportPatients();
    expect(exported).toHaveLength(500);
    expect(serverIds).toEqual(new Set(exported.map(({ localId, serverId }) => `true ${localId} ${serverId}`)));
    expect(new Set(exported.map(({ vitals }) => vitals.pulseBpm))).toEqual(new Set([107]));
    expect(await db.selectFrom('supersededPatients').select('localId').where('pulseBpm', '=', 107).execute()).toEqual(
      [],
    );
    for (const server of servers) expect(server.output()).not.toContain('"failure"');
  });
});
