const keyOf = (row: string): string =>
  `${row}.created_by, ${row}.status, coalesce(${row}.retry_at, ${row}.grace_ends_at) IS NOT NULL`;

const COUNT_NEW = `
  INSERT INTO status_counts VALUES (${keyOf('new')}, 1)
    ON CONFLICT (created_by, status, has_timer) DO UPDATE SET total = total + 1;`;
const UNCOUNT_OLD = `
  UPDATE status_counts SET total = total - 1 WHERE (created_by, status, has_timer) = (${keyOf('old')});`;

export const gracePeriod = `
  DROP TRIGGER count_insert;
  DROP TRIGGER count_update;
  DROP TRIGGER count_delete;
  DROP TRIGGER owner_count_insert;
  DROP TRIGGER owner_count_update;
  DROP TRIGGER owner_count_delete;
  DROP TABLE status_counts;
  DROP TABLE owner_counts;

  ALTER TABLE patients ADD COLUMN grace_ends_at INTEGER;
  UPDATE patients SET grace_ends_at = retry_at, retry_at = NULL WHERE status = 'pending' AND retry_at IS NOT NULL;
  -- The records whose grace period has ended.
  CREATE INDEX patients_in_grace ON patients (grace_ends_at) WHERE grace_ends_at IS NOT NULL;

  -- The counts of the banner and the chips, kept by triggers so that reading them never scans.
  CREATE TABLE status_counts (
    created_by TEXT NOT NULL,
    status TEXT NOT NULL,
    has_timer INTEGER NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (created_by, status, has_timer)
  ) WITHOUT ROWID;
  INSERT INTO status_counts SELECT ${keyOf('patients')}, count(*) FROM patients GROUP BY 1, 2, 3;
  CREATE TRIGGER count_insert AFTER INSERT ON patients BEGIN ${COUNT_NEW} END;
  CREATE TRIGGER count_update AFTER UPDATE OF created_by, status, retry_at, grace_ends_at ON patients
    BEGIN ${UNCOUNT_OLD} ${COUNT_NEW} END;
  CREATE TRIGGER count_delete AFTER DELETE ON patients BEGIN ${UNCOUNT_OLD} END;

  UPDATE stored_values SET value = replace(value, '"phoneTime"', '"deviceTime"') WHERE key = 'clockReading';
`;
