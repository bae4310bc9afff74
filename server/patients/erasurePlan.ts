// Which other visits an erasure of some records concerns. A wrong link must not cost someone else her record.
import type { DetailName } from '@/lib/domain/form/fields';

import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { isStored, otherVisitsOf, visitsAmong, type FoundRecord } from './find';
import { lookLikeTwoPeople, sharedDetails } from './likeness';
import { partedPairs } from './linkDecisions';

export interface ErasurePlan {
  named: FoundRecord[];
  /** The other stored records of the same people. */
  otherVisits: PatientRow[];
  /** Visits that are linked to them, but look like someone else's. */
  strangers: PatientRow[];
}

export interface Sharer {
  localId: string;
  fields: DetailName[];
}

/** Two people seldom share one of these by chance. */
const TELLING_DETAILS: DetailName[] = ['dateOfBirth', 'phone', 'idDocNumber'];

export const idsOf = (records: FoundRecord[]): string[] => records.map(({ localId }) => localId);

function distinct<Found extends FoundRecord>(records: Found[], without: FoundRecord[] = []): Found[] {
  const byId = new Map(records.map((record) => [record.localId, record]));
  for (const { localId } of without) byId.delete(localId);
  return [...byId.values()];
}

async function visitsUnlike(db: Database, record: FoundRecord, visits: PatientRow[]): Promise<PatientRow[]> {
  if (isStored(record)) return visits.filter((visit) => lookLikeTwoPeople(record, visit));
  const rows = await db.selectFrom('unlikeVisits').select('localId').where('erasedId', '=', record.localId).execute();
  const noted = new Set(rows.map(({ localId }) => localId));
  const first = visits.find(({ localId }) => !noted.has(localId));
  return visits.filter((visit) => !first || noted.has(visit.localId) || lookLikeTwoPeople(first, visit));
}

export async function planErasure(db: Database, named: FoundRecord[]): Promise<ErasurePlan> {
  const alike: PatientRow[] = [];
  const unlike: PatientRow[] = [];
  for (const record of named) {
    const linked = await otherVisitsOf(db, record);
    // A deleted record is lost to nobody, whosever it was.
    const strangers = await visitsUnlike(db, record, await visitsAmong(db, idsOf(linked)));
    alike.push(...distinct(linked, strangers));
    unlike.push(...strangers);
  }
  return {
    named: distinct(named),
    otherVisits: distinct(alike, named),
    strangers: distinct(unlike, [...named, ...alike]),
  };
}

/** Once a record is erased nothing is left to compare with, and `--all-visits` may still follow. */
export async function rememberStrangers(db: Database, { named, strangers }: ErasurePlan): Promise<void> {
  for (const { localId } of strangers) {
    await db
      .insertInto('unlikeVisits')
      .values(idsOf(named).map((erasedId) => ({ erasedId, localId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Visits that the office has unlinked from these records, and that may still hold values copied from them. */
export async function unlinkedSharers(db: Database, records: PatientRow[]): Promise<Sharer[]> {
  const own = new Set(idsOf(records));
  const parted = (await partedPairs(db)).filter((pair) => pair.some((id) => own.has(id))).flat();
  return distinct(await visitsAmong(db, parted), records).flatMap((visit) => {
    const fields = sharedDetails(visit, records).filter((name) => TELLING_DETAILS.includes(name));
    return fields.length > 0 ? { localId: visit.localId, fields } : [];
  });
}
