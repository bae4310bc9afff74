import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { disabledQuerySchema, type Account, type LoginReply } from '@/lib/domain/wire/accounts';

import { disabledAmong } from '../accounts/disabledAccounts';
import { signIn, type SignInPolicy, type SignInResult } from '../accounts/signIn';
import { endToken } from '../accounts/tokens';
import type { Database } from '../database/tables';
import { HttpError, parseOrRefuse } from './errors';
import { ACCOUNT_DISABLED, bearerToken, requireToken } from './requireToken';

const credentialsSchema = z.object({ email: z.string(), password: z.string() });

function replyToSignIn(result: SignInResult): LoginReply {
  switch (result.outcome) {
    case 'signed_in':
      return result.reply;
    case 'wrong_credentials':
      throw new HttpError(401, 'Wrong credentials');
    case 'disabled':
      throw new HttpError(403, ACCOUNT_DISABLED);
    case 'too_many_attempts':
      throw new HttpError(429, `Too many failed sign-ins. Try again in ${Math.ceil(result.waitSeconds / 60)} min`, {
        'retry-after': String(result.waitSeconds),
      });
  }
}

export function addAccountRoutes(app: FastifyInstance, db: Database, policy: SignInPolicy): void {
  app.post('/auth/login', async (request) => {
    const credentials = parseOrRefuse(credentialsSchema, request.body, '{email, password}, both text');
    return replyToSignIn(await signIn(db, { ...credentials, address: request.ip }, policy));
  });

  app.get('/auth/me', (request): Promise<Account> => requireToken(db, request));

  app.post('/auth/logout', async (request) => {
    const { userId } = await requireToken(db, request);
    await endToken(db, bearerToken(request), userId);
    return { ok: true };
  });

  app.post('/auth/disabled', async (request) => {
    const query = parseOrRefuse(disabledQuerySchema, request.body, '{deviceId, userIds}');
    return { userIds: await disabledAmong(db, query) };
  });
}
