import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readBirthDate } from '@/lib/domain/form/birthDate';
import { spreadDate } from '@/lib/domain/form/dateTyping';
import { BIRTH_FIELDS, type BirthField } from '@/lib/domain/form/formText';
import { dateParts } from '@/lib/domain/time/calendar';

/** The three boxes after each piece of text has gone to the one that has the focus. */
function enter(pieces: string[]) {
  const boxes = { birthDay: '', birthMonth: '', birthYear: '' };
  let focused: BirthField = 'birthDay';
  for (const piece of pieces) {
    const { text, finished } = spreadDate(focused, boxes[focused] + piece);
    Object.assign(boxes, text);
    if (finished) focused = BIRTH_FIELDS[BIRTH_FIELDS.indexOf(finished) + 1];
  }
  return boxes;
}

const pasted = (text: string) => enter([text]);
const keyed = (text: string) => enter([...text]);
const dateIn = (boxes) => readBirthDate(boxes, '2027-01-06').date;

test.each([
  ['5/3/1988', '1988-03-05'],
  ['12.3.1990', '1990-03-12'],
  ['1-1-2001', '2001-01-01'],
  ['03 11 1975', '1975-11-03'],
  ['12. 3. 1990.', '1990-03-12'],
  ['05031988', '1988-03-05'],
  ['20122012', '2012-12-20'],
  ['٥\u200F/٣\u200F/١٩٨٨', '1988-03-05'],
  ['१\u200C४-८-१९९२', '1992-08-14'],
])('%s is %s, whether it is pasted or typed key by key', (text, date) => {
  expect([dateIn(pasted(text)), dateIn(keyed(text))]).toEqual([date, date]);
});

test('so is any date with any separator, in whatever pieces its keys arrive', () => {
  const days = fc.date({ min: new Date('1910-01-01'), max: new Date('2026-12-31'), noInvalidDate: true });
  const separators = fc.constantFrom('/', '.', '-', ' ', ',', '. ');
  const sizes = fc.infiniteStream(fc.integer({ min: 1, max: 4 }));
  fc.assert(
    fc.property(days, separators, fc.constantFrom(1, 2), sizes, (moment, separator, width, size) => {
      const date = moment.toISOString().slice(0, 10);
      const { day, month, year } = dateParts(date);
      const keys = [...[day, month, year].map((part) => String(part).padStart(width, '0')).join(separator)];
      const pieces = [];
      while (keys.length > 0) pieces.push(keys.splice(0, size.next().value).join(''));
      expect(dateIn(enter(pieces))).toBe(date);
    }),
  );
});

test.each(['1988-03-05', '1988/3/5', '19880305', ' 5/3/1988\n'])('pasted, %j is 5 March', (text) => {
  expect(dateIn(pasted(text))).toBe('1988-03-05');
});

test.each(['1111988', '050388', '3/1988', '1988/3', '5/3/1988 10:30', '5 March 1988', '-5', '123'])(
  'pasted, %s is no plain date, and stays as it is',
  (text) => expect(pasted(text)).toEqual({ birthDay: text, birthMonth: '', birthYear: '' }),
);

test('a month is never taken for the day, nor a century supplied', () => {
  expect(pasted('3/25/1988')).toEqual({ birthDay: '3', birthMonth: '25', birthYear: '1988' });
  expect(pasted('5/3/88')).toEqual({ birthDay: '5', birthMonth: '3', birthYear: '88' });
});

test.each(['1988-03-05', '2012-10-11', '2001-1-1', '3/25/1988', '5/3/88'])('key by key, %s gives no date', (text) => {
  expect(dateIn(keyed(text))).toBeNull();
});

test('no digit or letter is ever lost or moved', () => {
  const kept = (text: string) => text.replace(/[^\da-z]/g, '');
  fc.assert(
    fc.property(fc.stringOf(fc.constantFrom(...'0123459/. -m'), { maxLength: 14 }), (text) => {
      expect(kept(Object.values(keyed(text)).join(''))).toBe(kept(text));
    }),
  );
});
