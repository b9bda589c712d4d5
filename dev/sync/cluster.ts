import axios from 'axios';
import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {WebSocket} from 'ws';
import type {OpenSocket} from '../../src/api/eventSocket';
import {signIn, syncNow} from '../../src/redux';
import {findFreePort} from '../backend/network';
import {spawnServer, stopProcess, waitUntilReady} from '../backend/serverProcess';
import {startTemporaryBackend, type Backend} from '../backend/startBackend';
import type {Credentials} from '../seed/account';
import {createTeam, type Team} from '../seed/team';
import {createTestLogins} from '../seed/testLogins';
import type {HttpHandler} from '../testing/http';
import {TestApp} from '../testing/TestApp';

/** API instances that share one database, Redis and file directory. */
export interface Cluster extends Backend {
  apiUrls: string[];
}

/** Starts `instanceCount` servers, each with a worker, on a new database. */
export async function startCluster(instanceCount = 1): Promise<Cluster> {
  const backend = await startTemporaryBackend();
  const apiUrls = [backend.apiUrl];
  const servers: ReturnType<typeof spawnServer>[] = [];
  const stop = () => Promise.all(servers.map(server => stopProcess(server))).then(backend.stop);
  try {
    while (apiUrls.length < instanceCount) {
      const address = `127.0.0.1:${await findFreePort()}`;
      const server = spawnServer(['serve'], {...backend.environment, LISTEN_ADDRESS: address});
      servers.push(server);
      await waitUntilReady(server, `http://${address}/readyz`);
      apiUrls.push(`http://${address}`);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return {...backend, apiUrls, stop};
}

export function createUniqueTeam(cluster: Cluster): Promise<Team> {
  return createTeam(cluster, createTestLogins(`${randomUUID()}.example`));
}

/** A 16 px JPEG of one color, followed by bytes that make its hash unique. */
export async function createJpeg(): Promise<Uint8Array> {
  const image = sharp({create: {width: 16, height: 16, channels: 3, background: 'gray'}});
  return Buffer.concat([await image.jpeg().toBuffer(), Buffer.from(randomUUID())]);
}

const openNodeSocket: OpenSocket = (url, protocols, listener) => {
  const socket = new WebSocket(url, protocols);
  socket.on('open', listener.onOpen);
  socket.on('message', data => listener.onMessage(String(data)));
  socket.on('close', listener.onClose);
  // A close event follows every error.
  socket.on('error', () => undefined);
  return () => socket.terminate();
};

/** Sends each request to the next instance. A request outlives a killed app, as on a real network. */
function createBalancer(apiUrls: string[]): HttpHandler {
  const sendRequest = axios.getAdapter('http');
  let requestCount = 0;
  return async request => {
    const baseURL = apiUrls[requestCount++ % apiUrls.length];
    const {status, data} = await sendRequest({
      ...request,
      baseURL,
      signal: undefined,
      proxy: false,
      validateStatus: null,
    });
    return {status, data};
  };
}

let deviceCount = 0;

/** Starts the app on a new device, signs in and syncs. The caller ends it with `kill`. */
export async function startDevice(
  {apiUrls}: Cluster,
  {email, password}: Credentials,
): Promise<TestApp> {
  const app = new TestApp({
    apiUrl: apiUrls[deviceCount++ % apiUrls.length]!,
    handleRequest: createBalancer(apiUrls),
    openSocket: openNodeSocket,
    startTimestamp: Date.now(),
  });
  await app.launch();
  await app.dispatch(signIn({email, password}));
  await app.waitUntilIdle();
  return app;
}

/** Syncs one app after another, each until its uploads end. */
export async function syncApps(...apps: TestApp[]): Promise<void> {
  for (const app of apps) {
    await app.dispatch(syncNow());
    await app.waitUntilIdle();
  }
}
