export const damage = `
  -- What damage to the file cost, until a user has noted it: a row for each record, and one for each other part.
  CREATE TABLE losses (part TEXT, local_id TEXT, name TEXT, created_by TEXT, status TEXT);
  -- The records that need repair.
  CREATE INDEX patients_to_repair ON patients (created_by) WHERE draft_text = '';
`;
