import { characterCount, tidyLine } from '../text/tidy';
import type { Problem } from './problems';

/** Straight, curly, the modifier letters that look like them, and the Hebrew geresh. */
export const APOSTROPHES = "'\u2018\u2019\u02BB\u02BC\u05F3";
export const HYPHENS = '\\-\u2010\u2011\u05BE';
/** Zero-width joiners, and the dots that Catalan, Japanese and Tibetan write inside a name. */
export const JOINERS = '\u200C\u200D\u00B7\u30FB\u0F0B';

/** As a family name, this says that the patient has only one name. */
export const NO_FAMILY_NAME = '-';

const NOT_IN_A_NAME = new RegExp(`[^\\p{L}\\p{M} ${APOSTROPHES}${HYPHENS}${JOINERS}]`, 'u');
const LETTER = new RegExp(`(?![${APOSTROPHES}])\\p{L}`, 'u');
const RIDES_ON_A_LETTER = /[\p{M}\u200C\u200D]/gu;
const MARKS_PER_LETTER = 3;

// What keyboards offer, or put in by themselves, for an apostrophe, a hyphen and a space.
const KEYED_APOSTROPHES = /[`\u00B4\u201B\u2032\u2035\uFF07\uFF40]/g;
const KEYED_HYPHENS = /[\u2012-\u2015\u2212\uFE58\uFE63\uFF0D]/g;
const KEYED_SPACES = /\u1361/g;

export function tidyName(typed: string): string {
  return tidyLine(typed.replace(KEYED_APOSTROPHES, "'").replace(KEYED_HYPHENS, '-').replace(KEYED_SPACES, ' '));
}

export function nameProblem(name: string, maxLetters: number): Problem | undefined {
  const character = NOT_IN_A_NAME.exec(name)?.[0];
  if (character) return { code: 'bad_character', character };
  if (!LETTER.test(name)) return { code: 'needs_letter' };
  const tooLong =
    characterCount(name.replace(RIDES_ON_A_LETTER, '')) > maxLetters ||
    characterCount(name) > maxLetters * (1 + MARKS_PER_LETTER);
  return tooLong ? { code: 'too_long', max: maxLetters } : undefined;
}

export function fullName({ givenName, familyName }: { givenName: string; familyName: string }): string {
  return (familyName === NO_FAMILY_NAME ? givenName : `${givenName} ${familyName}`).trim();
}

/** Splits a searched text into the form's two names, at its last space. Null if it can't be a name. */
export function nameIn(search: string): { givenName: string; familyName: string } | null {
  const name = tidyName(search);
  if (nameProblem(name, Infinity)) return null;
  const at = name.lastIndexOf(' ');
  return at === -1
    ? { givenName: name, familyName: '' }
    : { givenName: name.slice(0, at), familyName: name.slice(at + 1) };
}
