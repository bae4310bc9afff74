import { createInstance, type ResourceKey, type TFunction } from 'i18next';

import type en from '../languages/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Gives a message in one language, by its key in that language's file. It is always called `t`. */
export type Words = TFunction;

/** The system gives only the name. With the day and the year too, it would write Bengali's own digits. */
function monthNames(language: string, month: 'long' | 'short'): (number: number) => string {
  const names: string[] = [];
  return (number) =>
    (names[number] ??= new Intl.DateTimeFormat(language, { month, calendar: 'gregory' }).format(
      new Date(2000, number - 1, 15),
    ));
}

/** Each value passes through `escape` on its way into a message. */
export function createWords(
  language: string,
  messages: ResourceKey,
  escape: (value: string) => string = String,
): Words {
  const i18next = createInstance();
  // With its messages at hand it is ready at once. Nothing that it gives is read as HTML.
  void i18next.init({
    lng: language,
    resources: { [language]: { translation: messages } },
    interpolation: { escape },
  });
  i18next.services.formatter?.add('monthName', monthNames(language, 'long'));
  i18next.services.formatter?.add('shortMonthName', monthNames(language, 'short'));
  return i18next.getFixedT(language);
}
