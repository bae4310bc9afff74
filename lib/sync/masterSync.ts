import type { Dependencies } from '@/lib/dependencies';
import type { Failure } from '@/lib/domain/queue/uploadState';
import { SECOND } from '@/lib/domain/time/moments';
import { noteServerTime } from '@/lib/session/clockReading';
import type { Sessions } from '@/lib/session/sessions';
import type { Repository } from '@/lib/storage/repository';
import { createSerialQueue } from '@/utils/serialQueue';
import { createSignal, type Source } from '@/utils/signal';

import { forgetPosition, keepPage, nextPosition, storedMasterState, type StoredState } from './masterPages';

type Scope = 'changes' | 'everything';

export type MasterSyncState = StoredState & {
  status: 'idle' | 'pulling' | 'failed';
  /** The share, from 0 to 1, that has arrived of a long pull that is under way. */
  progress: number | null;
};

export interface MasterSync {
  /**
   * Resolves to whether the lists are now current. Never rejects, and never deletes an item. If a pull of everything
   * fails, later pulls finish it.
   */
  pull(scope: Scope): Promise<boolean>;
  state(): Promise<MasterSyncState>;
  /** Fires when a pull starts, gets on or ends. */
  changed: Source;
}

/** About 20 kB compressed: a dropped link loses a few seconds, and the round trips stay few. */
const PAGE_ENTRIES = 1000;
/** Between tries at one page of a long pull. After the last, the pull waits for its next trigger. */
const PAUSES = [0.5, 1, 2, 4, 8, 15].map((seconds) => seconds * SECOND);
const LINK_FAILURES: Failure['code'][] = ['no_connection', 'timeout', 'unreadable'];
/** Pages that bring the end no nearer, as when the lists grow meanwhile. A faulty server must not use up the airtime. */
const MOST_SETBACKS = 5;

async function shareReceived(repository: Repository, { lastPulledAt }: StoredState): Promise<number | null> {
  const download = await repository.values.get('masterDownload');
  if (download?.cursor) return download.received / (download.received + download.remaining);
  return lastPulledAt === null ? 0 : null;
}

export function createMasterSync({ store, api, network, now, report }: Dependencies, sessions: Sessions): MasterSync {
  const enqueue = createSerialQueue();
  const changed = createSignal();
  let pulls = 0;

  /** Resolves to how many entries have yet to come. */
  async function pullPage(): Promise<number | Failure> {
    const credentials = await sessions.credentials();
    if (typeof credentials === 'string') return { code: 'unauthorized' };
    const position = await store.read(nextPosition);
    const reply = await api.pullMaster(credentials.token, position.since, {
      limit: PAGE_ENTRIES,
      cursor: position.cursor,
      labels: true,
    });
    if (!reply.ok) {
      await sessions.noteFailure(credentials, reply.failure);
      return reply.failure;
    }
    await store.write((repository) => noteServerTime(repository, reply, now()));
    return keepPage({ store, now, report }, position, reply.body);
  }

  async function worthRetrying({ code }: Failure): Promise<boolean> {
    if (!LINK_FAILURES.includes(code) || !(await network.current()).connected) return false;
    return (await store.read(({ values }) => values.get('masterDownload'))) !== null;
  }

  async function pullPageWithRetries(): Promise<number | Failure> {
    for (const pause of PAUSES) {
      const outcome = await pullPage();
      if (typeof outcome === 'number' || !(await worthRetrying(outcome))) return outcome;
      await new Promise((resolve) => setTimeout(resolve, pause));
    }
    return pullPage();
  }

  async function pullPages(): Promise<Failure | null> {
    let before = Infinity;
    for (let setbacks = 0; setbacks <= MOST_SETBACKS;) {
      const remaining = await pullPageWithRetries();
      if (typeof remaining !== 'number') return remaining;
      if (remaining === 0) return null;
      if (remaining >= before) setbacks += 1;
      before = remaining;
      changed.emit();
    }
    return { code: 'unreadable' };
  }

  async function pull(scope: Scope): Promise<boolean> {
    if (scope === 'everything') await store.write(forgetPosition);
    changed.emit();
    const lastError = await pullPages();
    if (lastError) {
      await store.write(async (repository) =>
        repository.values.set('masterState', { ...(await storedMasterState(repository)), lastError }),
      );
    }
    return lastError === null;
  }

  return {
    changed,
    async pull(scope) {
      pulls += 1;
      try {
        return await enqueue(() => pull(scope));
      } catch (error) {
        report(error);
        return false;
      } finally {
        pulls -= 1;
        changed.emit();
      }
    },
    state: () =>
      store.read(async (repository) => {
        const stored = await storedMasterState(repository);
        if (pulls > 0) return { ...stored, status: 'pulling', progress: await shareReceived(repository, stored) };
        return { ...stored, status: stored.lastError ? 'failed' : 'idle', progress: null };
      }),
  };
}
