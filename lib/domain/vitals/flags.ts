import { BANDS_AT_ANY_AGE, BANDS_BY_AGE, type NormalBand } from '@/data/vitals';

import { VITAL_NAMES, type Measurements, type VitalName } from '../form/fields';
import { ageAtMeasurement, groupFor, type Age, type GivenAge } from '../people/age';
import type { CalendarDate } from '../time/calendar';

export interface Flag {
  level: 'high' | 'low';
  /** Set where a child's band raised it. */
  forAge: boolean;
}

// "Under a year, birth date unknown" is read as the middle of that year, never as a newborn.
const ESTIMATED_INFANT: Age = { years: 0, months: 6, days: 183, estimated: true };

function ageForBands(age: Age): Age {
  if (!age.estimated) return age;
  // A month can be shorter than the newborn's 29 days, and "1 month" is no newborn.
  if (age.inMonths) return { ...age, days: 30 * age.months };
  return age.years === 0 ? ESTIMATED_INFANT : age;
}

function levelIn(band: NormalBand | undefined, value: number, years: number): Flag['level'] | null {
  if (!band) return null;
  const {
    lowBelow = -Infinity,
    lowPerYear = 0,
    lowAtMost = Infinity,
    highAbove = Infinity,
    highFrom = Infinity,
  } = band;
  if (value < Math.min(lowBelow + lowPerYear * years, lowAtMost)) return 'low';
  return value > highAbove || value >= highFrom ? 'high' : null;
}

/** The level that every age would give the reading, if they agree. */
function levelAtEveryAge(name: VitalName, value: number): Flag['level'] | null {
  const [first = null, ...others] = BANDS_BY_AGE.map(({ bands }, at) => {
    // A limit that rises with the years is lowest for a group's youngest.
    const [from, unit] = BANDS_BY_AGE[at - 1]?.under ?? [];
    return levelIn(bands[name], value, from && unit === 'years' ? from : 0);
  });
  return others.every((level) => level === first) ? first : null;
}

/** `age` is the patient's on the day of measurement. With none, a reading is flagged if it would be at every age. */
export function flagFor(name: VitalName, value: number | null, age: Age | null): Flag | null {
  if (value === null) return null;
  const atAnyAge = levelIn(BANDS_AT_ANY_AGE[name], value, 0) ?? (age ? null : levelAtEveryAge(name, value));
  if (atAnyAge) return { level: atAnyAge, forAge: false };
  if (!age) return null;
  const group = groupFor(BANDS_BY_AGE, ageForBands(age));
  const level = levelIn(group?.bands[name], value, age.years);
  return level && { level, forAge: group !== BANDS_BY_AGE.at(-1) };
}

export type Flags = Partial<Record<VitalName, Flag>>;

/** The flags that the form, the list, Detail and the export all show. */
export function flagsOf(given: GivenAge, measured: Measurements, measuredOn: CalendarDate): Flags {
  const age = ageAtMeasurement(given, measuredOn);
  const flags: Flags = {};
  for (const name of VITAL_NAMES) {
    const flag = flagFor(name, measured[name], age);
    if (flag) flags[name] = flag;
  }
  return flags;
}
