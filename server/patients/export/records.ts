import { CODED_FIELDS } from '@/lib/domain/form/fields';
import { ageAtMeasurement } from '@/lib/domain/people/age';
import type { DayOf } from '@/lib/domain/people/visitDay';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import type { Timestamp } from '@/lib/domain/time/moments';
import { flagsOf } from '@/lib/domain/vitals/flags';

import type { Database } from '../../database/tables';
import type { MasterList } from '../../database/tables/master';
import type { PatientRow } from '../../database/tables/patients';
import { entryId } from '../../master/lists';
import { correctionOf } from '../corrections';
import { countedDay } from '../visitDay';
import { labelColumnOf } from './columns';
import { firstVisitReader } from './people';

export type Cell = string | number | null;

/** What the export adds to a stored record, by column. */
export type Additions = Record<string, Cell>;

export interface Withdrawn {
  localId: string;
  /** Null if the record itself never arrived. */
  serverId: string | null;
  withdrawnAt: Timestamp;
}

export interface ExportedVisit {
  row: PatientRow;
  additions: Additions;
}

export type ExportRecord = ExportedVisit | Withdrawn;

/** Reads a record's cell in a table. A withdrawn record's are empty, but for its own three. */
export function cellOf(record: ExportRecord, column: string): Cell {
  const cellIn = (values: object): Cell | undefined => (values as Additions)[column];
  return ('row' in record ? (cellIn(record.row) ?? cellIn(record.additions)) : cellIn(record)) ?? null;
}

function onVisitDay(row: PatientRow, localDay: CalendarDate): Additions {
  const age = ageAtMeasurement(row, localDay);
  const flags = Object.entries(flagsOf(row, row, localDay)).map(([name, { level }]) => `${name} ${level}`);
  return {
    ageYears: age?.years ?? null,
    // An estimate in years alone says nothing of the months.
    ageMonths: age && (!age.estimated || age.inMonths) ? age.months : null,
    flags: flags.join('; ') || null,
    localDay,
  };
}

function corrections(row: PatientRow): Additions {
  const correction = correctionOf(row);
  const disputed = correction?.disputed.map((field) => `${field}=${correction.sent[field] ?? ''}`);
  return { correctedAt: correction?.at ?? null, disputed: disputed?.join('; ') || null };
}

async function additionsReader(db: Database, dayOf: DayOf): Promise<(row: PatientRow) => Additions> {
  const entries = await db.selectFrom('masterEntries').select(['id', 'label']).execute();
  const users = await db.selectFrom('users').select(['id', 'email']).execute();
  const labels = new Map(entries.map(({ id, label }) => [id, label]));
  const emails = new Map(users.map(({ id, email }) => [id, email]));
  const labelOf = (list: MasterList, code: string | null): Cell => (code && labels.get(entryId(list, code))) ?? null;

  return (row) => ({
    siteLabel: labelOf('site', row.siteId),
    ...Object.fromEntries(CODED_FIELDS.map(({ name, list }) => [labelColumnOf(name), labelOf(list, row[name])])),
    createdByEmail: emails.get(row.createdBy) ?? null,
    uploadedByEmail: emails.get(row.uploadedBy) ?? null,
    ...onVisitDay(row, countedDay(row, dayOf)),
    withdrawnAt: null,
    ...corrections(row),
    person: row.personId ?? row.localId,
  });
}

/** Gives each page of rows as the export has them. It loads the lists and the accounts only once. */
export async function visitReader(
  db: Database,
  dayOf: DayOf,
): Promise<(rows: PatientRow[]) => Promise<ExportedVisit[]>> {
  const additionsOf = await additionsReader(db, dayOf);
  const withFirstVisits = firstVisitReader(db);
  return async (rows) => (await withFirstVisits(rows)).map((row) => ({ row, additions: additionsOf(row) }));
}
