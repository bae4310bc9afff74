import { PostgresDialect, type Dialect } from 'kysely';
import { Pool } from 'pg';

import { MINUTE, SECOND } from '@/lib/domain/time';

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
