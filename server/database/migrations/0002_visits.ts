import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const table of ['patients', 'superseded_patients']) {
    await sql.raw(`alter table ${table} add column estimated_age_months integer`).execute(db);
    await sql.raw(`alter table ${table} add column person_id text`).execute(db);
  }
}
