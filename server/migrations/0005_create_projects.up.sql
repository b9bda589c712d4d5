CREATE TABLE projects (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  name VARCHAR(200) NOT NULL,
  contract_number VARCHAR(100) NOT NULL,
  road_name VARCHAR(200) NULL,
  km_start DOUBLE NULL,
  km_end DOUBLE NULL,
  time_zone VARCHAR(64) NOT NULL,
  owner_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  report_settings JSON NOT NULL,
  contractor_logo_key VARCHAR(200) NULL,
  client_logo_key VARCHAR(200) NULL,
  alignment_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  created_at DATETIME(6) NOT NULL,
  sequence BIGINT NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
