import { gunzipSync } from 'node:zlib';

import { onTestFinished, vi } from 'vitest';

import { createHttpApi } from '@/lib/api/api';

import type { Clinic } from './clinic';
import { fakeTimers } from './fakeTimers';

const PACKET_BYTES = 1400;
const STEP = 100;

/** Relaunches the clinic's app on its real transport, over a `fetch` that takes as long as the bytes need, on fake timers. */
export async function overSlowLink(clinic: Clinic, kilobitsPerSecond: number) {
  let serverAtWork: Promise<unknown> | undefined;
  const link = {
    elapsed: 0,
    bytesUp: 0,
    bytesDown: 0,
    /** What becomes of each packet. */
    fate: (): 'arrives' | 'reset' | 'silence' => 'arrives',
    /** Moves time on until `job` ends. It stands still while the server works. */
    async finish<Result>(job: Promise<Result>) {
      let ended = false;
      const result = job.finally(() => (ended = true));
      for (; !ended; link.elapsed += STEP) {
        await serverAtWork;
        await wait(STEP);
      }
      return result;
    },
  };

  const carry = (bytes: number, signal: AbortSignal) =>
    new Promise<void>((resolve, reject) => {
      const fate = link.fate();
      if (fate === 'reset' || signal.aborted) reject(new Error('Reset'));
      if (fate === 'arrives') setTimeout(resolve, (bytes * 8) / kilobitsPerSecond);
      signal.onabort = () => reject(new Error('Aborted'));
    });

  vi.stubGlobal('fetch', async (url: string, { method, headers, body, signal }: any) => {
    await carry(body?.length ?? 0, signal);
    link.bytesUp += body?.length ?? 0;
    const request = {
      url,
      method,
      headers: { ...headers, 'accept-encoding': 'gzip' },
      payload: body && Buffer.from(body),
    };
    const reply = await (serverAtWork = Promise.resolve(clinic.server.app.inject(request)));
    const packed = reply.rawPayload;
    const text = reply.headers['content-encoding'] ? gunzipSync(packed) : packed;
    const textAt = (offset: number) => Math.round((offset / packed.length) * text.length);
    let sent = 0;
    const stream = new ReadableStream({
      async pull(controller) {
        const bytes = Math.min(PACKET_BYTES, packed.length - sent);
        await carry(bytes, signal);
        link.bytesDown += bytes;
        controller.enqueue(text.subarray(textAt(sent), textAt((sent += bytes))));
        if (sent === packed.length) controller.close();
      },
    });
    return new Response(stream, { status: reply.statusCode });
  });
  onTestFinished(() => void vi.unstubAllGlobals());

  clinic.app = await clinic.device.launch(createHttpApi({ baseURL: '' }));
  const wait = fakeTimers();
  return link;
}
