import { APOSTROPHES, HYPHENS, JOINERS } from './names';
import { tidyLine, withAsciiDigits } from './text';

// Marks that people leave out when they type: Latin, Greek and Cyrillic accents, Hebrew and Arabic
// points, the tatweel and the nukta. The vowel signs of Indic and South-East Asian scripts stay.
const OPTIONAL_MARKS = /[\u0300-\u036F\u0591-\u05C7\u0640\u064B-\u065F\u0670\u093C]/g;
const PUNCTUATION = new RegExp(`[${APOSTROPHES}${HYPHENS}${JOINERS}]`, 'g');

// Letters that NFD leaves whole, and those that Arabic and Persian keyboards write differently.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ə: 'e', ς: 'σ',
  ɓ: 'b', ɗ: 'd', ɖ: 'd', ƙ: 'k', ƴ: 'y', ɛ: 'e', ɔ: 'o', ŋ: 'n',
  '\u06CC': '\u064A', '\u0649': '\u064A', '\u06A9': '\u0643', '\u0629': '\u0647',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/**
 * The form in which text is compared. Search and duplicate keys are stored folded, so a change here
 * needs a migration that rebuilds them.
 */
export function fold(text: string): string {
  return withAsciiDigits(tidyLine(text))
    .toLowerCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(PUNCTUATION, '')
    .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .trim();
}
