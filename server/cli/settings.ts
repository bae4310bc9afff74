import path from 'node:path';

import { openDatabase, type DatabaseLocation } from '../database/open';
import type { Database } from '../database/tables';
import { InputError } from '../inputError';

const DEFAULT_DATA_DIR = 'registry-data';
const HIGHEST_PORT = 65_535;

/** `npm run registry` moves to the checkout before it starts; a typed path means the folder it was typed in. */
export function typedPath(typed: string): string {
  const typedIn = process.env.npm_lifecycle_event === 'registry' ? process.env.INIT_CWD : undefined;
  return path.resolve(typedIn ?? '', typed);
}

export function databaseLocation(): DatabaseLocation {
  const dataDir = process.env.DATA_DIR;
  const databaseUrl = process.env.DATABASE_URL;
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new InputError('DATABASE_URL must look like postgresql://USER:PASSWORD@HOST/DATABASE.');
  }
  return { dataDir: dataDir ? typedPath(dataDir) : path.resolve(DEFAULT_DATA_DIR), databaseUrl };
}

export interface NetworkSettings {
  host: string;
  port: number;
  trustProxy: string;
}

export function networkSettings(): NetworkSettings {
  const port = process.env.PORT || '8080';
  if (!/^\d+$/.test(port) || Number(port) > HIGHEST_PORT) {
    throw new InputError(`PORT must be a number from 0 to ${HIGHEST_PORT}.`);
  }
  return {
    host: process.env.HOST || '127.0.0.1',
    port: Number(port),
    trustProxy: process.env.TRUST_PROXY || 'loopback',
  };
}

export async function withDatabase(options: { create: boolean }, work: (db: Database) => Promise<void>): Promise<void> {
  const db = await openDatabase(databaseLocation(), options);
  try {
    await work(db);
  } finally {
    await db.destroy();
  }
}
