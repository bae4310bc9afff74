import type { FIELDS } from './fields';

type VitalName = Extract<(typeof FIELDS)[number], { step: 'vitals' }>['name'];

export interface NormalBand {
  lowBelow?: number;
  /** Raises `lowBelow` by this much for each year of age, up to `lowAtMost`. */
  lowPerYear?: number;
  lowAtMost?: number;
  highAbove?: number;
  highFrom?: number;
}

export type NormalBands = Partial<Record<VitalName, NormalBand>>;

export interface AgeGroup {
  /** The first group that the patient is younger than applies. */
  under: [count: number, unit: 'days' | 'months' | 'years'];
}

// The bands below raise amber flags and never block a save. An AI model compiled them from secondary
// copies of WHO IMCI, APLS, PALS and NEWS2 figures. No clinician has reviewed them.

export const BANDS_AT_ANY_AGE: NormalBands = {
  temperatureC: { lowBelow: 35.5, highFrom: 38 },
  spo2Pct: { lowBelow: 92 },
};

const YOUNG_INFANT: NormalBands = {
  pulseBpm: { lowBelow: 100, highAbove: 160 },
  respRate: { lowBelow: 30, highFrom: 60 },
  systolic: { lowBelow: 70, highAbove: 104 },
  diastolic: { highAbove: 56 },
};

export const BANDS_BY_AGE: (AgeGroup & { bands: NormalBands })[] = [
  { under: [29, 'days'], bands: { ...YOUNG_INFANT, systolic: { lowBelow: 60, highAbove: 104 } } },
  { under: [2, 'months'], bands: YOUNG_INFANT },
  { under: [1, 'years'], bands: { ...YOUNG_INFANT, respRate: { lowBelow: 30, highFrom: 50 } } },
  {
    under: [5, 'years'],
    bands: {
      pulseBpm: { lowBelow: 80, highAbove: 140 },
      respRate: { lowBelow: 20, highFrom: 40 },
      systolic: { lowBelow: 70, lowPerYear: 2, highAbove: 112 },
      diastolic: { highAbove: 72 },
    },
  },
  {
    under: [12, 'years'],
    bands: {
      pulseBpm: { lowBelow: 75, highAbove: 120 },
      respRate: { lowBelow: 18, highAbove: 25 },
      systolic: { lowBelow: 70, lowPerYear: 2, lowAtMost: 90, highAbove: 120 },
      diastolic: { highAbove: 80 },
    },
  },
  {
    under: [18, 'years'],
    bands: {
      pulseBpm: { lowBelow: 60, highAbove: 100 },
      respRate: { lowBelow: 12, highAbove: 20 },
      systolic: { lowBelow: 90, highAbove: 131 },
      diastolic: { highAbove: 83 },
    },
  },
  {
    under: [Infinity, 'years'],
    bands: {
      pulseBpm: { lowBelow: 60, highAbove: 100 },
      respRate: { lowBelow: 12, highAbove: 20 },
      systolic: { lowBelow: 90, highFrom: 140 },
      diastolic: { lowBelow: 60, highFrom: 90 },
    },
  },
];

export type SizeLimits = Record<'weightKg' | 'heightCm' | 'bmi', [lowest: number, highest: number]>;

// Almost nobody of that age lies outside these, so such a size is likely a slip, and Submit asks about it once.
// They are wide on purpose, say nothing about growth, and are an AI model's choice that no clinician has reviewed.
export const LIKELY_SIZES: (AgeGroup & SizeLimits)[] = [
  { under: [2, 'months'], weightKg: [0.5, 9], heightCm: [30, 70], bmi: [4, 30] },
  { under: [1, 'years'], weightKg: [1.2, 18], heightCm: [35, 95], bmi: [6, 35] },
  { under: [2, 'years'], weightKg: [3.5, 25], heightCm: [50, 110], bmi: [10, 60] },
  { under: [5, 'years'], weightKg: [4.5, 45], heightCm: [55, 135], bmi: [10, 60] },
  { under: [12, 'years'], weightKg: [8, 110], heightCm: [75, 185], bmi: [10, 60] },
  { under: [18, 'years'], weightKg: [16, 200], heightCm: [100, 215], bmi: [10, 60] },
  { under: [Infinity, 'years'], weightKg: [22, 250], heightCm: [105, 230], bmi: [10, 60] },
];

/** An estimate of 0 years with no months may be any age up to a year. */
export const LIKELY_SIZES_OF_ANY_INFANT: SizeLimits = { weightKg: [0.5, 18], heightCm: [30, 95], bmi: [4, 35] };
