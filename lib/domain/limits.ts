export const LIMITS = {
  phoneDigitsMin: 7,
  phoneDigitsMax: 15,
  ageYears: 120,
  /** Of a master code, and of a site's or user's id. */
  codeLength: 64,
  decimalPlaces: 3,
  batchSize: 20,
  /** Of a reported mistake, in characters. */
  mistakeLength: 500,
} as const;
