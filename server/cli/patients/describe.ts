import { localDate } from '@/lib/domain/time/calendar';

import { isStored, type FoundRecord } from '../../patients/find';
import { table } from '../../terminal';

export function describe(records: FoundRecord[]): string {
  const about = (record: FoundRecord): string[] =>
    isStored(record)
      ? [`${record.givenName} ${record.familyName}`, `registered ${localDate(record.createdAt)} at ${record.siteId}`]
      : ['(no data held)'];
  return table(records.map((record) => ['', record.localId, ...about(record)]));
}

export function otherVisitsNote(visits: FoundRecord[], advice: string): string {
  const lines = visits.map(({ localId }) => `  ${localId}`);
  return ['The same person has other visits, which keep their own details:', ...lines, advice].join('\n');
}
