import type { Dependencies } from '@/lib/dependencies';
import { CODED_FIELDS } from '@/lib/domain/form/fields';
import { readForm, type FormProblems, type FormReading } from '@/lib/domain/form/readForm';
import { birthAfter, isSameEstimate } from '@/lib/domain/people/age';
import { nextVersionTime, type Patient } from '@/lib/domain/people/patient';
import { asSubmitted, DRAFT_STATE, isEditable } from '@/lib/domain/queue/uploadState';
import { localDate } from '@/lib/domain/time/calendar';
import { timestamp, type Timestamp } from '@/lib/domain/time/moments';
import { bmiOf } from '@/lib/domain/vitals/bmi';
import type { UnlikelySize } from '@/lib/domain/vitals/unlikelySize';
import type { Repository } from '@/lib/storage/repository';
import { storedMasterState } from '@/lib/sync/masterPages';

import type { Entry, FormTarget } from './formState';
import { linkedPerson } from './people';
import { isIdentityAnswered, matchesFor, sizeToAskAbout, type Answered } from './questions';
import { rememberChoices } from './recents';
import type { ShownMatch } from './shownMatches';

export type SaveIntent = 'draft' | 'submit' | 'submit_confirmed';

export type SaveResult =
  | { kind: 'saved'; patient: Patient }
  | { kind: 'nothing_typed' }
  | { kind: 'invalid'; problems: FormProblems }
  | { kind: 'possible_duplicate'; matches: ShownMatch[] }
  | { kind: 'unlikely_size'; size: UnlikelySize }
  /** The record was sent, changed or deleted after the form opened. */
  | { kind: 'refused' };

type Form = Entry & FormReading;

/** Whether `existing` is still the record that the form started from, and may be changed. */
export function isStillOpenToEdit(existing: Patient | null, editedVersion: Timestamp | null): boolean {
  if (!existing) return editedVersion === null;
  return existing.updatedAt === editedVersion && isEditable(existing.upload.status);
}

async function problemsOf({ master }: Repository, { text, problems }: Form): Promise<FormProblems> {
  const all = { ...problems };
  for (const { name, list } of CODED_FIELDS) {
    if (text[name] && !(await master.item(list, text[name]))?.active) all[name] = { code: 'retired' };
  }
  return all;
}

/** An estimate grows from the day on which it was first entered, in this record or in the visit that it follows. */
async function birthOf(
  repository: Repository,
  target: FormTarget,
  existing: Patient | null,
  { details, personId }: Form,
  now: number,
): Promise<Pick<Patient, 'birth' | 'ageEnteredOn'>> {
  const unchanged = existing && isSameEstimate(existing.details, details) ? existing : null;
  const ageEnteredOn = unchanged?.ageEnteredOn ?? localDate(now);
  const linkedTo = personId === null ? null : (await linkedPerson(repository, target, personId)).visit;
  const earlier = unchanged?.personId === personId ? unchanged : linkedTo;
  return { ageEnteredOn, birth: birthAfter(earlier?.birth ?? null, details, ageEnteredOn) };
}

function nextVersion(
  { viewer, localId }: FormTarget,
  existing: Patient | null,
  { details, measured, siteId, personId, origins, takenAt }: Form,
  now: number,
  newId: () => string,
): Omit<Patient, 'birth' | 'ageEnteredOn' | 'draftText' | 'upload' | 'masterVersion'> {
  return {
    localId,
    siteId,
    personId,
    origins,
    details,
    vitals: {
      id: existing?.vitals.id ?? newId(),
      ...measured,
      bmi: bmiOf(measured),
      takenAt: takenAt ?? timestamp(now),
    },
    createdBy: existing?.createdBy ?? viewer.userId,
    createdAt: existing?.createdAt ?? timestamp(now),
    updatedAt: timestamp(existing ? nextVersionTime(existing.updatedAt, now) : now),
  };
}

/** Checks and saves in one transaction, which also clears the form's recovery copy. */
export function savePatient(
  { store, now: clock, newId }: Dependencies,
  target: FormTarget,
  latestEntry: () => Entry,
  intent: SaveIntent,
  answered: Answered,
): Promise<SaveResult> {
  const { viewer, localId, editedVersion } = target;
  const asDraft = intent === 'draft';

  return store.write(async (repository): Promise<SaveResult> => {
    const now = clock();
    // An erasure that was stored just before this job has changed the form.
    const entry = latestEntry();
    const existing = await repository.patients.get(viewer, localId);
    const fromStatus = existing?.upload.status ?? null;
    const wasSubmitted = fromStatus !== null && fromStatus !== 'draft';
    if (!isStillOpenToEdit(existing, editedVersion) || (asDraft && wasSubmitted)) return { kind: 'refused' };

    const form = { ...entry, ...readForm(entry.text, localDate(now)) };
    const problems = asDraft ? {} : await problemsOf(repository, form);
    if (Object.keys(problems).length > 0) return { kind: 'invalid', problems };
    if (intent === 'submit') {
      const matches = await matchesFor(repository, target, form, answered, now);
      if (matches.length > 0) return { kind: 'possible_duplicate', matches };
      const size = sizeToAskAbout(form, answered, now);
      if (size) return { kind: 'unlikely_size', size };
    }

    const upload = existing?.upload ?? DRAFT_STATE;
    const patient: Patient = {
      ...nextVersion(target, existing, form, now, newId),
      ...(await birthOf(repository, target, existing, form, now)),
      masterVersion: (await storedMasterState(repository)).version,
      draftText: asDraft ? entry.text : null,
      upload: asDraft ? upload : asSubmitted(upload, now),
    };
    await repository.patients.save(patient);
    const toStatus = patient.upload.status;
    const message = wasSubmitted || fromStatus === toStatus ? 'edited' : null;
    await repository.patients.addEvents([
      {
        id: newId(),
        patientLocalId: localId,
        fromStatus,
        toStatus,
        at: timestamp(now),
        userId: viewer.userId,
        message,
      },
    ]);
    if (!wasSubmitted) await rememberChoices(repository, viewer.userId, patient.details);
    if (asDraft || fromStatus === 'draft') {
      const notDuplicate = asDraft && isIdentityAnswered(form, answered, localDate(now));
      await repository.values.set(`notDuplicate:${localId}`, notDuplicate || null);
    }
    await repository.unsaved.remove(localId, viewer.userId, { saved: true });
    return { kind: 'saved', patient };
  });
}
