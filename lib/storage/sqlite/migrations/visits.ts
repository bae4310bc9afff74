export const visits = `
  ALTER TABLE patients ADD COLUMN estimated_age_months INTEGER;
  ALTER TABLE patients ADD COLUMN person_id TEXT;
  ALTER TABLE status_events ADD COLUMN user_id TEXT;
`;
