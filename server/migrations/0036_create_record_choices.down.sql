DROP TABLE record_choices;
