// What a form asks before it saves. No question blocks, and none is asked twice about the same values.
import type { Viewer } from '@/lib/domain/accounts/session';
import type { PatientDetails } from '@/lib/domain/form/fields';
import type { FormReading } from '@/lib/domain/form/readForm';
import { sameIdentity } from '@/lib/domain/matching/duplicates';
import { birthFrom } from '@/lib/domain/people/age';
import type { Patient } from '@/lib/domain/people/patient';
import { localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import { unlikelySize, type UnlikelySize } from '@/lib/domain/vitals/unlikelySize';
import type { Repository } from '@/lib/storage/repository';

import { findDuplicates, showMatches, type ShownMatch } from './findDuplicates';
import { measuredOn, type Entry } from './formState';

type Values = Pick<FormReading, 'details' | 'measured'>;

/** The values of which staff have said that they are right. */
export interface Answered {
  identity?: Values;
  size?: Values;
}

export function isIdentityAnswered({ details }: Values, { identity }: Answered, today: CalendarDate): boolean {
  const identified = (of: PatientDetails): Pick<Patient, 'details' | 'birth'> => ({
    details: of,
    birth: birthFrom(of, today),
  });
  return identity !== undefined && sameIdentity(identified(identity.details), identified(details));
}

export async function matchesFor(
  repository: Repository,
  { viewer, localId }: { viewer: Viewer; localId: string },
  form: Entry & Values,
  answered: Answered,
  now: number,
): Promise<ShownMatch[]> {
  const today = localDate(now);
  if (isIdentityAnswered(form, answered, today)) return [];
  const { siteId, personId, details } = form;
  const entered = { localId, personId, siteId, details, birth: birthFrom(details, today) };
  return showMatches(repository, viewer, await findDuplicates(repository, entered, today));
}

export function sizeToAskAbout(form: Entry & Values, { size }: Answered, now: number): UnlikelySize | null {
  const doubtOf = ({ details, measured }: Values): UnlikelySize | null =>
    unlikelySize(details, measured, measuredOn(form, now));
  const doubt = doubtOf(form);
  return size && JSON.stringify(doubtOf(size)) === JSON.stringify(doubt) ? null : doubt;
}
