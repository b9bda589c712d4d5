-- The normalized text that a search matches. It has the key of record_facts, so that a search reads
-- both tables in order, and is apart from it to keep that table narrow.
CREATE TABLE record_texts (
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(6) NOT NULL,
  record_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  search_text MEDIUMBLOB NOT NULL,
  PRIMARY KEY (project_id, created_at, record_id),
  CONSTRAINT record_texts_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
