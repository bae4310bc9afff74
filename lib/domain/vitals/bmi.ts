import type { Measurements } from '../form/fields';
import { LIMITS } from '../limits';

/** Rounds half up in whole numbers: in floating point, 48 kg at 160 cm falls just short of 18.75. */
export function bmiOf({ weightKg, heightCm }: Pick<Measurements, 'weightKg' | 'heightCm'>): number | null {
  if (weightKg === null || heightCm === null) return null;
  const scale = 10 ** LIMITS.decimalPlaces;
  const numerator = Math.round(weightKg * scale) * scale * 100 * 100 * 10;
  const denominator = Math.round(heightCm * scale) ** 2;
  return Math.floor((2 * numerator + denominator) / (2 * denominator)) / 10;
}
