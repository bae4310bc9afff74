import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  ...['patients', 'superseded_patients'].flatMap((table) => [
    `alter table ${table} add column arrived_at text not null default ''`,
    `update ${table} set arrived_at = stored_at`,
    // A record that has been edited or corrected arrived with its oldest version.
    `update ${table} set arrived_at = oldest.stored_at
      from (select local_id, min(stored_at) as stored_at from superseded_patients group by local_id) as oldest
      where oldest.local_id = ${table}.local_id`,
  ]),
  // Together these find the visits of a report's period.
  `create index patients_by_vitals_time on patients (taken_at)`,
  `create index patients_by_first_arrival on patients (arrived_at)`,
  // Finds the values that a record has had.
  `create index superseded_patients_by_record on superseded_patients (local_id)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
