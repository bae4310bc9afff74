import { create, type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { SECOND } from '@/lib/domain/time';
import type { Failure } from '@/lib/domain/uploadState';
import {
  batchReplySchema,
  errorReplySchema,
  healthReplySchema,
  loginReplySchema,
  masterReplySchema,
  withdrawalSchema,
} from '@/lib/domain/wire';

import type { Api, Refusal, Reply } from './api';

const HEALTH_DEADLINE = 5 * SECOND;
const LOGIN_DEADLINE = 30 * SECOND;
const TRANSFER_DEADLINE = 60 * SECOND;

function failureCode({ status, data }: AxiosResponse): Failure['code'] {
  // A proxy or a Wi-Fi login page can say 401 or 403 too, and must not sign anyone out.
  const fromApi = errorReplySchema.safeParse(data).success;
  if (status === 401 && fromApi) return 'unauthorized';
  if (status === 403 && fromApi) return 'forbidden';
  if (status === 429) return 'rate_limited';
  if (status === 404) return 'not_found';
  if ([400, 413, 422].includes(status)) return 'bad_request';
  return status >= 500 ? 'server_error' : 'unexpected_status';
}

function headerTime(response: AxiosResponse, name: string): number | null {
  return Date.parse(String(response.headers[name])) || null;
}

/** `Retry-After` is a number of seconds or a date, and a date is by the server's clock. */
function retryAfterOf(response: AxiosResponse): number | undefined {
  const header = String(response.headers['retry-after']);
  if (/^\d+$/.test(header)) return Number(header) * SECOND;
  const [until, now] = [headerTime(response, 'retry-after'), headerTime(response, 'date')];
  return until && now ? until - now : undefined;
}

function toReply<Body>(response: AxiosResponse, schema: ZodType<Body>): Reply<Body> {
  if (response.status !== 200) {
    const failure = { code: failureCode(response), detail: `HTTP ${response.status}` };
    return { ok: false, failure, retryAfter: retryAfterOf(response) };
  }
  // axios resolves HTML and cut-off JSON as a 200 like any other.
  const body = schema.safeParse(response.data);
  return body.success
    ? { ok: true, body: body.data, serverTime: headerTime(response, 'date') }
    : { ok: false, failure: { code: 'unreadable' } };
}

export function createHttpApi(options: { baseURL: string; adapter?: AxiosAdapter }): Api {
  const http = create({ ...options, maxRedirects: 0, validateStatus: null });

  async function call<Body>(
    request: AxiosRequestConfig,
    deadline: number,
    schema: ZodType<Body>,
  ): Promise<Reply<Body>> {
    // A body that drips in outlives axios's own `timeout`.
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), deadline);
    // The error is dropped here, because it holds the request's body and the token.
    const noAnswer = (): Refusal => ({
      ok: false,
      failure: { code: abort.signal.aborted ? 'timeout' : 'no_connection' },
    });
    return http
      .request({ ...request, signal: abort.signal })
      .then((response) => toReply(response, schema), noAnswer)
      .finally(() => clearTimeout(timer));
  }

  const as = (token: string): AxiosRequestConfig => ({ headers: { Authorization: `Bearer ${token}` } });

  return {
    login: (email, password) =>
      call({ method: 'POST', url: '/auth/login', data: { email, password } }, LOGIN_DEADLINE, loginReplySchema),
    health: (token) => call({ ...as(token), url: '/health' }, HEALTH_DEADLINE, healthReplySchema),
    pullMaster: (token, since) =>
      call({ ...as(token), url: '/master', params: { since } }, TRANSFER_DEADLINE, masterReplySchema),
    uploadBatch: (token, patients) =>
      call(
        { ...as(token), method: 'POST', url: '/patients/batch', data: { patients } },
        TRANSFER_DEADLINE,
        batchReplySchema,
      ),
    withdraw: (token, localIds) =>
      call(
        { ...as(token), method: 'POST', url: '/patients/withdraw', data: { localIds } },
        TRANSFER_DEADLINE,
        withdrawalSchema,
      ),
  };
}
