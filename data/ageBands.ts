import type { AgeGroup } from './vitals';

/** How the day's tally groups patients. The first band that a patient is younger than applies. */
export const TALLY_AGE_BANDS: (AgeGroup & { label: string })[] = [
  { under: [1, 'years'], label: 'Under 1' },
  { under: [5, 'years'], label: '1–4' },
  { under: [15, 'years'], label: '5–14' },
  { under: [50, 'years'], label: '15–49' },
  { under: [Infinity, 'years'], label: '50 and over' },
];
