CREATE TABLE memberships (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  invited_email VARCHAR(254) NOT NULL,
  role ENUM('admin', 'supervisor', 'agent') NOT NULL,
  status ENUM('invited', 'active', 'removed') NOT NULL,
  -- Increases with each change of role or status, which invalidates the member's feed cursors.
  revision INT NOT NULL,
  sequence BIGINT NOT NULL,
  last_sync_at DATETIME(6) NULL,
  pending_count INT NULL,
  UNIQUE KEY memberships_user (user_id, project_id),
  UNIQUE KEY memberships_email (invited_email, project_id),
  KEY memberships_feed (project_id, sequence),
  CONSTRAINT memberships_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
