import { STEPS, type Step } from '@/data/fields';

import { tidyLine, tidyParagraphs } from '../text/tidy';
import type { CalendarDate } from '../time/calendar';
import { readBirthDate } from './birthDate';
import { valueProblems } from './fieldRules';
import {
  ALL_FIELDS,
  byField,
  detailsIn,
  measurementsIn,
  VITAL_NAMES,
  type Field,
  type FieldValues,
  type Measurements,
  type PatientDetails,
} from './fields';
import { FIELDS_OF_STEP, type FormField, type FormText } from './formText';
import { tidyName } from './names';
import { parseNumber, type Parsed } from './numbers';
import { tidyPhone } from './phoneNumber';
import type { Problems } from './problems';

/** `vitals` stands for the step as a whole, which needs at least one value. */
export type ProblemPlace = FormField | 'vitals' | 'siteId';
export type FormProblems = Problems<ProblemPlace>;

export interface FormReading {
  /** A number, date or phone with a problem is null here, never a guess. */
  details: PatientDetails;
  measured: Measurements;
  problems: FormProblems;
}

export function placesOfStep(step: Step): readonly ProblemPlace[] {
  if (step === 'vitals') return ['vitals', ...FIELDS_OF_STEP.vitals];
  return step === 'administrative' ? [...FIELDS_OF_STEP.administrative, 'siteId'] : FIELDS_OF_STEP[step];
}

export const PROBLEM_PLACES: ProblemPlace[] = STEPS.flatMap(placesOfStep);

/** In the form's order. */
export function placesWith(problems: FormProblems): ProblemPlace[] {
  return PROBLEM_PLACES.filter((place) => problems[place]);
}

export function stepsWith(problems: FormProblems): Step[] {
  return STEPS.filter((step) => placesOfStep(step).some((place) => problems[place]));
}

function readField(field: Field, typed: string): Parsed<string | number> {
  if (field.kind === 'number') return parseNumber(typed);
  const tidy = { name: tidyName, line: tidyLine, paragraphs: tidyParagraphs, phone: tidyPhone };
  const text = field.kind === 'code' || field.kind === 'birthDate' ? typed : tidy[field.kind](typed);
  return { value: text || (field.required ? '' : null) };
}

/** Applies every rule of the form but one: that codes are active, which takes the master lists. */
export function readForm(text: FormText, today: CalendarDate): FormReading {
  const born = readBirthDate(text, today);
  const unreadable: FormProblems = { ...born.problems };
  const values = byField(ALL_FIELDS, (field) => {
    if (field.name === 'dateOfBirth') return born.date;
    const { value, problem } = readField(field, text[field.name]);
    if (problem) unreadable[field.name] = problem;
    return value;
  });

  const { dateOfBirth: _alreadyRead, ...broken } = valueProblems(values as FieldValues);
  // Something half-typed has its own problem, and needs no "enter one" on top.
  if (born.begun && broken.estimatedAgeYears?.code === 'no_age') delete broken.estimatedAgeYears;
  if (VITAL_NAMES.some((name) => unreadable[name])) delete broken.vitals;
  const problems = { ...broken, ...unreadable };

  for (const { name, kind } of ALL_FIELDS) {
    if (name !== 'dateOfBirth' && problems[name] && (kind === 'number' || kind === 'phone')) values[name] = null;
  }
  return { details: detailsIn(values as FieldValues), measured: measurementsIn(values as FieldValues), problems };
}
