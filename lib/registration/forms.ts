import type { ListType } from '@/data/fields';
import type { Dependencies } from '@/lib/dependencies';
import type { Viewer } from '@/lib/domain/accounts/session';
import { BLANK_FORM, hasTypedVital, inputsOf, parseStoredForm, type FormText } from '@/lib/domain/form/formText';
import type { FormProblems, ProblemPlace } from '@/lib/domain/form/readForm';
import type { Patient } from '@/lib/domain/people/patient';
import { canContinueIn, identityTextOf, personIdOf, textOf, withKnownIdentity } from '@/lib/domain/people/returnVisit';
import { rejectedFields } from '@/lib/domain/queue/rejection';
import { isEditable } from '@/lib/domain/queue/uploadState';
import { localDate } from '@/lib/domain/time/calendar';
import type { Timestamp } from '@/lib/domain/time/moments';
import type { MasterItem } from '@/lib/domain/wire/master';
import type { Repository } from '@/lib/storage/repository';
import type { UnsavedFormRow } from '@/lib/storage/repository/unsavedForms';
import type { Holds } from '@/lib/sync/holds';

import { createEditor, type Editor, type EditorStart } from './editor';
import { recentCodes } from './recents';
import { isStillOpenToEdit } from './savePatient';

/** Typing that a kill or a crash cut short. */
export type UnsavedForm = { localId: string; typedAt: Timestamp } & (
  | { state: 'resumable'; text: FormText }
  /** The record has moved on, so the text can be read but not saved. */
  | { state: 'not_sent'; text: FormText }
  | { state: 'unreadable' }
);

export type FormRequest =
  /** `filled` is what staff asked to have filled in: a household, a returning person or a searched name. */
  | { kind: 'new'; siteId: string; filled?: Partial<FormText>; personId?: string }
  | { kind: 'edit' | 'resume'; localId: string };

export interface Forms {
  /** Null if the record can no longer be edited. */
  open(viewer: Viewer, request: FormRequest): Promise<Editor | null>;
  /**
   * Acts on "Same person". Resolves to the editor to go on in: the match's own, with the typed text moved into it, or
   * else `editor` as a new visit.
   */
  samePerson(editor: Editor, match: Patient): Promise<Editor>;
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
  const { localId, siteId, personId, updatedAt, details, vitals, upload } = record;
  const text = textOf(record);
  const saved = { details, measured: vitals };
  const isDraft = upload.status === 'draft';
  const identity = !isDraft || (await values.get(`notDuplicate:${localId}`)) ? saved : undefined;
  return {
    target: { viewer, localId, editedVersion: updatedAt },
    subject: isDraft ? 'draft' : 'submitted',
    untouched: { text, siteId, personId, takenAt: hasTypedVital(text) ? vitals.takenAt : null },
    answered: { identity, size: isDraft ? undefined : saved },
    refused: refusedIn(record),
  };
}

function startNew(
  viewer: Viewer,
  localId: string,
  { siteId, filled, personId }: Omit<Extract<FormRequest, { kind: 'new' }>, 'kind'>,
): EditorStart {
  return {
    target: { viewer, localId, editedVersion: null },
    subject: 'new',
    untouched: { text: { ...BLANK_FORM, ...filled }, siteId, personId: personId ?? null, takenAt: null },
    answered: {},
    refused: {},
  };
}

export function createForms(dependencies: Dependencies, holds: Holds): Forms {
  const { store, now, newId } = dependencies;

  async function startOf(repository: Repository, viewer: Viewer, request: FormRequest): Promise<EditorStart | null> {
    if (request.kind === 'new') return startNew(viewer, newId(), request);
    const record = await repository.patients.get(viewer, request.localId);
    const row = (await repository.unsaved.ofUser(viewer.userId)).find(({ localId }) => localId === request.localId);
    if (request.kind === 'edit') {
      // Editing afresh would write over recovered text that the user has not yet resumed or discarded.
      return record && !row && isEditable(record.upload.status) ? startFrom(repository, viewer, record) : null;
    }
    const form = row && assess(row, record);
    if (!row || form?.state !== 'resumable') return null;
    const { localId, siteId, personId, typedAt } = row;
    const start = record ? await startFrom(repository, viewer, record) : startNew(viewer, localId, { siteId });
    const takenAt = hasTypedVital(form.text) ? (row.takenAt ?? start.untouched.takenAt ?? typedAt) : null;
    return { ...start, resumed: { text: form.text, siteId, personId, takenAt } };
  }

  // The check and the hold are one job, so no batch can claim the record between them.
  const open: Forms['open'] = (viewer, request) =>
    store.read(async (repository) => {
      const start = await startOf(repository, viewer, request);
      if (!start) return null;
      const editor = createEditor(dependencies, start, holds.hold(start.target.localId));
      if (request.kind === 'new' && request.personId) editor.confirm('identity');
      return editor;
    });

  return {
    open,

    async samePerson(editor, match) {
      const today = localDate(now());
      const typed = editor.view().text;
      const mayContinue = editor.subject === 'new' && canContinueIn(match, typed, today);
      const ofMatch = mayContinue ? await open(editor.target.viewer, { kind: 'edit', localId: match.localId }) : null;
      const next = ofMatch ?? editor;
      next.type(withKnownIdentity(typed, ofMatch?.opening ?? { ...BLANK_FORM, ...identityTextOf(match, today) }));
      next.confirm('identity');
      if (!ofMatch) {
        editor.set({ personId: personIdOf(match) });
        return editor;
      }
      await ofMatch.flush();
      // The text is in the other form by now, so a copy left behind loses nothing.
      await editor.discard().catch(dependencies.report);
      return ofMatch;
    },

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
