import * as z from 'zod';

import { SECOND } from '@/lib/domain/time/moments';
import {
  accountSchema,
  loginReplySchema,
  userIdsSchema,
  type Account,
  type DisabledQuery,
  type LoginReply,
} from '@/lib/domain/wire/accounts';

import type { Reply } from './reply';
import type { Transport } from './transport';

const deadline = 30 * SECOND;

/** A backend needs only `login`, and may answer the others with 404. */
export interface AccountsApi {
  login(email: string, password: string): Promise<Reply<LoginReply>>;
  account(token: string, signal?: AbortSignal): Promise<Reply<Account>>;
  logout(token: string, signal?: AbortSignal): Promise<Reply<unknown>>;
  /** Needs no token. */
  disabledAccounts(query: DisabledQuery, signal?: AbortSignal): Promise<Reply<{ userIds: string[] }>>;
}

export function accountsApi(send: Transport): AccountsApi {
  return {
    login: (email, password) =>
      send({ method: 'POST', url: '/auth/login', data: { email, password }, deadline, replySchema: loginReplySchema }),
    account: (token, signal) => send({ token, signal, url: '/auth/me', deadline, replySchema: accountSchema }),
    logout: (token, signal) =>
      send({ method: 'POST', token, signal, url: '/auth/logout', data: {}, deadline, replySchema: z.object({}) }),
    disabledAccounts: (data, signal) =>
      send({ method: 'POST', signal, url: '/auth/disabled', data, deadline, replySchema: userIdsSchema }),
  };
}
