import { PostgresAdapter, sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Otherwise SQLite keeps each row twice: in the table and in its key.
  const keyOnly = db.getExecutor().adapter instanceof PostgresAdapter ? '' : 'without rowid';
  const statements = [
    `create table key_marks (
      kind text not null primary key,
      stored_at text not null,
      place_in_batch integer not null,
      local_id text not null)`,

    `create table search_keys (
      number integer not null primary key,
      local_id text not null unique,
      name_key text not null,
      search_text text not null,
      joined_names text not null,
      taken_at text not null)`,
    `create table name_words (word text not null, number integer not null, primary key (word, number)) ${keyOnly}`,
    `create table word_variants (word text not null, variant text not null, primary key (word, variant)) ${keyOnly}`,
    `create index word_variants_by_variant on word_variants (variant)`,

    `create table match_keys (
      local_id text not null primary key,
      decisive_keys text not null,
      one_word_keys text not null,
      other_keys text not null,
      traits text not null,
      likeness text not null,
      born_on text not null,
      visit text not null)`,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
}
