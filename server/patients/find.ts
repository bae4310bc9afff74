import { personOf } from '@/lib/domain/people/links';

import type { Database } from '../database/tables';
import type { PatientRow, PatientTables } from '../database/tables/patients';
import { InputError } from '../inputError';
import { quoted } from '../terminal';
import { idsLeadingTo, linksFrom } from './links';
import { storedId } from './rows';

export type RecordIds = PatientTables['erasures'];

/** A stored record, or the IDs that are left of an erased one. */
export type FoundRecord = PatientRow | RecordIds;

/** A phone's Detail screen shows this much of a local ID. */
const SHORTEST_ID = 8;

export function isStored(record: FoundRecord): record is PatientRow {
  return 'storedAt' in record;
}

async function recordsWithId(db: Database, id: string): Promise<FoundRecord[]> {
  const inTable = (table: 'patients' | 'erasures'): Promise<FoundRecord[]> =>
    db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb('localId', 'like', `${id}%`).or('serverId', '=', id))
      .orderBy('localId')
      .execute();
  return [...(await inTable('patients')), ...(await inTable('erasures'))];
}

/** By the start of a `localId`, or a whole `serverId`. */
export async function findRecord(db: Database, typed: string): Promise<FoundRecord | undefined> {
  const id = storedId(typed.trim());
  if (!/^[\da-f-]+$/.test(id) || id.length < SHORTEST_ID) {
    throw new InputError(
      `${quoted(typed)} is not an ID. Give a localId, at least its first ${SHORTEST_ID} characters, or a serverId.`,
    );
  }
  const found = await recordsWithId(db, id);
  if (found.length > 1) {
    const localIds = found.map(({ localId }) => localId).join(', ');
    throw new InputError(`${found.length} records start with ${id}. Give one in full: ${localIds}.`);
  }
  return found[0];
}

/**
 * The stored records of the same person. A deleted record that was sent as theirs is among them even if it joins
 * nobody now, so that an erasure of the person leaves none of their data.
 */
export async function otherVisitsOf(db: Database, { localId }: RecordIds): Promise<PatientRow[]> {
  const person = personOf(localId, await linksFrom(db, [localId]));
  const candidates = [person, ...(await idsLeadingTo(db, [person]))].filter((id) => id !== localId);
  if (candidates.length === 0) return [];
  const links = await linksFrom(db, candidates);
  const withdrawals = await db.selectFrom('withdrawals').select('localId').where('localId', 'in', candidates).execute();
  const withdrawn = new Set(withdrawals.map((withdrawal) => withdrawal.localId));
  const rows = await db
    .selectFrom('patients')
    .selectAll()
    .where('localId', 'in', candidates)
    .orderBy('takenAt')
    .execute();
  return rows.filter((row) => withdrawn.has(row.localId) || personOf(row.localId, links) === person);
}
