/**
 * What each finding adds to the case that two records are one person, in bits: log2 of how much likelier it is for one
 * person than for two (Fellegi and Sunter's weights). They are judgements, not rates measured in a clinic.
 */
export const WEIGHTS = {
  /** Added to a word's rarity, for none, one and two slips in it. */
  nameSlips: [0, -2.5, -4],
  /** Likewise, for a short form or a wrong key, and for two words that only resemble each other. */
  nameVariant: -3,
  nameResemblance: -5,
  /** The most that each letter of a short form adds, since an initial says little. */
  letterOfShortForm: 3,
  /** The most that a second agreeing word in one box adds. */
  furtherNameWord: 1.5,
  extraNameWords: -1,
  otherFamilyName: -7,
  otherGivenName: -6,

  sameSex: 1,
  otherSex: -9,

  /** Two people share one of some 20,000 days by chance. */
  sameBirthDate: 14,
  /** One wrong digit, two digits swapped, or the day and month swapped. */
  birthDateSlip: 5,
  /** Two of the day, the month and the year. */
  mostOfBirthDate: 1,
  /** Two full dates that differ, where the ages are close and where they aren't. */
  otherBirthDate: -9,
  distantBirthDate: -12,
  /** Where a birth is guessed: the ages lie within half the tolerance, within it, or within twice it. */
  sameAge: 4,
  nearAge: 2.5,
  doubtfulAge: -3,

  /** The same village, phone or ID number adds its rarity, up to these. */
  sameVillage: 5,
  samePhone: 9,
  sameId: 12,
  otherVillage: -4,
  otherPhone: -2.5,
  otherId: -8,
  idSlip: 5,
  otherSite: -0.5,
};

/** Two guesses at one person's age may differ by this many years, and by this share of the age on top. */
export const AGE_TOLERANCE = { years: 1.25, share: 0.1 };

/** From this age a family name may have changed, by marriage. */
export const YOUNGEST_TO_CHANGE_NAME = 15;

/** Below this age, someone with the same birth date and another given name is taken for a twin. */
export const ADULT_AGE = 18;

/** From this age, "Baby" is taken for the patient's name. */
export const AGE_WHEN_NAMED = 5;

/** An ID number that more people than this have given is a stand-in, and proves nothing alone. */
export const MOST_HOLDERS_OF_AN_ID = 3;

/** Added to the people on the phone, so that on a nearly empty one no name seems common. */
export const UNSEEN_PEOPLE = 300;

/** To warn, the evidence must outweigh the number of people who could match by chance, by this many bits. */
export const MARGIN = 2.25;
