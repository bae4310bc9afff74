import { Buffer } from 'node:buffer';

const { outside } = globalThis;

/**
 * expo/fetch's native side, after ios/Fetch/NativeResponse.swift. A reply's body is kept until the app asks for it,
 * and a link that has failed by then is never reported. Android's differs only in leaving less time for that.
 */
export function nativeFetch({ SharedObject }, calls, send) {
  const received = new WeakMap();

  async function receive(response, { status, headers, body }) {
    const reply = { status, headers, state: 'received', kept: [] };
    received.set(response, reply);
    const tell = (...event) => reply.state === 'streaming' && response.emit(...event);
    try {
      for await (const chunk of body ?? []) {
        if (reply.state === 'received') reply.kept.push(chunk);
        tell('didReceiveResponseData', Uint8Array.from(chunk));
      }
      tell('didComplete');
      reply.state = 'complete';
    } catch (error) {
      tell('didFailWithError', error.message);
      reply.state = 'failed';
    }
    response.emit('readyForJSFinalization');
  }

  // Methods and getters, since Expo's subclass calls them through `super`.
  class NativeResponse extends SharedObject {
    get status() {
      return received.get(this).status;
    }

    get _rawHeaders() {
      return [...received.get(this).headers];
    }

    startStreaming() {
      return calls.make(() => {
        const reply = received.get(this);
        const soFar = Uint8Array.from(Buffer.concat(reply.kept));
        if (reply.state === 'complete') return soFar;
        if (reply.state === 'received') {
          reply.state = 'streaming';
          this.emit('didReceiveResponseData', soFar);
        }
        return null;
      });
    }

    cancelStreaming() {}
  }

  class NativeRequest {
    #abort = new outside.AbortController();

    constructor(response) {
      this.response = response;
    }

    async start(url, { method, headers, redirect }, body) {
      const { signal } = this.#abort;
      const cancelled = new Promise((_, reject) => (signal.onabort = () => reject(new Error('Canceled'))));
      const reply = await Promise.race([send(url, { method, headers, redirect, body, signal }), cancelled]);
      void receive(this.response, reply);
    }

    cancel = () => this.#abort.abort();
  }

  return { NativeRequest, NativeResponse };
}
