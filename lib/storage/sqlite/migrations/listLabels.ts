export const listLabels = `
  -- A table of its own, so that a list with no labels by language takes no more room.
  CREATE TABLE master_labels (
    list TEXT NOT NULL,
    code TEXT NOT NULL,
    language TEXT NOT NULL,
    label TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (list, code, language)
  ) WITHOUT ROWID;
  -- A list's search in one language.
  CREATE INDEX master_label_names ON master_labels (list, language, search_text);

  ALTER TABLE master_pages ADD COLUMN labels TEXT NOT NULL DEFAULT '[]';
`;
