// What a form asks before it saves. No question blocks, and none is asked twice about the same values.
import { birthFrom } from '@/lib/domain/age';
import { localDate, type CalendarDate } from '@/lib/domain/calendar';
import { sameIdentity } from '@/lib/domain/duplicates';
import type { PatientDetails } from '@/lib/domain/fields';
import type { Patient } from '@/lib/domain/patient';
import type { FormReading } from '@/lib/domain/readForm';
import type { Viewer } from '@/lib/domain/session';
import { unlikelySize, type UnlikelySize } from '@/lib/domain/unlikelySize';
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
