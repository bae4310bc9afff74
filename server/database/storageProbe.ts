import { randomBytes } from 'node:crypto';

import { SECOND } from '@/lib/domain/time/moments';

import type { Database } from './tables';

/** As hex, more than the largest batch takes. Random, so that PostgreSQL can't compress it away. */
const LARGE_BYTES = 128 * 1024;
const SMALL_BYTES = 4;
const SUCCESS_HOLDS_FOR = 1 * SECOND;

/** Finds out whether the database can store, by storing. */
export interface StorageProbe {
  /** Cheap while all is well: one small write a second at most, however many ask. Rejects with the database's error. */
  check(): Promise<void>;
  /** A nearly full disk still takes a small write. So from now until one succeeds, each check writes a batch's worth. */
  suspect(): void;
}

export function createStorageProbe(db: Database): StorageProbe {
  let suspected = false;
  let holdsUntil = 0;
  let running: Promise<void> | undefined;

  async function probe(): Promise<void> {
    const large = suspected;
    for (const bytes of large ? [LARGE_BYTES, SMALL_BYTES] : [SMALL_BYTES]) {
      await db
        .updateTable('storageProbe')
        .set({ padding: randomBytes(bytes).toString('hex') })
        .execute();
    }
    if (large) suspected = false;
    holdsUntil = performance.now() + SUCCESS_HOLDS_FOR;
  }

  return {
    suspect: () => void (suspected = true),
    async check() {
      while (suspected || performance.now() >= holdsUntil) {
        await (running ??= probe().finally(() => (running = undefined)));
      }
    },
  };
}
