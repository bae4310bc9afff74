import { seededRandom } from './random';

const SYLLABLES = [...'bcdghjklmnprstwy'].flatMap((consonant) => [...'aeiou'].map((vowel) => consonant + vowel));

export type Place = [name: string, region: string];

/** Invented places, about a hundred to a region. */
export function inventPlaces(count: number): Place[] {
  const random = seededRandom(count);
  const word = () =>
    Array.from({ length: random.between(2, 4) }, () => random.pick(SYLLABLES))
      .join('')
      .replace(/^./, (initial) => initial.toUpperCase());
  const regions = Array.from({ length: Math.ceil(count / 100) }, word);
  return Array.from({ length: count }, (_, at) => [
    random.chance(0.3) ? `${word()} ${word()}` : word(),
    regions[Math.floor(at / 100)]!,
  ]);
}

/** An import file. The codes run from P0. */
export function placesCsv(list: 'village' | 'site', places: Place[]) {
  return ['list,code,label,region', ...places.map(([name, region], at) => `${list},P${at},${name},${region}`)].join(
    '\n',
  );
}
