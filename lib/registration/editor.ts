import type { CalendarDate } from '@/lib/domain/calendar';
import { sameText, type FormText } from '@/lib/domain/formText';
import { timestamp } from '@/lib/domain/time';
import type { Dependencies } from '@/lib/platform/dependencies';
import { createSerialQueue } from '@/utils/serialQueue';
import { createSignal, type Signal } from '@/utils/signal';

import type { CarriedOver } from './habits';
import { savePatient, type FormTarget, type SaveIntent, type SaveResult } from './savePatient';

/** Counted from the first keystroke, not the last, so steady typing can't put the copy off. */
const RECOVERY_DELAY = 200;

export interface EditorStart {
  target: FormTarget;
  subject: 'new' | 'draft' | 'submitted';
  /** What the form would hold had nothing been typed. */
  untouched: FormText;
  /** What it opens with, which after a Resume is the recovered text. */
  opening: FormText;
  carriedOver: CarriedOver;
  /** The day of measurement, if the record has vitals already. */
  measuredOn: CalendarDate | null;
}

/** One open form. It keeps a recovery copy of what is typed, and holds the record back from upload. */
export interface Editor extends EditorStart {
  type(text: FormText): void;
  hasChanges(): boolean;
  /** Writes the recovery copy without waiting for the delay. */
  flush(): Promise<void>;
  /** Whether the last recovery copy could not be written; `recoveryChanged` fires when that changes. */
  recoveryFailing(): boolean;
  recoveryChanged: Signal;
  /** Saves the latest text. After one success, further calls only repeat the result. */
  save(intent: SaveIntent): Promise<SaveResult>;
  discard(): Promise<void>;
  /** Lets go of the record. Text that was neither saved nor discarded stays recoverable. */
  close(): Promise<void>;
}

export function createEditor(dependencies: Dependencies, start: EditorStart, release: () => void): Editor {
  const { store, now, report } = dependencies;
  const { viewer, localId, siteId, editedVersion } = start.target;
  // Saving and the recovery copy take turns, so a late copy can't bring back a saved form.
  const enqueue = createSerialQueue();
  const recoveryChanged = createSignal();
  let text = start.opening;
  let copied = start.opening;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failing = false;
  let ending: SaveResult | undefined;

  const hasChanges = (): boolean => !sameText(text, start.untouched);

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function end(result: SaveResult): void {
    ending ??= result;
    cancelTimer();
    release();
  }

  async function writeCopy(): Promise<void> {
    if (ending || sameText(text, copied)) return;
    const copy = text;
    const row = {
      userId: viewer.userId,
      localId,
      siteId,
      personId: null,
      takenAt: null,
      editedVersion,
      holdsUpload: start.subject === 'submitted',
    };
    const worthKeeping = hasChanges();
    await store.write(({ unsaved }) =>
      worthKeeping
        ? unsaved.put({ ...row, json: JSON.stringify(copy), typedAt: timestamp(now()) })
        : unsaved.remove(localId, viewer.userId),
    );
    copied = copy;
  }

  async function flush(): Promise<void> {
    cancelTimer();
    const failed = await enqueue(writeCopy).then(
      () => false,
      (error: unknown) => {
        if (!failing) report(error);
        return true;
      },
    );
    if (failed === failing) return;
    failing = failed;
    recoveryChanged.emit();
  }

  return {
    ...start,
    hasChanges,
    flush,
    recoveryChanged,
    recoveryFailing: () => failing,

    type(typed) {
      text = { ...typed };
      if (!ending) timer ??= setTimeout(flush, RECOVERY_DELAY);
    },

    save: (intent) =>
      enqueue(async () => {
        if (ending) return ending;
        const result = await savePatient(dependencies, start.target, text, intent);
        if (result.kind === 'saved') end(result);
        return result;
      }),

    discard: () =>
      enqueue(async () => {
        await store.write(({ unsaved }) => unsaved.remove(localId, viewer.userId));
        end({ kind: 'refused' });
      }),

    async close() {
      await flush();
      end({ kind: 'refused' });
    },
  };
}
