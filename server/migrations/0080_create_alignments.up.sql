CREATE TABLE alignments (
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The Alignment as served. It is text, because no query reads into it and it can reach 9 MB.
  document MEDIUMTEXT NOT NULL,
  PRIMARY KEY (project_id),
  CONSTRAINT alignments_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
