import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { LIMITS } from '@/lib/domain/limits';
import { withdrawalSchema, type LoginReply } from '@/lib/domain/wire';

import { holderOfToken, signIn, type SignInPolicy, type SignInResult } from '../accounts/signIn';
import type { Database } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { pullMaster } from '../master/read';
import { momentSchema } from '../moment';
import { receiveBatch, withdraw } from '../patients/receive';
import { HttpRefusal, parseOrRefuse } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Empty until a token has been accepted. */
    userId: string;
  }
}

const ACCOUNT_DISABLED = 'Account disabled';

const credentialsSchema = z.object({ email: z.string(), password: z.string() });
const masterQuerySchema = z.object({ since: z.union([momentSchema, z.literal('')]).optional() });
// The items are checked one by one later, so that a bad one doesn't fail its batch.
const batchSchema = z.object({ patients: z.array(z.unknown()).max(LIMITS.batchSize) });

function replyToSignIn(result: SignInResult): LoginReply {
  switch (result.outcome) {
    case 'signed_in':
      return result.reply;
    case 'wrong_credentials':
      throw new HttpRefusal(401, 'Wrong credentials');
    case 'disabled':
      throw new HttpRefusal(403, ACCOUNT_DISABLED);
    case 'too_many_attempts':
      throw new HttpRefusal(429, `Too many failed sign-ins. Try again in ${Math.ceil(result.waitSeconds / 60)} min`, {
        'retry-after': String(result.waitSeconds),
      });
  }
}

export function addOpenRoutes(app: FastifyInstance, db: Database, policy: SignInPolicy): void {
  app.get('/health', async () => ({ ok: true }));

  app.post('/auth/login', async (request) => {
    const credentials = parseOrRefuse(credentialsSchema, request.body, '{email, password}, both text');
    return replyToSignIn(await signIn(db, { ...credentials, address: request.ip }, policy));
  });
}

async function requireToken(db: Database, request: FastifyRequest): Promise<void> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const holder = token === undefined ? undefined : await holderOfToken(db, token);
  if (!holder)
    throw new HttpRefusal(401, 'The token is missing or has ended. Sign in', { 'www-authenticate': 'Bearer' });
  if (!holder.enabled) throw new HttpRefusal(403, ACCOUNT_DISABLED);
  request.userId = holder.id;
}

/** Every route of `scope` needs a token, which is checked before the body is read. */
export function addStaffRoutes(scope: FastifyInstance, db: Database): void {
  scope.addHook('onRequest', (request) => requireToken(db, request));

  scope.get('/master', async (request) => {
    const { since } = parseOrRefuse(masterQuerySchema, request.query, 'since as a time like 2027-01-31T08:00:00.000Z');
    return pullMaster(db, since || undefined);
  });

  scope.post('/patients/batch', { bodyLimit: SERVER_LIMITS.batchBytes }, async (request) => {
    const { patients } = parseOrRefuse(
      batchSchema,
      request.body,
      `{patients} with at most ${LIMITS.batchSize} records`,
    );
    return receiveBatch(db, patients, request.userId);
  });

  scope.post('/patients/withdraw', async (request) => {
    const expected = `{localIds} with at most ${LIMITS.batchSize} UUIDs`;
    const withdrawal = parseOrRefuse(withdrawalSchema, request.body, expected);
    await withdraw(db, withdrawal.localIds, request.userId);
    return withdrawal;
  });
}
