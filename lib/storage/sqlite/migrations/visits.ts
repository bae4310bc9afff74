export const visits = `
  ALTER TABLE patients ADD COLUMN estimated_age_months INTEGER;
  ALTER TABLE patients ADD COLUMN person_id TEXT;
  ALTER TABLE status_events ADD COLUMN user_id TEXT;
  ALTER TABLE unsaved_forms ADD COLUMN person_id TEXT;
  ALTER TABLE unsaved_forms ADD COLUMN taken_at TEXT;

  UPDATE stored_values SET
    key = 'recents:' || substr(key, length('habits:') + 1),
    value = json_object('village', json_object('chips', value->'recentVillages', 'byUse', value->'recentVillages'))
  WHERE key LIKE 'habits:%' AND json_valid(value);

  -- A day's records.
  CREATE INDEX patients_by_day ON patients (created_at);

  -- The counts on the list's chips, kept by triggers so that reading them never scans.
  CREATE TABLE owner_counts (
    created_by TEXT NOT NULL,
    status TEXT NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (created_by, status)
  ) WITHOUT ROWID;
  INSERT INTO owner_counts SELECT created_by, status, count(*) FROM patients GROUP BY created_by, status;
  CREATE TRIGGER owner_count_insert AFTER INSERT ON patients BEGIN
    INSERT INTO owner_counts VALUES (new.created_by, new.status, 1)
      ON CONFLICT (created_by, status) DO UPDATE SET total = total + 1;
  END;
  CREATE TRIGGER owner_count_update AFTER UPDATE OF created_by, status ON patients BEGIN
    UPDATE owner_counts SET total = total - 1 WHERE created_by = old.created_by AND status = old.status;
    INSERT INTO owner_counts VALUES (new.created_by, new.status, 1)
      ON CONFLICT (created_by, status) DO UPDATE SET total = total + 1;
  END;
  CREATE TRIGGER owner_count_delete AFTER DELETE ON patients BEGIN
    UPDATE owner_counts SET total = total - 1 WHERE created_by = old.created_by AND status = old.status;
  END;
`;
