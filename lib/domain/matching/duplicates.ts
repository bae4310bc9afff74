// Decides which registrations may be one person. It reads nothing itself, so any store can supply the candidates.
import { MARGIN, MOST_HOLDERS_OF_AN_ID } from '@/data/matchWeights';

import type { CalendarDate } from '../time/calendar';
import {
  compareFields,
  nameOf,
  subjectOf,
  withNames,
  type Comparison,
  type Registration,
  type Subject,
} from './comparison';
import { holders, peopleIn, weigh, type Census, type Evidence } from './evidence';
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

/** Whether the duplicate check would read the two alike. */
export function sameIdentity(a: Identified, b: Identified): boolean {
  return JSON.stringify(identityOf(a)) === JSON.stringify(identityOf(b));
}

function meetExactRule({ subjects: [a, b] }: Comparison): boolean {
  const key = exactKeyOf(a);
  return key !== null && key === exactKeyOf(b);
}

/** The census counts one person's unlinked records as so many people, which would make a stand-in of her ID number. */
function withIdHoldersAsPeople(census: Census, { idKey }: Subject, others: Subject[]): Census {
  const trait = TRAITS.id(idKey ?? '');
  if (holders(trait, census) <= MOST_HOLDERS_OF_AN_ID) return census;
  const people: Subject[] = [];
  for (const record of others.filter((other) => other.idKey === idKey)) {
    if (people.every((person) => areTwoPeople(withNames(compareFields(person, record)), false))) people.push(record);
    if (people.length > MOST_HOLDERS_OF_AN_ID) return census;
  }
  return people.length === 0 ? census : new Map(census).set(trait, people.length);
}

/** Picks out the candidates that are worth weighing. `sameHousehold` says that the patient's relatives are among them. */
export function shortlist<Candidate extends Registration>(
  registration: Registration,
  candidates: Candidate[],
  today: CalendarDate,
  sameHousehold = false,
): Shortlist<Candidate> {
  const entered = subjectOf(registration, today);
  const name = nameOf(entered);
  const listed = candidates.flatMap((candidate) => {
    const other = subjectOf(candidate, today);
    const fields = compareFields(entered, other);
    if (fields.ids !== 'same' && doFieldsDivide(fields, sameHousehold)) return [];
    const comparison = withNames(fields, name);
    const exact = meetExactRule(comparison);
    const divided = areTwoPeople(comparison, sameHousehold);
    return divided && !exact && comparison.ids !== 'same' ? [] : { candidate, other, comparison, exact, divided };
  });
  const others = listed.map(({ other }) => other);

  return {
    traits: listed.length === 0 ? [] : [...new Set([entered, ...others].flatMap(traitsOf))],
    matches(counted) {
      const census = withIdHoldersAsPeople(counted, entered, others);
      const needed = Math.log2(peopleIn(census)) + MARGIN;
      const isOwnId = holders(TRAITS.id(entered.idKey ?? ''), census) <= MOST_HOLDERS_OF_AN_ID;
      return listed
        .flatMap(({ candidate, comparison, exact, divided }) => {
          const { weight, reasons } = weigh(comparison, census);
          if (!divided && weight >= needed) return { candidate, weight, reasons };
          return exact || (comparison.ids === 'same' && isOwnId) ? { candidate, weight: needed, reasons } : [];
        })
        .sort((a, b) => b.weight - a.weight);
    },
  };
}
