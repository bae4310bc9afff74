import { TALLY_AGE_BANDS } from '@/data/ageBands';

import type { CodedField } from '../form/fields';
import type { CalendarDate } from '../time/calendar';
import { ageAtMeasurement, groupFor } from './age';
import { summaryOf, type Patient, type PatientSummary } from './patient';

/** Each key with its count, and none with 0. A null key counts those for whom nothing was given. */
export type Counts = [key: string | null, count: number][];

export interface DayTally {
  submitted: number;
  /** Drafts are in no other count. */
  drafts: number;
  sexCode: Counts;
  ageBand: Counts;
  visitTypeCode: Counts;
  programCode: Counts;
  /** Drafts too: a flag matters whether or not the form is finished. */
  flagged: PatientSummary[];
}

function countsOf(keys: (string | null)[]): Counts {
  const counts = new Map<string | null, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a);
}

export function tallyOf(records: Patient[], day: CalendarDate): DayTally {
  const submitted = records.filter(({ upload }) => upload.status !== 'draft');
  const by = (field: CodedField): Counts => countsOf(submitted.map(({ details }) => details[field]));
  const bands = submitted.map(({ details }) => {
    const age = ageAtMeasurement(details, day);
    return (age && groupFor(TALLY_AGE_BANDS, age)?.label) ?? null;
  });
  const place = (key: string | null): number => TALLY_AGE_BANDS.findIndex(({ label }) => label === key);
  return {
    submitted: submitted.length,
    drafts: records.length - submitted.length,
    sexCode: by('sexCode'),
    ageBand: countsOf(bands).sort(([a], [b]) => place(a) - place(b)),
    visitTypeCode: by('visitTypeCode'),
    programCode: by('programCode'),
    flagged: records.map(summaryOf).filter(({ flagCount }) => flagCount > 0),
  };
}
