import { createContext, use, useEffect, useSyncExternalStore, type ReactNode } from 'react';

import { wordsIn } from '@/constants/languages';
import type { Words } from '@/constants/words/translator';
import type { Language } from '@/data/languages';
import { languageChoices } from '@/lib/deviceServices';
import { useDeviceLanguages } from '@/lib/platform/deviceLanguages';
import { setPageLanguage } from '@/lib/platform/pageLanguage';
import { firstKnownLanguage } from '@/lib/session/languageChoices';

const LanguageContext = createContext<Language | null>(null);

/** A change redraws the words in place, so no screen closes and nothing typed is lost. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const ofDevice = firstKnownLanguage(useDeviceLanguages());
  const language = useSyncExternalStore(languageChoices.changed.subscribe, languageChoices.current) ?? ofDevice;
  useEffect(() => setPageLanguage(language), [language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  const language = use(LanguageContext);
  if (!language) throw new Error('useLanguage needs a LanguageProvider');
  return language;
}

export function useWords(): Words {
  return wordsIn(useLanguage());
}
