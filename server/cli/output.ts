import { randomUUID } from 'node:crypto';
import { closeSync, createWriteStream, fstatSync, openSync, renameSync, rmSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';

import { OWNER_ONLY_FILE } from '../database/sqlite';
import { InputError } from '../inputError';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Redirected to a file, `process.stdout` takes a write that a full disk cut short for a whole one. */
export function standardOutput(): Writable {
  const { fd } = process.stdout;
  return fstatSync(fd).isFile() ? createWriteStream('', { fd, autoClose: false }) : process.stdout;
}

async function syncToDisk(file: string): Promise<void> {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** `fill` writes an owner-only file, which gets its name only once it is whole, and is removed on a failure or a stop. */
export async function writeWholeFile(file: string, fill: (partial: string) => Promise<void>): Promise<void> {
  if (!statSync(path.dirname(file), { throwIfNoEntry: false })?.isDirectory()) {
    throw new InputError(`There is no folder ${path.dirname(file)}.`);
  }
  if (statSync(file, { throwIfNoEntry: false })?.isFile() === false) throw new InputError(`${file} is not a file.`);

  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  const cleanUp = (): void => {
    rmSync(partial, { force: true });
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
  };
  const stop = (signal: NodeJS.Signals): void => {
    cleanUp();
    process.kill(process.pid, signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  try {
    closeSync(openSync(partial, 'wx', OWNER_ONLY_FILE));
    await fill(partial);
    await syncToDisk(partial);
    renameSync(partial, file);
  } finally {
    cleanUp();
  }
}

/** Unlike the default flags, these never make the file again once it has been removed. */
export function streamInto(partial: string): Writable {
  return createWriteStream(partial, { flags: 'r+' });
}
