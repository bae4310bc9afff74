import { createSignal, type Signal } from '@/utils/signal';
import { createTurns, type InTurn } from '@/utils/turns';

import type { Repository } from './repository';

export type Work<Result> = (repository: Repository) => Promise<Result>;

/** Runs all database work, reads too, one job at a time. A job must not wait on another job. */
export interface Store {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction. Once it commits, `changes` fires, unless the write is `quiet`. */
  write<Result>(work: Work<Result>, options?: { quiet: boolean }): Promise<Result>;
  changes: Signal;
}

/** `around` is how an implementation wraps a reading job, and how it makes a writing job atomic. */
export function createStore(repository: Repository, around: { read: InTurn; write: InTurn }): Store {
  const inTurn = createTurns();
  const changes = createSignal();
  return {
    changes,
    read: (work) => inTurn(() => around.read(() => work(repository))),
    async write(work, options) {
      const result = await inTurn(() => around.write(() => work(repository)));
      if (!options?.quiet) changes.emit();
      return result;
    },
  };
}
