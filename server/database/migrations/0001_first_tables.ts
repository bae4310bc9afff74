import { sql, type Kysely } from 'kysely';

const PATIENT_COLUMNS = `
  local_id text not null,
  server_id text not null,
  site_id text not null,
  given_name text not null,
  family_name text not null,
  sex_code text not null,
  date_of_birth text,
  estimated_age_years integer,
  phone text,
  village_code text,
  id_doc_type_code text,
  id_doc_number text,
  visit_type_code text not null,
  program_code text,
  payer_code text,
  notes text,
  master_version integer not null,
  created_by text not null,
  created_at text not null,
  updated_at text not null,
  vitals_id text not null,
  weight_kg double precision,
  height_cm double precision,
  temperature_c double precision,
  systolic integer,
  diastolic integer,
  pulse_bpm integer,
  spo2_pct integer,
  resp_rate integer,
  bmi double precision,
  taken_at text not null,
  stored_at text not null,
  uploaded_by text not null`;

const STATEMENTS = [
  `create table registry (purpose text, master_version integer not null)`,
  `insert into registry values (null, 0)`,

  `create table write_locks (area text not null primary key, last_stamp_ms bigint not null)`,
  `insert into write_locks values ('accounts', 0), ('master', 0), ('patients', 0)`,

  `create table users (
    id text not null primary key,
    email text not null unique,
    role text not null,
    password_hash text not null,
    enabled integer not null,
    created_at text not null)`,

  `create table tokens (
    token_hash text not null primary key,
    user_id text not null references users (id),
    expires_at text not null)`,

  // Holds only the last few minutes, so it needs no index.
  `create table sign_in_attempts (email_hash text not null, address text not null, at text not null)`,

  `create table master_entries (
    id text not null primary key,
    list text not null,
    code text not null,
    label text not null,
    sort_order integer not null,
    active integer not null,
    region text not null,
    updated_at text not null)`,
  // Serves GET /master?since=
  `create index master_entries_by_change on master_entries (updated_at)`,

  `create table patients (${PATIENT_COLUMNS}, primary key (local_id))`,
  // Serves the export's order, its pages and --since.
  `create index patients_by_arrival on patients (stored_at, local_id)`,

  `create table superseded_patients (${PATIENT_COLUMNS}, primary key (local_id, updated_at))`,

  // No reference to patients: a withdrawal can arrive before its record.
  `create table withdrawals (
    local_id text not null primary key,
    withdrawn_at text not null,
    withdrawn_by text not null)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
