// Loaded by Node itself. Code in the app's realm reaches it as the global `outside`.
export { openUnkeyed, SQLCIPHER } from '../../support/deviceDatabase';
export { startTestServer } from '../../support/server';

export const { AbortController, fetch, ReadableStream, Response } = globalThis;
export const now = () => Date.now();
