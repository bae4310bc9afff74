import {
  changesReplySchema,
  hintsReplySchema,
  type ChangesReply,
  type HintsReply,
  type Proof,
} from '@/lib/domain/wire/changes';

import type { Reply } from './reply';
import type { Transport } from './transport';
import type { WriteOptions } from './uploadsApi';

export interface ChangesApi {
  changeHints(token: string, cursor: string, signal: AbortSignal): Promise<Reply<HintsReply>>;
  changesTo(token: string, cursor: string, records: Proof[], options: WriteOptions): Promise<Reply<ChangesReply>>;
}

export function changesApi(send: Transport): ChangesApi {
  return {
    changeHints: (token, cursor, signal) =>
      send({ token, signal, url: '/patients/hints', params: { cursor }, replySchema: hintsReplySchema }),

    changesTo: (token, cursor, records, { receipt, signal }) =>
      send({
        method: 'POST',
        token,
        signal,
        url: '/patients/changes',
        data: { cursor, records, receipt },
        replySchema: changesReplySchema,
      }),
  };
}
