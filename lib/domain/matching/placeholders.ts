// Takes out of a name the words that only stand in for one: "Unknown", "Baby of".
import { PLACEHOLDER_NAMES, type Placeholders } from '@/data/placeholderNames';

import { foldedWords } from '../text/fold';
import { wordsIn, type NameWord } from './identity';

export interface Name {
  words: NameWord[];
  /** The patient had no name yet, so a word in the given name's box may be the mother's. */
  ofBaby: boolean;
}

function phrasesOf(kind: keyof Placeholders): Set<string> {
  const entries = Object.values(PLACEHOLDER_NAMES).flatMap((language) => language[kind].split(','));
  return new Set(entries.map((entry) => foldedWords(entry.trim()).join(' ')));
}

const [UNKNOWN, BABY, FILLER] = [phrasesOf('unknown'), phrasesOf('baby'), phrasesOf('filler')];
const MOST_WORDS_IN_A_PHRASE = Math.max(...[...UNKNOWN, ...BABY].map((phrase) => phrase.split(' ').length));

/** A phrase may run from one box into the other: No, Name. */
function wordsOfPhrases(words: NameWord[], phrases: Set<string>): NameWord[] {
  const found: NameWord[] = [];
  for (const start of words.keys()) {
    for (let end = start + 1; end <= Math.min(words.length, start + MOST_WORDS_IN_A_PHRASE); end += 1) {
      const run = words.slice(start, end);
      if (phrases.has(run.map(({ spelling }) => spelling).join(' '))) found.push(...run);
    }
  }
  return found;
}

export function readName(nameKey: string, mayBeUnnamed: boolean): Name {
  const words = wordsIn(nameKey);
  const forBaby = mayBeUnnamed ? wordsOfPhrases(words, BABY) : [];
  const placeholders = [...forBaby, ...wordsOfPhrases(words, UNKNOWN)];
  if (placeholders.length === 0) return { words, ofBaby: false };
  return {
    words: words.filter((word) => !placeholders.includes(word) && !FILLER.has(word.spelling)),
    ofBaby: forBaby.length > 0,
  };
}
