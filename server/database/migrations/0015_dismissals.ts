import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table dismissals (
    local_id text not null,
    kind text not null,
    about text not null,
    primary key (local_id, kind, about))`.execute(db);
}
