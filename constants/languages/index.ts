// The phones' engine has no plural rules of its own.
import 'intl-pluralrules';

import type { Language } from '@/data/languages';

import { createWords, type Words } from '../words/translator';
import en from './en.json';

const made: Partial<Record<Language, Words>> = {};

/** Always the same function for one language, and another for the next, so that whatever depends on it is redrawn. */
export function wordsIn(language: Language): Words {
  return (made[language] ??= createWords(language, en));
}
