import { sql, type Kysely } from 'kysely';

const LINKED_TABLES = ['patients', 'erasures', 'withdrawn_links'];

const STATEMENTS = [
  // Records withdrawn before now need no row: their links are still in `patients` or `erasures`.
  `create table withdrawn_links (local_id text not null primary key, person_id text)`,
  // These find the visits that are linked to a record.
  ...LINKED_TABLES.map((table) => `create index ${table}_by_link on ${table} (person_id) where person_id is not null`),
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
