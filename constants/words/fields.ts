import { fieldOfInput, type FormField } from '@/lib/domain/form/formText';
import type { ProblemPlace } from '@/lib/domain/form/readForm';

import type { Words } from './translator';

export function placeLabel(t: Words, place: ProblemPlace): string {
  return place === 'vitals' ? t('steps.vitals') : t(`fields.${place}`);
}

/** One of the ages and one of the vitals is needed, so none of those is called optional. */
export function labelWithOptional(t: Words, input: FormField): string {
  const { required, step, kind } = fieldOfInput(input);
  const oneOfSeveral = step === 'vitals' || kind === 'birthDate' || input === 'estimatedAgeYears';
  const label = t(`fields.${input}`);
  return required || oneOfSeveral ? label : t('form.optional', { label });
}

export function unitOf(t: Words, input: FormField): string | undefined {
  const field = fieldOfInput(input);
  return field.kind === 'number' ? t(`units.${field.unit}`) : undefined;
}

export function withUnit(t: Words, input: FormField, value: string | number | null): string {
  const unit = unitOf(t, input);
  return unit ? `${value} ${unit}` : String(value);
}
