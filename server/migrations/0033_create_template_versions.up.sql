CREATE TABLE template_versions (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  template_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  version INT NOT NULL,
  fields JSON NOT NULL,
  published_at DATETIME(6) NOT NULL,
  sequence BIGINT NOT NULL,
  PRIMARY KEY (id),
  UNIQUE KEY template_versions_by_version (template_id, version),
  KEY template_versions_by_sequence (project_id, sequence),
  CONSTRAINT template_versions_template FOREIGN KEY (template_id) REFERENCES templates (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
