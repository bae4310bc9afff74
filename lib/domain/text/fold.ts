import { LETTER_GROUPS, LETTER_RUNS, OPTIONAL_MARKS, SEQUENCES, SHAPED_RUNS } from '@/data/letters';

import { APOSTROPHES, HYPHENS, JOINERS } from '../form/names';
import { tidyLine, withAsciiDigits } from './tidy';

export const DASHES = `${HYPHENS}\u2012-\u2015\u2212\uFF0D`;
const LEFT_OUT = new RegExp(`[${OPTIONAL_MARKS}]|[.${APOSTROPHES}${JOINERS}${DASHES}]`, 'gu');
const WORD_BREAK = new RegExp(`[,./()\u060C\u3001\uFF0C${DASHES}]+`);
const PLAIN_WORD = /^[A-Za-z0-9]*$/;
const NOT_ASCII = /[^ -~]/gu;

const letterAfter = (first: string, steps: number): string => String.fromCharCode(first.charCodeAt(0) + steps);

const PLAIN_LETTERS = new Map<string, string>();
for (const [first, plain, length] of LETTER_RUNS) {
  for (let at = 0; at < length; at += 1) PLAIN_LETTERS.set(letterAfter(first, at), letterAfter(plain, at));
}
for (const [first, letters] of SHAPED_RUNS) {
  Array.from(letters).forEach((plain, at) => PLAIN_LETTERS.set(letterAfter(first, at), plain));
}
for (const [plain = '', letters = ''] of LETTER_GROUPS.split(' ').map((group) => group.split(':'))) {
  for (const letter of letters) PLAIN_LETTERS.set(letter, plain);
}

// The scripts from Devanagari to Malayalam lay their letters out alike, so a place in the block names one in each.
const INDIC_BLOCKS = [0x900, 0x980, 0xa00, 0xa80, 0xb00, 0xc00, 0xc80, 0xd00];
const inEachBlock = (...places: number[]): string =>
  INDIC_BLOCKS.map((block) => String.fromCharCode(...places.map((place) => block + place))).join('');
const [NA, VIRAMA] = [0x28, 0x4d];
const NASAL_SIGN = `[${inEachBlock(0x01, 0x02)}\u0A70]`;
const HALF_NASAL = `[${inEachBlock(0x19, 0x1e, 0x23, 0x2e)}][${inEachBlock(VIRAMA)}]`;
const STOP = `[${inEachBlock(0x15, 0x16, 0x17, 0x18, 0x1a, 0x1b, 0x1c, 0x1d, 0x1f, 0x20, 0x21, 0x22, 0x2a, 0x2b, 0x2c, 0x2d)}]`;
const NASAL = new RegExp(`${NASAL_SIGN}|${HALF_NASAL}(?=${STOP})`, 'g');

/** A nasal before a consonant is written as a dot or as a half letter: चंद्र or चन्द्र. */
function halfNa(nasal: string): string {
  const block = nasal.charCodeAt(0) & ~0x7f;
  return String.fromCharCode(block + NA, block + VIRAMA);
}

/**
 * The form in which text is compared. Search, pick-list and duplicate keys are stored folded, so a change here or in
 * data/letters.ts needs a migration that rebuilds them.
 */
export function fold(text: string): string {
  if (PLAIN_WORD.test(text)) return text.toLowerCase();
  const letters = withAsciiDigits(tidyLine(text.replace(/\u1361/g, ' ')))
    .toLowerCase()
    .normalize('NFD')
    .replace(LEFT_OUT, '')
    .replace(/ŋg/g, 'ng')
    .replace(NOT_ASCII, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .replace(NASAL, halfNa);
  return SEQUENCES.reduce((plainer, [typed, plain]) => plainer.replace(typed, plain), letters)
    .normalize('NFC')
    .trim();
}

/** A hyphen or a dot parts words, as a space does. */
export function foldedWords(text: string): string[] {
  return text.split(WORD_BREAK).map(fold).join(' ').split(' ').filter(Boolean);
}
