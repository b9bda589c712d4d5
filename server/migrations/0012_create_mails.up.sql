CREATE TABLE mails (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  kind VARCHAR(30) NOT NULL,
  recipient VARCHAR(254) NOT NULL,
  language ENUM('en', 'es') NOT NULL,
  parameters JSON NOT NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  next_attempt_at DATETIME(6) NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  KEY mails_due (next_attempt_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
