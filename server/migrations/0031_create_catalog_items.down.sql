DROP TABLE catalog_items;
