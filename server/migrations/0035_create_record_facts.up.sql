-- One narrow row per record with what queries filter and aggregate. Every secondary index ends
-- with the primary key, so each one also covers the date filter and the default order.
CREATE TABLE record_facts (
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(6) NOT NULL,
  record_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  status ENUM('draft', 'submitted', 'returned', 'approved') NOT NULL,
  is_excluded BOOLEAN NOT NULL,
  template_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  template_version_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  author_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  km DOUBLE NULL,
  km_end DOUBLE NULL,
  approved_at DATETIME(6) NULL,
  aggregated_values MEDIUMBLOB NOT NULL,
  PRIMARY KEY (project_id, created_at, record_id),
  KEY record_facts_by_status (project_id, is_excluded, status),
  KEY record_facts_by_template (project_id, template_id, is_excluded, status),
  KEY record_facts_by_author (project_id, author_id, is_excluded, status),
  KEY record_facts_by_km (project_id, is_excluded, km, record_id, status),
  KEY record_facts_by_km_range (project_id, is_excluded, km_end, km, status),
  KEY record_facts_by_approval (project_id, approved_at, is_excluded, status),
  CONSTRAINT record_facts_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
