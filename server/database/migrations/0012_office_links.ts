import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table link_decisions (decision integer not null primary key, local_id text not null, other_id text)`,

  `create table office_links (
    local_id text not null,
    decision integer not null references link_decisions (decision) on delete cascade,
    person_id text,
    primary key (local_id, decision))`,
  // Finds the visits that are linked to a record.
  `create index office_links_by_link on office_links (person_id) where person_id is not null`,
  // Serves taking a decision back, and the pairs that were parted.
  `create index office_links_by_decision on office_links (decision)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
