import {mkdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {findFreePort, isUrlReady} from '../backend/network';
import {buildServer, runServerCommand, serverBinary} from '../backend/serverProcess';
import {rootDirectory} from '../backend/settings';
import {createServerEnvironment, fastAuthEnvironment} from '../backend/startBackend';
import {ManagedProcess} from './ManagedProcess';
import {createMysql, createRedis, mebibyte, mountFileStore, runQuery, startSmtp} from './services';

/** A server process that allocates more than this fails instead of exhausting the machine. */
const maxDataSegmentBytes = 1536 * mebibyte;

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/**
 * Starts MySQL, Redis, SMTP, and `instanceCount` API processes and workers, all private and on
 * loopback. Their logs go to artifacts/faults/`name`.
 */
export async function startDeployment(name: string, instanceCount = 1) {
  const dataDirectory = path.join(rootDirectory, '.data/faults', name);
  const logDirectory = path.join(rootDirectory, 'artifacts/faults', name);
  for (const directory of [dataDirectory, logDirectory]) {
    await rm(directory, {recursive: true, force: true});
    await mkdir(directory, {recursive: true});
  }
  const [mysql, redis] = await Promise.all([
    createMysql({dataDirectory, logDirectory}),
    createRedis({dataDirectory, logDirectory}),
    buildServer(),
  ]);
  const fileStore = await mountFileStore(path.join(dataDirectory, 'files'));
  const smtp = await startSmtp();
  const ports = await Promise.all(Array.from({length: 2 * instanceCount}, findFreePort));
  const [apiPorts, metricsPorts] = [ports.slice(0, instanceCount), ports.slice(instanceCount)];
  const environment = {
    ...createServerEnvironment(apiPorts[0]!, fileStore.directory, smtp.smtpUrl),
    ...fastAuthEnvironment,
    ACCESS_TOKEN_TTL: '1h',
    DATABASE_URL: `${mysql.url}tramo`,
    REDIS_URL: redis.url,
  };

  const createServer = (serverName: string, args: string[], addressName: string, port: number) =>
    new ManagedProcess({
      name: serverName,
      command: ['prlimit', `--data=${maxDataSegmentBytes}`, serverBinary, ...args],
      logPath: path.join(logDirectory, `${serverName}.log`),
      environment: {...environment, [addressName]: `127.0.0.1:${port}`},
      isReady: () =>
        isUrlReady(`http://127.0.0.1:${port}/${args[0] === 'serve' ? 'readyz' : 'metrics'}`),
    });
  const apis = apiPorts.map((port, index) =>
    createServer(`api-${index + 1}`, ['serve', '--no-worker'], 'LISTEN_ADDRESS', port),
  );
  const workers = metricsPorts.map((port, index) =>
    createServer(`worker-${index + 1}`, ['worker'], 'METRICS_ADDRESS', port),
  );
  const processes = [mysql.server, redis.server, ...apis, ...workers];

  /** Starts whatever is stopped, so that one failed test does not fail those after it. */
  async function recover(): Promise<void> {
    await fileStore.restoreFreeSpace();
    await smtp.start();
    for (const managed of processes) {
      await managed.start();
    }
  }

  async function stop(): Promise<void> {
    smtp.stop();
    await Promise.all(processes.map(managed => managed.kill()));
    await fileStore.unmount();
    await rm(dataDirectory, {recursive: true});
  }

  try {
    await mysql.server.start();
    await runQuery(mysql.url, 'CREATE DATABASE tramo');
    await runServerCommand(['migrate'], environment);
    await recover();
  } catch (error) {
    await stop();
    throw error;
  }

  const apiUrls = apiPorts.map(port => `http://127.0.0.1:${port}`);
  return {
    apiUrl: apiUrls[0]!,
    apiUrls,
    inboxUrl: smtp.inboxUrl,
    workerMetricsUrls: metricsPorts.map(port => `http://127.0.0.1:${port}/metrics`),
    environment,
    dataDirectory,
    api: apis[0]!,
    worker: workers[0]!,
    mysql: mysql.server,
    redis: redis.server,
    processes,
    smtp,
    fileStore,
    runQuery: (sql: string) => runQuery(environment.DATABASE_URL, sql),
    recover,
    stop,
  };
}
