import type { FastifyRequest } from 'fastify';

import type { Account } from '@/lib/domain/wire/accounts';

import { holderOfToken } from '../accounts/tokens';
import type { Database } from '../database/tables';
import { HttpError } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Empty until a token has been accepted. */
    userId: string;
  }
}

export const ACCOUNT_DISABLED = 'Account disabled';

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export async function requireToken(db: Database, request: FastifyRequest): Promise<Account> {
  const holder = await holderOfToken(db, bearerToken(request));
  // Even for an expired token: a lost phone must learn this, however late it connects.
  if (holder && !holder.enabled) throw new HttpError(403, ACCOUNT_DISABLED);
  if (!holder?.inDate) {
    throw new HttpError(401, 'The token is missing or has ended. Sign in', { 'www-authenticate': 'Bearer' });
  }
  request.userId = holder.account.userId;
  return holder.account;
}
