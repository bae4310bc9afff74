import { queuedCount, type Failure } from '@/lib/domain/uploadState';
import type { Dependencies } from '@/lib/platform/dependencies';
import { CodedError } from '@/utils/codedError';
import { createSerialQueue } from '@/utils/serialQueue';
import { createSignal, type Source } from '@/utils/signal';

import type { Claims, Mode } from './claims';
import type { Gate } from './gate';
import { runUploadPass, type PassEnd, type PassObserver } from './uploadPass';

export interface PassResult {
  end: PassEnd | 'device_error';
  uploaded: number;
  failed: number;
}

export interface UploaderActivity {
  progress: { done: number; total: number } | null;
  /** What kept the last pass from working, if the fault lay with the server or the phone. */
  trouble: 'unreachable' | 'device_error' | null;
}

export interface Uploader {
  /**
   * Runs a pass once the one under way has ended. Never rejects. `signal` ends this pass and those ahead of it, with
   * no attempt used; the result still waits for their database work.
   */
  run(mode: Mode, options?: { signal?: AbortSignal }): Promise<PassResult>;
  activity(): UploaderActivity;
  /** Fires when the activity changes, and when a pass ends. */
  changed: Source;
}

export function createUploader(dependencies: Dependencies, claims: Claims, gate: Gate): Uploader {
  const { store, report } = dependencies;
  const enqueue = createSerialQueue();
  const changed = createSignal();
  const waiting = new Map<Mode, Promise<PassResult>>();
  const unfinished = new Set<AbortController>();
  // A poor signal is nobody's fault, and any other failure is news only the first time.
  const unremarkable = new Set<Failure['code']>(['no_connection', 'timeout']);
  let activity: UploaderActivity = { progress: null, trouble: null };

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

  async function pass(mode: Mode, signal: AbortSignal): Promise<PassResult> {
    const tally = { uploaded: 0, failed: 0 };
    const observer: PassObserver = {
      onHealth: (healthy) => show({ trouble: healthy ? null : 'unreachable' }),
      async onStart() {
        const counts = await store.read(({ queue }) => queue.counts());
        show({ progress: { done: 0, total: queuedCount(counts) - (mode === 'manual' ? 0 : counts.stalled) } });
      },
      onVerdicts(verdicts) {
        for (const verdict of verdicts) {
          if (verdict.kind !== 'postponed') tally[verdict.kind] += 1;
          if (verdict.kind === 'failed') reportOnce(verdict.failure.code);
        }
        const done = tally.uploaded + tally.failed;
        show({ progress: { done, total: Math.max(done, activity.progress?.total ?? 0) } });
      },
    };
    try {
      const end = await runUploadPass({ dependencies, claims, gate, observer, signal }, mode);
      show({
        progress: null,
        trouble: activity.trouble === 'unreachable' && end !== 'nothing_due' ? 'unreachable' : null,
      });
      return { ...tally, end };
    } catch (error) {
      // A record that this leaves Uploading is picked up by the next pass.
      if (activity.trouble !== 'device_error') report(error);
      show({ progress: null, trouble: 'device_error' });
      return { ...tally, end: 'device_error' };
    }
  }

  function schedule(mode: Mode): Promise<PassResult> {
    const abort = new AbortController();
    const result = enqueue(() => {
      waiting.delete(mode);
      return pass(mode, abort.signal).finally(() => {
        unfinished.delete(abort);
        changed.emit();
      });
    });
    unfinished.add(abort);
    waiting.set(mode, result);
    return result;
  }

  return {
    changed,
    activity: () => activity,
    run(mode, { signal } = {}) {
      // Triggers that arrive during a pass share the one pass that follows it.
      const next = waiting.get(mode) ?? schedule(mode);
      const passes = [...unfinished];
      const stop = (): void => passes.forEach((each) => each.abort());
      if (signal?.aborted) stop();
      signal?.addEventListener('abort', stop);
      return next;
    },
  };
}
