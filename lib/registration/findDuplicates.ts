import type { CalendarDate } from '@/lib/domain/calendar';
import { candidateQueryFor, MATCH_REASONS, matchKeysOf, matchReason, type MatchReason } from '@/lib/domain/duplicates';
import type { Likeness } from '@/lib/domain/likeness';
import type { Patient } from '@/lib/domain/patient';
import type { Viewer } from '@/lib/domain/session';
import type { Repository } from '@/lib/storage/repository';

export interface DuplicateMatch {
  localId: string;
  reason: MatchReason;
  reasons: Likeness[];
}

/** A match as the viewer may see it: of a colleague's record, only that there is one. */
export type ShownMatch = { patient: Patient; reason: MatchReason; reasons: Likeness[] } | { patient: null };

const MATCHES_SHOWN = 3;

/** Everyone's records at the patient's site that may be the same person, strongest first. */
export async function findDuplicates(
  { matching }: Repository,
  { localId, siteId, details, birth }: Pick<Patient, 'localId' | 'personId' | 'siteId' | 'details' | 'birth'>,
  today: CalendarDate,
): Promise<DuplicateMatch[]> {
  if (!birth) return [];
  const entered = matchKeysOf(details, birth);
  const query = candidateQueryFor(entered, birth);
  const matches = new Map<string, DuplicateMatch>();
  for (const other of await matching.candidates(siteId, query)) {
    const reason = other.localId === localId ? null : matchReason(entered, query, other, today);
    if (reason)
      matches.set(other.localId, {
        localId: other.localId,
        reason,
        reasons: reason === 'same_id' ? ['same_id'] : ['like_name', 'near_age'],
      });
  }
  return [...matches.values()].sort((a, b) => MATCH_REASONS.indexOf(a.reason) - MATCH_REASONS.indexOf(b.reason));
}

export async function showMatches(
  { patients }: Repository,
  viewer: Viewer,
  matches: DuplicateMatch[],
): Promise<ShownMatch[]> {
  const shown: ShownMatch[] = [];
  for (const { localId, reason, reasons } of matches.slice(0, MATCHES_SHOWN)) {
    const patient = await patients.get(viewer, localId);
    if (patient) shown.push({ patient, reason, reasons });
    else if (shown.every((match) => match.patient)) shown.push({ patient: null });
  }
  return shown;
}
