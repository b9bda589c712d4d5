CREATE TABLE catalog_items (
  catalog_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- 64 code points as bytes, since even utf8mb4_bin ignores trailing spaces.
  code VARBINARY(256) NOT NULL,
  project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  label VARCHAR(200) NOT NULL,
  active BOOLEAN NOT NULL,
  sort_order INT NOT NULL,
  sequence BIGINT NOT NULL,
  PRIMARY KEY (catalog_id, code),
  KEY catalog_items_by_sequence (project_id, sequence),
  CONSTRAINT catalog_items_catalog FOREIGN KEY (catalog_id) REFERENCES catalogs (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
