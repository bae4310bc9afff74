// How the office's commands show a record to a clerk.
import { shortId } from '@/lib/domain/people/patient';

import { table } from '../terminal';
import { CORRECTABLE, valuesOf } from './corrections';
import type { Cell, ExportedVisit } from './export/records';

/** A record's values, under the export's names. */
export type ShownRecord = Record<string, Cell> & { localId: string };

export function shownRecord({ row, additions }: ExportedVisit): ShownRecord {
  return { localId: row.localId, ...valuesOf(row, CORRECTABLE), ...additions };
}

const joined = (...cells: (Cell | undefined)[]): string => cells.filter(Boolean).join(' ');

function birthOf({ dateOfBirth, estimatedAgeYears: years, estimatedAgeMonths: months }: ShownRecord): string {
  return dateOfBirth ? String(dateOfBirth) : joined(`about ${years} y`, months && `${months} mo`);
}

/** What tells one person from another. */
export const WHO: { heading: string; column: string; of: (record: ShownRecord) => string }[] = [
  { heading: 'Name', column: 'name', of: (record) => joined(record.givenName, record.familyName) },
  { heading: 'Sex', column: 'sex', of: (record) => joined(record.sexLabel) },
  { heading: 'Born, or age', column: 'birth', of: birthOf },
  { heading: 'Village', column: 'village', of: (record) => joined(record.villageLabel) },
  { heading: 'Phone', column: 'phone', of: (record) => joined(record.phone) },
  { heading: 'ID number', column: 'idNumber', of: (record) => joined(record.idDocNumber) },
  { heading: 'Day', column: 'day', of: (record) => joined(record.localDay) },
  { heading: 'Site', column: 'site', of: (record) => joined(record.siteLabel) },
];

export function recordTable(records: ShownRecord[], columns = WHO): string {
  const rows = records.map((record) => ['', shortId(record.localId), ...columns.map(({ of }) => of(record))]);
  return table([['', 'Record', ...columns.map(({ heading }) => heading)], ...rows]);
}
