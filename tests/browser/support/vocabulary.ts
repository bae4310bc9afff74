import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Language } from '@/data/languages';
import { DEMO_LISTS } from '@/server/demo/lists';

const SYMBOLS = 'kg cm °C mmHg min SpO₂ HTTP';

/** Messages that are rightly the same as the English. */
const SHARED_WITH_ENGLISH = { fr: 'Patients Sites Version', sw: 'BMI' };

/** Digits other than 0–9 count as words, so that they are found too. */
const wordsOf = (text: string) => text.toLowerCase().match(/(?:(?![0-9])[\p{L}\p{M}\p{Nd}])+/gu) ?? [];

function messagesOf(language: Language) {
  const messages: string[] = [];
  JSON.parse(readFileSync(`constants/languages/${language}.json`, 'utf8'), (_key, value) => {
    if (typeof value === 'string') messages.push(value.replace(/{{.*?}}/g, ' '));
  });
  return messages;
}

/** Every word that may be shown. A message that was left in English adds none. */
export function vocabularyOf(language: Language, typed: string[]) {
  const english = new Set(language === 'en' ? [] : messagesOf('en'));
  // Villages and regions keep their names in every language.
  const labels = DEMO_LISTS.map(({ list, label, labels, region }) => [
    labels?.[language],
    region,
    language === 'en' || list === 'village' ? label : '',
  ]);
  const months = (['long', 'short'] as const).map((month) =>
    Array.from({ length: 12 }, (_, at) => new Date(2000, at, 15).toLocaleString(language, { month })),
  );
  const messages = messagesOf(language).filter((message) => !english.has(message));
  return new Set(wordsOf([messages, labels, months, typed, SYMBOLS, SHARED_WITH_ENGLISH[language]].join(' ')));
}

/** Runs in the page: all that is drawn or spoken, on hidden screens too. */
function allText() {
  const SPOKEN = [
    'aria-label',
    'aria-valuetext',
    'aria-description',
    'aria-roledescription',
    'placeholder',
    'title',
    'alt',
  ];
  return [...document.querySelectorAll('#root *')]
    .flatMap((element) => [
      ...SPOKEN.map((name) => element.getAttribute(name)),
      ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : null)),
    ])
    .join(' ');
}

export async function strayWords(page: Page, vocabulary: Set<string>) {
  const withoutIds = (await page.evaluate(allText)).replace(/\b[0-9a-f]{8}\b/g, '');
  return [...new Set(wordsOf(withoutIds))].filter((word) => !vocabulary.has(word));
}
