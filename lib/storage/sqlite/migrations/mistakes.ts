export const mistakes = `
  CREATE TABLE mistakes (
    seq INTEGER PRIMARY KEY,
    local_id TEXT NOT NULL UNIQUE,
    patient_local_id TEXT NOT NULL REFERENCES patients (local_id) ON DELETE CASCADE,
    created_by TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'pending', 'uploaded')),
    ever_claimed INTEGER NOT NULL,
    attempt_count INTEGER NOT NULL,
    retry_at INTEGER,
    grace_ends_at INTEGER,
    registry_id TEXT,
    receipt INTEGER,
    text TEXT,
    typing TEXT
  );
  -- A record's history, and its deletion.
  CREATE INDEX mistakes_by_patient ON mistakes (patient_local_id);
  -- The queue, and the banner.
  CREATE INDEX mistakes_unsent ON mistakes (seq) WHERE status = 'pending' OR typing IS NOT NULL;
  -- A registry's last receipt, and those that a restore has undone.
  CREATE INDEX mistakes_by_receipt ON mistakes (registry_id, receipt);
`;
