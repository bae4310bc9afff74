import type { Database } from '../database/tables';
import type { PatientRow, PatientTables } from '../database/tables/patients';
import { InputError } from '../inputError';
import { quoted } from '../terminal';
import { storedId } from './rows';

export type RecordIds = PatientTables['erasures'];

/** A stored record, or the IDs that are left of an erased one. */
export type FoundRecord = PatientRow | RecordIds;

/** A phone's Detail screen shows this much of a local ID. */
const SHORTEST_ID = 8;

export function isStored(record: FoundRecord): record is PatientRow {
  return 'storedAt' in record;
}

async function recordsWhere(db: Database, columns: (keyof RecordIds)[], pattern: string): Promise<FoundRecord[]> {
  const inTable = (table: 'patients' | 'erasures'): Promise<FoundRecord[]> =>
    db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.or(columns.map((column) => eb(column, 'like', pattern))))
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
  const starting = await recordsWhere(db, ['localId', 'serverId'], `${id}%`);
  const found = starting.filter(({ localId, serverId }) => localId.startsWith(id) || serverId === id);
  if (found.length > 1) {
    const localIds = found.map(({ localId }) => localId).join(', ');
    throw new InputError(`${found.length} records start with ${id}. Give one in full: ${localIds}.`);
  }
  return found[0];
}

/** The stored records that staff marked as the same person. */
export async function otherVisitsOf(db: Database, { localId, personId }: RecordIds): Promise<PatientRow[]> {
  const visits = await recordsWhere(db, ['localId', 'personId'], personId ?? localId);
  return visits.filter(isStored).filter((visit) => visit.localId !== localId);
}
