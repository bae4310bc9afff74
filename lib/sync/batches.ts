import type { Reply } from '@/lib/api/reply';
import type { UploadsApi, WriteOptions } from '@/lib/api/uploadsApi';
import { LIMITS } from '@/lib/domain/limits';
import { toWire, type Patient, type Sequenced } from '@/lib/domain/people/patient';
import { LONGEST_BACKOFF } from '@/lib/domain/queue/uploadState';
import { fieldsDroppedBy, type AddedField } from '@/lib/domain/wire/addedFields';
import type { SealedPatient } from '@/lib/domain/wire/patient';
import type { BatchReply, ReceiptRequest } from '@/lib/domain/wire/uploads';
import type { Repository } from '@/lib/storage/repository';
import type { WaitingQuery } from '@/lib/storage/repository/queue';

import type { Verdict } from './verdicts';

/** A background pass is an automatic one that can't wait for a grace period to end: the app may not run again soon. */
export type Mode = 'automatic' | 'background' | 'manual';

export interface Batch<Item = Sequenced<{ localId: string }>> {
  items: Item[];
  /** Sends some or all of them. */
  upload(token: string, items: Item[], options: WriteOptions): Promise<Reply<BatchReply>>;
  /** Stores what became of some of them. `receipt` is the one that the server gave, if any. */
  settle(repository: Repository, verdicts: Verdict[], receipt?: ReceiptRequest): Promise<void>;
}

export function recordsToUpload(
  api: UploadsApi,
  items: Sequenced<Patient>[],
  seals?: Map<string, string>,
): Omit<Batch<Sequenced<Patient>>, 'settle'> {
  const sealed = (patient: Patient): SealedPatient => ({ ...toWire(patient), seal: seals?.get(patient.localId) });
  return { items, upload: (token, patients, options) => api.uploadBatch(token, patients.map(sealed), options) };
}

/** Where a pass gets its batches from: the queue, the records to be sent again, or the reported mistakes. */
export interface BatchSource {
  anyDue(mode: Mode): Promise<boolean>;
  claimNext(mode: Mode, afterSeq: number): Promise<Batch | null>;
}

/** A record that has failed this often may be what breaks its batches, so it stops sharing them. */
const GOES_ALONE_AFTER = 3;

export function firstBatch<Entry>(waiting: Entry[], attemptsOf: (entry: Entry) => number): Entry[] {
  const loner = waiting.findIndex((entry) => attemptsOf(entry) >= GOES_ALONE_AFTER);
  return loner === -1 ? waiting : waiting.slice(0, Math.max(loner, 1));
}

/** Another backend at the same address needs a new sign-in, so what a server said before one can't be relied on. */
async function fieldsAtRisk({ values }: Repository): Promise<AddedField[]> {
  const [server, session] = [await values.get('server'), await values.get('session')];
  return fieldsDroppedBy(server && server.signedInAt === session?.lastOnlineAuthAt ? server.registry : null);
}

export async function waitingQuery(
  repository: Repository,
  mode: Mode,
  afterSeq: number,
  now: number,
): Promise<WaitingQuery> {
  return {
    afterSeq,
    limit: LIMITS.batchSize,
    // No backoff is longer than this span, so a retry beyond it was set before the clock went back.
    backingOff: mode === 'manual' ? null : { from: now, to: now + LONGEST_BACKOFF },
    dropped: await fieldsAtRisk(repository),
  };
}
