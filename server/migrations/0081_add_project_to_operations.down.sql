ALTER TABLE operations DROP FOREIGN KEY operations_project, DROP COLUMN project_id;
