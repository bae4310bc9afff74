import type { Dependencies } from '@/lib/dependencies';
import { SEES_ALL, type Handover, type Viewer } from '@/lib/domain/accounts/session';
import type { Patient, PatientSummary, StatusEvent } from '@/lib/domain/people/patient';
import { timestamp } from '@/lib/domain/time/moments';
import type { Repository } from '@/lib/storage/repository';
import type { UnsavedFormRow } from '@/lib/storage/repository/unsavedForms';

export interface Handovers {
  /** The user's own, also for a supervisor. Newest first. */
  draftsOf(userId: string): Promise<PatientSummary[]>;
  /** Those that the user handed over, and that are still drafts. Newest first. */
  draftsHandedOverBy(userId: string): Promise<PatientSummary[]>;
  takeBackDrafts(userId: string): Promise<void>;
}

type Stamps = Pick<Dependencies, 'now' | 'newId'>;

async function draftsShownTo({ patients, overview }: Repository, viewer: Viewer): Promise<PatientSummary[]> {
  const { draft: limit } = await overview.counts(viewer);
  return limit === 0 ? [] : patients.page(viewer, { terms: [], status: 'draft', before: null, limit });
}

function draftsOf(repository: Repository, userId: string): Promise<PatientSummary[]> {
  return draftsShownTo(repository, { userId, role: 'registrar' });
}

/** Oldest first. A handover lapses when its draft is submitted or deleted. */
async function standingHandovers(repository: Repository): Promise<Handover[]> {
  const draftIds = new Set((await draftsShownTo(repository, SEES_ALL)).map(({ localId }) => localId));
  return ((await repository.values.get('handovers')) ?? []).filter(({ localId }) => draftIds.has(localId));
}

/** Where both users have typing on the draft, the giver keeps hers to read, so that neither is written over. */
async function moveTyping({ unsaved }: Repository, draft: Patient, to: string): Promise<void> {
  const { localId, createdBy: from, updatedAt } = draft;
  const typingOf = async (userId: string): Promise<UnsavedFormRow | undefined> =>
    (await unsaved.ofUser(userId)).find((row) => row.localId === localId);
  const typing = await typingOf(from);
  if (typing?.editedVersion !== updatedAt || (await typingOf(to))) return;
  await unsaved.put({ ...typing, userId: to });
  await unsaved.remove(localId, from, { saved: true });
}

/** Leaves `updatedAt` alone: the patient's values don't change, and recovered typing goes by it. */
async function moveDraft(repository: Repository, { now, newId }: Stamps, localId: string, to: string): Promise<void> {
  const { patients } = repository;
  const draft = await patients.get(SEES_ALL, localId);
  if (!draft || draft.createdBy === to) return;
  const event = { patientLocalId: localId, toStatus: 'draft' } as const;
  const events: StatusEvent[] = [];
  // The first release's events name no user, and `createdBy` is about to change.
  if (!(await patients.history(SEES_ALL, localId)).some(({ fromStatus, userId }) => !fromStatus && userId)) {
    const { createdAt: at, createdBy: userId } = draft;
    events.push({ ...event, id: newId(), fromStatus: null, at, userId, message: null });
  }
  events.push({ ...event, id: newId(), fromStatus: 'draft', at: timestamp(now()), userId: to, message: 'handed_over' });
  await moveTyping(repository, draft, to);
  await patients.save({ ...draft, createdBy: to });
  await patients.addEvents(events);
}

/** Call in the transaction that starts the receiver's sign-in. */
export async function handOverDrafts(
  repository: Repository,
  stamps: Stamps,
  { from, to, signInId }: { from: string; to: string; signInId: string },
): Promise<void> {
  const localIds = (await draftsOf(repository, from)).map(({ localId }) => localId);
  for (const localId of localIds) await moveDraft(repository, stamps, localId, to);
  // Whoever gets her own drafts back has nothing left to take back.
  const earlier = (await standingHandovers(repository)).filter(
    (handover) => handover.from !== to || !localIds.includes(handover.localId),
  );
  await repository.values.set('handovers', [...earlier, ...localIds.map((localId) => ({ localId, from, signInId }))]);
}

/** Gives each draft back to whoever handed it over, also if it has been handed on since. */
export async function undoHandovers(
  repository: Repository,
  stamps: Stamps,
  isUndone: (handover: Handover) => boolean,
): Promise<void> {
  if (!(await repository.values.get('handovers'))?.some(isUndone)) return;
  const returned = new Set<string>();
  const left: Handover[] = [];
  for (const handover of await standingHandovers(repository)) {
    if (returned.has(handover.localId)) continue;
    if (isUndone(handover)) {
      await moveDraft(repository, stamps, handover.localId, handover.from);
      returned.add(handover.localId);
    } else left.push(handover);
  }
  await repository.values.set('handovers', left);
}

export function createHandovers(dependencies: Dependencies): Handovers {
  const { store } = dependencies;
  return {
    draftsOf: (userId) => store.read((repository) => draftsOf(repository, userId)),
    draftsHandedOverBy: (userId) =>
      store.read(async (repository) => {
        const hers = ((await repository.values.get('handovers')) ?? []).filter(({ from }) => from === userId);
        const localIds = new Set(hers.map(({ localId }) => localId));
        if (localIds.size === 0) return [];
        return (await draftsShownTo(repository, SEES_ALL)).filter(({ localId }) => localIds.has(localId));
      }),
    takeBackDrafts: (userId) =>
      store.write((repository) => undoHandovers(repository, dependencies, ({ from }) => from === userId)),
  };
}
