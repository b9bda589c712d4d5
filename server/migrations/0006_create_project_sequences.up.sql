CREATE TABLE project_sequences (
  -- No foreign key: the row outlives its project, so that a queued edit cannot create it again.
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  sequence BIGINT NOT NULL DEFAULT 0,
  record_number INT NOT NULL DEFAULT 0
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
