import fc from 'fast-check';
import { expect, test } from 'vitest';

import { english } from '@/constants/words/english';
import { problemMessage } from '@/constants/words/problems';
import { readBirthDate } from '@/lib/domain/form/birthDate';
import { valueProblems } from '@/lib/domain/form/fieldRules';
import { VITAL_NAMES } from '@/lib/domain/form/fields';
import { FORM_FIELDS, formTextOf } from '@/lib/domain/form/formText';
import { parseNumber } from '@/lib/domain/form/numbers';
import { readForm } from '@/lib/domain/form/readForm';
import { parseSearch } from '@/lib/domain/search/search';
import { bmiOf } from '@/lib/domain/vitals/bmi';

import { anyForm, anyText } from '../support/arbitraries';
import { formText } from '../support/device';

const TODAY = '2027-01-06';
const holds = (property, numRuns = 1000) => fc.assert(property, { numRuns });

test('no form makes the reader throw, and each typed vital is a value or a worded problem', () => {
  holds(
    fc.property(anyForm, (text) => {
      const { measured, problems } = readForm(text, TODAY);
      for (const [place, problem] of Object.entries(problems))
        expect(problemMessage(english, place, problem)).toMatch(/\w/);
      for (const name of VITAL_NAMES.filter((vital) => /[\p{L}\p{N}\p{P}]/u.test(text[vital]))) {
        expect(measured[name] === null).toBe(name in problems);
      }
    }),
  );
});

test('a number is read only from digits around at most one separator, and is the number written', () => {
  holds(
    fc.property(fc.stringOf(fc.constantFrom(...'0123456789.,  -+eEkx/:'), { maxLength: 7 }), (typed) => {
      const [whole, fraction = '', ...extra] = typed.trim().split(/[.,]/);
      const wellFormed = extra.length === 0 && /^\d+$/.test(whole + fraction) && fraction.length <= 3;
      const { value, problem } = parseNumber(typed);
      expect(value).toBe(wellFormed ? Number(whole + fraction) / 10 ** fraction.length : null);
      expect(problem === undefined).toBe(wellFormed || typed.trim() === '');
    }),
    5000,
  );
});

test('digits of every numbering system are digits', () => {
  const systems = Intl.supportedValuesOf('numberingSystem').filter((system) => system !== 'hanidec');
  holds(
    fc.property(fc.constantFrom(...systems), fc.nat(9999), (numberingSystem, number) => {
      const typed = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(number);
      expect(parseNumber(typed).value).toBe(number);
    }),
  );
});

test('a date is accepted exactly when the calendar has it, and is never moved', () => {
  const within = (min, max) => fc.integer({ min, max });
  holds(
    fc.property(within(0, 32), within(0, 13), within(1908, 2026), (day, month, year) => {
      const { date } = readBirthDate({ birthDay: `${day}`, birthMonth: `${month}`, birthYear: `${year}` }, TODAY);
      const lastDay = [31, year % 4 === 0 ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1] ?? 0;
      expect(date?.split('-').map(Number)).toEqual(day >= 1 && day <= lastDay ? [year, month, day] : undefined);
    }),
  );
});

test('what the form accepts, the server’s rules accept, and editing it changes nothing', () => {
  let accepted = 0;
  holds(
    fc.property(fc.constantFrom(...FORM_FIELDS), anyText, (field, typed) => {
      const { details, measured, problems } = readForm(formText({ [field]: typed }), TODAY);
      if (Object.keys(problems).length > 0) return;
      accepted += 1;
      expect(valueProblems({ ...details, ...measured })).toEqual({});
      expect(readForm(formTextOf(details, measured), TODAY)).toEqual({ details, measured, problems });
    }),
    3000,
  );
  expect(accepted).toBeGreaterThan(500);
});

test('BMI rounds half up, by exact arithmetic', () => {
  holds(
    fc.property(fc.bigInt(5n, 3000n), fc.bigInt(300n, 2500n), (hectograms, millimetres) => {
      const tenths = (2n * hectograms * 1_000_000n + millimetres ** 2n) / (2n * millimetres ** 2n);
      expect(bmiOf({ weightKg: Number(hectograms) / 10, heightCm: Number(millimetres) / 10 })).toBe(
        Number(tenths) / 10,
      );
    }),
  );
});

test('every search term has a core that each of its needles holds, which the index relies on', () => {
  holds(
    fc.property(fc.oneof(anyText, fc.stringOf(fc.constantFrom(...'0012789+ -ab'), { maxLength: 16 })), (query) => {
      for (const { needles, idPrefix, core } of parseSearch(query)) {
        expect(core).not.toBe('');
        for (const needle of [...needles, idPrefix?.slice(0, 8) ?? core]) expect(needle.toLowerCase()).toContain(core);
      }
    }),
  );
});
