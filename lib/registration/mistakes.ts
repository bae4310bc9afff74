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

/** A report, with the name of the patient that it is about. */
export interface NamedMistake {
  mistake: Mistake;
  name: string;
}

/** "Report a mistake". The server keeps a report's newest version, so one can be changed even while it is on its way. */
export interface Mistakes {
  /** Whether the server takes reports, as the last check-in found. */
  offered(): Promise<boolean>;
  /** The report that the user left half typed on this record, or else a new one. Null unless the record is uploaded. */
  begin(viewer: Viewer, patientLocalId: string): Promise<NamedMistake | null>;
  /** Keeps what is in the box, to be offered back. Blank text discards it. */
  keepTyping(mistake: Mistake, typed: string): Promise<void>;
  /** Queues the words in place of the report's earlier ones, or resolves to why not. */
  send(mistake: Mistake, typed: string): Promise<Problem | undefined>;
  takeBack(mistake: Mistake): Promise<void>;
  /** Those that were sent and not taken back, oldest first. */
  ofRecord(viewer: Viewer, patientLocalId: string): Promise<Mistake[]>;
  /** The user's own that have typing. */
  halfTyped(viewer: Viewer): Promise<NamedMistake[]>;
}

/** A report with no words is kept only if the server may have to hear that it was taken back. */
async function replace({ mistakes }: Repository, old: Mistake, next: Mistake): Promise<void> {
  if (next.text === null && next.typing === null && !next.everClaimed) return mistakes.remove(next.localId);
  const takenBack = old.text !== null && next.text === null;
  const discarded = old.typing !== null && next.typing === null && next.text === old.text;
  await mistakes.put(next, { erasing: takenBack || discarded });
}

export function createMistakes({ store, now, newId }: Dependencies, holds: Holds): Mistakes {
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

  const nextVersion = (old: Mistake, text: string | null): Mistake => ({
    ...old,
    ...DUE_AT_ONCE,
    text,
    typing: null,
    updatedAt: timestamp(nextVersionTime(old.updatedAt, now())),
    graceEndsAt: text === null ? null : now() + GRACE_PERIOD,
  });

  const change = (mistake: Mistake, changed: (stored: Mistake) => Mistake): Promise<void> =>
    store.write(async (repository) => {
      // The office may have erased the record while the box was open.
      if ((await repository.queue.entries([mistake.patientLocalId])).length === 0) return;
      const old = (await repository.mistakes.get(mistake.localId)) ?? blank(mistake);
      await replace(repository, old, changed(old));
    });

  async function queue(mistake: Mistake, text: string | null): Promise<void> {
    await change(mistake, (old) => (old.text === text ? { ...old, typing: null } : nextVersion(old, text)));
    holds.released.emit();
  }

  return {
    offered: () => store.read(serverTakesMistakes),

    begin: (viewer, patientLocalId) =>
      store.read(async ({ patients, mistakes }) => {
        const patient = await patients.get(viewer, patientLocalId);
        if (patient?.upload.status !== 'uploaded') return null;
        const left = (await mistakes.ofRecord(patientLocalId)).find(
          ({ status, createdBy }) => status === 'draft' && createdBy === viewer.userId,
        );
        const mistake = left ?? blank({ localId: newId(), patientLocalId, createdBy: viewer.userId });
        return { mistake, name: fullName(patient.details) };
      }),

    keepTyping: (mistake, typed) =>
      change(mistake, (old) => ({ ...old, typing: ['', old.text].includes(tidyParagraphs(typed)) ? null : typed })),

    async send(mistake, typed) {
      const text = tidyParagraphs(typed);
      const problem = mistakeProblem(text);
      if (!problem) await queue(mistake, text);
      return problem;
    },

    takeBack: (mistake) => queue(mistake, null),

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
