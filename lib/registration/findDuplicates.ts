import type { Viewer } from '@/lib/domain/accounts/session';
import { isPlausible, weighMatch, type MatchReason } from '@/lib/domain/matching/duplicates';
import { identityOf, traitsOf } from '@/lib/domain/matching/identity';
import { personOf, type Links } from '@/lib/domain/people/links';
import type { Patient } from '@/lib/domain/people/patient';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import type { Repository } from '@/lib/storage/repository';

export interface DuplicateMatch {
  /** The person's best-matching record. */
  localId: string;
  reasons: MatchReason[];
}

/** A match as the viewer may see it: of a colleague's record, only that there is one. */
export type ShownMatch = { patient: Patient; reasons: MatchReason[] } | { patient: null };

export const MATCHES_SHOWN = 3;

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
  { notSame = [] }: WhatStaffSaid = {},
): Promise<DuplicateMatch[]> {
  const entered = { ...identityOf(patient), siteId: patient.siteId };
  const others = (await repository.matching.candidates(entered)).filter(
    (other) => other.localId !== patient.localId && isPlausible(entered, other, today),
  );
  if (others.length === 0) return [];

  const census = await repository.matching.census([...new Set([entered, ...others].flatMap(traitsOf))]);
  const strongestFirst = others
    .flatMap((other) => {
      const evidence = weighMatch(entered, other, census, today);
      return evidence ? { localId: other.localId, ...evidence } : [];
    })
    .sort((a, b) => b.weight - a.weight);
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

/** If the record to open is a colleague's, the viewer may still have a visit of their own by that person. */
async function visibleVisit(
  { patients, matching }: Repository,
  viewer: Viewer,
  localId: string,
): Promise<Patient | null> {
  const patient = await patients.get(viewer, localId);
  if (patient) return patient;
  for (const visit of await matching.visitsOf([localId])) {
    const own = await patients.get(viewer, visit.localId);
    if (own) return own;
  }
  return null;
}

export async function showMatches(
  repository: Repository,
  viewer: Viewer,
  matches: DuplicateMatch[],
): Promise<ShownMatch[]> {
  const shown: ShownMatch[] = [];
  for (const { localId, reasons } of matches.slice(0, MATCHES_SHOWN)) {
    const patient = await visibleVisit(repository, viewer, localId);
    if (patient) shown.push({ patient, reasons });
    else if (shown.every((match) => match.patient)) shown.push({ patient: null });
  }
  return shown;
}
