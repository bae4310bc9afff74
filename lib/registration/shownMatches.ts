import type { MatchReason } from '@/lib/domain/matching/duplicates';
import type { Patient } from '@/lib/domain/people/patient';
import { localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import type { Repository } from '@/lib/storage/repository';
import type { Sighting } from '@/lib/storage/repository/links';

import type { DuplicateMatch } from './findDuplicates';
import { knownPerson, type FormOf } from './people';

/** A match as the viewer may see it. */
export interface ShownMatch {
  /** The record that "Same person" links to. */
  localId: string;
  /** Null for a colleague's record, which shows no value and lends none. */
  patient: Patient | null;
  seen: Sighting;
  reasons: MatchReason[];
  /** Where "Open that record" leads. Null if the form is better linked than left. */
  opens: 'form' | 'detail' | null;
}

export const MATCHES_SHOWN = 3;

const isDraft = ({ upload }: Patient): boolean => upload.status === 'draft';

/** A submitted record opens where its readings can be read, and not typed over by mistake. */
async function whereToOpen(
  { unsaved }: Repository,
  { viewer }: FormOf,
  record: Patient,
  today: CalendarDate,
): Promise<ShownMatch['opens']> {
  if (!isDraft(record)) {
    return [record.createdAt, record.vitals.takenAt].some((at) => localDate(at) === today) ? 'detail' : null;
  }
  // Detail offers recovered typing back.
  return (await unsaved.ofUser(viewer.userId)).some(({ localId }) => localId === record.localId) ? 'detail' : 'form';
}

/** Shows each person by their draft if they have one, or else by their newest visit. */
export async function showMatches(
  repository: Repository,
  form: FormOf & { mayBeLeft: boolean },
  matches: DuplicateMatch[],
  today: CalendarDate,
): Promise<ShownMatch[]> {
  const shown: ShownMatch[] = [];
  for (const { localId, reasons } of matches) {
    if (shown.length === MATCHES_SHOWN) break;
    const { localIds, visits, lastSeen } = await knownPerson(repository, form, localId);
    const patient = visits.findLast(isDraft) ?? visits.at(-1) ?? null;
    const seen = patient ? { createdAt: patient.createdAt, siteId: patient.siteId } : lastSeen;
    // The office never sees a draft that is left unfinished, so a link through one could cut the person in two there.
    const submitted = patient && !isDraft(patient) ? patient.localId : await repository.links.lastSubmitted(localIds);
    const linksTo = submitted ?? patient?.localId ?? localId;
    if (!seen || shown.some((other) => other.localId === linksTo)) continue;
    const opens = patient && form.mayBeLeft ? await whereToOpen(repository, form, patient, today) : null;
    shown.push({ localId: linksTo, patient, seen, reasons, opens });
  }
  return shown;
}
