/** Of the 60 who came, she asks to be erased. The totals are without her two visits. */
export const ERASED = 'ruth';

/** People, then visits. Added up from the two tables without the product's code. */
export const TOTALS = {
  all: [59, 70],
  flagged: [12, 12],
  bySite: { RIV: [33, 40], HIL: [29, 30] },
  bySex: { F: [29, 34], M: [30, 36] },
  // Hassan turns 5 between his two visits, and both count under 5–14.
  byAgeBand: { '<1': [3, 3], '1–4': [3, 4], '5–14': [8, 11], '15–49': [26, 29], '50+': [19, 23] },
  byVisitType: { NEW: [55, 55], FUP: [9, 10], URG: [5, 5] },
  byProgram: { MCH: [16, 20], NCD: [16, 20], none: [27, 30] },
};
