import type { Answer } from '@/lib/api/reply';
import { timestamp, type Timestamp } from '@/lib/domain/time';
import type { Failure } from '@/lib/domain/uploadState';
import type { MasterReply } from '@/lib/domain/wire/master';
import type { Dependencies } from '@/lib/platform/dependencies';
import { noteServerTime } from '@/lib/session/clockReading';
import type { Sessions } from '@/lib/session/sessions';
import type { Repository } from '@/lib/storage/repository';
import type { StoredValues } from '@/lib/storage/repository/values';
import { createSerialQueue } from '@/utils/serialQueue';
import { createSignal, type Source } from '@/utils/signal';

type StoredState = StoredValues['masterState'];

export type MasterSyncState = StoredState & {
  status: 'idle' | 'pulling' | 'failed';
  /** The share, from 0 to 1, that has arrived of a pull that is under way. */
  progress: number | null;
};

export interface MasterSync {
  /** Resolves to whether the lists are now current. Never rejects, and never deletes an item. */
  pull(scope: 'changes' | 'everything'): Promise<boolean>;
  state(): Promise<MasterSyncState>;
  /** Fires when a pull starts or ends. */
  changed: Source;
}

const NEVER_PULLED: StoredState = { version: 0, lastPulledAt: null, lastSyncedAt: null, lastError: null };

export async function storedMasterState({ values }: Repository): Promise<StoredState> {
  return (await values.get('masterState')) ?? NEVER_PULLED;
}

function newestChange({ sites, items }: MasterReply, since: Timestamp | null): Timestamp | null {
  return [...sites, ...items].reduce(
    (newest, { updatedAt }) => (updatedAt > (newest ?? '') ? updatedAt : newest),
    since,
  );
}

export function createMasterSync({ store, api, now, report }: Dependencies, sessions: Sessions): MasterSync {
  const enqueue = createSerialQueue();
  const changed = createSignal();
  let pulls = 0;

  const keep = (answer: Answer<MasterReply>, since: Timestamp | null): Promise<void> =>
    store.write(async (repository) => {
      const { version, sites, items } = answer.body;
      await repository.master.merge(sites, items);
      const lastPulledAt = newestChange(answer.body, since);
      await repository.values.set('masterState', {
        version,
        lastPulledAt,
        lastSyncedAt: timestamp(now()),
        lastError: null,
      });
      await noteServerTime(repository, answer, now());
    });

  async function attempt(scope: 'changes' | 'everything'): Promise<Failure | null> {
    const credentials = await sessions.credentials();
    if (typeof credentials === 'string') return { code: credentials === 'sign_in' ? 'unauthorized' : 'forbidden' };
    const known = await store.read(storedMasterState);
    const since = scope === 'changes' ? known.lastPulledAt : null;
    const reply = await api.pullMaster(credentials.token, since);
    if (!reply.ok) {
      await sessions.noteFailure(credentials, reply.failure);
      return reply.failure;
    }
    // A lower version means that the server was restored, and our `since` may lie in its future.
    if (since !== null && reply.body.version < known.version) return attempt('everything');
    await keep(reply, since);
    return null;
  }

  async function pull(scope: 'changes' | 'everything'): Promise<boolean> {
    const lastError = await attempt(scope);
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
      changed.emit();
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
    async state() {
      const stored = await store.read(storedMasterState);
      return {
        ...stored,
        progress: pulls > 0 ? 0 : null,
        status: pulls > 0 ? 'pulling' : stored.lastError ? 'failed' : 'idle',
      };
    },
  };
}
