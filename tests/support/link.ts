import { gunzipSync, gzipSync } from 'node:zlib';

import axios, { type AxiosAdapter } from 'axios';

import { createHttpApi } from '@/lib/api/api';

import type { InProcessServer } from './server';

export interface LinkReply {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

export interface LinkRequest {
  path: string;
  url: string;
  /** As JSON, even if it travels compressed. */
  body: string | undefined;
  /** Hands the request, or another body in its place, to the real server's handlers. */
  deliver(body?: string): Promise<LinkReply>;
}

/** Decides what becomes of a request. Null is a dropped connection. */
export type Link = (request: LinkRequest) => Promise<LinkReply | null>;

export const json = (status: number, body: unknown, headers?: LinkReply['headers']): LinkReply => ({
  status,
  body: JSON.stringify(body),
  headers,
});
export const webPage = (status: number): LinkReply => ({ status, body: '<html>Log in to the Wi-Fi</html>' });

/** The app's real client, joined to the real server by a link that a test controls. */
export function apiOver(link: Link, server: InProcessServer) {
  const adapter: AxiosAdapter = async (config) => {
    const path = config.url!;
    const url = axios.getUri(config);
    const compressed = config.headers.has('Content-Encoding');
    const body = config.data && Buffer.from(compressed ? gunzipSync(config.data) : config.data).toString();
    async function deliver(text = body) {
      const payload = compressed ? gzipSync(text) : text;
      const method = config.method === 'post' ? 'POST' : 'GET';
      const headers = config.headers.toJSON(true) as Record<string, string>;
      const reply = await server.app.inject({ method, url, headers, payload });
      return { status: reply.statusCode, body: reply.body };
    }
    const aborted = new Promise<null>((resolve) => config.signal?.addEventListener?.('abort', () => resolve(null)));
    const reply = await Promise.race([link({ path, url, body, deliver }), aborted]);
    if (!reply) throw new Error('No reply');
    return { status: reply.status, statusText: '', data: reply.body, headers: reply.headers ?? {}, config };
  };
  return createHttpApi({ baseURL: '', adapter });
}
