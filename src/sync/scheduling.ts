import type {Clock} from '../platform/services';

/**
 * Runs `task` one at a time. Requests during a run share one further run, and each settles with a
 * run that started after it.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isWaiting = false;
  function startRun(): Promise<void> {
    isWaiting = false;
    return task();
  }
  return () => {
    if (!isWaiting) {
      isWaiting = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}

/** Calls `onChange` when the first of several overlapping tasks starts, and when the last ends. */
export function createActivityTracker(
  onChange: (isActive: boolean) => void,
): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let activeCount = 0;
  return async task => {
    if (activeCount++ === 0) {
      onChange(true);
    }
    try {
      return await task();
    } finally {
      if (--activeCount === 0) {
        onChange(false);
      }
    }
  };
}

interface Timer {
  isSet(): boolean;
  /** Replaces the previous delay. Undefined cancels the timer. */
  set(delayMs: number | undefined): void;
}

export function createTimer(clock: Clock, callback: () => void): Timer {
  let cancel: (() => void) | undefined;
  const fire = () => {
    cancel = undefined;
    callback();
  };
  return {
    isSet: () => cancel !== undefined,
    set(delayMs) {
      cancel?.();
      cancel = delayMs === undefined ? undefined : clock.setTimer(fire, delayMs);
    },
  };
}
