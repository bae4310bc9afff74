import { subjectOf, type Subject } from '@/lib/domain/matching/comparison';
import { identityOf } from '@/lib/domain/matching/identity';
import { birthFrom } from '@/lib/domain/people/age';
import { personOf } from '@/lib/domain/people/links';
import { DAY } from '@/lib/domain/time/moments';

import type { Database } from '../../database/tables';
import { linksFrom } from '../../patients/links';
import { countedDay } from '../../patients/visitDay';
import { recordPages } from '../records';

/** What the matcher needs of a record. */
export interface Visit {
  localId: string;
  person: string;
  /** In days since 1970. */
  day: number;
  /** As read on that day. */
  subject: Subject;
  /** A pair counts only if this is true of one of the two. */
  wanted: boolean;
}

// prettier-ignore
const COLUMNS = [
  'siteId', 'givenName', 'familyName', 'sexCode', 'dateOfBirth', 'estimatedAgeYears', 'estimatedAgeMonths', 'phone',
  'villageCode', 'idDocTypeCode', 'idDocNumber', 'takenAt', 'arrivedAt', 'correction',
] as const;

export async function* visitPages(db: Database, among?: ReadonlySet<string>): AsyncGenerator<Visit[]> {
  for await (const page of recordPages(db, COLUMNS)) {
    const links = await linksFrom(
      db,
      page.map(({ localId }) => localId),
    );
    yield page.map((row) => {
      const { localId, siteId } = row;
      // In UTC, so that every command finds the same pairs.
      const day = countedDay(row, (moment) => moment.slice(0, 10));
      const subject = subjectOf({ ...identityOf({ details: row, birth: birthFrom(row, day) }), siteId }, day);
      const wanted = among?.has(localId) ?? true;
      return { localId, person: personOf(localId, links), day: Date.parse(day) / DAY, subject, wanted };
    });
  }
}
