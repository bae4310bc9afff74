export const visitDays = `
  DROP INDEX patients_by_day;
  -- A day's visits.
  CREATE INDEX vital_signs_by_day ON vital_signs (taken_at);
`;
