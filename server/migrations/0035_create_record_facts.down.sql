DROP TABLE record_facts;
