import type { NumberRange } from '@/data/fields';

import { LIMITS } from '../limits';
import { tidyNumeral } from '../text/tidy';
import type { Problem } from './problems';

/** `value` is null when the text is blank or has a problem. */
export interface Parsed<Value> {
  value: Value | null;
  problem?: Problem;
}

// The comma, the Arabic separator and comma, and the full-width stop and comma.
const DECIMAL_POINTS = /[,\u066B\u060C\uFF0E\uFF0C]/g;
const DECIMAL = /^(?=\.?\d)\d*(?:\.(\d*))?$/;

export function parseNumber(typed: string): Parsed<number> {
  const text = tidyNumeral(typed).replace(DECIMAL_POINTS, '.');
  if (text === '') return { value: null };
  const match = DECIMAL.exec(text);
  if (!match || !Number.isFinite(Number(text))) return { value: null, problem: { code: 'not_a_number' } };
  if ((match[1] ?? '').length > LIMITS.decimalPlaces) return { value: null, problem: { code: 'too_precise' } };
  return { value: Number(text) };
}

export function rangeProblem(value: number, { min, max, whole }: NumberRange): Problem | undefined {
  if (value < min || value > max) return { code: 'out_of_range', min, max };
  return whole && !Number.isInteger(value) ? { code: 'not_whole' } : undefined;
}
