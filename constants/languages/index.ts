// The phones' engine has no plural rules of its own.
import 'intl-pluralrules';

import type { Language } from '@/data/languages';

import { isolated } from '../words/direction';
import { createWords, type Words } from '../words/translator';
import bn from './bn.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import sw from './sw.json';

/** Each is named in its own words, so that its readers can find it whatever the app is showing. */
export const TRANSLATIONS = {
  en: { name: 'English', messages: en },
  fr: { name: 'Français', messages: fr },
  es: { name: 'Español', messages: es },
  sw: { name: 'Kiswahili', messages: sw },
  bn: { name: 'বাংলা', messages: bn },
} satisfies Record<Language, unknown>;

const made: Partial<Record<Language, Words>> = {};

/** Always the same function for one language, and another for the next, so that whatever depends on it is redrawn. */
export function wordsIn(language: Language): Words {
  return (made[language] ??= createWords(language, TRANSLATIONS[language].messages, isolated));
}
