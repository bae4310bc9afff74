// A near search is a few exact ones: the query again, with words swapped for known names that are spelt nearly alike.
import { SHORTEST_WITH_A_SLIP, slipsBetween, soundOf, UNSPACED, wordOf, type Word } from '../text/spelling';
import type { SearchTerm } from './search';

/** For each term, the whole word that takes its place, or null where it stays as typed. */
export type Respelling = (string | null)[];

interface Choice {
  swap: string | null;
  cost: number;
}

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

function lettersOnlyIn({ spelling }: Word, other: Word): number {
  let count = 0;
  for (const letter of spelling) if (!other.spelling.includes(letter)) count += 1;
  return count;
}

/** Grows with the slips and then, among equals, with the letters that only one of the spellings has. */
function distance(typed: Word, known: Word): number {
  const slips = slipsBetween(typed, known);
  if (slips === Infinity) return slips;
  return 1 + slips + (lettersOnlyIn(typed, known) + lettersOnlyIn(known, typed)) / LONGEST_RESPELT;
}

/** What a term's word may become: itself, at no cost, or a known name that is near it. */
function choicesFor(typed: string | null, known: Word[]): Choice[] {
  const choices: Choice[] = [{ swap: null, cost: 0 }];
  if (typed === null) return choices;
  const word = wordOf(typed);
  for (const other of known) {
    // A name that contains the word is found as typed.
    const cost = other.spelling.includes(typed) ? Infinity : distance(word, other);
    if (cost < Infinity) choices.push({ swap: other.spelling, cost });
  }
  return choices;
}

/** The ways to respell a query with `spellings`, nearest first. */
export function respell(terms: SearchTerm[], spellings: string[]): Respelling[] {
  // Sorted, so that equals come in the same order whichever store they are from.
  const known = [...spellings].sort().map(wordOf);
  let best: { words: Respelling; cost: number }[] = [{ words: [], cost: 0 }];
  for (const { word } of terms) {
    const choices = choicesFor(word, known);
    best = best
      .flatMap(({ words, cost }) => choices.map((next) => ({ words: [...words, next.swap], cost: cost + next.cost })))
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MOST_RESPELLINGS + 1);
  }
  // The first is the query as typed.
  return best.slice(1).map(({ words }) => words);
}
