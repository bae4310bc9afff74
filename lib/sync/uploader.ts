import type { Failure } from '@/lib/domain/queue/uploadState';
import { isDiskFull } from '@/lib/storage/storeError';
import { CodedError } from '@/utils/codedError';
import { createSerialQueue } from '@/utils/serialQueue';
import { createSignal, type Source } from '@/utils/signal';

import type { Mode } from './batches';
import type { PassEnd, PassObserver, PassParts } from './pass';
import { runUploadPass } from './uploadPass';

export interface PassResult {
  end: PassEnd | 'device_error';
  uploaded: number;
  failed: number;
  /** Why they failed, each cause once. Absent if none did. */
  causes?: Failure['code'][];
}

export interface UploaderActivity {
  progress: { done: number; total: number } | null;
  /** `unreachable` lasts until the server answers, and a fault of the device until a pass works. */
  trouble: 'unreachable' | 'disk_full' | 'device_error' | null;
}

export interface RunOptions {
  /** Ends this pass and those ahead of it, with no attempt used. The result still waits for their database work. */
  signal?: AbortSignal;
  /** Leaves the network alone unless there is something to send, or records wait for a server that is down. */
  onlyIfDue?: boolean;
}

export interface Uploader {
  /** Runs a pass once the one under way has ended. Never rejects. */
  run(mode: Mode, options?: RunOptions): Promise<PassResult>;
  activity(): UploaderActivity;
  /** Fires when the activity changes, and when a pass ends. */
  changed: Source;
}

interface ScheduledPass {
  abort: AbortController;
  result: Promise<PassResult>;
  onlyIfDue: boolean;
}

export function createUploader(parts: PassParts): Uploader {
  const { report } = parts.dependencies;
  const enqueue = createSerialQueue();
  const changed = createSignal();
  const waiting = new Map<Mode, ScheduledPass>();
  const unfinished = new Set<AbortController>();
  // A poor signal is nobody's fault, and any other failure is news only the first time.
  const unremarkable = new Set<Failure['code']>(['no_connection', 'timeout']);
  let activity: UploaderActivity = { progress: null, trouble: null };
  let serverTrouble: 'unreachable' | null = null;

  function show(change: Partial<UploaderActivity>): void {
    const next = { ...activity, ...change };
    if (next.progress === activity.progress && next.trouble === activity.trouble) return;
    activity = next;
    changed.emit();
  }

  function reportOnce(code: Failure['code']): void {
    if (!unremarkable.has(code)) report(new CodedError('UploadError', code));
    unremarkable.add(code);
  }

  async function pass(mode: Mode, signal: AbortSignal, onlyIfDue: boolean): Promise<PassResult> {
    const tally: Omit<PassResult, 'end'> = { uploaded: 0, failed: 0 };
    let total = 0;
    function showProgress(): void {
      const done = tally.uploaded + tally.failed;
      show({ progress: done < total ? { done, total } : null });
    }
    const observer: PassObserver = {
      onHealth(healthy) {
        serverTrouble = healthy ? null : 'unreachable';
        show({ trouble: serverTrouble });
      },
      onStart(due) {
        total = tally.uploaded + tally.failed + due;
        showProgress();
      },
      onVerdicts(verdicts) {
        for (const verdict of verdicts) {
          if (verdict.kind !== 'postponed') tally[verdict.kind] += 1;
          if (verdict.kind !== 'failed') continue;
          tally.causes = [...new Set(tally.causes).add(verdict.failure.code)];
          reportOnce(verdict.failure.code);
        }
        showProgress();
      },
    };
    try {
      const end = await runUploadPass({ ...parts, mode, signal, observer, settledUpTo: new Map() }, onlyIfDue);
      show({ progress: null, trouble: end === 'declined' ? 'unreachable' : serverTrouble });
      return { ...tally, end };
    } catch (error) {
      // A record that this leaves Uploading is picked up by the next pass.
      const trouble = isDiskFull(error) ? 'disk_full' : 'device_error';
      if (activity.trouble !== trouble) report(error);
      show({ progress: null, trouble });
      return { ...tally, end: 'device_error' };
    }
  }

  function schedule(mode: Mode): ScheduledPass {
    const abort = new AbortController();
    const result = enqueue(() => {
      waiting.delete(mode);
      return pass(mode, abort.signal, scheduled.onlyIfDue).finally(() => {
        unfinished.delete(abort);
        changed.emit();
      });
    });
    const scheduled: ScheduledPass = { abort, result, onlyIfDue: true };
    unfinished.add(abort);
    waiting.set(mode, scheduled);
    return scheduled;
  }

  return {
    changed,
    activity: () => activity,
    run(mode, { signal, onlyIfDue = false } = {}) {
      // Triggers that arrive during a pass share the one pass that follows it.
      const shared = waiting.get(mode);
      const next = shared && !shared.abort.signal.aborted ? shared : schedule(mode);
      next.onlyIfDue &&= onlyIfDue;
      const passes = [...unfinished];
      const stop = (): void => passes.forEach((each) => each.abort());
      if (signal?.aborted) stop();
      signal?.addEventListener('abort', stop);
      return next.result;
    },
  };
}
