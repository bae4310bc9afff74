import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table devices (
    device_id text not null primary key,
    user_id text not null,
    app_version text not null,
    waiting integer not null,
    contacted_at text not null)`,

  `create table erasures (local_id text not null primary key, server_id text not null, person_id text)`,

  ...['patients', 'superseded_patients'].flatMap((table) => [
    `alter table ${table} add column place_in_batch integer not null default 0`,
    `alter table ${table} add column correction text`,
  ]),

  // The order within earlier batches was not kept. The phone's own times are the best sign of it.
  `update patients set place_in_batch = ranked.place
    from (
      select local_id, row_number() over (partition by stored_at order by created_at) - 1 as place from patients
    ) as ranked
    where ranked.local_id = patients.local_id`,
  `drop index patients_by_arrival`,
  `create index patients_by_arrival on patients (stored_at, place_in_batch, local_id)`,

  // A correction keeps the phone's updated_at, so that is no longer a key. SQLite can drop a key only by a copy.
  `create table unkeyed as select * from superseded_patients`,
  `drop table superseded_patients`,
  `alter table unkeyed rename to superseded_patients`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
