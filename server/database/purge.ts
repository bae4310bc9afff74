import { setTimeout } from 'node:timers/promises';

import { PostgresAdapter, sql } from 'kysely';

import { SECOND } from '@/lib/domain/time/moments';

import type { Database } from './tables';

const PATIENCE_MS = 30 * SECOND;
const RETRY_MS = 100;

async function until(done: () => Promise<boolean>): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS;
  while (!(await done())) {
    if (performance.now() > deadline) throw new Error('an export, a backup or another program is still reading them');
    await setTimeout(RETRY_MS);
  }
}

/** A checkpoint that waits for a reader holds up uploads, so this one soon gives way. */
async function tryCheckpoint(session: Database): Promise<boolean> {
  const usual = await sql<{ timeout: number }>`pragma busy_timeout`.execute(session);
  await sql`pragma busy_timeout = ${sql.lit(RETRY_MS)}`.execute(session);
  try {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(session);
    return rows[0]?.busy === 0;
  } finally {
    await sql`pragma busy_timeout = ${sql.lit(usual.rows[0]?.timeout)}`.execute(session);
  }
}

/** `secure_delete` would not do: earlier releases left old copies of rows in free pages. */
async function purgeSqlite(db: Database): Promise<void> {
  // If someone has run ANALYZE, this holds samples of the indexes, names among them.
  await sql`drop table if exists sqlite_stat4`.execute(db);
  await sql`vacuum`.execute(db);
  await until(() => db.connection().execute(tryCheckpoint));
}

/** A rewritten table keeps each deleted row that an older transaction could still ask for. */
async function outlastOlderTransactions(db: Database): Promise<void> {
  const { rows } = await sql<{ id: string }>`select xid(pg_current_xact_id())::text as id`.execute(db);
  const ownAge = sql`age(${rows[0]?.id}::xid)`;
  await until(async () => {
    const older = await sql`
      select 1 from pg_stat_activity
      where pid <> pg_backend_pid()
        and (age(backend_xid) > ${ownAge} or (datname = current_database() and age(backend_xmin) > ${ownAge}))`.execute(
      db,
    );
    return older.rows.length === 0;
  });
}

/**
 * The planner keeps sample values, names among them, and ANALYZE leaves those of an emptied table alone. Setting
 * a column's type, even to the same one, drops them.
 */
async function dropStatistics(db: Database, table: string): Promise<void> {
  const { rows } = await sql<{ change: string }>`
    select format('alter %I type %s', attname, atttypid::regtype) as change from pg_attribute
    where attrelid = ${table}::regclass and attnum > 0 and not attisdropped`.execute(db);
  await sql`alter table ${sql.table(table)} ${sql.join(rows.map(({ change }) => sql.raw(change)))}`.execute(db);
}

/** The write-ahead log is beyond an ordinary account's reach. */
function purgePostgres(db: Database, tables: string[]): Promise<void> {
  return db.connection().execute(async (session) => {
    // Uploads queue behind a rewrite that waits for its lock.
    await sql`set lock_timeout = ${sql.lit(PATIENCE_MS)}`.execute(session);
    try {
      await outlastOlderTransactions(session);
      for (const table of tables) await dropStatistics(session, table);
      await sql`vacuum (full, analyze) ${sql.join(tables.map((table) => sql.table(table)))}`.execute(session);
      await outlastOlderTransactions(session);
      await sql`vacuum full pg_catalog.pg_statistic`.execute(session);
    } finally {
      await sql`reset lock_timeout`.execute(session);
    }
  });
}

/** Rewrites the database's files, so that what was deleted from `tables` is not in their bytes. */
export function purgeDeletedRows(db: Database, tables: string[]): Promise<void> {
  return db.getExecutor().adapter instanceof PostgresAdapter ? purgePostgres(db, tables) : purgeSqlite(db);
}
