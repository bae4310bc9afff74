import { readBirthDate } from './birthDate';
import type { CalendarDate } from './calendar';
import { detailsProblems, type PatientDetails } from './details';
import { FIELDS_OF_STEP, STEPS, type FormField, type FormText, type Step } from './formText';
import { parseNumber } from './numbers';
import { tidyPhone } from './phone';
import { presentProblems, type Problems } from './problems';
import { tidyLine, tidyParagraphs } from './text';
import { mapVitals, vitalsProblems, type Measurements } from './vitals';

/** `vitals` stands for the step as a whole, which needs at least one value. */
export type ProblemPlace = FormField | 'vitals';
export type FormProblems = Problems<ProblemPlace>;

export interface FormReading {
  /** A number, date or phone with a problem is null here, never a guess. */
  details: PatientDetails;
  measured: Measurements;
  problems: FormProblems;
}

export function placesOfStep(step: Step): readonly ProblemPlace[] {
  return step === 'vitals' ? ['vitals', ...FIELDS_OF_STEP.vitals] : FIELDS_OF_STEP[step];
}

export const PROBLEM_PLACES: ProblemPlace[] = STEPS.flatMap(placesOfStep);

function readDetails(text: FormText, today: CalendarDate): Pick<FormReading, 'details' | 'problems'> {
  const born = readBirthDate(text, today);
  const estimate = parseNumber(text.estimatedAgeYears);
  const details: PatientDetails = {
    givenName: tidyLine(text.givenName),
    familyName: tidyLine(text.familyName),
    sexCode: text.sexCode,
    dateOfBirth: born.date,
    estimatedAgeYears: estimate.value,
    phone: tidyPhone(text.phone) || null,
    villageCode: text.villageCode || null,
    idDocTypeCode: text.idDocTypeCode || null,
    idDocNumber: tidyLine(text.idDocNumber) || null,
    visitTypeCode: text.visitTypeCode,
    programCode: text.programCode || null,
    payerCode: text.payerCode || null,
    notes: tidyParagraphs(text.notes) || null,
  };
  const { dateOfBirth: _alreadyRead, ...fixed } = detailsProblems(details);
  // A half-typed date has its own problem, and needs no "enter a date or an age" on top.
  if (born.begun && fixed.estimatedAgeYears?.code === 'no_age') delete fixed.estimatedAgeYears;
  const problems = { ...fixed, ...born.problems, ...presentProblems({ estimatedAgeYears: estimate.problem }) };
  if (problems.estimatedAgeYears) details.estimatedAgeYears = null;
  if (problems.phone) details.phone = null;
  return { details, problems };
}

function readVitals(text: FormText): Pick<FormReading, 'measured' | 'problems'> {
  const parsed = mapVitals((name) => parseNumber(text[name]));
  const unreadable = presentProblems(mapVitals((name) => parsed[name].problem));
  const problems = { ...vitalsProblems(mapVitals((name) => parsed[name].value)), ...unreadable };
  if (Object.keys(unreadable).length > 0) delete problems.vitals;
  return { measured: mapVitals((name) => (problems[name] ? null : parsed[name].value)), problems };
}

/** Applies every rule of the form but one: that codes are active, which takes the master lists. */
export function readForm(text: FormText, today: CalendarDate): FormReading {
  const { details, problems } = readDetails(text, today);
  const vitals = readVitals(text);
  return { details, measured: vitals.measured, problems: { ...problems, ...vitals.problems } };
}
