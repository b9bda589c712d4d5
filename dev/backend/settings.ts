import {existsSync} from 'node:fs';
import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');

const envFile = path.join(rootDirectory, '.env');
if (existsSync(envFile)) {
  process.loadEnvFile(envFile);
}

export const databaseUrl = process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306/tramo_dev';
export const redisUrl = process.env.REDIS_URL || 'redis://127.0.0.1:6379';

/** A missing prerequisite. Its message tells the developer what to do, so it needs no stack. */
export class SetupError extends Error {}
