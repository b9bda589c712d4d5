import {Redis} from 'ioredis';
import {redisUrl, SetupError} from './settings';

async function connectToRedis(): Promise<Redis> {
  const client = new Redis(redisUrl, {lazyConnect: true, retryStrategy: () => null});
  // connect() rejects with a generic message; only the error event names the cause.
  let cause = 'connection closed';
  client.on('error', error => (cause = error.message));
  try {
    await client.connect();
    await client.ping();
    return client;
  } catch {
    client.disconnect();
    throw new SetupError(
      `Redis at ${new URL(redisUrl).host} failed (${cause}). Start Redis, or set REDIS_URL in .env.`,
    );
  }
}

export async function checkRedis(): Promise<void> {
  await (await connectToRedis()).quit();
}

/** Deletes the queues that a server created under `namespace`. */
export async function deleteRedisNamespace(namespace: string): Promise<void> {
  const client = await connectToRedis();
  const keys = await client.keys(`*${namespace}*`);
  if (keys.length > 0) {
    await client.del(keys);
  }
  await client.quit();
}
