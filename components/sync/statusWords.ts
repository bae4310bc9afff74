import { formatDate, formatMoment } from '@/constants/strings/dates';
import { banner, notes, syncCenter } from '@/constants/strings/sync';
import { localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import { timestamp, type Timestamp } from '@/lib/domain/time/moments';
import type { QueueState, SyncStatus } from '@/lib/sync/syncStatus';
import type { PassResult } from '@/lib/sync/uploader';

export interface Note {
  message: string;
  /** For a screen reader, where the message changes too often to be read out each time. */
  spoken?: string;
  action?: 'sign_in' | 'confirm_clock';
}

/** A record that has waited this long is pointed out, and so is a sign-in with this long left. */
const URGENT_DAYS = 3;

const STATE_IN_BRIEF: Partial<Record<QueueState, string>> = {
  needs_wifi: banner.needsWifi,
  unreachable: banner.unreachable,
  server_busy: banner.serverBusy,
};
const WHY_NOT_SENT: Partial<Record<QueueState, string>> = syncCenter.whyNotSent;

function present<Item>(items: (Item | false | null | undefined)[]): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}

const timeOf = (moment: Timestamp): string => new Date(moment).toTimeString().slice(0, 5);

function isMoving({ queueState }: SyncStatus): boolean {
  return ['uploading', 'waiting', 'retrying', 'stalled'].includes(queueState);
}

export function statusLine(status: SyncStatus): string {
  const { online, notUploaded, colleagues, drafts, withdrawals, progress, nextRetryAt, counts, queueState } = status;
  const whose = colleagues === notUploaded ? banner.allAColleagues : banner.someAColleagues(colleagues);
  const inGrace = counts.inGrace > status.held + status.awaitingUpgrade;
  return present([
    online ? banner.online : banner.offline,
    present([banner.pending(notUploaded), colleagues > 0 && whose]).join(' '),
    drafts > 0 && banner.drafts(drafts),
    withdrawals > 0 && banner.deletions(withdrawals),
    STATE_IN_BRIEF[queueState],
    isMoving(status) && (progress ? banner.progress(progress.done, progress.total) : inGrace && banner.inGrace),
    isMoving(status) && nextRetryAt !== null && banner.nextTry(timeOf(timestamp(nextRetryAt))),
  ]).join(' · ');
}

/** "Lists 09:02", or on a later day "Lists 5 Jan". */
export function listsLine({ master: { lastSyncedAt } }: SyncStatus, today: CalendarDate): string {
  if (!lastSyncedAt) return banner.lists(banner.never);
  const [day, month] = formatMoment(lastSyncedAt, today).split(' ');
  return banner.lists(localDate(lastSyncedAt) === today ? timeOf(lastSyncedAt) : `${day} ${month}`);
}

/** What needs doing or knowing, the most pressing first. On a good day there is nothing. */
export function statusNotes(status: SyncStatus, today: CalendarDate): Note[] {
  const { queueState, counts, refusals, held, awaitingUpgrade, resendsRefused, clockWrong, daysWaited } = status;
  const paused = queueState === 'sign_in';
  const resending = status.toResend - resendsRefused;
  // Days can't be counted by a wrong clock.
  const daysLeft = paused || clockWrong ? null : status.signInDaysLeft;
  const messages = present([
    queueState === 'disk_full' && notes.diskFull,
    queueState === 'device_error' && notes.deviceError,
    ...refusals.map(({ count, colleague }) =>
      colleague ? notes.colleaguesRefused(count, colleague.email) : notes.refused(count),
    ),
    counts.stalled > 0 && notes.stalled(counts.stalled),
    held > 0 && banner.held(held),
    awaitingUpgrade > 0 && notes.awaitingUpgrade(awaitingUpgrade),
    resendsRefused > 0 && notes.resendRefused(resendsRefused),
    status.elsewhere > 0 && !status.keptBack && notes.elsewhere(status.elsewhere),
    !clockWrong && daysWaited >= URGENT_DAYS && notes.waitedLong(daysWaited),
  ]);
  return present<Note>([
    clockWrong && { message: notes.clockWrong(formatDate(today)), action: 'confirm_clock' },
    paused && { message: notes.signIn, action: 'sign_in' },
    ...messages.map((message) => ({ message })),
    resending > 0 && {
      message: (isMoving(status) ? notes.resending : notes.toResend)(resending),
      spoken: notes.resendingSome,
    },
    daysLeft !== null &&
      daysLeft <= URGENT_DAYS && { message: notes.signInEnds(Math.max(daysLeft, 1)), action: 'sign_in' },
  ]);
}

/** What "Upload now" did, and then what is true now, which may have changed since. */
export function uploadOutcome(result: PassResult, status: SyncStatus): { allSent: boolean; message: string } {
  const { notUploaded, held, withdrawals, awaitingUpgrade, queueState } = status;
  const failed = Math.min(result.failed, status.counts.failed);
  const others = notUploaded - held - awaitingUpgrade - failed;
  const left = present([
    others > 0 && syncCenter.notSent(others),
    held > 0 && banner.held(held),
    awaitingUpgrade > 0 && notes.awaitingUpgrade(awaitingUpgrade),
    withdrawals > 0 && banner.withdrawals(withdrawals),
  ]);
  const allSent = left.length === 0 && failed === 0;
  const tally = result.uploaded + failed > 0 && syncCenter.passTally(result.uploaded, failed);
  const causes = failed > 0 ? (result.causes ?? []).map(syncCenter.whyFailed) : [];
  return {
    allSent,
    message: present([tally, ...causes, ...left, allSent ? syncCenter.allSent : WHY_NOT_SENT[queueState]]).join(' '),
  };
}
