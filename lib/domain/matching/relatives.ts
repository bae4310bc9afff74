// Relatives share a family name, a phone and a village, and twins a birth date too. That outweighs any one difference,
// so no sum can tell them from one person. These rules do, by what they differ in.
import { ADULT_AGE, YOUNGEST_TO_CHANGE_NAME } from '@/data/matchWeights';

import type { Comparison, FieldComparison } from './comparison';

function isEitherUnder(age: number, { subjects }: FieldComparison): boolean {
  return subjects.some(({ birth }) => birth !== null && birth.years < age);
}

function hasLikeness(likeness: 'variant' | 'resemblance', { names }: Comparison): boolean {
  return names.pairs.some((pair) => pair.likeness === likeness && pair.words.some(({ given }) => given));
}

export function areBirthsDistant({ births }: Pick<FieldComparison, 'births'>): boolean {
  if (births?.dates === 'other') return births.ages === 'doubtful' || births.ages === 'distant';
  return births?.dates === 'guessed' && births.ages === 'distant';
}

/** With no given name to go by, it takes the birth date and something of the family. */
function isUnnamedMatch({ names, births, phones }: Comparison): boolean {
  if (births?.dates === 'same') return names.pairs.length > 0 || phones === 'same';
  return names.asRead.some(({ ofBaby }) => ofBaby) && births?.ages === 'same' && phones === 'same';
}

function doNamesDivide(comparison: Comparison, relativesLikely: boolean): boolean {
  const { names, births } = comparison;
  switch (names.rest) {
    case 'no_given_name':
      return countDifferences(comparison) > 0 || !isUnnamedMatch(comparison);
    case 'other_given_name': {
      const datesAgree =
        births?.dates === 'same' || (births?.dates === 'slip' && hasLikeness('resemblance', comparison));
      return relativesLikely || !datesAgree || countDifferences(comparison) > 0 || names.pairs.length === 0;
    }
    case 'other_family_name':
      return isEitherUnder(YOUNGEST_TO_CHANGE_NAME, comparison);
    default:
      return false;
  }
}

/** One letter parts Daniel from Daniela, so a wrong tap is believed only of the very same given name. */
function doSexesDivide({ names, births, sexes }: Comparison, relativesLikely: boolean): boolean {
  if (sexes !== 'other') return false;
  const sameGivenName = names.pairs.every(({ words, likeness }) => likeness === 0 || !words.some(({ given }) => given));
  if (names.rest === 'none' && sameGivenName) return false;
  return relativesLikely || births?.dates !== 'same';
}

function areRelativesLikely(fields: FieldComparison, sameHousehold: boolean): boolean {
  return sameHousehold || isEitherUnder(ADULT_AGE, fields);
}

/** Any one of these may be a mistake. Two are not. */
function countDifferences(fields: FieldComparison): number {
  return [fields.sexes === 'other', areBirthsDistant(fields), fields.ids === 'other'].filter(Boolean).length;
}

/** The part of `areTwoPeople` that needs no names. */
export function doFieldsDivide(fields: FieldComparison, sameHousehold: boolean): boolean {
  if (countDifferences(fields) > 1) return true;
  // Children are named after their elders. And staff may mistype a date, but don't misjudge an age by that much.
  const estimated = fields.subjects.some(({ birth }) => birth?.estimated);
  return areBirthsDistant(fields) && (estimated || areRelativesLikely(fields, sameHousehold));
}

/** Whether the two are to be taken for two people, whatever else they agree in. */
export function areTwoPeople(comparison: Comparison, sameHousehold: boolean): boolean {
  const { subjects, names } = comparison;
  const babies = names.asRead.filter(({ ofBaby }) => ofBaby).length;
  // "Baby of Sunita" is not Sunita, even before an age is typed.
  if (babies > 0 && subjects.some(({ birth }) => birth !== null && birth.years >= ADULT_AGE)) return true;
  if (sameHousehold && (babies === 2 || hasLikeness('variant', comparison))) return true;
  const relativesLikely = areRelativesLikely(comparison, sameHousehold);
  return (
    doFieldsDivide(comparison, sameHousehold) ||
    doNamesDivide(comparison, relativesLikely) ||
    doSexesDivide(comparison, relativesLikely)
  );
}
