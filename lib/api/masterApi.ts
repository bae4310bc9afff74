import { SECOND, type Timestamp } from '@/lib/domain/time/moments';
import { masterReplySchema, type MasterReply } from '@/lib/domain/wire/master';

import type { Reply } from './reply';
import type { Transport } from './transport';

/** Shorter than an upload's, since asking again costs little. */
const PULL_SILENCE = 20 * SECOND;

export interface MasterApi {
  /** A server with pages goes by `page` if it is given. Any other goes by `since`. */
  pullMaster(
    token: string,
    since: Timestamp | null,
    page?: { limit: number; cursor?: string; labels?: boolean },
  ): Promise<Reply<MasterReply>>;
}

export function masterApi(send: Transport): MasterApi {
  return {
    pullMaster: (token, since, page) =>
      send({
        token,
        url: '/master',
        params: { since, ...page },
        silence: PULL_SILENCE,
        replySchema: masterReplySchema,
      }),
  };
}
