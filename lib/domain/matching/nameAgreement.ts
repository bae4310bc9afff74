// Compares two names as sets of words, whichever box each word was typed in.
import { consonantsOf, editsBetween, slipsBetween, soundOf } from '../text/spelling';
import type { NameWord } from './identity';
import { isVariant, LONGEST_RHYMING_NAME, resemble } from './nameVariants';
import type { Name } from './placeholders';

export interface WordPair {
  words: [NameWord, NameWord];
  /**
   * A number of slips, 0 if they sound the same. A variant is a short form, or a short name with a wrong key. Words
   * that only resemble each other are as often two names.
   */
  likeness: number | 'variant' | 'resemblance';
}

export interface NameAgreement {
  pairs: WordPair[];
  /** What the words that found no partner suggest. A resemblance doesn't count as a partner. */
  rest: 'none' | 'extra_words' | 'other_family_name' | 'other_given_name' | 'no_given_name';
}

function slipsInName(a: NameWord, b: NameWord): number {
  const slips = slipsBetween(a, b);
  if (slips !== 1) return slips;
  const short = a.given && b.given && a.sound.length === b.sound.length && a.sound.length <= LONGEST_RHYMING_NAME;
  const letterDropped = a.spelling.length !== b.spelling.length && editsBetween(a.spelling, b.spelling, 1) === 1;
  if (!short || letterDropped) return slips;
  const [ours, theirs] = [a, b].map(({ sound }) => Array.from(consonantsOf(sound)).sort().join(''));
  return ours === theirs ? slips : Infinity;
}

/** Makes one word of each run of words that the other name has as one: Abdul Rahman, for Abdulrahman. */
function joinedLike(words: NameWord[], others: NameWord[]): NameWord[] {
  for (const other of others) {
    if (words.some((word) => slipsBetween(word, other) < Infinity)) continue;
    for (const start of words.keys()) {
      // Round the end too, since some write the family name first.
      const turned = [...words.slice(start), ...words.slice(0, start)];
      let spelling = turned[0]?.spelling ?? '';
      for (let count = 2; count <= turned.length && spelling.length < other.spelling.length; count += 1) {
        spelling += turned[count - 1]?.spelling;
        if (Math.abs(spelling.length - other.spelling.length) > 2) continue;
        const joined = { spelling, sound: soundOf(spelling), given: turned.slice(0, count).some(({ given }) => given) };
        if (slipsBetween(joined, other) <= 1) return joinedLike([joined, ...turned.slice(count)], others);
      }
    }
  }
  return words;
}

function unpairedIn(words: NameWord[], pairs: WordPair[]): NameWord[] {
  return words.filter((word) => !pairs.some((pair) => pair.words.includes(word)));
}

function restOf(names: NameWord[][], pairs: WordPair[]): NameAgreement['rest'] {
  if (!names.every((words) => words.some(({ given }) => given))) return 'no_given_name';
  const paired = pairs.flatMap(({ words }) => words);
  const hasPaired = (words: NameWord[], given: boolean): boolean =>
    words.some((word) => word.given === given && paired.includes(word));
  if (!names.every((words) => hasPaired(words, true))) return 'other_given_name';
  const unpaired = names.map((words) => unpairedIn(words, pairs));
  if (unpaired.every((words) => words.length === 0)) return 'none';
  if (unpaired.some((words) => words.length === 0)) return 'extra_words';
  // Each has a word that the other lacks. That marks brothers and sisters, unless the whole family name has changed.
  const siblings =
    unpaired.every((words) => words.some(({ given }) => given)) || names.some((words) => hasPaired(words, false));
  return siblings ? 'other_given_name' : 'other_family_name';
}

function combinations(ours: NameWord[], theirs: NameWord[]): WordPair['words'][] {
  const all: WordPair['words'][] = [];
  for (const our of ours) for (const their of theirs) all.push([our, their]);
  return all;
}

/** Adds each pair in turn, unless one of its words is taken. */
function withPairs(pairs: WordPair[], possible: WordPair[]): WordPair[] {
  const taken = [...pairs];
  for (const pair of possible) if (unpairedIn(pair.words, taken).length === 2) taken.push(pair);
  return taken;
}

function pairsBySlips(ours: NameWord[], theirs: NameWord[]): WordPair[] {
  return combinations(ours, theirs)
    .map((words) => ({ words, likeness: slipsInName(...words) }))
    .filter(({ likeness }) => likeness < Infinity)
    .sort((first, second) => first.likeness - second.likeness);
}

function pairsOfVariants(ours: NameWord[], theirs: NameWord[]): WordPair[] {
  // A variant must be all that is left in its box: the Abdul of Abdul Karim is not short for Abdulrahman.
  const standsFor = (word: NameWord, left: NameWord[], name: NameWord): boolean =>
    word.given === name.given &&
    isVariant(word.spelling, name.spelling) &&
    left.every((other) => other === word || other.given !== word.given);
  return combinations(ours, theirs)
    .filter(([our, their]) => standsFor(our, ours, their) || standsFor(their, theirs, our))
    .map((words) => ({ words, likeness: 'variant' }));
}

function compareWords(a: NameWord[], b: NameWord[]): NameAgreement {
  const ours = joinedLike(a, b);
  const theirs = joinedLike(b, ours);
  const bySlips = withPairs([], pairsBySlips(ours, theirs));
  const pairs = withPairs(bySlips, pairsOfVariants(unpairedIn(ours, bySlips), unpairedIn(theirs, bySlips)));
  const rest = restOf([ours, theirs], pairs);
  if (pairs.length === 0) return { pairs, rest };
  const alike = combinations(unpairedIn(ours, pairs), unpairedIn(theirs, pairs)).find(([our, their]) =>
    resemble(our.spelling, their.spelling),
  );
  return { pairs: alike ? [...pairs, { words: alike, likeness: 'resemblance' }] : pairs, rest };
}

export function compareNames(a: Name, b: Name): NameAgreement {
  const agreement = compareWords(a.words, b.words);
  if (a.ofBaby === b.ofBaby || agreement.rest !== 'other_given_name') return agreement;
  // What follows "Baby" is not the name that the child has now, so it was the mother's.
  const ownWords = ({ words, ofBaby }: Name): NameWord[] => words.filter(({ given }) => !(ofBaby && given));
  return compareWords(ownWords(a), ownWords(b));
}
