import { sql, type Kysely } from 'kysely';

/** Ends the tokens of disabled accounts, which enabling would otherwise bring back. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`update tokens set expires_at = '1970-01-01T00:00:00.000Z'
    where user_id in (select id from users where enabled = 0)`.execute(db);
}
