import { createHash, randomUUID } from 'node:crypto';

import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table registry_identity (id text not null)`,
  `create table receipts (device_id text not null primary key, number integer not null)`,
  `create table storage_probe (padding text not null)`,
  `insert into storage_probe values ('')`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  // From the first account's random ID, so that a backup made before this migration is still the same registry.
  const { rows } = await sql<{ id: string }>`select id from users order by created_at, id limit 1`.execute(db);
  const digest = createHash('sha256').update(rows[0]?.id ?? randomUUID());
  await sql`insert into registry_identity values (${digest.digest('hex').slice(0, 16)})`.execute(db);
}
