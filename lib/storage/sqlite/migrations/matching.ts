import { FORGET_KEYS } from '../rebuildKeys';

export const matching = `
  DROP INDEX patients_listed;
  DROP INDEX patients_listed_by_status;
  DROP INDEX patients_by_birth;
  DROP INDEX patients_by_name;
  DROP INDEX patients_by_id_key;
  ALTER TABLE patients ADD COLUMN phone_key TEXT;
  ALTER TABLE patients ADD COLUMN joined_names TEXT NOT NULL DEFAULT '';

  -- The names that are on the phone, under each variant of their sound, for near spellings.
  CREATE TABLE name_variants (variant TEXT NOT NULL, word TEXT NOT NULL, PRIMARY KEY (variant, word)) WITHOUT ROWID;

  -- Duplicate candidates. born_on is '' where the birth is unknown.
  CREATE TABLE match_keys (
    match_key TEXT NOT NULL,
    born_on TEXT NOT NULL,
    seq INTEGER NOT NULL,
    PRIMARY KEY (match_key, born_on, seq)
  ) WITHOUT ROWID;

  -- How common each name, village, phone and ID number is.
  CREATE TABLE trait_counts (trait TEXT PRIMARY KEY, people INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TRIGGER forget_trait AFTER UPDATE ON trait_counts WHEN new.people = 0 BEGIN
    DELETE FROM trait_counts WHERE trait = new.trait;
  END;

  -- The list and its search. These two hold what a filter reads, so that it needn't load the record.
  CREATE INDEX patients_listed ON patients (seq, created_by, status, search_text, joined_names);
  -- The list under a status chip, and the queue's Pending and Uploading records.
  CREATE INDEX patients_listed_by_status ON patients (status, seq, created_by, search_text, joined_names);
  -- A person's return visits.
  CREATE INDEX patients_by_person ON patients (person_id) WHERE person_id IS NOT NULL;
  ${FORGET_KEYS}`;
