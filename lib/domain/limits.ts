export const LIMITS = {
  nameLetters: 60,
  phoneDigitsMin: 7,
  phoneDigitsMax: 15,
  ageYears: 120,
  idNumberLength: 64,
  notesLength: 2000,
  /** Of a master code, and of a site's or user's id. */
  codeLength: 64,
  decimalPlaces: 3,
  batchSize: 20,
} as const;
