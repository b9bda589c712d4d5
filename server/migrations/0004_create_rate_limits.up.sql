CREATE TABLE rate_limits (
  key_hash BINARY(32) NOT NULL PRIMARY KEY,
  attempt_count INT NOT NULL,
  expires_at DATETIME(6) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
