import type { Dependencies } from '@/lib/dependencies';
import { FORM_FIELDS, isTyped, sameText, type FormField, type FormText } from '@/lib/domain/form/formText';
import { PROBLEM_PLACES, type FormProblems } from '@/lib/domain/form/readForm';
import { storedOrigins } from '@/lib/domain/people/origins';
import { lentBy, linked, unlinked, withoutErased } from '@/lib/domain/people/returnVisit';
import { localDate } from '@/lib/domain/time/calendar';
import { timestamp } from '@/lib/domain/time/moments';
import { createSerialQueue } from '@/utils/serialQueue';

import { createFormState, type Entry, type FormState, type FormTarget } from './formState';
import { matchesFor, matchesWhateverWasSaid, type Answered } from './questions';
import { createRecoveryCopy, type RecoveryCopy } from './recoveryCopy';
import { savePatient, type SaveIntent, type SaveResult } from './savePatient';
import type { ShownMatch } from './shownMatches';

export interface EditorStart {
  target: FormTarget;
  subject: 'new' | 'draft' | 'submitted';
  /** What the form would hold had nothing been typed. */
  untouched: Entry;
  /** What it opens with, which after a Resume is the recovered form. */
  resumed?: Entry;
  /** What an earlier save has asked about already. */
  answered: Answered;
  /** What the office refused in the record. */
  refused: FormProblems;
}

/** One open form. It keeps a recovery copy of what is typed, and holds the record back from upload. */
export interface Editor extends FormState, Pick<EditorStart, 'target' | 'subject'> {
  /** The text that the form opened with. */
  opening: FormText;
  recovery: Pick<RecoveryCopy, 'failing' | 'failingChanged'>;
  hasChanges(): boolean;
  /** Writes the recovery copy without waiting for the delay. */
  flush(): Promise<void>;
  /** Records that may be this person's. None if the form is linked, or staff have answered for this identity. */
  findMatches(): Promise<ShownMatch[]>;
  /** The matches of which staff have said no too, so that they can take that back. */
  findMatchesAgain(): Promise<ShownMatch[]>;
  /** "Same person". It fills in blanks from the match, and changes no other record. */
  link(match: Pick<ShownMatch, 'localId' | 'patient'>): void;
  /** "Not the same". It leaves what staff typed, and the duplicate check applies again. */
  unlink(): void;
  /** Takes staff's word for the identity or the sizes as they now stand, so that they aren't asked again. */
  confirm(question: keyof Answered): void;
  /** Saves the latest text. After one success, further calls only repeat the result. */
  save(intent: SaveIntent): Promise<SaveResult>;
  discard(): Promise<void>;
  /** Lets go of the record. Text that was neither saved nor discarded stays recoverable. */
  close(): Promise<void>;
}

function sameEntry(a: Entry, b: Entry): boolean {
  const sameLink = a.personId === b.personId && storedOrigins(a.origins) === storedOrigins(b.origins);
  return sameLink && sameText(a.text, b.text) && a.siteId === b.siteId;
}

export function createEditor(dependencies: Dependencies, start: EditorStart, release: () => void): Editor {
  const { store, now, report } = dependencies;
  let { untouched } = start;
  const { target, subject, resumed: opening = untouched } = start;
  const { viewer, localId, editedVersion } = target;
  const form = createFormState(opening, now, subject === 'submitted');
  const answered = { ...start.answered };
  // Saving and the recovery copy take turns, so a late copy can't bring back a saved form.
  const enqueue = createSerialQueue();
  const recovery = createRecoveryCopy(() => enqueue(writeCopy), report);
  let copied = opening;
  let ending: SaveResult | undefined;
  const erasedIds = new Set<string>();
  const stopWatching = store.changes.subscribe((change) => change.topic === 'erasedByOffice' && forget(change.localId));

  const hasChanges = (): boolean => !sameEntry(form.view(), untouched);

  function forget(erasedId: string): void {
    erasedIds.add(erasedId);
    if (subject === 'submitted') return;
    untouched = { ...untouched, ...withoutErased(untouched, erasedId) };
    form.set(withoutErased(form.view(), erasedId));
  }

  function end(result: SaveResult): SaveResult {
    ending ??= result;
    recovery.stop();
    stopWatching();
    release();
    return ending;
  }

  async function writeCopy(): Promise<void> {
    const copy = form.view();
    if (ending || sameEntry(copy, copied)) return;
    const { text, siteId, personId, origins, takenAt } = copy;
    const row = {
      userId: viewer.userId,
      localId,
      siteId,
      personId,
      origins: storedOrigins(origins),
      takenAt,
      editedVersion,
      json: JSON.stringify(text),
    };
    const worthKeeping = hasChanges();
    await store.write(({ unsaved }) =>
      worthKeeping
        ? unsaved.put({ ...row, holdsUpload: subject === 'submitted', typedAt: timestamp(now()) })
        : unsaved.remove(localId, viewer.userId),
    );
    copied = copy;
  }

  async function discard(): Promise<SaveResult> {
    await store.write(({ unsaved }) => unsaved.remove(localId, viewer.userId));
    return end({ kind: 'nothing_typed' });
  }

  /** What "Same household" filled in is no patient yet. */
  function isAboutNobody(): boolean {
    const { text } = form.view();
    const isNew = (field: FormField): boolean => isTyped(text[field]) && text[field] !== untouched.text[field];
    return subject === 'new' && !isTyped(text.givenName) && !FORM_FIELDS.some(isNew);
  }

  form.mark(start.refused);
  form.changed.subscribe(() => !ending && recovery.schedule());

  return {
    ...form,
    target,
    subject,
    opening: opening.text,
    recovery,
    hasChanges,
    flush: recovery.flush,

    findMatches: () => store.read((repository) => matchesFor(repository, target, form.view(), answered, now())),

    findMatchesAgain: () => store.read((repository) => matchesWhateverWasSaid(repository, target, form.view(), now())),

    link({ localId: matchId, patient }) {
      const today = localDate(now());
      const earlier = patient && !erasedIds.has(matchId) ? lentBy(patient, today) : null;
      form.set(linked(form.view(), matchId, earlier, today));
    },

    unlink() {
      delete answered.identity;
      form.set(unlinked(form.view()));
    },

    confirm(question) {
      answered[question] = form.view();
      if (question === 'identity') form.set({ origins: { ...form.view().origins, saidNo: true } });
    },

    save: (intent) =>
      enqueue(async () => {
        if (ending) return ending;
        if (intent === 'draft' && isAboutNobody()) return discard();
        const result = await savePatient(dependencies, target, form.view, intent, answered);
        if (result.kind === 'invalid') {
          form.mark(retiredAmong(result.problems));
          form.reveal(PROBLEM_PLACES);
        }
        return result.kind === 'saved' ? end(result) : result;
      }),

    discard: async () => void (await enqueue(discard)),

    async close() {
      await recovery.flush();
      end({ kind: 'refused' });
    },
  };
}

function retiredAmong(problems: FormProblems): FormProblems {
  return Object.fromEntries(Object.entries(problems).filter(([, { code }]) => code === 'retired'));
}
