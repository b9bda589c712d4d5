DROP TABLE project_sequences;
