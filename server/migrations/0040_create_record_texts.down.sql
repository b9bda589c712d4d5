DROP TABLE record_texts;
