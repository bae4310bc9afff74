import type { Timestamp } from '@/lib/domain/time';
import type { Failure } from '@/lib/domain/uploadState';
import type { BatchReply, LoginReply, MasterReply, WirePatient, Withdrawal } from '@/lib/domain/wire';

export interface Answer<Body> {
  ok: true;
  body: Body;
  /** The server's clock, if the reply gave it. */
  serverTime: number | null;
}

export interface Refusal {
  ok: false;
  failure: Failure;
  /** From `Retry-After`, in milliseconds. */
  retryAfter?: number;
}

export type Reply<Body> = Answer<Body> | Refusal;

/** The backend. No call throws: whatever goes wrong is a `Refusal`. */
export interface Api {
  login(email: string, password: string): Promise<Reply<LoginReply>>;
  health(token: string): Promise<Reply<unknown>>;
  pullMaster(token: string, since: Timestamp | null): Promise<Reply<MasterReply>>;
  uploadBatch(token: string, patients: WirePatient[]): Promise<Reply<BatchReply>>;
  withdraw(token: string, localIds: string[]): Promise<Reply<Withdrawal>>;
}

/** Whether anything at all came back, even an error page. */
export function wasAnswered(reply: Reply<unknown>): boolean {
  return reply.ok || (reply.failure.code !== 'no_connection' && reply.failure.code !== 'timeout');
}
