import {createConnection, escapeId, type RowDataPacket} from 'mysql2/promise';
import {databaseUrl, SetupError} from './settings';

/** Returns DATABASE_URL with its database replaced by `databaseName`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeStatement(sql: string): Promise<RowDataPacket[]> {
  const {host, username} = new URL(databaseUrl);
  try {
    const connection = await createConnection(getDatabaseUrl(''));
    const [rows] = await connection.query<RowDataPacket[]>(sql).finally(() => connection.end());
    return rows;
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new SetupError(
      code?.includes('ACCESS_DENIED')
        ? `MySQL at ${host} denied access to user "${username}". Create the account shown in ` +
            'README.md and set DATABASE_URL in .env.'
        : `MySQL at ${host} failed (${message || code}). Start MySQL, or set DATABASE_URL in .env.`,
    );
  }
}

export async function createDatabase(databaseName: string): Promise<void> {
  await executeStatement(
    `CREATE DATABASE IF NOT EXISTS ${escapeId(databaseName)} CHARACTER SET utf8mb4`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeStatement(`DROP DATABASE IF EXISTS ${escapeId(databaseName)}`);
}

export async function countUsers(databaseName: string): Promise<number> {
  const [row] = await executeStatement(
    `SELECT COUNT(*) AS user_count FROM ${escapeId(databaseName)}.users`,
  );
  return row?.user_count;
}
