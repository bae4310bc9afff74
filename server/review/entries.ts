import type { DayOf } from '@/lib/domain/people/visitDay';

import type { Database } from '../database/tables';
import type { PatientRow } from '../database/tables/patients';
import { openMistakes } from '../mistakes/open';
import { daysIn } from '../moment';
import type { OnProgress } from '../onProgress';
import { correctionOf } from '../patients/corrections';
import { visitReader } from '../patients/export/records';
import { visitsAmong, visitsOfPerson } from '../patients/find';
import { shownRecord, type ShownRecord } from '../patients/shown';
import { hasDoubtfulDay } from '../patients/visitDay';
import { disputes, doubtfulDay, keyOf, reported, type Concern } from './concerns';
import { openDuplicates } from './duplicates';
import { inPages, recordPages } from './records';
import { withUnlink, wordConcern, wordDuplicate, type KIND_NAMES, type Wording } from './wording';

export interface Entry extends Wording {
  kind: keyof typeof KIND_NAMES;
  localIds: string[];
  /** What `dismiss --entry` takes. A pair needs none. */
  entry?: string;
  /** Empty for a report whose record the server lacks. */
  records: ShownRecord[];
  /** Of a report's record, if it is linked to any. */
  otherVisits?: ShownRecord[];
}

export interface ReviewRequest {
  /** Decides a visit's day. By default the machine's. */
  timeZone?: string;
  onProgress?: OnProgress;
}

async function* openReports(db: Database): AsyncGenerator<Concern[]> {
  for (const page of inPages(await openMistakes(db))) {
    const localIds = page.map(({ localId }) => localId);
    const withdrawn = await db.selectFrom('withdrawals').select('localId').where('localId', 'in', localIds).execute();
    yield page.filter((mistake) => withdrawn.every(({ localId }) => localId !== mistake.localId)).map(reported);
  }
}

async function* openDisputesAndDays(db: Database, dayOf: DayOf): AsyncGenerator<Concern[]> {
  const dismissals = await db.selectFrom('dismissals').select('localId').where('kind', '=', 'doubtful_day').execute();
  const dismissed = new Set(dismissals.map(({ localId }) => localId));
  const disputed: string[] = [];
  const doubtful: { localId: string; takenAt: string }[] = [];
  for await (const page of recordPages(db, ['takenAt', 'arrivedAt', 'correction'])) {
    for (const row of page) {
      if (correctionOf(row)?.disputed.length) disputed.push(row.localId);
      if (hasDoubtfulDay(row, dayOf) && !dismissed.has(row.localId)) doubtful.push(row);
    }
  }
  for (const page of inPages(disputed)) yield (await visitsAmong(db, page)).flatMap((row) => disputes(row));
  // The records of one wrong clock then lie together.
  const byClock = doubtful.sort((a, b) => a.takenAt.localeCompare(b.takenAt)).map(({ localId }) => localId);
  for (const page of inPages(byClock)) yield (await visitsAmong(db, page)).flatMap((row) => doubtfulDay(row, dayOf));
}

async function* wordedPages(db: Database, request: ReviewRequest): AsyncGenerator<Omit<Entry, 'records'>[]> {
  const zone = { timeZone: request.timeZone, dayOf: daysIn(request.timeZone) };
  for (const pages of [openReports(db), openDisputesAndDays(db, zone.dayOf)]) {
    for await (const page of pages) {
      yield page.map((one) => ({
        kind: one.kind,
        localIds: [one.localId],
        entry: keyOf(one),
        ...wordConcern(one, zone),
      }));
    }
  }
  for await (const page of openDuplicates(db, undefined, request.onProgress)) {
    yield page.map((pair) => ({ kind: 'duplicate', localIds: pair.localIds, ...wordDuplicate(pair) }));
  }
}

type Show = (rows: PatientRow[]) => Promise<ShownRecord[]>;

/** The mistake may be the link itself, which no value of the record shows. */
async function withOtherVisits(db: Database, entry: Entry, show: Show): Promise<Entry> {
  const [record] = entry.records;
  if (entry.kind !== 'reported' || !record) return entry;
  const others = (await visitsOfPerson(db, record.localId)).filter(({ localId }) => localId !== record.localId);
  if (others.length === 0) return entry;
  return { ...entry, otherVisits: await show(others), commands: withUnlink(entry.commands, record.localId) };
}

/** All that waits for the office, kind by kind, in pages that are never empty. It changes no record. */
export async function* reviewPages(db: Database, request: ReviewRequest): AsyncGenerator<Entry[]> {
  const exported = await visitReader(db, daysIn(request.timeZone));
  const show: Show = async (rows) => (await exported(rows)).map(shownRecord);
  for await (const page of wordedPages(db, request)) {
    const rows = await visitsAmong(
      db,
      page.flatMap(({ localIds }) => localIds),
    );
    const shown = new Map((await show(rows)).map((record) => [record.localId, record]));
    const entries = page
      .map((entry) => ({ ...entry, records: entry.localIds.flatMap((localId) => shown.get(localId) ?? []) }))
      // One of a pair may have been erased during the search.
      .filter(({ kind, localIds, records }) => kind === 'reported' || records.length === localIds.length);
    if (entries.length > 0) yield await Promise.all(entries.map((entry) => withOtherVisits(db, entry, show)));
  }
}
