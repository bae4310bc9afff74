// What a comparison is worth, field by field, as in Fellegi and Sunter's record linkage.
import { UNSEEN_PEOPLE, WEIGHTS } from '@/data/matchWeights';

import { nameOf, type Comparison, type FieldComparison, type Subject } from './comparison';
import { TRAITS } from './identity';
import type { WordPair } from './nameAgreement';
import { areBirthsDistant } from './relatives';

/** A way in which two records agree. */
export type MatchReason =
  | `${'same' | 'like'}_${'name' | 'given_name' | 'family_name'}`
  | 'same_birth_date'
  | 'near_birth_date'
  | 'like_birth_date'
  | 'same_age'
  | 'near_age'
  | 'same_village'
  | 'same_phone'
  | 'same_id';

/** How many people have each trait, of all those among whom a match is sought. */
export type Census = Pick<ReadonlyMap<string, number>, 'get'>;

export interface Evidence {
  /** In bits. */
  weight: number;
  reasons: MatchReason[];
}

type Finding = [weight: number, reason?: MatchReason];

const NOTHING: Finding = [0];

export const peopleIn = (census: Census): number => (census.get(TRAITS.anyone) ?? 0) + UNSEEN_PEOPLE;
export const holders = (trait: string, census: Census): number => census.get(trait) ?? 1;
const rarity = (trait: string, census: Census): number => Math.log2(peopleIn(census) / holders(trait, census));

function weighPair({ words, likeness }: WordPair, census: Census): number {
  const counts = words.map((word) => holders(TRAITS.name(word), census));
  // A misspelling of a common name says no more than the name; and the more people bear it, the less it is a slip.
  const asName = Math.log2(peopleIn(census) / Math.max(...counts));
  if (likeness === 0) return asName;
  const cost =
    typeof likeness === 'number'
      ? (WEIGHTS.nameSlips[likeness] ?? 0)
      : { variant: WEIGHTS.nameVariant, resemblance: WEIGHTS.nameResemblance }[likeness];
  const bits = Math.max(0, asName + cost - Math.log2(Math.min(...counts)));
  const letters = Math.min(...words.map(({ spelling }) => spelling.length));
  return likeness === 'variant' ? Math.min(bits, letters * WEIGHTS.letterOfShortForm) : bits;
}

/** Words in one box often go together, as in Abdul Rahman, so only the rarest of them counts in full. */
function weighPairs(pairs: WordPair[], census: Census): number {
  const weighed = pairs.map((pair) => ({
    boxes: pair.words.map(({ given }) => given).join(),
    bits: weighPair(pair, census),
  }));
  return weighed
    .sort((a, b) => b.bits - a.bits)
    .map(({ boxes, bits }, at) =>
      weighed.findIndex((other) => other.boxes === boxes) === at ? bits : Math.min(bits, WEIGHTS.furtherNameWord),
    )
    .reduce((sum, bits) => sum + bits, 0);
}

/** Where the names as a whole differ, the reason names only the box that agrees. */
function reasonForBox({ names }: Comparison, box: 'given' | 'family'): MatchReason | undefined {
  const inBox = ({ given }: { given: boolean }): boolean => given === (box === 'given');
  if (!names.pairs.some(({ words }) => words.every(inBox))) return undefined;
  const [ours, theirs] = names.asRead.map(({ words }) =>
    words.flatMap((word) => (inBox(word) ? word.spelling : [])).join(''),
  );
  return `${ours === theirs ? 'same' : 'like'}_${box}_name`;
}

function weighNames(comparison: Comparison, census: Census): Finding {
  const { pairs, rest } = comparison.names;
  const weight = weighPairs(pairs, census);
  if (rest === 'no_given_name') return [weight, reasonForBox(comparison, 'family')];
  if (rest === 'extra_words') return [weight + WEIGHTS.extraNameWords, 'like_name'];
  if (rest === 'none') {
    return [weight, pairs.every(({ words }) => words[0].spelling === words[1].spelling) ? 'same_name' : 'like_name'];
  }
  if (pairs.some(({ likeness }) => likeness === 'resemblance')) return [weight, 'like_name'];
  return rest === 'other_given_name'
    ? [weight + WEIGHTS.otherGivenName, reasonForBox(comparison, 'family')]
    : [weight + WEIGHTS.otherFamilyName, reasonForBox(comparison, 'given')];
}

function weighBirths({ subjects: [a, b], births }: FieldComparison): Finding {
  if (!births) return NOTHING;
  if (areBirthsDistant({ births })) return [WEIGHTS.distantBirthDate];
  const { dates, ages } = births;
  const alike = ages === 'doubtful' || ages === 'distant' ? 'like_birth_date' : 'near_birth_date';
  if (dates === 'same') return [WEIGHTS.sameBirthDate, 'same_birth_date'];
  if (dates === 'slip') return [WEIGHTS.birthDateSlip, alike];
  if (dates === 'mostly_same') return [WEIGHTS.mostOfBirthDate, alike];
  if (dates === 'other') return [WEIGHTS.otherBirthDate, 'near_age'];
  if (ages === 'doubtful') return [WEIGHTS.doubtfulAge];
  if (ages === 'near') return [WEIGHTS.nearAge, 'near_age'];
  if (ages === 'very_near') return [WEIGHTS.sameAge, 'near_age'];
  const typedAlike = !a.birth?.estimated && !b.birth?.estimated && a.birth?.bornOn === b.birth?.bornOn;
  return [WEIGHTS.sameAge, typedAlike ? 'same_birth_date' : 'same_age'];
}

function weighSexes({ sexes }: FieldComparison): Finding {
  return sexes ? [sexes === 'same' ? WEIGHTS.sameSex : WEIGHTS.otherSex] : NOTHING;
}

function weighVillages({ subjects: [{ villageCode }], villages }: FieldComparison, census: Census): Finding {
  if (!villages || !villageCode) return NOTHING;
  if (villages === 'other') return [WEIGHTS.otherVillage];
  return [Math.min(WEIGHTS.sameVillage, rarity(TRAITS.village(villageCode), census)), 'same_village'];
}

function weighPhones({ subjects: [{ phoneKey }], phones }: FieldComparison, census: Census): Finding {
  if (!phones || !phoneKey) return NOTHING;
  if (phones === 'other') return [WEIGHTS.otherPhone];
  return [Math.min(WEIGHTS.samePhone, rarity(TRAITS.phone(phoneKey), census)), 'same_phone'];
}

function weighIds({ subjects: [{ idKey }], ids }: FieldComparison, census: Census): Finding {
  if (!ids || !idKey) return NOTHING;
  if (ids !== 'same') return [ids === 'slip' ? WEIGHTS.idSlip : WEIGHTS.otherId];
  return [Math.min(WEIGHTS.sameId, rarity(TRAITS.id(idKey), census)), 'same_id'];
}

function weighFields(fields: FieldComparison, census: Census): Finding[] {
  const [a, b] = fields.subjects;
  return [
    weighSexes(fields),
    weighBirths(fields),
    weighVillages(fields, census),
    weighPhones(fields, census),
    weighIds(fields, census),
    [a.siteId === b.siteId ? 0 : WEIGHTS.otherSite],
  ];
}

const sumOf = (findings: Finding[]): number => findings.reduce((sum, [bits]) => sum + bits, 0);

export function weigh(comparison: Comparison, census: Census): Evidence {
  const findings = [weighNames(comparison, census), ...weighFields(comparison, census)];
  return { weight: sumOf(findings), reasons: findings.flatMap(([, reason]) => reason ?? []) };
}

/** What `weigh` can give at most, without comparing the names. A pair of words is worth no more than either word. */
export function mostWeight(fields: FieldComparison, census: Census): number {
  const bitsOf = (subject: Subject): number =>
    (subject.nameBits ??= nameOf(subject).words.reduce((sum, word) => sum + rarity(TRAITS.name(word), census), 0));
  const [a, b] = fields.subjects;
  // Words that are joined take the worth of the other name's word. With three words each, that can happen both ways.
  const bothMayJoin = fields.subjects.every((subject) => nameOf(subject).words.length > 2);
  return sumOf(weighFields(fields, census)) + (bothMayJoin ? bitsOf(a) + bitsOf(b) : Math.max(bitsOf(a), bitsOf(b)));
}
