import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { TRANSLATIONS, wordsIn } from '@/constants/languages';
import { LANGUAGES } from '@/data/languages';

import { CHECKOUT } from '../support/processes';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const messagesOf = (language) => new Map(flatten(TRANSLATIONS[language].messages));
const placeholdersIn = (message) => (message.match(/{+[^{}]*}+|[{}]|\$t\(/g) ?? []).sort();

const ENGLISH = messagesOf('en');
const KEYS = [...new Set([...ENGLISH.keys()].map((key) => key.replace(PLURAL, '')))];
const englishFor = (key) => ENGLISH.get(key) ?? ENGLISH.get(`${key.replace(PLURAL, '')}_other`);

function sourceOf(...folders) {
  return folders
    .flatMap((folder) =>
      readdirSync(path.join(CHECKOUT, folder), { recursive: true })
        .filter((file) => /\.tsx?$/.test(file))
        .map((file) => readFileSync(path.join(CHECKOUT, folder, file), 'utf8')),
    )
    .join('\n');
}

const SOURCE = sourceOf('app', 'components', 'constants', 'contexts', 'data', 'hooks', 'lib');

/** A key is used if it is written whole, or fits a template such as `statuses.${status}` with a value that the code has. */
function unusedAmong(keys) {
  const values = new Set([...SOURCE.matchAll(/['"]([\w.]+)['"]/g)].map(([, value]) => value));
  const templates = [...SOURCE.matchAll(/\bt\(\s*`([^`]+)`/g)].map(([, template]) => template);
  const contexts = [...SOURCE.matchAll(/\bt\('([\w.]+)', { context\b/g)].map(([, key]) => `${key}_\${}`);
  const patterns = [...templates, ...contexts].map((each) => new RegExp(`^${each.replace(/\${.*?}/g, '(\\w+)')}$`));
  // A code such as same_given_name is made of two values.
  const isValue = (value) => values.has(value) || value.split(/_(.*)/, 2).every((half) => values.has(half));
  const fits = (key) => (pattern) => pattern.exec(key)?.slice(1).every(isValue);
  return keys.filter((key) => !values.has(key) && !patterns.some(fits(key)));
}

test('every message is used', () => {
  const planted = ['detail.neverShown', 'statuses.neverReached', 'problems.required_noSuchField'];
  expect(unusedAmong([...KEYS, ...planted])).toEqual(planted);
});

test('every message that the code names exists, and is given a value for each placeholder', () => {
  const calls = [...SOURCE.matchAll(/\bt\(\s*'([\w.]+)'(\))?/g)];
  expect(calls.length).toBeGreaterThan(200);
  const isWrong = ([, key, hasNoValues]) => !KEYS.includes(key) || (hasNoValues && englishFor(key).includes('{{'));
  expect(calls.filter(isWrong).map(([call]) => call)).toEqual([]);
});

test('no screen has words of its own', () => {
  const inAProp =
    /\b(label|title|message|placeholder|body|note|accessibleName|accessibility(Label|Hint))(=|: )['"]\p{L}.*/gu;
  const betweenTags = /[^=]>\s*\p{L}[\p{L} .,’]*\s*<\/Txt>/gu;
  const screens = sourceOf('app', 'components', 'hooks');
  expect([screens.match(inAProp), screens.match(betweenTags)]).toEqual([null, null]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const messages = messagesOf(language);
  const t = wordsIn(language);

  test('has every message and no other, in each plural form that the language has', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = KEYS.flatMap((key) => (ENGLISH.has(key) ? key : forms.map((form) => `${key}_${form}`)));
    expect({
      missing: wanted.filter((key) => !messages.get(key)?.trim()),
      extra: [...messages.keys()].filter((key) => !wanted.includes(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('keeps every placeholder, and adds none', () => {
    const differs = ([key, message]) => String(placeholdersIn(message)) !== String(placeholdersIn(englishFor(key)));
    expect([...messages].filter(differs)).toEqual([]);
  });

  test('has no digits but 0 to 9', () => {
    expect([...messages].filter(([, message]) => /(?!\d)\p{Nd}/u.test(message))).toEqual([]);
  });

  test('leaves what a user typed as it is', () => {
    for (const site of ['{{when}}', '{{- when}}', '$t(common.back)', "$& $' $1", 'O\'Neil & <b>"/"</b>', 'a.b:c']) {
      const message = t('questions.seen', { site, when: '14:05' });
      expect(message).toBe(t('questions.seen', { site: 'SITE', when: '14:05' }).replace('SITE', () => site));
    }
  });
});
