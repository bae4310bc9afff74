import { shortlist, type MatchReason } from '@/lib/domain/matching/duplicates';
import { identityOf } from '@/lib/domain/matching/identity';
import { personOf, type Links } from '@/lib/domain/people/links';
import type { Patient } from '@/lib/domain/people/patient';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import type { Repository } from '@/lib/storage/repository';

export interface DuplicateMatch {
  /** The person's best-matching record. */
  localId: string;
  reasons: MatchReason[];
}

export interface WhatStaffSaid {
  /** The form was opened by "Same household", so the patient's relatives are on the device. */
  sameHousehold?: boolean;
  /** Records of people who are not this patient. */
  notSame?: string[];
}

type Entered = Pick<Patient, 'localId' | 'personId' | 'siteId' | 'details' | 'birth'>;

/** The links as they would be if the patient were saved now: staff may just have linked or unlinked the form. */
function withLinkOf({ localId, personId }: Entered, stored: Links): Links {
  const links = new Map(stored);
  if (personId === null) links.delete(localId);
  else links.set(localId, personId);
  return links;
}

/** The other people on the device who may be this patient, strongest first. The identity may be incomplete. */
export async function findDuplicates(
  repository: Repository,
  patient: Entered,
  today: CalendarDate,
  { sameHousehold = false, notSame = [] }: WhatStaffSaid = {},
): Promise<DuplicateMatch[]> {
  const entered = { ...identityOf(patient), siteId: patient.siteId };
  const others = (await repository.matching.candidates(entered)).filter(({ localId }) => localId !== patient.localId);
  const listed = shortlist(entered, others, today, sameHousehold);
  if (listed.traits.length === 0) return [];

  const strongestFirst = listed
    .matches(await repository.matching.census(listed.traits))
    .map(({ candidate, reasons }) => ({ localId: candidate.localId, reasons }));
  if (strongestFirst.length === 0) return [];

  const settled = [patient.personId ?? patient.localId, ...notSame];
  const stored = await repository.links.around([...settled, ...strongestFirst.map(({ localId }) => localId)]);
  const links = withLinkOf(patient, stored);
  const passed = new Set(settled.map((localId) => personOf(localId, links)));
  const matches: DuplicateMatch[] = [];
  for (const { localId, reasons } of strongestFirst) {
    const person = personOf(localId, links);
    if (!passed.has(person)) matches.push({ localId, reasons });
    passed.add(person);
  }
  return matches;
}
