import fc from 'fast-check';

import { FORM_FIELDS, type FormText } from '@/lib/domain/form/formText';

const TRICKY = [...'0123456789.,-+ e%_\'"\\/()\n\t\u0000\u200D\u200F\uD800٣٫७李ẹ́🙂'];

/** Any text at all, broken Unicode included, and text that comes close to being valid. */
export const anyText = fc.oneof(
  fc.string16bits({ maxLength: 20 }),
  fc.fullUnicodeString({ maxLength: 20 }),
  fc.stringOf(fc.constantFrom(...TRICKY), { maxLength: 6 }),
  fc.integer({ min: 0, max: 2030 }).map(String),
  fc.constant(''),
);

export const anyForm = fc
  .record(Object.fromEntries(FORM_FIELDS.map((field) => [field, anyText])))
  .map((text) => ({ ...text }) as FormText);
