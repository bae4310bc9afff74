// Compares two names as sets of words, whichever box each word was typed in.
import { consonantsOf, editsBetween, slipsBetween, soundOf } from '../text/spelling';
import type { NameWord } from './identity';

export interface WordPair {
  words: [NameWord, NameWord];
  slips: number;
}

export interface NameAgreement {
  pairs: WordPair[];
  /** What the words that found no partner suggest. */
  rest: 'none' | 'extra_words' | 'other_family_name' | 'other_person';
}

/** Up to this length, another consonant makes another name, as twins often have: Sita and Gita, Amina and Amira. */
const LONGEST_RHYMING_NAME = 5;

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

function restOf(names: NameWord[][], paired: Set<NameWord>): NameAgreement['rest'] {
  const hasPaired = (words: NameWord[], given: boolean): boolean =>
    words.some((word) => word.given === given && paired.has(word));
  if (!names.every((words) => hasPaired(words, true))) return 'other_person';
  const unpaired = names.map((words) => words.filter((word) => !paired.has(word)));
  if (unpaired.every((words) => words.length === 0)) return 'none';
  if (unpaired.some((words) => words.length === 0)) return 'extra_words';
  // Each has a word that the other lacks. That marks brothers and sisters, unless the whole family name has changed.
  const siblings =
    unpaired.every((words) => words.some(({ given }) => given)) || names.some((words) => hasPaired(words, false));
  return siblings ? 'other_person' : 'other_family_name';
}

export function compareNames(a: NameWord[], b: NameWord[]): NameAgreement {
  const ours = joinedLike(a, b);
  const theirs = joinedLike(b, ours);
  const possible = ours
    .flatMap((our) => theirs.map((their): WordPair => ({ words: [our, their], slips: slipsInName(our, their) })))
    .filter(({ slips }) => slips < Infinity)
    .sort((first, second) => first.slips - second.slips);
  const paired = new Set<NameWord>();
  const pairs: WordPair[] = [];
  for (const pair of possible) {
    if (pair.words.some((word) => paired.has(word))) continue;
    for (const word of pair.words) paired.add(word);
    pairs.push(pair);
  }
  return { pairs, rest: restOf([ours, theirs], paired) };
}
