import type { FastifyError } from 'fastify';
import type * as z from 'zod';

import { MIB, SERVER_LIMITS } from '../limits';

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** `expected` is all that a refusal says, since a parser's own message can quote the request. */
export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown, expected: string): Value {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new HttpError(400, `Expected ${expected}`);
  return parsed.data;
}

const FRAMEWORK_MESSAGES: Record<number, string> = {
  413: `The body is too large: the limit is ${SERVER_LIMITS.batchBytes / MIB} MiB for a batch, and ${SERVER_LIMITS.otherBodyBytes} bytes otherwise`,
  415: 'Send the body as application/json, plain or with Content-Encoding: gzip',
};

export function httpErrorFor(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500) return new HttpError(500, 'The server could not finish the request. Try again later');
  return new HttpError(status, FRAMEWORK_MESSAGES[status] ?? 'The request is malformed, or its body is not JSON');
}

/** Where a failure came from, without its message: a database's message can quote a patient's data. */
export function describeFailure(error: Error & { code?: string }): Record<string, unknown> {
  const [, afterMessage = ''] = error.message ? (error.stack ?? '').split(error.message) : ['', error.stack];
  const frames = afterMessage.split('\n').filter((line) => line.startsWith('    at '));
  return { failure: error.name, code: error.code, stack: frames.map((frame) => frame.trim()) };
}
