// Decides which registrations may be one person. It reads nothing itself, so any store can supply the candidates.
import { MARGIN, MOST_HOLDERS_OF_AN_ID } from '@/data/matchWeights';

import type { CalendarDate } from '../time/calendar';
import {
  compareFields,
  subjectOf,
  withNames,
  type Comparison,
  type FieldComparison,
  type Registration,
  type Subject,
} from './comparison';
import { holders, mostWeight, peopleIn, weigh, type Census, type Evidence } from './evidence';
import { exactKeyOf, identityOf, TRAITS, traitsOf, type Identified } from './identity';
import { areTwoPeople, doFieldsDivide } from './relatives';

export type { Registration } from './comparison';
export type { Census, MatchReason } from './evidence';

export interface Shortlist<Candidate> {
  /** The traits whose holders must be counted for `matches`. Empty if there is nobody to weigh. */
  traits: string[];
  /** The candidates to warn of, strongest first. Equals keep their order. */
  matches(census: Census): (Evidence & { candidate: Candidate })[];
}

interface Pair {
  comparison: Comparison;
  /** They have the same names, sex and date of birth. */
  exact: boolean;
  /** A rule takes them for two people. */
  divided: boolean;
}

/** Whether the duplicate check would read the two alike. */
export function sameIdentity(a: Identified, b: Identified): boolean {
  return JSON.stringify(identityOf(a)) === JSON.stringify(identityOf(b));
}

function meetExactRule({ subjects: [a, b] }: FieldComparison): boolean {
  const key = a.birth?.bornOn === b.birth?.bornOn ? exactKeyOf(a) : null;
  return key !== null && key === exactKeyOf(b);
}

/**
 * How many people these records of one ID number are, or null if they are too many for it to be anyone's own. A census
 * counts one person's unlinked records as so many people, which would make a stand-in of her ID number.
 */
export function countIdHolders(records: Subject[]): number | null {
  const people: Subject[] = [];
  for (const record of records) {
    if (people.every((person) => areTwoPeople(withNames(compareFields(person, record)), false))) people.push(record);
    if (people.length > MOST_HOLDERS_OF_AN_ID) return null;
  }
  return people.length;
}

function hasOwnId({ idKey }: Registration, census: Census): boolean {
  return holders(TRAITS.id(idKey ?? ''), census) <= MOST_HOLDERS_OF_AN_ID;
}

function withIdHoldersAsPeople(census: Census, entered: Subject, others: Subject[]): Census {
  if (hasOwnId(entered, census)) return census;
  const people = countIdHolders(others.filter(({ idKey }) => idKey === entered.idKey));
  return people ? { get: (trait) => (trait === TRAITS.id(entered.idKey ?? '') ? people : census.get(trait)) } : census;
}

const weightNeeded = (census: Census): number => Math.log2(peopleIn(census)) + MARGIN;

/** Null if the two aren't worth weighing. A census, where there is one already, saves comparing most names. */
export function pairOf(a: Subject, b: Subject, sameHousehold: boolean, census?: Census): Pair | null {
  const fields = compareFields(a, b);
  if (fields.ids !== 'same') {
    if (doFieldsDivide(fields, sameHousehold)) return null;
    if (census && mostWeight(fields, census) < weightNeeded(census) && !meetExactRule(fields)) return null;
  }
  const comparison = withNames(fields);
  const exact = meetExactRule(comparison);
  const divided = areTwoPeople(comparison, sameHousehold);
  return divided && !exact && comparison.ids !== 'same' ? null : { comparison, exact, divided };
}

/** Null if the evidence is too weak to warn of. */
export function matchOf({ comparison, exact, divided }: Pair, census: Census): Evidence | null {
  const needed = weightNeeded(census);
  const { weight, reasons } = weigh(comparison, census);
  if (!divided && weight >= needed) return { weight, reasons };
  const alwaysWarns = exact || (comparison.ids === 'same' && hasOwnId(comparison.subjects[0], census));
  return alwaysWarns ? { weight: needed, reasons } : null;
}

/** Picks out the candidates that are worth weighing. `sameHousehold` says that the patient's relatives are among them. */
export function shortlist<Candidate extends Registration>(
  registration: Registration,
  candidates: Candidate[],
  today: CalendarDate,
  sameHousehold = false,
): Shortlist<Candidate> {
  const entered = subjectOf(registration, today);
  const listed = candidates.flatMap((candidate) => {
    const other = subjectOf(candidate, today);
    const pair = pairOf(entered, other, sameHousehold);
    return pair ? { candidate, other, pair } : [];
  });
  const others = listed.map(({ other }) => other);

  return {
    traits: listed.length === 0 ? [] : [...new Set([entered, ...others].flatMap(traitsOf))],
    matches(counted) {
      const census = withIdHoldersAsPeople(counted, entered, others);
      return listed
        .flatMap(({ candidate, pair }) => {
          const match = matchOf(pair, census);
          return match ? { candidate, ...match } : [];
        })
        .sort((a, b) => b.weight - a.weight);
    },
  };
}
