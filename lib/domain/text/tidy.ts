const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

// Control codes, half characters, and the invisible direction and spacing marks that right-to-left
// keyboards and copied text bring along. Joiners are not here: they spell words.
const UNPRINTABLE = /(?!\n)[\p{Cc}\p{Cs}\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

// Direction and spacing marks, and what only shapes letters: joiners and variation selectors.
const INVISIBLE = /\p{Cf}|\u034F|[\uFE00-\uFE0F]/gu;

/** Unicode lays every script's digits out in runs of ten that start at zero. */
function digitValue(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

export function withAsciiDigits(text: string): string {
  return text.replace(OTHER_DIGITS, digitValue);
}

export function tidyParagraphs(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/\t/g, ' ').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

export function tidyLine(text: string): string {
  return tidyParagraphs(text).replace(/\s+/g, ' ');
}

export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** For a number, a date or a phone number, where a joiner spells nothing and staff can't see it to remove it. */
export function tidyNumeral(text: string): string {
  return withAsciiDigits(tidyLine(withoutInvisibles(text)));
}

/** A character that no database or spreadsheet should be handed. */
export function firstControlCharacter(text: string): string | undefined {
  return /(?![\n\r\t])[\p{Cc}\p{Cs}]/u.exec(text)?.[0];
}

export function characterCount(text: string): number {
  return Array.from(text).length;
}
