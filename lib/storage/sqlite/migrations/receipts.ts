/** Gives each uploaded record a row, and drops those of lost records. A record with a new row is sent again. */
export const ADD_MISSING_RECEIPTS = `
  DELETE FROM receipts WHERE patient_seq NOT IN (SELECT seq FROM patients WHERE status = 'uploaded')
    AND patient_seq IS NOT NULL;
  INSERT OR IGNORE INTO receipts (local_id, patient_seq, author)
    SELECT local_id, seq, created_by FROM patients WHERE status = 'uploaded';`;

export const receipts = `
  CREATE TABLE receipts (
    local_id TEXT PRIMARY KEY,
    patient_seq INTEGER,
    author TEXT,
    registry_id TEXT,
    number INTEGER,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    retry_at INTEGER,
    refused INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  -- A registry's last receipt, what it is owed in order, and the counts.
  CREATE INDEX receipts_by_registry ON receipts (registry_id, number, patient_seq);
  -- The count of resends that were refused.
  CREATE INDEX receipts_refused ON receipts (registry_id) WHERE refused;
  ${ADD_MISSING_RECEIPTS}

  -- The Pending records whose wait has ended, and the next retry.
  CREATE INDEX patients_by_retry ON patients (status, retry_at) WHERE retry_at IS NOT NULL;
  -- How long the oldest record has waited.
  CREATE INDEX patients_queued_since ON patients (updated_at) WHERE status IN ('pending', 'uploading', 'failed');
  -- The count of records that the server refused.
  CREATE INDEX patients_refused ON patients (seq) WHERE status = 'failed' AND instr(last_error, '"code":"rejected"');
`;
