import {createConnection, escapeId, type RowDataPacket} from 'mysql2/promise';
import {runServerCommand} from '../backend/serverProcess';
import type {Cluster} from './cluster';

/** Reads every table, and returns the function that restores them and resets the epoch. */
export async function backUpDatabase({environment}: Cluster): Promise<() => Promise<void>> {
  const connection = await createConnection(environment.DATABASE_URL!);
  const [rows] = await connection.query<RowDataPacket[]>('SHOW TABLES');
  const tables = rows.map(row => String(Object.values(row)[0]));
  const getBackupName = (table: string) => escapeId(`backup_${table}`);
  await connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');
  for (const table of tables) {
    await connection.query(
      `CREATE TEMPORARY TABLE ${getBackupName(table)} SELECT * FROM ${escapeId(table)}`,
    );
  }

  return async () => {
    try {
      await connection.query('SET foreign_key_checks = 0');
      await connection.beginTransaction();
      for (const table of tables) {
        await connection.query(`DELETE FROM ${escapeId(table)}`);
        await connection.query(
          `INSERT INTO ${escapeId(table)} SELECT * FROM ${getBackupName(table)}`,
        );
      }
      await connection.commit();
    } finally {
      await connection.end();
    }
    await runServerCommand(['reset-epoch'], environment);
  };
}
