DROP TABLE catalogs;
