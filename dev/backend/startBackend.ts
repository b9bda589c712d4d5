import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createDatabase, dropDatabase, getDatabaseUrl} from './database';
import {type MailInbox, startMailInbox} from './mailInbox';
import {findFreePort} from './network';
import {checkRedis, deleteRedisNamespace} from './redis';
import {
  buildServer,
  runServerCommand,
  type ServerEnvironment,
  spawnServer,
  stopProcess,
  waitUntilReady,
} from './serverProcess';
import {redisUrl} from './settings';

export interface BackendUrls {
  apiUrl: string;
  inboxUrl: string;
}

export interface Backend extends BackendUrls {
  /** Environment of the server, for starting more instances on the same data. */
  environment: ServerEnvironment;
  stop(): Promise<void>;
}

interface BackendOptions {
  databaseName: string;
  filesDirectory: string;
  port: number;
  inbox: MailInbox;
  environment?: ServerEnvironment;
}

/** Lets a test create many accounts quickly. */
export const fastAuthEnvironment = {BCRYPT_COST: '4', AUTH_REQUESTS_PER_MINUTE: '100000'};

/** Returns the settings of a local server, except DATABASE_URL and REDIS_URL. */
export function createServerEnvironment(
  port: number,
  filesDirectory: string,
  smtpUrl: string,
): ServerEnvironment {
  return {
    LISTEN_ADDRESS: `127.0.0.1:${port}`,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    JWT_SECRET: 'development-only-jwt-secret-0123456789',
    LINK_SECRET: 'development-only-link-secret-0123456789',
    FILES_DIRECTORY: filesDirectory,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Tramo <no-reply@tramo.example>',
    LOG_LEVEL: 'warn',
  };
}

/** Creates and migrates the database, then starts the server with its worker. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const apiUrl = `http://127.0.0.1:${options.port}`;
  const environment = {
    DATABASE_URL: getDatabaseUrl(options.databaseName),
    REDIS_URL: redisUrl,
    ...createServerEnvironment(options.port, options.filesDirectory, options.inbox.smtpUrl),
    ...options.environment,
  };

  await checkRedis();
  await createDatabase(options.databaseName);
  await buildServer();
  await runServerCommand(['migrate'], environment);
  const server = spawnServer(['serve'], environment);
  await waitUntilReady(server, `${apiUrl}/readyz`);
  return {apiUrl, inboxUrl: options.inbox.inboxUrl, environment, stop: () => stopProcess(server)};
}

/** Starts a backend on a new database and free ports. `stop` deletes all its data. */
export async function startTemporaryBackend(environment?: ServerEnvironment): Promise<Backend> {
  const databaseName = `tramo_test_${randomBytes(6).toString('hex')}`;
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'tramo-files-'));
  const inbox = await startMailInbox();

  async function releaseResources(): Promise<void> {
    inbox.stop();
    await rm(filesDirectory, {recursive: true, force: true});
    await dropDatabase(databaseName);
    await deleteRedisNamespace(databaseName);
  }

  try {
    const backend = await startBackend({
      databaseName,
      filesDirectory,
      port: await findFreePort(),
      inbox,
      environment: {...fastAuthEnvironment, ...environment},
    });
    return {...backend, stop: () => backend.stop().then(releaseResources)};
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
