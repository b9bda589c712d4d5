DELETE FROM database_epoch;
