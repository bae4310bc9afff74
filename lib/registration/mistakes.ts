import type { Dependencies } from '@/lib/dependencies';
import type { Viewer } from '@/lib/domain/accounts/session';
import { fullName } from '@/lib/domain/form/names';
import type { Problem } from '@/lib/domain/form/problems';
import { nextVersionTime } from '@/lib/domain/people/patient';
import { DUE_AT_ONCE, mistakeProblem, type Mistake } from '@/lib/domain/queue/mistake';
import { GRACE_PERIOD } from '@/lib/domain/queue/uploadState';
import { tidyParagraphs } from '@/lib/domain/text/tidy';
import { timestamp } from '@/lib/domain/time/moments';
import type { Repository } from '@/lib/storage/repository';
import type { Holds } from '@/lib/sync/holds';
import { serverTakesMistakes } from '@/lib/sync/mistakeQueue';

import { createRecoveryCopy, type RecoveryCopy } from './recoveryCopy';

/** A report, with the name of the patient that it is about. */
export interface NamedMistake {
  mistake: Mistake;
  name: string;
}

/** An open box, whose text is kept on disk as it is typed. */
export interface MistakeTyping extends RecoveryCopy {
  type(text: string): void;
  send(): Promise<Problem | undefined>;
}

/** "Report a mistake". */
export interface Mistakes {
  /** Whether the server takes reports, as the last check-in found. */
  offered(): Promise<boolean>;
  /** The report that the user left half typed on this record, or else a new one. Null unless the record is uploaded. */
  begin(viewer: Viewer, patientLocalId: string): Promise<NamedMistake | null>;
  /** Keeps what is in the box, to be offered back. Blank text discards it. */
  keepTyping(mistake: Mistake, typed: string): Promise<void>;
  /** Queues the words, or resolves to why not. */
  send(mistake: Mistake, typed: string): Promise<Problem | undefined>;
  typingOn(mistake: Mistake): MistakeTyping;
  /** Turns the words back into typing. If they may have gone, even just now, the server is told to drop them. */
  takeBack(mistake: Mistake): Promise<void>;
  /** Those that were sent and not taken back, oldest first. */
  ofRecord(viewer: Viewer, patientLocalId: string): Promise<Mistake[]>;
  /** The user's own that have typing. */
  halfTyped(viewer: Viewer): Promise<NamedMistake[]>;
}

/** A report with no words is kept only if the server may have to hear that it was taken back. */
async function replace({ mistakes }: Repository, old: Mistake, next: Mistake): Promise<void> {
  if (next.text === old.text && next.typing === old.typing) return;
  const wordless = next.text === null && next.typing === null;
  await (wordless && !next.everClaimed ? mistakes.remove(next.localId) : mistakes.put(next, { erasing: wordless }));
}

export function createMistakes({ store, now, newId, report }: Dependencies, holds: Holds): Mistakes {
  const blank = ({
    localId,
    patientLocalId,
    createdBy,
  }: Pick<Mistake, 'localId' | 'patientLocalId' | 'createdBy'>): Mistake => ({
    ...DUE_AT_ONCE,
    localId,
    patientLocalId,
    createdBy,
    updatedAt: timestamp(now()),
    text: null,
    typing: null,
    status: 'draft',
    everClaimed: false,
  });

  const nextVersion = (old: Mistake): Mistake => ({
    ...old,
    ...DUE_AT_ONCE,
    updatedAt: timestamp(nextVersionTime(old.updatedAt, now())),
  });

  const change = (mistake: Mistake, changed: (stored: Mistake) => Mistake): Promise<void> =>
    store.write(async (repository) => {
      // The office may have erased the record while the box was open.
      if ((await repository.queue.entries([mistake.patientLocalId])).length === 0) return;
      const old = (await repository.mistakes.get(mistake.localId)) ?? blank(mistake);
      await replace(repository, old, changed(old));
    });

  // A box stores its text once more as it closes, which may be after its Send.
  const keepTyping = (mistake: Mistake, typed: string): Promise<void> =>
    change(mistake, (old) => (old.text === null ? { ...old, typing: typed.trim() ? typed : null } : old));

  async function send(mistake: Mistake, typed: string): Promise<Problem | undefined> {
    const text = tidyParagraphs(typed);
    const problem = mistakeProblem(text);
    if (problem) return problem;
    await change(mistake, (old) => ({ ...nextVersion(old), text, typing: null, graceEndsAt: now() + GRACE_PERIOD }));
    holds.released.emit();
    return undefined;
  }

  return {
    offered: () => store.read(serverTakesMistakes),

    begin: (viewer, patientLocalId) =>
      store.read(async ({ patients, mistakes }) => {
        const patient = await patients.get(viewer, patientLocalId);
        if (patient?.upload.status !== 'uploaded') return null;
        const left = (await mistakes.ofRecord(patientLocalId)).find(
          ({ typing, createdBy }) => typing !== null && createdBy === viewer.userId,
        );
        const mistake = left ?? blank({ localId: newId(), patientLocalId, createdBy: viewer.userId });
        return { mistake, name: fullName(patient.details) };
      }),

    keepTyping,
    send,

    typingOn(mistake) {
      let typed = mistake.typing ?? '';
      const copy = createRecoveryCopy(() => keepTyping(mistake, typed), report);
      return {
        ...copy,
        type(text) {
          typed = text;
          copy.schedule();
        },
        send: () => send(mistake, typed),
      };
    },

    async takeBack(mistake) {
      await change(mistake, (old) => ({
        ...nextVersion(old),
        status: old.everClaimed ? 'pending' : 'draft',
        text: null,
        typing: old.text ?? old.typing,
      }));
      holds.released.emit();
    },

    ofRecord: (viewer, patientLocalId) =>
      store.read(async ({ patients, mistakes }) =>
        (await patients.get(viewer, patientLocalId))
          ? (await mistakes.ofRecord(patientLocalId)).filter(({ text }) => text !== null)
          : [],
      ),

    halfTyped: (viewer) =>
      store.read(async ({ patients, mistakes }) => {
        const found: NamedMistake[] = [];
        for (const mistake of await mistakes.unsent()) {
          if (mistake.typing === null || mistake.createdBy !== viewer.userId) continue;
          const patient = await patients.get(viewer, mistake.patientLocalId);
          found.push({ mistake, name: patient ? fullName(patient.details) : '' });
        }
        return found;
      }),
  };
}
