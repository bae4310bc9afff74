import { createContext, use } from 'react';

import { wordsIn } from '@/constants/languages';
import type { Words } from '@/constants/words/translator';
import type { Language } from '@/data/languages';

const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useWords(): Words {
  return wordsIn(useLanguage());
}
