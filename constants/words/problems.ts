import { AGE_FIELDS } from '@/lib/domain/form/formText';
import type { Problem } from '@/lib/domain/form/problems';
import { placesWith, type FormProblems, type ProblemPlace } from '@/lib/domain/form/readForm';
import { LIMITS } from '@/lib/domain/limits';

import { placeLabel, withUnit } from './fields';
import { dotted, firstFew } from './lines';
import type { Words } from './translator';

const NOT_A_WHOLE_NUMBER: Problem['code'][] = ['not_a_number', 'not_whole', 'too_precise'];

/** Says how to put it right. */
export function problemMessage(t: Words, place: ProblemPlace, problem: Problem): string {
  const label = placeLabel(t, place);
  if (NOT_A_WHOLE_NUMBER.includes(problem.code)) {
    // Whoever types "0.5" or "7 months" needs to know where the smaller unit goes.
    if (place === 'estimatedAgeYears') return t('problems.wholeYears');
    if (place === 'estimatedAgeMonths') return t('problems.wholeMonths');
  }
  switch (problem.code) {
    case 'required':
      return t('problems.required', { context: place, label });
    case 'too_precise':
      return t('problems.too_precise', { max: LIMITS.decimalPlaces });
    case 'out_of_range': {
      const max = place === 'vitals' || place === 'siteId' ? problem.max : withUnit(t, place, problem.max);
      return t('problems.out_of_range', { label, min: problem.min, max });
    }
    case 'bad_phone':
      return t('problems.bad_phone', { min: LIMITS.phoneDigitsMin, max: LIMITS.phoneDigitsMax });
    case 'born_too_long_ago':
      return t('problems.born_too_long_ago', { max: LIMITS.ageYears });
    default:
      return t(`problems.${problem.code}`, { ...problem, label });
  }
}

const ABSENT: Problem['code'][] = ['required', 'no_age', 'no_vitals'];

/** What stands between a draft and Submit, such as "Needs: Vitals, Visit type". Null if nothing does. */
export function whatIsLacking(t: Words, problems: FormProblems, most: number): string | null {
  const places = placesWith(problems);
  const absent = places.filter((place) => ABSENT.some((code) => problems[place]?.code === code));
  const wrong = places.filter((place) => !absent.includes(place));
  const name = (place: ProblemPlace): string =>
    AGE_FIELDS.some((field) => field === place) ? t('form.age') : placeLabel(t, place);
  const names = (of: ProblemPlace[]): string => firstFew(t, [...new Set(of.map(name))], most);
  const needs = absent.length > 0 && t('list.needs', { fields: names(absent) });
  return dotted(needs, wrong.length > 0 && t('list.check', { fields: names(wrong) })) || null;
}
