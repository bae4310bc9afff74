import { describe, expect, test } from 'vitest';

import { TRANSLATIONS, wordsIn } from '@/constants/languages';
import { formatAge } from '@/constants/words/ages';
import { formatDate, formatMomentBriefly } from '@/constants/words/dates';
import { english } from '@/constants/words/english';
import { unitOf } from '@/constants/words/fields';
import { describeMatch } from '@/constants/words/matching';
import { problemMessage } from '@/constants/words/problems';
import { flagAdvice, formatReading } from '@/constants/words/vitals';
import { LANGUAGES } from '@/data/languages';
import { ALL_FIELDS, VITAL_NAMES } from '@/lib/domain/form/fields';
import { BLANK_FORM, FORM_FIELDS } from '@/lib/domain/form/formText';
import { readForm } from '@/lib/domain/form/readForm';
import { ageOn } from '@/lib/domain/people/age';
import { flagFor } from '@/lib/domain/vitals/flags';

const TODAY = '2027-01-06';
const bornOn = (date) => ageOn({ bornOn: date, estimated: false }, TODAY);

describe('the English', () => {
  test('keeps the messages that were specified, word for word', () => {
    const keys = ['signIn.wrongCredentials', 'signIn.firstNeedsInternet', 'signIn.disabled', 'list.empty'];
    const more = ['common.needsInternet', 'notes.signIn', 'questions.duplicate', 'settings.notUploaded'];
    expect([...keys, ...more].map((key) => english(key, { count: 2 }))).toEqual([
      'Wrong credentials',
      'No connection – first sign-in needs internet',
      'Account disabled',
      'No patients registered yet — tap + to register the first.',
      'Needs internet',
      'Sign in to upload',
      'Possible duplicate',
      '2 records not uploaded',
    ]);
  });

  test('has none of the words that proved hard', () => {
    const hard = /\b(slips?|mend(ed)?|recheck|held back|put off|set aside|run out|upload waits|not given:)(?!\w)/gi;
    expect(JSON.stringify(TRANSLATIONS.en.messages).match(hard)).toBeNull();
    expect(describeMatch(english, ['like_name', 'same_age'])).toBe('Similar name · Same age');
  });

  test('says "for age" of a child’s reading, and not of an adult’s', () => {
    const advice = (date) => flagAdvice(english, flagFor('pulseBpm', 150, bornOn(date)));
    expect(['2009-01-07', '2009-01-06'].map(advice)).toEqual(['High for age – check again', 'High – check again']);
  });
});

test.each([
  ['en', '14 August 1992'],
  ['fr', '14 août 1992'],
  ['es', '14 de agosto de 1992'],
  ['sw', '14 Agosti 1992'],
  ['bn', '14 আগস্ট 1992'],
])('a date in %s is Gregorian, with the digits 0 to 9: %s', (language, date) => {
  expect(formatDate(wordsIn(language), '1992-08-14')).toBe(date);
});

test('counts go by each language’s own rule', () => {
  const drafts = (language) => [0, 1, 2, 1e6].map((count) => wordsIn(language)('banner.drafts', { count }));
  expect(drafts('en')).toEqual(['0 drafts', '1 draft', '2 drafts', '1000000 drafts']);
  expect(drafts('fr')).toEqual(['0 brouillon', '1 brouillon', '2 brouillons', '1000000 brouillons']);
});

describe.each(LANGUAGES)('in %s', (language) => {
  const t = wordsIn(language);

  test('every field has a label, and every reading its unit', () => {
    for (const name of [...FORM_FIELDS, ...ALL_FIELDS.map((field) => field.name)]) {
      expect(TRANSLATIONS[language].messages.fields).toHaveProperty(name);
    }
    for (const name of VITAL_NAMES) expect(formatReading(t, name, 36.5)).toContain(`36.5\u00A0${unitOf(t, name)}`);
  });

  test('no two months, and no two units of age, look alike', () => {
    const months = Array.from({ length: 12 }, (_, month) => new Date(2026, month, 5).toISOString());
    expect(new Set(months.map((moment) => formatMomentBriefly(t, moment, TODAY))).size).toBe(12);
    const ages = ['2027-01-01', '2026-08-06', '2022-01-06'].map((date) => formatAge(t, bornOn(date)));
    expect(new Set(ages.filter((age) => age.includes('5'))).size).toBe(3);
  });

  test('whatever is wrong with a form is said in full', () => {
    const messages = ['', '0', '1.234', '31', '98.6', '2083', '1800', '#', '-', 'a'.repeat(2001)].flatMap((typed) =>
      FORM_FIELDS.flatMap((name) =>
        Object.entries(readForm({ ...BLANK_FORM, [name]: typed }, TODAY).problems).map(([place, problem]) =>
          problemMessage(t, place, problem),
        ),
      ),
    );
    expect(new Set(messages).size).toBeGreaterThan(30);
    expect(messages.filter((message) => /{{|undefined|\b(problems|fields|units)\./.test(message))).toEqual([]);
  });
});
