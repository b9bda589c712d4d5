import {useEffect, useReducer} from 'react';
import {usePlatform} from '../platform';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time, and re-renders often enough to keep "5 min ago" correct. */
export function useNow(): number {
  const {clock} = usePlatform();
  const [tickCount, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.setTimer(tick, REFRESH_INTERVAL_MS), [clock, tickCount]);
  return clock.now();
}
