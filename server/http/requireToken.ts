import type { FastifyRequest } from 'fastify';

import { holderOfToken } from '../accounts/signIn';
import type { Database } from '../database/tables';
import { HttpError } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Empty until a token has been accepted. */
    userId: string;
  }
}

export const ACCOUNT_DISABLED = 'Account disabled';

export async function requireToken(db: Database, request: FastifyRequest): Promise<void> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const holder = token === undefined ? undefined : await holderOfToken(db, token);
  if (!holder) throw new HttpError(401, 'The token is missing or has ended. Sign in', { 'www-authenticate': 'Bearer' });
  if (!holder.enabled) throw new HttpError(403, ACCOUNT_DISABLED);
  request.userId = holder.id;
}
