// A download that is under way starts again, since its pages go.
export const listVersions = `
  DROP TABLE master_pages;
  DELETE FROM stored_values WHERE key = 'masterDownload';

  ALTER TABLE master_items RENAME TO old_items;
  CREATE TABLE master_items (
    list_type TEXT NOT NULL,
    code TEXT NOT NULL,
    pull INTEGER NOT NULL,
    id TEXT NOT NULL,
    site_code TEXT,
    label TEXT NOT NULL,
    region TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    active INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (list_type, code, pull)
  );
  INSERT INTO master_items
    SELECT 'site', id, 0, id, code, name, region, 0, active, updated_at, search_text FROM sites UNION ALL
    SELECT list_type, code, 0, id, NULL, label, region, sort_order, active, updated_at, search_text FROM old_items;
  DROP TABLE sites;
  DROP TABLE old_items;
  -- A list in order, and its search.
  CREATE INDEX master_options ON master_items (list_type, active, sort_order, search_text, pull);
  -- A list's names that begin with what was typed.
  CREATE INDEX master_names ON master_items (list_type, active, search_text, pull);

  -- A table of its own, so that a list with no labels by language takes no more room.
  CREATE TABLE master_labels (
    list_type TEXT NOT NULL,
    code TEXT NOT NULL,
    pull INTEGER NOT NULL,
    language TEXT NOT NULL,
    label TEXT NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (list_type, code, pull, language)
  ) WITHOUT ROWID;
  -- A list's search in one language.
  CREATE INDEX master_label_names ON master_labels (list_type, language, search_text);
`;
