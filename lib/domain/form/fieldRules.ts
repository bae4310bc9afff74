// The rules that hold on any day and with any master lists, so the server applies them too.
import { characterCount, firstControlCharacter } from '../text/tidy';
import { isRealDate } from '../time/calendar';
import { ALL_FIELDS, FIELD, VITAL_NAMES, type Field, type FieldName, type FieldValues } from './fields';
import { nameProblem, NO_FAMILY_NAME } from './names';
import { rangeProblem } from './numbers';
import { phoneProblem } from './phoneNumber';
import type { Problem, Problems } from './problems';

/** `vitals` stands for that step as a whole, which needs at least one value. */
export type ValueProblems = Problems<FieldName | 'vitals'>;

/** Months are asked for only up to this estimate. */
const OLDEST_WITH_MONTHS = 1;

export function takesMonths(estimatedAgeYears: number | null): boolean {
  return estimatedAgeYears !== null && estimatedAgeYears <= OLDEST_WITH_MONTHS;
}

export function freeTextProblem(text: string, max: number): Problem | undefined {
  if (characterCount(text) > max) return { code: 'too_long', max };
  const character = firstControlCharacter(text);
  return character === undefined ? undefined : { code: 'bad_character', character };
}

function ownProblem(field: Field, value: string | number | null): Problem | undefined {
  if (field.required && (value === null || value === '')) return { code: 'required' };
  if (value === null) return undefined;
  switch (field.kind) {
    case 'name':
      return field.mayBeAbsent && value === NO_FAMILY_NAME ? undefined : nameProblem(String(value), field.max);
    case 'line':
    case 'paragraphs':
      return freeTextProblem(String(value), field.max);
    case 'phone':
      return phoneProblem(String(value));
    case 'birthDate':
      return isRealDate(String(value)) ? undefined : { code: 'no_such_date' };
    case 'number':
      return rangeProblem(Number(value), field);
    case 'code':
      return undefined;
  }
}

function checkAge({ dateOfBirth, estimatedAgeYears, estimatedAgeMonths }: FieldValues, found: ValueProblems): void {
  if (estimatedAgeYears === null && dateOfBirth === null) found.estimatedAgeYears = { code: 'no_age' };
  if (estimatedAgeYears !== null && dateOfBirth !== null) found.estimatedAgeYears = { code: 'both_ages' };
  if (estimatedAgeMonths !== null && !takesMonths(estimatedAgeYears)) {
    found.estimatedAgeMonths = { code: 'months_not_for_age' };
  }
}

function checkVitals(values: FieldValues, found: ValueProblems): void {
  const { temperatureC, systolic, diastolic } = values;
  if (VITAL_NAMES.every((name) => values[name] === null)) found.vitals = { code: 'no_vitals' };
  if (temperatureC !== null && !ownProblem(FIELD.temperatureC, (temperatureC - 32) / 1.8)) {
    found.temperatureC = { code: 'fahrenheit' };
  }
  if (systolic !== null && diastolic !== null && !found.systolic && diastolic >= systolic) {
    found.diastolic ??= { code: 'not_below_systolic' };
  }
}

export function valueProblems(values: FieldValues): ValueProblems {
  const found: ValueProblems = {};
  for (const field of ALL_FIELDS) {
    const problem = ownProblem(field, values[field.name]);
    if (problem) found[field.name] = problem;
  }
  checkAge(values, found);
  checkVitals(values, found);
  return found;
}
