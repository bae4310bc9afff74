import { formatDate, formatTime, formatTimeOrDay } from '@/constants/words/dates';
import { dotted } from '@/constants/words/lines';
import type { Words } from '@/constants/words/translator';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import type { Refusals, SyncStatus } from '@/lib/sync/syncStatus';
import type { PassResult } from '@/lib/sync/uploader';

export interface Note {
  message: string;
  /** For a screen reader, where the message changes too often to be read out each time. */
  spoken?: string;
  action?: 'sign_in' | 'confirm_clock';
}

/** A record that has waited this long is pointed out, and so is a sign-in with this long left. */
const URGENT_DAYS = 3;

function present<Item>(items: (Item | false | null | undefined)[]): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}

function isMoving({ queueState }: SyncStatus): boolean {
  return ['uploading', 'waiting', 'retrying', 'stalled'].includes(queueState);
}

export function statusLine(t: Words, { online, notUploaded }: SyncStatus): string {
  return dotted(online ? t('banner.online') : t('banner.offline'), t('banner.pending', { count: notUploaded }));
}

/** The one thing that best explains the count. More would not be read at a glance. */
export function statusDetail(t: Words, status: SyncStatus): string | null {
  const { colleagues, drafts, withdrawals, progress, nextRetryAt, counts, queueState } = status;
  if (queueState === 'needs_wifi') return t('banner.needsWifi');
  if (queueState === 'unreachable') return t('banner.unreachable');
  if (queueState === 'server_busy') return t('banner.serverBusy');
  const moving = isMoving(status);
  if (moving && progress) return t('banner.progress', { done: progress.done, total: progress.total });
  if (moving && nextRetryAt !== null) return t('banner.nextTry', { time: formatTime(nextRetryAt) });
  if (colleagues > 0) return t('banner.colleagues', { count: colleagues });
  if (withdrawals > 0) return t('banner.deletions', { count: withdrawals });
  if (moving && counts.inGrace > status.held + status.awaitingUpgrade) return t('banner.inGrace');
  return drafts > 0 ? t('banner.drafts', { count: drafts }) : null;
}

/** "Lists 09:02", or on a later day "Lists 5 Jan". */
export function listsLine(t: Words, { master: { lastSyncedAt } }: SyncStatus, today: CalendarDate): string {
  return lastSyncedAt ? t('banner.lists', { when: formatTimeOrDay(t, lastSyncedAt, today) }) : t('banner.noLists');
}

function refusalNote(t: Words, { count, colleague }: Refusals): string {
  if (!colleague) return t('notes.refused', { count });
  const { email } = colleague;
  return email ? t('notes.colleaguesRefused', { count, email }) : t('notes.someonesRefused', { count });
}

/** What needs doing or knowing, the most pressing first. On a good day there is nothing. */
export function statusNotes(t: Words, status: SyncStatus, today: CalendarDate): Note[] {
  const { queueState, counts, refusals, held, awaitingUpgrade, resendsRefused, clockWrong, daysWaited } = status;
  const paused = queueState === 'sign_in';
  const resending = status.toResend - resendsRefused;
  // Days can't be counted by a wrong clock.
  const daysLeft = paused || clockWrong ? null : status.signInDaysLeft;
  const messages = present([
    queueState === 'disk_full' && t('notes.diskFull'),
    queueState === 'device_error' && t('notes.deviceError'),
    ...refusals.map((refusal) => refusalNote(t, refusal)),
    counts.stalled > 0 && t('notes.stalled', { count: counts.stalled }),
    held > 0 && t('notes.held', { count: held }),
    awaitingUpgrade > 0 && t('notes.awaitingUpgrade', { count: awaitingUpgrade }),
    resendsRefused > 0 && t('notes.resendRefused', { count: resendsRefused }),
    status.elsewhere > 0 && !status.keptBack && t('notes.elsewhere', { count: status.elsewhere }),
    status.mistakes > 0 && t('mistakes.waiting', { count: status.mistakes }),
    !clockWrong && daysWaited >= URGENT_DAYS && t('notes.waitedLong', { count: daysWaited }),
  ]);
  return present<Note>([
    clockWrong && { message: t('notes.clockWrong', { today: formatDate(t, today) }), action: 'confirm_clock' },
    paused && { message: t('notes.signIn'), action: 'sign_in' },
    ...messages.map((message) => ({ message })),
    resending > 0 && {
      message: t(isMoving(status) ? 'notes.resending' : 'notes.toResend', { count: resending }),
      spoken: t('notes.resendingSome'),
    },
    daysLeft !== null &&
      daysLeft <= URGENT_DAYS && {
        message: t('notes.signInEnds', { count: Math.max(daysLeft, 1) }),
        action: 'sign_in',
      },
  ]);
}

/** What can keep even "Upload now" from sending. */
const OBSTACLES = ['sign_in', 'offline', 'unreachable', 'server_busy', 'disk_full', 'device_error'] as const;

/** What "Upload now" did, and then what is true now, which may have changed since. */
export function uploadOutcome(t: Words, result: PassResult, status: SyncStatus): { allSent: boolean; message: string } {
  const { notUploaded, held, withdrawals, awaitingUpgrade, queueState } = status;
  const failed = Math.min(result.failed, status.counts.failed);
  const others = notUploaded - held - awaitingUpgrade - failed;
  const left = present([
    others > 0 && t('syncCenter.notSent', { count: others }),
    held > 0 && t('notes.held', { count: held }),
    awaitingUpgrade > 0 && t('notes.awaitingUpgrade', { count: awaitingUpgrade }),
    withdrawals > 0 && t('syncCenter.deletions', { count: withdrawals }),
  ]);
  const allSent = left.length === 0 && failed === 0;
  const obstacle = OBSTACLES.find((state) => state === queueState);
  const sentences = present([
    result.uploaded + failed > 0 && t('syncCenter.uploaded', { count: result.uploaded }),
    failed > 0 && t('syncCenter.failed', { count: failed }),
    ...(failed > 0 ? (result.causes ?? []).map((code) => t(`failures.${code}`)) : []),
    ...left,
    allSent ? t('syncCenter.allSent') : obstacle && t(`syncCenter.whyNotSent.${obstacle}`),
  ]);
  return { allSent, message: sentences.join(' ') };
}
