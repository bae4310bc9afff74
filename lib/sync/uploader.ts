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
  /** Runs a pass once the one under way has ended. Never rejects. */
  run(mode: Mode): Promise<PassResult>;
  activity(): UploaderActivity;
  /** Fires when the activity changes, and when a pass ends. */
  changed: Source;
}

export function createUploader(dependencies: Dependencies, claims: Claims, gate: Gate): Uploader {
  const { store, report } = dependencies;
  const enqueue = createSerialQueue();
  const changed = createSignal();
  const waiting = new Map<Mode, Promise<PassResult>>();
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

  async function pass(mode: Mode): Promise<PassResult> {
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
      const end = await runUploadPass({ dependencies, claims, gate, observer }, mode);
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

  return {
    changed,
    activity: () => activity,
    run(mode) {
      // Triggers that arrive during a pass share the one pass that follows it.
      const next =
        waiting.get(mode) ??
        enqueue(() => {
          waiting.delete(mode);
          return pass(mode).finally(changed.emit);
        });
      waiting.set(mode, next);
      return next;
    },
  };
}
