import { TALLY_AGE_BANDS } from '@/data/ageBands';

import type { PatientDetails } from '../form/fields';
import { ageAtMeasurement, groupFor, type GivenAge } from './age';
import { personOf, type Links } from './links';
import type { Patient, VitalSigns } from './patient';
import { visitDay, type DayOf } from './visitDay';

/** As much of a submitted record as is counted. The office's rows have this shape too. */
export type CountedVisit = Pick<Patient, 'localId' | 'siteId'> &
  Pick<VitalSigns, 'takenAt'> &
  Pick<PatientDetails, 'sexCode' | 'visitTypeCode' | 'programCode'> &
  GivenAge;

export interface Count {
  people: number;
  visits: number;
}

/** A null key counts those for whom nothing was given. */
export type Line = Count & { key: string | null };

/**
 * A person is on one line by sex and one by age: those of their latest visit. By site, visit type and program they are
 * on each line on which they have a visit. No line counts nobody.
 */
export interface Tally extends Count {
  sexCode: Line[];
  ageBand: Line[];
  siteId: Line[];
  visitTypeCode: Line[];
  programCode: Line[];
}

interface Seen {
  visit: CountedVisit;
  /** The same person's latest visit. */
  latest: CountedVisit;
}

export function countedVisitOf({ localId, siteId, details, vitals }: Patient): CountedVisit {
  return { localId, siteId, takenAt: vitals.takenAt, ...details };
}

function withLatest(visits: readonly CountedVisit[], links: Links): Seen[] {
  const latestOf = new Map<string, CountedVisit>();
  return [...visits]
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt) || (a.localId < b.localId ? -1 : 1))
    .map((visit) => {
      const person = personOf(visit.localId, links);
      const latest = latestOf.get(person) ?? visit;
      latestOf.set(person, latest);
      return { visit, latest };
    });
}

function countOf(seen: Seen[]): Count {
  return { people: new Set(seen.map(({ latest }) => latest)).size, visits: seen.length };
}

/** In the order of their keys, so that a line is in the same place each day when it is copied to paper. */
function linesOf(seen: Seen[], keyOf: (one: Seen) => string | null): Line[] {
  const groups = new Map<string | null, Seen[]>();
  for (const one of seen) {
    const key = keyOf(one);
    const group = groups.get(key) ?? [];
    group.push(one);
    groups.set(key, group);
  }
  return [...groups]
    .map(([key, group]) => ({ key, ...countOf(group) }))
    .sort((a, b) => (b.key === null || (a.key !== null && a.key < b.key) ? -1 : 1));
}

function ageBandOf(visit: CountedVisit, dayOf?: DayOf): string | null {
  const age = ageAtMeasurement(visit, visitDay(visit, dayOf));
  return (age && groupFor(TALLY_AGE_BANDS, age)?.key) ?? null;
}

const BAND_ORDER = [...TALLY_AGE_BANDS.map(({ key }) => key), null];

/** Counts the visits of any span of days. `links` must hold every link that is joined to one of them. */
export function tallyOf(visits: readonly CountedVisit[], links: Links, dayOf?: DayOf): Tally {
  const seen = withLatest(visits, links);
  const ageBand = linesOf(seen, ({ latest }) => ageBandOf(latest, dayOf));
  return {
    ...countOf(seen),
    sexCode: linesOf(seen, ({ latest }) => latest.sexCode),
    ageBand: ageBand.sort((a, b) => BAND_ORDER.indexOf(a.key) - BAND_ORDER.indexOf(b.key)),
    siteId: linesOf(seen, ({ visit }) => visit.siteId),
    visitTypeCode: linesOf(seen, ({ visit }) => visit.visitTypeCode),
    programCode: linesOf(seen, ({ visit }) => visit.programCode),
  };
}
