import * as z from 'zod';

import { SECOND } from '@/lib/domain/time/moments';
import { accountSchema, loginReplySchema, type Account, type LoginReply } from '@/lib/domain/wire/accounts';

import type { Reply } from './reply';
import type { Transport } from './transport';

const deadline = 30 * SECOND;

/** A backend needs only `login`, and may answer the others with 404. */
export interface AccountsApi {
  login(email: string, password: string): Promise<Reply<LoginReply>>;
  account(token: string): Promise<Reply<Account>>;
  logout(token: string): Promise<Reply<unknown>>;
}

export function accountsApi(send: Transport): AccountsApi {
  return {
    login: (email, password) =>
      send({ method: 'POST', url: '/auth/login', data: { email, password }, deadline, replySchema: loginReplySchema }),
    account: (token) => send({ token, url: '/auth/me', deadline, replySchema: accountSchema }),
    logout: (token) =>
      send({ method: 'POST', token, url: '/auth/logout', data: {}, deadline, replySchema: z.object({}) }),
  };
}
