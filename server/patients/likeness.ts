// What two linked visits have in common, and whether they look like two people.
import { DETAIL_FIELDS, type DetailName } from '@/lib/domain/form/fields';
import { compareFields, subjectOf, withNames, type Subject } from '@/lib/domain/matching/comparison';
import { identityOf } from '@/lib/domain/matching/identity';
import { birthFrom } from '@/lib/domain/people/age';
import { localDate } from '@/lib/domain/time/calendar';

import type { PatientRow } from '../database/tables/patients';
import { countedDay } from './visitDay';

/**
 * True for another name, or for two lesser differences. The duplicate check would not do here: a visit borrows the
 * birth date, phone and ID number of the one that it is linked to, so their agreeing says nothing.
 */
export function lookLikeTwoPeople(a: PatientRow, b: PatientRow): boolean {
  const [dayOfA, dayOfB] = [countedDay(a, localDate), countedDay(b, localDate)];
  // The earlier day, on which a "Baby" was still one.
  const day = dayOfA < dayOfB ? dayOfA : dayOfB;
  const subject = (row: PatientRow): Subject => {
    const identity = identityOf({ details: row, birth: birthFrom(row, countedDay(row, localDate)) });
    return subjectOf({ ...identity, siteId: row.siteId }, day);
  };
  const { names, births, sexes, ids, subjects } = withNames(compareFields(subject(a), subject(b)));
  const differences = [
    subjects[0].nameKey !== subjects[1].nameKey,
    births?.dates === 'other' || births?.ages === 'distant',
    sexes === 'other',
    ids === 'other',
  ];
  return ['other_given_name', 'other_family_name'].includes(names.rest) || differences.filter(Boolean).length > 1;
}

/** The details of `visit` that one of `others` has too, and so may have lent or borrowed. */
export function sharedDetails(visit: PatientRow, others: PatientRow[]): DetailName[] {
  return DETAIL_FIELDS.filter(({ step }) => step === 'identity')
    .map(({ name }) => name)
    .filter((name) => visit[name] !== null && others.some((other) => other[name] === visit[name]));
}
