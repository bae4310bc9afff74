import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table master_entries add column labels text not null default ''`.execute(db);
}
