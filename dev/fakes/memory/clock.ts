import {setImmediate as waitForNextTick} from 'node:timers/promises';
import type {Clock} from '../../../src/platform/services';

export interface FakeClock extends Clock {
  /** Runs the timers that are due within `durationMs` in order, settling promises after each. */
  advance(durationMs: number): Promise<void>;
  /** Changes the wall-clock time, as a user does in the system settings. Timers keep their delay. */
  setTime(timestamp: number): void;
  /** The remaining delay of each scheduled timer, shortest first. */
  getTimerDelays(): number[];
}

export function createFakeClock(startTimestamp = Date.UTC(2026, 2, 10, 15)): FakeClock {
  let elapsedMs = 0;
  let originTimestamp = startTimestamp;
  let timers: {dueAtMs: number; callback: () => void}[] = [];

  return {
    now: () => originTimestamp + elapsedMs,
    setTimer(callback, delayMs) {
      const timer = {dueAtMs: elapsedMs + delayMs, callback};
      timers = [...timers, timer].sort((first, second) => first.dueAtMs - second.dueAtMs);
      return () => {
        timers = timers.filter(other => other !== timer);
      };
    },
    async advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      await waitForNextTick();
      for (let timer = timers[0]; timer && timer.dueAtMs <= endMs; timer = timers[0]) {
        timers.shift();
        elapsedMs = timer.dueAtMs;
        timer.callback();
        await waitForNextTick();
      }
      elapsedMs = endMs;
    },
    setTime(timestamp) {
      originTimestamp = timestamp - elapsedMs;
    },
    getTimerDelays: () => timers.map(timer => timer.dueAtMs - elapsedMs),
  };
}
