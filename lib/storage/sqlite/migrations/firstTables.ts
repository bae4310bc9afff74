export const firstTables = `
  CREATE TABLE patients (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    local_id TEXT NOT NULL UNIQUE,
    site_id TEXT NOT NULL,
    given_name TEXT NOT NULL,
    family_name TEXT NOT NULL,
    sex_code TEXT NOT NULL,
    date_of_birth TEXT,
    estimated_age_years INTEGER,
    phone TEXT,
    village_code TEXT,
    id_doc_type_code TEXT,
    id_doc_number TEXT,
    visit_type_code TEXT NOT NULL,
    program_code TEXT,
    payer_code TEXT,
    age_entered_on TEXT NOT NULL,
    master_version INTEGER NOT NULL,
    created_by TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'pending', 'uploading', 'failed', 'uploaded')),
    attempt_count INTEGER NOT NULL,
    last_error TEXT,
    retry_at INTEGER,
    claim TEXT,
    ever_claimed INTEGER NOT NULL,
    server_id TEXT,
    uploaded_at TEXT,
    born_on TEXT,
    born_estimated INTEGER,
    name_key TEXT NOT NULL,
    id_key TEXT,
    search_text TEXT NOT NULL,
    notes TEXT,
    draft_text TEXT
  );
  -- The list and its search. These two hold what a filter reads, so that it needn't load the record.
  CREATE INDEX patients_listed ON patients (seq, created_by, status, search_text);
  -- The list under a status chip, and the queue's Pending and Uploading records.
  CREATE INDEX patients_listed_by_status ON patients (status, seq, created_by, search_text);
  -- The Failed records that are due.
  CREATE INDEX patients_failed ON patients (seq, retry_at) WHERE status = 'failed';
  -- Duplicate candidates: by birth date, by name, and by ID document.
  CREATE INDEX patients_by_birth ON patients (site_id, sex_code, born_on, born_estimated, name_key, id_key, local_id);
  CREATE INDEX patients_by_name ON patients (site_id, name_key, born_on);
  CREATE INDEX patients_by_id_key ON patients (site_id, id_key) WHERE id_key IS NOT NULL;

  -- The search index of searchIndex.ts. The web build of SQLite has no FTS.
  CREATE TABLE search_grams (
    gram TEXT NOT NULL,
    block INTEGER NOT NULL,
    bits INTEGER NOT NULL,
    PRIMARY KEY (gram, block)
  ) WITHOUT ROWID;

  CREATE TABLE vital_signs (
    patient_seq INTEGER PRIMARY KEY REFERENCES patients (seq) ON DELETE CASCADE,
    id TEXT NOT NULL,
    weight_kg REAL,
    height_cm REAL,
    temperature_c REAL,
    systolic INTEGER,
    diastolic INTEGER,
    pulse_bpm INTEGER,
    spo2_pct INTEGER,
    resp_rate INTEGER,
    bmi REAL,
    taken_at TEXT NOT NULL
  );

  CREATE TABLE status_events (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    patient_local_id TEXT NOT NULL REFERENCES patients (local_id) ON DELETE CASCADE,
    from_status TEXT,
    to_status TEXT NOT NULL,
    at TEXT NOT NULL,
    message TEXT
  );
  -- A record's history, and its deletion.
  CREATE INDEX status_events_by_patient ON status_events (patient_local_id);

  -- The banner's counts, kept by triggers so that reading them never scans.
  CREATE TABLE status_counts (
    status TEXT NOT NULL,
    has_retry INTEGER NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (status, has_retry)
  ) WITHOUT ROWID;
  CREATE TRIGGER count_insert AFTER INSERT ON patients BEGIN
    INSERT INTO status_counts VALUES (new.status, new.retry_at IS NOT NULL, 1)
      ON CONFLICT (status, has_retry) DO UPDATE SET total = total + 1;
  END;
  CREATE TRIGGER count_update AFTER UPDATE OF status, retry_at ON patients BEGIN
    UPDATE status_counts SET total = total - 1 WHERE status = old.status AND has_retry = (old.retry_at IS NOT NULL);
    INSERT INTO status_counts VALUES (new.status, new.retry_at IS NOT NULL, 1)
      ON CONFLICT (status, has_retry) DO UPDATE SET total = total + 1;
  END;
  CREATE TRIGGER count_delete AFTER DELETE ON patients BEGIN
    UPDATE status_counts SET total = total - 1 WHERE status = old.status AND has_retry = (old.retry_at IS NOT NULL);
  END;

  CREATE TABLE withdrawals (local_id TEXT PRIMARY KEY);

  CREATE TABLE unsaved_forms (
    user_id TEXT NOT NULL,
    local_id TEXT NOT NULL,
    site_id TEXT NOT NULL,
    edited_version TEXT,
    holds_upload INTEGER NOT NULL,
    json TEXT NOT NULL,
    typed_at TEXT NOT NULL,
    PRIMARY KEY (user_id, local_id)
  );

  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    code TEXT NOT NULL,
    name TEXT NOT NULL,
    region TEXT NOT NULL,
    active INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE master_items (
    id TEXT NOT NULL,
    list_type TEXT NOT NULL,
    code TEXT NOT NULL,
    label TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    active INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (list_type, code)
  );
  -- A pick list in order, and its search.
  CREATE INDEX master_options ON master_items (list_type, active, sort_order, search_text);

  CREATE TABLE upload_log (seq INTEGER PRIMARY KEY, at TEXT NOT NULL, code TEXT NOT NULL, short_ids TEXT NOT NULL);

  CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
