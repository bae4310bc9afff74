import type { VitalName } from '@/lib/domain/form/fields';
import type { FlaggedReading } from '@/lib/domain/people/patient';
import type { Flag } from '@/lib/domain/vitals/flags';
import type { UnlikelySize } from '@/lib/domain/vitals/unlikelySize';

import { formatAge } from './ages';
import { withUnit } from './fields';
import type { Words } from './translator';

/** As "Pulse 72 /min". The unit stays on its number's line. */
export function formatReading(t: Words, name: VitalName, value: number | null): string {
  return `${t(`fields.${name}`)}\u00A0${withUnit(t, name, value).replace(' ', '\u00A0')}`;
}

export function flagAdvice(t: Words, { level, forAge }: Flag): string {
  return forAge ? t(`flags.${level}ForAge`) : t(`flags.${level}`);
}

export function spokenReading(t: Words, reading: FlaggedReading): string {
  return t('flags.spoken', { reading: formatReading(t, reading.name, reading.value), flag: flagAdvice(t, reading) });
}

export function describeSize(t: Words, { weightKg: weight, heightCm: height, bmi, age }: UnlikelySize): string {
  const sizes = { weight, height, age: formatAge(t, age) };
  if (bmi !== null) return t('questions.unusualBmi', { ...sizes, bmi: bmi.toFixed(1) });
  if (height === null) return t('questions.unusualWeight', sizes);
  return weight === null ? t('questions.unusualHeight', sizes) : t('questions.unusualWeightAndHeight', sizes);
}
