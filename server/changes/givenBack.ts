// What devices give back after a restore. A seal that doesn't open, as in another registry, counts as none.
import { randomUUID } from 'node:crypto';

import { detailsIn, measurementsIn } from '@/lib/domain/form/fields';
import type { Timestamp } from '@/lib/domain/time/moments';
import { fieldValuesOf, type SealedPatient, type WirePatient } from '@/lib/domain/wire/patient';

import { purgeDeletedRows } from '../database/purge';
import type { Database } from '../database/tables';
import { withGivenBack, type CorrectableValues } from '../patients/corrections';
import { ERASED_TABLES, storeErasures } from '../patients/erase';
import { storedId, type Arrival } from '../patients/rows';
import { storePatients, writeVersions } from '../patients/store';
import { noteChanged } from './log';
import { sealsFor } from './seals';

/** The device now holds the office's values, and only the seal still has what staff typed. */
function asFirstSent(patient: WirePatient, sent: CorrectableValues = {}): WirePatient {
  const values = { ...fieldValuesOf(patient), siteId: patient.siteId, takenAt: patient.vitals.takenAt, ...sent };
  const vitals = { ...patient.vitals, ...measurementsIn(values), takenAt: values.takenAt };
  return { ...patient, ...detailsIn(values), siteId: values.siteId, vitals };
}

/** Stores the records as staff typed them, and then lays over each the correction in its seal. */
export async function storeSealedPatients(
  trx: Database,
  patients: SealedPatient[],
  arrival: Omit<Arrival, 'serverId'>,
): ReturnType<typeof storePatients> {
  if (!patients.some(({ seal }) => seal)) return storePatients(trx, patients, arrival);
  const seals = await sealsFor(trx, 'correction');
  const opened = patients.map(({ localId, seal }) => {
    const given = seal ? seals.open(seal) : null;
    return given?.localId === storedId(localId) ? given : null;
  });
  const asTyped = patients.map((patient, place) => asFirstSent(patient, opened[place]?.correction.sent));
  const stored = await storePatients(trx, asTyped, arrival);

  for (const { localId, correction, values } of opened.filter((given) => given !== null)) {
    const before = await trx.selectFrom('patients').selectAll().where('localId', '=', localId).executeTakeFirst();
    const after = before && withGivenBack(before, correction, values);
    if (!after) continue;
    await writeVersions(trx, [{ ...after, storedAt: arrival.storedAt }], [before]);
    await noteChanged(trx, [localId]);
  }
  return stored;
}

export async function storeSealedErasures(trx: Database, given: string[], withdrawnAt: Timestamp): Promise<void> {
  const seals = await sealsFor(trx, 'erasure');
  for (const { localId, firstVitalsId } of given.flatMap((seal) => seals.open(seal) ?? [])) {
    if (await trx.selectFrom('erasures').select('localId').where('localId', '=', localId).executeTakeFirst()) continue;
    await storeErasures(trx, [{ localId, firstVitalsId, serverId: randomUUID(), personId: null }], withdrawnAt);
    await trx.insertInto('unpurgedErasures').values({ localId }).execute();
  }
}

/** Rewrites the database's files, if they may still hold a record whose erasure was given back. */
export async function purgeGivenBack(db: Database): Promise<void> {
  const due = (await db.selectFrom('unpurgedErasures').select('localId').execute()).map(({ localId }) => localId);
  if (due.length === 0) return;
  await purgeDeletedRows(db, ERASED_TABLES);
  await db.deleteFrom('unpurgedErasures').where('localId', 'in', due).execute();
}
