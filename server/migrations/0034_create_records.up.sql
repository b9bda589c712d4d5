-- This row is written while the project counter is locked, so it has few indexes. The rows of
-- record_facts, record_choices, record_events and photos are written before the lock is taken,
-- which is why they have no foreign key to this table.
CREATE TABLE records (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  author_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  sequence BIGINT NOT NULL,
  -- The Record of the API as JSON, which the change feed serves without decoding it.
  document MEDIUMBLOB NOT NULL,
  PRIMARY KEY (id),
  KEY records_by_sequence (project_id, sequence),
  KEY records_by_author (author_id, project_id, sequence),
  CONSTRAINT records_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
