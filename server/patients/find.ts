import { sql, type RawBuilder } from 'kysely';

import { personOf } from '@/lib/domain/people/links';

import type { Database } from '../database/tables';
import type { PatientRow, PatientTables } from '../database/tables/patients';
import { InputError } from '../inputError';
import { quoted } from '../terminal';
import { idsLeadingTo, linksFrom, personWith } from './links';
import { storedId } from './rows';
import { visitTime } from './visitDay';

export type RecordIds = PatientTables['erasures'];

/** A stored record, or the IDs that are left of an erased one. */
export type FoundRecord = PatientRow | RecordIds;

/** A phone's Detail screen shows this much of a local ID. */
const SHORTEST_ID = 8;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const HIGHEST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export function isStored(record: FoundRecord): record is PatientRow {
  return 'storedAt' in record;
}

async function recordsWithId(db: Database, id: string): Promise<FoundRecord[]> {
  const where = async (condition: RawBuilder<boolean>): Promise<FoundRecord[]> => [
    ...(await db.selectFrom('patients').selectAll().where(condition).orderBy('localId').execute()),
    ...(await db.selectFrom('erasures').selectAll().where(condition).orderBy('localId').execute()),
  ];
  // The range lets the key's index serve. `serverId` has none, so it is tried last.
  const [lowest, highest] = [LOWEST_ID, HIGHEST_ID].map((bound) => id + bound.slice(id.length));
  const found = await where(sql`local_id between ${lowest} and ${highest} and local_id like ${`${id}%`}`);
  return found.length > 0 ? found : where(sql`server_id = ${id}`);
}

/** By the start of a `localId`, or a whole `serverId`. */
export async function findRecord(db: Database, typed: string): Promise<FoundRecord | undefined> {
  const id = storedId(typed.trim());
  if (!/^[\da-f-]+$/.test(id) || id.length < SHORTEST_ID) {
    throw new InputError(
      `${quoted(typed)} is not an ID. Give a localId, at least its first ${SHORTEST_ID} characters, or a serverId. "patients find NAME" shows them.`,
    );
  }
  const found = await recordsWithId(db, id);
  if (found.length > 1) {
    const localIds = found.map(({ localId }) => localId).join(', ');
    throw new InputError(`${found.length} records start with ${id}. Give one in full: ${localIds}.`);
  }
  return found[0];
}

export async function knownRecord(db: Database, typed: string): Promise<FoundRecord> {
  const record = await findRecord(db, typed);
  if (!record) throw new InputError(`No record has the ID ${typed}.`);
  return record;
}

/** As `findRecord`, but it must be one that the export shows. */
export async function findVisit(db: Database, typed: string): Promise<PatientRow> {
  const record = await knownRecord(db, typed);
  if (!isStored(record)) throw new InputError(`The record ${typed} was erased.`);
  const [visit] = await visitsAmong(db, [record.localId]);
  if (!visit) throw new InputError(`The record ${typed} was deleted on its phone.`);
  return visit;
}

/** Those of these records that the export shows, earliest first. */
export async function visitsAmong(db: Database, localIds: string[]): Promise<PatientRow[]> {
  if (localIds.length === 0) return [];
  const rows = await db
    .selectFrom('patients')
    .selectAll()
    .where('localId', 'in', localIds)
    .where('localId', 'not in', db.selectFrom('withdrawals').select('localId').where('localId', 'in', localIds))
    .orderBy('localId')
    .execute();
  return rows.sort((a, b) => Date.parse(visitTime(a)) - Date.parse(visitTime(b)));
}

export async function visitsOfPerson(db: Database, localId: string): Promise<PatientRow[]> {
  return visitsAmong(db, (await personWith(db, localId)).localIds);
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
