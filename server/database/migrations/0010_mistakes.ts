import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  // No reference to patients: after a restore, a report can arrive before its record.
  `create table mistakes (
    id text not null primary key,
    local_id text not null,
    text text,
    reported_by text not null,
    reported_at text not null,
    received_at text not null,
    settled_at text)`,
  // Serves an erasure, and the settling of a record's reports.
  `create index mistakes_by_record on mistakes (local_id)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
