import { VITAL_NAMES, VITAL_RANGES, type VitalName } from '@/data/vitals';

import { LIMITS } from './limits';
import { rangeProblem } from './numbers';
import { presentProblems, type Problem, type Problems } from './problems';

export type Measurements = Record<VitalName, number | null>;

export function mapVitals<Value>(valueOf: (name: VitalName) => Value): Record<VitalName, Value> {
  return Object.fromEntries(VITAL_NAMES.map((name) => [name, valueOf(name)])) as Record<VitalName, Value>;
}

export function hasAnyVital(measured: Measurements): boolean {
  return VITAL_NAMES.some((name) => measured[name] !== null);
}

function measurementProblem(name: VitalName, value: number | null): Problem | undefined {
  if (value === null) return undefined;
  const range = VITAL_RANGES[name];
  const fitsAsFahrenheit = name === 'temperatureC' && !rangeProblem((value - 32) / 1.8, range);
  return fitsAsFahrenheit ? { code: 'fahrenheit' } : rangeProblem(value, range);
}

export function vitalsProblems(measured: Measurements): Problems<VitalName | 'vitals'> {
  if (!hasAnyVital(measured)) return { vitals: { code: 'no_vitals' } };
  const problems = mapVitals((name) => measurementProblem(name, measured[name]));
  const { systolic, diastolic } = measured;
  if (systolic !== null && diastolic !== null && !problems.systolic && diastolic >= systolic) {
    problems.diastolic ??= { code: 'not_below_systolic' };
  }
  return presentProblems(problems);
}

/** Rounds half up in whole numbers: in floating point, 48 kg at 160 cm falls just short of 18.75. */
export function bmiOf({ weightKg, heightCm }: Pick<Measurements, 'weightKg' | 'heightCm'>): number | null {
  if (weightKg === null || heightCm === null) return null;
  const scale = 10 ** LIMITS.decimalPlaces;
  const numerator = Math.round(weightKg * scale) * scale * 100 * 100 * 10;
  const denominator = Math.round(heightCm * scale) ** 2;
  return Math.floor((2 * numerator + denominator) / (2 * denominator)) / 10;
}
