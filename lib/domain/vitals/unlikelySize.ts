import { LIKELY_SIZES, LIKELY_SIZES_OF_ANY_INFANT, type SizeLimits } from '@/data/vitals';

import type { Measurements } from '../form/fields';
import { ageAtMeasurement, groupFor, type Age, type GivenAge } from '../people/age';
import type { CalendarDate } from '../time/calendar';
import { bmiOf } from './bmi';

/** What Submit names when it asks about a size. A value is null unless it is part of the doubt. */
export interface UnlikelySize extends Record<keyof SizeLimits, number | null> {
  age: Age;
}

export function unlikelySize(given: GivenAge, measured: Measurements, measuredOn: CalendarDate): UnlikelySize | null {
  const age = ageAtMeasurement(given, measuredOn);
  if (!age) return null;
  const anyInfant = age.estimated && !age.inMonths && age.years === 0;
  const limits = anyInfant ? LIKELY_SIZES_OF_ANY_INFANT : groupFor(LIKELY_SIZES, age);
  if (!limits) return null;

  const sizes = { weightKg: measured.weightKg, heightCm: measured.heightCm, bmi: bmiOf(measured) };
  function ifUnlikely(name: keyof SizeLimits, [lowest, highest]: [number, number]): number | null {
    const value = sizes[name];
    return value !== null && (value < lowest || value > highest) ? value : null;
  }
  if (ifUnlikely('bmi', limits.bmi) !== null) return { ...sizes, age };
  const weightKg = ifUnlikely('weightKg', limits.weightKg);
  const heightCm = ifUnlikely('heightCm', limits.heightCm);
  return weightKg === null && heightCm === null ? null : { weightKg, heightCm, bmi: null, age };
}
