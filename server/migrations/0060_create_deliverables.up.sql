CREATE TABLE deliverables (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  format ENUM('pdf', 'xlsx', 'kml') NOT NULL,
  status ENUM('queued', 'running', 'done', 'failed') NOT NULL,
  name VARCHAR(255) NOT NULL,
  query_filters JSON NOT NULL,
  record_ids JSON NOT NULL,
  record_count INT NOT NULL,
  -- Large jobs have a queue of their own, so that they never delay small ones.
  is_large BOOLEAN NOT NULL,
  progress DOUBLE NOT NULL DEFAULT 0,
  files JSON NOT NULL,
  notes JSON NOT NULL,
  error VARCHAR(40) NULL,
  -- The attempt that holds the lease, or that wrote the files.
  attempt_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  -- When a worker may claim the job: its creation, or the end of a lease. NULL once it has ended.
  due_at DATETIME(6) NULL,
  created_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(6) NOT NULL,
  link_expires_at DATETIME(6) NOT NULL,
  link_revoked_at DATETIME(6) NULL,
  withdrawn_at DATETIME(6) NULL,
  sequence BIGINT NOT NULL DEFAULT 0,
  KEY deliverables_by_sequence (project_id, sequence),
  KEY deliverables_due (is_large, due_at),
  FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
