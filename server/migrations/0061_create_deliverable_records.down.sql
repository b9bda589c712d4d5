DROP TABLE deliverable_records;
