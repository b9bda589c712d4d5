CREATE TABLE record_events (
  id BIGINT NOT NULL AUTO_INCREMENT,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  record_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  type ENUM('created', 'submitted', 'returned', 'approved', 'excluded', 'included') NOT NULL,
  -- NULL after the deletion of the account.
  actor_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  occurred_at DATETIME(6) NOT NULL,
  comment VARCHAR(2000) NULL,
  changes JSON NULL,
  -- On a return, the content that was returned, which the resubmission is compared with.
  returned_content JSON NULL,
  PRIMARY KEY (id),
  KEY record_events_by_record (record_id),
  KEY record_events_by_actor (actor_id),
  CONSTRAINT record_events_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
