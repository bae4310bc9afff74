import { nativeFetch } from './nativeFetch';
import { SERVER_ADDRESS } from './serverAddress';

const { outside } = globalThis;

/** The native sides of expo-network and expo/fetch. Requests go to the test's own server, and nowhere else. */
export class Radio {
  type = 'WIFI';
  requests = [];
  /** May answer a request in the server's place. */
  intercept = async (_request) => null;
  #serverUrl;
  #calls;

  constructor(serverUrl, calls) {
    this.#serverUrl = serverUrl;
    this.#calls = calls;
  }

  // Not reachable, as Android says of a clinic's own network.
  state = () => ({ type: this.type, isConnected: this.type !== 'NONE', isInternetReachable: false });

  fetchModule(expo) {
    return nativeFetch(expo, this.#calls, (url, init) => this.#send(url, init));
  }

  /** The server gets the next request for `path`, and the link drops between its reply's headers and body. */
  dropAfterHeaders(path) {
    this.intercept = async (request) => {
      if (!request.url.endsWith(path)) return null;
      this.intercept = async () => null;
      const body = new outside.ReadableStream({ start: (stream) => stream.error(new Error('Connection lost')) });
      return new outside.Response(body, await this.#askServer(request));
    };
  }

  async #send(url, { redirect, ...init }) {
    if (this.type === 'NONE') throw new Error('Unable to resolve host');
    const request = { url, ...init };
    this.requests.push(request);
    const reply = (await this.intercept(request)) ?? (await this.#askServer(request));
    const location = reply.headers.get('location');
    if (!location || redirect === 'manual') return reply;
    if (redirect === 'error') throw new Error('Redirect is not allowed');
    return this.#send(location, { redirect, ...init });
  }

  #askServer({ url, ...init }) {
    return this.#calls.make(async () => {
      if (!url.startsWith(`${SERVER_ADDRESS}/`)) throw new Error('Unable to resolve host');
      const reply = await outside.fetch(url.replace(SERVER_ADDRESS, this.#serverUrl), { ...init, redirect: 'manual' });
      // Read here, so that the app's clock waits for the whole reply.
      return new outside.Response(reply.body && (await reply.arrayBuffer()), reply);
    });
  }
}
