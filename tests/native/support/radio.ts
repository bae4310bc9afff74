const { outside } = globalThis;

export const SERVER_ADDRESS = 'https://registry.test';

/** The native sides of expo-network and expo/fetch. Requests go to the test's own server, and nowhere else. */
export class Radio {
  type = 'WIFI';
  requests = [];
  /** May answer a request in the server's place. */
  intercept = async (_request) => null;

  constructor(serverUrl) {
    this.serverUrl = serverUrl;
  }

  // Not reachable, as Android says of a clinic's own network.
  state = () => ({ type: this.type, isConnected: this.type !== 'NONE', isInternetReachable: false });

  async #send(url, { redirect, ...init }) {
    if (this.type === 'NONE') throw new Error('Unable to resolve host');
    const request = { url, ...init };
    this.requests.push(request);
    let reply = await this.intercept(request);
    if (!reply && !url.startsWith(`${SERVER_ADDRESS}/`)) throw new Error('Unable to resolve host');
    reply ??= await outside.fetch(url.replace(SERVER_ADDRESS, this.serverUrl), { ...init, redirect: 'manual' });
    const location = reply.headers.get('location');
    if (!location || redirect === 'manual') return reply;
    if (redirect === 'error') throw new Error('Redirect is not allowed');
    return this.#send(location, { redirect, ...init });
  }

  fetchModule({ SharedObject }) {
    const send = (url, init) => this.#send(url, init);
    const replies = new WeakMap();

    // Methods and getters, since Expo's subclass calls them through `super`.
    class NativeResponse extends SharedObject {
      get status() {
        return replies.get(this).status;
      }
      get _rawHeaders() {
        return [...replies.get(this).headers];
      }
      text() {
        return replies.get(this).text();
      }
      async startStreaming() {
        const stream = async () => {
          for await (const chunk of replies.get(this).body ?? [])
            this.emit('didReceiveResponseData', Uint8Array.from(chunk));
          this.emit('didComplete');
        };
        stream().catch((error) => this.emit('didFailWithError', error.message));
        return null;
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
        replies.set(this.response, reply);
      }

      cancel = () => this.#abort.abort();
    }
    return { NativeRequest, NativeResponse };
  }
}
