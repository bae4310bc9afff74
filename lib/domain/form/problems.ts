/** Why a value is refused. The app words it for staff; the server sends only its code. */
export type Problem =
  | { code: 'required' }
  | { code: 'bad_character'; character: string }
  | { code: 'needs_letter' }
  | { code: 'too_long'; max: number }
  | { code: 'not_a_number' }
  | { code: 'not_whole' }
  | { code: 'too_precise' }
  | { code: 'out_of_range'; min: number; max: number }
  | { code: 'fahrenheit' }
  | { code: 'not_below_systolic' }
  | { code: 'no_vitals' }
  | { code: 'bad_phone' }
  | { code: 'short_year' }
  | { code: 'not_gregorian'; thisYear: number }
  /** A year was typed with no day. This is the estimate that it gives. */
  | { code: 'year_only'; years: number; months: number | null }
  /** A year alone says too little of a young child's age. */
  | { code: 'needs_month' }
  | { code: 'no_such_date' }
  | { code: 'born_in_future' }
  | { code: 'born_too_long_ago' }
  | { code: 'no_age' }
  | { code: 'both_ages' }
  | { code: 'months_not_for_age' }
  | { code: 'retired' }
  | { code: 'refused_by_office' };

export type Problems<Field extends string> = Partial<Record<Field, Problem>>;

/** Drops the fields that have no problem, so that "no keys" means valid. */
export function presentProblems<Field extends string>(
  found: Partial<Record<Field, Problem | undefined>>,
): Problems<Field> {
  return Object.fromEntries(Object.entries(found).filter(([, problem]) => problem)) as Problems<Field>;
}
