// Ways in which two words may be one name, though they are more than a slip apart in sound.
import { editsBetween, UNSPACED } from '../text/spelling';

/** Rosie, Timmy and Kathy, without their endings. The y of a shorter name stays, or Mary would be short for Martha. */
const PET_NAME = /^(?:(.{3,})ie|(.{2,}([^aeiou]))\3[iy]|(.{4,})y)$/;
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const VOWEL = /[aeiou]/;
const SHORTEST_WITH_TWO_EDITS = 5;

/** Up to this length, another consonant makes another name, as twins often have: Sita and Gita, Amina and Amira. */
export const LONGEST_RHYMING_NAME = 5;

function isShortFor(short: string, long: string): boolean {
  return long.startsWith(short.replace(PET_NAME, '$1$2$4')) && !UNSPACED.test(short);
}

/** One letter differs, in a way that makes no rhyme. Another first letter always may: Mina and Nina. */
function differByWrongKey(a: string, b: string): boolean {
  const at = Array.from(a).findIndex((letter, index) => letter !== b[index]);
  if (at < 1 || a.length !== b.length || a.slice(at + 1) !== b.slice(at + 1)) return false;
  const [keys, reversed] = [`${a[at]}${b[at]}`, `${b[at]}${a[at]}`];
  const neighbours = KEY_ROWS.some((row) => row.includes(keys) || row.includes(reversed));
  return neighbours || VOWEL.test(keys) || a.length > LONGEST_RHYMING_NAME;
}

/** Whether `word` is a short form of `name`, down to its initial, or `name` with one wrong key. */
export function isVariant(word: string, name: string): boolean {
  return isShortFor(word, name) || differByWrongKey(word, name);
}

/** Sita and Gita, Rahim and Karim: mistyped, or named to match. */
export function resemble(a: string, b: string): boolean {
  const most = Math.min(a.length, b.length) < SHORTEST_WITH_TWO_EDITS ? 1 : 2;
  return Math.max(a.length, b.length) > 2 && editsBetween(a, b, most) <= most;
}
