import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import type { WirePatient } from '@/lib/domain/wire/patient';

import { bundledCommand } from './command';
import { clientOf, demoRegistry, edited, ENGINES, patients, signedIn } from './harness';

const commandFor = bundledCommand();

test('SQLite syncs each commit to the disk', async () => {
  const { db } = await demoRegistry('SQLite');
  const FULL = 2;
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: FULL }]);
});

describe.each(ENGINES)('durability on %s', (engine) => {
  test('20 SIGKILLs under upload load lose no acknowledged record or correction', async () => {
    const { location, exportPatients } = await demoRegistry(engine);
    const acknowledged = new Map<string, { serverId: string; patient: WirePatient }>();
    const unanswered: WirePatient[][] = [];
    let token: string | undefined;

    for (let kill = 0; kill < 20; kill += 1) {
      const server = await commandFor(location).start('demo');
      token ??= (await signedIn(server.url)).token;
      const device = clientOf(server.url, token);
      let answered = 0;

      const uploadUntilCutOff = async () => {
        for (let batch = unanswered.pop() ?? patients(20); ;) {
          const reply = await device.upload(...batch).catch(() => undefined);
          if (!reply) return unanswered.push(batch);
          batch.forEach((patient, index) => {
            const { ok, serverId } = reply.body.results[index];
            expect(ok).toBe(true);
            expect(serverId).toBe(acknowledged.get(patient.localId)?.serverId ?? serverId);
            acknowledged.set(patient.localId, { serverId, patient });
          });
          answered += 1;
          // Half of the kills come at once upon an acknowledgement, and half at some point of a later write.
          if (answered === 8) void (kill % 2 ? sleep(kill) : Promise.resolve()).then(() => server.stop('SIGKILL'));
          batch = [...batch.slice(-5).map((patient) => edited(patient, 60 + kill)), ...patients(15)];
        }
      };
      await Promise.all(Array.from({ length: 4 }, uploadUntilCutOff));
      expect(answered).toBeGreaterThanOrEqual(8);
      await server.stop('SIGKILL');
    }

    const exported = await exportPatients();
    const stored = new Map(exported.map((patient) => [patient.localId, patient]));
    expect(stored.size).toBe(exported.length);
    expect(acknowledged.size).toBeGreaterThan(2000);
    const inDoubt = new Map(unanswered.flat().map((patient) => [patient.localId, patient]));
    for (const [localId, { serverId, patient }] of acknowledged) {
      const row = stored.get(localId);
      const correction = inDoubt.get(localId);
      expect(row).toMatchObject({
        ...(correction && correction.updatedAt === row?.updatedAt ? correction : patient),
        serverId,
      });
    }
  });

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
