import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table unlike_visits (erased_id text not null, local_id text not null, primary key (erased_id, local_id))
  `.execute(db);
}
