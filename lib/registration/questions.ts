// What a form asks before it saves. No question blocks, and none is asked twice about the same values.
import type { PatientDetails } from '@/lib/domain/form/fields';
import { FIELDS_OF_STEP, isTyped } from '@/lib/domain/form/formText';
import type { FormReading } from '@/lib/domain/form/readForm';
import { withUnlistedVillage } from '@/lib/domain/form/unlistedVillage';
import { sameIdentity } from '@/lib/domain/matching/duplicates';
import { birthFrom } from '@/lib/domain/people/age';
import type { Patient } from '@/lib/domain/people/patient';
import { localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import { unlikelySize, type UnlikelySize } from '@/lib/domain/vitals/unlikelySize';
import type { Repository } from '@/lib/storage/repository';

import { findDuplicates, type DuplicateMatch } from './findDuplicates';
import { measuredOn, type Entry, type FormTarget } from './formState';
import { showMatches, type ShownMatch } from './shownMatches';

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

function mayBeLeft({ editedVersion }: FormTarget, { text }: Entry): boolean {
  // A village that isn't listed is asked for with the identity, though the notes keep it.
  const visit = { ...text, notes: withUnlistedVillage(text.notes, '') };
  const beyondIdentity = [...FIELDS_OF_STEP.vitals, ...FIELDS_OF_STEP.administrative];
  return editedVersion === null && !beyondIdentity.some((field) => isTyped(visit[field]));
}

function lookAlikes(
  repository: Repository,
  { localId }: FormTarget,
  { siteId, details, origins }: Entry & Values,
  notSame: string[],
  today: CalendarDate,
): Promise<DuplicateMatch[]> {
  const entered = { localId, personId: null, siteId, details, birth: birthFrom(details, today) };
  return findDuplicates(repository, entered, today, { sameHousehold: origins.sameHousehold, notSame });
}

/** None once the form is linked, or staff have answered for this identity. */
export async function matchesFor(
  repository: Repository,
  target: FormTarget,
  form: Entry & Values,
  answered: Answered,
  now: number,
): Promise<ShownMatch[]> {
  const today = localDate(now);
  if (form.personId !== null || isIdentityAnswered(form, answered, today)) return [];
  const found = await lookAlikes(repository, target, form, form.origins.notSame, today);
  return showMatches(repository, { ...target, mayBeLeft: mayBeLeft(target, form) }, found, today);
}

/** For staff who take back a "no": those whom the form was linked to, the latest first, and then all the matches. */
export async function matchesWhateverWasSaid(
  repository: Repository,
  target: FormTarget,
  form: Entry & Values,
  now: number,
): Promise<ShownMatch[]> {
  const today = localDate(now);
  const found = await lookAlikes(repository, target, form, [], today);
  const unlinked = form.origins.notSame.map(
    (localId) => found.find((match) => match.localId === localId) ?? { localId, reasons: [] },
  );
  const all = [...unlinked.reverse(), ...found];
  return showMatches(repository, { ...target, mayBeLeft: mayBeLeft(target, form) }, all, today);
}

export function sizeToAskAbout(form: Entry & Values, { size }: Answered, now: number): UnlikelySize | null {
  const doubtOf = ({ details, measured }: Values): UnlikelySize | null =>
    unlikelySize(details, measured, measuredOn(form, now));
  const doubt = doubtOf(form);
  return size && JSON.stringify(doubtOf(size)) === JSON.stringify(doubt) ? null : doubt;
}
