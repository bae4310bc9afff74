import assert from 'node:assert/strict';

import type { WirePatient } from '@/lib/domain/wire/patient';

import { ANYONE, type Saved, type World } from './world';

const expected = ({ text, createdBy }: Saved) => ({ notes: text.notes, weightKg: Number(text.weightKg), createdBy });
const held = (patient?: WirePatient) =>
  patient && { notes: patient.notes, weightKg: patient.vitals.weightKg, createdBy: patient.createdBy };

export const versionOf = (localId: string, notes: string | null) => `${localId} ${notes}`;

/** When a record turns Uploaded, the server holds its last saved version. `seen` has those checked before. */
async function checkUploaded(world: World, seen: Set<string>) {
  const fresh = world.statuses().filter(({ localId, status }) => status === 'uploaded' && !seen.has(localId));
  if (world.unwatched) {
    // They may have been uploaded before a restore.
    fresh.splice(0).forEach(({ localId }) => seen.add(localId));
    world.unwatched = !world.files.sound;
  }
  if (fresh.length === 0) return;
  const stored = await world.server.exportPatients();
  const erasures = await world.server.db.selectFrom('erasures').select('localId').execute();
  for (const { localId, serverId } of fresh) {
    seen.add(localId);
    if (erasures.some((erasure) => erasure.localId === localId)) continue;
    const row = stored.find((patient) => patient.localId === localId);
    assert.deepEqual(held(row), expected(world.saved.get(localId)!), `${localId} shows Uploaded`);
    assert.equal(serverId, row?.serverId);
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
  const typed = world.peek<{ id: string }>(
    'SELECT local_id AS id FROM unsaved_forms WHERE user_id = ?',
    world.viewer.userId,
  );
  const waiting = typed.map(({ id }) => id);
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

/** Resolves to the records that damage has taken from the device. Only uploaded ones may go, and each is counted. */
async function checkDevice(world: World, everHeld: Set<string>) {
  const { records, damage } = world.app;
  const gone: string[] = [];
  for (const [localId, { text, submitted }] of world.saved) {
    const patient = (await records.open(ANYONE, localId))?.patient;
    if (patient) {
      assert.equal(patient.upload.status, submitted ? 'uploaded' : 'draft', `${localId} is stuck`);
      assert.equal(patient.details.notes, text.notes, `${localId} has turned back`);
      assert.deepEqual(patient.draftText, submitted ? null : text);
    } else {
      assert.ok(world.files.mainWasDamaged && everHeld.has(versionOf(localId, text.notes)), `${localId} is lost`);
      gone.push(localId);
    }
  }
  const total = Object.values(await records.counts(ANYONE)).reduce((sum, count) => sum + count);
  assert.equal(total, world.saved.size - gone.length, 'No deleted record has come back');
  const losses = gone.length > 0 ? { uploaded: gone.length, unsent: 0, awaitsRepair: false } : null;
  assert.deepEqual(await damage.losses(), losses);
  const { queueState, elsewhere } = await world.app.syncStatus();
  assert.deepEqual({ queueState, elsewhere }, { queueState: 'all_sent', elsewhere: 0 });
  return gone;
}

/** `beforeRestores` has each version that the server held just before a restore. */
export async function checkEnd(worlds: World[], beforeRestores: Set<string>, everErased: Set<string>) {
  const stored = await worlds[0]!.server.exportPatients();
  // An erased record counts as one that the server held. A phone that still shows it fails the last check below.
  for (const localId of everErased) {
    for (const { saved } of worlds) beforeRestores.add(versionOf(localId, saved.get(localId)?.text.notes ?? null));
  }
  const everHeld = new Set([...beforeRestores, ...stored.map(({ localId, notes }) => versionOf(localId, notes))]);
  const submitted: [string, Saved][] = [];
  // What the device lost after uploading it, it can't send again after a restore.
  const excused = new Set<string>();
  for (const world of worlds) {
    for (const localId of await checkDevice(world, everHeld)) {
      if (beforeRestores.has(versionOf(localId, world.saved.get(localId)!.text.notes))) excused.add(localId);
    }
    world.unwatched = false;
    await checkUploaded(world, new Set());
    submitted.push(...[...world.saved].filter(([, saved]) => saved.submitted));
  }
  const lines = (records: [string, unknown][]) =>
    records.flatMap(([localId, values]) => (excused.has(localId) ? [] : `${localId} ${JSON.stringify(values)}`)).sort();
  assert.deepEqual(
    lines(stored.map((patient) => [patient.localId, held(patient)])),
    lines(submitted.map(([localId, saved]) => [localId, expected(saved)])),
    'The server holds each submitted, undeleted record once, in its last version',
  );
}
