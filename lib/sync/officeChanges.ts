import type { Dependencies } from '@/lib/dependencies';
import { SEES_ALL } from '@/lib/domain/accounts/session';
import { LIMITS } from '@/lib/domain/limits';
import { asCorrected } from '@/lib/domain/people/corrected';
import type { Patient } from '@/lib/domain/people/patient';
import { timestamp } from '@/lib/domain/time/moments';
import { NO_CHANGES, type Proof, type RecordChange } from '@/lib/domain/wire/changes';
import type { ReceiptRequest } from '@/lib/domain/wire/uploads';
import type { Credentials } from '@/lib/session/sessions';
import type { Repository } from '@/lib/storage/repository';
import { inChunks } from '@/utils/inChunks';

import { removeErased } from './erasedRecord';
import { logRecords } from './log';
import type { Pass } from './pass';
import { isInTurn, keepReceipts, prepareWrite, receiptGiven } from './receipts';

async function storedCursor({ values }: Repository): Promise<string> {
  return (await values.get('changesCursor')) ?? NO_CHANGES;
}

/** Learns of the office's corrections, links and erasures, if the last check-in said that there are new ones. */
export async function learnOfficeChanges(pass: Pass): Promise<void> {
  const { store } = pass.dependencies;
  const latest = pass.checkIns.lastChange();
  if (latest === undefined || latest === (await store.read(storedCursor))) return;
  // A new device needn't read through the changes of years.
  if ((await store.read(({ queue }) => queue.counts())).uploaded === 0) {
    return store.write(({ values }) => values.set('changesCursor', latest));
  }
  // Wi-Fi-only must not keep an erased patient on the device.
  const credentials = await pass.gate.enter('manual');
  if (typeof credentials === 'string') return;
  for (let more = true; more && !pass.signal.aborted;) more = await learnPage(pass, credentials);
}

/** Resolves to whether another page follows. After a failure the cursor stays, and the next check-in tries again. */
async function learnPage(pass: Pass, credentials: Credentials): Promise<boolean> {
  const { store, api } = pass.dependencies;
  const from = await store.read(storedCursor);
  const reply = await api.changeHints(credentials.token, from, pass.signal);
  if (!reply.ok) {
    await pass.gate.noteFailedReply(credentials, reply);
    return false;
  }
  const { hints, cursor, more, fromStart } = reply.body;
  if (fromStart) await store.write(({ office }) => office.forgetLinks());
  const proofs = await store.read(({ office }) => office.hinted(hints));
  for (const batch of inChunks(proofs, LIMITS.batchSize)) {
    if (!(await askAbout(pass, credentials, cursor, batch))) return false;
  }
  return store.write(async (repository) => {
    // A repair has set it back meanwhile.
    if ((await storedCursor(repository)) !== from) return true;
    await repository.values.set('changesCursor', cursor);
    return more;
  });
}

/** Resolves to whether the answer was stored. */
async function askAbout(pass: Pass, credentials: Credentials, cursor: string, proofs: Proof[]): Promise<boolean> {
  const { dependencies, gate, signal } = pass;
  const options = await prepareWrite(dependencies.store, signal);
  const reply = await dependencies.api.changesTo(credentials.token, cursor, proofs, options);
  if (!reply.ok) await gate.noteFailedReply(credentials, reply);
  const receipt = receiptGiven(options, reply);
  if (!reply.ok || !receipt) return false;
  return dependencies.store.unhurried.write(async (repository) => {
    if (!(await isInTurn(repository, receipt))) return false;
    await applyChanges(repository, dependencies, reply.body.changes, receipt);
    return true;
  });
}

/** A corrected or erased record takes the answer's receipt, so a restore to before it sends the seal back. */
async function applyChanges(
  repository: Repository,
  dependencies: Dependencies,
  changes: RecordChange[],
  receipt: ReceiptRequest,
): Promise<void> {
  const { patients, links, office, receipts } = repository;
  // Once for them all, since they may be the many visits of one person.
  const joined = await links.around(changes.flatMap(({ localId, erased }) => (erased ? localId : [])));
  const logged: Record<'corrected' | 'erased', string[]> = { corrected: [], erased: [] };
  for (const { localId, person, corrected, erased } of changes) {
    const patient = await patients.get(SEES_ALL, localId);
    if (patient?.upload.status !== 'uploaded') continue;
    await office.link(localId, person);
    if (erased) {
      await removeErased(repository, localId, erased.seal, joined);
      logged.erased.push(localId);
    } else {
      // A server that is owed the record answers from an older version. It will answer again once it has this one.
      if (!corrected || !(await receipts.isHeldBy(receipt.registryId, localId))) continue;
      await office.keepSeal(localId, corrected.seal);
      const changed = asCorrected(patient, corrected.record);
      if (changed) {
        await saveCorrected(repository, dependencies, changed);
        logged.corrected.push(localId);
      }
    }
    await keepReceipts(repository, [localId], receipt);
  }
  for (const code of ['corrected', 'erased'] as const) {
    if (logged[code].length > 0) await logRecords(repository, dependencies.now(), code, logged[code]);
  }
}

async function saveCorrected({ patients }: Repository, { now, newId }: Dependencies, patient: Patient): Promise<void> {
  await patients.save(patient);
  await patients.addEvents([
    {
      id: newId(),
      patientLocalId: patient.localId,
      fromStatus: 'uploaded',
      toStatus: 'uploaded',
      at: timestamp(now()),
      userId: null,
      message: 'corrected',
    },
  ]);
}
