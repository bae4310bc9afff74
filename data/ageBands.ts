import type { AgeGroup } from './vitals';

/** How the day's tally groups patients. The first band that a patient is younger than applies. */
export const TALLY_AGE_BANDS: (AgeGroup & { key: string })[] = [
  { under: [1, 'years'], key: '<1' },
  { under: [5, 'years'], key: '1–4' },
  { under: [15, 'years'], key: '5–14' },
  { under: [50, 'years'], key: '15–49' },
  { under: [Infinity, 'years'], key: '50+' },
];
