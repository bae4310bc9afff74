export const officeChanges = `
  -- The office's word on whose visit a record is. A first visit is linked to itself.
  CREATE TABLE office_links (local_id TEXT PRIMARY KEY, person_id TEXT NOT NULL) WITHOUT ROWID;
  -- A person's visits.
  CREATE INDEX office_links_by_person ON office_links (person_id);

  CREATE TABLE office_seals (local_id TEXT PRIMARY KEY, seal TEXT NOT NULL) WITHOUT ROWID;
`;
