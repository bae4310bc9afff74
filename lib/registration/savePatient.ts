import { birthFrom } from '@/lib/domain/age';
import { localDate } from '@/lib/domain/calendar';
import { sameIdentity } from '@/lib/domain/duplicates';
import { CODED_FIELDS, LIST_OF_FIELD } from '@/lib/domain/fields';
import type { FormText } from '@/lib/domain/formText';
import { nextVersionTime, type Patient } from '@/lib/domain/patient';
import { readForm, type FormProblems, type FormReading } from '@/lib/domain/readForm';
import type { Viewer } from '@/lib/domain/session';
import { timestamp, type Timestamp } from '@/lib/domain/time';
import { asPending, DRAFT_STATE, isEditable } from '@/lib/domain/uploadState';
import { bmiOf, hasAnyVital } from '@/lib/domain/vitals';
import type { Dependencies } from '@/lib/platform/dependencies';
import type { Repository } from '@/lib/storage/repository';
import { storedMasterState } from '@/lib/sync/masterSync';

import { findDuplicates, showMatches, type ShownMatch } from './findDuplicates';
import { rememberHabits } from './habits';

/** Which record a form is about. */
export interface FormTarget {
  viewer: Viewer;
  localId: string;
  siteId: string;
  /** The `updatedAt` of the record that the form started from; null for a new patient. */
  editedVersion: Timestamp | null;
}

export type SaveIntent = 'draft' | 'submit' | 'submit_despite_duplicate';

export type SaveResult =
  | { kind: 'saved'; patient: Patient }
  | { kind: 'invalid'; problems: FormProblems }
  | { kind: 'possible_duplicate'; matches: ShownMatch[] }
  /** The record was sent, changed or deleted after the form opened. */
  | { kind: 'refused' };

/** Whether `existing` is still the record that the form started from, and may be changed. */
export function isStillOpenToEdit(existing: Patient | null, editedVersion: Timestamp | null): boolean {
  if (!existing) return editedVersion === null;
  return existing.updatedAt === editedVersion && isEditable(existing.upload.status);
}

async function retiredCodes({ master }: Repository, text: FormText): Promise<FormProblems> {
  const problems: FormProblems = {};
  for (const { name: field } of CODED_FIELDS) {
    if (text[field] && !(await master.item(LIST_OF_FIELD[field], text[field]))?.active) {
      problems[field] = { code: 'retired' };
    }
  }
  return problems;
}

function nextVersion(
  { now: clock, newId }: Dependencies,
  { viewer, localId, siteId }: FormTarget,
  existing: Patient | null,
  { details, measured }: FormReading,
): Omit<Patient, 'draftText' | 'upload' | 'masterVersion'> {
  const now = clock();
  const sameEstimate =
    existing?.details.estimatedAgeYears === details.estimatedAgeYears &&
    existing.details.estimatedAgeMonths === details.estimatedAgeMonths;
  const ageEnteredOn = existing && sameEstimate ? existing.ageEnteredOn : localDate(now);
  // Correcting a reading doesn't change when it was taken.
  const takenAt = existing && hasAnyVital(existing.vitals) ? existing.vitals.takenAt : timestamp(now);
  return {
    localId,
    siteId,
    personId: existing?.personId ?? null,
    details,
    vitals: { id: existing?.vitals.id ?? newId(), ...measured, bmi: bmiOf(measured), takenAt },
    birth: birthFrom(details, ageEnteredOn),
    ageEnteredOn,
    createdBy: existing?.createdBy ?? viewer.userId,
    createdAt: existing?.createdAt ?? timestamp(now),
    updatedAt: timestamp(existing ? nextVersionTime(existing.updatedAt, now) : now),
  };
}

/** An edit that leaves the identity alone has had its warning already. */
function needsDuplicateCheck(existing: Patient | null, next: Pick<Patient, 'details' | 'birth'>): boolean {
  if (!existing || existing.upload.status === 'draft') return true;
  return !sameIdentity(existing, next);
}

/** Checks and saves in one transaction, which also clears the form's recovery copy. */
export function savePatient(
  dependencies: Dependencies,
  target: FormTarget,
  text: FormText,
  intent: SaveIntent,
): Promise<SaveResult> {
  const { store, now, newId } = dependencies;
  const { viewer, localId, editedVersion } = target;

  return store.write(async (repository): Promise<SaveResult> => {
    const existing = await repository.patients.get(viewer, localId);
    const fromStatus = existing?.upload.status ?? null;
    const wasSubmitted = fromStatus !== null && fromStatus !== 'draft';
    if (!isStillOpenToEdit(existing, editedVersion) || (intent === 'draft' && wasSubmitted)) return { kind: 'refused' };

    const today = localDate(now());
    const reading = readForm(text, today);
    const next = nextVersion(dependencies, target, existing, reading);
    if (intent !== 'draft') {
      const problems = { ...reading.problems, ...(await retiredCodes(repository, text)) };
      if (Object.keys(problems).length > 0) return { kind: 'invalid', problems };
    }
    if (intent === 'submit' && needsDuplicateCheck(existing, next)) {
      const matches = await findDuplicates(repository, next, today);
      if (matches.length > 0)
        return { kind: 'possible_duplicate', matches: await showMatches(repository, viewer, matches) };
    }

    const patient: Patient = {
      ...next,
      masterVersion: (await storedMasterState(repository)).version,
      draftText: intent === 'draft' ? text : null,
      upload: intent === 'draft' ? DRAFT_STATE : asPending(existing?.upload ?? DRAFT_STATE),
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
        at: timestamp(now()),
        userId: viewer.userId,
        message,
      },
    ]);
    if (intent !== 'draft' && !wasSubmitted) await rememberHabits(repository, viewer.userId, patient.details);
    await repository.unsaved.remove(localId, viewer.userId);
    return { kind: 'saved', patient };
  });
}
