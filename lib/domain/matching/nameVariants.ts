// Ways in which two words may be one name, though they are more than a slip apart in sound.
import { editsBetween, UNSPACED } from '../text/spelling';

const SHORTEST_SHORT_FORM = 3;
/** The ending of Rosie and of Timmy. A plain y stays, or Mary would be short for Martha. */
const PET_ENDING = /ie$|([^aeiou])\1[iy]$/;
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const SHORTEST_WITH_TWO_EDITS = 5;

function isShortFor(short: string, long: string): boolean {
  const stem = short.replace(PET_ENDING, '$1');
  return stem.length >= SHORTEST_SHORT_FORM && long.startsWith(stem) && !UNSPACED.test(short);
}

/** Another first letter makes a rhyme, as in Mina and Nina, wherever its key is. */
function differByNextKey(a: string, b: string): boolean {
  const at = Array.from(a).findIndex((letter, index) => letter !== b[index]);
  if (at < 1 || a.length !== b.length || a.slice(at + 1) !== b.slice(at + 1)) return false;
  return KEY_ROWS.some((row) => row.includes(`${a[at]}${b[at]}`) || row.includes(`${b[at]}${a[at]}`));
}

/** Whether `word` is a short form of `name`, or `name` with a neighbouring key hit in place of one. */
export function isVariant(word: string, name: string): boolean {
  return isShortFor(word, name) || differByNextKey(word, name);
}

/** Sita and Gita, Rahim and Karim: mistyped, or named to match. */
export function resemble(a: string, b: string): boolean {
  const most = Math.min(a.length, b.length) < SHORTEST_WITH_TWO_EDITS ? 1 : 2;
  return Math.max(a.length, b.length) > 2 && editsBetween(a, b, most) <= most;
}
