import assert from 'node:assert/strict';

import type { WirePatient } from '@/lib/domain/wire/patient';

import type { Saved, World } from './world';

const expected = ({ text, createdBy }: Saved) => ({ notes: text.notes, weightKg: Number(text.weightKg), createdBy });
const held = (patient?: WirePatient) =>
  patient && { notes: patient.notes, weightKg: patient.vitals.weightKg, createdBy: patient.createdBy };

function statuses({ phone }: World) {
  return phone.database.prepare('SELECT local_id AS localId, status, server_id AS serverId FROM patients').all() as {
    localId: string;
    status: string;
    serverId: string;
  }[];
}

/** Uploaded means that the server holds the last saved version. `seen` spares an export when nothing is new. */
export async function checkUploaded(world: World, seen = new Set<string>()) {
  const fresh = statuses(world).filter(({ localId, status }) => status === 'uploaded' && !seen.has(localId));
  if (fresh.length === 0) return;
  const stored = await world.server.exportPatients();
  for (const { localId, serverId } of fresh) {
    const row = stored.find((patient) => patient.localId === localId);
    assert.deepEqual(held(row), expected(world.saved.get(localId)!), `${localId} shows Uploaded`);
    assert.equal(serverId, row?.serverId);
    seen.add(localId);
  }
}

export async function checkEnd(world: World) {
  await checkUploaded(world);
  const saved = [...world.saved];
  assert.deepEqual(
    statuses(world)
      .map(({ localId, status }) => `${localId} ${status}`)
      .sort(),
    saved.map(([localId, { submitted }]) => `${localId} ${submitted ? 'uploaded' : 'draft'}`).sort(),
    'Nothing is stuck or lost on the phone',
  );
  assert.deepEqual(
    (await world.server.exportPatients()).map(({ localId }) => localId).sort(),
    saved
      .filter(([, { submitted }]) => submitted)
      .map(([localId]) => localId)
      .sort(),
    'The server holds each submitted, undeleted record once',
  );
  const { queued, withdrawals, queueState } = await world.app.syncStatus();
  assert.deepEqual({ queued, withdrawals, queueState }, { queued: 0, withdrawals: 0, queueState: 'all_sent' });
}
