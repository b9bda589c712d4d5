CREATE TABLE catalogs (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  sequence BIGINT NOT NULL,
  PRIMARY KEY (id),
  KEY catalogs_by_sequence (project_id, sequence),
  CONSTRAINT catalogs_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
