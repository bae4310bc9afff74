import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { PostgresDialect, type Dialect } from 'kysely';
import { Pool } from 'pg';

import { MINUTE, SECOND } from '@/lib/domain/time/moments';

import { InputError } from '../inputError';

export function postgresDialect(connectionString: string): Dialect {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 20 * SECOND,
    // Frees the write lock of a server process that lost its network in mid-transaction.
    idle_in_transaction_session_timeout: 5 * MINUTE,
  });
  // A lost connection fails the query that uses it, and the pool replaces it. Unheard, these events end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

/** Writes what `pg_restore` reads. */
export async function dumpPostgres(databaseUrl: string, output: Writable): Promise<void> {
  // Every user of the machine can read a program's arguments, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const dump = spawn('pg_dump', ['--format=custom', `--dbname=${url.href}`], {
    env: password ? { ...process.env, PGPASSWORD: password } : process.env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(dump, 'close').catch(() => {
    throw new InputError('pg_dump could not be started. Install the package postgresql-client.');
  });
  await Promise.all([ended, pipeline(dump.stdout, output)]);
  if (dump.exitCode !== 0) throw new InputError('pg_dump failed, so no backup was written.');
}
