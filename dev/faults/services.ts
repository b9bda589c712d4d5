import {execFile} from 'node:child_process';
import {mkdir, readdir, statfs} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {createConnection, type RowDataPacket} from 'mysql2/promise';
import {startMailInbox} from '../backend/mailInbox';
import {findFreePort, isPortOpen} from '../backend/network';
import {SetupError} from '../backend/settings';
import {ManagedProcess} from './ManagedProcess';

export const runFile = promisify(execFile);

export const mebibyte = 2 ** 20;

const fileStoreBytes = 2048 * mebibyte;

/** The PATH on which mysqld, mysql and mysqldump are found. */
export const mysqlSearchPath = [process.env.MYSQL_BIN_DIRECTORY, process.env.PATH]
  .filter(Boolean)
  .join(path.delimiter);

interface Directories {
  dataDirectory: string;
  logDirectory: string;
}

export async function runQuery(databaseUrl: string, sql: string): Promise<RowDataPacket[]> {
  const connection = await createConnection(databaseUrl);
  const [rows] = await connection.query<RowDataPacket[]>(sql).finally(() => connection.end());
  return rows;
}

/** Initializes a MySQL server with the default durability settings. The caller starts it. */
export async function createMysql({dataDirectory, logDirectory}: Directories) {
  const env = {...process.env, PATH: mysqlSearchPath};
  const {stdout: version} = await runFile('mysqld', ['--version'], {env}).catch(() => ({
    stdout: '',
  }));
  if (!version || version.includes('MariaDB')) {
    throw new SetupError('Put mysqld of MySQL 8.4 on PATH, or set MYSQL_BIN_DIRECTORY in .env.');
  }
  const options = ['--no-defaults', '--user=root', `--datadir=${dataDirectory}/mysql`];
  await runFile('mysqld', [...options, '--initialize-insecure'], {env});

  const port = await findFreePort();
  const url = `mysql://root@127.0.0.1:${port}/`;
  const server = new ManagedProcess({
    name: 'mysql',
    command: [
      'mysqld',
      ...options,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      '--socket=',
      '--mysqlx=0',
    ],
    logPath: path.join(logDirectory, 'mysql.log'),
    environment: env,
    isReady: () => runQuery(url, 'SELECT 1').then(Boolean, () => false),
  });
  return {server, url};
}

/** A Redis server without persistence, so that a kill loses every task. The caller starts it. */
export async function createRedis({dataDirectory, logDirectory}: Directories) {
  const port = await findFreePort();
  const options = {
    '--bind': '127.0.0.1',
    '--port': `${port}`,
    '--dir': dataDirectory,
    '--save': '',
  };
  const server = new ManagedProcess({
    name: 'redis',
    command: ['redis-server', ...Object.entries(options).flat()],
    logPath: path.join(logDirectory, 'redis.log'),
    isReady: () => isPortOpen(port),
  });
  return {server, url: `redis://127.0.0.1:${port}`};
}

/** Starts a mail inbox that can be stopped and started again, empty, on the same ports. */
export async function startSmtp() {
  const ports = {httpPort: await findFreePort(), smtpPort: await findFreePort()};
  let inbox = await startMailInbox(ports);
  return {
    smtpUrl: inbox.smtpUrl,
    inboxUrl: inbox.inboxUrl,
    stop: () => inbox.stop(),
    async start(): Promise<void> {
      if (!(await isPortOpen(ports.smtpPort))) {
        inbox = await startMailInbox(ports);
      }
    },
  };
}

/** Mounts a tmpfs, so that filling the file store never fills a disk. */
export async function mountFileStore(directory: string) {
  await mkdir(directory);
  await runFile('mount', ['-t', 'tmpfs', '-o', `size=${fileStoreBytes}`, 'tmpfs', directory]);
  const resize = (byteCount: number) =>
    runFile('mount', ['--options-mode=ignore', '-o', `remount,size=${byteCount}`, directory]);
  return {
    directory,
    /** Shrinks the file system to its content plus `freeBytes`. */
    async limitFreeSpace(freeBytes: number): Promise<void> {
      const {blocks, bfree, bsize} = await statfs(directory);
      await resize((blocks - bfree) * bsize + freeBytes);
    },
    restoreFreeSpace: () => resize(fileStoreBytes),
    listFiles: (subdirectory: string) => readdir(path.join(directory, subdirectory)),
    unmount: () => runFile('umount', [directory]),
  };
}
