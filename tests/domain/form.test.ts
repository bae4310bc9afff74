import { describe, expect, test } from 'vitest';

import { formatAge } from '@/constants/words/ages';
import { english } from '@/constants/words/english';
import { problemMessage, whatIsLacking } from '@/constants/words/problems';
import { fullName } from '@/lib/domain/form/names';
import { readForm } from '@/lib/domain/form/readForm';
import { ageOn, birthFrom } from '@/lib/domain/people/age';
import { bmiOf } from '@/lib/domain/vitals/bmi';

import { formText } from '../support/device';

const TODAY = '2027-01-06';
const read = (changes) => readForm(formText(changes), TODAY);
const codes = (changes) =>
  Object.fromEntries(Object.entries(read(changes).problems).map(([place, { code }]) => [place, code]));
const born = (birthDay, birthMonth, birthYear) => ({ birthDay, birthMonth, birthYear });

test('names, sex, an age, one vital and a visit type are required, and nothing else', () => {
  expect(codes({})).toEqual({});
  expect(
    codes({ givenName: ' ', familyName: '', sexCode: '', estimatedAgeYears: '', temperatureC: '', visitTypeCode: '' }),
  ).toEqual({
    givenName: 'required',
    familyName: 'required',
    sexCode: 'required',
    estimatedAgeYears: 'no_age',
    vitals: 'no_vitals',
    visitTypeCode: 'required',
  });
});

describe('names', () => {
  test.each([
    "Ng'etich",
    'Ng’etich',
    'सुनीता',
    'Ọláyẹ́mí',
    '李',
    'Anne-Marie',
    'Рамада́н',
    'علی\u200Cرضا',
    'Gal·la',
    'བསྟན་འཛིན',
    '𠮷田',
  ])('%s is accepted as written', (name) => {
    const { details, problems } = read({ givenName: name, familyName: name });
    expect(problems).toEqual({});
    expect(details.givenName).toBe(name.normalize('NFC'));
  });

  test('stray spaces and invisible marks go, and accents are composed', () => {
    expect(read({ givenName: '\u200F Jose\u0301 \u00A0\tMaría ' }).details.givenName).toBe('José María');
  });

  test.each([
    ['Ruma2', '2'],
    ['A.B', '.'],
    ['Ruma🙂', '🙂'],
  ])('the error for %s names "%s"', (name, character) => {
    expect(problemMessage(english, 'givenName', read({ givenName: name }).problems.givenName)).toContain(
      `“${character}”`,
    );
  });

  test.each(['---', '-', "'", 'ʼ', '\u0301'])('%s has no letter', (name) => {
    expect(codes({ givenName: name })).toEqual({ givenName: 'needs_letter' });
  });

  test('a lone hyphen as family name means one name, and the list leaves it out', () => {
    const { details, problems } = read({ givenName: 'Ruma', familyName: ' - ' });
    expect(problems).toEqual({});
    expect(fullName(details)).toBe('Ruma');
    expect(codes({ familyName: '---' })).toEqual({ familyName: 'needs_letter' });
  });

  test('60 letters fit, whatever marks they carry, and 61 do not', () => {
    expect(codes({ givenName: 'ẹ́'.repeat(60), familyName: '𠮷'.repeat(60) })).toEqual({});
    expect(codes({ givenName: 'a'.repeat(61) })).toEqual({ givenName: 'too_long' });
  });
});

describe('numbers', () => {
  test.each([
    ['weightKg', '3,4', 3.4],
    ['weightKg', ' 70. ', 70],
    ['weightKg', '.5', 0.5],
    ['temperatureC', '٣٧٫٥', 37.5],
    ['temperatureC', '۳۷٫۵', 37.5],
    ['temperatureC', '３７．５', 37.5],
    ['pulseBpm', '७८', 78],
    ['pulseBpm', '৭৮', 78],
    ['pulseBpm', '072', 72],
    ['pulseBpm', '६\u200C२', 62],
    ['pulseBpm', '\u200D६\u200D२ \u200C', 62],
    ['weightKg', '7\uFE0F0,\u20635', 70.5],
  ])('%s "%s" is %d', (name, typed, value) => {
    expect(read({ [name]: typed })).toMatchObject({ measured: { [name]: value }, problems: {} });
  });

  test.each(['3,4,5', '70kg5', '70 5', '1e2', '0x40', '-70', '+70', '.', '7²', '1٬000'])(
    'weight "%s" is an error',
    (typed) => {
      expect(codes({ weightKg: typed, temperatureC: '' })).toEqual({ weightKg: 'not_a_number' });
      expect(read({ weightKg: typed }).measured.weightKg).toBeNull();
    },
  );

  test('0 is a value, not a blank', () => {
    expect(read({ estimatedAgeYears: '0' }).details.estimatedAgeYears).toBe(0);
    expect(codes({ weightKg: '0' })).toEqual({ weightKg: 'out_of_range' });
  });

  test('nothing is rounded', () => {
    expect(codes({ pulseBpm: '72.5', weightKg: '70.1234', estimatedAgeYears: '1,5' })).toEqual({
      pulseBpm: 'not_whole',
      weightKg: 'too_precise',
      estimatedAgeYears: 'not_whole',
    });
  });

  test('a temperature that looks like °F says "Enter °C"', () => {
    expect(problemMessage(english, 'temperatureC', read({ temperatureC: '98.6' }).problems.temperatureC)).toContain(
      'Enter °C',
    );
    expect(codes({ temperatureC: '372' })).toEqual({ temperatureC: 'out_of_range' });
  });
});

describe('vitals', () => {
  test.each([
    ['weightKg', 0.5, 300],
    ['heightCm', 30, 250],
    ['temperatureC', 30, 45],
    ['systolic', 50, 260],
    ['diastolic', 30, 160],
    ['pulseBpm', 20, 250],
    ['spo2Pct', 50, 100],
    ['respRate', 5, 80],
  ])('%s runs from %d to %d', (name, min, max) => {
    for (const value of [min, max]) expect(codes({ [name]: String(value) })).toEqual({});
    for (const value of [min - 0.1, max + 0.1])
      expect(codes({ [name]: value.toFixed(1) })).toEqual({ [name]: 'out_of_range' });
  });

  test('diastolic must be below systolic, if both are given', () => {
    expect(codes({ systolic: '80', diastolic: '80' })).toEqual({ diastolic: 'not_below_systolic' });
    expect(codes({ systolic: '81', diastolic: '80' })).toEqual({});
    expect(read({ temperatureC: '36.8' })).toMatchObject({
      measured: { systolic: null, diastolic: null },
      problems: {},
    });
  });

  test.each([
    [70, 175, 22.9],
    [48, 160, 18.8],
    [72.2, 200, 18.1],
    [70, null, null],
  ])('the BMI of %d kg at %s cm is %s', (weightKg, heightCm, bmi) => {
    expect(bmiOf({ weightKg, heightCm })).toBe(bmi);
  });
});

describe('phones', () => {
  test.each([
    ['+977 971-0000000', '+9779710000000'],
    ['(020) 7000.0000', '02070000000'],
    ['\u202A+256 700 000000\u202C', '+256700000000'],
    ['٠٧٠٠٠٠٠٠٠١', '0700000001'],
    ['1234567', '1234567'],
    ['\u200C+977\u200D ९७१\u200C0000000', '+9779710000000'],
  ])('%s is kept as %s', (typed, phone) => {
    expect(read({ phone: typed })).toMatchObject({ details: { phone }, problems: {} });
  });

  test.each(['123456', '1234567890123456', '0700+000001', '0700000001 / 0700000002', 'none'])(
    '%s is an error',
    (phone) => {
      expect(codes({ phone })).toEqual({ phone: 'bad_phone' });
    },
  );
});

describe('birth', () => {
  test('the typed day, month and year are the date', () => {
    expect(read(born('1', '٣', '1988')).details).toMatchObject({ dateOfBirth: '1988-03-01', estimatedAgeYears: null });
  });

  test.each([
    [born('30', '2', '1988'), { birthDay: 'no_such_date' }],
    [born('29', '2', '2023'), { birthDay: 'no_such_date' }],
    [born('29', '2', '2024'), {}],
    [born('1', '13', '1988'), { birthMonth: 'out_of_range' }],
    [born('1', '3', '88'), { birthYear: 'short_year' }],
    [born('', '', '1988'), { birthYear: 'year_only' }],
    [born('6', '1', '2027'), {}],
    [born('7', '1', '2027'), { birthYear: 'born_in_future' }],
    [born('6', '1', '1907'), {}],
    [born('5', '1', '1907'), { birthYear: 'born_too_long_ago' }],
    [{ ...born('1', '3', '1988'), estimatedAgeYears: '38' }, { estimatedAgeYears: 'both_ages' }],
    [{ estimatedAgeYears: '121' }, { estimatedAgeYears: 'out_of_range' }],
  ])('%j gives %j', (changes, expected) => {
    expect(codes(changes)).toEqual(expected);
  });

  test.each([
    ['2027-01-06', '0 d'],
    ['2026-12-16', '21 d'],
    ['2026-08-02', '5 mo'],
    ['2025-01-07', '23 mo'],
    ['1988-01-07', '38 y'],
    ['1988-01-06', '39 y'],
  ])('born %s is "%s"', (bornOn, shown) => {
    expect(formatAge(english, ageOn({ bornOn, estimated: false }, TODAY))).toBe(shown);
  });

  test('an estimate ages from the day of entry', () => {
    const birth = birthFrom({ dateOfBirth: null, estimatedAgeYears: 55, estimatedAgeMonths: null }, '2024-02-29');
    const shown = ['2024-02-29', '2025-02-28', '2025-03-01'].map((day) => formatAge(english, ageOn(birth, day)));
    expect(shown).toEqual(['about 55 y', 'about 55 y', 'about 56 y']);
  });
});

test('a joiner in a date is dropped, and a box that holds nothing else is blank', () => {
  expect(read(born('१\u200D४', '\u200C8', '19\u200C92')).details.dateOfBirth).toBe('1992-08-14');
  expect(codes({ birthDay: '\u200C', phone: '\u200D', weightKg: '\u200C' })).toEqual({});
});

test('notes keep their line breaks and lose other control characters', () => {
  expect(read({ notes: 'One\r\nTwo\u0000\u0007 =SUM(A1) <b>' }).details.notes).toBe('One\nTwo =SUM(A1) <b>');
});

test('notes hold 2,000 characters and an ID number 64', () => {
  expect(codes({ notes: '🙂'.repeat(2000), idDocNumber: '1'.repeat(64) })).toEqual({});
  expect(codes({ notes: 'a'.repeat(2001), idDocNumber: '1'.repeat(65) })).toEqual({
    notes: 'too_long',
    idDocNumber: 'too_long',
  });
});

test.each([
  ['O`Neill', "O'Neill"],
  ['O´Neill', "O'Neill"],
  ['Jean–Paul', 'Jean-Paul'],
  ['አበበ፡በቀለ', 'አበበ በቀለ'],
  ['—', '-'],
])('the name %s is stored as %s', (familyName, stored) => {
  expect(read({ familyName })).toMatchObject({ details: { familyName: stored } });
  expect(codes({ familyName })).toEqual({});
});

test.each([
  [born('', '', '1982'), 45, null],
  [{ ...born('', '', '1982'), estimatedAgeYears: '40' }, 45, null],
  [born('', '', '2024'), 3, null],
  [born('', '3', '1982'), 44, null],
  [born('', '11', '2026'), 0, 2],
])('%j offers the estimate that it gives', (text, years, months) => {
  expect(read(text).problems).toEqual({ birthYear: { code: 'year_only', years, months } });
});

test.each(['2027', '2026', '2025'])('the year %s alone offers no estimate, and asks for the month', (year) => {
  expect(read(born('', '', year)).problems).toEqual({ birthYear: { code: 'needs_month' } });
  expect(problemMessage(english, 'birthYear', { code: 'needs_month' })).toMatch(/add the month.*age with months/);
});

test.each(['0.5', '1,5', '0.3333', '7 months', '7m', '6/12', '½', '3 weeks'])(
  'an estimated age of "%s" says how to enter months',
  (estimatedAgeYears) => {
    const { details, problems } = read({ estimatedAgeYears });
    expect(details.estimatedAgeYears).toBeNull();
    expect(problemMessage(english, 'estimatedAgeYears', problems.estimatedAgeYears)).toContain(
      'For months, enter 0 or 1',
    );
  },
);

test.each(['0.5', '3 weeks'])('"%s" as the months says what to enter for less than one', (estimatedAgeMonths) => {
  const { problems } = read({ estimatedAgeYears: '0', estimatedAgeMonths });
  expect(problemMessage(english, 'estimatedAgeMonths', problems.estimatedAgeMonths)).toContain(
    'under 1 month, enter 0',
  );
});

test.each([born('5', '4', '2055'), born('', '', '2055'), born('5', '4', '2540'), born('5', '4', '1403')])(
  '%j says that the year must be Gregorian',
  (text) =>
    expect(problemMessage(english, 'birthYear', read(text).problems.birthYear)).toContain('international calendar'),
);

test.each([
  ['0', '11', {}],
  ['1', '0', {}],
  ['0', '12', { estimatedAgeMonths: 'out_of_range' }],
  ['2', '3', { estimatedAgeMonths: 'months_not_for_age' }],
])('an estimate of %s years and %s months gives %j', (estimatedAgeYears, estimatedAgeMonths, expected) => {
  expect(codes({ estimatedAgeYears, estimatedAgeMonths })).toEqual(expected);
});

test('a draft says what it lacks', () => {
  const lacking = (changes) => whatIsLacking(english, read(changes).problems, Infinity);
  expect(lacking({})).toBeNull();
  expect(lacking({ temperatureC: '' })).toBe('Needs: Vitals');
  expect(lacking({ estimatedAgeYears: '', visitTypeCode: '', phone: '12' })).toBe(
    'Needs: Age, Visit type · Check: Phone',
  );
});
