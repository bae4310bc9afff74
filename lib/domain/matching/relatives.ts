// Relatives share a family name, a phone and a village, and twins a birth date too. That outweighs any one difference,
// so no sum can tell them from one person. These rules do, by what they differ in.
import { ADULT_AGE, YOUNGEST_TO_CHANGE_NAME } from '@/data/matchWeights';

import type { Comparison, FieldComparison } from './comparison';
import type { WordPair } from './nameAgreement';

function isEitherUnder(age: number, { subjects }: FieldComparison): boolean {
  return subjects.some(({ birth }) => birth !== null && birth.years < age);
}

export function areBirthsDistant({ births }: Pick<FieldComparison, 'births'>): boolean {
  if (births?.dates === 'other') return births.ages === 'doubtful' || births.ages === 'distant';
  return births?.dates === 'guessed' && births.ages === 'distant';
}

const doDatesAgree = ({ births }: Comparison): boolean => births?.dates === 'same' || births?.dates === 'slip';

/** Any one of these may be a mistake. Two are not. */
function countDifferences(fields: FieldComparison): number {
  return [fields.sexes === 'other', areBirthsDistant(fields), fields.ids === 'other'].filter(Boolean).length;
}

function givenNamePairs({ names }: Comparison): WordPair[] {
  return names.pairs.filter(({ words }) => words.some(({ given }) => given));
}

/** With no given name to go by, it takes the birth and something of the family. */
function doesRestAgree(comparison: Comparison): boolean {
  const { names, births, phones } = comparison;
  if (countDifferences(comparison) > 0) return false;
  if (births?.dates === 'same') return names.pairs.length > 0 || phones === 'same';
  if (names.rest === 'other_given_name') return births?.dates === 'slip' && names.pairs.length > 0;
  return names.asRead.some(({ ofBaby }) => ofBaby) && births?.ages === 'same' && phones === 'same';
}

function doNamesDivide(comparison: Comparison, twinsLikely: boolean): boolean {
  switch (comparison.names.rest) {
    case 'no_given_name':
      return !doesRestAgree(comparison);
    case 'other_given_name':
      return twinsLikely || !doesRestAgree(comparison);
    case 'other_family_name':
      return isEitherUnder(YOUNGEST_TO_CHANGE_NAME, comparison);
    default:
      return false;
  }
}

/** One letter parts Daniel from Daniela, so a wrong tap is readily believed only of the very same given name. */
function doSexesDivide(comparison: Comparison, twinsLikely: boolean): boolean {
  if (comparison.sexes !== 'other') return false;
  const sameGivenName = givenNamePairs(comparison).every(({ likeness }) => likeness === 0);
  if (sameGivenName && comparison.names.rest === 'none') return false;
  return twinsLikely || !doDatesAgree(comparison);
}

/** The part of `areTwoPeople` that needs no names. */
export function doFieldsDivide(fields: FieldComparison, sameHousehold: boolean): boolean {
  if (countDifferences(fields) > 1) return true;
  // Children are named after their elders. And staff may mistype a date, but don't misjudge an age by that much.
  return areBirthsDistant(fields) && (sameHousehold || fields.subjects.some(({ birth }) => birth?.estimated));
}

/** Whether the two are to be taken for two people, whatever else they agree in. */
export function areTwoPeople(comparison: Comparison, sameHousehold: boolean): boolean {
  const { subjects, names } = comparison;
  const babies = names.asRead.filter(({ ofBaby }) => ofBaby).length;
  // "Baby of Sunita" is not Sunita, even before an age is typed.
  if (babies > 0 && subjects.some(({ birth }) => birth !== null && birth.years >= ADULT_AGE)) return true;
  const byVariant = givenNamePairs(comparison).some(({ likeness }) => likeness === 'variant');
  if (sameHousehold && (babies === 2 || byVariant)) return true;
  // A child who bears an elder's name among others is no sign of a wrong date.
  if (areBirthsDistant(comparison) && names.rest !== 'none' && isEitherUnder(ADULT_AGE, comparison)) return true;
  const twinsLikely = sameHousehold || isEitherUnder(ADULT_AGE, comparison);
  return (
    doFieldsDivide(comparison, sameHousehold) ||
    doNamesDivide(comparison, twinsLikely) ||
    doSexesDivide(comparison, twinsLikely)
  );
}
