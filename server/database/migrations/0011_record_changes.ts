import { createHash, randomBytes } from 'node:crypto';

import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table record_changes (number integer not null primary key, mark text not null, local_id text not null)`,
  // Finds which records of a batch the office has changed.
  `create index record_changes_by_record on record_changes (local_id)`,
  `create table seal_key (secret text not null)`,
  ...['patients', 'superseded_patients', 'erasures'].map(
    (table) => `alter table ${table} add column first_vitals_id text`,
  ),
  `create table unpurged_erasures (local_id text not null primary key)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);

  await sql`
    insert into record_changes
    select row_number() over (order by local_id), ${sql.lit(randomBytes(6).toString('base64url'))}, local_id
    from (select local_id from erasures union select local_id from patients where correction is not null) as changed
  `.execute(db);

  // From the first account's salted hash, so that a backup made before this migration gets the same key.
  const { rows } = await sql<{ hash: string }>`
    select password_hash as hash from users order by created_at, id limit 1`.execute(db);
  const secret = createHash('sha512')
    .update('seal key')
    .update(rows[0]?.hash ?? randomBytes(32));
  await sql`insert into seal_key values (${secret.digest('base64url')})`.execute(db);
}
