import { localDate } from '@/lib/domain/calendar';
import { BLANK_FORM, formTextOf, parseStoredForm, type FormText } from '@/lib/domain/formText';
import type { Patient } from '@/lib/domain/patient';
import type { Viewer } from '@/lib/domain/session';
import type { Timestamp } from '@/lib/domain/time';
import { isEditable } from '@/lib/domain/uploadState';
import { hasAnyVital } from '@/lib/domain/vitals';
import type { Dependencies } from '@/lib/platform/dependencies';
import type { Repository } from '@/lib/storage/repository';
import type { UnsavedFormRow } from '@/lib/storage/repository/unsavedForms';
import type { Holds } from '@/lib/sync/holds';

import { createEditor, type Editor, type EditorStart } from './editor';
import { carriedOver, type CarriedOver } from './habits';
import { isStillOpenToEdit } from './savePatient';

/** Typing that a kill or a crash cut short. */
export type UnsavedForm = { localId: string; typedAt: Timestamp } & (
  | { state: 'resumable'; text: FormText }
  /** The record has moved on, so the text can be read but not saved. */
  | { state: 'not_sent'; text: FormText }
  | { state: 'unreadable' }
);

export type FormRequest = { kind: 'new'; siteId: string } | { kind: 'edit' | 'resume'; localId: string };

export interface Forms {
  /** Null if the record can no longer be edited. */
  open(viewer: Viewer, request: FormRequest): Promise<Editor | null>;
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

function startFrom(viewer: Viewer, record: Patient, carried: CarriedOver): EditorStart {
  const { localId, siteId, updatedAt, draftText, details, vitals } = record;
  const untouched = draftText ?? formTextOf(details, vitals);
  return {
    target: { viewer, localId, siteId, editedVersion: updatedAt },
    subject: draftText ? 'draft' : 'submitted',
    untouched,
    opening: untouched,
    // A draft keeps its own values, which may have been carried over when it was begun.
    carriedOver: draftText ? carried : {},
    measuredOn: hasAnyVital(vitals) ? localDate(vitals.takenAt) : null,
  };
}

function startBlank(
  viewer: Viewer,
  { localId, siteId }: Pick<Patient, 'localId' | 'siteId'>,
  carried: CarriedOver,
): EditorStart {
  const target = { viewer, localId, siteId, editedVersion: null };
  const untouched = { ...BLANK_FORM, ...carried };
  return { target, subject: 'new', untouched, opening: untouched, carriedOver: carried, measuredOn: null };
}

export function createForms(dependencies: Dependencies, holds: Holds): Forms {
  const { store, newId } = dependencies;

  async function startOf(repository: Repository, viewer: Viewer, request: FormRequest): Promise<EditorStart | null> {
    const carried = await carriedOver(repository, viewer.userId);
    if (request.kind === 'new') return startBlank(viewer, { localId: newId(), siteId: request.siteId }, carried);
    const record = await repository.patients.get(viewer, request.localId);
    const row = (await repository.unsaved.ofUser(viewer.userId)).find(({ localId }) => localId === request.localId);
    if (request.kind === 'edit') {
      // Editing afresh would write over recovered text that the user has not yet resumed or discarded.
      return record && !row && isEditable(record.upload.status) ? startFrom(viewer, record, carried) : null;
    }
    const form = row && assess(row, record);
    if (!row || form?.state !== 'resumable') return null;
    return { ...(record ? startFrom(viewer, record, carried) : startBlank(viewer, row, carried)), opening: form.text };
  }

  return {
    async open(viewer, request) {
      // The check and the hold are one job, so no batch can claim the record between them.
      return store.read(async (repository) => {
        const start = await startOf(repository, viewer, request);
        return start && createEditor(dependencies, start, holds.hold(start.target.localId));
      });
    },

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
