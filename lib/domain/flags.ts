import { BANDS_AT_ANY_AGE, BANDS_BY_AGE, type NormalBand, type VitalName } from '@/data/vitals';

import type { Age } from './age';

export interface Flag {
  level: 'high' | 'low';
  forAge: boolean;
}

// "Under a year, birth date unknown" is read as the middle of that year, never as a newborn.
const ESTIMATED_INFANT: Age = { years: 0, months: 6, days: 183, estimated: true };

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

/** `age` is the patient's on the day of measurement. */
export function flagFor(name: VitalName, value: number | null, age: Age | null): Flag | null {
  if (value === null) return null;
  const atAnyAge = levelIn(BANDS_AT_ANY_AGE[name], value, 0);
  if (atAnyAge) return { level: atAnyAge, forAge: false };
  if (!age) return null;
  const banded = age.estimated && age.years === 0 ? ESTIMATED_INFANT : age;
  const group = BANDS_BY_AGE.find(({ under: [count, unit] }) => banded[unit] < count);
  const level = levelIn(group?.bands[name], value, age.years);
  return level && { level, forAge: true };
}
