// How alike two folded words are, by sound and by edit distance.
import damerauLevenshtein from 'damerau-levenshtein';

import { remembered } from './remembered';

/** Each group is one sound, a colon, and the spellings that people who write by ear use for it. */
const SOUND_GROUPS = [
  'i:ee,ie,e,y u:oo,ou,o,w f:ph,v k:ck,kh,q,c s:sh,z t:th d:dh b:bh,p g:gh j:dj,zh c:ch,tch l:r ks:x',
  // Long and short vowels, and sibilants, in Devanagari and Bengali
  'ि:ी ु:ू इ:ई उ:ऊ स:श,ष ब:व न:ण ি:ী ু:ূ স:শ,ষ ন:ণ জ:য',
  // Arabic letters that Persian, Urdu and many dialects say alike
  'س:ث,ص ز:ذ,ض,ظ ت:ط ه:ح',
].join(' ');

const SOUNDS = new Map(
  SOUND_GROUPS.split(' ').flatMap((group) => {
    const [sound = '', spellings = ''] = group.split(':');
    return spellings.split(',').map((spelling) => [spelling, sound] as const);
  }),
);
const SPELT = new RegExp([...SOUNDS.keys()].sort((a, b) => b.length - a.length).join('|'), 'g');
const SHORT_FOR_MUHAMMAD = /^(?:md|mohd|muhd)$/;
const ETHIOPIC = /[\u1200-\u1357]/g;
const VOWELS = /[aiu\u0627\u0648\u064A\u093E-\u094D\u09BE-\u09CD\u0300-\u0307]/g;
/** In these scripts each character is a word or a syllable, so one edit makes another name. */
export const UNSPACED = /([\u3400-\u9FFF\uAC00-\uD7AF])/;

/** An Ethiopic letter is a consonant and a vowel, in rows of eight. The vowel is kept as a mark. */
function consonantAndVowel(syllable: string): string {
  const code = syllable.charCodeAt(0);
  return String.fromCharCode(code & ~7, 0x300 + (code & 7));
}

/** The same for spellings that sound alike. It is stored in keys, so a change needs a migration that rebuilds them. */
export const soundOf = remembered((word) => {
  const sound = word
    .replace(SHORT_FOR_MUHAMMAD, 'muhammad')
    .replace(/c(?=[eiy])/g, 's')
    .replace(SPELT, (spelling) => SOUNDS.get(spelling) ?? spelling)
    .replace(ETHIOPIC, consonantAndVowel)
    .replace(/([aiu])h$/, '$1');
  return UNSPACED.test(word) ? word : sound.replace(/(\D)\1+/g, '$1');
});

export function consonantsOf(sound: string): string {
  return sound.replace(VOWELS, '');
}

export interface Word {
  spelling: string;
  sound: string;
}

export function wordOf(spelling: string): Word {
  return { spelling, sound: soundOf(spelling) };
}

export const SHORTEST_WITH_A_SLIP = 3;
const SHORTEST_WITH_TWO_SLIPS = 7;

/** The edits between two texts, counted only up to `most`; Infinity beyond. Two letters swapped are one edit. */
export function editsBetween(a: string, b: string, most: number): number {
  if (a === b) return 0;
  if (most === 0 || Math.abs(a.length - b.length) > most) return Infinity;
  // A cheap way to rule most pairs out: each letter that the other lacks takes an edit.
  let lacking = 0;
  for (const letter of a) if (!b.includes(letter)) lacking += 1;
  const edits = lacking > most ? Infinity : damerauLevenshtein(a, b).steps;
  return edits > most ? Infinity : edits;
}

/** 0 if the words sound the same, 1 or 2 if that many slips would explain the difference, and otherwise Infinity. */
export function slipsBetween(a: Word, b: Word): number {
  if (a.sound === b.sound) return 0;
  const lengths = [a.sound.length, b.sound.length];
  if (Math.max(...lengths) < SHORTEST_WITH_A_SLIP || UNSPACED.test(a.spelling)) return Infinity;
  const most = Math.min(...lengths) < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  const inSpelling = editsBetween(a.spelling, b.spelling, most);
  // Sounds are coarse already, so they must begin alike: otherwise Mary would be one slip from Ali.
  const beginAlike = consonantsOf(a.sound.charAt(0)) === consonantsOf(b.sound.charAt(0));
  return beginAlike ? Math.min(inSpelling, editsBetween(a.sound, b.sound, most)) : inSpelling;
}
