import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table users add column tokens_ended_at text not null default '1970-01-01T00:00:00.000Z'`.execute(db);
}
