-- One row per chosen catalog item. created_at completes the primary key of record_facts.
CREATE TABLE record_choices (
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  field_key VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  code VARBINARY(256) NOT NULL,
  created_at DATETIME(6) NOT NULL,
  record_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (project_id, field_key, code, created_at, record_id),
  KEY record_choices_by_record (record_id),
  CONSTRAINT record_choices_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
