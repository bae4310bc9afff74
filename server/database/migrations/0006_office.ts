import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table devices (
    device_id text not null primary key,
    user_id text not null,
    app_version text not null,
    waiting integer not null,
    contacted_at text not null)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
