import {
  create,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
  type RawAxiosRequestHeaders,
} from 'axios';
import { gzipSync } from 'fflate';
import type { ZodType } from 'zod';

import type { Failure } from '@/lib/domain/queue/uploadState';
import { SECOND } from '@/lib/domain/time/moments';
import { errorReplySchema } from '@/lib/domain/wire/common';

import { fetchAdapter } from './fetchAdapter';
import type { FailedReply, Reply } from './reply';

const LONGEST_SILENCE = 60 * SECOND;
/** 4 kbit/s. An upload that is slower than this has stalled. */
const SLOWEST_MS_PER_BYTE = 2;

export interface TransportOptions {
  baseURL: string;
  adapter?: AxiosAdapter;
}

export interface Request<Body> extends Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data' | 'headers'> {
  token?: string;
  /** A limit on the whole request. Without one, it fails only when it stalls. */
  deadline?: number;
  /** How long nothing may arrive before that counts as a stall. */
  silence?: number;
  /** Only for a server that has said that it takes gzip. */
  compress?: boolean;
  /** Ends the request early, as a timeout. */
  signal?: AbortSignal;
  replySchema: ZodType<Body>;
}

/** Never throws: whatever goes wrong is a `FailedReply`. */
export type Transport = <Body>(request: Request<Body>) => Promise<Reply<Body>>;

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

function encode(data: unknown, compress = false): { body?: Uint8Array; headers: RawAxiosRequestHeaders } {
  // axios would call an empty POST a form.
  if (data === undefined) return { headers: { 'Content-Type': false } };
  const json = new TextEncoder().encode(JSON.stringify(data));
  const headers = { 'Content-Type': 'application/json' };
  return compress
    ? { body: gzipSync(json, { mtime: 0 }), headers: { ...headers, 'Content-Encoding': 'gzip' } }
    : { body: json, headers };
}

export function createTransport(options: TransportOptions): Transport {
  // By default axios would send the whole buffer that a byte array lies in.
  const http = create({ adapter: fetchAdapter, transformRequest: [], validateStatus: null, ...options });

  return ({ token, deadline, silence = LONGEST_SILENCE, compress, signal, replySchema, data, ...request }) => {
    const { body, headers } = encode(data, compress);
    const abort = new AbortController();
    const stop = (): void => abort.abort();
    // Not left to the adapter: if a link drops just after the headers, Expo's fetch hangs, and ignores its signal.
    const aborted = new Promise<never>((_, reject) => abort.signal.addEventListener('abort', reject));
    // A body that is going up gives no sign of progress, since the system takes it all into its buffers at once.
    let timer = setTimeout(stop, deadline ?? Math.max(silence, (body?.length ?? 0) * SLOWEST_MS_PER_BYTE));
    function onDownloadProgress(): void {
      if (deadline) return;
      clearTimeout(timer);
      timer = setTimeout(stop, silence);
    }
    if (signal?.aborted) stop();
    signal?.addEventListener('abort', stop);
    // The error is dropped here, because it holds the request's body and the token.
    const noAnswer = (): FailedReply => ({
      ok: false,
      failure: { code: abort.signal.aborted ? 'timeout' : 'no_connection' },
    });
    const authorization = token === undefined ? null : { Authorization: `Bearer ${token}` };
    const answered = http.request({
      ...request,
      data: body,
      headers: { ...request.headers, ...headers, ...authorization },
      signal: abort.signal,
      onDownloadProgress,
    });
    return Promise.race([answered, aborted])
      .then((response) => toReply(response, replySchema), noAnswer)
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', stop);
      });
  };
}
