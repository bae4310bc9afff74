import type { DayOf } from '@/lib/domain/people/visitDay';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import { timestamp } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import { inSnapshot } from '../database/transactions';
import { daysSilent, listDevices } from '../devices/contacts';
import { daysIn, machineZoneName } from '../moment';
import type { OnProgress } from '../onProgress';
import { siteWithCode } from '../patients/export/pages';
import { checkPeriod, type Period } from '../patients/period';
import { countOpenDuplicates } from '../review/duplicates';
import { figuresOf, type Figures } from './figures';
import { visitsIn, type Coverage } from './visits';

export interface ReportRequest extends Coverage {
  onProgress?: OnProgress;
}

/** A device that may hold visits of the period. */
export interface AwaitedDevice {
  deviceId: string;
  lastUser: string;
  lastContact: CalendarDate;
  daysSilent: number;
  waiting: number;
  drafts: number | null;
}

export interface Report extends Required<Period>, Figures {
  /** Its name, or null for all sites. */
  site: string | null;
  madeOn: CalendarDate;
  /** Pairs in review that have a visit in the report. */
  openDuplicates: number;
  /** Visits that count on the day of their arrival, because their device's clock was wrong. */
  countedOnArrival: number;
  phones: AwaitedDevice[];
}

async function awaitedDevices(
  db: Database,
  to: CalendarDate,
  today: CalendarDate,
  dayOf: DayOf,
): Promise<AwaitedDevice[]> {
  return (await listDevices(db))
    .map(({ deviceId, email, userId, contactedAt, waiting, drafts }) => ({
      deviceId,
      lastUser: email ?? userId,
      lastContact: dayOf(contactedAt),
      daysSilent: daysSilent(contactedAt),
      waiting,
      drafts,
    }))
    .filter(({ lastContact, waiting, drafts }) => waiting || drafts || (lastContact <= to && lastContact < today));
}

export async function readReport(db: Database, request: ReportRequest): Promise<Report> {
  const { from, to, site, timeZone } = request;
  checkPeriod(request);
  const siteName = site === undefined ? null : (await siteWithCode(db, site)).label;
  const dayOf = daysIn(timeZone);
  const madeOn = dayOf(timestamp(Date.now()));
  const { visits, figures, phones } = await inSnapshot(db, async (trx) => {
    const visits = await visitsIn(trx, request);
    return {
      visits,
      figures: await figuresOf(trx, visits, dayOf),
      phones: await awaitedDevices(trx, to, madeOn, dayOf),
    };
  });
  // This can take long, and inside the snapshot it would hold up an erasure.
  const openDuplicates = await countOpenDuplicates(
    db,
    new Set(visits.map(({ localId }) => localId)),
    request.onProgress,
  );
  const countedOnArrival = visits.filter(({ doubtful }) => doubtful).length;
  return {
    from,
    to,
    timeZone: timeZone ?? machineZoneName(),
    site: siteName,
    madeOn,
    ...figures,
    openDuplicates,
    countedOnArrival,
    phones,
  };
}
