import { SECOND } from '@/lib/domain/time';
import { loginReplySchema, type LoginReply } from '@/lib/domain/wire/accounts';

import type { Reply } from './reply';
import type { Transport } from './transport';

const LOGIN_DEADLINE = 30 * SECOND;

export interface AccountsApi {
  login(email: string, password: string): Promise<Reply<LoginReply>>;
}

export function accountsApi(send: Transport): AccountsApi {
  return {
    login: (email, password) =>
      send({
        method: 'POST',
        url: '/auth/login',
        data: { email, password },
        deadline: LOGIN_DEADLINE,
        replySchema: loginReplySchema,
      }),
  };
}
