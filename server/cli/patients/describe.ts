import { localDate } from '@/lib/domain/time/calendar';

import type { Database } from '../../database/tables';
import type { PatientRow } from '../../database/tables/patients';
import { visitReader } from '../../patients/export/records';
import { isStored, type FoundRecord } from '../../patients/find';
import { recordTable, shownRecord } from '../../patients/shown';
import { countedDay } from '../../patients/visitDay';
import { patientsCommand, table } from '../../terminal';

export function describe(records: FoundRecord[]): string {
  const about = (record: FoundRecord): string[] =>
    isStored(record)
      ? [`${record.givenName} ${record.familyName}`, `seen ${countedDay(record, localDate)} at ${record.siteId}`]
      : ['(no data held)'];
  return table(records.map((record) => ['', record.localId, ...about(record)]));
}

export function otherVisitsNote(visits: string, advice: string): string {
  return ['The same person has other visits, which keep their own details:', visits, advice].join('\n');
}

export async function visitTable(db: Database, visits: PatientRow[]): Promise<string> {
  const exported = await visitReader(db, localDate);
  return recordTable((await exported(visits)).map(shownRecord));
}

/** A line that can be pasted. */
export function commandLine(...words: string[]): string {
  return `  ${patientsCommand(...words)}`;
}
