import type { Timestamp } from '@/lib/domain/time';
import { masterReplySchema, type MasterReply } from '@/lib/domain/wire/master';

import type { Reply } from './reply';
import { TRANSFER_DEADLINE, type Transport } from './transport';

export interface MasterApi {
  pullMaster(token: string, since: Timestamp | null): Promise<Reply<MasterReply>>;
}

export function masterApi(send: Transport): MasterApi {
  return {
    pullMaster: (token, since) =>
      send({ token, url: '/master', params: { since }, deadline: TRANSFER_DEADLINE, replySchema: masterReplySchema }),
  };
}
