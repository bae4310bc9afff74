import assert from 'node:assert/strict';

import type { WirePatient } from '@/lib/domain/wire/patient';

import type { Saved, World } from './world';

const expected = ({ text, createdBy }: Saved) => ({ notes: text.notes, weightKg: Number(text.weightKg), createdBy });
const held = (patient?: WirePatient) =>
  patient && { notes: patient.notes, weightKg: patient.vitals.weightKg, createdBy: patient.createdBy };

/** When a record turns Uploaded, the server holds its last saved version. `seen` has those checked before. */
async function checkUploaded(world: World, seen: Set<string>) {
  const fresh = world.statuses().filter(({ localId, status }) => status === 'uploaded' && !seen.has(localId));
  if (fresh.length === 0) return;
  const stored = await world.server.exportPatients();
  for (const { localId, serverId } of fresh) {
    const row = stored.find((patient) => patient.localId === localId);
    assert.deepEqual(held(row), expected(world.saved.get(localId)!), `${localId} shows Uploaded`);
    assert.equal(serverId, row?.serverId);
    seen.add(localId);
  }
}

function checkOneUploader({ network, life }: World) {
  const underWay = network.inFlight.filter(
    (each) => each.life === life && !each.abandoned && each.request.path.startsWith('/patients'),
  );
  assert.ok(underWay.length <= 1, 'One run of the app has one upload under way');
}

/** Typing that waits for Resume or Discard can still be saved. */
function checkEditsHeld(world: World) {
  const typed = world.device.database.prepare('SELECT local_id FROM unsaved_forms WHERE user_id = ?').pluck();
  const waiting = typed.all(world.viewer.userId);
  for (const { localId, status } of world.statuses()) {
    if (!world.edited.has(localId) || !waiting.includes(localId)) continue;
    assert.ok(status === 'pending' || status === 'failed', `${localId} was sent from under an edit`);
  }
}

export async function checkStep(world: World, seen: Set<string>) {
  await checkUploaded(world, seen);
  checkOneUploader(world);
  checkEditsHeld(world);
}

export async function checkEnd(worlds: World[]) {
  for (const world of worlds) {
    await checkUploaded(world, new Set());
    assert.deepEqual(
      world
        .statuses()
        .map(({ localId, status }) => `${localId} ${status}`)
        .sort(),
      [...world.saved].map(([localId, { submitted }]) => `${localId} ${submitted ? 'uploaded' : 'draft'}`).sort(),
      'Nothing is stuck or lost on the phone',
    );
    const { queueState, elsewhere } = await world.app.syncStatus();
    assert.deepEqual({ queueState, elsewhere }, { queueState: 'all_sent', elsewhere: 0 });
  }
  assert.deepEqual(
    (await worlds[0]!.server.exportPatients()).map(({ localId }) => localId).sort(),
    worlds
      .flatMap(({ saved }) => [...saved])
      .filter(([, { submitted }]) => submitted)
      .map(([localId]) => localId)
      .sort(),
    'The server holds each submitted, undeleted record once',
  );
}
