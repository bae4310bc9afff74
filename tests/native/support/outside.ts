// Loaded by Node itself, not by Jest. Tests reach it as the global `outside`.
export { setTimeout as sleep } from 'node:timers/promises';

export { openUnkeyed, SQLCIPHER } from '../../support/deviceDatabase';
export { startTestServer } from '../../support/server';

export const { AbortController, fetch, ReadableStream, Response } = globalThis;
