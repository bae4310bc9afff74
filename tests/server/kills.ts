import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from 'vitest';

import type { WirePatient } from '@/lib/domain/wire/patient';

import type { bundledCommand } from './command';
import { clientOf, demoRegistry, edited, patients, signedIn, type Engine } from './harness';

/** Kills the server again and again under upload load, and then looks for all that it acknowledged. */
export async function expectKillsToLoseNothing(
  commandFor: ReturnType<typeof bundledCommand>,
  engine: Engine,
  kills: number,
) {
  const { location, exportPatients } = await demoRegistry(engine);
  const acknowledged = new Map<string, { serverId: string; patient: WirePatient }>();
  const unanswered: WirePatient[][] = [];
  let token: string | undefined;

  for (let kill = 0; kill < kills; kill += 1) {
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
  expect(acknowledged.size).toBeGreaterThan(100 * kills);
  const inDoubt = new Map(unanswered.flat().map((patient) => [patient.localId, patient]));
  for (const [localId, { serverId, patient }] of acknowledged) {
    const row = stored.get(localId);
    const correction = inDoubt.get(localId);
    expect(row).toMatchObject({
      ...(correction && correction.updatedAt === row?.updatedAt ? correction : patient),
      serverId,
    });
  }
}
