import type { Viewer } from '@/lib/domain/accounts/session';
import { countFlags, type Patient } from '@/lib/domain/people/patient';
import { countedVisitOf, tallyOf, type Tally } from '@/lib/domain/people/tally';
import { localMidnight, type CalendarDate } from '@/lib/domain/time/calendar';
import { timestamp } from '@/lib/domain/time/moments';
import type { Repository } from '@/lib/storage/repository';
import type { TimeSpan } from '@/lib/storage/repository/overview';

export interface DayFilter {
  day: CalendarDate;
  /** Null for all sites. */
  siteId: string | null;
}

export interface DaysWork {
  /** Of the submitted visits. */
  tally: Tally;
  /** Of the whole day, whichever site is chosen. */
  allSites: Tally;
  drafts: number;
  /** Drafts too: a flag matters whether or not the form is finished. */
  flagged: Patient[];
}

export function spanOf(day: CalendarDate): TimeSpan {
  return { from: timestamp(localMidnight(day)), to: timestamp(localMidnight(day, 1)) };
}

const isDraft = ({ upload }: Patient): boolean => upload.status === 'draft';

export async function readDaysWork(
  { overview, links }: Repository,
  viewer: Viewer,
  { day, siteId }: DayFilter,
): Promise<DaysWork> {
  const all = await overview.measuredIn(viewer, spanOf(day));
  const chosen = all.filter((record) => siteId === null || record.siteId === siteId);
  const joined = await links.around(all.map(({ localId }) => localId));
  const count = (records: Patient[]): Tally =>
    tallyOf(records.filter((record) => !isDraft(record)).map(countedVisitOf), joined);
  return {
    tally: count(chosen),
    allSites: count(all),
    drafts: chosen.filter(isDraft).length,
    flagged: chosen.filter(({ details, vitals }) => countFlags(details, vitals) > 0),
  };
}
