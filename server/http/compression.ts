import fastifyCompress from '@fastify/compress';
import type { FastifyInstance, preParsingAsyncHookHandler } from 'fastify';

/** Fastify stops reading a body that is over its limit, but would leave the inflater running to the end. */
const stopInflatingAtReply: preParsingAsyncHookHandler = async (request, reply, body) => {
  if (body !== request.raw) reply.raw.once('close', () => body.destroy());
  return body;
};

/** Lets the routes that are added after it take and give gzip. A route's limit also counts the inflated body. */
export async function allowGzip(scope: FastifyInstance): Promise<void> {
  await scope.register(fastifyCompress, { encodings: ['gzip'], requestEncodings: ['gzip', 'identity'] });
  // The plugin inflates in a hook of each route, and only a later one of those gets the inflater.
  scope.addHook('onRoute', (route) => {
    route.preParsing = [route.preParsing ?? [], stopInflatingAtReply].flat();
  });
}
