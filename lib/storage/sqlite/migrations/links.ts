export const links = `
  ALTER TABLE patients ADD COLUMN origins TEXT;
  ALTER TABLE unsaved_forms ADD COLUMN origins TEXT;

  -- The link of each deleted record that other visits are joined through.
  CREATE TABLE deleted_links (local_id TEXT PRIMARY KEY, person_id TEXT NOT NULL) WITHOUT ROWID;
  -- A person's visits.
  CREATE INDEX deleted_links_by_person ON deleted_links (person_id);
`;
