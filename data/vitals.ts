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
  bands: NormalBands;
}

// The bands below raise amber flags and never block a save. They are model-compiled from secondary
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

export const BANDS_BY_AGE: AgeGroup[] = [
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
