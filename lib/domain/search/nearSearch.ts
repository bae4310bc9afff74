// A near search is a few exact ones: the query again, with words swapped for known names that are spelt nearly alike.
import { SHORTEST_WITH_A_SLIP, slipsBetween, soundOf, UNSPACED, wordOf, type Word } from '../text/spelling';
import type { SearchTerm } from './search';

/** For each term, the whole word that takes its place, or null where it stays as typed. */
export type Respelling = (string | null)[];

/** A word has as many variants as letters, so a longer one is left out. */
const LONGEST_RESPELT = 30;
const MOST_RESPELLINGS = 24;

/** A word's sound, whole and with each letter left out. Words that are one slip apart have one of these in common. */
export function variantsOf(spelling: string): string[] {
  if (spelling.length > LONGEST_RESPELT || UNSPACED.test(spelling)) return [];
  const letters = Array.from(soundOf(spelling));
  const shortened = letters.length < SHORTEST_WITH_A_SLIP ? [] : letters.map((_, at) => letters.toSpliced(at, 1));
  return [...new Set([letters, ...shortened].map((variant) => variant.join('')))];
}

export function variantsSought(terms: SearchTerm[]): string[] {
  return terms.flatMap(({ word }) => (word === null ? [] : variantsOf(word)));
}

/** Grows with the slips and then, among equals, with the letters that only one of the spellings has. */
function distance(typed: Word, known: Word): number {
  const lacking = ({ spelling }: Word, other: Word): number =>
    Array.from(spelling).filter((letter) => !other.spelling.includes(letter)).length;
  const slips = slipsBetween(typed, known);
  return slips === Infinity ? slips : 1 + slips + (lacking(typed, known) + lacking(known, typed)) / LONGEST_RESPELT;
}

/** The ways to respell a query with `spellings`, nearest first. */
export function respell(terms: SearchTerm[], spellings: string[]): Respelling[] {
  // Sorted, so that equals come in the same order whichever store they are from.
  const known = [...spellings].sort().map(wordOf);
  let best: { words: Respelling; cost: number }[] = [{ words: [], cost: 0 }];
  for (const { word: typed } of terms) {
    const word = typed === null ? null : wordOf(typed);
    const near = known.flatMap((other) =>
      // A name that contains the word is found as typed.
      word && !other.spelling.includes(word.spelling) ? { swap: other.spelling, cost: distance(word, other) } : [],
    );
    const choices = [{ swap: null, cost: 0 }, ...near.filter(({ cost }) => cost < Infinity)];
    best = best
      .flatMap(({ words, cost }) => choices.map((next) => ({ words: [...words, next.swap], cost: cost + next.cost })))
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MOST_RESPELLINGS + 1);
  }
  // The first is the query as typed.
  return best.slice(1).map(({ words }) => words);
}
