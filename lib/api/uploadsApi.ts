import type { Links } from '@/lib/domain/people/links';
import { SECOND } from '@/lib/domain/time/moments';
import type { WireMistake } from '@/lib/domain/wire/mistakes';
import type { SealedPatient, WirePatient } from '@/lib/domain/wire/patient';
import {
  authorsReplySchema,
  batchReplySchema,
  healthReplySchema,
  withdrawalReplySchema,
  type AuthorsReply,
  type BatchReply,
  type CheckInHeaders,
  type HealthReply,
  type ReceiptRequest,
  type WithdrawalReply,
} from '@/lib/domain/wire/uploads';

import type { Reply } from './reply';
import type { Transport } from './transport';

const HEALTH_DEADLINE = 5 * SECOND;

interface CallOptions {
  signal?: AbortSignal;
}

export interface WriteOptions extends CallOptions {
  receipt?: ReceiptRequest;
  compress?: boolean;
}

export interface UploadsApi {
  health(token: string, options?: CallOptions & { checkIn?: CheckInHeaders }): Promise<Reply<HealthReply>>;
  uploadBatch(token: string, patients: SealedPatient[], options?: WriteOptions): Promise<Reply<BatchReply>>;
  withdraw(
    token: string,
    localIds: string[],
    options?: WriteOptions & { links?: Links; seals?: string[] },
  ): Promise<Reply<WithdrawalReply>>;
  reportMistakes(token: string, mistakes: WireMistake[], options?: WriteOptions): Promise<Reply<BatchReply>>;
  knownAuthors(token: string, userIds: string[], options?: CallOptions): Promise<Reply<AuthorsReply>>;
}

function withoutNulls(values: object): object {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
}

function withoutAbsentValues(patient: WirePatient): object {
  return withoutNulls({ ...patient, vitals: withoutNulls(patient.vitals) });
}

/** A stored report also holds typing that was never sent. */
function onlyWireValues({ localId, patientLocalId, text, createdBy, updatedAt }: WireMistake): WireMistake {
  return { localId, patientLocalId, text, createdBy, updatedAt };
}

export function uploadsApi(send: Transport): UploadsApi {
  return {
    health: (token, { checkIn, signal } = {}) =>
      send({
        token,
        signal,
        url: '/health',
        headers: { ...checkIn },
        deadline: HEALTH_DEADLINE,
        replySchema: healthReplySchema,
      }),

    uploadBatch: (token, patients, { receipt, ...options } = {}) =>
      send({
        method: 'POST',
        ...options,
        token,
        url: '/patients/batch',
        data: { patients: patients.map(withoutAbsentValues), receipt },
        replySchema: batchReplySchema,
      }),

    withdraw: (token, localIds, { receipt, signal, links, seals } = {}) =>
      send({
        method: 'POST',
        signal,
        token,
        url: '/patients/withdraw',
        data: {
          localIds,
          receipt,
          links: links && Object.fromEntries(links),
          seals: seals?.length ? seals : undefined,
        },
        replySchema: withdrawalReplySchema,
      }),

    reportMistakes: (token, mistakes, { receipt, ...options } = {}) =>
      send({
        method: 'POST',
        ...options,
        token,
        url: '/patients/mistakes',
        data: { mistakes: mistakes.map(onlyWireValues), receipt },
        replySchema: batchReplySchema,
      }),

    knownAuthors: (token, userIds, options) =>
      send({
        method: 'POST',
        ...options,
        token,
        url: '/patients/authors',
        data: { userIds },
        replySchema: authorsReplySchema,
      }),
  };
}
