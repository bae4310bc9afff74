import {
  AGE_TOLERANCE,
  MARGIN,
  MOST_HOLDERS_OF_AN_ID,
  UNSEEN_PEOPLE,
  WEIGHTS,
  YOUNGEST_TO_CHANGE_NAME,
} from '@/data/matchWeights';

import type { Birth } from '../people/age';
import { editsBetween } from '../text/spelling';
import { daysBetween, type CalendarDate } from '../time/calendar';
import { exactKeyOf, identityOf, TRAITS, wordsIn, type Identified, type Identity } from './identity';
import { compareNames, type WordPair } from './nameAgreement';

/** A way in which two records agree. */
export type MatchReason =
  | 'same_name'
  | 'like_name'
  | 'same_birth_date'
  | 'near_birth_date'
  | 'same_age'
  | 'near_age'
  | 'same_village'
  | 'same_phone'
  | 'same_id';

export type Registration = Identity & { siteId: string };

/** How many people on the phone have each trait. */
export type Census = ReadonlyMap<string, number>;

export interface Evidence {
  /** In bits. */
  weight: number;
  reasons: MatchReason[];
}

type Finding = [weight: number, reason?: MatchReason];

const NOTHING: Finding = [0];
/** What relatives differ in. They share so much else that no sum of it may count against this. */
const RULED_OUT: Finding = [-Infinity];
const DAYS_PER_YEAR = 365.25;

/** Whether the duplicate check would read the two alike. */
export function sameIdentity(a: Identified, b: Identified): boolean {
  return JSON.stringify(identityOf(a)) === JSON.stringify(identityOf(b));
}

const peopleIn = (census: Census): number => (census.get(TRAITS.anyone) ?? 0) + UNSEEN_PEOPLE;
const holders = (trait: string, census: Census): number => census.get(trait) ?? 1;
const rarity = (trait: string, census: Census): number => Math.log2(peopleIn(census) / holders(trait, census));

/** An estimate of 30 means 30 and some months. */
function yearsOld({ bornOn, estimated }: Birth, today: CalendarDate): number {
  return daysBetween(bornOn, today) / DAYS_PER_YEAR + (estimated ? 0.5 : 0);
}

/** Where births go unrecorded, papers say 1 January. */
const isGuessed = ({ bornOn, estimated }: Birth): boolean => estimated || bornOn.endsWith('-01-01');

function isDateSlip(a: CalendarDate, b: CalendarDate): boolean {
  const [year, month, day] = a.split('-');
  return b === `${year}-${day}-${month}` || editsBetween(a.replace(/-/g, ''), b.replace(/-/g, ''), 1) === 1;
}

function weighBirths(a: Birth | null, b: Birth | null, today: CalendarDate): Finding {
  if (!a || !b) return NOTHING;
  const ages = [yearsOld(a, today), yearsOld(b, today)];
  const tolerance = AGE_TOLERANCE.years + AGE_TOLERANCE.share * Math.max(0, ...ages);
  const gap = (Math.max(...ages) - Math.min(...ages)) / tolerance;
  if (!isGuessed(a) && !isGuessed(b)) {
    if (a.bornOn === b.bornOn) return [WEIGHTS.sameBirthDate, 'same_birth_date'];
    if (isDateSlip(a.bornOn, b.bornOn)) return [WEIGHTS.birthDateSlip, 'near_birth_date'];
    return gap <= 1 ? [WEIGHTS.otherBirthDate, 'near_age'] : RULED_OUT;
  }
  if (gap > 2) return RULED_OUT;
  if (gap > 1) return [WEIGHTS.doubtfulAge];
  if (gap > 0.5) return [WEIGHTS.nearAge, 'near_age'];
  if (!a.estimated && !b.estimated && a.bornOn === b.bornOn) return [WEIGHTS.sameAge, 'same_birth_date'];
  return [WEIGHTS.sameAge, gap * tolerance < 1 ? 'same_age' : 'near_age'];
}

function weighPair({ words, slips }: WordPair, census: Census): number {
  const counts = words.map((word) => holders(TRAITS.name(word), census));
  // A misspelling of a common name says no more than the name; and the more people bear it, the less it is a slip.
  const asName = Math.log2(peopleIn(census) / Math.max(...counts));
  return Math.max(0, slips === 0 ? asName : asName + (WEIGHTS.nameSlips[slips] ?? 0) - Math.log2(Math.min(...counts)));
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

function weighNames(a: Identity, b: Identity, census: Census, today: CalendarDate): Finding {
  const { pairs, rest } = compareNames(wordsIn(a.nameKey), wordsIn(b.nameKey));
  const isChild = [a, b].some(({ birth }) => birth && yearsOld(birth, today) < YOUNGEST_TO_CHANGE_NAME);
  if (rest === 'other_person' || (rest === 'other_family_name' && isChild)) return RULED_OUT;
  const weight =
    weighPairs(pairs, census) +
    { none: 0, extra_words: WEIGHTS.extraNameWords, other_family_name: WEIGHTS.otherFamilyName }[rest];
  const same = rest === 'none' && pairs.every(({ words }) => words[0].spelling === words[1].spelling);
  return [weight, same ? 'same_name' : 'like_name'];
}

function weighVillages({ villageCode: a }: Identity, { villageCode: b }: Identity, census: Census): Finding {
  if (!a || !b) return NOTHING;
  if (a !== b) return [WEIGHTS.otherVillage];
  return [Math.min(WEIGHTS.sameVillage, rarity(TRAITS.village(a), census)), 'same_village'];
}

function weighPhones({ phoneKey: a }: Identity, { phoneKey: b }: Identity, census: Census): Finding {
  if (!a || !b) return NOTHING;
  if (a !== b) return [WEIGHTS.otherPhone];
  return [Math.min(WEIGHTS.samePhone, rarity(TRAITS.phone(a), census)), 'same_phone'];
}

function weighIds(a: Identity, b: Identity, census: Census): Finding {
  const otherDocuments = a.idDocTypeCode && b.idDocTypeCode && a.idDocTypeCode !== b.idDocTypeCode;
  if (!a.idKey || !b.idKey || otherDocuments) return NOTHING;
  if (a.idKey === b.idKey) return [Math.min(WEIGHTS.sameId, rarity(TRAITS.id(a.idKey), census)), 'same_id'];
  return [editsBetween(a.idKey, b.idKey, 1) === 1 ? WEIGHTS.idSlip : WEIGHTS.otherId];
}

function weighSexes({ sexCode: a }: Identity, { sexCode: b }: Identity): Finding {
  if (!a || !b) return NOTHING;
  return a === b ? [WEIGHTS.sameSex] : RULED_OUT;
}

/** False only where `weighMatch` would give null. It is far quicker, since it compares no names. */
export function isPlausible(a: Identity, b: Identity, today: CalendarDate): boolean {
  if (a.idKey !== null && a.idKey === b.idKey) return true;
  return weighSexes(a, b) !== RULED_OUT && weighBirths(a.birth, b.birth, today) !== RULED_OUT;
}

/** The evidence that two registrations are one person, or null if it is too little to warn of. */
export function weighMatch(
  entered: Registration,
  other: Registration,
  census: Census,
  today: CalendarDate,
): Evidence | null {
  const findings: Finding[] = [
    weighNames(entered, other, census, today),
    weighSexes(entered, other),
    weighBirths(entered.birth, other.birth, today),
    weighVillages(entered, other, census),
    weighPhones(entered, other, census),
    weighIds(entered, other, census),
    [entered.siteId === other.siteId ? 0 : WEIGHTS.otherSite],
  ];
  const weight = findings.reduce((sum, [bits]) => sum + bits, 0);
  const reasons = findings.flatMap(([, reason]) => reason ?? []);
  const needed = Math.log2(peopleIn(census)) + MARGIN;
  const exactKey = exactKeyOf(entered);
  const alwaysWarns =
    (exactKey !== null && exactKey === exactKeyOf(other)) ||
    (reasons.includes('same_id') && holders(TRAITS.id(entered.idKey ?? ''), census) <= MOST_HOLDERS_OF_AN_ID);
  if (weight < needed && !alwaysWarns) return null;
  return { weight: Math.max(weight, needed), reasons };
}
