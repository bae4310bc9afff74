import type { Failure } from '@/lib/domain/queue/uploadState';

export interface Answer<Body> {
  ok: true;
  body: Body;
  /** The server's clock, if the reply gave it. */
  serverTime: number | null;
}

export interface FailedReply {
  ok: false;
  failure: Failure;
  /** From `Retry-After`, in milliseconds. */
  retryAfter?: number;
}

export type Reply<Body> = Answer<Body> | FailedReply;

/** Whether anything at all came back, even an error page. */
export function wasAnswered(reply: Reply<unknown>): boolean {
  return reply.ok || (reply.failure.code !== 'no_connection' && reply.failure.code !== 'timeout');
}
