// How two registrations differ, before anything is weighed.
import { AGE_WHEN_NAMED } from '@/data/matchWeights';

import { editsBetween } from '../text/spelling';
import type { CalendarDate } from '../time/calendar';
import { compareBirths, olderBy, withAge, type AgedBirth, type BirthAgreement } from './birthAgreement';
import type { Identity } from './identity';
import { compareNames, type NameAgreement } from './nameAgreement';
import { readName, type Name } from './placeholders';

export type Registration = Identity & { siteId: string };

/** A registration as read on one day. */
export interface Subject extends Registration {
  birth: AgedBirth | null;
  /** Kept by `nameOf`, since reading a name is slow and one is compared with many. */
  name?: Name;
  /** Likewise kept by `mostWeight`. A subject is only ever weighed under one census. */
  nameBits?: number;
}

/** A field is null where either lacks it. */
export interface FieldComparison {
  subjects: [Subject, Subject];
  births: BirthAgreement | null;
  sexes: 'same' | 'other' | null;
  villages: 'same' | 'other' | null;
  phones: 'same' | 'other' | null;
  ids: 'same' | 'slip' | 'other' | null;
}

export interface Comparison extends FieldComparison {
  names: NameAgreement & { asRead: [Name, Name] };
}

export function subjectOf(registration: Registration, today: CalendarDate): Subject {
  return { ...registration, birth: registration.birth && withAge(registration.birth, today) };
}

const mayBeUnnamed = ({ birth }: Subject): boolean => !birth || birth.years < AGE_WHEN_NAMED;

/** Moves a subject to another day. What is known of its name is kept, unless age changes how that reads. */
export function moveByDays(subject: Subject, days: number): void {
  if (!subject.birth) return;
  const wasYoung = mayBeUnnamed(subject);
  subject.birth = olderBy(subject.birth, days);
  if (mayBeUnnamed(subject) !== wasYoung) subject.name = subject.nameBits = undefined;
}

export function nameOf(subject: Subject): Name {
  return (subject.name ??= readName(subject.nameKey, mayBeUnnamed(subject)));
}

function compareCodes(a: string | null, b: string | null): 'same' | 'other' | null {
  if (!a || !b) return null;
  return a === b ? 'same' : 'other';
}

function compareIds(a: Identity, b: Identity): FieldComparison['ids'] {
  if (!a.idKey || !b.idKey || compareCodes(a.idDocTypeCode, b.idDocTypeCode) === 'other') return null;
  if (a.idKey === b.idKey) return 'same';
  return editsBetween(a.idKey, b.idKey, 1) === 1 ? 'slip' : 'other';
}

/** All but the names, which take far longer. */
export function compareFields(a: Subject, b: Subject): FieldComparison {
  return {
    subjects: [a, b],
    births: a.birth && b.birth && compareBirths(a.birth, b.birth),
    sexes: compareCodes(a.sexCode, b.sexCode),
    villages: compareCodes(a.villageCode, b.villageCode),
    phones: compareCodes(a.phoneKey, b.phoneKey),
    ids: compareIds(a, b),
  };
}

export function withNames(fields: FieldComparison): Comparison {
  const first = nameOf(fields.subjects[0]);
  const second = nameOf(fields.subjects[1]);
  return { ...fields, names: { ...compareNames(first, second), asRead: [first, second] } };
}
