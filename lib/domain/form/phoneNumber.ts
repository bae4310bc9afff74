import { LIMITS } from '../limits';
import { tidyNumeral } from '../text/tidy';
import type { Problem } from './problems';

const SPACING = /[ .()[\]\-\u2010-\u2015\u2212]/g;
const PHONE = new RegExp(`^\\+?\\d{${LIMITS.phoneDigitsMin},${LIMITS.phoneDigitsMax}}$`);

export function tidyPhone(typed: string): string {
  return tidyNumeral(typed).replace(SPACING, '').replace('\uFF0B', '+');
}

export function phoneProblem(phone: string): Problem | undefined {
  return PHONE.test(phone) ? undefined : { code: 'bad_phone' };
}
