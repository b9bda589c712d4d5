CREATE TABLE sign_in_codes (
  token_hash BINARY(32) NOT NULL PRIMARY KEY,
  code_hash BINARY(32) NOT NULL,
  email VARCHAR(254) NOT NULL,
  failure_count INT NOT NULL DEFAULT 0,
  expires_at DATETIME(6) NOT NULL,
  KEY sign_in_codes_email (email)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
