import { TALLY_AGE_BANDS } from '@/data/ageBands';
import type { Age } from '@/lib/domain/people/age';

import type { Words } from './translator';

export function formatAge(t: Words, { years, months, days, estimated, inMonths }: Age): string {
  if (inMonths && years < 2) return months === 0 ? t('ages.underAMonth') : t('ages.aboutMonths', { count: months });
  if (estimated) return years === 0 ? t('ages.underAYear') : t('ages.aboutYears', { count: years });
  if (months === 0) return t('ages.days', { count: days });
  return years < 2 ? t('ages.months', { count: months }) : t('ages.years', { count: years });
}

/** The bands between the first and the last are figures, and need no words. */
export function ageBandName(t: Words, key: string): string {
  const years = key.replace(/\D/g, '');
  if (key === TALLY_AGE_BANDS[0]?.key) return t('tally.youngestBand', { years });
  return key === TALLY_AGE_BANDS.at(-1)?.key ? t('tally.oldestBand', { years }) : key;
}
