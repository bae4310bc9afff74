import type { ListType } from '@/data/fields';
import type { Dependencies } from '@/lib/dependencies';
import type { Viewer } from '@/lib/domain/accounts/session';
import { BLANK_FORM, hasTypedVital, inputsOf, parseStoredForm, type FormText } from '@/lib/domain/form/formText';
import type { FormProblems, ProblemPlace } from '@/lib/domain/form/readForm';
import { ALL_TYPED, parseOrigins } from '@/lib/domain/people/origins';
import type { Patient } from '@/lib/domain/people/patient';
import { lentBy, linked, textOf } from '@/lib/domain/people/returnVisit';
import { rejectedFields } from '@/lib/domain/queue/rejection';
import { isEditable } from '@/lib/domain/queue/uploadState';
import { localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import type { Timestamp } from '@/lib/domain/time/moments';
import type { MasterItem } from '@/lib/domain/wire/master';
import type { Repository } from '@/lib/storage/repository';
import type { UnsavedFormRow } from '@/lib/storage/repository/unsavedForms';
import type { Holds } from '@/lib/sync/holds';

import { createEditor, type Editor, type EditorStart } from './editor';
import type { Entry } from './formState';
import { linkedPerson, type FormOf, type LinkedPerson } from './people';
import { recentCodes } from './recents';
import { isStillOpenToEdit } from './savePatient';

/** Typing that a kill or a crash cut short. */
export type UnsavedForm = { localId: string; typedAt: Timestamp } & (
  | { state: 'resumable'; text: FormText }
  /** The record has moved on, so the text can be read but not saved. */
  | { state: 'not_sent'; text: FormText }
  | { state: 'unreadable' }
);

export interface NewPatient {
  /** What staff asked to have filled in: a searched name, or what a household shares. */
  filled?: Partial<FormText>;
  sameHousehold?: boolean;
}

export type FormRequest =
  | ({ kind: 'new'; siteId: string } & NewPatient)
  | { kind: 'return_visit'; siteId: string; of: string }
  | { kind: 'edit' | 'resume'; localId: string };

export interface Forms {
  /** Null if the record can no longer be edited. */
  open(viewer: Viewer, request: FormRequest): Promise<Editor | null>;
  linkedPerson(form: FormOf, personId: string): Promise<LinkedPerson>;
  /** The active entries of a list that the user chose lately, as their chips stand. */
  recentItems(userId: string, list: ListType): Promise<MasterItem[]>;
  /** Newest first. */
  unsaved(viewer: Viewer): Promise<UnsavedForm[]>;
  discardUnsaved(viewer: Viewer, localId: string): Promise<void>;
}

function assess(row: UnsavedFormRow, record: Patient | null): UnsavedForm {
  const { localId, typedAt } = row;
  const text = parseStoredForm(row.json);
  if (!text) return { localId, typedAt, state: 'unreadable' };
  const lostItsHold = record !== null && record.upload.status !== 'draft' && !row.holdsUpload;
  const resumable = isStillOpenToEdit(record, row.editedVersion) && !lostItsHold;
  return { localId, typedAt, text, state: resumable ? 'resumable' : 'not_sent' };
}

function refusedIn({ upload }: Patient): FormProblems {
  const places = rejectedFields(upload.status === 'failed' ? upload.lastError : null).flatMap(
    (name): readonly ProblemPlace[] => (name === 'siteId' ? [name] : inputsOf(name).slice(-1)),
  );
  return Object.fromEntries(places.map((place) => [place, { code: 'refused_by_office' }]));
}

async function startFrom({ values }: Repository, viewer: Viewer, record: Patient): Promise<EditorStart> {
  const { localId, siteId, personId, origins, updatedAt, details, vitals, upload } = record;
  const text = textOf(record);
  const saved = { details, measured: vitals };
  const isDraft = upload.status === 'draft';
  // A linked record's identity was never checked against other people.
  const isChecked = personId === null && (!isDraft || (await values.get(`notDuplicate:${localId}`)));
  return {
    target: { viewer, localId, editedVersion: updatedAt },
    subject: isDraft ? 'draft' : 'submitted',
    untouched: { text, siteId, personId, origins, takenAt: hasTypedVital(text) ? vitals.takenAt : null },
    answered: { identity: isChecked ? saved : undefined, size: isDraft ? undefined : saved },
    refused: refusedIn(record),
  };
}

function blankEntry(siteId: string, { filled, sameHousehold = false }: NewPatient = {}): Entry {
  const origins = { ...ALL_TYPED, sameHousehold };
  return { text: { ...BLANK_FORM, ...filled }, siteId, personId: null, origins, takenAt: null };
}

function startNew(viewer: Viewer, localId: string, untouched: Entry): EditorStart {
  return { target: { viewer, localId, editedVersion: null }, subject: 'new', untouched, answered: {}, refused: {} };
}

function returnVisit(earlier: Patient, siteId: string, today: CalendarDate): Entry {
  const blank = blankEntry(siteId);
  return { ...blank, ...linked(blank, earlier.localId, lentBy(earlier, today), today) };
}

export function createForms(dependencies: Dependencies, holds: Holds): Forms {
  const { store, now, newId } = dependencies;

  async function startOf(repository: Repository, viewer: Viewer, request: FormRequest): Promise<EditorStart | null> {
    if (request.kind === 'new') return startNew(viewer, newId(), blankEntry(request.siteId, request));
    if (request.kind === 'return_visit') {
      const earlier = await repository.patients.get(viewer, request.of);
      return earlier && startNew(viewer, newId(), returnVisit(earlier, request.siteId, localDate(now())));
    }
    const record = await repository.patients.get(viewer, request.localId);
    const row = (await repository.unsaved.ofUser(viewer.userId)).find(({ localId }) => localId === request.localId);
    if (request.kind === 'edit') {
      // Editing afresh would write over recovered text that the user has not yet resumed or discarded.
      return record && !row && isEditable(record.upload.status) ? startFrom(repository, viewer, record) : null;
    }
    const form = row && assess(row, record);
    if (!row || form?.state !== 'resumable') return null;
    const { localId, siteId, personId, typedAt } = row;
    const start = record ? await startFrom(repository, viewer, record) : startNew(viewer, localId, blankEntry(siteId));
    const takenAt = hasTypedVital(form.text) ? (row.takenAt ?? start.untouched.takenAt ?? typedAt) : null;
    return { ...start, resumed: { text: form.text, siteId, personId, origins: parseOrigins(row.origins), takenAt } };
  }

  return {
    // The check and the hold are one job, so no batch can claim the record between them.
    open: (viewer, request) =>
      store.read(async (repository) => {
        const start = await startOf(repository, viewer, request);
        return start && createEditor(dependencies, start, holds.hold(start.target.localId));
      }),

    linkedPerson: (form, personId) => store.read((repository) => linkedPerson(repository, form, personId)),

    recentItems: (userId, list) =>
      store.read(async (repository) => {
        const items: MasterItem[] = [];
        for (const code of await recentCodes(repository, userId, list)) {
          const item = await repository.master.item(list, code);
          if (item?.active) items.push(item);
        }
        return items;
      }),

    unsaved: (viewer) =>
      store.read(async ({ unsaved, patients }) => {
        const forms: UnsavedForm[] = [];
        for (const row of await unsaved.ofUser(viewer.userId)) {
          if (!holds.isOpen(row.localId)) forms.push(assess(row, await patients.get(viewer, row.localId)));
        }
        return forms;
      }),

    async discardUnsaved(viewer, localId) {
      await store.write(({ unsaved }) => unsaved.remove(localId, viewer.userId));
      holds.released.emit();
    },
  };
}
