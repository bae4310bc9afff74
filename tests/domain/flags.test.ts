import { expect, test } from 'vitest';

import { byField, VITAL_FIELDS } from '@/lib/domain/form/fields';
import { ageOn, birthFrom } from '@/lib/domain/people/age';
import { flagFor, flagsOf } from '@/lib/domain/vitals/flags';

const TODAY = '2027-01-06';
const bornOn = (date) => ageOn({ bornOn: date, estimated: false }, TODAY);
const estimated = (years) =>
  ageOn(birthFrom({ dateOfBirth: null, estimatedAgeYears: years, estimatedAgeMonths: null }, TODAY), TODAY);
const level = (name, value, age) => flagFor(name, value, age)?.level ?? 'normal';

test('55 breaths a minute is normal at 3 weeks and amber at 4 months', () => {
  expect(flagFor('respRate', 55, bornOn('2026-12-16'))).toBeNull();
  expect(flagFor('respRate', 55, bornOn('2026-09-06'))).toEqual({ level: 'high', forAge: true });
});

// The lowest and highest normal values of pulse, breaths, systolic and diastolic; null where there is no limit.
// prettier-ignore
test.each([
  ['28 days', bornOn('2026-12-09'), [100, 160], [30, 59], [60, 104], [null, 56]],
  ['29 days', bornOn('2026-12-08'), [100, 160], [30, 59], [70, 104], [null, 56]],
  ['2 months', bornOn('2026-11-06'), [100, 160], [30, 49], [70, 104], [null, 56]],
  ['an estimate of 0', estimated(0), [100, 160], [30, 49], [70, 104], [null, 56]],
  ['1 year', estimated(1), [80, 140], [20, 39], [72, 112], [null, 72]],
  ['4 years', estimated(4), [80, 140], [20, 39], [78, 112], [null, 72]],
  ['5 years', estimated(5), [75, 120], [18, 25], [80, 120], [null, 80]],
  ['11 years', estimated(11), [75, 120], [18, 25], [90, 120], [null, 80]],
  ['12 years', estimated(12), [60, 100], [12, 20], [90, 131], [null, 83]],
  ['17 years', bornOn('2009-01-07'), [60, 100], [12, 20], [90, 131], [null, 83]],
  ['18 years', bornOn('2009-01-06'), [60, 100], [12, 20], [90, 139], [60, 89]],
])('the bands at %s', (_, age, ...bands) => {
  ['pulseBpm', 'respRate', 'systolic', 'diastolic'].forEach((name, at) => {
    const [low, high] = bands[at];
    const levels = [(low ?? 31) - 1, low ?? 31, high, high + 1].map((value) => level(name, value, age));
    expect(levels, name).toEqual([low ? 'low' : 'normal', 'normal', 'normal', 'high']);
  });
});

test('temperature and SpO₂ are flagged alike at any age, or with none', () => {
  expect([35.4, 35.5, 37.9, 38].map((value) => level('temperatureC', value, null))).toEqual([
    'low',
    'normal',
    'normal',
    'high',
  ]);
  expect([91, 92].map((value) => level('spo2Pct', value, null))).toEqual(['low', 'normal']);
  expect(flagFor('temperatureC', 39, estimated(30))).toEqual({ level: 'high', forAge: false });
});

test('230/135 is flagged before an age is typed', () => {
  const noAge = { dateOfBirth: null, estimatedAgeYears: null, estimatedAgeMonths: null };
  expect(flagsOf(noAge, { ...byField(VITAL_FIELDS, () => null), systolic: 230, diastolic: 135 }, TODAY)).toEqual({
    systolic: { level: 'high', forAge: false },
    diastolic: { level: 'high', forAge: false },
  });
});

test('with no age, a reading is flagged just if every age would flag it that way', () => {
  const infants = ['2027-01-05', '2026-12-01', '2026-06-01'].map(bornOn);
  const ages = [...infants, ...Array.from({ length: 20 }, (_, years) => estimated(years))];
  for (const { name } of VITAL_FIELDS) {
    const values = Array.from({ length: 260 }, (_, at) => at + 1);
    const agreed = values.map((value) => {
      const levels = new Set(ages.map((age) => level(name, value, age)));
      return levels.size === 1 ? [...levels][0] : 'normal';
    });
    expect(
      values.map((value) => level(name, value, null)),
      name,
    ).toEqual(agreed);
  }
});

test.each(['2027-01-06', '2027-03-01', '2027-03-31'])(
  'on %s, 55 breaths is normal at about 1 month and amber at 2',
  (day) => {
    const flags = (estimatedAgeMonths, changes) =>
      flagsOf(
        { dateOfBirth: null, estimatedAgeYears: 0, estimatedAgeMonths },
        { ...byField(VITAL_FIELDS, () => null), ...changes },
        day,
      );
    expect(flags(1, { respRate: 55 })).toEqual({});
    expect(flags(2, { respRate: 55 })).toEqual({ respRate: { level: 'high', forAge: true } });
    expect([0, 1].map((months) => flags(months, { systolic: 65 }).systolic?.level)).toEqual([undefined, 'low']);
  },
);
