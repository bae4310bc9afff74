import { wasAnswered } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { LIMITS } from '@/lib/domain/limits';
import type { CheckInHeaders, HealthReply } from '@/lib/domain/wire/uploads';
import { noteServerTime } from '@/lib/session/clockReading';
import { countNotUploaded } from '@/lib/storage/notUploaded';
import type { Repository } from '@/lib/storage/repository';

import { logRecords } from './log';
import { knownRegistry } from './receipts';

/** `healthy` is the API's own 200, `unhealthy` any other answer, even an error page, and `unreachable` none. */
export type Health = 'healthy' | 'unhealthy' | 'unreachable';

/** The health check. It also tells the office of this device, and finds out what the server has lost. */
export interface CheckIns {
  run(token: string, signal: AbortSignal): Promise<Health>;
  /** False before the first of this launch. */
  lastWasHealthy(): boolean;
  /** The cursor of the office's latest change, if the last check-in gave one. */
  lastChange(): string | undefined;
  /** Whether the last check-in left the office with counts that are no longer true. */
  countsHaveChanged(): Promise<boolean>;
}

/** Stands for the registry of old records whose authors this server doesn't know. */
const SOME_OTHER_REGISTRY = '';

async function headersFrom(repository: Repository, appVersion: string): Promise<CheckInHeaders | undefined> {
  const deviceId = await repository.values.get('deviceId');
  if (!deviceId) return undefined;
  return {
    'device-id': deviceId,
    'app-version': appVersion,
    'records-waiting': String(await countNotUploaded(repository)),
    'drafts-held': String((await repository.queue.counts()).draft),
  };
}

async function noteUpheaval(
  repository: Repository,
  now: number,
  code: 'server_restored' | 'other_registry',
): Promise<void> {
  await repository.values.set('listsStale', true);
  await logRecords(repository, now, code, []);
}

async function compareWithServer(repository: Repository, reply: HealthReply, now: number): Promise<void> {
  const { values, receipts } = repository;
  const { registry = null, lastReceipt } = reply;
  const known = await values.get('server');
  const server = { registry, signedInAt: (await values.get('session'))?.lastOnlineAuthAt };
  if (JSON.stringify(server) !== JSON.stringify(known)) await values.set('server', server);
  if (!registry) return;

  if (known?.registry && known.registry.id !== registry.id) await noteUpheaval(repository, now, 'other_registry');
  if ((await receipts.last(registry.id)) > lastReceipt) await noteUpheaval(repository, now, 'server_restored');
  await receipts.voidAfter(registry.id, lastReceipt);
  // Only a device that has lost its own count is behind.
  if (lastReceipt > ((await values.get('receiptCounter')) ?? 0)) await values.set('receiptCounter', lastReceipt);
}

/**
 * Records that were uploaded with no receipt may have gone to this registry, or to another. User IDs differ between
 * registries, so they belong here if their authors do. They are then sent once more, to get a receipt.
 */
async function placeOldRecords({ store, api, now }: Dependencies, token: string, signal: AbortSignal): Promise<void> {
  const authors = await store.read(({ receipts }) => receipts.unplacedAuthors(LIMITS.batchSize));
  if (authors.length === 0) return;
  const reply = await api.knownAuthors(token, authors, { signal });
  if (!reply.ok) return;
  const { userIds, registryId } = reply.body;
  const strangers = authors.filter((author) => !userIds.includes(author));
  await store.write(async (repository) => {
    await repository.receipts.place(userIds, registryId);
    await repository.receipts.place(strangers, SOME_OTHER_REGISTRY);
    if (strangers.length > 0) await noteUpheaval(repository, now(), 'other_registry');
  });
}

export function createCheckIns(dependencies: Dependencies): CheckIns {
  const { store, api, now, appVersion } = dependencies;
  const readHeaders = (): Promise<CheckInHeaders | undefined> =>
    store.read((repository) => headersFrom(repository, appVersion));
  /** What the last check-in said and heard, if the server took it. */
  let told: { headers: CheckInHeaders | undefined; lastChange?: string } | null = null;

  return {
    async run(token, signal) {
      const headers = await readHeaders();
      told = null;
      const reply = await api.health(token, { checkIn: headers, signal });
      if (!reply.ok) return wasAnswered(reply) ? 'unhealthy' : 'unreachable';
      await store.write(async (repository) => {
        await noteServerTime(repository, reply, now());
        await compareWithServer(repository, reply.body, now());
      });
      told = { headers, lastChange: reply.body.lastChange };
      if (reply.body.registry) await placeOldRecords(dependencies, token, signal);
      return 'healthy';
    },

    lastWasHealthy: () => told !== null,

    lastChange: () => told?.lastChange,

    async countsHaveChanged() {
      // A backend that says nothing of itself keeps no counts.
      if (!told || !(await store.read(knownRegistry))) return false;
      return JSON.stringify(told.headers) !== JSON.stringify(await readHeaders());
    },
  };
}
