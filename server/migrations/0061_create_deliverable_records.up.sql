-- What the files of a deliverable hold. Its link opens these photos and no others.
CREATE TABLE deliverable_records (
  deliverable_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  record_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  author_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The number and km of the record as printed, for the watermark.
  label VARCHAR(100) NOT NULL,
  photos JSON NOT NULL,
  PRIMARY KEY (deliverable_id, record_id),
  KEY deliverable_records_by_author (author_id),
  FOREIGN KEY (deliverable_id) REFERENCES deliverables (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
