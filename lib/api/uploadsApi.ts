import { SECOND } from '@/lib/domain/time';
import type { WirePatient } from '@/lib/domain/wire/patient';
import {
  batchReplySchema,
  healthReplySchema,
  withdrawalSchema,
  type BatchReply,
  type Withdrawal,
} from '@/lib/domain/wire/uploads';

import type { Reply } from './reply';
import { TRANSFER_DEADLINE, type Transport } from './transport';

const HEALTH_DEADLINE = 5 * SECOND;

interface CallOptions {
  signal?: AbortSignal;
}

export interface UploadsApi {
  health(token: string, options?: CallOptions): Promise<Reply<unknown>>;
  uploadBatch(token: string, patients: WirePatient[], options?: CallOptions): Promise<Reply<BatchReply>>;
  withdraw(token: string, localIds: string[], options?: CallOptions): Promise<Reply<Withdrawal>>;
}

export function uploadsApi(send: Transport): UploadsApi {
  const transfer = { method: 'POST', deadline: TRANSFER_DEADLINE };
  return {
    health: (token, options) =>
      send({ ...options, token, url: '/health', deadline: HEALTH_DEADLINE, replySchema: healthReplySchema }),
    uploadBatch: (token, patients, options) =>
      send({
        ...transfer,
        ...options,
        token,
        url: '/patients/batch',
        data: { patients },
        replySchema: batchReplySchema,
      }),
    withdraw: (token, localIds, options) =>
      send({
        ...transfer,
        ...options,
        token,
        url: '/patients/withdraw',
        data: { localIds },
        replySchema: withdrawalSchema,
      }),
  };
}
