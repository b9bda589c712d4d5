// `npm run test:server`: the Go tests, with the DATABASE_URL and REDIS_URL of .env.
import {spawnSync} from 'node:child_process';
import {databaseUrl, redisUrl, rootDirectory} from './backend/settings';

const {status, error} = spawnSync(
  'go',
  ['-C', 'server', 'test', '-race', '-timeout=20m', './...'],
  {
    cwd: rootDirectory,
    env: {...process.env, DATABASE_URL: databaseUrl, REDIS_URL: redisUrl},
    stdio: 'inherit',
  },
);
if (error) {
  throw error;
}
process.exit(status ?? 1);
