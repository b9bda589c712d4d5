CREATE TABLE users (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL PRIMARY KEY,
  email VARCHAR(254) NOT NULL,
  display_name VARCHAR(100) NOT NULL,
  language ENUM('en', 'es') NOT NULL,
  password_hash VARCHAR(100) NOT NULL,
  created_at DATETIME(6) NOT NULL,
  deletion_requested_at DATETIME(6) NULL,
  UNIQUE KEY users_email (email),
  KEY users_deletion (deletion_requested_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
