import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { createHttpApi } from '@/lib/api/api';
import { createTransport } from '@/lib/api/transport';

async function clientOf(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return createHttpApi({ baseURL: `http://127.0.0.1:${server.address().port}` });
}

test.each([
  [200, '<html>Log in</html>', 'unreadable'],
  [200, '{"results":[{"localId":', 'unreadable'],
  [200, '{}', 'unreadable'],
  [307, '', 'unexpected_status'],
  [401, '<html>Proxy</html>', 'unexpected_status'],
  [401, '{"error":"No"}', 'unauthorized'],
  [403, '<html>Firewall</html>', 'unexpected_status'],
  [413, '<html>Too large</html>', 'bad_request'],
  [503, '', 'server_error'],
])('%i with %s is %s', async (status, body, code) => {
  const api = await clientOf((_, response) => response.writeHead(status, { location: '/elsewhere' }).end(body));
  expect((await api.uploadBatch('token', [])).failure.code).toBe(code);
});

test.each([301, 302, 303, 307, 308])('a %i is refused by fetch, since nothing else on a phone can', async (status) => {
  const paths = [];
  const api = await clientOf(({ url }, response) => {
    paths.push(url);
    response.writeHead(url === '/elsewhere' ? 200 : status, { location: '/elsewhere' }).end();
  });
  const fetched = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetched.mockRestore());
  expect((await api.login('a@example.org', 'secret')).failure.code).toBe('unexpected_status');
  expect(paths).toEqual(['/auth/login']);
  expect(fetched).toHaveBeenCalledOnce();
});

test('a dropped connection is a plain code, with no token or body in it', async () => {
  const api = await clientOf((request) => request.socket.destroy());
  expect(await api.uploadBatch('token', [])).toEqual({ ok: false, failure: { code: 'no_connection' } });
});

test.each([
  [{ 'retry-after': '90' }, 90_000],
  [{ 'retry-after': 'Wed, 06 Jan 2010 12:02:00 GMT', date: 'Wed, 06 Jan 2010 12:00:00 GMT' }, 120_000],
  [{}, undefined],
])('%j means a wait of %s ms', async (headers, retryAfter) => {
  const api = await clientOf((_, response) => response.writeHead(429, headers).end());
  expect(await api.uploadBatch('token', [])).toMatchObject({ failure: { code: 'rate_limited' }, retryAfter });
});

test('a body that never ends is cut off at the deadline', async () => {
  let began;
  const beginning = new Promise((resolve) => (began = resolve));
  const api = await clientOf((_, response) => response.writeHead(200).write('{"ok":', began));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const reply = api.health('token');
  await beginning;
  vi.advanceTimersByTime(5000);
  expect((await reply).failure.code).toBe('timeout');
});

/** A client whose requests never end, whatever their signal says, as Expo's `fetch` can leave them. */
function deafClient() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const send = createTransport({ baseURL: 'https://registry.test', adapter: () => new Promise(() => undefined) });
  return (request) => send({ url: '/patients/batch', replySchema: z.unknown(), ...request });
}

test.each([{ deadline: 5000 }, { silence: 5000 }])(
  'a request that ignores our abort still ends at %j',
  async (limit) => {
    const reply = deafClient()(limit);
    await vi.advanceTimersByTimeAsync(5000);
    expect(await reply).toEqual({ ok: false, failure: { code: 'timeout' } });
  },
);

test('it also ends when its caller stops it, before it starts or after', async () => {
  const send = deafClient();
  const caller = new AbortController();
  const early = send({ signal: caller.signal });
  await vi.advanceTimersByTimeAsync(1);
  caller.abort();
  const replies = await Promise.all([early, send({ signal: caller.signal })]);
  expect(replies.map(({ failure }) => failure.code)).toEqual(['timeout', 'timeout']);
  expect(vi.getTimerCount()).toBe(0);
});
