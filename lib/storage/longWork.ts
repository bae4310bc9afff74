import { createSignal, type Source } from '@/utils/signal';

/** Work on the files for which every job waits. `share` is how much of it is done, from 0 to 1. */
export interface LongWork {
  kind: 'updating' | 'repairing';
  share: number;
}

/** Hears how such work gets on, and null once it has ended or failed. */
export type LongWorkListener = (work: LongWork | null) => void;

export interface LongWorkState {
  show: LongWorkListener;
  current(): LongWork | null;
  changed: Source;
}

/** Keeps the last word, since the background task may have begun the work before there was a screen. */
export function createLongWorkState(): LongWorkState {
  const changed = createSignal();
  let current: LongWork | null = null;
  return {
    changed,
    current: () => current,
    show(work) {
      current = work;
      changed.emit();
    },
  };
}
