import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';

import { PASSWORD_COST, type PasswordCost } from '../accounts/secrets';
import { createStorageProbe } from '../database/storageProbe';
import type { Database } from '../database/tables';
import { SERVER_LIMITS, SIGN_IN_LIMITS, type SignInLimits } from '../limits';
import { addAccountRoutes } from './accountRoutes';
import { addChangeRoutes } from './changeRoutes';
import { watchClock } from './clockWatch';
import { allowGzip } from './compression';
import { describeFailure, HttpError, httpErrorFor } from './errors';
import { addHealthRoute } from './healthRoute';
import { addMasterRoutes } from './masterRoutes';
import { addPreviewRoutes } from './previewRoutes';
import { startPurges } from './purges';
import { requireToken } from './requireToken';
import { addUploadRoutes } from './uploadRoutes';

export interface AppOptions {
  /** Gets one entry for each request, and one for each failure. */
  log?: (entry: Record<string, unknown>) => void;
  /** The proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
  /** The folder of the web preview, to serve beside the API. */
  previewDir?: string;
  signInLimits?: SignInLimits;
  passwordCost?: PasswordCost;
}

const REPLY_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export function buildApp(db: Database, options: AppOptions = {}): FastifyInstance {
  const { log, trustProxy, previewDir, signInLimits = SIGN_IN_LIMITS, passwordCost = PASSWORD_COST } = options;

  const answerError = (error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): void => {
    const { statusCode, message, headers } = httpErrorFor(error);
    if (statusCode >= 500) log?.({ route: request.routeOptions.url, ...describeFailure(error) });
    reply
      .code(statusCode)
      .headers({ ...REPLY_HEADERS, ...headers })
      .send({ error: message });
  };

  // Fastify's own logger stays off: it writes URLs and error messages, and either can hold what staff typed.
  const app = Fastify({
    trustProxy,
    bodyLimit: SERVER_LIMITS.otherBodyBytes,
    connectionTimeout: SERVER_LIMITS.silenceMs,
    requestTimeout: SERVER_LIMITS.requestMs,
    frameworkErrors: answerError,
    // By default such a key in one record would fail its whole batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });

  app.decorateRequest('userId', '');
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new HttpError(404, 'No such route'), request, reply));
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers(REPLY_HEADERS);
  });
  if (log) {
    watchClock(app, db, log);
    app.addHook('onResponse', async ({ method, routeOptions, userId }, { statusCode, elapsedTime }) => {
      log({
        method,
        route: routeOptions.url,
        status: statusCode,
        ms: Math.round(elapsedTime),
        userId: userId || undefined,
      });
    });
  }

  const storage = createStorageProbe(db);
  const purge = startPurges(app, db, log);
  addHealthRoute(app, db, storage);
  addAccountRoutes(app, db, { limits: signInLimits, passwordCost });
  app.register(async (scope) => {
    // Checked before the body is read.
    scope.addHook('onRequest', (request) => requireToken(db, request));
    await allowGzip(scope);
    addMasterRoutes(scope, db);
    addUploadRoutes(scope, db, storage, purge);
    addChangeRoutes(scope, db);
  });
  if (previewDir) addPreviewRoutes(app, previewDir);
  return app;
}
