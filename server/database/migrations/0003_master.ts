import { randomUUID } from 'node:crypto';

import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table master_marks (version integer not null primary key, mark text not null unique)`,

  `drop index master_entries_by_change`,
  // Serves GET /master, by since and by cursor.
  `create index master_entries_by_change on master_entries (updated_at, id)`,

  `create table clock_returns (returned_at text not null, first_stamp text not null, last_stamp text not null)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await sql`insert into master_marks select master_version, ${randomUUID()} from registry`.execute(db);
}
