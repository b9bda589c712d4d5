-- An outcome is a copy of an entity, so it is deleted with its project. That of a deletion is empty.
ALTER TABLE operations
  ADD COLUMN project_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  ADD CONSTRAINT operations_project FOREIGN KEY (project_id) REFERENCES projects (id) ON DELETE CASCADE;
