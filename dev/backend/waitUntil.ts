import {setTimeout as sleep} from 'node:timers/promises';

const pollIntervalMs = 50;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | undefined>,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(pollIntervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
