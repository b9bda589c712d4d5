INSERT INTO database_epoch (id, epoch) VALUES (1, UUID());
