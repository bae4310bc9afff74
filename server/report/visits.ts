import { VITAL_NAMES } from '@/lib/domain/form/fields';
import type { CountedVisit } from '@/lib/domain/people/tally';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import { DAY, timestamp } from '@/lib/domain/time/moments';
import { flagsOf } from '@/lib/domain/vitals/flags';

import type { Database } from '../database/tables';
import { daysIn } from '../moment';
import { selected } from '../patients/export/pages';
import { isInPeriod, type Period } from '../patients/period';
import { countedDay, hasDoubtfulDay, visitTime } from '../patients/visitDay';

export type Coverage = Period & { from: CalendarDate; to: CalendarDate; site?: string };

export type ReportedVisit = CountedVisit & { flagged: boolean; doubtful: boolean };

// prettier-ignore
const COLUMNS = [
  'localId', 'siteId', 'sexCode', 'visitTypeCode', 'programCode', 'dateOfBirth', 'estimatedAgeYears',
  'estimatedAgeMonths', 'takenAt', 'arrivedAt', 'correction', ...VITAL_NAMES,
] as const;

/** Later timestamps begin with a sign, and no longer compare as text. */
const END_OF_TIMESTAMPS = Date.UTC(9999, 11, 31);

/** The visits that an export of the same days would hold. Each one's `takenAt` is the time at which it counts. */
export async function visitsIn(db: Database, coverage: Coverage): Promise<ReportedVisit[]> {
  const dayOf = daysIn(coverage.timeZone);
  // A day more at each end takes in every time zone.
  const start = timestamp(Date.parse(coverage.from) - DAY);
  const end = timestamp(Math.min(Date.parse(coverage.to) + 2 * DAY, END_OF_TIMESTAMPS));
  const rows = await selected(db, coverage)
    .select(COLUMNS)
    .where(({ or, between }) => or([between('takenAt', start, end), between('arrivedAt', start, end)]))
    .execute();
  return rows
    .filter((row) => isInPeriod(row, coverage, dayOf))
    .map((row) =>
      Object.assign(row, {
        flagged: Object.keys(flagsOf(row, row, countedDay(row, dayOf))).length > 0,
        doubtful: hasDoubtfulDay(row, dayOf),
        takenAt: visitTime(row),
      }),
    );
}
