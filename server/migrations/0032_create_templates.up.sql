CREATE TABLE templates (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  pdf_layout ENUM('table', 'card', 'photoSheet') NOT NULL,
  photos_per_page TINYINT NOT NULL,
  archived BOOLEAN NOT NULL,
  draft_fields JSON NULL,
  draft_base_version_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  current_version INT NOT NULL,
  current_version_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  sequence BIGINT NOT NULL,
  PRIMARY KEY (id),
  KEY templates_by_sequence (project_id, sequence),
  CONSTRAINT templates_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
