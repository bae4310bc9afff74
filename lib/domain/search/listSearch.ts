import { fold } from '../text/fold';
import { searchWords } from './search';

/** The keys that begin with some text, in their own order; or those that hold every word, in the list's. */
export type KeyMatch = { start: string } | { words: string[] };

// People leave these out of a place's name, or put them elsewhere.
const SPACING = /[\s.,;:/()[\]"]/g;

/**
 * What an entry of a list is sorted and found by. Its only spaces lie between its parts, and a space sorts before
 * any letter, so among the keys that begin with a name, those of exactly that name come first.
 */
export function listKey(name: string, region: string, code: string): string {
  return [name, region, code].map((part) => fold(part).replace(SPACING, '')).join(' ');
}

/** What to look for, best first: the exact name, a name with its region, the start of a name, and the rest. */
export function keyMatches(search: string): KeyMatch[] {
  const words = searchWords(search)
    .map((word) => word.replace(SPACING, ''))
    .filter(Boolean);
  if (words.length === 0) return [{ words }];
  const name = words.join('');
  const halves = words.slice(1).map((_, at) => [words.slice(0, at + 1).join(''), words.slice(at + 1).join('')]);
  const starts = [
    `${name} `,
    ...halves.map(([first, last]) => `${first} ${last}`),
    ...halves.map(([first, last]) => `${last} ${first} `),
    name,
  ];
  return [...starts.map((start) => ({ start })), { words }];
}
