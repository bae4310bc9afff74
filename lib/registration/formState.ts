import type { Viewer } from '@/lib/domain/accounts/session';
import { VITAL_NAMES, type VitalName } from '@/lib/domain/form/fields';
import { hasTypedVital, isTyped, type FormText } from '@/lib/domain/form/formText';
import { parseNumber } from '@/lib/domain/form/numbers';
import type { Problem } from '@/lib/domain/form/problems';
import {
  placesWith,
  readForm,
  type FormProblems,
  type FormReading,
  type ProblemPlace,
} from '@/lib/domain/form/readForm';
import { originsAfterTyping, type Linkable } from '@/lib/domain/people/returnVisit';
import { localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import { timestamp, type Clock, type Timestamp } from '@/lib/domain/time/moments';
import { flagsOf, type Flags } from '@/lib/domain/vitals/flags';
import { createSignal, type Source } from '@/utils/signal';

/** Which record a form is about. */
export interface FormTarget {
  viewer: Viewer;
  localId: string;
  /** The `updatedAt` of the record that the form started from; null for a new patient. */
  editedVersion: Timestamp | null;
}

/** All that a form holds. */
export interface Entry extends Linkable {
  siteId: string;
  /** When the first vital sign was typed. Null while there is none. */
  takenAt: Timestamp | null;
}

/** What the form shows. A new one replaces it at each change. */
export interface FormView extends Entry, FormReading {
  flags: Flags;
  /** The problems that staff have been told of. `problems` has them all. */
  shown: FormProblems;
}

/** The one owner of an open form's text and errors. */
export interface FormState {
  view(): FormView;
  changed: Source;
  /** Replaces the text of the fields given. */
  type(text: Partial<FormText>): void;
  set(change: Partial<Omit<Entry, 'takenAt'>>): void;
  /** From now on these places show their problem, and lose it as soon as it is put right. */
  reveal(places: readonly ProblemPlace[]): void;
  /** Shows problems that the text alone doesn't tell, each until its value changes. */
  mark(problems: FormProblems): void;
}

export function measuredOn({ takenAt }: Entry, now: number): CalendarDate {
  return localDate(takenAt ?? now);
}

function valueAt({ text, siteId }: Entry, place: ProblemPlace): string {
  return place === 'siteId' ? siteId : place === 'vitals' ? '' : text[place];
}

/** With `keepsTime`, as when a submitted reading is corrected, retyping the vitals doesn't change when they were taken. */
export function createFormState(opening: Entry, now: Clock, keepsTime: boolean): FormState {
  const changed = createSignal();
  const revealed = new Set<ProblemPlace>();
  const marks = new Map<ProblemPlace, { value: string; problem: Problem | undefined }>();

  function viewOf({ text, siteId, personId, origins, takenAt }: Entry): FormView {
    const entry = { text, siteId, personId, origins, takenAt };
    const reading = readForm(text, localDate(now()));
    const shown: FormProblems = {};
    for (const place of revealed) {
      const mark = marks.get(place);
      const problem = reading.problems[place] ?? (mark?.value === valueAt(entry, place) ? mark.problem : undefined);
      if (problem) shown[place] = problem;
    }
    return { ...entry, ...reading, shown, flags: flagsOf(reading.details, reading.measured, measuredOn(entry, now())) };
  }

  let view = viewOf(opening);

  const { measured: openedWith, problems: openedWrong } = view;

  function takenAtFor(text: FormText): Timestamp | null {
    if (!keepsTime && !hasTypedVital(text)) return null;
    // A draft's new reading belongs to the day on which it is typed. Putting a mistyped one right is no new reading.
    const isNew = (name: VitalName): boolean =>
      isTyped(text[name]) && !openedWrong[name] && parseNumber(text[name]).value !== openedWith[name];
    if (opening.takenAt !== null && (keepsTime || !VITAL_NAMES.some(isNew))) return opening.takenAt;
    const isEarlierDays = view.takenAt === opening.takenAt && measuredOn(view, now()) !== localDate(now());
    return view.takenAt === null || isEarlierDays ? timestamp(now()) : view.takenAt;
  }

  function update(change: Partial<Entry>): void {
    view = viewOf({ ...view, ...change });
    changed.emit();
  }

  function reveal(places: readonly ProblemPlace[]): void {
    places.forEach((place) => revealed.add(place));
    update({});
  }

  return {
    changed,
    reveal,
    view: () => view,
    set: update,
    type(typed) {
      const text = { ...view.text, ...typed };
      update({ text, takenAt: takenAtFor(text), origins: originsAfterTyping(view, typed) });
    },
    mark(problems) {
      const places = placesWith(problems);
      for (const place of places) marks.set(place, { value: valueAt(view, place), problem: problems[place] });
      reveal(places);
    },
  };
}
