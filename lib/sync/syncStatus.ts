import type { Dependencies } from '@/lib/dependencies';
import { OFFLINE_DAYS, ownerShownTo, type Viewer } from '@/lib/domain/accounts/session';
import { isQueued, queuedCount } from '@/lib/domain/queue/uploadState';
import { DAY, timestamp } from '@/lib/domain/time/moments';
import { fieldsDroppedBy, type AddedField } from '@/lib/domain/wire/addedFields';
import { countLostErasures, countNotUploaded, pendingMistakes } from '@/lib/storage/notUploaded';
import type { Repository } from '@/lib/storage/repository';
import type { QueueCounts } from '@/lib/storage/repository/queue';

import type { ClockWatcher } from './clockWatcher';
import type { Gate, Obstacle } from './gate';
import type { Holds } from './holds';
import type { MasterSync, MasterSyncState } from './masterSync';
import type { Uploader, UploaderActivity } from './uploader';

/** What the queue is doing, or the first reason why it isn't moving. */
export type QueueState =
  Obstacle | NonNullable<UploaderActivity['trouble']> | 'all_sent' | 'uploading' | 'stalled' | 'retrying' | 'waiting';

/** Failed records that the server refused for what they hold. */
export interface Refusals {
  count: number;
  /** Null if the user can open them. Otherwise whose they are, with no e-mail if the device doesn't know it. */
  colleague: { email: string | null } | null;
}

interface StoredStatus {
  counts: QueueCounts;
  /** `queued`, `mistakes` and `toResend` together. */
  notUploaded: number;
  /** Pending, Uploading and Failed, on the whole device. */
  queued: number;
  /** Reported mistakes that wait. The next three count some of these and of `queued`. */
  mistakes: number;
  colleagues: number;
  /** Held back by an unfinished edit. */
  held: number;
  awaitingUpgrade: number;
  refusals: Refusals[];
  /** The fields that the server is known to drop. */
  dropped: AddedField[];
  /** Those that the user can open. */
  drafts: number;
  /** Deleted records and reports that the server has yet to hear of. */
  withdrawals: number;
  /** Uploaded records that the server may lack, and how many of them it has refused. */
  toResend: number;
  resendsRefused: number;
  /** Uploaded records that went to another registry, and whether a supervisor chose to keep them from this one. */
  elsewhere: number;
  keptBack: boolean;
  /** When Failed records are next tried by themselves, if that lies ahead. */
  nextRetryAt: number | null;
  /** Of the oldest queued record or report. */
  daysWaited: number;
  signInDaysLeft: number | null;
}

export interface SyncStatus extends StoredStatus {
  online: boolean;
  queueState: QueueState;
  progress: UploaderActivity['progress'];
  master: MasterSyncState;
  clockWrong: boolean;
}

interface StatusParts {
  gate: Gate;
  holds: Holds;
  uploader: Uploader;
  masterSync: MasterSync;
  clock: ClockWatcher;
}

/** An older stamp is taken to come from a clock that was wrong. */
const LONGEST_BELIEVED_WAIT = 365 * DAY;

const totalOf = (groups: { total: number }[]): number => groups.reduce((sum, { total }) => sum + total, 0);

async function readRefusals({ queue, values }: Repository, viewer: Viewer | null): Promise<Refusals[]> {
  const owner = viewer && ownerShownTo(viewer);
  const all = await queue.refusedByAuthor();
  const hidden = all.filter(({ createdBy }) => owner !== null && createdBy !== owner);
  const emails = hidden.length > 0 ? await values.get('staffEmails') : null;
  return [
    { count: totalOf(all) - totalOf(hidden), colleague: null },
    ...hidden.map(({ createdBy, total }) => ({ count: total, colleague: { email: emails?.[createdBy] ?? null } })),
  ].filter(({ count }) => count > 0);
}

async function readStored(repository: Repository, holds: Holds, now: number): Promise<StoredStatus> {
  const { queue, overview, values, receipts } = repository;
  const [session, server, counts] = [await values.get('session'), await values.get('server'), await queue.counts()];
  const own = session ? await overview.counts({ userId: session.userId, role: 'registrar' }) : counts;
  const dropped = server ? fieldsDroppedBy(server.registry) : [];
  const believedFrom = timestamp(now - LONGEST_BELIEVED_WAIT);
  const { waitingSince, nextRetryAt, awaitingUpgrade } = await queue.delays(dropped, believedFrom);
  const pending = await pendingMistakes(repository);
  const reports = pending.filter(({ text }) => text !== null);
  const [oldest] = [waitingSince ?? '', ...reports.map(({ updatedAt }) => updatedAt)]
    .filter((at) => at >= believedFrom)
    .sort();
  const resends = server?.registry && (await receipts.counts(server.registry.id));
  const erasures = await countLostErasures(repository);
  const heldEntries = await queue.entries(await holds.heldIds(repository));
  const refusals = await readRefusals(repository, session);
  const refused = refusals.reduce((sum, { count }) => sum + count, 0);
  return {
    counts,
    notUploaded: await countNotUploaded(repository),
    queued: queuedCount(counts),
    mistakes: reports.length,
    colleagues:
      queuedCount(counts) -
      queuedCount(own) +
      reports.filter(({ createdBy }) => session && createdBy !== session.userId).length,
    held: heldEntries.filter(({ upload }) => isQueued(upload.status)).length,
    awaitingUpgrade: awaitingUpgrade + (server?.registry?.takesMistakes ? 0 : reports.length),
    refusals,
    dropped,
    drafts: (session?.role === 'supervisor' ? counts : own).draft,
    withdrawals: (await repository.withdrawals.all()).length - erasures + pending.length - reports.length,
    toResend: (resends?.owed ?? 0) + erasures,
    resendsRefused: resends?.refused ?? 0,
    elsewhere: resends?.elsewhere ?? 0,
    keptBack: (await values.get('keptFrom')) === server?.registry?.id,
    nextRetryAt: nextRetryAt !== null && nextRetryAt > now && counts.failed > refused ? nextRetryAt : null,
    daysWaited: oldest ? Math.floor((now - Date.parse(oldest)) / DAY) : 0,
    signInDaysLeft: session && Math.ceil(OFFLINE_DAYS - (now - Date.parse(session.lastOnlineAuthAt)) / DAY),
  };
}

function queueStateFor(
  { counts, notUploaded, withdrawals }: StoredStatus,
  obstacle: Obstacle | null,
  { progress, trouble }: UploaderActivity,
): QueueState {
  if (obstacle === 'sign_in') return obstacle;
  if (notUploaded + withdrawals === 0) return 'all_sent';
  if (progress) return 'uploading';
  return obstacle ?? trouble ?? (counts.stalled > 0 ? 'stalled' : counts.failed > 0 ? 'retrying' : 'waiting');
}

export async function readSyncStatus(
  { store, network, now }: Dependencies,
  { gate, holds, uploader, masterSync, clock }: StatusParts,
): Promise<SyncStatus> {
  const stored = await store.unhurried.read((repository) => readStored(repository, holds, now()));
  const obstacle = await gate.obstacle('automatic');
  const activity = uploader.activity();
  return {
    ...stored,
    online: (await network.current()).connected,
    queueState: queueStateFor(stored, obstacle, activity),
    progress: activity.progress,
    master: await masterSync.state(),
    clockWrong: await clock.looksWrong(),
  };
}
