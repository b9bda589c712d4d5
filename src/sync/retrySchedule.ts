import {toAppError} from '../api/errors';
import {selectIsOnline, selectIsQueueHeld} from '../redux/queue/selectors';
import {MAX_RETRY_DELAY_MS, queueActions, type Retry} from '../redux/queue/slice';
import type {UserSession} from '../redux/thunk';

/** A pass ends after this many failures in a row, since the cause is then not one item. */
export const MAX_CONSECUTIVE_FAILURES = 3;

/** An attempt further ahead than the longest delay means that the clock was set back. */
function getDelay(retry: Retry | undefined, now: number): number {
  const delayMs = (retry?.nextAttemptAt ?? 0) - now;
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(delayMs, 0);
}

export function isDue({device, getState}: UserSession, key: string): boolean {
  return getDelay(getState().queue.retries[key], device.clock.now()) === 0;
}

/** The delay until the next retry that is not due yet. */
export function getNextRetryDelay({device, getState}: UserSession): number | undefined {
  const now = device.clock.now();
  const delays = Object.values(getState().queue.retries)
    .map(retry => getDelay(retry, now))
    .filter(delayMs => delayMs > 0);
  return delays.length > 0 ? Math.min(...delays) : undefined;
}

/** Items that failed go last, so that they cannot end every pass before the others are tried. */
export function sortByFailureCount<Item>(
  {getState}: UserSession,
  items: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const {retries} = getState().queue;
  const getFailureCount = (item: Item) => retries[getKey(item)]?.failureCount ?? 0;
  return items.sort((left, right) => getFailureCount(left) - getFailureCount(right));
}

export function canRead({getState, signal}: UserSession): boolean {
  return !signal.aborted && selectIsOnline(getState());
}

export function canSend(session: UserSession): boolean {
  return canRead(session) && !selectIsQueueHeld(session.getState());
}

/** Runs `attempt` and updates the schedule of `key`. Resolves to whether it succeeded. */
export async function runAttempt(
  session: UserSession,
  key: string,
  attempt: () => Promise<void>,
): Promise<boolean> {
  const {device, dispatch, getState, signal} = session;
  try {
    await attempt();
    if (!signal.aborted && key in getState().queue.retries) {
      dispatch(queueActions.retriesRemoved([key]));
    }
    return true;
  } catch (error) {
    if (!signal.aborted) {
      dispatch(
        queueActions.attemptFailed({
          key,
          errorCode: toAppError(error).code,
          now: device.clock.now(),
        }),
      );
    }
    return false;
  }
}
