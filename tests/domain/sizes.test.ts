import { expect, test } from 'vitest';

import { english } from '@/constants/words/english';
import { describeSize } from '@/constants/words/vitals';
import { readForm } from '@/lib/domain/form/readForm';
import { unlikelySize } from '@/lib/domain/vitals/unlikelySize';

import { formText } from '../support/device';

const TODAY = '2027-01-06';

function question(text) {
  const { details, measured } = readForm(formText(text), TODAY);
  const size = unlikelySize(details, measured, TODAY);
  return size && describeSize(english, size);
}

test.each([
  [{ weightKg: '6.4', heightCm: '158' }, '6.4 kg with 158 cm (BMI 2.6) is very unusual at this age (about 30 y).'],
  [{ weightKg: '175', heightCm: '70' }, '175 kg with 70 cm (BMI 357.1) is very unusual at this age (about 30 y).'],
  [{ weightKg: '32', birthDay: '5', birthMonth: '1', birthYear: '2027' }, '32 kg is very unusual at this age (1 d).'],
  [{ weightKg: '6.4' }, '6.4 kg is very unusual at this age (about 30 y).'],
  [{ heightCm: '170', estimatedAgeYears: '3' }, '170 cm is very unusual at this age (about 3 y).'],
])('%j gets a question that names the values', (text, asked) => expect(question(text)).toBe(asked));

test.each([
  ['a premature newborn', { estimatedAgeYears: '0', estimatedAgeMonths: '0', weightKg: '0.9', heightCm: '35' }],
  ['a large infant of unknown months', { estimatedAgeYears: '0', weightKg: '12', heightCm: '80' }],
  ['a wasted two-year-old', { estimatedAgeYears: '2', weightKg: '6.5', heightCm: '76' }],
  ['a wasted adult', { weightKg: '32', heightCm: '160' }],
  ['a heavy adult', { weightKg: '150', heightCm: '165' }],
])('%s gets none', (_, text) => expect(question(text)).toBeNull());
