import type { Viewer } from '@/lib/domain/accounts/session';
import { isPlausible, weighMatch, type MatchReason } from '@/lib/domain/matching/duplicates';
import { identityOf, traitsOf } from '@/lib/domain/matching/identity';
import type { Patient } from '@/lib/domain/people/patient';
import { personIdOf } from '@/lib/domain/people/returnVisit';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import type { Repository } from '@/lib/storage/repository';

export interface DuplicateMatch {
  /** The person's record to open: a draft if there is one, or else the newest visit. */
  localId: string;
  reasons: MatchReason[];
}

/** A match as the viewer may see it: of a colleague's record, only that there is one. */
export type ShownMatch = { patient: Patient; reasons: MatchReason[] } | { patient: null };

export const MATCHES_SHOWN = 3;

/** The other people on the phone who may be this patient, strongest first. The identity may be incomplete. */
export async function findDuplicates(
  { matching }: Repository,
  patient: Pick<Patient, 'localId' | 'personId' | 'siteId' | 'details' | 'birth'>,
  today: CalendarDate,
): Promise<DuplicateMatch[]> {
  const entered = { ...identityOf(patient), siteId: patient.siteId };
  const others = (await matching.candidates(entered)).filter(
    (other) =>
      other.localId !== patient.localId && other.person !== personIdOf(patient) && isPlausible(entered, other, today),
  );
  if (others.length === 0) return [];

  const census = await matching.census([...new Set([entered, ...others].flatMap(traitsOf))]);
  const strongestFirst = others
    .flatMap((other) => {
      const evidence = weighMatch(entered, other, census, today);
      return evidence ? { ...other, ...evidence } : [];
    })
    .sort((a, b) => b.weight - a.weight);
  const people = strongestFirst.filter(
    (match) => match === strongestFirst.find(({ person }) => person === match.person),
  );
  if (people.length === 0) return [];

  const visits = await matching.visitsOf(people.map(({ localId }) => localId));
  return people.map(({ localId, person, reasons }) => ({
    localId: visits.find((visit) => visit.person === person && visit.localId !== patient.localId)?.localId ?? localId,
    reasons,
  }));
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
