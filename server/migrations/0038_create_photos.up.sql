-- One row per file that a record lists or once listed.
CREATE TABLE photos (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  record_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  sha256 CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- content_type and stored_at are NULL until the file is stored.
  content_type VARCHAR(20) NULL,
  stored_at DATETIME(6) NULL,
  is_rendition_pending BOOLEAN NOT NULL DEFAULT FALSE,
  PRIMARY KEY (id),
  KEY photos_by_record (record_id),
  KEY photos_by_pending_rendition (is_rendition_pending, stored_at),
  CONSTRAINT photos_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
