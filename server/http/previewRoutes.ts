import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const NAMED_BY_CONTENT = /^\/(_expo|assets)\//;

/**
 * The page and its service worker are always sent afresh. Their ETag would be a size and a date, and two builds can
 * share both.
 */
export function addPreviewRoutes(app: FastifyInstance, previewDir: string): void {
  app.register(async (scope) => {
    scope.addHook('onSend', async ({ url }, reply) => {
      if (reply.statusCode === 200 && NAMED_BY_CONTENT.test(url)) {
        reply.header('cache-control', 'public, max-age=31536000, immutable');
      }
    });
    await scope.register(fastifyStatic, { root: previewDir, cacheControl: false, etag: false, lastModified: false });
  });
}
