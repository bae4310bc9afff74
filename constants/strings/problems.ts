import { isCodedField } from '@/lib/domain/form/fields';
import { AGE_FIELDS } from '@/lib/domain/form/formText';
import type { Problem } from '@/lib/domain/form/problems';
import { placesWith, type FormProblems, type ProblemPlace } from '@/lib/domain/form/readForm';
import { LIMITS } from '@/lib/domain/limits';

import { dotted, firstFew, inSentence } from './common';
import { fieldLabels, fieldUnits, form, stepNames } from './form';

export function placeLabel(place: ProblemPlace): string {
  return place === 'vitals' ? stepNames.vitals : place === 'siteId' ? form.site : fieldLabels[place];
}

const NOT_A_WHOLE_NUMBER: Problem['code'][] = ['not_a_number', 'not_whole', 'too_precise'];

/** Whoever types "0.5" or "7 months" needs to know where the smaller unit goes. */
const WHOLE_UNITS: Partial<Record<ProblemPlace, string>> = {
  estimatedAgeYears: 'Enter whole years. For months, enter 0 or 1 here, and a box for months appears',
  estimatedAgeMonths: 'Enter whole months. For under 1 month, enter 0',
};

/** Says how to put it right. */
export function problemMessage(place: ProblemPlace, problem: Problem): string {
  const label = placeLabel(place);
  const unit = place === 'vitals' || place === 'siteId' ? undefined : fieldUnits[place];
  if (WHOLE_UNITS[place] && NOT_A_WHOLE_NUMBER.includes(problem.code)) return WHOLE_UNITS[place];
  switch (problem.code) {
    case 'required':
      return `${isCodedField(place) ? 'Choose' : 'Enter'} the ${inSentence(label)}`;
    case 'bad_character':
      return `Remove “${problem.character}”. A name can have letters, spaces, hyphens and apostrophes`;
    case 'needs_letter':
      return 'A name needs at least one letter';
    case 'too_long':
      return `Too long. Shorten it to ${problem.max.toLocaleString('en')} characters`;
    case 'not_a_number':
      return `${label}: enter one number, with no letters or spaces`;
    case 'not_whole':
      return `${label}: enter a whole number`;
    case 'too_precise':
      return `Use at most ${LIMITS.decimalPlaces} digits after the point`;
    case 'out_of_range':
      return `${label} must be from ${problem.min} to ${problem.max}${unit ? ` ${unit}` : ''}`;
    case 'fahrenheit':
      return 'Enter °C. This looks like °F';
    case 'not_below_systolic':
      return 'Diastolic must be below systolic';
    case 'no_vitals':
      return 'Enter at least one vital sign';
    case 'bad_phone':
      return `Enter ${LIMITS.phoneDigitsMin} to ${LIMITS.phoneDigitsMax} digits. A + may come first`;
    case 'short_year':
      return 'Enter the year with 4 digits, like 1988';
    case 'not_gregorian':
      return `The year must be Gregorian. By this phone it is now ${problem.thisYear}`;
    case 'year_only':
      return 'Without the day, use an estimated age';
    case 'needs_month':
      return 'For a young child, add the month. Or clear the year, and enter an estimated age with its months';
    case 'no_such_date':
      return 'That month has no such day. Check the day and month';
    case 'born_in_future':
      return 'This date is in the future. Check it, and the phone’s own date';
    case 'born_too_long_ago':
      return `This date is over ${LIMITS.ageYears} years ago. Check the year`;
    case 'no_age':
      return 'Enter a date of birth or an estimated age';
    case 'both_ages':
      return 'Keep the date of birth or the estimated age, not both';
    case 'months_not_for_age':
      return 'Months go only with an estimate of 0 or 1 year. Clear them';
    case 'retired':
      return `This ${inSentence(label)} is no longer in use. Choose another`;
    case 'refused_by_office':
      return `The office refused this ${inSentence(label)}. Change it`;
  }
}

const ABSENT: Problem['code'][] = ['required', 'no_age', 'no_vitals'];

/** What stands between a draft and Submit, such as "Needs vitals, visit type". Null if nothing does. */
export function whatIsLacking(problems: FormProblems, most: number): string | null {
  const places = placesWith(problems);
  const isAbsent = (place: ProblemPlace): boolean => ABSENT.some((code) => problems[place]?.code === code);
  const name = (place: ProblemPlace): string =>
    AGE_FIELDS.some((field) => field === place) ? 'age' : inSentence(placeLabel(place));
  const list = (verb: string, of: ProblemPlace[]): string =>
    of.length > 0 ? `${verb} ${firstFew([...new Set(of.map(name))], most)}` : '';
  return (
    dotted(
      list('Needs', places.filter(isAbsent)),
      list(
        'Check',
        places.filter((place) => !isAbsent(place)),
      ),
    ) || null
  );
}
